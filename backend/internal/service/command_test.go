package service_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func startRemoteHome(t *testing.T) *fixture {
	t.Helper()
	home := startHome(t)
	home.updateHub(object{"remoteEnabled": true})
	return home
}

func buildCloseCommand() object {
	return object{"id": uuid.New(), "kind": "close_valve"}
}

func (f *fixture) postCommand(request object) servertest.Response {
	return f.Owner.Post(f.GetPath("/commands"), request)
}

func (f *fixture) createCommand(request object) api.Command {
	f.t.Helper()
	return servertest.Decode[api.Command](f.postCommand(request))
}

func (f *fixture) getCommand(command api.Command) api.Command {
	f.t.Helper()
	return servertest.Decode[api.Command](f.Owner.Get("/commands/" + command.ID.String()))
}

func buildAck(command api.Command) object {
	return object{"commands": []object{{"id": command.ID, "state": "acked"}}}
}

func TestCommand_MovesFromQueuedToSentToAcked(t *testing.T) {
	home := startRemoteHome(t)

	command := home.createCommand(buildCloseCommand())
	home.syncHub()
	sentState := home.getCommand(command).State
	home.reportTelemetry(buildAck(command))

	servertest.ExpectEqual(t, []api.CommandState{"queued", "sent", "acked"}, []api.CommandState{
		command.State, sentState, home.getCommand(command).State,
	})
}

func TestCommand_KeepsTheErrorCodeOfItsFirstResult(t *testing.T) {
	home := startRemoteHome(t)
	command := home.createCommand(object{"id": uuid.New(), "kind": "open_valve", "args": object{"closeCount": 0}})

	home.reportTelemetry(object{
		"commands": []object{{"id": command.ID, "state": "failed", "errorCode": "stale_close_count"}},
	})
	home.reportTelemetry(buildAck(command))

	servertest.ExpectEqual(t, new(api.CommandErrorCodeStaleCloseCount), home.getCommand(command).ErrorCode)
}

func TestCommand_IsDeliveredInOrderUntilItHasAResult(t *testing.T) {
	home := startRemoteHome(t)
	first := home.createCommand(buildCloseCommand())
	second := home.createCommand(buildCloseCommand())
	third := home.createCommand(buildCloseCommand())
	home.syncHub()

	home.reportTelemetry(buildAck(second))

	actual := mapSlice(home.syncHub().Commands, func(command api.HubCommand) uuid.UUID { return command.ID })
	servertest.ExpectEqual(t, []uuid.UUID{first.ID, third.ID}, actual)
}

func TestCommand_ExpiresAfterThirtySeconds(t *testing.T) {
	home := startRemoteHome(t)
	request := buildCloseCommand()
	request["expiresAt"] = home.Now().Add(time.Hour)
	command := home.createCommand(request)

	home.JumpClock(29 * time.Second)
	servertest.ExpectEqual(t, "queued", home.getCommand(command).State)
	home.JumpClock(time.Second)
	servertest.ExpectEqual(t, "expired", home.getCommand(command).State)
}

func TestCommand_IsNotDeliveredAfterItsExpiry(t *testing.T) {
	home := startRemoteHome(t)
	home.createCommand(buildCloseCommand())

	home.JumpClock(30 * time.Second)

	servertest.ExpectEqual(t, 0, len(home.syncHub().Commands))
}

func TestCommand_StaysExpiredAfterALateResult(t *testing.T) {
	home := startRemoteHome(t)
	command := home.createCommand(buildCloseCommand())
	home.JumpClock(31 * time.Second)

	home.reportTelemetry(buildAck(command))
	home.DrainOutbox()

	servertest.ExpectEqual(t, "expired", home.getCommand(command).State)
}

func TestCommand_IgnoresTheResultOfAnotherHub(t *testing.T) {
	home := startRemoteHome(t)
	command := home.createCommand(buildCloseCommand())

	home.ProvisionHub().Post("/telemetry", buildAck(command)).ExpectStatus(http.StatusOK)

	servertest.ExpectEqual(t, "queued", home.getCommand(command).State)
}

func TestCommand_OfARemovedMemberIsNotDelivered(t *testing.T) {
	home := startRemoteHome(t)
	member := home.AddMember("member@example.com")
	member.Post(home.GetPath("/commands"), buildCloseCommand()).ExpectStatus(http.StatusAccepted)

	home.Owner.Delete(home.GetMemberPath(member)).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, 0, len(home.syncHub().Commands))
}

func TestCreateCommand_ReturnsTheStoredCommandForARetry(t *testing.T) {
	home := startRemoteHome(t)
	request := object{
		"id":   uuid.New(),
		"kind": "update_settings",
		"args": object{"maxFlowGpm": 5.5, "irrigationSchedule": []object{}},
	}
	command := home.createCommand(request)
	home.reportTelemetry(buildAck(command))
	home.updateHub(object{"remoteEnabled": false})

	servertest.ExpectEqual(t, home.getCommand(command), home.createCommand(request))
}

func TestCreateCommand_RefusesAnIDOfADifferentCommand(t *testing.T) {
	home := startRemoteHome(t)
	command := home.createCommand(buildCloseCommand())

	home.postCommand(object{"id": command.ID, "kind": "reset_flow_timer"}).ExpectError(api.ErrorCodeCommandIDConflict)
}

func TestCreateCommand_RefusesWithRemoteAccessOffAndStoresNothing(t *testing.T) {
	home := startHome(t)

	home.postCommand(buildCloseCommand()).ExpectError(api.ErrorCodeRemoteDisabled)

	servertest.ExpectEqual(t, 0, len(home.syncHub().Commands))
}

func TestCreateCommand_RefusesWhileTheHubIsOffline(t *testing.T) {
	home := startRemoteHome(t)
	home.JumpClock(5 * time.Minute)

	home.postCommand(buildCloseCommand()).ExpectError(api.ErrorCodeHubOffline)
}

func TestCreateCommand_RefusesACycleDuringALeakAlert(t *testing.T) {
	home := startRemoteHome(t)
	home.reportTelemetry(buildLeak(kitchenID))

	args := object{"deviceId": softenerID, "startMode": "now"}
	home.postCommand(object{"id": uuid.New(), "kind": "start_cycle", "args": args}).
		ExpectError(api.ErrorCodeLeakAlertActive)
}

func TestCreateCommand_RefusesASettingOutOfRange(t *testing.T) {
	home := startRemoteHome(t)

	home.postCommand(object{"id": uuid.New(), "kind": "update_settings", "args": object{"maxFlowGpm": 25}}).
		ExpectError(api.ErrorCodeInvalidArgument)
}

func TestCreateCommand_RefusesAnOwnerCommandFromAMember(t *testing.T) {
	home := startRemoteHome(t)
	request := object{"id": uuid.New(), "kind": "remove_device", "args": object{"deviceId": kitchenID}}

	home.AddMember("member@example.com").Post(home.GetPath("/commands"), request).
		ExpectError(api.ErrorCodePermissionDenied)
}
