package controller_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
)

func TestRunCommand_RunsAnIDOnceAcrossBothRoutes(t *testing.T) {
	f := newFixture(t)
	command := f.newCommand("close_valve", api.CommandArgs{})
	f.RunCommand(command)
	f.RunRelayedCommand(command)
	f.RunRelayedCommand(command)
	expectEqual(t, 1, f.Valve.CloseCount)
	expectEqual(t, []api.CommandResult{{ID: command.ID, State: api.CommandStateAcked}}, f.Queue.Results)
}

func TestRunCommand_AnswersARepeatWithTheFirstResult(t *testing.T) {
	f := newFixture(t)
	f.setWet(true)
	command := f.newCommand("open_valve", f.getOpenArgs())
	expected := f.RunCommand(command)
	f.setWet(false)
	expectEqual(t, expected, f.RunCommand(command))
}

func TestRunCommand_NeverRunsAnExpiredCommand(t *testing.T) {
	f := newFixture(t)
	command := f.newCommand("close_valve", api.CommandArgs{})
	f.advance(30 * time.Second)
	expectEqual(t, "expired", getOutcome(f.RunCommand(command)))
	f.expectPosition("open")
}

func TestRunCommand_ChecksTheRoleOfTheSender(t *testing.T) {
	f := newFixture(t)
	for _, test := range []struct {
		sender   uuid.UUID
		kind     api.CommandKind
		expected string
	}{
		{memberID, "close_valve", "acked"},
		{memberID, "stop_pairing", "permission_denied"},
		{uuid.New(), "close_valve", "permission_denied"},
	} {
		command := f.newCommand(test.kind, api.CommandArgs{})
		command.CreatedBy = test.sender
		expectEqual(t, test.expected, getOutcome(f.RunCommand(command)))
	}
}

func TestRunCommand_AppliesNoPartOfAnInvalidUpdate(t *testing.T) {
	f := newFixture(t)
	expected := f.Settings
	f.expectOutcome("invalid_argument", "update_settings", api.CommandArgs{AwayMode: new(true), MaxFlowGpm: new(25.0)})
	expectEqual(t, expected, f.Settings)
}

func TestUpdateSettings_RecordsOnlyTheChangedValues(t *testing.T) {
	f := newFixture(t)
	f.runCommand("update_settings", api.CommandArgs{MaxFlowGpm: new(5.0), MaxDurationMin: new(60)})
	expectEqual(t, api.EventPayload{
		UserID:           &ownerID,
		Settings:         &api.SettingsUpdate{MaxFlowGpm: new(5.0)},
		PreviousSettings: &api.SettingsUpdate{MaxFlowGpm: new(10.0)},
	}, *f.Queue.Events[0].Payload)
}

func TestRenameDevice_StoresTheTrimmedName(t *testing.T) {
	f := newFixture(t)
	f.runCommand("rename_device", api.CommandArgs{DeviceID: &f.detector.ID, Name: new(" Küche ")})
	expectEqual(t, "Küche", f.ReportState().Devices[1].Name)
}

func TestRemoveDevice_RefusesAnUnknownDevice(t *testing.T) {
	newFixture(t).expectOutcome("device_not_found", "remove_device", api.CommandArgs{DeviceID: new(uuid.New())})
}
