package alerting

import (
	"slices"

	"mainstay/internal/api"
	"mainstay/internal/telemetry"
)

func (e Evidence) hasValvePosition(position api.ValvePosition) bool {
	return e.Message.Valve != nil && e.Message.Valve.Position == position
}

// isValveOpen is false for a valve that has been told to close and has not moved yet.
func (e Evidence) isValveOpen() bool {
	return e.hasValvePosition(api.ValvePositionOpen) && e.Message.Valve.CloseReason == nil
}

func (e Evidence) isValveRemoved() bool {
	return e.Message.HasValve && e.Message.Valve == nil
}

// showsShutoff reports whether the hub has closed the valve because of the alert's event.
func (e Evidence) showsShutoff(progress Progress) bool {
	report := e.Message.Valve
	if report == nil {
		return false
	}
	switch e.EventType {
	case api.EventTypeLeakDetected:
		if progress.HasConditionEnded || e.isValveOpen() {
			return false
		}
		valve := e.State.Valve
		if valve.CloseReason != nil {
			return *valve.CloseReason == api.CloseReasonLeakDetected
		}
		return valve.ProtectMode
	case api.EventTypeHighFlow, api.EventTypeLongFlow:
		// These events always close the valve, but a backlog can arrive after it was reopened.
		return !e.isValveOpen() || (report.CloseCount != nil && *report.CloseCount > 0) ||
			slices.ContainsFunc(e.Message.Events, func(event telemetry.Event) bool {
				return event.Type == api.EventTypeValveOpened && !event.TS.Before(progress.EventAt)
			})
	default:
		return false
	}
}
