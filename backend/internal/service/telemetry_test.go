package service_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func TestTelemetry_AcceptsTheMinimalMessage(t *testing.T) {
	server := servertest.Start(t)
	home := &fixture{Server: server, Home: server.CreateHome(), t: t}

	home.reportTelemetry(object{
		"flowGpm": 2.5,
		"valve":   object{"position": "closed", "protectMode": true},
		"devices": []object{{"id": kitchenID, "status": "alarm", "battery": 90, "rssi": -60}},
		"events": []object{
			{"type": "leak_detected", "deviceId": kitchenID, "severity": "critical", "payload": object{}},
		},
	})

	state := home.getState()
	servertest.ExpectEqual(t, &api.Valve{Position: "closed", ProtectMode: true}, state.ReportedState.Valve)
	servertest.ExpectEqual(t, 2.5, state.TodayGallons)
	home.expectAlerts("leak_detected active")
}

func TestTelemetry_StoresALeakWhateverElseIsInvalid(t *testing.T) {
	// Each case adds properties to the message and to its leak event.
	cases := map[string]struct{ message, event string }{
		"NUL in a name": {
			event: `"deviceId":"` + uuid.NewString() + `","payload":{"deviceName":"Sink\u0000\u0000"},`,
		},
		"unescaped NUL":            {message: "\"firmware\":\"1.2\x00\x00\","},
		"NUL in the payload":       {event: `"payload":{"note":"a\u0000b","\u0000":1},`},
		"lone surrogate":           {message: `"firmware":"\ud800",`, event: `"payload":{"note":"\udc00"},`},
		"invalid UTF-8":            {message: "\"firmware\":\"\xff\xfe\","},
		"id that is no UUID":       {event: `"id":"event-7",`},
		"numeric id":               {event: `"id":7,`},
		"deviceId that is no UUID": {event: `"deviceId":"kitchen",`},
		"claimId that is no UUID":  {message: `"claimId":"",`},
		"missing ts":               {},
		"malformed ts":             {message: `"ts":"yesterday",`, event: `"ts":12,`},
		"clock never set":          {message: `"ts":"1970-01-01T00:00:09Z",`},
		"future clock": {
			message: `"ts":"9999-12-31T23:59:59-23:59",`,
			event:   `"ts":"2099-01-01T00:00:00Z",`,
		},
		"offset of 24 hours": {event: `"payload":{"since":"2026-01-01T00:00:00+24:00"},`},
		"wrong types": {
			message: `"flowGpm":"high","valve":3,"devices":{},"usage":"none","sequence":1.5,"settings":[],`,
		},
		"readings out of range": {
			message: `"flowGpm":1e999,"usage":[{"minuteStart":"2026-01-14T11:59:00Z","gallons":-4}],`,
		},
		"payload that is an array": {event: `"payload":[1],`},
		"payload with wrong types": {event: `"payload":{"snapshotId":5,"closesValve":"yes","reason":"flood"},`},
		"oversized payload": {
			event: `"payload":{"dump":` + strings.Repeat("[", 5000) + strings.Repeat("]", 5000) + `},`,
		},
		"severity info":    {event: `"severity":"info",`},
		"unknown property": {message: `"humidity":{"percent":80},`, event: `"zone":4,`},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			home := startHome(t)

			const format = `{%s"events":[null,7,{"type":"flood"},{%s"type":"leak_detected"}]}`
			body := fmt.Sprintf(format, testCase.message, testCase.event)

			home.Hub.Post("/telemetry", body).ExpectStatus(http.StatusOK)

			home.expectAlerts("leak_detected active")
			home.expectPushCount(1)
			event := home.listEvents()[0]
			servertest.ExpectEqual(t, api.SeverityCritical, event.Severity)
			servertest.ExpectEqual(t, home.Now(), event.CreatedAt)
		})
	}
}

func TestTelemetry_RefusesABodyThatIsNotAnObject(t *testing.T) {
	home := startHome(t)
	for _, body := range []string{"", "null", "[]", `{"events":`} {
		home.Hub.Post("/telemetry", body).ExpectError(api.ErrorCodeInvalidArgument)
	}
}

func TestTelemetry_RefusesTheIDOfAnotherHub(t *testing.T) {
	home := startHome(t)

	home.ProvisionHub().Post("/telemetry", home.buildMessage(buildLeak(kitchenID))).
		ExpectError(api.ErrorCodePermissionDenied)

	home.expectAlerts()
}

func TestTelemetry_RefusesTooManyEventsButKeepsTheLeak(t *testing.T) {
	home := startHome(t)
	events := append(slices.Repeat([]object{{"type": "valve_opened"}}, 500), object{"type": "leak_detected"})

	home.Hub.Post("/telemetry", home.buildMessage(object{"events": events})).ExpectError(api.ErrorCodeInvalidArgument)

	home.expectEvents("leak_detected")
}

func TestTelemetry_StoresAnEventWithAnIDOnce(t *testing.T) {
	home := startHome(t)
	leak := buildLeak(kitchenID)

	home.reportTelemetry(leak)
	home.AdvanceClock(time.Minute)
	home.reportTelemetry(leak)

	home.expectEvents("leak_detected")
}

func TestTelemetry_IdentifiesAnEventWithoutAnIDByContentAndTime(t *testing.T) {
	home := startHome(t)
	event := object{"type": "valve_opened"}

	home.reportEvent(event)
	home.reportEvent(event)
	home.AdvanceClock(time.Second)
	home.reportEvent(event)

	home.expectEvents("valve_opened", "valve_opened")
}

func TestTelemetry_LetsTwoHubsUseOneEventID(t *testing.T) {
	home := startHome(t)
	event := object{"id": uuid.New(), "type": "leak_detected"}
	home.Owner.ClaimHub(home.ProvisionHub()).Hub.Post("/telemetry", object{"events": []object{event}}).
		ExpectStatus(http.StatusOK)

	home.reportEvent(event)

	home.expectEvents("leak_detected")
}

func TestTelemetry_PushesALeakFromAHubWithAFrozenClock(t *testing.T) {
	home := startHome(t)
	leak := buildLeak(kitchenID)
	leak["ts"] = home.Now()
	for range 3 {
		home.AdvanceClock(4 * time.Minute)
		home.reportTelemetry(object{"ts": leak["ts"]})
	}

	home.reportTelemetry(leak)

	servertest.ExpectEqual(t, true, home.getState().Hub.Online)
	home.expectAlerts("leak_detected active")
	home.expectPushCount(1)
}

func TestTelemetry_RaisesAnIdenticalSecondLeakUnderAFrozenClock(t *testing.T) {
	home := startHome(t)
	leak := buildLeak(kitchenID)
	leak["events"] = []object{{"type": "leak_detected", "deviceId": kitchenID}}
	home.reportTelemetry(leak)
	home.reportDry("open")
	home.expectAlerts()

	home.reportTelemetry(leak)

	home.expectAlerts("leak_detected active")
}
