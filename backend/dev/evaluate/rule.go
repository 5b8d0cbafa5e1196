package main

import (
	"time"

	"mainstay/dev/trace"
	"mainstay/internal/anomaly"
)

// A rule returns the minutes at which it raises an alert.
type rule struct {
	name       string
	findAlerts func(minutes []trace.Minute) []time.Time
}

var rules = []rule{
	{"Mainstay", findDetectorAlerts},
	{"Flow in every minute for 2 h", func(minutes []trace.Minute) []time.Time {
		return findUninterruptedFlow(minutes, time.Minute, 120)
	}},
	{"Flow in every hour for 24 h", func(minutes []trace.Minute) []time.Time {
		return findUninterruptedFlow(minutes, time.Hour, 24)
	}},
}

func findEpisodes(minutes []trace.Minute) []anomaly.Episode {
	var detector anomaly.Detector
	var episodes []anomaly.Episode
	for _, minute := range minutes {
		change := detector.ObserveMinute(anomaly.Minute{Start: minute.Start, Gallons: minute.Gallons})
		if change.Started != nil {
			episodes = append(episodes, *change.Started)
		}
	}
	return episodes
}

func findDetectorAlerts(minutes []trace.Minute) []time.Time {
	var alerts []time.Time
	for _, episode := range findEpisodes(minutes) {
		alerts = append(alerts, episode.DetectedAt)
	}
	return alerts
}

// findUninterruptedFlow alerts once for each sequence of periodCount consecutive periods with flow.
func findUninterruptedFlow(minutes []trace.Minute, period time.Duration, periodCount int) []time.Time {
	var alerts []time.Time
	var lastPeriodStart time.Time
	consecutiveCount := 0
	for _, minute := range minutes {
		periodStart := minute.Start.Truncate(period)
		if minute.Gallons == 0 || periodStart.Equal(lastPeriodStart) {
			continue
		}
		if periodStart.Sub(lastPeriodStart) > period {
			consecutiveCount = 0
		}
		lastPeriodStart = periodStart
		consecutiveCount++
		if consecutiveCount == periodCount {
			alerts = append(alerts, minute.Start)
		}
	}
	return alerts
}
