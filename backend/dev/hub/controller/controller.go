// Package controller is the logic of a hub: Protect Mode, commands, cycles and pairing. It does
// no I/O, reaches devices only through Hardware, and is not safe for concurrent use.
package controller

import (
	"time"
	_ "time/tzdata" // A hub has no zone database of its own.

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

// SampleInterval is the time between two flow samples.
const SampleInterval = 5 * time.Second

// State is everything that survives a restart. Timers are on the monotonic clock that Step
// receives; the times inside api types are on the wall clock.
type State struct {
	ClockOffset     time.Duration
	Sequence        int64
	Config          api.HubConfig
	ReleasedClaimID *uuid.UUID
	Settings        api.Settings
	Devices         []*Device
	Valve           Valve
	Meter           Meter
	FlowRules       FlowRules
	Pairing         *Pairing
	Commands        map[uuid.UUID]api.Command
	Queue           Queue
}

// NewState returns the state of a hub as it leaves the factory.
func NewState() State {
	return State{
		Config:   api.HubConfig{Timezone: "UTC"},
		Settings: protocol.GetDefaultSettings(),
		Valve:    newValve(0),
		Commands: map[uuid.UUID]api.Command{},
	}
}

// Controller applies the hub's rules to State.
type Controller struct {
	*State
	// IsReportDue is set when the server should get a report at once. The sender resets it.
	IsReportDue bool

	hardware Hardware
	location *time.Location
	now      time.Time
}

// New returns a controller that changes state in place. Call Step before any other method.
func New(state *State, hardware Hardware) *Controller {
	c := &Controller{State: state, IsReportDue: true, hardware: hardware, location: time.UTC}
	c.setTimezone(state.Config.Timezone)
	return c
}

// Step reads the hardware and applies every rule at the monotonic time now. It must be called
// at least once in each SampleInterval.
func (c *Controller) Step(now time.Time) {
	c.now = now
	c.updatePairing()
	c.readDevices()
	c.applyLeakRule()
	c.updateCycles()
	c.endExpiredPause()
	c.readMeter()
	c.updateValve()
}

// GetWallTime returns the hub's time of day.
func (c *Controller) GetWallTime() time.Time {
	return c.toWallTime(c.now)
}

func (c *Controller) toWallTime(monotonicTime time.Time) time.Time {
	return monotonicTime.Add(c.ClockOffset).UTC()
}

// toOptionalWallTime returns nil for the zero time.
func (c *Controller) toOptionalWallTime(monotonicTime time.Time) *time.Time {
	if monotonicTime.IsZero() {
		return nil
	}
	return new(c.toWallTime(monotonicTime))
}
