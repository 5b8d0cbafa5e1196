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
	f.report(object{"cycles": []object{
		{"id": cycleID, "deviceId": softenerID, "kind": "regeneration", "state": state, "estEndAt": servertest.StartTime.Add(time.Minute)},
	}})
}

func (f *fixture) expectCycleState(expected api.CycleState) {
	f.t.Helper()
	servertest.ExpectEqual(f.t, expected, f.getState().ReportedState.Cycles[0].State)
}

func TestCycle_OfASilentHubFailsThirtyMinutesPastItsEnd(t *testing.T) {
	f := startHome(t)
	f.reportCycle("running")

	f.Advance(31*time.Minute - time.Second)
	f.expectCycleState("running")
	f.Advance(time.Second)
	f.expectCycleState("failed")
	f.expectAlerts("cycle_failed active", "device_offline active")
}

func TestCycle_StaysFailed(t *testing.T) {
	f := startHome(t)
	f.reportCycle("running")
	f.Advance(31 * time.Minute)

	f.reportCycle("done")

	f.expectCycleState("failed")
}

func TestCycle_ThatFinishesDoesNotOverrun(t *testing.T) {
	f := startHome(t)
	f.reportCycle("running")

	f.reportCycle("done")
	f.advanceOnline(32 * time.Minute)

	f.expectEvents()
}

func TestCycle_FailsOnceWhenTheHubAlsoReportsTheOverrun(t *testing.T) {
	f := startHome(t)
	f.reportCycle("running")
	f.advanceOnline(31 * time.Minute)

	f.reportEvent(object{"id": uuid.New(), "type": "cycle_failed", "deviceId": softenerID, "payload": object{"cycleId": cycleID}})

	f.expectEvents("cycle_failed")
}

func TestCycle_FailureClearsOnAcknowledgement(t *testing.T) {
	f := startHome(t)
	f.reportEvent(object{"type": "cycle_failed", "deviceId": softenerID})

	f.acknowledgeFirstAlert()

	f.expectAlerts()
}
