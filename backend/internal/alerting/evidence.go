package alerting

import (
	"slices"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/telemetry"
)

// minFlowGpm is the rate below which a hub regards the flow as stopped.
const minFlowGpm = 0.05

// Evidence is what one current message says about one uncleared alert. Only a field that the
// message reports counts: a value that the state kept from an earlier message may predate the event.
type Evidence struct {
	EventType      api.EventType
	DeviceID       *uuid.UUID
	IsAcknowledged bool
	Message        *telemetry.Message
	// State is the hub's state with Message merged into it.
	State *api.ReportedState
	// HasOpenEpisode is true while the abnormal usage detector sees a leak.
	HasOpenEpisode bool
}

// AddEvidence returns the progress after a message.
func (p Progress) AddEvidence(evidence Evidence) Progress {
	if p.Shutoff != ShutoffClosed && evidence.showsShutoff(p) {
		p.Shutoff = ShutoffClosed
	}
	if !evidence.isLaterThanEvent(p) {
		return p
	}
	if p.Shutoff == ShutoffClosed && evidence.isValveOpen() {
		p.Shutoff = ShutoffReopened
	}
	if p.Shutoff == ShutoffClosed && evidence.isValveRemoved() {
		p.Shutoff = ""
	}
	p.HasConditionEnded = evidence.hasConditionEnded(p)
	return p
}

func (e Evidence) isLaterThanEvent(progress Progress) bool {
	message := e.Message
	if message.Sequence != nil && progress.Sequence > 0 && *message.Sequence != progress.Sequence {
		return *message.Sequence > progress.Sequence
	}
	// With equal times, as under a frozen clock, only a message that no longer carries the event is later.
	carriesEvent := slices.ContainsFunc(message.Events, func(event telemetry.Event) bool {
		return event.Type == e.EventType && IsSameDevice(event.DeviceID, e.DeviceID)
	})
	return message.TS.After(progress.EventAt) || (message.TS.Equal(progress.EventAt) && !carriesEvent)
}

// IsSameDevice compares two device ids, of which nil stands for the hub.
func IsSameDevice(a, b *uuid.UUID) bool {
	return a == b || (a != nil && b != nil && *a == *b)
}

func (e Evidence) hasConditionEnded(progress Progress) bool {
	switch e.EventType {
	case api.EventTypeHighFlow, api.EventTypeLongFlow:
		return progress.Shutoff == ShutoffReopened || e.isValveRemoved()
	case api.EventTypeShutoffFailed:
		return e.hasValvePosition(api.ValvePositionClosed) || e.isValveRemoved()
	case api.EventTypeLongFlowWarning:
		return e.isFlowBelow(minFlowGpm) || e.hasValvePosition(api.ValvePositionClosed) || e.isFlowAllowed(progress)
	case api.EventTypeAbnormalUsage:
		return !e.HasOpenEpisode && e.Message.FlowGpm != nil && *e.Message.FlowGpm == 0
	case api.EventTypeCycleFailed:
		return false
	default:
		return e.isDeviceRemoved() || e.hasDeviceConditionEnded(progress)
	}
}

// hasDeviceConditionEnded lets an acknowledgement end a condition that no reading can show,
// because the alert would otherwise never clear.
func (e Evidence) hasDeviceConditionEnded(progress Progress) bool {
	isLeak := e.EventType == api.EventTypeLeakDetected
	unobservableResult := progress.HasConditionEnded || e.IsAcknowledged
	if e.DeviceID == nil {
		if isLeak && e.Message.Devices != nil {
			return !slices.ContainsFunc(e.Message.Devices, func(report api.DeviceReport) bool { return report.Status == api.DeviceStatusAlarm })
		}
		return unobservableResult
	}

	report, device := e.Message.FindDevice(*e.DeviceID), telemetry.FindDevice(e.State, *e.DeviceID)
	switch {
	case report == nil && device == nil:
		return unobservableResult
	case report == nil:
		return progress.HasConditionEnded && device.Status != api.DeviceStatusOffline
	case isLeak:
		isIgnored := report.AlarmIgnoredUntil != nil && report.AlarmIgnoredUntil.After(e.Message.TS)
		return report.Status == api.DeviceStatusOk || isIgnored
	}
	hasRecovered, isObservable := hasDeviceRecovered(e.EventType, *report)
	if !isObservable && e.IsAcknowledged {
		return !e.isConditionDetected(device)
	}
	return hasRecovered
}

// isConditionDetected reports whether the stored readings of device would raise the alert again.
func (e Evidence) isConditionDetected(device *api.Device) bool {
	return device != nil && slices.ContainsFunc(DetectConditions([]api.Device{*device}), func(event telemetry.Event) bool {
		return event.Type == e.EventType
	})
}

func (e Evidence) isDeviceRemoved() bool {
	return e.DeviceID != nil && e.Message.FindRemoval(*e.DeviceID) != nil
}

func (e Evidence) isFlowBelow(gpm float64) bool {
	return e.Message.FlowGpm != nil && *e.Message.FlowGpm < gpm
}

// isFlowAllowed reports whether the flow timer that caused a long_flow_warning no longer runs.
func (e Evidence) isFlowAllowed(progress Progress) bool {
	if e.Message.Valve != nil && e.Message.Valve.ProtectMode != nil && !*e.Message.Valve.ProtectMode {
		return true
	}
	limits := e.Message.FlowLimits
	return limits != nil && (limits.PausedUntil != nil || limits.IrrigationUntil != nil ||
		limits.FlowTimerStartedAt == nil || !limits.FlowTimerStartedAt.Before(progress.EventAt))
}
