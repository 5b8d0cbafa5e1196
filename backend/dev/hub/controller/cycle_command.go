package controller

import (
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
)

var cycleKindByDeviceType = map[api.DeviceType]api.CycleKind{
	api.DeviceTypeSoftener: api.CycleKindRegeneration,
	api.DeviceTypeFilter:   api.CycleKindBackwash,
}

func (c *Controller) requestCycle(deviceID uuid.UUID, startMode api.StartMode, userID *uuid.UUID) api.CommandErrorCode {
	device := c.findDeviceByID(deviceID)
	if device == nil {
		return api.CommandErrorCodeDeviceNotFound
	}
	kind, isTreatmentDevice := cycleKindByDeviceType[device.Type]
	switch {
	case !isTreatmentDevice:
		return api.CommandErrorCodeInvalidArgument
	case c.isLeakUnresolved():
		return api.CommandErrorCodeLeakAlertActive
	case device.Cycle.isPending():
		return api.CommandErrorCodeCycleInProgress
	case device.Reading.Status == api.DeviceStatusOffline:
		return api.CommandErrorCodeDeviceOffline
	case device.Reading.Status == api.DeviceStatusFault:
		return api.CommandErrorCodeDeviceFault
	case startMode == api.StartModeNow && c.Valve.Target == api.ValvePositionClosed:
		return api.CommandErrorCodeValveClosed
	}
	device.Cycle = &Cycle{
		Report:      api.Cycle{ID: uuid.New(), DeviceID: deviceID, Kind: kind, State: api.CycleStateScheduled},
		RequestedBy: userID,
	}
	if startMode == api.StartModeNow {
		c.startCycle(device)
	} else {
		device.Cycle.Report.ScheduledFor = new(c.getNextNightlyTime())
	}
	return accepted
}

func (c *Controller) cancelCycle(cycleID uuid.UUID, userID *uuid.UUID) api.CommandErrorCode {
	device := c.findDevice(func(device *Device) bool {
		return device.Cycle.isPending() && device.Cycle.Report.ID == cycleID
	})
	if device == nil {
		return api.CommandErrorCodeCycleNotFound
	}
	isRunning := device.Cycle.hasState(api.CycleStateRunning)
	switch {
	case isRunning && !device.Reading.CanCancelCycle:
		return api.CommandErrorCodeCycleNotCancelable
	case isRunning && device.Reading.Status == api.DeviceStatusOffline:
		return api.CommandErrorCodeDeviceOffline
	}
	c.endCycle(device, api.CycleStateCanceled, api.EventPayload{UserID: userID})
	return accepted
}

func (c *Controller) isLeakUnresolved() bool {
	return c.Config.LeakAlertActive || c.hasLeakAlarm() || c.Valve.isClosedBy(api.CloseReasonLeakDetected)
}

func (c *Controller) getNextNightlyTime() time.Time {
	if today := c.getLocalTime(0, c.Settings.NightlyCycleTime); today.After(c.GetWallTime()) {
		return today.UTC()
	}
	return c.getLocalTime(1, c.Settings.NightlyCycleTime).UTC()
}

func (c *Controller) rescheduleCycles() {
	for _, device := range c.Devices {
		if device.Cycle.hasState(api.CycleStateScheduled) {
			device.Cycle.Report.ScheduledFor = new(c.getNextNightlyTime())
			c.IsReportDue = true
		}
	}
}
