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
	f := startHome(t)
	var events []object
	var expected []uuid.UUID
	for index := range 120 {
		id := uuid.New()
		events = append(events, object{"id": id, "type": []string{"valve_opened", "valve_closed"}[index%2]})
		expected = append([]uuid.UUID{id}, expected...)
	}
	f.report(object{"events": events})

	var actual []uuid.UUID
	for cursor := new(""); cursor != nil; {
		page := f.getEventPage("cursor=" + *cursor)
		actual, cursor = append(actual, mapSlice(page.Events, getEventID)...), page.NextCursor
		f.reportEvent(object{"id": uuid.New(), "type": "valve_opened"})
	}

	servertest.ExpectEqual(t, expected, actual)
}

func TestEvents_AreOrderedByTheirOwnTime(t *testing.T) {
	f := startHome(t)
	f.reportEvent(object{"type": "valve_opened"})

	f.reportEvent(object{"type": "valve_closed", "ts": f.Now().Add(-time.Hour)})

	f.expectEvents("valve_opened", "valve_closed")
}

func TestEvents_AreFilteredByRepeatedTypes(t *testing.T) {
	f := startHome(t)
	f.report(object{"events": []object{{"type": "valve_closed"}, {"type": "cycle_started"}, {"type": "valve_opened"}}})

	page := f.getEventPage("type=valve_closed&type=valve_opened&type=valve_closed")

	actual := mapSlice(page.Events, func(event api.Event) api.EventType { return event.Type })
	servertest.ExpectEqual(t, []api.EventType{"valve_opened", "valve_closed"}, actual)
}

func TestEvents_IncludeEveryTypeOfTheContract(t *testing.T) {
	f := startHome(t)
	contract, err := servertest.LoadContract()
	if err != nil {
		t.Fatal(err)
	}
	eventTypes := contract.Components.Schemas["EventType"].Value.Enum

	f.report(object{"events": mapSlice(eventTypes, func(eventType any) object { return object{"type": eventType} })})

	servertest.ExpectEqual(t, len(eventTypes), len(f.listEvents()))
}

func TestEvents_RefuseAnInvalidQuery(t *testing.T) {
	f := startHome(t)
	for _, query := range []string{"type=flood", "cursor=!", "cursor=YWJj", "cursor=LTk5OTk5OTk5OTk5OTk5OTk5OS4x"} {
		f.Owner.Get(f.Path("/events?" + query)).ExpectError(api.ErrorCodeInvalidArgument)
	}
}

func TestEvents_KeepTheNameThatTheDeviceHad(t *testing.T) {
	f := startHome(t)
	f.report(buildLeak(kitchenID))
	f.reportDevice(kitchenID, object{"name": "Sink"})

	f.reportEvent(object{"type": "device_removed", "deviceId": kitchenID})

	actual := mapSlice(f.listEvents(), func(event api.Event) string { return *event.DeviceName })
	servertest.ExpectEqual(t, []string{"Sink", "Kitchen"}, actual)
}

func TestEvents_TakeTheNameOfAnUnknownDeviceFromThePayload(t *testing.T) {
	f := startHome(t)

	f.reportEvent(object{"type": "device_removed", "deviceId": uuid.New(), "payload": object{"deviceName": "Attic"}})

	servertest.ExpectEqual(t, new("Attic"), f.listEvents()[0].DeviceName)
}

func TestEvents_NameTheActorOnlyWhileAMember(t *testing.T) {
	f := startHome(t)
	member := f.AddMember("member@example.com")
	f.reportEvent(object{"type": "valve_closed", "payload": object{"userId": member.ID}})
	servertest.ExpectEqual(t, &member.Email, f.listEvents()[0].ActorEmail)

	f.Owner.Delete(f.GetMemberPath(member)).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, nil, f.listEvents()[0].ActorEmail)
}

func TestEvents_CarryTheOffsetOfTheHub(t *testing.T) {
	f := startHome(t)
	f.updateHub(object{"timezone": "Asia/Kolkata"})

	f.reportEvent(object{"type": "valve_closed"})

	servertest.ExpectEqual(t, "2026-01-14T17:30:00+05:30", f.listEvents()[0].CreatedAt.Format(time.RFC3339))
}

func TestEvents_TreatAnEmptyParameterAsAbsent(t *testing.T) {
	f := startHome(t)
	f.report(buildLeak(kitchenID))

	servertest.ExpectEqual(t, f.listEvents(), f.getEventPage("cursor=&type=").Events)
}
