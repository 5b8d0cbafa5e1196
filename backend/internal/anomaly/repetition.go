package anomaly

const (
	// maxRepeatFlowMinutes admits a toilet refill or a meter pulse, and excludes a humidifier or a sprinkler.
	maxRepeatFlowMinutes = 3
	// maxVolumeRatio admits 3 against 4 meter pulses for the same refill.
	maxVolumeRatio = 1.4
	maxIdleRatio   = 2
	// minRepeatGpm, about 4 gallons a day, excludes an ice maker.
	minRepeatGpm = 0.003
	// minRepeatScore exceeds the number of fills in a dishwasher cycle.
	minRepeatScore = 8
	maxRepeatScore = 16
	// resetMinutes is the length of a flow or an idle interval that discards the score.
	resetMinutes = 60
)

// A flow is a sequence of minutes with usage.
type flow struct {
	PrecedingIdleMinutes int     `json:"precedingIdleMinutes,omitzero"`
	Minutes              int     `json:"minutes,omitzero"`
	Gallons              float64 `json:"gallons,omitzero"`
}

// repeatsFlow reports whether f is brief and resembles previous in volume and preceding idle time.
func (f flow) repeatsFlow(previous flow) bool {
	return f.Minutes <= maxRepeatFlowMinutes &&
		isWithinRatio(f.Gallons, previous.Gallons, maxVolumeRatio) &&
		isWithinRatio(float64(f.PrecedingIdleMinutes), float64(previous.PrecedingIdleMinutes), maxIdleRatio)
}

func isWithinRatio(a, b, ratio float64) bool {
	return max(a, b) <= ratio*min(a, b)
}

// repetitionTracker scores how mechanically flows recur: a flow that repeats the previous one
// adds 1 and any other subtracts 1, so occasional household use only delays detection.
type repetitionTracker struct {
	Current  flow `json:"current,omitzero"`
	Previous flow `json:"previous,omitzero"`
	Score    int  `json:"score,omitzero"`
	// Total is the sum of the RepeatCount repeats since Score was last 0.
	Total       flow `json:"total,omitzero"`
	RepeatCount int  `json:"repeatCount,omitzero"`
}

func (t *repetitionTracker) addMinute(gallons float64, precedingIdleMinutes int) {
	switch {
	case gallons > 0:
		if t.Current.Minutes == 0 {
			t.Current.PrecedingIdleMinutes = precedingIdleMinutes
		}
		t.Current.Minutes++
		t.Current.Gallons += gallons
	case t.Current.Minutes > 0:
		t.scoreCurrentFlow()
		t.Previous, t.Current = t.Current, flow{}
	}
	if t.Score <= 0 || max(precedingIdleMinutes, t.Current.Minutes) >= resetMinutes {
		t.Score, t.Total, t.RepeatCount = 0, flow{}, 0
	}
}

func (t *repetitionTracker) scoreCurrentFlow() {
	if !t.Current.repeatsFlow(t.Previous) {
		t.Score--
		return
	}
	t.Score = min(t.Score+1, maxRepeatScore)
	t.RepeatCount++
	t.Total.PrecedingIdleMinutes += t.Current.PrecedingIdleMinutes
	t.Total.Minutes += t.Current.Minutes
	t.Total.Gallons += t.Current.Gallons
}

func (t *repetitionTracker) isRepeating() bool {
	return t.Score >= minRepeatScore && t.getMeanGpm() >= minRepeatGpm
}

func (t *repetitionTracker) getMeanGpm() float64 {
	return t.Total.Gallons / float64(t.Total.PrecedingIdleMinutes+t.Total.Minutes)
}

func (t *repetitionTracker) getMeanGallons() float64 {
	return t.Total.Gallons / float64(t.RepeatCount)
}

func (t *repetitionTracker) getMeanIdleMinutes() float64 {
	return float64(t.Total.PrecedingIdleMinutes) / float64(t.RepeatCount)
}
