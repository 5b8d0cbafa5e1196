package alerting

import (
	"time"

	"mainstay/internal/api"
	"mainstay/internal/telemetry"
)

// Progress is what the hub has reported about an alert since its latest event.
type Progress struct {
	// EventAt is the time, on the hub's clock, of the latest event that raised or joined the alert.
	EventAt time.Time `json:"eventAt"`
	// Sequence is that of the message that carried the event, or 0.
	Sequence int64 `json:"sequence,omitzero"`
	// Shutoff is the state of the shutoff that the event caused.
	Shutoff ShutoffState `json:"shutoff,omitzero"`
	// HasConditionEnded is true while the latest evidence says that the cause is gone.
	HasConditionEnded bool `json:"hasConditionEnded,omitzero"`
}

// ShutoffState is empty until the hub reports that it closed the valve.
type ShutoffState string

// The values of ShutoffState.
const (
	ShutoffClosed   ShutoffState = "closed"
	ShutoffReopened ShutoffState = "reopened"
)

// AddEvent returns the progress after an event that raises or joins the alert. sequence may be nil.
func (p Progress) AddEvent(event telemetry.Event, sequence *int64) Progress {
	if event.TS.After(p.EventAt) {
		p.EventAt = event.TS
	}
	if sequence != nil {
		p.Sequence = max(p.Sequence, *sequence)
	}
	p.HasConditionEnded = false
	if p.Shutoff == ShutoffReopened {
		p.Shutoff = ""
	}
	if closesValve := event.Payload.ClosesValve; closesValve != nil && *closesValve {
		p.Shutoff = ShutoffClosed
	}
	return p
}

// IsRecovering reports whether a further event is a recurrence and not a repeat.
func (p Progress) IsRecovering() bool {
	return p.HasConditionEnded || p.Shutoff == ShutoffReopened
}

// IsCleared reports whether an alert of eventType with this progress is over.
func (p Progress) IsCleared(eventType api.EventType, isAcknowledged bool) bool {
	switch eventType {
	case api.EventTypeLeakDetected:
		return p.HasConditionEnded && (p.Shutoff == ShutoffReopened || (p.Shutoff == "" && isAcknowledged))
	case api.EventTypeCycleFailed:
		return isAcknowledged
	default:
		return p.HasConditionEnded
	}
}
