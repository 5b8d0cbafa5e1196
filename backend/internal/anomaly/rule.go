package anomaly

import "time"

// A rule matches when the home has had no idle interval of idleMinutes for windowMinutes.
type rule struct {
	idleMinutes   int
	windowMinutes int
	// maxGpm, if set, excludes minutes of higher flow, such as irrigation, from the window.
	maxGpm float64
	// repeatWindowMinutes, if set, replaces windowMinutes while flows repeat with a mean idle
	// time from minRepeatIdleMinutes upwards.
	repeatWindowMinutes  int
	minRepeatIdleMinutes float64
	// endIdleMinutes is the idle interval that ends an episode that this rule started.
	endIdleMinutes int
}

// The shortest window, 170 minutes, exceeds a softener regeneration or a laundry cycle. The two
// longest exceed a waking day, so that use by people alone cannot fill them.
var rules = [...]rule{
	{idleMinutes: 3, windowMinutes: 170, maxGpm: 4, endIdleMinutes: 30},
	{idleMinutes: 10, windowMinutes: 6 * 60, repeatWindowMinutes: 170, endIdleMinutes: 30},
	{idleMinutes: 20, windowMinutes: 16 * 60, repeatWindowMinutes: 170, minRepeatIdleMinutes: 6, endIdleMinutes: 60},
	{
		idleMinutes:          40,
		windowMinutes:        20 * 60,
		repeatWindowMinutes:  5 * 60,
		minRepeatIdleMinutes: 12,
		endIdleMinutes:       60,
	},
	{
		idleMinutes:          60,
		windowMinutes:        24 * 60,
		repeatWindowMinutes:  8 * 60,
		minRepeatIdleMinutes: 24,
		endIdleMinutes:       90,
	},
}

// blockIdleMultiple is the length of a run's blocks, as a multiple of the rule's idleMinutes.
// A block then spans at least five flows, which bounds the rounding error of a pulse meter.
const blockIdleMultiple = 5

func (r rule) matchesRun(run run, repetition repetitionTracker) bool {
	if run.Minutes >= r.windowMinutes {
		return true
	}
	return r.repeatWindowMinutes > 0 && run.Minutes >= r.repeatWindowMinutes &&
		repetition.isRepeating() && repetition.getMeanIdleMinutes() >= r.minRepeatIdleMinutes
}

// A run is the usage since the last idle interval of one rule's length.
type run struct {
	Since        time.Time `json:"since,omitzero"`
	Minutes      int       `json:"minutes,omitzero"`
	BlockGallons float64   `json:"blockGallons,omitzero"`
	// LowestGpm is the mean rate of the block with the least usage, the closest to the leak alone.
	LowestGpm float64 `json:"lowestGpm,omitzero"`
}

func (r *run) addMinute(rule rule, minute Minute, idleMinutes int) {
	if idleMinutes >= rule.idleMinutes {
		*r = run{}
		return
	}
	isBeforeFirstFlow := r.Minutes == 0 && idleMinutes > 0
	if isBeforeFirstFlow || (rule.maxGpm > 0 && minute.Gallons > rule.maxGpm) {
		return
	}
	if r.Minutes == 0 {
		r.Since = minute.Start
	}
	r.Minutes++
	r.BlockGallons += minute.Gallons

	blockMinutes := blockIdleMultiple * rule.idleMinutes
	if r.Minutes%blockMinutes == 0 {
		if blockGpm := r.BlockGallons / float64(blockMinutes); r.LowestGpm == 0 || blockGpm < r.LowestGpm {
			r.LowestGpm = blockGpm
		}
		r.BlockGallons = 0
	}
}
