package alerting

import (
	"slices"
	"time"

	"mainstay/internal/api"
	"mainstay/internal/telemetry"
)

// maxCloseDelay is how long after its event a valve that is about to close may be reported as open.
const maxCloseDelay = time.Minute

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
		return !progress.HasConditionEnded && !e.isValveOpen() && isClosedForLeak(e.State.Valve)
	case api.EventTypeHighFlow, api.EventTypeLongFlow:
		// These events always close the valve, but a backlog can arrive after it was reopened.
		hasEverClosed := report.CloseCount != nil && *report.CloseCount > 0
		return !e.isValveOpen() || e.carriesValveOpened(progress) || (hasEverClosed && e.showsReopening(progress))
	default:
		return false
	}
}

// isClosedForLeak assumes that a hub in Protect Mode that gives no reason has closed for the leak.
func isClosedForLeak(valve *api.Valve) bool {
	if valve.CloseReason == nil {
		return valve.ProtectMode
	}
	return *valve.CloseReason == api.CloseReasonLeakDetected
}

// showsReopening is false for an open valve that arrives with a recent event: a hub that sends no
// closeReason reports that before the valve moves.
func (e Evidence) showsReopening(progress Progress) bool {
	mayBeAboutToClose := e.carriesEvent() && e.Message.TS.Sub(progress.EventAt) < maxCloseDelay
	return e.isValveOpen() && (!mayBeAboutToClose || e.carriesValveOpened(progress))
}

func (e Evidence) carriesValveOpened(progress Progress) bool {
	return slices.ContainsFunc(e.Message.Events, func(event telemetry.Event) bool {
		return event.Type == api.EventTypeValveOpened && !event.TS.Before(progress.EventAt)
	})
}
