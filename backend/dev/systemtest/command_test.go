package systemtest

import (
	"net/http"
	"testing"
	"time"

	"mainstay/dev/hub"
	"mainstay/dev/hub/hardware"
	"mainstay/dev/seed"
	"mainstay/internal/api"
)

func TestCommand_ExpiresAfter30SecondsIfTheHubIgnoresIt(t *testing.T) {
	s := startSystem(t)
	s.SetFaults(hub.Faults{IgnoresCommands: true})
	request := newCommand("close_valve", api.CommandArgs{})
	s.requireNoError(s.postCommand(request))
	s.advance(25 * time.Second)
	s.expectOutcome("sent", request)
	s.advance(5 * time.Second)
	s.expectOutcome("expired", request)
	s.expectPosition("open")
}

func TestCommand_DoesNotRunWhenTheHubReconnectsAfterItsExpiry(t *testing.T) {
	s := startSystem(t)
	s.SetFaults(hub.Faults{IsInternetCut: true})
	s.requireNoError(s.postCommand(newCommand("close_valve", api.CommandArgs{})))
	s.advance(30 * time.Second)
	s.SetFaults(hub.Faults{})
	s.advance(time.Minute)
	s.expectPosition("open")
}

func TestCommand_AStalledCloseIsAFaultAndNeverClosed(t *testing.T) {
	s := startSystem(t)
	s.updateDevice(valve, func(device *hardware.Device) { device.IsStalled = true })
	s.runCommand("close_valve", api.CommandArgs{})
	s.expectPosition("moving")
	s.advance(10 * time.Minute)
	s.expectPosition("fault")
	s.expectEvents("shutoff_failed", "device_fault")
}

func TestCommand_AFailedShutoffClearsWhenTheValveCloses(t *testing.T) {
	s := startSystem(t)
	s.updateDevice(valve, func(device *hardware.Device) { device.IsStalled = true })
	s.runCommand("close_valve", api.CommandArgs{})
	s.advance(time.Minute)
	s.updateDevice(valve, func(device *hardware.Device) { device.IsStalled = false })
	s.advance(valveTravelDuration)
	s.expectAlerts()
}

func TestCommand_AQueuedOpenDoesNotUndoALaterShutoff(t *testing.T) {
	s := startSystem(t)
	s.SetFaults(hub.Faults{IsInternetCut: true})
	request := newCommand("open_valve", api.CommandArgs{CloseCount: new(0), IgnoreLeakAlarm: new(true)})
	s.requireNoError(s.postCommand(request))
	s.setWet(detector, true)
	s.SetFaults(hub.Faults{})
	s.advance(valveTravelDuration)
	s.expectOutcome("stale_close_count", request)
	s.expectPosition("closed")
}

func TestCommand_RunsOnceWhenItTakesBothRoutes(t *testing.T) {
	s := startSystem(t)
	request := newCommand("close_valve", api.CommandArgs{})
	expectEqual(s, http.StatusAccepted, s.postLocalCommand(s.getLocalAccess(s.Accounts[0]), request))
	s.requireNoError(s.postCommand(request))
	s.advance(valveTravelDuration)
	s.expectOutcome("acked", request)
	expectEqual(s, 1, *s.getServerState().ReportedState.Valve.CloseCount)
}

func TestCommand_ALocalCloseIsLoggedWithItsMember(t *testing.T) {
	s := startSystem(t)
	s.postLocalCommand(s.getLocalAccess(s.Accounts[1]), newCommand("close_valve", api.CommandArgs{}))
	s.advance(valveTravelDuration)
	expectEqual(s, new(seed.MemberEmail), s.listEvents()[0].ActorEmail)
}

func TestCommand_ReopensLocallyWhileTheServerIsDown(t *testing.T) {
	s := startSystem(t)
	access := s.getLocalAccess(s.Accounts[1])
	s.simulator.StopServer()
	s.setWet(detector, true)
	s.setWet(detector, false)
	s.postLocalCommand(access, newCommand("open_valve", api.CommandArgs{CloseCount: new(1)}))
	s.advance(valveTravelDuration)
	expectEqual(s, api.ValvePositionOpen, s.GetState().Valve.Position)
}

func TestCommand_ReachesTheHubAtItsNewAddress(t *testing.T) {
	s := startSystem(t)
	s.requireNoError(s.ChangeAddress(true))
	s.advance(0)
	s.postLocalCommand(s.getLocalAccess(s.Accounts[0]), newCommand("close_valve", api.CommandArgs{}))
	s.advance(valveTravelDuration)
	s.expectPosition("closed")
}
