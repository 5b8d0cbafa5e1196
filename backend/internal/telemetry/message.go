// Package telemetry decodes a hub's message and merges it into the hub's known state.
//
// Decoding drops the smallest invalid part and keeps the rest, so that nothing in a message costs
// it a leak event. The package has no database access.
package telemetry

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
)

// Message is the valid content of one POST /telemetry. A nil pointer or slice was not reported.
type Message struct {
	HubID   *uuid.UUID
	ClaimID *uuid.UUID
	// TS is the time of receipt if `ts` was absent, invalid or in the future.
	TS       time.Time
	Sequence *int64

	FlowGpm *float64
	// HasValve and HasPairing tell a reported null from an absent field.
	HasValve   bool
	Valve      *ValveReport
	HasPairing bool
	Pairing    *api.Pairing
	Devices    []DeviceReport
	// Cycles may lack every field but the id.
	Cycles       []api.Cycle
	Settings     *api.SettingsUpdate
	FlowLimits   *api.FlowLimits
	LocalAddress *string
	Firmware     *string

	// Usage is sorted, oldest first.
	Usage    []api.UsageMinute
	Events   []Event
	Commands []api.CommandResult

	// EventCount is the number of events in the body. If it exceeds the limit, Events holds only
	// the critical ones.
	EventCount int
	// Dropped describes the first invalid parts, for the log.
	Dropped []string
}

// ValveReport is an api.Valve whose protectMode may be absent.
type ValveReport struct {
	api.Valve
	ProtectMode *bool `json:"protectMode"`
}

// DeviceReport is an api.DeviceReport that tells `battery: null` from an absent reading.
type DeviceReport struct {
	api.DeviceReport
	IsBatteryNull bool
}

// Event is one reported event.
type Event struct {
	ID uuid.UUID
	// HasDerivedID is true if the hub sent no id, and ID stands for the content and the message's ts.
	HasDerivedID bool
	Type         api.EventType
	DeviceID     *uuid.UUID
	// TS is the message's TS if the event had no valid one, and is never in the future.
	TS      time.Time
	Payload api.EventPayload
}

// FindDevice returns the message's entry for id, or nil.
func (m *Message) FindDevice(id uuid.UUID) *DeviceReport {
	for index := range m.Devices {
		if m.Devices[index].ID == id {
			return &m.Devices[index]
		}
	}
	return nil
}

// IsDetectorWet reports whether the message lists the device in an alarm that is not ignored.
// A nil deviceID stands for any device.
func (m *Message) IsDetectorWet(deviceID *uuid.UUID) bool {
	return slices.ContainsFunc(m.Devices, func(report DeviceReport) bool {
		isSelected := deviceID == nil || report.ID == *deviceID
		return isSelected && report.Status == api.DeviceStatusAlarm && !report.IsAlarmIgnored(m.TS)
	})
}

// IsAlarmIgnored reports whether `ignoreLeakAlarm` applies to the device at hubTime.
func (r DeviceReport) IsAlarmIgnored(hubTime time.Time) bool {
	return r.AlarmIgnoredUntil != nil && r.AlarmIgnoredUntil.After(hubTime)
}

// IsCurrent reports whether the message's state is at least as new as state.
func (m *Message) IsCurrent(state *api.ReportedState) bool {
	if state == nil {
		return true
	}
	if m.Sequence != nil && state.Sequence != nil && *m.Sequence != *state.Sequence {
		return *m.Sequence > *state.Sequence
	}
	return !m.TS.Before(state.TS)
}
