package service_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func getEventID(event api.Event) uuid.UUID { return event.ID }

func TestEvents_PageWithoutGapsOrRepeatsWhileNewOnesArrive(t *testing.T) {
	home := startHome(t)
	var events []object
	var expected []uuid.UUID
	for index := range 120 {
		id := uuid.New()
		events = append(events, object{"id": id, "type": []string{"valve_opened", "valve_closed"}[index%2]})
		expected = append([]uuid.UUID{id}, expected...)
	}
	home.reportTelemetry(object{"events": events})

	var actual []uuid.UUID
	for cursor := new(""); cursor != nil; {
		page := home.getEventPage("cursor=" + *cursor)
		actual, cursor = append(actual, mapSlice(page.Events, getEventID)...), page.NextCursor
		home.reportEvent(object{"id": uuid.New(), "type": "valve_opened"})
	}

	servertest.ExpectEqual(t, expected, actual)
}

func TestEvents_AreOrderedByTheirOwnTime(t *testing.T) {
	home := startHome(t)
	home.reportEvent(object{"type": "valve_opened"})

	home.reportEvent(object{"type": "valve_closed", "ts": home.Now().Add(-time.Hour)})

	home.expectEvents("valve_opened", "valve_closed")
}

func TestEvents_AreFilteredByRepeatedTypes(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(object{
		"events": []object{{"type": "valve_closed"}, {"type": "cycle_started"}, {"type": "valve_opened"}},
	})

	page := home.getEventPage("type=valve_closed&type=valve_opened&type=valve_closed")

	actual := mapSlice(page.Events, func(event api.Event) api.EventType { return event.Type })
	servertest.ExpectEqual(t, []api.EventType{"valve_opened", "valve_closed"}, actual)
}

func TestEvents_IncludeEveryTypeOfTheContract(t *testing.T) {
	home := startHome(t)
	contract, err := servertest.LoadContract()
	if err != nil {
		t.Fatal(err)
	}
	eventTypes := contract.Components.Schemas["EventType"].Value.Enum

	home.reportTelemetry(object{
		"events": mapSlice(eventTypes, func(eventType any) object { return object{"type": eventType} }),
	})

	servertest.ExpectEqual(t, len(eventTypes), len(home.listEvents()))
}

func TestEvents_RefuseAnInvalidQuery(t *testing.T) {
	home := startHome(t)
	for _, query := range []string{"type=flood", "cursor=!", "cursor=YWJj", "cursor=LTk5OTk5OTk5OTk5OTk5OTk5OS4x"} {
		home.Owner.Get(home.GetPath("/events?" + query)).ExpectError(api.ErrorCodeInvalidArgument)
	}
}

func TestEvents_KeepTheNameThatTheDeviceHad(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(buildLeak(kitchenID))
	home.reportDevice(kitchenID, object{"name": "Sink"})

	home.reportEvent(object{"type": "device_removed", "deviceId": kitchenID})

	actual := mapSlice(home.listEvents(), func(event api.Event) string { return *event.DeviceName })
	servertest.ExpectEqual(t, []string{"Sink", "Kitchen"}, actual)
}

func TestEvents_TakeTheNameOfAnUnknownDeviceFromThePayload(t *testing.T) {
	home := startHome(t)

	home.reportEvent(object{"type": "device_removed", "deviceId": uuid.New(), "payload": object{"deviceName": "Attic"}})

	servertest.ExpectEqual(t, new("Attic"), home.listEvents()[0].DeviceName)
}

func TestEvents_NameTheActorOnlyWhileAMember(t *testing.T) {
	home := startHome(t)
	member := home.AddMember("member@example.com")
	home.reportEvent(object{"type": "valve_closed", "payload": object{"userId": member.ID}})
	servertest.ExpectEqual(t, &member.Email, home.listEvents()[0].ActorEmail)

	home.Owner.Delete(home.GetMemberPath(member)).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, nil, home.listEvents()[0].ActorEmail)
}

func TestEvents_CarryTheOffsetOfTheHub(t *testing.T) {
	home := startHome(t)
	home.updateHub(object{"timezone": "Asia/Kolkata"})

	home.reportEvent(object{"type": "valve_closed"})

	servertest.ExpectEqual(t, "2026-01-14T17:30:00+05:30", home.listEvents()[0].CreatedAt.Format(time.RFC3339))
}

func TestEvents_TreatAnEmptyParameterAsAbsent(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(buildLeak(kitchenID))

	servertest.ExpectEqual(t, home.listEvents(), home.getEventPage("cursor=&type=").Events)
}
