package controller

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
)

// ApplyConfig adopts the server's configuration, except for a claim that Release has ended.
func (c *Controller) ApplyConfig(config api.HubConfig) {
	if c.IsReleased(config.ClaimID) {
		return
	}
	previous := c.Config
	c.Config = config
	if config.Timezone != previous.Timezone {
		c.setTimezone(config.Timezone)
		c.rescheduleCycles()
	}
	if isSameID(config.ClaimID, previous.ClaimID) {
		return
	}
	if previous.ClaimID != nil {
		c.Settings.AwayMode = false
		c.Settings.IrrigationSchedule = api.IrrigationSchedule{}
		c.FlowRules.PausedUntil = time.Time{}
	}
	c.eraseHistory()
	c.reportAlarmsAgain()
}

// Release handles the reset button: it ends the claim at once, without the server.
func (c *Controller) Release() {
	if claimID := c.Config.ClaimID; claimID != nil {
		c.ApplyConfig(api.HubConfig{Timezone: c.Config.Timezone})
		c.ReleasedClaimID = claimID
	}
}

// IsReleased reports whether Release has ended claimID.
func (c *Controller) IsReleased(claimID *uuid.UUID) bool {
	return claimID != nil && isSameID(claimID, c.ReleasedClaimID)
}

// FindMember returns the first member for which isMatch is true.
func (c *Controller) FindMember(isMatch func(api.HubMember) bool) (member api.HubMember, ok bool) {
	if index := slices.IndexFunc(c.Config.Members, isMatch); index >= 0 {
		return c.Config.Members[index], true
	}
	return member, false
}

// setTimezone keeps the previous zone if name is unknown.
func (c *Controller) setTimezone(name string) {
	if location, err := time.LoadLocation(name); err == nil {
		c.location = location
	}
}

func (c *Controller) eraseHistory() {
	c.Queue = Queue{}
	c.Meter.Samples, c.Meter.Minute = nil, nil
	c.Pairing = nil
	c.Valve.MovedBy = nil
	clear(c.Commands)
	for _, device := range c.Devices {
		if device.Cycle.isPending() {
			device.Cycle.RequestedBy = nil
		} else {
			device.Cycle = nil
		}
	}
}

func (c *Controller) reportAlarmsAgain() {
	for _, device := range c.Devices {
		device.IsAlarmReported = false
	}
	c.Valve.IsFailureReported = false
	c.FlowRules.IsWarningReported = false
	if c.Valve.isClosedBy(api.CloseReasonHighFlow) || c.Valve.isClosedBy(api.CloseReasonLongFlow) {
		c.reportFlowShutoff(*c.Valve.CloseReason, api.EventPayload{})
	}
	c.IsReportDue = true
	c.Step(c.now)
}

func isSameID(a, b *uuid.UUID) bool {
	return a == b || (a != nil && b != nil && *a == *b)
}
