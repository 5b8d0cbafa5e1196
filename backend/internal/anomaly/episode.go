package anomaly

import "time"

// Pattern is the shape of the abnormal usage.
type Pattern string

// The values of Pattern.
const (
	PatternContinuousFlow Pattern = "continuous_flow"
	PatternPeriodicFlow   Pattern = "periodic_flow"
)

// Cause is the most likely source of the abnormal usage.
type Cause string

// The values of Cause.
const (
	CauseRunningToilet   Cause = "running_toilet"
	CauseDrippingFixture Cause = "dripping_fixture"
	CauseOpenTapOrPipe   Cause = "open_tap_or_pipe"
)

const (
	minutesPerDay = 24 * 60
	// minRefillGallons separates a toilet refill from one pulse of a meter, which is at most 1 L on most.
	minRefillGallons = 0.3
	// minRefillIdleMinutes is the shortest pause between flows that is reported as periodic.
	minRefillIdleMinutes = 3
	// maxContinuousIdleMinutes is the longest rule.idleMinutes whose match is reported as continuous.
	maxContinuousIdleMinutes = 10
	maxDripGpm               = 0.1
)

// Episode describes abnormal usage at the minute of its detection.
type Episode struct {
	// DetectedAt is the start of the minute in which a rule matched.
	DetectedAt time.Time
	// NotifyAt is DetectedAt, or 24 hours after the previous notification if that is later.
	// The caller notifies at this time if the episode is still open.
	NotifyAt time.Time
	// Since is the end of the last idle interval.
	Since       time.Time
	Pattern     Pattern
	LikelyCause Cause
	// AverageGpm is the estimated rate of the leak, without household use.
	AverageGpm             float64
	EstimatedGallonsPerDay float64
}

func describeEpisode(rule rule, run run, repetition repetitionTracker) Episode {
	averageGpm := run.LowestGpm
	isPeriodic := rule.idleMinutes > maxContinuousIdleMinutes
	if repetition.isRepeating() {
		averageGpm = repetition.getMeanGpm()
		isPeriodic = repetition.getMeanGallons() >= minRefillGallons &&
			repetition.getMeanIdleMinutes() >= minRefillIdleMinutes
	}

	episode := Episode{
		Since:                  run.Since,
		Pattern:                PatternContinuousFlow,
		LikelyCause:            CauseOpenTapOrPipe,
		AverageGpm:             averageGpm,
		EstimatedGallonsPerDay: averageGpm * minutesPerDay,
	}
	switch {
	case isPeriodic:
		episode.Pattern, episode.LikelyCause = PatternPeriodicFlow, CauseRunningToilet
	case averageGpm < maxDripGpm:
		episode.LikelyCause = CauseDrippingFixture
	}
	return episode
}
