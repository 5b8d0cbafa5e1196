package controller

import (
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

// Cycle is the latest cycle of a treatment device.
type Cycle struct {
	Report      api.Cycle
	RequestedBy *uuid.UUID
	Steps       []CycleStep
	StartedAt   time.Time
}

var eventTypeByEndState = map[api.CycleState]api.EventType{
	api.CycleStateDone:     api.EventTypeCycleFinished,
	api.CycleStateFailed:   api.EventTypeCycleFailed,
	api.CycleStateCanceled: api.EventTypeCycleCanceled,
}

// FindCycleStep returns the step in progress after elapsed. Past the end, it returns the last
// step and isOver.
func FindCycleStep(steps []CycleStep, elapsed time.Duration) (step CycleStep, isOver bool) {
	for _, step = range steps {
		if elapsed -= time.Duration(step.DurationMinutes) * time.Minute; elapsed < 0 {
			return step, false
		}
	}
	return step, true
}

func (c *Cycle) hasState(state api.CycleState) bool {
	return c != nil && c.Report.State == state
}

func (c *Cycle) isPending() bool {
	return c.hasState(api.CycleStateScheduled) || c.hasState(api.CycleStateRunning)
}

func (c *Cycle) getTotals() (duration time.Duration, gallons float64) {
	for _, step := range c.Steps {
		duration += time.Duration(step.DurationMinutes) * time.Minute
		gallons += float64(step.DurationMinutes) * step.ExpectedGpm
	}
	return duration, roundTo(gallons, 1)
}

func (c *Controller) getExpectedCycleGpm() (gpm float64) {
	for _, device := range c.Devices {
		if device.Cycle.hasState(api.CycleStateRunning) {
			step, _ := FindCycleStep(device.Cycle.Steps, c.now.Sub(device.Cycle.StartedAt))
			gpm += step.ExpectedGpm
		}
	}
	return gpm
}

func (c *Controller) updateCycles() {
	for _, device := range c.Devices {
		switch cycle := device.Cycle; {
		case cycle.hasState(api.CycleStateRunning):
			c.updateRunningCycle(device)
		case cycle.hasState(api.CycleStateScheduled) && !c.GetWallTime().Before(*cycle.Report.ScheduledFor):
			c.startScheduledCycle(device)
		}
	}
}

func (c *Controller) startScheduledCycle(device *Device) {
	switch {
	case c.isLeakUnresolved():
		c.failCycle(device, api.CycleFailureReasonLeakAlertActive)
	case c.Valve.Target == api.ValvePositionClosed:
		c.failCycle(device, api.CycleFailureReasonValveClosed)
	case device.Reading.Status != api.DeviceStatusOk:
		c.failCycle(device, api.CycleFailureReasonDeviceError)
	default:
		c.startCycle(device)
	}
}

func (c *Controller) startCycle(device *Device) {
	cycle := device.Cycle
	cycle.Steps = c.hardware.StartCycle(device.ID)
	cycle.StartedAt = c.now
	duration, _ := cycle.getTotals()
	report := &cycle.Report
	report.State = api.CycleStateRunning
	report.StartedAt = new(c.GetWallTime())
	report.EstEndAt = new(c.GetWallTime().Add(duration))
	report.Step = new(cycle.Steps[0].Name)
	for _, step := range cycle.Steps {
		report.Steps = append(report.Steps, step.CycleStep)
	}
	c.recordCycleEvent(api.EventTypeCycleStarted, cycle, api.EventPayload{UserID: cycle.RequestedBy})
}

func (c *Controller) updateRunningCycle(device *Device) {
	cycle, reading := device.Cycle, device.Reading
	elapsed := c.now.Sub(cycle.StartedAt)
	duration, gallons := cycle.getTotals()
	step, _ := FindCycleStep(cycle.Steps, elapsed)
	switch {
	case reading.Status == api.DeviceStatusFault:
		c.failCycle(device, api.CycleFailureReasonDeviceError)
	case reading.Status == api.DeviceStatusOk && !reading.IsCycleRunning:
		device.LastCycleAt = new(c.GetWallTime())
		c.endCycle(device, api.CycleStateDone, api.EventPayload{Gallons: &gallons})
	case c.Valve.Position == api.ValvePositionClosed:
		c.failCycle(device, api.CycleFailureReasonValveClosed)
	case elapsed > duration+protocol.CycleOverrunTimeout:
		c.failCycle(device, api.CycleFailureReasonOverrun)
	case step.Name != *cycle.Report.Step:
		cycle.Report.Step = new(step.Name)
		c.IsReportDue = true
	}
}

func (c *Controller) failCycle(device *Device, reason api.CycleFailureReason) {
	device.Cycle.Report.FailureReason = &reason
	c.endCycle(device, api.CycleStateFailed, api.EventPayload{FailureReason: &reason})
}

func (c *Controller) endCycle(device *Device, state api.CycleState, payload api.EventPayload) {
	c.hardware.StopCycle(device.ID)
	report := &device.Cycle.Report
	report.State, report.Step, report.EndedAt = state, nil, new(c.GetWallTime())
	c.recordCycleEvent(eventTypeByEndState[state], device.Cycle, payload)
}

func (c *Controller) recordCycleEvent(eventType api.EventType, cycle *Cycle, payload api.EventPayload) {
	payload.CycleID, payload.CycleKind = new(cycle.Report.ID), new(cycle.Report.Kind)
	c.recordEvent(eventType, new(cycle.Report.DeviceID), payload)
}
