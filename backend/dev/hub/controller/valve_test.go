package controller_test

import (
	"testing"
	"time"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func closeValve(f *fixture) {
	f.runCommand("close_valve", api.CommandArgs{})
}

func TestValve_IsMovingUntilTheTravelEnds(t *testing.T) {
	f := newFixture(t)
	f.valve.TravelSeconds = 20
	closeValve(f)
	f.advance(15 * time.Second)
	f.expectPosition("moving")
	f.advance(5 * time.Second)
	f.expectPosition("closed")
}

func TestValve_StopsTheWater(t *testing.T) {
	f := newFixture(t)
	closeValve(f)
	f.applyFlow(3, 5*time.Second)
	servertest.ExpectEqual(t, 0, f.ReportState().FlowGpm)
}

func TestValve_RecordsWhoMovedIt(t *testing.T) {
	f := newFixture(t)
	closeValve(f)
	f.advance(5 * time.Second)
	servertest.ExpectEqual(
		t,
		api.EventPayload{UserID: &ownerID, Reason: new(api.CloseReasonManual)},
		*f.Queue.Events[0].Payload,
	)
}

func TestValve_ReportsAFailedShutoffOnce(t *testing.T) {
	f := newFixture(t)
	f.valve.IsStalled = true
	f.setWet(true)
	f.advance(time.Hour)
	f.expectPosition("fault")
	f.expectEvents("leak_detected", "shutoff_failed")
}

func TestValve_RetriesAfterAFailedShutoff(t *testing.T) {
	f := newFixture(t)
	f.valve.Status = api.DeviceStatusOffline
	f.setWet(true)
	f.advance(time.Hour)
	f.valve.Status = api.DeviceStatusOk
	f.advance(5 * time.Second)
	f.expectEvents("leak_detected", "shutoff_failed", "valve_closed")
}

func TestValve_IsNotClosedUntilEveryValveIs(t *testing.T) {
	f := newFixture(t)
	stalledValve := f.addDevice(api.DeviceTypeValve)
	stalledValve.IsStalled = true
	closeValve(f)
	f.advance(time.Minute)
	f.expectPosition("fault")
	servertest.ExpectEqual(t, stalledValve.ID, *f.listEvents("shutoff_failed")[0].DeviceID)
}

func TestValve_IsNotClosedWhileItIsOffline(t *testing.T) {
	f := newFixture(t)
	closeValve(f)
	f.advance(5 * time.Second)
	f.valve.Status = api.DeviceStatusOffline
	f.advance(5 * time.Second)
	f.expectPosition("fault")
}

func TestValve_RefusesAnOpenFromBeforeTheLastClose(t *testing.T) {
	f := newFixture(t)
	closeValve(f)
	delayedArgs := f.getOpenArgs()
	f.setWet(true)
	f.setWet(false)
	f.expectOutcome("stale_close_count", "open_valve", delayedArgs)
}

func TestValve_KeepsTheShutoffReasonAfterAManualClose(t *testing.T) {
	f := newFixture(t)
	f.applyFlow(20, 2*time.Minute)
	closeValve(f)
	servertest.ExpectEqual(t, api.CloseReasonHighFlow, *f.ReportState().Valve.CloseReason)
}

func TestValve_IsAbsentAfterTheLastOneIsRemoved(t *testing.T) {
	f := newFixture(t)
	f.runCommand("remove_device", api.CommandArgs{DeviceID: &f.valve.ID})
	servertest.ExpectEqual(t, nil, f.ReportState().Valve)
	f.expectOutcome("no_valve", "close_valve", api.CommandArgs{})
}

func TestValve_StaysOpenWhenAStalledCloseWasReverted(t *testing.T) {
	f := newFixture(t)
	f.valve.IsStalled = true
	closeValve(f)
	f.runCommand("open_valve", f.getOpenArgs())
	f.valve.IsStalled = false
	f.advance(5 * time.Second)
	f.expectPosition("open")
}
