package controller

import (
	"time"

	"mainstay/internal/api"
)

const (
	highFlowSampleCount = 12
	minContinuousGpm    = 0.05
	awayMaxDurationMin  = 15
	warningPercent      = 80
)

// FlowRules is the state of the rate and duration limits.
type FlowRules struct {
	PausedUntil time.Time
	// HighSampleCount is the number of consecutive samples above maxFlowGpm.
	HighSampleCount int
	// TimerStartedAt is zero unless the flow is continuous.
	TimerStartedAt    time.Time
	IsWarningReported bool
}

func (c *Controller) applyFlowRules(flowGpm float64) {
	if !c.Settings.ProtectMode || c.findValve() == nil || c.Valve.Target != api.ValvePositionOpen {
		c.resetFlowRules()
		return
	}
	householdGpm := roundTo(flowGpm-c.getExpectedCycleGpm(), 6)
	if householdGpm > c.Settings.MaxFlowGpm {
		c.FlowRules.HighSampleCount++
	} else {
		c.FlowRules.HighSampleCount = 0
	}
	switch {
	case c.FlowRules.HighSampleCount >= highFlowSampleCount:
		c.shutOffForFlow(api.CloseReasonHighFlow)
	case householdGpm < minContinuousGpm:
		c.setFlowTimer(time.Time{})
	case c.FlowRules.TimerStartedAt.IsZero():
		c.setFlowTimer(c.now)
	default:
		c.applyDurationLimit()
	}
}

func (c *Controller) applyDurationLimit() {
	rules := &c.FlowRules
	limit := time.Duration(c.getMaxDurationMin()) * time.Minute
	switch duration := c.now.Sub(rules.TimerStartedAt); {
	case duration >= limit:
		c.shutOffForFlow(api.CloseReasonLongFlow)
	case duration >= limit*warningPercent/100 && !rules.IsWarningReported:
		rules.IsWarningReported = true
		c.recordEvent(api.EventTypeLongFlowWarning, new(c.findValve().ID), api.EventPayload{
			FlowGpm:        new(c.Meter.FlowGpm),
			MaxDurationMin: new(c.getMaxDurationMin()),
			ShutoffAt:      new(c.toWallTime(rules.TimerStartedAt.Add(limit))),
		})
	}
}

func (c *Controller) getMaxDurationMin() int {
	if c.Settings.AwayMode {
		return min(c.Settings.MaxDurationMin, awayMaxDurationMin)
	}
	return c.Settings.MaxDurationMin
}

func (c *Controller) shutOffForFlow(reason api.CloseReason) {
	c.reportFlowShutoff(reason, api.EventPayload{SnapshotID: c.shutOff(reason, nil), FlowGpm: new(c.Meter.FlowGpm)})
	c.resetFlowRules()
}

func (c *Controller) reportFlowShutoff(reason api.CloseReason, payload api.EventPayload) {
	eventType := api.EventTypeLongFlow
	if reason == api.CloseReasonHighFlow {
		eventType = api.EventTypeHighFlow
		payload.MaxFlowGpm = new(c.Settings.MaxFlowGpm)
	} else {
		payload.MaxDurationMin = new(c.getMaxDurationMin())
	}
	c.recordEvent(eventType, new(c.findValve().ID), payload)
}

func (c *Controller) resetFlowRules() {
	c.FlowRules.HighSampleCount = 0
	c.setFlowTimer(time.Time{})
}

func (c *Controller) restartFlowTimer() {
	if !c.FlowRules.TimerStartedAt.IsZero() {
		c.setFlowTimer(c.now)
	}
}

func (c *Controller) setFlowTimer(startedAt time.Time) {
	// The server clears the warning's alert when it sees the timer change.
	c.IsReportDue = c.IsReportDue || c.FlowRules.IsWarningReported
	c.FlowRules.TimerStartedAt = startedAt
	c.FlowRules.IsWarningReported = false
}
