package service_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

var cycleID = uuid.MustParse("00000000-0000-4000-8000-0000000000c1")

// reportCycle reports a cycle that overruns 31 minutes after the test's start.
func (f *fixture) reportCycle(state string) {
	f.t.Helper()
	f.reportTelemetry(object{"cycles": []object{
		{
			"id":       cycleID,
			"deviceId": softenerID,
			"kind":     "regeneration",
			"state":    state,
			"estEndAt": servertest.StartTime.Add(time.Minute),
		},
	}})
}

func (f *fixture) expectCycleState(expected api.CycleState) {
	f.t.Helper()
	servertest.ExpectEqual(f.t, expected, f.getState().ReportedState.Cycles[0].State)
}

func TestCycle_OfASilentHubFailsThirtyMinutesPastItsEnd(t *testing.T) {
	home := startHome(t)
	home.reportCycle("running")

	home.AdvanceClock(31*time.Minute - time.Second)
	home.expectCycleState("running")
	home.AdvanceClock(time.Second)
	home.expectCycleState("failed")
	home.expectAlerts("cycle_failed active", "device_offline active")
}

func TestCycle_StaysFailed(t *testing.T) {
	home := startHome(t)
	home.reportCycle("running")
	home.AdvanceClock(31 * time.Minute)

	home.reportCycle("done")

	home.expectCycleState("failed")
}

func TestCycle_ThatFinishesDoesNotOverrun(t *testing.T) {
	home := startHome(t)
	home.reportCycle("running")

	home.reportCycle("done")
	home.advanceOnline(32 * time.Minute)

	home.expectEvents()
}

func TestCycle_FailsOnceWhenTheHubAlsoReportsTheOverrun(t *testing.T) {
	home := startHome(t)
	home.reportCycle("running")
	home.advanceOnline(31 * time.Minute)

	home.reportEvent(object{
		"id": uuid.New(), "type": "cycle_failed", "deviceId": softenerID, "payload": object{"cycleId": cycleID},
	})

	home.expectEvents("cycle_failed")
}

func TestCycle_FailureClearsOnAcknowledgement(t *testing.T) {
	home := startHome(t)
	home.reportEvent(object{"type": "cycle_failed", "deviceId": softenerID})

	home.acknowledgeFirstAlert()

	home.expectAlerts()
}
