package systemtest

import (
	"testing"
	"time"

	"mainstay/dev/hub"
	"mainstay/dev/hub/hardware"
	"mainstay/dev/seed"
	"mainstay/internal/api"
)

func getCycleArgs(s *system, startMode api.StartMode) api.CommandArgs {
	return api.CommandArgs{DeviceID: &s.deviceIDs[softener], StartMode: &startMode}
}

func getCycle(s *system) api.Cycle {
	return s.getServerState().ReportedState.Cycles[0]
}

// startAwayRegeneration runs up to the start of a regeneration at 02:00 in Away Mode.
func startAwayRegeneration(t *testing.T) *system {
	spec := seed.HomeSpec{Timezone: "UTC", Settings: api.SettingsUpdate{AwayMode: new(true)}}
	s := startSystemAt(t, time.Date(2026, 6, 1, 1, 55, 0, 0, time.UTC), spec)
	s.runCommand("start_cycle", getCycleArgs(s, "tonight"))
	s.advance(5 * time.Minute)
	return s
}

func TestCycle_ReportsItsProgressAndBothEvents(t *testing.T) {
	s := startSystem(t)
	s.runCommand("start_cycle", getCycleArgs(s, "now"))
	s.advance(20 * time.Minute)
	cycle := getCycle(s)
	expectEqual(s, "brine_draw", *cycle.Step)
	expectEqual(s, 58*time.Minute, cycle.EstEndAt.Sub(s.simulator.Clock.Now()))
	s.advance(58 * time.Minute)
	s.expectEvents("cycle_started", "cycle_finished")
}

func TestCycle_IsRefusedOnBothRoutesDuringALeakAlert(t *testing.T) {
	s := startSystem(t)
	s.runCommand("update_settings", api.CommandArgs{ProtectMode: new(false)})
	s.setWet(detector, true)
	s.setWet(detector, false)
	s.expectErrorCode(api.ErrorCodeLeakAlertActive, s.postCommand(newCommand("start_cycle", getCycleArgs(s, "now"))))
	s.postLocalCommand(s.getLocalAccess(s.Accounts[0]), newCommand("start_cycle", getCycleArgs(s, "now")))
	expectEqual(s, nil, s.GetState().Cycles)
}

func TestCycle_FinishesInAwayModeWithTheValveOpen(t *testing.T) {
	s := startAwayRegeneration(t)
	s.advance(78 * time.Minute)
	expectEqual(s, api.CycleStateDone, getCycle(s).State)
	s.expectPosition("open")
	s.expectPushes()
}

func TestCycle_DoesNotHideAnother12Gpm(t *testing.T) {
	s := startAwayRegeneration(t)
	s.applyFlow(12, time.Minute+valveTravelDuration)
	s.expectPosition("closed")
}

func TestCycle_RunsOnceOnTheDateOfAClockChange(t *testing.T) {
	for _, midnight := range []string{"2026-03-08T00:00:00-05:00", "2026-11-01T00:00:00-04:00"} {
		t.Run(midnight, func(t *testing.T) {
			startTime, _ := time.Parse(time.RFC3339, midnight)
			s := startSystemAt(t, startTime, seed.HomeSpec{Timezone: "America/New_York"})
			s.runCommand("start_cycle", getCycleArgs(s, "tonight"))
			s.advance(5 * time.Hour)
			s.expectEvents("cycle_started", "cycle_finished")
		})
	}
}

func TestCycle_AnOverrunFailsOnce(t *testing.T) {
	for name, faults := range map[string]hub.Faults{"connected hub": {}, "silent hub": {IsInternetCut: true}} {
		t.Run(name, func(t *testing.T) {
			s := startSystem(t)
			s.updateDevice(softener, func(device *hardware.Device) { device.IsStalled = true })
			s.runCommand("start_cycle", getCycleArgs(s, "now"))
			s.advance(106 * time.Minute)
			s.SetFaults(faults)
			s.advance(3 * time.Minute)
			expectEqual(s, new(api.CycleFailureReasonOverrun), getCycle(s).FailureReason)
			s.SetFaults(hub.Faults{})
			s.advance(time.Minute)
			s.expectEvents("cycle_started", "cycle_failed")
		})
	}
}
