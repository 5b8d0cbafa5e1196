package controller_test

import (
	"testing"
	"time"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func TestLeakRule_ClosesTheValve(t *testing.T) {
	f := newFixture(t)
	f.setWet(true)
	f.expectEvents("leak_detected", "valve_closed")
	valve := f.ReportState().Valve
	servertest.ExpectEqual(
		t,
		[]any{api.ValvePositionClosed, api.CloseReasonLeakDetected, f.detector.ID},
		[]any{valve.Position, *valve.CloseReason, *valve.CloseDeviceID},
	)
}

func TestLeakRule_SavesTheLast30MinutesOfFlow(t *testing.T) {
	f := newFixture(t)
	f.applyFlow(2, 40*time.Minute)
	f.setWet(true)
	snapshot := f.Queue.Snapshots[0]
	servertest.ExpectEqual(t, snapshot.ID, *f.Queue.Events[0].Payload.SnapshotID)
	servertest.ExpectEqual(t, 360, len(snapshot.Upload.Samples))
	servertest.ExpectEqual(t, api.FlowSample{T: snapshot.Upload.TriggeredAt, Gpm: 2}, snapshot.Upload.Samples[359])
}

func TestLeakRule_OnlyReportsWithProtectModeOff(t *testing.T) {
	f := newFixture(t)
	f.Settings.ProtectMode = false
	f.setWet(true)
	f.expectEvents("leak_detected")
	servertest.ExpectEqual(t, false, *f.Queue.Events[0].Payload.ClosesValve)
}

func TestLeakRule_ClosesWhenProtectModeIsTurnedOnDuringALeak(t *testing.T) {
	f := newFixture(t)
	f.Settings.ProtectMode = false
	f.setWet(true)
	f.runCommand("update_settings", api.CommandArgs{ProtectMode: new(true)})
	f.advance(5 * time.Second)
	f.expectPosition("closed")
}

func TestLeakRule_NeverReopensByItself(t *testing.T) {
	f := newFixture(t)
	f.setWet(true)
	f.setWet(false)
	f.advance(48 * time.Hour)
	f.expectPosition("closed")
}

func TestLeakRule_RefusesToOpenPastAWetDetector(t *testing.T) {
	f := newFixture(t)
	f.setWet(true)
	f.expectOutcome("detector_wet", "open_valve", f.getOpenArgs())
}

func TestLeakRule_TreatsAnOfflineDetectorAsStillWet(t *testing.T) {
	f := newFixture(t)
	f.setWet(true)
	f.detector.Status = api.DeviceStatusOffline
	f.setWet(false)
	f.expectOutcome("detector_wet", "open_valve", f.getOpenArgs())
}

func openIgnoringAlarm(f *fixture) {
	f.runCommand("open_valve", api.CommandArgs{CloseCount: new(f.Valve.CloseCount), IgnoreLeakAlarm: new(true)})
}

func TestLeakRule_IgnoresADetectorFor24Hours(t *testing.T) {
	f := newFixture(t)
	f.setWet(true)
	openIgnoringAlarm(f)
	servertest.ExpectEqual(t, f.now.Add(24*time.Hour), *f.ReportState().Devices[1].AlarmIgnoredUntil)
	f.advance(24*time.Hour - 5*time.Second)
	f.expectPosition("open")
	f.advance(10 * time.Second)
	f.expectPosition("closed")
}

func TestLeakRule_ClosesForAnotherDetectorWhileOneIsIgnored(t *testing.T) {
	f := newFixture(t)
	otherDetector := f.addDevice(api.DeviceTypeLeakDetector)
	f.setWet(true)
	openIgnoringAlarm(f)
	f.advance(time.Minute)
	otherDetector.IsWet = true
	f.advance(5 * time.Second)
	f.expectPosition("closed")
}
