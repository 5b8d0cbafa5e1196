package systemtest

import (
	"testing"
	"time"

	"mainstay/dev/hub"
	"mainstay/dev/seed"
	"mainstay/internal/api"
)

func TestLeak_ClosesTheValveAndNotifiesEachMemberOnce(t *testing.T) {
	s := startSystem(t)
	s.setWet(detector, true)
	s.expectPosition("closed")
	s.expectAlerts("leak_detected active")
	s.expectPushes("leak_detected")
}

func TestLeak_StoresTheSnapshotThatItsEventNames(t *testing.T) {
	s := startSystem(t)
	s.applyFlow(2, 35*time.Minute)
	s.setWet(detector, true)
	snapshot := getResource[api.Snapshot](s, "/snapshots/latest")
	expectEqual(s, *s.listEvents()[0].Payload.SnapshotID, snapshot.ID)
	expectEqual(s, 360, len(snapshot.Samples))
}

func TestLeak_RepeatedReportsMergeAcrossAServerRestart(t *testing.T) {
	s := startSystem(t)
	for reportIndex := range 54 {
		if reportIndex == 24 {
			s.simulator.StartServer()
		}
		s.setWet(detector, true)
		s.setWet(detector, false)
	}
	s.advance(5 * time.Minute)
	s.expectPushes("leak_detected")
}

func TestLeak_ASecondDetectorGetsItsOwnPush(t *testing.T) {
	s := startSystem(t)
	s.setWet(detector, true)
	s.setWet(secondDetector, true)
	s.expectPushes("leak_detected", "leak_detected")
}

func TestLeak_StaysListedUntilTheDetectorIsDryAndTheValveReopened(t *testing.T) {
	s := startSystem(t)
	s.setWet(detector, true)
	s.acknowledgeFirstAlert()
	s.expectAlerts("leak_detected acknowledged")
	s.setWet(detector, false)
	s.advance(time.Hour)
	s.expectAlerts("leak_detected acknowledged")
	s.expectPosition("closed")
	s.openValve()
	s.expectAlerts()
}

func TestLeak_ClearsWhenTheValveIsReopenedPastTheWetDetector(t *testing.T) {
	s := startSystem(t)
	s.setWet(detector, true)
	s.runCommand("open_valve", api.CommandArgs{CloseCount: new(1), IgnoreLeakAlarm: new(true)})
	s.advance(time.Minute)
	s.expectPosition("open")
	s.expectAlerts()
}

func TestLeak_NotifiesWithProtectModeOff(t *testing.T) {
	s := startSystem(t)
	s.runCommand("update_settings", api.CommandArgs{ProtectMode: new(false)})
	s.setWet(detector, true)
	s.expectPosition("open")
	s.expectPushes("leak_detected")
}

func TestLeak_NotifiesAlthoughTheHubsClockIsFrozen(t *testing.T) {
	s := startSystem(t)
	s.SetFaults(hub.Faults{ClockFrozenAt: &defaultStartTime})
	s.advance(20 * time.Minute)
	s.setWet(detector, true)
	expectEqual(s, true, s.getServerState().Hub.Online)
	s.expectAlerts("leak_detected active")
	s.expectPushes("leak_detected")
}

func TestLeak_IsMailedOnceIfNobodyAcknowledgesItIn5Minutes(t *testing.T) {
	s := startSystem(t)
	s.setWet(detector, true)
	s.advance(4 * time.Minute)
	expectEqual(s, 0, len(s.simulator.Mails.List(seed.OwnerEmail)))
	s.advance(20 * time.Minute)
	expectEqual(s, 1, len(s.simulator.Mails.List(seed.OwnerEmail)))
}

// repeatLeak resolves a leak, and wets the detector again at delay after the first time.
func repeatLeak(s *system, delay time.Duration) {
	s.setWet(detector, true)
	s.setWet(detector, false)
	s.openValve()
	s.advance(defaultStartTime.Add(delay).Sub(s.simulator.Clock.Now()))
	s.setWet(detector, true)
}

func TestLeak_ARecurrenceAtMinute7IsPushedAtMinute10(t *testing.T) {
	s := startSystem(t)
	repeatLeak(s, 7*time.Minute)
	s.advance(5 * time.Minute)
	s.expectPushes("leak_detected", "leak_detected")
	expectEqual(s, defaultStartTime.Add(10*time.Minute), s.simulator.Pushes.List(seed.OwnerEmail)[1].SentAt)
}

func TestLeak_ARecurrenceThatClearsBeforeMinute10IsNotPushed(t *testing.T) {
	s := startSystem(t)
	repeatLeak(s, 7*time.Minute)
	s.setWet(detector, false)
	s.openValve()
	s.advance(5 * time.Minute)
	s.expectPushes("leak_detected")
}

func TestLeak_ARecurrenceAtMinute11IsPushedAtOnce(t *testing.T) {
	s := startSystem(t)
	repeatLeak(s, 11*time.Minute)
	s.expectPushes("leak_detected", "leak_detected")
}
