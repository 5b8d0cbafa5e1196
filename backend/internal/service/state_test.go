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

	actual := servertest.Decode[api.HubState](home.Owner.Get(home.GetPath("/state")))

	servertest.ExpectEqual(t, nil, actual.ReportedState)
}

func TestState_KeepsAValveThatTheMessageOmits(t *testing.T) {
	home := startHome(t)

	home.reportTelemetry(object{"flowGpm": 1})

	servertest.ExpectEqual(t, api.ValvePositionOpen, home.getState().ReportedState.Valve.Position)
}

func TestState_DropsAValveThatIsReportedAsNull(t *testing.T) {
	home := startHome(t)

	home.reportTelemetry(object{"valve": nil})

	servertest.ExpectEqual(t, nil, home.getState().ReportedState.Valve)
}

func TestState_OrdersBySequenceBeforeTime(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(object{"sequence": 9, "flowGpm": 1})
	home.AdvanceClock(time.Second)

	home.reportTelemetry(object{"sequence": 8, "flowGpm": 2})

	servertest.ExpectEqual(t, 1, home.getState().ReportedState.FlowGpm)
}

func TestState_OrdersByTimeWithoutASequence(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(object{"flowGpm": 1})

	home.reportTelemetry(object{"ts": home.Now().Add(-time.Second), "flowGpm": 2})

	servertest.ExpectEqual(t, 1, home.getState().ReportedState.FlowGpm)
}

func TestState_IsNotBlockedByAFutureTime(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(object{"ts": home.Now().AddDate(1, 0, 0), "flowGpm": 1})
	home.AdvanceClock(time.Second)

	home.reportTelemetry(object{"flowGpm": 2})

	servertest.ExpectEqual(t, 2, home.getState().ReportedState.FlowGpm)
}

func TestState_StoresTheEventsOfAnOutdatedMessage(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(object{"sequence": 9})
	leak := buildLeak(kitchenID)
	leak["sequence"] = 8

	home.reportTelemetry(leak)

	home.expectAlerts("leak_detected active")
}

func TestState_ShowsAHubOfflineSinceItsLastMessage(t *testing.T) {
	home := startHome(t)
	lastSeenAt := home.Now()

	home.JumpClock(6 * time.Minute)

	state := home.getState()
	servertest.ExpectEqual(t, false, state.Hub.Online || state.Hub.InternetOk || state.ReportedState.InternetOk)
	servertest.ExpectEqual(t, &lastSeenAt, state.Hub.LastSeenAt)
}

func TestState_MarksADeviceThatIsNoLongerListedOffline(t *testing.T) {
	home := startHome(t)

	home.reportTelemetry(object{"devices": buildDevices(uuid.Nil, nil)[1:]})

	servertest.ExpectEqual(t, api.DeviceStatusOffline, home.getState().ReportedState.Devices[0].Status)
	home.expectAlerts("device_offline active")
	home.expectPushCount(1)
}

func TestState_RemovesADeviceOnItsEventWithoutAWarning(t *testing.T) {
	home := startHome(t)

	home.reportTelemetry(object{
		"devices": buildDevices(uuid.Nil, nil)[1:],
		"events":  []object{{"type": "device_removed", "deviceId": kitchenID}},
	})

	servertest.ExpectEqual(t, 2, len(home.getState().ReportedState.Devices))
	home.expectAlerts()
}

func TestState_OmitsReadingsThatADeviceLacks(t *testing.T) {
	home := startHome(t)
	filter := object{"id": uuid.New(), "type": "filter", "status": "ok", "battery": nil}

	home.reportTelemetry(object{"devices": append(buildDevices(uuid.Nil, nil), filter)})

	actual := home.getState().ReportedState.Devices[3]
	servertest.ExpectEqual(t, []*int{nil, nil}, []*int{actual.Battery, actual.SaltPercent})
	home.expectAlerts()
}

func TestState_ReportsTheLocalAddressWithItsPort(t *testing.T) {
	home := startHome(t)

	home.reportTelemetry(object{"localAddress": "127.0.0.1"})

	actual := servertest.Decode[api.LocalAccess](home.Owner.Get(home.GetPath("/local-access")))
	servertest.ExpectEqual(t, new("127.0.0.1:8470"), actual.LocalAddress)
}

func TestState_StoresANameWithoutItsNULPadding(t *testing.T) {
	home := startHome(t)

	home.reportDevice(kitchenID, object{"name": "Sink\x00\x00", "battery": 5})

	servertest.ExpectEqual(t, new("Sink"), home.listEvents()[0].DeviceName)
}
