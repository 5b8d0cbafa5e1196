// Package anomaly detects leaks that rate and duration limits miss, from per-minute water usage.
//
// A home without a leak has idle intervals. The detector warns when they stop occurring, and
// warns sooner when the flows between them repeat mechanically. docs/abnormal-usage.md lists the rules.
package anomaly

import "time"

const (
	// notificationInterval is the minimum time between two notifications for one hub.
	notificationInterval = 24 * time.Hour
	// maxDataGap is the longest gap in the input across which evidence is kept.
	maxDataGap = 24 * time.Hour
)

// Minute is one completed minute of usage.
type Minute struct {
	Start        time.Time
	Gallons      float64
	LimitsPaused bool
}

// Change is the result of one minute. The zero value means that no episode started or ended.
type Change struct {
	// Started is the episode that was detected in this minute, or nil.
	Started *Episode
	// Ended is true when the open episode ended in this minute.
	Ended bool
}

// Detector is the constant-size state of one hub. The zero value is ready for use, and the
// state survives a round trip through encoding/json.
type Detector struct {
	LastMinute     time.Time          `json:"lastMinute,omitzero"`
	LastNotifiedAt time.Time          `json:"lastNotifiedAt,omitzero"`
	IdleMinutes    int                `json:"idleMinutes,omitzero"`
	Runs           [len(rules)]run    `json:"runs,omitzero"`
	Repetition     repetitionTracker  `json:"repetition,omitzero"`
	OpenEpisode    openEpisodeTracker `json:"openEpisode,omitzero"`
}

// openEpisodeTracker is the part of an episode that is needed after its start. It is zero
// while no episode is open.
type openEpisodeTracker struct {
	EndIdleMinutes int       `json:"endIdleMinutes"`
	NotifyAt       time.Time `json:"notifyAt"`
}

// ObserveMinute adds one minute to the state. Minutes must arrive oldest first: one that is not
// later than the previous one is ignored. Missing and paused minutes are neither flow nor idle.
func (d *Detector) ObserveMinute(minute Minute) Change {
	if minute.LimitsPaused || !minute.Start.After(d.LastMinute) {
		return Change{}
	}
	if minute.Start.Sub(d.LastMinute) > maxDataGap {
		d.resetEvidence()
	}
	d.LastMinute = minute.Start

	hasFlow := minute.Gallons > 0
	d.Repetition.addMinute(minute.Gallons, d.IdleMinutes)
	d.IdleMinutes++
	if hasFlow {
		d.IdleMinutes = 0
	}
	if d.HasOpenEpisode() {
		return d.updateOpenEpisode(minute)
	}
	for index, rule := range rules {
		d.Runs[index].addMinute(rule, minute, d.IdleMinutes)
	}
	if !hasFlow {
		return Change{}
	}
	return Change{Started: d.detectEpisode(minute)}
}

// HasOpenEpisode reports whether an episode has started and not ended. d may be nil.
func (d *Detector) HasOpenEpisode() bool {
	return d != nil && d.OpenEpisode.EndIdleMinutes > 0
}

func (d *Detector) detectEpisode(minute Minute) *Episode {
	for index, rule := range rules {
		if !rule.matchesRun(d.Runs[index], d.Repetition) {
			continue
		}
		episode := describeEpisode(rule, d.Runs[index], d.Repetition)
		episode.DetectedAt = minute.Start
		episode.NotifyAt = minute.Start
		if earliest := d.LastNotifiedAt.Add(notificationInterval); earliest.After(minute.Start) {
			episode.NotifyAt = earliest
		}
		d.OpenEpisode = openEpisodeTracker{EndIdleMinutes: rule.endIdleMinutes, NotifyAt: episode.NotifyAt}
		d.resetEvidence()
		d.recordNotification(minute)
		return &episode
	}
	return nil
}

func (d *Detector) updateOpenEpisode(minute Minute) Change {
	d.recordNotification(minute)
	if d.IdleMinutes < d.OpenEpisode.EndIdleMinutes {
		return Change{}
	}
	d.OpenEpisode = openEpisodeTracker{}
	d.resetEvidence()
	return Change{Ended: true}
}

// recordNotification starts the next notificationInterval once the open episode reaches NotifyAt.
func (d *Detector) recordNotification(minute Minute) {
	if !minute.Start.Before(d.OpenEpisode.NotifyAt) {
		d.LastNotifiedAt = d.OpenEpisode.NotifyAt
	}
}

func (d *Detector) resetEvidence() {
	d.Runs = [len(rules)]run{}
	d.Repetition = repetitionTracker{}
}
