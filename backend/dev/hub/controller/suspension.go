package controller

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

func (c *Controller) areLimitsSuspended() bool {
	return !c.FlowRules.PausedUntil.IsZero() || c.getIrrigationEnd() != nil
}

// pauseFlowLimits resumes the limits if minutes is 0.
func (c *Controller) pauseFlowLimits(minutes int, userID *uuid.UUID) {
	c.FlowRules.PausedUntil = time.Time{}
	if minutes > 0 {
		c.FlowRules.PausedUntil = c.now.Add(time.Duration(minutes) * time.Minute)
		c.resetFlowRules()
	}
	c.recordEvent(api.EventTypeSettingsChanged, nil, api.EventPayload{PauseMinutes: &minutes, UserID: userID})
}

func (c *Controller) endExpiredPause() {
	if pausedUntil := c.FlowRules.PausedUntil; !pausedUntil.IsZero() && !c.now.Before(pausedUntil) {
		c.FlowRules.PausedUntil = time.Time{}
		c.IsReportDue = true
	}
}

// getIrrigationEnd returns the latest end of the windows in progress, or nil.
func (c *Controller) getIrrigationEnd() (latestEnd *time.Time) {
	now := c.GetWallTime()
	for _, window := range c.Settings.IrrigationSchedule {
		for _, dayOffset := range []int{-1, 0} {
			start := c.getLocalTime(dayOffset, window.StartTime)
			end := start.Add(time.Duration(window.DurationMinutes) * time.Minute).UTC()
			isInProgress := slices.Contains(window.Weekdays, int(start.Weekday())) && !now.Before(start) && now.Before(end)
			if isInProgress && (latestEnd == nil || end.After(*latestEnd)) {
				latestEnd = new(end)
			}
		}
	}
	return latestEnd
}

// getLocalTime returns the one instant of timeOfDay, dayOffset days from today in the hub's
// zone. A time that a clock change skips moves forward by the length of the gap.
func (c *Controller) getLocalTime(dayOffset int, timeOfDay api.TimeOfDay) time.Time {
	hour, minute, _ := protocol.ParseTimeOfDay(timeOfDay)
	year, month, day := c.GetWallTime().In(c.location).Date()
	instant := time.Date(year, month, day+dayOffset, hour, minute, 0, 0, c.location)
	_, offsetSeconds := instant.Zone()
	requested := time.Date(year, month, day+dayOffset, hour, minute, -offsetSeconds, 0, time.UTC)
	return instant.Add(max(requested.Sub(instant), 0))
}
