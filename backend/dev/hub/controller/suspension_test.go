package controller_test

import (
	"testing"
	"time"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func pauseLimits(f *fixture, minutes int) {
	f.runCommand("pause_flow_limits", api.CommandArgs{DurationMinutes: &minutes})
}

func setIrrigation(f *fixture, weekday time.Weekday, startTime string, minutes int) {
	schedule := api.IrrigationSchedule{{Weekdays: []int{int(weekday)}, StartTime: startTime, DurationMinutes: minutes}}
	f.runCommand("update_settings", api.CommandArgs{IrrigationSchedule: &schedule})
}

func TestPause_SuspendsTheFlowRulesUntilItEnds(t *testing.T) {
	f := newFixture(t)
	pauseLimits(f, 120)
	f.applyFlow(21, 2*time.Hour)
	f.expectPosition("open")
	f.advance(time.Minute)
	f.expectPosition("closed")
}

func TestPause_EndsWithADurationOfZero(t *testing.T) {
	f := newFixture(t)
	pauseLimits(f, 120)
	pauseLimits(f, 0)
	f.applyFlow(21, 65*time.Second)
	f.expectPosition("closed")
}

func TestPause_EndsWhenAwayModeIsTurnedOn(t *testing.T) {
	f := newFixture(t)
	pauseLimits(f, 120)
	f.runCommand("update_settings", api.CommandArgs{AwayMode: new(true)})
	servertest.ExpectEqual(t, nil, f.ReportState().FlowLimits.PausedUntil)
}

func TestPause_MarksItsUsageMinutes(t *testing.T) {
	f := newFixture(t)
	pauseLimits(f, 2)
	f.advance(3 * time.Minute)
	var actual []bool
	for _, minute := range f.Queue.Usage {
		actual = append(actual, minute.LimitsPaused != nil)
	}
	servertest.ExpectEqual(t, []bool{true, true, false}, actual)
}

func TestPause_KeepsItsLengthWhenTheClockIsSet(t *testing.T) {
	f := newFixture(t)
	pauseLimits(f, 60)
	f.ClockOffset = 5 * time.Hour
	f.advance(10 * time.Minute)
	state := f.ReportState()
	servertest.ExpectEqual(t, 50*time.Minute, state.FlowLimits.PausedUntil.Sub(state.TS))
}

func TestIrrigation_RunsPastMidnightInTheHubsZone(t *testing.T) {
	mondayAt2330InKolkata := time.Date(2026, 6, 1, 18, 0, 0, 0, time.UTC)
	f := newFixtureAt(t, mondayAt2330InKolkata, "Asia/Kolkata")
	setIrrigation(f, time.Monday, "23:30", 150)
	f.applyFlow(21, 149*time.Minute)
	f.expectPosition("open")
	servertest.ExpectEqual(t, mondayAt2330InKolkata.Add(150*time.Minute), *f.ReportState().FlowLimits.IrrigationUntil)
	f.advance(2 * time.Minute)
	f.expectPosition("closed")
}

func TestIrrigation_DoesNotApplyOnOtherWeekdays(t *testing.T) {
	f := newFixture(t)
	setIrrigation(f, time.Tuesday, "12:00", 60)
	f.applyFlow(21, 65*time.Second)
	f.expectPosition("closed")
}

func TestIrrigation_DoesNotSuspendLeakDetectors(t *testing.T) {
	f := newFixture(t)
	setIrrigation(f, time.Monday, "12:00", 60)
	f.setWet(true)
	f.expectPosition("closed")
}
