package controller_test

import (
	"testing"
	"time"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

var detectorPairingArgs = api.CommandArgs{DeviceType: new(api.DeviceTypeLeakDetector)}

func TestPairing_AddsTheDeviceWhoseButtonIsPressed(t *testing.T) {
	f := newFixture(t)
	f.runCommand("start_pairing", detectorPairingArgs)
	f.advance(115 * time.Second)
	f.hardware.PressPairingButton(api.DeviceTypeLeakDetector)
	f.step()
	state := f.ReportState()
	added := state.Devices[3]
	servertest.ExpectEqual(
		t,
		[]any{api.PairingStateFound, added.ID, "Leak detector 2"},
		[]any{state.Pairing.State, *state.Pairing.DeviceID, added.Name},
	)
	f.expectEvents("device_added")
}

func TestPairing_TimesOutWithoutADeviceOfItsType(t *testing.T) {
	f := newFixture(t)
	f.runCommand("start_pairing", detectorPairingArgs)
	f.hardware.PressPairingButton(api.DeviceTypeFilter)
	f.advance(120 * time.Second)
	servertest.ExpectEqual(t, api.PairingStateTimedOut, f.ReportState().Pairing.State)
	f.expectEvents()
}

func TestPairing_AddsNothingAfterItIsStopped(t *testing.T) {
	f := newFixture(t)
	f.runCommand("start_pairing", detectorPairingArgs)
	f.runCommand("stop_pairing", api.CommandArgs{})
	f.hardware.PressPairingButton(api.DeviceTypeLeakDetector)
	f.step()
	f.expectEvents()
}

func TestPairing_IsRefusedAt64Devices(t *testing.T) {
	f := newFixture(t)
	for len(f.Devices) < 64 {
		f.addDevice(api.DeviceTypeLeakDetector)
	}
	f.expectOutcome("device_limit_reached", "start_pairing", detectorPairingArgs)
}
