package controller

import (
	"math"
	"time"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

const snapshotDuration = protocol.MaxSnapshotSamples * SampleInterval

// Meter holds the recent flow.
type Meter struct {
	FlowGpm       float64
	LastSampledAt time.Time
	// Samples covers the last snapshotDuration, oldest first.
	Samples []api.FlowSample
	// Minute is the usage minute in progress, or nil before its first sample.
	Minute *api.UsageMinute
}

func (c *Controller) readMeter() {
	c.Meter.FlowGpm = roundTo(min(c.hardware.ReadFlowGpm(), protocol.MaxReadingGpm), 6)
	sampledAt := c.now.Truncate(SampleInterval)
	if !sampledAt.After(c.Meter.LastSampledAt) {
		return
	}
	if sampledAt.Sub(c.Meter.LastSampledAt) > time.Minute {
		// The flow during a power failure is unknown, so it does not count as continuous.
		c.resetFlowRules()
	}
	c.Meter.LastSampledAt = sampledAt
	sample := api.FlowSample{T: c.toWallTime(sampledAt), Gpm: c.Meter.FlowGpm}
	areLimitsSuspended := c.areLimitsSuspended()
	c.Meter.addSample(sample)
	c.addToUsageMinute(sample, areLimitsSuspended)
	if areLimitsSuspended {
		c.resetFlowRules()
	} else {
		c.applyFlowRules(sample.Gpm)
	}
}

func (m *Meter) addSample(sample api.FlowSample) {
	m.Samples = append(m.Samples, sample)
	for len(m.Samples) > protocol.MaxSnapshotSamples || sample.T.Sub(m.Samples[0].T) >= snapshotDuration {
		m.Samples = m.Samples[1:]
	}
}

func (c *Controller) addToUsageMinute(sample api.FlowSample, areLimitsSuspended bool) {
	minuteStart := sample.T.Truncate(time.Minute)
	minute := c.Meter.Minute
	if minute != nil && !minute.MinuteStart.Equal(minuteStart) {
		minute.Gallons = roundTo(minute.Gallons, 6)
		c.recordUsage(*minute)
		minute = nil
	}
	if minute == nil {
		minute = &api.UsageMinute{MinuteStart: minuteStart}
		c.Meter.Minute = minute
	}
	minute.Gallons += sample.Gpm * SampleInterval.Minutes()
	minute.PeakGpm = max(minute.PeakGpm, sample.Gpm)
	if areLimitsSuspended {
		minute.LimitsPaused = new(true)
	}
}

func roundTo(value float64, decimalCount int) float64 {
	scale := math.Pow10(decimalCount)
	return math.Round(value*scale) / scale
}
