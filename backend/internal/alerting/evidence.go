package alerting

import (
	"slices"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/telemetry"
)

// Evidence is what one message says about one uncleared alert. Only a field that the message
// reports counts: a value that the state kept from an earlier message may predate the event.
type Evidence struct {
	EventType      api.EventType
	DeviceID       *uuid.UUID
	IsAcknowledged bool
	Message        *telemetry.Message
	// State is the hub's state as of Message.
	State *api.ReportedState
	// HasOpenEpisode is true while the abnormal usage detector sees a leak.
	HasOpenEpisode bool
}

// AddEvidence returns the progress after a current message.
func (p Progress) AddEvidence(evidence Evidence) Progress {
	if evidence.showsShutoff(p) {
		p.Shutoff = ShutoffClosed
	}
	if !evidence.isLaterThanEvent(p) {
		return p
	}
	if p.Shutoff == ShutoffClosed && evidence.showsReopening(p) {
		p.Shutoff = ShutoffReopened
	}
	if p.Shutoff == ShutoffClosed && evidence.isValveRemoved() {
		p.Shutoff = ""
	}
	p.HasConditionEnded = evidence.hasConditionEnded(p)
	return p
}

// AddOutdatedEvidence returns the progress after a message that a newer one has overtaken. It ends
// nothing, but may be the only one that shows the shutoff of the event that it carries.
func (p Progress) AddOutdatedEvidence(evidence Evidence) Progress {
	carriesLatestEvent := slices.ContainsFunc(evidence.Message.Events, func(event telemetry.Event) bool {
		return evidence.isOfAlert(event) && event.TS.Equal(p.EventAt)
	})
	if carriesLatestEvent && p.Shutoff == "" && evidence.showsShutoff(p) {
		p.Shutoff = ShutoffClosed
	}
	return p
}

func (e Evidence) isLaterThanEvent(progress Progress) bool {
	message := e.Message
	if message.Sequence != nil && progress.Sequence > 0 && *message.Sequence != progress.Sequence {
		return *message.Sequence > progress.Sequence
	}
	// With equal times, as under a frozen clock, only a message that no longer carries the event is later.
	if message.TS.Equal(progress.EventAt) {
		return !e.carriesEvent()
	}
	return message.TS.After(progress.EventAt)
}

func (e Evidence) carriesEvent() bool {
	return slices.ContainsFunc(e.Message.Events, e.isOfAlert)
}

func (e Evidence) isOfAlert(event telemetry.Event) bool {
	return event.Type == e.EventType && IsSameDevice(event.DeviceID, e.DeviceID)
}

// IsSameDevice compares two device ids, of which nil stands for the hub.
func IsSameDevice(a, b *uuid.UUID) bool {
	if a == nil || b == nil {
		return a == b
	}
	return *a == *b
}

func (e Evidence) hasConditionEnded(progress Progress) bool {
	switch e.EventType {
	case api.EventTypeHighFlow, api.EventTypeLongFlow:
		return e.hasFlowShutoffEnded(progress)
	case api.EventTypeShutoffFailed:
		return e.hasValvePosition(api.ValvePositionClosed) || e.isValveRemoved()
	case api.EventTypeLongFlowWarning:
		return e.hasFlowStopped() || e.hasValvePosition(api.ValvePositionClosed) || e.isFlowAllowed(progress)
	case api.EventTypeAbnormalUsage:
		return !e.HasOpenEpisode && e.Message.FlowGpm != nil && *e.Message.FlowGpm == 0
	case api.EventTypeCycleFailed:
		return false
	default:
		return e.isDeviceRemoved() || e.hasDeviceConditionEnded(progress)
	}
}
