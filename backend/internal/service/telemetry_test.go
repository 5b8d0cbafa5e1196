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
	f := &fixture{Server: server, Home: server.CreateHome(), t: t}

	f.report(object{
		"flowGpm": 2.5,
		"valve":   object{"position": "closed", "protectMode": true},
		"devices": []object{{"id": kitchenID, "status": "alarm", "battery": 90, "rssi": -60}},
		"events":  []object{{"type": "leak_detected", "deviceId": kitchenID, "severity": "critical", "payload": object{}}},
	})

	state := f.getState()
	servertest.ExpectEqual(t, &api.Valve{Position: "closed", ProtectMode: true}, state.ReportedState.Valve)
	servertest.ExpectEqual(t, 2.5, state.TodayGallons)
	f.expectAlerts("leak_detected active")
}

func TestTelemetry_StoresALeakWhateverElseIsInvalid(t *testing.T) {
	// Each case adds properties to the message and to its leak event.
	cases := map[string]struct{ message, event string }{
		"NUL in a name":            {event: `"deviceId":"` + uuid.NewString() + `","payload":{"deviceName":"Sink\u0000\u0000"},`},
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
		"future clock":             {message: `"ts":"9999-12-31T23:59:59-23:59",`, event: `"ts":"2099-01-01T00:00:00Z",`},
		"offset of 24 hours":       {event: `"payload":{"since":"2026-01-01T00:00:00+24:00"},`},
		"wrong types":              {message: `"flowGpm":"high","valve":3,"devices":{},"usage":"none","sequence":1.5,"settings":[],`},
		"readings out of range":    {message: `"flowGpm":1e999,"usage":[{"minuteStart":"2026-01-14T11:59:00Z","gallons":-4}],`},
		"payload that is an array": {event: `"payload":[1],`},
		"payload with wrong types": {event: `"payload":{"snapshotId":5,"closesValve":"yes","reason":"flood"},`},
		"oversized payload":        {event: `"payload":{"dump":` + strings.Repeat("[", 5000) + strings.Repeat("]", 5000) + `},`},
		"severity info":            {event: `"severity":"info",`},
		"unknown property":         {message: `"humidity":{"percent":80},`, event: `"zone":4,`},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := startHome(t)

			f.Hub.Post("/telemetry", fmt.Sprintf(`{%s"events":[null,7,{"type":"flood"},{%s"type":"leak_detected"}]}`, testCase.message, testCase.event)).
				ExpectStatus(http.StatusOK)

			f.expectAlerts("leak_detected active")
			f.expectPushCount(1)
			event := f.listEvents()[0]
			servertest.ExpectEqual(t, api.SeverityCritical, event.Severity)
			servertest.ExpectEqual(t, f.Now(), event.CreatedAt)
		})
	}
}

func TestTelemetry_RefusesABodyThatIsNotAnObject(t *testing.T) {
	f := startHome(t)
	for _, body := range []string{"", "null", "[]", `{"events":`} {
		f.Hub.Post("/telemetry", body).ExpectError(api.ErrorCodeInvalidArgument)
	}
}

func TestTelemetry_RefusesTheIDOfAnotherHub(t *testing.T) {
	f := startHome(t)

	f.ProvisionHub().Post("/telemetry", f.buildMessage(buildLeak(kitchenID))).ExpectError(api.ErrorCodePermissionDenied)

	f.expectAlerts()
}

func TestTelemetry_RefusesTooManyEventsButKeepsTheLeak(t *testing.T) {
	f := startHome(t)
	events := append(slices.Repeat([]object{{"type": "valve_opened"}}, 500), object{"type": "leak_detected"})

	f.Hub.Post("/telemetry", f.buildMessage(object{"events": events})).ExpectError(api.ErrorCodeInvalidArgument)

	f.expectEvents("leak_detected")
}

func TestTelemetry_StoresAnEventWithAnIDOnce(t *testing.T) {
	f := startHome(t)
	leak := buildLeak(kitchenID)

	f.report(leak)
	f.Advance(time.Minute)
	f.report(leak)

	f.expectEvents("leak_detected")
}

func TestTelemetry_IdentifiesAnEventWithoutAnIDByContentAndTime(t *testing.T) {
	f := startHome(t)
	event := object{"type": "valve_opened"}

	f.reportEvent(event)
	f.reportEvent(event)
	f.Advance(time.Second)
	f.reportEvent(event)

	f.expectEvents("valve_opened", "valve_opened")
}

func TestTelemetry_LetsTwoHubsUseOneEventID(t *testing.T) {
	f := startHome(t)
	event := object{"id": uuid.New(), "type": "leak_detected"}
	f.Owner.ClaimHub(f.ProvisionHub()).Hub.Post("/telemetry", object{"events": []object{event}}).ExpectStatus(http.StatusOK)

	f.reportEvent(event)

	f.expectEvents("leak_detected")
}

func TestTelemetry_PushesALeakFromAHubWithAFrozenClock(t *testing.T) {
	f := startHome(t)
	leak := buildLeak(kitchenID)
	leak["ts"] = f.Now()
	for range 3 {
		f.Advance(4 * time.Minute)
		f.report(object{"ts": leak["ts"]})
	}

	f.report(leak)

	servertest.ExpectEqual(t, true, f.getState().Hub.Online)
	f.expectAlerts("leak_detected active")
	f.expectPushCount(1)
}

func TestTelemetry_RaisesAnIdenticalSecondLeakUnderAFrozenClock(t *testing.T) {
	f := startHome(t)
	leak := buildLeak(kitchenID)
	leak["events"] = []object{{"type": "leak_detected", "deviceId": kitchenID}}
	f.report(leak)
	f.reportDry("open")
	f.expectAlerts()

	f.report(leak)

	f.expectAlerts("leak_detected active")
}
