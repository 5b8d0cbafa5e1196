package service_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func TestState_IsNullBeforeTheFirstMessage(t *testing.T) {
	server := servertest.Start(t)
	home := server.CreateHome()

	actual := servertest.Decode[api.HubState](home.Owner.Get(home.Path("/state")))

	servertest.ExpectEqual(t, nil, actual.ReportedState)
}

func TestState_KeepsAValveThatTheMessageOmits(t *testing.T) {
	f := startHome(t)

	f.report(object{"flowGpm": 1})

	servertest.ExpectEqual(t, api.ValvePositionOpen, f.getState().ReportedState.Valve.Position)
}

func TestState_DropsAValveThatIsReportedAsNull(t *testing.T) {
	f := startHome(t)

	f.report(object{"valve": nil})

	servertest.ExpectEqual(t, nil, f.getState().ReportedState.Valve)
}

func TestState_OrdersBySequenceBeforeTime(t *testing.T) {
	f := startHome(t)
	f.report(object{"sequence": 9, "flowGpm": 1})
	f.Advance(time.Second)

	f.report(object{"sequence": 8, "flowGpm": 2})

	servertest.ExpectEqual(t, 1, f.getState().ReportedState.FlowGpm)
}

func TestState_OrdersByTimeWithoutASequence(t *testing.T) {
	f := startHome(t)
	f.report(object{"flowGpm": 1})

	f.report(object{"ts": f.Now().Add(-time.Second), "flowGpm": 2})

	servertest.ExpectEqual(t, 1, f.getState().ReportedState.FlowGpm)
}

func TestState_IsNotBlockedByAFutureTime(t *testing.T) {
	f := startHome(t)
	f.report(object{"ts": f.Now().AddDate(1, 0, 0), "flowGpm": 1})
	f.Advance(time.Second)

	f.report(object{"flowGpm": 2})

	servertest.ExpectEqual(t, 2, f.getState().ReportedState.FlowGpm)
}

func TestState_StoresTheEventsOfAnOutdatedMessage(t *testing.T) {
	f := startHome(t)
	f.report(object{"sequence": 9})
	leak := buildLeak(kitchenID)
	leak["sequence"] = 8

	f.report(leak)

	f.expectAlerts("leak_detected active")
}

func TestState_ShowsAHubOfflineSinceItsLastMessage(t *testing.T) {
	f := startHome(t)
	lastSeenAt := f.Now()

	f.Jump(6 * time.Minute)

	state := f.getState()
	servertest.ExpectEqual(t, false, state.Hub.Online || state.Hub.InternetOk || state.ReportedState.InternetOk)
	servertest.ExpectEqual(t, &lastSeenAt, state.Hub.LastSeenAt)
}

func TestState_MarksADeviceThatIsNoLongerListedOffline(t *testing.T) {
	f := startHome(t)

	f.report(object{"devices": buildDevices(uuid.Nil, nil)[1:]})

	servertest.ExpectEqual(t, api.DeviceStatusOffline, f.getState().ReportedState.Devices[0].Status)
	f.expectAlerts("device_offline active")
	f.expectPushCount(1)
}

func TestState_RemovesADeviceOnItsEventWithoutAWarning(t *testing.T) {
	f := startHome(t)

	f.report(object{"devices": buildDevices(uuid.Nil, nil)[1:], "events": []object{{"type": "device_removed", "deviceId": kitchenID}}})

	servertest.ExpectEqual(t, 2, len(f.getState().ReportedState.Devices))
	f.expectAlerts()
}

func TestState_OmitsReadingsThatADeviceLacks(t *testing.T) {
	f := startHome(t)
	filter := object{"id": uuid.New(), "type": "filter", "status": "ok", "battery": nil}

	f.report(object{"devices": append(buildDevices(uuid.Nil, nil), filter)})

	actual := f.getState().ReportedState.Devices[3]
	servertest.ExpectEqual(t, []*int{nil, nil}, []*int{actual.Battery, actual.SaltPercent})
	f.expectAlerts()
}

func TestState_ReportsTheLocalAddressWithItsPort(t *testing.T) {
	f := startHome(t)

	f.report(object{"localAddress": "127.0.0.1"})

	actual := servertest.Decode[api.LocalAccess](f.Owner.Get(f.Path("/local-access")))
	servertest.ExpectEqual(t, new("127.0.0.1:8470"), actual.LocalAddress)
}

func TestState_StoresANameWithoutItsNULPadding(t *testing.T) {
	f := startHome(t)

	f.reportDevice(kitchenID, object{"name": "Sink\x00\x00", "battery": 5})

	servertest.ExpectEqual(t, new("Sink"), f.listEvents()[0].DeviceName)
}
