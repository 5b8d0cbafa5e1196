package alerting

import "time"

// Progress is what the hub has reported about an alert since its latest event.
type Progress struct {
	// EventAt is the time of the latest event that raised or joined the alert.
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
