package systemtest

import (
	"testing"
	"time"

	"mainstay/dev/hub"
	"mainstay/dev/seed"
	"mainstay/internal/api"
)

func cutInternet(s *system, duration time.Duration) {
	s.SetFaults(hub.Faults{IsInternetCut: true})
	s.advance(duration)
	s.SetFaults(hub.Faults{})
	s.advance(time.Minute)
}

func TestOffline_AGapOf2MinutesSendsNoPush(t *testing.T) {
	s := startSystem(t)
	s.advance(10 * time.Minute)
	cutInternet(s, 2*time.Minute)
	s.expectPushes()
}

func TestOffline_AGapOf6MinutesSendsOnePushAndClears(t *testing.T) {
	s := startSystem(t)
	cutInternet(s, 6*time.Minute)
	s.expectPushes("device_offline")
	s.expectAlerts()
}

func TestOffline_AnUnpluggedHubIsOfflineAfter5Minutes(t *testing.T) {
	s := startSystem(t)
	s.SetFaults(hub.Faults{IsUnplugged: true})
	s.advance(5*time.Minute + 5*time.Second)
	s.expectPushes("device_offline")
	s.expectErrorCode(api.ErrorCodeHubOffline, s.postCommand(newCommand("close_valve", api.CommandArgs{})))
}

func TestOffline_AServerOutageOf10MinutesSendsNoPush(t *testing.T) {
	s := startSystem(t)
	s.advance(10 * time.Minute)
	s.simulator.StopServer()
	s.advance(10 * time.Minute)
	s.simulator.StartServer()
	s.advance(10 * time.Minute)
	s.expectPushes()
}

func TestOffline_ALeakIsDeliveredWithItsOwnTimeAfterAServerOutage(t *testing.T) {
	s := startSystem(t)
	s.simulator.StopServer()
	s.setWet(detector, true)
	s.advance(10 * time.Minute)
	s.simulator.StartServer()
	s.advance(5 * time.Second)
	s.expectPushes("leak_detected")
	expectEqual(s, defaultStartTime, s.listEvents()[0].CreatedAt)
	expectEqual(s, defaultStartTime, getResource[api.Snapshot](s, "/snapshots/latest").TriggeredAt)
}

func TestUsage_CountsEachMinuteOnceWhenTheHubResendsAfterARestart(t *testing.T) {
	s := startSystem(t)
	s.SetFaults(hub.Faults{IsInternetCut: true})
	s.applyFlow(3, 3*time.Minute)
	s.applyFlow(0, time.Minute)
	stateWithBacklog, err := s.SaveState()
	s.requireNoError(err)
	for range 2 {
		s.restartHub(stateWithBacklog)
		s.SetFaults(hub.Faults{})
		s.advance(2 * time.Minute)
		expectEqual(s, 9, s.getMonthGallons())
	}
}

func TestUsage_KeepsTheMinuteInProgressAcrossARestart(t *testing.T) {
	s := startSystem(t)
	s.applyFlow(6, 90*time.Second)
	savedState, err := s.SaveState()
	s.requireNoError(err)
	s.restartHub(savedState)
	s.advance(30 * time.Second)
	s.applyFlow(0, 2*time.Minute)
	expectEqual(s, 12, s.getMonthGallons())
}

func TestUsage_PutsADaysBacklogInItsOwnHours(t *testing.T) {
	s := startSystem(t)
	s.simulator.StopServer()
	s.applyFlow(0.04, 25*time.Hour)
	s.simulator.StartServer()
	s.applyFlow(0, 2*time.Minute)
	expectEqual(s, 60, s.getMonthGallons())
	for _, bucket := range getResource[api.Usage](s, "/usage?from=2026-06-02&to=2026-06-02&granularity=hour").Buckets[:13] {
		expectEqual(s, new(2.4), bucket.Gallons)
	}
}

func TestUsage_Shows90Of100Days(t *testing.T) {
	s := startSystemAt(t, defaultStartTime, seed.HomeSpec{UsageDays: 100})
	var recordedDayCount int
	for _, bucket := range getResource[api.Usage](s, "/usage?from=2026-01-01").Buckets {
		if bucket.Gallons != nil {
			recordedDayCount++
		}
	}
	expectEqual(s, 90, recordedDayCount)
}
