package controller_test

import (
	"testing"
	"time"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func TestHighFlow_ClosesAfterTwelveSamplesAboveTheLimit(t *testing.T) {
	f := newFixture(t)
	f.applyFlow(10.1, 55*time.Second)
	f.expectEvents()
	f.advance(10 * time.Second)
	f.expectEvents("high_flow", "valve_closed")
}

func TestHighFlow_AllowsFlowAtTheLimit(t *testing.T) {
	f := newFixture(t)
	f.applyFlow(10, 10*time.Minute)
	f.expectEvents()
}

func TestHighFlow_CountsOnlyConsecutiveSamples(t *testing.T) {
	f := newFixture(t)
	f.applyFlow(15, 55*time.Second)
	f.applyFlow(9, 5*time.Second)
	f.applyFlow(15, 55*time.Second)
	f.expectEvents()
}

func TestLongFlow_WarnsAt80PercentOfTheLimit(t *testing.T) {
	f := newFixture(t)
	f.applyFlow(0.05, 48*time.Minute)
	f.expectEvents()
	f.advance(10 * time.Minute)
	f.expectEvents("long_flow_warning")
	servertest.ExpectEqual(t, startTime.Add(time.Hour+5*time.Second), *f.Queue.Events[0].Payload.ShutoffAt)
}

func TestLongFlow_ClosesPastTheLimit(t *testing.T) {
	f := newFixture(t)
	f.applyFlow(0.05, time.Hour)
	f.expectPosition("open")
	f.advance(10 * time.Second)
	f.expectEvents("long_flow_warning", "long_flow", "valve_closed")
}

func TestLongFlow_RestartsAfterOneSampleBelowTheThreshold(t *testing.T) {
	f := newFixture(t)
	f.applyFlow(2, 40*time.Minute)
	f.applyFlow(0.04, 5*time.Second)
	f.applyFlow(2, 40*time.Minute)
	f.expectEvents()
}

func TestLongFlow_ResetFlowTimerAllowsAnotherFullDuration(t *testing.T) {
	f := newFixture(t)
	f.applyFlow(2, 50*time.Minute)
	f.runCommand("reset_flow_timer", api.CommandArgs{})
	f.advance(59 * time.Minute)
	f.expectPosition("open")
	f.advance(2 * time.Minute)
	f.expectEvents("long_flow_warning", "long_flow_warning", "long_flow", "valve_closed")
}

func TestLongFlow_AwayModeUsesTheLowerOfTheLimitAnd15Minutes(t *testing.T) {
	for limit, expected := range map[int]int{60: 15, 10: 10} {
		f := newFixture(t)
		f.runCommand("update_settings", api.CommandArgs{AwayMode: new(true), MaxDurationMin: &limit})
		f.applyFlow(1, time.Hour)
		actual := f.listEvents("long_flow")[0].TS.Sub(startTime).Minutes()
		servertest.ExpectEqual(t, expected, int(actual))
	}
}

func TestFlowRules_DoNothingWithProtectModeOff(t *testing.T) {
	f := newFixture(t)
	f.Settings.ProtectMode = false
	f.applyFlow(25, 5*time.Hour)
	f.expectEvents()
}

func TestMeter_RecordsEveryCompletedMinute(t *testing.T) {
	f := newFixture(t)
	f.applyFlow(6, 30*time.Second)
	f.applyFlow(0, 2*time.Minute)
	expected := []api.UsageMinute{
		{MinuteStart: startTime, Gallons: 3, PeakGpm: 6},
		{MinuteStart: startTime.Add(time.Minute)},
	}
	servertest.ExpectEqual(t, expected, f.Queue.Usage)
}
