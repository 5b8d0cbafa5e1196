package controller_test

import (
	"slices"
	"testing"
	"time"

	"mainstay/dev/hub/hardware"
	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func getStartArgs(device *hardware.Device, startMode api.StartMode) api.CommandArgs {
	return api.CommandArgs{DeviceID: &device.ID, StartMode: &startMode}
}

func getCycle(f *fixture) api.Cycle {
	return f.ReportState().Cycles[0]
}

func expectFailure(f *fixture, expected api.CycleFailureReason) {
	f.t.Helper()
	cycle := getCycle(f)
	servertest.ExpectEqual(f.t, []any{api.CycleStateFailed, &expected}, []any{cycle.State, cycle.FailureReason})
}

func TestCycle_RunsItsStepsInOrder(t *testing.T) {
	f := newFixture(t)
	f.runCommand("start_cycle", getStartArgs(f.softener, "now"))
	var steps []string
	for range 78 {
		steps = append(steps, *getCycle(f).Step)
		f.advance(time.Minute)
	}
	servertest.ExpectEqual(t, []string{"backwash", "brine_draw", "rapid_rinse", "brine_refill"}, slices.Compact(steps))
	f.expectEvents("cycle_started", "cycle_finished")
}

func TestCycle_DoesNotTriggerTheStrictestFlowRules(t *testing.T) {
	f := newFixture(t)
	f.runCommand("update_settings", api.CommandArgs{MaxFlowGpm: new(0.5), MaxDurationMin: new(5)})
	f.runCommand("start_cycle", getStartArgs(f.softener, "now"))
	f.runCommand("start_cycle", getStartArgs(f.addDevice(api.DeviceTypeFilter), "now"))
	f.advance(2 * time.Hour)
	servertest.ExpectEqual(t, 2, len(f.listEvents("cycle_finished")))
}

func TestCycle_RunsOnceOnTheDaysOfAClockChange(t *testing.T) {
	for _, test := range []struct{ timezone, requestedAt, expected string }{
		{"America/New_York", "2026-03-07T20:00:00-05:00", "2026-03-08T03:00:00-04:00"},
		{"America/New_York", "2026-10-31T20:00:00-04:00", "2026-11-01T02:00:00-05:00"},
		{"Europe/Brussels", "2026-03-28T20:00:00+01:00", "2026-03-29T03:00:00+02:00"},
		{"Europe/Brussels", "2026-10-24T20:00:00+02:00", "2026-10-25T02:00:00+01:00"},
	} {
		requestedAt, _ := time.Parse(time.RFC3339, test.requestedAt)
		expected, _ := time.Parse(time.RFC3339, test.expected)
		f := newFixtureAt(t, requestedAt, test.timezone)
		f.runCommand("start_cycle", getStartArgs(f.softener, "tonight"))
		f.advance(24 * time.Hour)
		f.expectEvents("cycle_started", "cycle_finished")
		servertest.ExpectEqual(t, expected, *getCycle(f).StartedAt)
	}
}

func TestCycle_FollowsAChangeOfTheNightlyTime(t *testing.T) {
	f := newFixture(t)
	f.runCommand("start_cycle", getStartArgs(f.softener, "tonight"))
	f.runCommand("update_settings", api.CommandArgs{NightlyCycleTime: new("23:00")})
	servertest.ExpectEqual(t, startTime.Add(11*time.Hour), *getCycle(f).ScheduledFor)
}

func TestCycle_IsRefused(t *testing.T) {
	for _, test := range []struct {
		name, expected string
		prepare        func(*fixture)
	}{
		{"while a leak alert is active", "leak_alert_active", func(f *fixture) { f.Config.LeakAlertActive = true }},
		{"while a detector is wet", "leak_alert_active", func(f *fixture) { f.Settings.ProtectMode = false; f.setWet(true) }},
		{"while a leak holds the valve closed", "leak_alert_active", func(f *fixture) { f.setWet(true); f.setWet(false) }},
		{"while the valve is closed", "valve_closed", closeValve},
		{"during another cycle", "cycle_in_progress", func(f *fixture) { f.runCommand("start_cycle", getStartArgs(f.softener, "now")) }},
		{"by an offline device", "device_offline", func(f *fixture) { f.softener.Status = "offline" }},
		{"by a faulty device", "device_fault", func(f *fixture) { f.softener.Status = "fault" }},
	} {
		t.Run(test.name, func(t *testing.T) {
			f := newFixture(t)
			test.prepare(f)
			f.step()
			f.expectOutcome(test.expected, "start_cycle", getStartArgs(f.softener, "now"))
		})
	}
}

func TestCycle_CancelDependsOnTheDeviceOnceItRuns(t *testing.T) {
	for _, test := range []struct {
		deviceType api.DeviceType
		startMode  api.StartMode
		expected   string
	}{{"softener", "now", "acked"}, {"filter", "tonight", "acked"}, {"filter", "now", "cycle_not_cancelable"}} {
		f := newFixture(t)
		f.runCommand("start_cycle", getStartArgs(f.addDevice(test.deviceType), test.startMode))
		f.expectOutcome(test.expected, "cancel_cycle", api.CommandArgs{CycleID: new(getCycle(f).ID)})
	}
}

func TestCycle_FailsAtItsScheduledTimeIfTheValveIsClosed(t *testing.T) {
	f := newFixture(t)
	f.runCommand("start_cycle", getStartArgs(f.softener, "tonight"))
	closeValve(f)
	f.advance(14 * time.Hour)
	expectFailure(f, "valve_closed")
}

func TestCycle_StaysFailedAfterADeviceError(t *testing.T) {
	f := newFixture(t)
	f.runCommand("start_cycle", getStartArgs(f.softener, "now"))
	f.softener.Status = api.DeviceStatusFault
	f.advance(time.Minute)
	f.softener.Status = api.DeviceStatusOk
	f.advance(2 * time.Hour)
	expectFailure(f, "device_error")
}

func TestCycle_Fails30MinutesPastItsEstimatedEnd(t *testing.T) {
	f := newFixture(t)
	f.softener.IsStalled = true
	f.runCommand("start_cycle", getStartArgs(f.softener, "now"))
	f.advance(108 * time.Minute)
	servertest.ExpectEqual(t, api.CycleStateRunning, getCycle(f).State)
	f.advance(5 * time.Second)
	expectFailure(f, "overrun")
}
