package controller_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func TestRunCommand_RunsAnIDOnceAcrossBothRoutes(t *testing.T) {
	f := newFixture(t)
	command := f.newCommand("close_valve", api.CommandArgs{})
	f.RunCommand(command)
	f.RunRelayedCommand(command)
	f.RunRelayedCommand(command)
	servertest.ExpectEqual(t, 1, f.Valve.CloseCount)
	servertest.ExpectEqual(t, []api.CommandResult{{ID: command.ID, State: api.CommandStateAcked}}, f.Queue.Results)
}

func TestRunCommand_ReturnsTheFirstResultForARepeatedID(t *testing.T) {
	f := newFixture(t)
	f.setWet(true)
	command := f.newCommand("open_valve", f.getOpenArgs())
	expected := f.RunCommand(command)
	f.setWet(false)
	servertest.ExpectEqual(t, expected, f.RunCommand(command))
}

func TestRunCommand_NeverRunsAnExpiredCommand(t *testing.T) {
	f := newFixture(t)
	command := f.newCommand("close_valve", api.CommandArgs{})
	f.advance(30 * time.Second)
	servertest.ExpectEqual(t, "expired", getOutcome(f.RunCommand(command)))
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
		servertest.ExpectEqual(t, test.expected, getOutcome(f.RunCommand(command)))
	}
}

func TestRunCommand_AppliesNoPartOfAnInvalidUpdate(t *testing.T) {
	f := newFixture(t)
	expected := f.Settings
	f.expectOutcome("invalid_argument", "update_settings", api.CommandArgs{AwayMode: new(true), MaxFlowGpm: new(25.0)})
	servertest.ExpectEqual(t, expected, f.Settings)
}

func TestUpdateSettings_RecordsOnlyTheChangedValues(t *testing.T) {
	f := newFixture(t)
	f.runCommand("update_settings", api.CommandArgs{MaxFlowGpm: new(5.0), MaxDurationMin: new(60)})
	servertest.ExpectEqual(t, api.EventPayload{
		UserID:           &ownerID,
		Settings:         &api.SettingsUpdate{MaxFlowGpm: new(5.0)},
		PreviousSettings: &api.SettingsUpdate{MaxFlowGpm: new(10.0)},
	}, *f.Queue.Events[0].Payload)
}

func TestRenameDevice_StoresTheTrimmedName(t *testing.T) {
	f := newFixture(t)
	f.runCommand("rename_device", api.CommandArgs{DeviceID: &f.detector.ID, Name: new(" Küche ")})
	servertest.ExpectEqual(t, "Küche", f.ReportState().Devices[1].Name)
}

func TestRemoveDevice_RefusesAnUnknownDevice(t *testing.T) {
	newFixture(t).expectOutcome("device_not_found", "remove_device", api.CommandArgs{DeviceID: new(uuid.New())})
}
