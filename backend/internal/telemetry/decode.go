package telemetry

import (
	"bytes"
	"encoding/json"
	"math"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

// envelope is api.Telemetry with its objects left undecoded.
type envelope struct {
	HubID        *uuid.UUID        `json:"hubId"`
	ClaimID      *uuid.UUID        `json:"claimId"`
	TS           *time.Time        `json:"ts"`
	Sequence     *int64            `json:"sequence"`
	FlowGpm      *float64          `json:"flowGpm"`
	LocalAddress *string           `json:"localAddress"`
	Firmware     *string           `json:"firmware"`
	Valve        json.RawMessage   `json:"valve"`
	Pairing      json.RawMessage   `json:"pairing"`
	Settings     json.RawMessage   `json:"settings"`
	FlowLimits   json.RawMessage   `json:"flowLimits"`
	Devices      []json.RawMessage `json:"devices"`
	Cycles       []json.RawMessage `json:"cycles"`
	Usage        []json.RawMessage `json:"usage"`
	Events       []json.RawMessage `json:"events"`
	Commands     []json.RawMessage `json:"commands"`
}

// Decode returns the valid content of body, which was received at now. It fails only if body is
// not a JSON object.
func Decode(body []byte, now time.Time) (*Message, error) {
	d := &decoder{now: now}
	// Firmware pads fixed-size strings with NUL bytes, which JSON does not allow unescaped.
	body = bytes.TrimSpace(bytes.ReplaceAll(body, []byte{0}, nil))
	raw := decodeObject[envelope](d, "body", body)
	if raw == nil {
		return nil, protocol.NewError(
			api.ErrorCodeInvalidArgument,
			"body must be a JSON object: %s",
			strings.Join(d.dropped, "; "),
		)
	}

	message := &Message{
		HubID:        raw.HubID,
		ClaimID:      filterID(raw.ClaimID),
		TS:           d.clampTime("ts", raw.TS, now),
		Sequence:     filterRange(d, "sequence", raw.Sequence, 0, math.MaxInt64),
		FlowGpm:      filterRange(d, "flowGpm", raw.FlowGpm, 0, protocol.MaxReadingGpm),
		Valve:        d.decodeValve(raw.Valve),
		Pairing:      d.decodePairing(raw.Pairing),
		Devices:      decodeElements(d, "devices", raw.Devices, protocol.MaxDevices, d.decodeDevice),
		Cycles:       decodeElements(d, "cycles", raw.Cycles, protocol.MaxDevices, d.decodeCycle),
		Settings:     d.decodeSettings(raw.Settings),
		FlowLimits:   d.decodeFlowLimits(raw.FlowLimits),
		LocalAddress: d.filterLocalAddress(raw.LocalAddress),
		Firmware:     normalizeText(raw.Firmware),
		Usage:        decodeElements(d, "usage", raw.Usage, protocol.MaxUsageMinutes, d.decodeUsageMinute),
		Commands:     decodeElements(d, "commands", raw.Commands, protocol.MaxResultsPerMessage, d.decodeCommandResult),
		EventCount:   len(raw.Events),
	}
	message.HasValve = message.Valve != nil || isNull(raw.Valve)
	message.HasPairing = message.Pairing != nil || isNull(raw.Pairing)
	message.Events = d.decodeEvents(raw, message.TS)
	slices.SortStableFunc(message.Usage, func(a, b api.UsageMinute) int { return a.MinuteStart.Compare(b.MinuteStart) })
	message.Dropped = d.dropped
	return message, nil
}

func (d *decoder) decodeUsageMinute(raw json.RawMessage) *api.UsageMinute {
	minute := decodeObject[struct {
		MinuteStart  *time.Time `json:"minuteStart"`
		Gallons      *float64   `json:"gallons"`
		PeakGpm      *float64   `json:"peakGpm"`
		LimitsPaused *bool      `json:"limitsPaused"`
	}](d, "usage", raw)
	if minute == nil {
		return nil
	}
	start := d.filterTime("usage.minuteStart", minute.MinuteStart)
	gallons := filterRange(d, "usage.gallons", minute.Gallons, 0, protocol.MaxReadingGpm)
	if start == nil || gallons == nil {
		d.recordDrop("usage", "minuteStart and gallons are required")
		return nil
	}
	result := api.UsageMinute{
		MinuteStart:  start.Truncate(time.Minute),
		Gallons:      *gallons,
		PeakGpm:      *gallons,
		LimitsPaused: minute.LimitsPaused,
	}
	assignIfPresent(&result.PeakGpm, filterRange(d, "usage.peakGpm", minute.PeakGpm, 0, protocol.MaxReadingGpm))
	return &result
}

func (d *decoder) decodeCommandResult(raw json.RawMessage) *api.CommandResult {
	result := decodeObject[api.CommandResult](d, "commands", raw)
	if result == nil {
		return nil
	}
	switch result.State {
	case api.CommandStateAcked:
		result.ErrorCode = nil
	case api.CommandStateFailed:
		result.ErrorCode = filterEnum(d, "commands.errorCode", result.ErrorCode)
	default:
		d.recordDrop("commands.state", "must be acked or failed, got %q", result.State)
		return nil
	}
	return result
}
