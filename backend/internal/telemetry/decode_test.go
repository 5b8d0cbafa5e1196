package telemetry

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"

	"mainstay/internal/api"
)

const deviceID = "00000000-0000-4000-8000-000000000001"

var now = time.Date(2026, time.January, 14, 12, 0, 0, 0, time.UTC)

// mustDecode replaces DEVICE in body with deviceID.
func mustDecode(t *testing.T, body string) *Message {
	t.Helper()
	message, err := Decode([]byte(strings.ReplaceAll(body, "DEVICE", deviceID)), now)
	if err != nil {
		t.Fatalf("expected no error, actual %v", err)
	}
	return message
}

func expectEqual[T any](t *testing.T, expected, actual T) {
	t.Helper()
	if difference := cmp.Diff(expected, actual); difference != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", difference)
	}
}

func TestDecode_DropsOnlyTheInvalidReadingsOfADevice(t *testing.T) {
	message := mustDecode(
		t,
		`{"devices":[{"id":"DEVICE","status":"alarm","battery":140,"rssi":"weak","saltPercent":40}]}`,
	)

	expected := api.DeviceReport{ID: uuid.MustParse(deviceID), Status: "alarm", SaltPercent: new(40)}
	expectEqual(t, []DeviceReport{{DeviceReport: expected}}, message.Devices)
}

func TestDecode_DescribesWhatItDropped(t *testing.T) {
	expectEqual(t, []string{"flowGpm: must be between 0 and 200, got 201"}, mustDecode(t, `{"flowGpm":201}`).Dropped)
}

func TestDecode_TreatsAnInvalidValveAsAbsent(t *testing.T) {
	expectEqual(t, false, mustDecode(t, `{"valve":{"position":"ajar"}}`).HasValve)
}

func TestDecode_TruncatesANameByCodePoints(t *testing.T) {
	message := mustDecode(t, `{"devices":[{"id":"DEVICE","name":" `+strings.Repeat("ü", 61)+`"}]}`)

	expectEqual(t, strings.Repeat("ü", 60), *message.Devices[0].Name)
}

func TestDecode_SortsUsageAndAlignsItToMinutes(t *testing.T) {
	message := mustDecode(t, `{"usage":[
		{"minuteStart":"2026-01-14T11:59:30Z","gallons":2,"peakGpm":900},
		{"minuteStart":"2026-01-14T11:58:00Z","gallons":1,"peakGpm":3},
		{"minuteStart":"2026-01-14T11:57:00Z","gallons":"1"}]}`)

	expected := []api.UsageMinute{
		{MinuteStart: now.Add(-2 * time.Minute), Gallons: 1, PeakGpm: 3},
		{MinuteStart: now.Add(-time.Minute), Gallons: 2, PeakGpm: 2},
	}
	expectEqual(t, expected, message.Usage)
}

func TestDecode_AcceptsOnlyAHostAndPortAsLocalAddress(t *testing.T) {
	for address, expected := range map[string]*string{
		"127.0.0.1:9000":   new("127.0.0.1:9000"),
		"[::1]":            new("[::1]:8470"),
		"127.0.0.1/state?": nil,
		"user@127.0.0.1":   nil,
		":8470":            nil,
	} {
		expectEqual(t, expected, mustDecode(t, fmt.Sprintf(`{"localAddress":%q}`, address)).LocalAddress)
	}
}

func TestDecode_KeepsUnknownPayloadProperties(t *testing.T) {
	message := mustDecode(t, `{"events":[{"type":"leak_detected","payload":{"probe":2,"flowGpm":"none"}}]}`)

	expectEqual(t, api.EventPayload{AdditionalProperties: map[string]any{"probe": 2.0}}, message.Events[0].Payload)
}

func TestDecode_DerivesOneEventIDWhateverTheOrderOfProperties(t *testing.T) {
	first := mustDecode(t, `{"events":[{"type":"leak_detected","deviceId":"DEVICE"}]}`)
	second := mustDecode(t, `{"events":[{ "deviceId":"DEVICE", "type":"leak_detected" }]}`)

	expectEqual(t, first.Events[0].ID, second.Events[0].ID)
}

func TestDecode_IdentifiesAnEventByAnIDThatIsNoUUID(t *testing.T) {
	first := mustDecode(
		t,
		`{"ts":"2026-01-14T11:00:00Z","events":[{"id":7,"type":"leak_detected"},{"id":8,"type":"leak_detected"}]}`,
	)
	second := mustDecode(t, `{"ts":"2026-01-14T11:01:00Z","events":[{"id":7,"type":"leak_detected"}]}`)

	expectEqual(t, []bool{true, false}, []bool{
		first.Events[0].ID == second.Events[0].ID, first.Events[1].ID == second.Events[0].ID,
	})
}

func TestDecode_DistinguishesEqualEventsOfMessagesWithoutATime(t *testing.T) {
	body := `{"events":[{"type":"leak_detected"}]}`

	later, err := Decode([]byte(body), now.Add(time.Hour))

	if err != nil || later.Events[0].ID == mustDecode(t, body).Events[0].ID {
		t.Errorf("expected another id, actual %+v, error %v", later, err)
	}
}
