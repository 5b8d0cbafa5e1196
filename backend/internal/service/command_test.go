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
	f := startHome(t)
	f.updateHub(object{"remoteEnabled": true})
	return f
}

func buildCloseCommand() object {
	return object{"id": uuid.New(), "kind": "close_valve"}
}

func (f *fixture) postCommand(request object) servertest.Response {
	return f.Owner.Post(f.Path("/commands"), request)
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
	f := startRemoteHome(t)

	command := f.createCommand(buildCloseCommand())
	f.syncHub()
	sentState := f.getCommand(command).State
	f.report(buildAck(command))

	servertest.ExpectEqual(t, []api.CommandState{"queued", "sent", "acked"}, []api.CommandState{command.State, sentState, f.getCommand(command).State})
}

func TestCommand_KeepsTheErrorCodeOfItsFirstResult(t *testing.T) {
	f := startRemoteHome(t)
	command := f.createCommand(object{"id": uuid.New(), "kind": "open_valve", "args": object{"closeCount": 0}})

	f.report(object{"commands": []object{{"id": command.ID, "state": "failed", "errorCode": "stale_close_count"}}})
	f.report(buildAck(command))

	servertest.ExpectEqual(t, new(api.CommandErrorCodeStaleCloseCount), f.getCommand(command).ErrorCode)
}

func TestCommand_IsDeliveredInOrderUntilItHasAResult(t *testing.T) {
	f := startRemoteHome(t)
	first, second, third := f.createCommand(buildCloseCommand()), f.createCommand(buildCloseCommand()), f.createCommand(buildCloseCommand())
	f.syncHub()

	f.report(buildAck(second))

	actual := mapSlice(f.syncHub().Commands, func(command api.HubCommand) uuid.UUID { return command.ID })
	servertest.ExpectEqual(t, []uuid.UUID{first.ID, third.ID}, actual)
}

func TestCommand_ExpiresAfterThirtySeconds(t *testing.T) {
	f := startRemoteHome(t)
	request := buildCloseCommand()
	request["expiresAt"] = f.Now().Add(time.Hour)
	command := f.createCommand(request)

	f.Jump(29 * time.Second)
	servertest.ExpectEqual(t, "queued", f.getCommand(command).State)
	f.Jump(time.Second)
	servertest.ExpectEqual(t, "expired", f.getCommand(command).State)
}

func TestCommand_IsNotDeliveredAfterItsExpiry(t *testing.T) {
	f := startRemoteHome(t)
	f.createCommand(buildCloseCommand())

	f.Jump(30 * time.Second)

	servertest.ExpectEqual(t, 0, len(f.syncHub().Commands))
}

func TestCommand_StaysExpiredAfterALateResult(t *testing.T) {
	f := startRemoteHome(t)
	command := f.createCommand(buildCloseCommand())
	f.Jump(31 * time.Second)

	f.report(buildAck(command))
	f.DrainOutbox()

	servertest.ExpectEqual(t, "expired", f.getCommand(command).State)
}

func TestCommand_IgnoresTheResultOfAnotherHub(t *testing.T) {
	f := startRemoteHome(t)
	command := f.createCommand(buildCloseCommand())

	f.ProvisionHub().Post("/telemetry", buildAck(command)).ExpectStatus(http.StatusOK)

	servertest.ExpectEqual(t, "queued", f.getCommand(command).State)
}

func TestCommand_OfARemovedMemberIsNotDelivered(t *testing.T) {
	f := startRemoteHome(t)
	member := f.AddMember("member@example.com")
	member.Post(f.Path("/commands"), buildCloseCommand()).ExpectStatus(http.StatusAccepted)

	f.Owner.Delete(f.GetMemberPath(member)).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, 0, len(f.syncHub().Commands))
}

func TestCreateCommand_ReturnsTheStoredCommandForARetry(t *testing.T) {
	f := startRemoteHome(t)
	request := object{"id": uuid.New(), "kind": "update_settings", "args": object{"maxFlowGpm": 5.5, "irrigationSchedule": []object{}}}
	command := f.createCommand(request)
	f.report(buildAck(command))
	f.updateHub(object{"remoteEnabled": false})

	servertest.ExpectEqual(t, f.getCommand(command), f.createCommand(request))
}

func TestCreateCommand_RefusesAnIDOfADifferentCommand(t *testing.T) {
	f := startRemoteHome(t)
	command := f.createCommand(buildCloseCommand())

	f.postCommand(object{"id": command.ID, "kind": "reset_flow_timer"}).ExpectError(api.ErrorCodeCommandIDConflict)
}

func TestCreateCommand_RefusesWithRemoteAccessOffAndStoresNothing(t *testing.T) {
	f := startHome(t)

	f.postCommand(buildCloseCommand()).ExpectError(api.ErrorCodeRemoteDisabled)

	servertest.ExpectEqual(t, 0, len(f.syncHub().Commands))
}

func TestCreateCommand_RefusesWhileTheHubIsOffline(t *testing.T) {
	f := startRemoteHome(t)
	f.Jump(5 * time.Minute)

	f.postCommand(buildCloseCommand()).ExpectError(api.ErrorCodeHubOffline)
}

func TestCreateCommand_RefusesACycleDuringALeakAlert(t *testing.T) {
	f := startRemoteHome(t)
	f.report(buildLeak(kitchenID))

	f.postCommand(object{"id": uuid.New(), "kind": "start_cycle", "args": object{"deviceId": softenerID, "startMode": "now"}}).
		ExpectError(api.ErrorCodeLeakAlertActive)
}

func TestCreateCommand_RefusesASettingOutOfRange(t *testing.T) {
	f := startRemoteHome(t)

	f.postCommand(object{"id": uuid.New(), "kind": "update_settings", "args": object{"maxFlowGpm": 25}}).ExpectError(api.ErrorCodeInvalidArgument)
}

func TestCreateCommand_RefusesAnOwnerCommandFromAMember(t *testing.T) {
	f := startRemoteHome(t)
	request := object{"id": uuid.New(), "kind": "remove_device", "args": object{"deviceId": kitchenID}}

	f.AddMember("member@example.com").Post(f.Path("/commands"), request).ExpectError(api.ErrorCodePermissionDenied)
}
