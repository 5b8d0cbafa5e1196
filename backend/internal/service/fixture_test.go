package service_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

const ownerToken = "owner-phone"

var (
	kitchenID  = uuid.MustParse("00000000-0000-4000-8000-000000000001")
	laundryID  = uuid.MustParse("00000000-0000-4000-8000-000000000002")
	softenerID = uuid.MustParse("00000000-0000-4000-8000-000000000003")
)

// object is hand-written JSON.
type object = map[string]any

// fixture is a home whose owner has a push token and whose hub has reported an open valve, two
// dry leak detectors and a softener.
type fixture struct {
	*servertest.Server
	*servertest.Home
	t *testing.T
}

func startHome(t *testing.T, options ...servertest.Option) *fixture {
	t.Helper()
	server := servertest.Start(t, options...)
	home := &fixture{Server: server, Home: server.CreateHome(), t: t}
	home.Owner.RegisterPushToken(ownerToken)
	home.updateHub(object{"name": "Maple Street"})
	home.reportTelemetry(object{"valve": buildValve("open"), "devices": []object{
		{"id": kitchenID, "type": "leak_detector", "name": "Kitchen", "status": "ok"},
		{"id": laundryID, "type": "leak_detector", "name": "Laundry", "status": "ok"},
		{"id": softenerID, "type": "softener", "name": "Softener", "status": "ok"},
	}})
	return home
}

func buildValve(position string) object {
	return object{"position": position, "protectMode": true}
}

// buildDevices lists the fixture's devices as ok, with fields added to the one with deviceID.
func buildDevices(deviceID uuid.UUID, fields object) []object {
	var devices []object
	for _, id := range []uuid.UUID{kitchenID, laundryID, softenerID} {
		device := object{"id": id, "status": "ok"}
		if id == deviceID {
			maps.Copy(device, fields)
		}
		devices = append(devices, device)
	}
	return devices
}

// buildLeak returns the fields of a message in which a detector is wet and the valve is closed.
func buildLeak(deviceID uuid.UUID) object {
	return object{
		"valve":   buildValve("closed"),
		"devices": buildDevices(deviceID, object{"status": "alarm"}),
		"events":  []object{{"id": uuid.New(), "type": "leak_detected", "deviceId": deviceID}},
	}
}

func (f *fixture) updateHub(update object) {
	f.t.Helper()
	f.Owner.Patch(f.GetPath(""), update).ExpectStatus(http.StatusOK)
}

func (f *fixture) buildMessage(fields object) object {
	message := object{"hubId": f.Hub.ID, "ts": f.Now()}
	maps.Copy(message, fields)
	return message
}

// reportTelemetry posts a message that has the hub's id, the current time and fields.
func (f *fixture) reportTelemetry(fields object) api.TelemetryReceipt {
	f.t.Helper()
	return servertest.Decode[api.TelemetryReceipt](f.Hub.Post("/telemetry", f.buildMessage(fields)))
}

func (f *fixture) reportEvent(event object) {
	f.t.Helper()
	f.reportTelemetry(object{"events": []object{event}})
}

func (f *fixture) reportDevice(deviceID uuid.UUID, fields object) {
	f.t.Helper()
	f.reportTelemetry(object{"devices": buildDevices(deviceID, fields)})
}

func (f *fixture) reportDry(valvePosition string) {
	f.t.Helper()
	f.reportTelemetry(object{"valve": buildValve(valvePosition), "devices": buildDevices(uuid.Nil, nil)})
}

// advanceOnline advances the clock while the hub reports often enough to stay online.
func (f *fixture) advanceOnline(duration time.Duration) {
	f.t.Helper()
	const step = 4 * time.Minute
	for ; duration > 0; duration -= step {
		f.AdvanceClock(min(duration, step))
		f.reportTelemetry(nil)
	}
}

func (f *fixture) getState() api.HubState {
	f.t.Helper()
	return servertest.Decode[api.HubState](f.Owner.Get(f.GetPath("/state")))
}

func (f *fixture) getEventPage(query string) api.EventPage {
	f.t.Helper()
	return servertest.Decode[api.EventPage](f.Owner.Get(f.GetPath("/events?" + query)))
}

func (f *fixture) listEvents() []api.Event {
	f.t.Helper()
	return f.getEventPage("").Events
}

func (f *fixture) listAlerts() []api.Alert {
	f.t.Helper()
	return servertest.Decode[api.AlertList](f.Owner.Get(f.GetPath("/alerts"))).Alerts
}

func (f *fixture) acknowledgeFirstAlert() api.Alert {
	f.t.Helper()
	return servertest.Decode[api.Alert](f.Owner.Post("/alerts/"+f.listAlerts()[0].ID.String()+"/ack", nil))
}

// expectAlerts compares the uncleared alerts, each written as "type state".
func (f *fixture) expectAlerts(expected ...string) {
	f.t.Helper()
	servertest.ExpectEqual(f.t, expected, mapSlice(f.listAlerts(), func(alert api.Alert) string {
		return string(alert.Event.Type) + " " + string(alert.State)
	}))
}

// expectEvents compares the types of the events, newest first.
func (f *fixture) expectEvents(expected ...api.EventType) {
	f.t.Helper()
	servertest.ExpectEqual(
		f.t,
		expected,
		mapSlice(f.listEvents(), func(event api.Event) api.EventType { return event.Type }),
	)
}

func (f *fixture) expectPushCount(expected int) {
	f.t.Helper()
	if actual := f.ListPushes(); len(actual) != expected {
		f.t.Fatalf("expected %d pushes, actual %+v", expected, actual)
	}
}

func (f *fixture) countRows(table string) (rowCount int) {
	f.t.Helper()
	if err := f.Pool.QueryRow(f.t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount); err != nil {
		f.t.Fatalf("count rows of %s: %v", table, err)
	}
	return rowCount
}

func mapSlice[T, R any](values []T, convert func(T) R) (results []R) {
	for _, value := range values {
		results = append(results, convert(value))
	}
	return results
}

// receiveValue returns the next value of channel. The timeout only ends a test that would hang.
func receiveValue[T any](t *testing.T, channel <-chan T) T {
	t.Helper()
	select {
	case value := <-channel:
		return value
	case <-time.After(20 * time.Second):
		t.Fatal("expected a value on the channel, actual none after 20 s")
		panic("unreachable")
	}
}

func requireNoError(t *testing.T, err error) {
	t.Helper()
	if err != nil {
		t.Fatalf("expected no error, actual %v", err)
	}
}
