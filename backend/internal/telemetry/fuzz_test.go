package telemetry

import (
	"encoding/json"
	"slices"
	"strings"
	"testing"

	"mainstay/internal/api"
)

var fuzzSeeds = []string{
	`{}`,
	addDetector,
	allSettings,
	`{"ts":"2026-01-14T11:00:00+24:00","sequence":4,"flowGpm":1e999,"firmware":"1\u0000\ud800",
		"localAddress":"[::1]:80"}`,
	`{"valve":{"position":"closed","changedAt":"0000-01-01T00:00:00+23:59"},
		"flowLimits":{"pausedUntil":"9999-12-31T23:59:59-23:59"}}`,
	`{"pairing":{"deviceType":"valve","state":"found","expiresAt":"2026-01-14T12:00:00Z"},
		"commands":[{"id":"DEVICE","state":"failed"}]}`,
	`{"cycles":[{"id":"DEVICE","deviceId":"DEVICE","kind":"backwash","state":"running","steps":[{"name":"rinse"}]}]}`,
	`{"usage":[{"minuteStart":"2026-01-14T11:59:00Z","gallons":1}],
		"events":[{"id":3,"type":"device_removed","deviceId":"DEVICE"}]}`,
	`{"type":"high_flow","payload":{"since":"2026-01-14T11:00:00Z","settings":{"maxFlowGpm":3},"deviceName":"\u0000"}}`,
}

func addFuzzSeeds(f *testing.F) {
	for _, seed := range fuzzSeeds {
		f.Add([]byte(strings.ReplaceAll(seed, "DEVICE", deviceID)))
	}
}

// FuzzDecode checks that whatever is accepted can be stored and read back.
func FuzzDecode(f *testing.F) {
	addFuzzSeeds(f)
	f.Fuzz(func(t *testing.T, body []byte) {
		message, err := Decode(body, now)
		if err != nil {
			return
		}
		state := MergeState(mergeBodies(t, addDetector), message)
		expectJSONRoundTrip(t, *state)
		expectNoNUL(t, message.Firmware, message.LocalAddress)
		for _, device := range state.Devices {
			expectNoNUL(t, &device.Name)
		}
		for _, event := range message.Events {
			expectJSONRoundTrip(t, event.Payload)
			deviceName, _ := DescribeDevice(nil, event.Payload)
			expectNoNUL(t, deviceName)
			if event.TS.After(now) || event.TS.Before(minTime) {
				t.Errorf("expected a ts from %s to %s, actual %s", minTime, now, event.TS)
			}
		}
	})
}

// FuzzDecodeLeak checks that no JSON value, in any position, costs a message its leak event.
func FuzzDecodeLeak(f *testing.F) {
	addFuzzSeeds(f)
	const template = `{"ts":V,"claimId":V,"valve":V,"devices":[V],"cycles":V,"usage":[V],"settings":V,
		"events":[V,{"id":V,"ts":V,"deviceId":V,"severity":V,"payload":V,"type":"leak_detected"}]}`
	f.Fuzz(func(t *testing.T, value []byte) {
		if !json.Valid([]byte("[[["+string(value)+"]]]")) || !json.Valid(value) {
			return
		}
		message, err := Decode([]byte(strings.ReplaceAll(template, "V", string(value))), now)
		if err != nil ||
			!slices.ContainsFunc(
				message.Events,
				func(event Event) bool { return event.Type == api.EventTypeLeakDetected },
			) {
			t.Errorf("expected a leak event, actual %+v, error %v", message, err)
		}
	})
}

func expectJSONRoundTrip[T any](t *testing.T, value T) {
	t.Helper()
	encoded, err := json.Marshal(value)
	if err == nil {
		err = json.Unmarshal(encoded, new(T))
	}
	if err != nil {
		t.Errorf("expected %+v to survive a JSON round trip, actual error %v", value, err)
	}
}

func expectNoNUL(t *testing.T, texts ...*string) {
	t.Helper()
	for _, text := range texts {
		if text != nil && strings.ContainsRune(*text, 0) {
			t.Errorf("expected no NUL character, actual %q", *text)
		}
	}
}
