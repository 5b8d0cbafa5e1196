package controller_test

import (
	"testing"
	"time"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func TestClaimChange_DropsTheHistoryOfThePreviousClaim(t *testing.T) {
	f := newFixture(t)
	f.applyFlow(2, 10*time.Minute)
	f.setWet(true)
	f.setWet(false)
	f.ApplyConfig(newConfig("UTC"))
	servertest.ExpectEqual(
		t,
		[]int{0, 0, 0, 0},
		[]int{len(f.Queue.Usage), len(f.Queue.Events), len(f.Queue.Snapshots), len(f.Meter.Samples)},
	)
}

func TestClaimChange_ReportsCurrentAlarmsAgain(t *testing.T) {
	f := newFixture(t)
	f.valve.IsStalled = true
	f.setWet(true)
	f.advance(time.Minute)
	f.ApplyConfig(newConfig("UTC"))
	f.expectEvents("leak_detected", "shutoff_failed")
}

func TestClaimChange_ReportsAFlowShutoffAgain(t *testing.T) {
	f := newFixture(t)
	f.applyFlow(20, 2*time.Minute)
	f.ApplyConfig(newConfig("UTC"))
	f.expectEvents("high_flow")
}

func TestRelease_EndsAwayModePauseAndIrrigation(t *testing.T) {
	f := newFixture(t)
	expected := f.Settings
	f.runCommand("update_settings", api.CommandArgs{AwayMode: new(true)})
	setIrrigation(f, time.Monday, "12:00", 60)
	pauseLimits(f, 60)
	f.Release()
	servertest.ExpectEqual(t, expected, f.Settings)
	servertest.ExpectEqual(t, api.FlowLimits{}, *f.ReportState().FlowLimits)
}

func TestRelease_KeepsProtectingTheHome(t *testing.T) {
	f := newFixture(t)
	f.Release()
	f.setWet(true)
	f.expectPosition("closed")
}

func TestRelease_IgnoresAConfigWithTheReleasedClaim(t *testing.T) {
	f := newFixture(t)
	outdatedConfig := f.Config
	f.Release()
	f.ApplyConfig(outdatedConfig)
	servertest.ExpectEqual(t, api.HubConfig{Timezone: "UTC"}, f.Config)
}

func TestQueue_KeepsACriticalEventWhenItOverflows(t *testing.T) {
	f := newFixture(t)
	f.setWet(true)
	for index := range 5000 {
		f.UpdateSettings(api.SettingsUpdate{HardnessGrains: new(index % 2)}, nil)
	}
	servertest.ExpectEqual(t, []any{5000, api.EventTypeLeakDetected}, []any{len(f.Queue.Events), f.Queue.Events[0].Type})
}
