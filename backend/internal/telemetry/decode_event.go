package telemetry

import (
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

// maxPayloadBytes is the size past which a payload loses the properties that the API does not define.
const maxPayloadBytes = 4 << 10

// absentEventIDs holds the JSON that a hub without event ids may send as `id`.
var absentEventIDs = []string{"", "null", `""`, "0", `"` + uuid.Nil.String() + `"`}

// eventReport is api.EventReport with the fields that may be invalid left undecoded.
type eventReport struct {
	ID       json.RawMessage `json:"id"`
	TS       *time.Time      `json:"ts"`
	Type     string          `json:"type"`
	DeviceID *uuid.UUID      `json:"deviceId"`
	Payload  json.RawMessage `json:"payload"`
}

func (d *decoder) decodeEvents(raw *envelope, messageTS time.Time) []Event {
	// Without a valid ts, two messages with the same content may be two leaks.
	identityTS := d.now
	if ts := d.filterTime("ts", raw.TS); ts != nil {
		identityTS = *ts
	}
	elements := raw.Events
	if len(elements) > protocol.MaxEventsPerMessage {
		elements = slices.DeleteFunc(slices.Clone(elements), func(element json.RawMessage) bool {
			return !isCriticalEvent(element)
		})
	}
	return decodeElements(d, "events", elements, protocol.MaxEventsPerMessage, func(element json.RawMessage) *Event {
		return d.decodeEvent(element, messageTS, identityTS)
	})
}

func isCriticalEvent(raw json.RawMessage) bool {
	var report struct {
		Type api.EventType `json:"type"`
	}
	return json.Unmarshal(raw, &report) == nil && protocol.GetSeverity(report.Type) == api.SeverityCritical
}

func (d *decoder) decodeEvent(raw json.RawMessage, messageTS, identityTS time.Time) *Event {
	report := decodeObject[eventReport](d, "events", raw)
	if report == nil {
		return nil
	}
	eventType := (*api.EventType)(normalizeText(&report.Type))
	if eventType == nil || !eventType.Valid() {
		d.recordDrop("events.type", "has the unknown value %q", report.Type)
		return nil
	}
	event := &Event{
		Type:     *eventType,
		DeviceID: filterID(report.DeviceID),
		TS:       d.clampTime("events.ts", report.TS, messageTS),
		Payload:  d.decodePayload(report.Payload),
	}
	event.ID, event.HasDerivedID = getEventID(report.ID, raw, identityTS)
	if cycleID := filterID(event.Payload.CycleID); event.Type == api.EventTypeCycleFailed && cycleID != nil {
		event.ID = GetCycleFailureID(*cycleID)
	}
	return event
}

// GetCycleFailureID returns the id of a cycle's cycle_failed event. The hub and the server may
// both detect the failure, and it is stored once.
func GetCycleFailureID(cycleID uuid.UUID) uuid.UUID {
	return uuid.NewSHA1(cycleID, []byte(api.EventTypeCycleFailed))
}

// getEventID returns the hub's id if it is a UUID. Any other id, or else the content and
// identityTS, is hashed, so a repeated message yields the same result.
func getEventID(rawID, rawEvent json.RawMessage, identityTS time.Time) (id uuid.UUID, isDerived bool) {
	if json.Unmarshal(rawID, &id) == nil && id != uuid.Nil {
		return id, false
	}
	var content any
	if err := json.Unmarshal(rawEvent, &content); err != nil {
		content = string(rawEvent)
	}
	// fmt prints maps sorted by key, so neither the order of properties nor spacing matters.
	identity := fmt.Appendf(nil, "%#v", content)
	if !slices.Contains(absentEventIDs, string(rawID)) {
		return uuid.NewSHA1(uuid.Nil, identity), false
	}
	return uuid.NewSHA1(uuid.Nil, identityTS.AppendFormat(identity, time.RFC3339Nano)), true
}

func (d *decoder) decodePayload(raw json.RawMessage) api.EventPayload {
	payload := decodeObject[api.EventPayload](d, "events.payload", raw)
	if payload == nil {
		return api.EventPayload{}
	}
	if len(raw) > maxPayloadBytes {
		d.recordDrop("events.payload", "has %d bytes, limit %d", len(raw), maxPayloadBytes)
		payload.AdditionalProperties = nil
	}
	payload.FlowGpm = filterRange(d, "events.payload.flowGpm", payload.FlowGpm, 0, protocol.MaxReadingGpm)
	payload.MaxFlowGpm = filterRange(d, "events.payload.maxFlowGpm", payload.MaxFlowGpm, 0, protocol.MaxReadingGpm)
	payload.Reason = filterEnum(d, "events.payload.reason", payload.Reason)
	payload.CycleKind = filterEnum(d, "events.payload.cycleKind", payload.CycleKind)
	payload.FailureReason = filterEnum(d, "events.payload.failureReason", payload.FailureReason)
	payload.Pattern = filterEnum(d, "events.payload.pattern", payload.Pattern)
	payload.LikelyCause = filterEnum(d, "events.payload.likelyCause", payload.LikelyCause)
	payload.Settings = d.filterSettings("events.payload.settings", payload.Settings)
	payload.PreviousSettings = d.filterSettings("events.payload.previousSettings", payload.PreviousSettings)
	payload.ShutoffAt = d.filterTime("events.payload.shutoffAt", payload.ShutoffAt)
	payload.Since = d.filterTime("events.payload.since", payload.Since)
	return *payload
}
