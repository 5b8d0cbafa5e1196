package anomaly_test

import (
	"math"
	"math/rand/v2"
	"slices"
	"testing"

	"mainstay/internal/anomaly"
)

func TestObserveMinute_WarnsOnceAboutALeak(t *testing.T) {
	const continuous, periodic = anomaly.PatternContinuousFlow, anomaly.PatternPeriodicFlow
	const drip, tap, toilet = anomaly.CauseDrippingFixture, anomaly.CauseOpenTapOrPipe, anomaly.CauseRunningToilet
	irregularToilet := slices.Repeat(slices.Concat(
		createCycles(0.5, 1, 13, 14), createCycles(0.5, 1, 25, 26), createCycles(0.5, 1, 19, 20)), 24)
	tests := map[string]struct {
		volumes               []float64
		maxDetectionMinutes   int
		expectedPattern       anomaly.Pattern
		expectedCause         anomaly.Cause
		expectedGallonsPerDay float64
	}{
		"flow alternating between 0 and 0.01 gpm": {createCycles(0.01, 1, 1, day), 3 * hour, continuous, drip, 7.2},
		"constant 0.02 gpm":                       {createFlow(0.02, day), 3 * hour, continuous, drip, 28.8},
		"constant 1 gpm":                          {createFlow(1, day), 3 * hour, continuous, tap, 1440},
		"constant 8 gpm":                          {createFlow(8, day), 6 * hour, continuous, tap, 11520},
		"0.02 gpm on a half-liter meter":          {createPulses(0.02, 0.132, day), 3*hour + 5, continuous, drip, 28.8},
		"0.02 gpm on a one-liter meter":           {createPulses(0.02, 0.264, day), 4 * hour, continuous, drip, 28.8},
		"0.5 gpm on a one-gallon meter":           {createPulses(0.5, 1, day), 3 * hour, continuous, tap, 720},
		"toilet refill every 14 to 26 minutes":    {irregularToilet, 6 * hour, periodic, toilet, 36},
		"toilet refill every 50 minutes":          {createCycles(0.5, 1, 49, day), 10 * hour, periodic, toilet, 14.4},
		"toilet that runs 10 minutes in every 40": {createCycles(1, 10, 30, 2*day), 21 * hour, periodic, toilet, 360},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			episodes := recordUsage(test.volumes).episodes

			if len(episodes) != 1 {
				t.Fatalf("episodes: actual %+v, expected 1", episodes)
			}
			actual := episodes[0]
			if deadline := getMinuteStart(test.maxDetectionMinutes); actual.DetectedAt.After(deadline) {
				t.Errorf("DetectedAt: actual %v, expected %v or earlier", actual.DetectedAt, deadline)
			}
			if actual.Pattern != test.expectedPattern || actual.LikelyCause != test.expectedCause {
				t.Errorf(
					"actual %s and %s, expected %s and %s",
					actual.Pattern,
					actual.LikelyCause,
					test.expectedPattern,
					test.expectedCause,
				)
			}
			if math.Abs(actual.EstimatedGallonsPerDay/test.expectedGallonsPerDay-1) > 0.1 {
				t.Errorf(
					"EstimatedGallonsPerDay: actual %g, expected %g within 10%%",
					actual.EstimatedGallonsPerDay,
					test.expectedGallonsPerDay,
				)
			}
		})
	}
}

func TestObserveMinute_IgnoresNormalUse(t *testing.T) {
	tests := map[string][]float64{
		"softener regeneration": slices.Concat(
			createFlow(2.2, 15),
			createFlow(0.3, 90),
			createFlow(2.2, 15),
			createFlow(0.5, 10),
		),
		"five hours of sprinklers":     createFlow(12, 5*hour),
		"sprinklers that cycle":        createCycles(12, 10, 20, 8*hour),
		"two hours of drip irrigation": createFlow(0.8, 2*hour),
		"ice maker all day":            createCycles(0.03, 1, 89, day),
		"ice maker refilling its bin":  createCycles(0.03, 1, 29, 12*hour),
		"humidifier overnight":         createCycles(0.1, 10, 15, 12*hour),
		"dishwasher":                   createCycles(1, 1, 24, 3*hour),
		"two loads of laundry":         slices.Repeat(slices.Concat(createCycles(2, 2, 6, 90), createIdle(25)), 2),
	}
	for name, volumes := range tests {
		t.Run(name, func(t *testing.T) {
			everyDay := slices.Repeat(slices.Concat(volumes, createIdle(day-len(volumes))), 7)

			if actual := recordUsage(everyDay).episodes; len(actual) != 0 {
				t.Errorf("episodes: actual %+v, expected none", actual)
			}
		})
	}
}

func TestObserveMinute_IgnoresAYearOfABusyHousehold(t *testing.T) {
	// About 110 flushes, rinses and showers between 06:00 and 23:00, which is some 450 gallons a day.
	uses := [][]float64{{1.6}, {1.6}, {0.13}, {0.13}, {0.26}, {0.5}, {1.1, 0.6}, createFlow(2.1, 8)}
	random := rand.New(rand.NewPCG(1, 0))
	volumes := createIdle(365 * day)
	for dayStart := 0; dayStart < len(volumes); dayStart += day {
		for range 110 {
			start := dayStart + 6*hour + random.IntN(17*hour)
			for offset, gallons := range uses[random.IntN(len(uses))] {
				volumes[start+offset] += gallons
			}
		}
	}

	const expectedMaxCount = 2
	if actual := recordUsage(volumes).episodes; len(actual) > expectedMaxCount {
		t.Errorf("episodes: actual %+v, expected at most %d", actual, expectedMaxCount)
	}
}

func TestObserveMinute_ExcludesHouseholdUseFromTheEstimate(t *testing.T) {
	showerDuringLeak := slices.Concat(createFlow(0.25, 50), createFlow(2.35, 10))

	actual := recordUsage(slices.Repeat(showerDuringLeak, 4)).episodes[0].AverageGpm

	if expected := 0.25; actual != expected {
		t.Errorf("AverageGpm: actual %g, expected %g", actual, expected)
	}
}
