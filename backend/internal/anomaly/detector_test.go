package anomaly_test

import (
	"encoding/json"
	"slices"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"mainstay/internal/anomaly"
)

func assertEqual[T any](t *testing.T, actual, expected T) {
	t.Helper()
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("(-expected +actual):\n%s", diff)
	}
}

func TestObserveMinute_DescribesTheEpisodeAtTheMinuteOfDetection(t *testing.T) {
	actual := recordUsage(createIdle(hour), createFlow(0.5, 4*hour)).episodes

	assertEqual(t, actual, []anomaly.Episode{{
		DetectedAt:             getMinuteStart(hour + 169),
		NotifyAt:               getMinuteStart(hour + 169),
		Since:                  getMinuteStart(hour),
		Pattern:                anomaly.PatternContinuousFlow,
		LikelyCause:            anomaly.CauseOpenTapOrPipe,
		AverageGpm:             0.5,
		EstimatedGallonsPerDay: 720,
	}})
}

func TestObserveMinute_EndsTheEpisodeHalfAnHourAfterTheWaterStops(t *testing.T) {
	actual := recordUsage(createFlow(0.5, 4*hour), createIdle(day)).endIndexes

	assertEqual(t, actual, []int{4*hour + 29})
}

func TestObserveMinute_KeepsTheEpisodeOpenBetweenToiletRefills(t *testing.T) {
	actual := recordUsage(createCycles(0.5, 1, 34, 3*day))

	assertEqual(t, len(actual.episodes), 1)
	assertEqual(t, actual.endIndexes, nil)
}

func TestObserveMinute_DefersTheNotificationOfARecurrenceUntilADayHasPassed(t *testing.T) {
	episodes := recordUsage(createCycles(0.5, 4*hour, 3*hour, 35*hour)).episodes

	var actual []time.Time
	for _, episode := range episodes {
		actual = append(actual, episode.NotifyAt)
	}
	deferred := getMinuteStart(day + 169)
	assertEqual(
		t,
		actual,
		[]time.Time{getMinuteStart(169), deferred, deferred, deferred, getMinuteStart(28*hour + 169)},
	)
}

func TestObserveMinute_CountsADeferredNotificationTowardsTheDailyLimit(t *testing.T) {
	episodes := recordUsage(
		createFlow(0.5, 4*hour),
		createIdle(hour),
		createFlow(0.5, day),
		createIdle(hour),
		createFlow(0.5, 4*hour),
	).episodes

	assertEqual(t, episodes[2].NotifyAt, getMinuteStart(2*day+169))
}

// omissions are the two ways in which minutes are absent from the evidence.
var omissions = map[string]func(recorder *recorder, gpm float64, minuteCount int){
	"gap":   func(r *recorder, _ float64, minuteCount int) { r.skipMinutes(minuteCount) },
	"pause": func(r *recorder, gpm float64, minuteCount int) { r.addMinutes(createFlow(gpm, minuteCount), true) },
}

func TestObserveMinute_CountsOmittedMinutesAsNeitherFlowNorIdle(t *testing.T) {
	for name, omitMinutes := range omissions {
		t.Run(name, func(t *testing.T) {
			recorder := recordUsage(createFlow(0.5, 100))

			omitMinutes(recorder, 0.5, 8*hour)
			recorder.addMinutes(createFlow(0.5, 100), false)

			assertEqual(t, recorder.episodes[0].DetectedAt, getMinuteStart(8*hour+169))
		})
	}
}

func TestObserveMinute_KeepsTheEpisodeOpenAcrossOmittedMinutes(t *testing.T) {
	for name, omitMinutes := range omissions {
		t.Run(name, func(t *testing.T) {
			recorder := recordUsage(createFlow(0.5, 4*hour))

			omitMinutes(recorder, 0, 3*day)
			recorder.addMinutes(createIdle(5), false)

			assertEqual(t, recorder.endIndexes, nil)
		})
	}
}

func TestObserveMinute_DiscardsEvidenceAfterAGapOfOverADay(t *testing.T) {
	recorder := recordUsage(createFlow(0.5, 100))

	recorder.skipMinutes(2 * day)
	recorder.addMinutes(createFlow(0.5, 100), false)

	assertEqual(t, recorder.episodes, nil)
}

func TestObserveMinute_IgnoresRepeatedMinutes(t *testing.T) {
	recorder := recordUsage(createFlow(0.5, 100))

	recorder.nextIndex = 0
	recorder.addMinutes(createFlow(0.5, 100), false)

	assertEqual(t, recorder.episodes, nil)
}

func TestDetector_GivesTheSameResultWhenStoredAsJSONAfterEveryMinute(t *testing.T) {
	volumes := slices.Concat(
		createCycles(0.5, 1, 19, 8*hour),
		createIdle(2*hour),
		createFlow(0.03, 4*hour),
		createIdle(hour),
	)
	expected := recordUsage(volumes)

	actual := &recorder{}
	for _, gallons := range volumes {
		actual.addMinutes([]float64{gallons}, false)
		encoded, err := json.Marshal(actual.detector)
		if err != nil {
			t.Fatal(err)
		}
		actual.detector = anomaly.Detector{}
		if err := json.Unmarshal(encoded, &actual.detector); err != nil {
			t.Fatal(err)
		}
	}

	assertEqual(t, len(expected.episodes), 2)
	assertEqual(t, actual.episodes, expected.episodes)
	assertEqual(t, actual.endIndexes, expected.endIndexes)
}
