package controller

import (
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
)

// valveTravelTimeout is the time after which a move that has not ended is a fault.
const valveTravelTimeout = 30 * time.Second

// Valve is the state of all valves as one.
type Valve struct {
	Target   api.ValvePosition
	Position api.ValvePosition
	// LastEndPosition is the last Position that was open or closed.
	LastEndPosition api.ValvePosition
	ChangedAt       *time.Time
	CloseCount      int
	CloseReason     *api.CloseReason
	CloseDeviceID   *uuid.UUID
	// MoveStartedAt is zero once every valve has reached Target.
	MoveStartedAt     time.Time
	MovedBy           *uuid.UUID
	IsFailureReported bool
}

func newValve(closeCount int) Valve {
	open := api.ValvePositionOpen
	return Valve{Target: open, Position: open, LastEndPosition: open, CloseCount: closeCount}
}

func (v *Valve) isClosedBy(reason api.CloseReason) bool {
	return v.CloseReason != nil && *v.CloseReason == reason
}

// findValve returns the first valve, which valve events refer to, or nil.
func (c *Controller) findValve() *Device {
	return c.findDevice(func(device *Device) bool { return device.Type == api.DeviceTypeValve })
}

func (c *Controller) closeValveManually(userID *uuid.UUID) api.CommandErrorCode {
	if c.findValve() == nil {
		return api.CommandErrorCodeNoValve
	}
	if c.Valve.CloseReason == nil {
		c.Valve.CloseReason = new(api.CloseReasonManual)
	}
	c.startClose(userID)
	return accepted
}

func (c *Controller) startClose(userID *uuid.UUID) {
	c.Valve.CloseCount++
	if userID != nil || c.Valve.Target != api.ValvePositionClosed || c.Valve.MoveStartedAt.IsZero() {
		c.startValveMove(api.ValvePositionClosed, userID)
	}
}

func (c *Controller) openValve(args api.CommandArgs, userID *uuid.UUID) api.CommandErrorCode {
	ignoresAlarm := args.IgnoreLeakAlarm != nil && *args.IgnoreLeakAlarm
	switch {
	case c.findValve() == nil:
		return api.CommandErrorCodeNoValve
	case *args.CloseCount != c.Valve.CloseCount:
		return api.CommandErrorCodeStaleCloseCount
	case ignoresAlarm:
		c.ignoreWetDetectors()
	case c.Settings.ProtectMode && c.hasLeakAlarm():
		return api.CommandErrorCodeDetectorWet
	}
	c.Valve.CloseReason, c.Valve.CloseDeviceID = nil, nil
	c.startValveMove(api.ValvePositionOpen, userID)
	return accepted
}

func (c *Controller) startValveMove(target api.ValvePosition, userID *uuid.UUID) {
	c.Valve.Target = target
	c.Valve.MoveStartedAt = c.now
	c.Valve.MovedBy = userID
	c.Valve.IsFailureReported = false
}

// updateValve keeps driving every valve toward the target, also after a fault.
func (c *Controller) updateValve() {
	var offTargetValve *Device
	for _, device := range c.Devices {
		if device.Type == api.DeviceTypeValve {
			c.hardware.MoveValve(device.ID, c.Valve.Target)
		}
		if c.isValveOffTarget(device) {
			offTargetValve = device
		}
	}
	switch {
	case offTargetValve == nil:
		c.endValveMove()
	case c.Valve.MoveStartedAt.IsZero():
		c.setValvePosition(api.ValvePositionFault)
	case c.now.Sub(c.Valve.MoveStartedAt) < valveTravelTimeout:
		c.setValvePosition(api.ValvePositionMoving)
	default:
		c.failValveMove(offTargetValve)
	}
}

// isValveOffTarget reports whether device is a valve that is not known to be at the target. An
// offline valve may count as open, but never as closed.
func (c *Controller) isValveOffTarget(device *Device) bool {
	if device.Type != api.DeviceTypeValve {
		return false
	}
	isUnconfirmed := c.Valve.Target == api.ValvePositionClosed && device.Reading.Status == api.DeviceStatusOffline
	return isUnconfirmed || device.Reading.ValvePosition != c.Valve.Target
}

func (c *Controller) endValveMove() {
	valve := &c.Valve
	valve.MoveStartedAt = time.Time{}
	c.setValvePosition(valve.Target)
	if valve.LastEndPosition == valve.Target {
		return
	}
	valve.LastEndPosition = valve.Target
	eventType := api.EventTypeValveOpened
	if valve.Target == api.ValvePositionClosed {
		eventType = api.EventTypeValveClosed
	}
	c.recordEvent(eventType, new(c.findValve().ID), api.EventPayload{Reason: valve.CloseReason, UserID: valve.MovedBy})
}

func (c *Controller) failValveMove(offTargetValve *Device) {
	valve := &c.Valve
	c.setValvePosition(api.ValvePositionFault)
	if valve.Target == api.ValvePositionClosed && !valve.IsFailureReported {
		valve.IsFailureReported = true
		payload := api.EventPayload{Reason: valve.CloseReason, UserID: valve.MovedBy}
		c.recordEvent(api.EventTypeShutoffFailed, new(offTargetValve.ID), payload)
	}
}

func (c *Controller) setValvePosition(position api.ValvePosition) {
	if c.Valve.Position != position {
		c.Valve.Position = position
		c.Valve.ChangedAt = new(c.GetWallTime())
		c.IsReportDue = true
	}
}
