package systemtest

import (
	"testing"
	"time"

	"mainstay/internal/api"
)

func pauseLimitsFor60Minutes(s *system) {
	s.runCommand("update_settings", api.CommandArgs{MaxDurationMin: new(30)})
	s.runCommand("pause_flow_limits", api.CommandArgs{DurationMinutes: new(60)})
}

func TestHighFlow_ClosesTheValveAfter60Seconds(t *testing.T) {
	s := startSystem(t)
	s.runCommand("update_settings", api.CommandArgs{MaxFlowGpm: new(5.0)})
	s.applyFlow(6, 61*time.Second)
	s.advance(valveTravelDuration)
	s.expectEvents("settings_changed", "high_flow", "valve_closed")
	s.expectPushes("high_flow")
}

func TestLongFlow_TheShutoffReplacesItsWarning(t *testing.T) {
	s := startSystem(t)
	s.applyFlow(1, 50*time.Minute)
	s.expectAlerts("long_flow_warning active")
	s.advance(11 * time.Minute)
	s.expectAlerts("long_flow active")
	s.expectPushes("long_flow_warning", "long_flow")
}

func TestLongFlow_ResettingTheTimerClearsTheWarning(t *testing.T) {
	s := startSystem(t)
	s.applyFlow(1, 50*time.Minute)
	s.runCommand("reset_flow_timer", api.CommandArgs{})
	s.expectAlerts()
	s.advance(20 * time.Minute)
	s.expectPosition("open")
}

func TestPause_AllowsAHoseAndRecordsItsWater(t *testing.T) {
	s := startSystem(t)
	pauseLimitsFor60Minutes(s)
	s.applyFlow(4, 45*time.Minute)
	s.applyFlow(0, 2*time.Minute)
	s.expectPosition("open")
	expectEqual(s, 180, s.getMonthGallons())
}

func TestPause_EndsAtMinute60(t *testing.T) {
	s := startSystem(t)
	pauseLimitsFor60Minutes(s)
	s.applyFlow(4, 60*time.Minute)
	expectEqual(s, nil, s.getServerState().ReportedState.FlowLimits.PausedUntil)
	s.advance(29 * time.Minute)
	s.expectPosition("open")
	s.advance(time.Minute + valveTravelDuration)
	s.expectPosition("closed")
}

func TestPause_DoesNotSuspendLeakDetectors(t *testing.T) {
	s := startSystem(t)
	pauseLimitsFor60Minutes(s)
	s.setWet(detector, true)
	s.expectPosition("closed")
}

func TestDrip_RaisesOneWarningAndNoShutoff(t *testing.T) {
	s := startSystem(t)
	for range 720 {
		s.applyFlow(0.01, time.Minute)
		s.applyFlow(0, time.Minute)
	}
	expectEqual(s, 7.2, s.getMonthGallons())
	s.expectEvents("abnormal_usage")
	s.expectPushes("abnormal_usage")
}
