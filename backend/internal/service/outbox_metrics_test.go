package service_test

import (
	"errors"
	"testing"
	"time"

	"mainstay/dev/servertest"
)

// getMetricValues returns a gauge's values by their first label, or a histogram's sum under "".
func (f *fixture) getMetricValues(name string) map[string]float64 {
	f.t.Helper()
	families, err := f.Metrics.Gather()
	requireNoError(f.t, err)
	values := map[string]float64{}
	for _, family := range families {
		if family.GetName() != name {
			continue
		}
		for _, metric := range family.GetMetric() {
			if histogram := metric.GetHistogram(); histogram != nil {
				values[""] = histogram.GetSampleSum()
			} else {
				values[metric.GetLabel()[0].GetValue()] = metric.GetGauge().GetValue()
			}
		}
	}
	return values
}

func (f *fixture) measureOutboxAges() map[string]float64 {
	f.t.Helper()
	requireNoError(f.t, f.Service.MeasureOutboxAge(f.t.Context(), f.Now()))
	return f.getMetricValues("mainstay_outbox_oldest_age_seconds")
}

func TestOutbox_MeasuresTheTimeFromLeakToPush(t *testing.T) {
	f := startHome(t)
	f.report(buildLeak(kitchenID))

	f.Jump(2 * time.Second)
	f.DrainOutbox()

	servertest.ExpectEqual(t, 2, f.getMetricValues("mainstay_leak_to_push_seconds")[""])
}

func TestOutbox_MeasuresTheAgeOfTheOldestUnsentRowOfEachKind(t *testing.T) {
	f := startHome(t, interceptPushes(func() error { return errors.New("gateway is down") }))
	f.report(buildLeak(kitchenID))
	f.Advance(30 * time.Second)
	f.report(buildLeak(laundryID))
	f.Owner.Post(f.Path("/members"), object{"email": "member@example.com"})

	f.Jump(10 * time.Second)

	servertest.ExpectEqual(t, map[string]float64{"push": 40, "mail": 10}, f.measureOutboxAges())
}

func TestOutbox_MeasuresAnAgeOfZeroOnceEveryRowIsSent(t *testing.T) {
	f := startHome(t)
	f.report(buildLeak(kitchenID))
	f.Jump(10 * time.Second)
	f.measureOutboxAges()

	f.DrainOutbox()

	servertest.ExpectEqual(t, map[string]float64{"push": 0, "mail": 0}, f.measureOutboxAges())
}
