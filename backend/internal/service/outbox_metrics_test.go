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
	home := startHome(t)
	home.reportTelemetry(buildLeak(kitchenID))

	home.JumpClock(2 * time.Second)
	home.DrainOutbox()

	servertest.ExpectEqual(t, 2, home.getMetricValues("mainstay_leak_to_push_seconds")[""])
}

func TestOutbox_MeasuresTheAgeOfTheOldestUnsentRowOfEachKind(t *testing.T) {
	home := startHome(t, interceptPushes(func() error { return errors.New("gateway is down") }))
	home.reportTelemetry(buildLeak(kitchenID))
	home.AdvanceClock(30 * time.Second)
	home.reportTelemetry(buildLeak(laundryID))
	home.Owner.Post(home.GetPath("/members"), object{"email": "member@example.com"})

	home.JumpClock(10 * time.Second)

	servertest.ExpectEqual(t, map[string]float64{"push": 40, "mail": 10}, home.measureOutboxAges())
}

func TestOutbox_MeasuresAnAgeOfZeroOnceEveryRowIsSent(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(buildLeak(kitchenID))
	home.JumpClock(10 * time.Second)
	home.measureOutboxAges()

	home.DrainOutbox()

	servertest.ExpectEqual(t, map[string]float64{"push": 0, "mail": 0}, home.measureOutboxAges())
}
