package controller

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
)

const alarmIgnoreDuration = 24 * time.Hour

func (d *Device) isAlarming() bool {
	return d.IsWet && d.AlarmIgnoredUntil.IsZero()
}

func (c *Controller) hasLeakAlarm() bool {
	return slices.ContainsFunc(c.Devices, (*Device).isAlarming)
}

func (c *Controller) ignoreWetDetectors() {
	for _, device := range c.Devices {
		if device.isAlarming() {
			device.AlarmIgnoredUntil = c.now.Add(alarmIgnoreDuration)
		}
	}
}

// applyLeakRule reports each new alarm, and an old one that can only now close the valve.
func (c *Controller) applyLeakRule() {
	closesValve := c.Settings.ProtectMode && c.findValve() != nil
	for _, device := range c.Devices {
		if !c.now.Before(device.AlarmIgnoredUntil) {
			device.AlarmIgnoredUntil = time.Time{}
		}
		isShutoffDue := closesValve && !c.Valve.isClosedBy(api.CloseReasonLeakDetected)
		if device.isAlarming() && (!device.IsAlarmReported || isShutoffDue) {
			c.reportLeak(device, closesValve)
		}
		device.IsAlarmReported = device.isAlarming()
	}
}

func (c *Controller) reportLeak(detector *Device, closesValve bool) {
	payload := api.EventPayload{ClosesValve: &closesValve, FlowGpm: new(c.Meter.FlowGpm)}
	if closesValve {
		payload.SnapshotID = c.shutOff(api.CloseReasonLeakDetected, new(detector.ID))
	}
	c.recordEvent(api.EventTypeLeakDetected, new(detector.ID), payload)
}

// shutOff closes the valve. It returns the id of the snapshot, or nil if a close had begun before.
func (c *Controller) shutOff(reason api.CloseReason, detectorID *uuid.UUID) (snapshotID *uuid.UUID) {
	if c.Valve.Target == api.ValvePositionOpen {
		snapshotID = new(c.recordSnapshot(reason))
	}
	if !c.Valve.isClosedBy(reason) {
		c.Valve.CloseReason, c.Valve.CloseDeviceID = &reason, detectorID
	}
	c.startClose(nil)
	return snapshotID
}
