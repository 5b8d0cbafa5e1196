package service_test

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func (f *fixture) buildHistory() object {
	history := buildLeak(kitchenID)
	history["usage"] = buildMinutes(f.Now().Add(-time.Minute), 1, 7)
	return history
}

func (f *fixture) releaseHub() {
	f.t.Helper()
	f.Owner.Delete(f.GetPath("")).ExpectStatus(http.StatusNoContent)
}

func (f *fixture) claimAsNextOwner() {
	f.t.Helper()
	f.Home = f.RegisterUser("next-owner@example.com").ClaimHub(f.Hub)
}

func (f *fixture) expectNoHistory() {
	f.t.Helper()
	f.expectEvents()
	f.expectAlerts()
	servertest.ExpectEqual(f.t, 0, f.getState().TodayGallons)
	f.Owner.Get(f.GetPath("/snapshots/latest")).ExpectError(api.ErrorCodeNotFound)
}

func TestClaimHistory_IsErasedAtRelease(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(home.buildHistory())
	home.putSnapshot(uuid.New(), nil).ExpectStatus(http.StatusNoContent)

	home.releaseHub()
	home.claimAsNextOwner()

	home.expectNoHistory()
}

func TestClaimHistory_LosesItsSnapshotFilesAtRelease(t *testing.T) {
	home := startHome(t)
	home.putSnapshot(uuid.New(), nil).ExpectStatus(http.StatusNoContent)

	home.releaseHub()
	home.DrainOutbox()

	files, err := os.ReadDir(home.SnapshotDirectory)
	if err != nil || len(files) > 0 {
		t.Errorf("expected no files, actual %v, error %v", files, err)
	}
}

func TestClaimHistory_KeepsTheDevicesAtRelease(t *testing.T) {
	home := startHome(t)

	home.releaseHub()
	home.claimAsNextOwner()

	servertest.ExpectEqual(t, 3, len(home.getState().ReportedState.Devices))
}

func TestClaimHistory_IsNotStoredWhileUnclaimed(t *testing.T) {
	home := startHome(t)
	home.releaseHub()

	home.reportTelemetry(home.buildHistory())
	home.putSnapshot(uuid.New(), nil).ExpectStatus(http.StatusNoContent)
	home.claimAsNextOwner()

	home.expectNoHistory()
}

func TestClaimHistory_IsDiscardedWhenQueuedUnderAnEarlierClaim(t *testing.T) {
	home := startHome(t)
	history := home.buildHistory()
	history["claimId"] = home.syncHub().Config.ClaimID
	home.releaseHub()
	home.claimAsNextOwner()

	home.reportTelemetry(history)
	home.putSnapshot(uuid.New(), object{"claimId": history["claimId"]}).ExpectStatus(http.StatusNoContent)

	home.expectNoHistory()
}

func TestClaimHistory_IsStoredUnderTheCurrentClaim(t *testing.T) {
	home := startHome(t)
	history := home.buildHistory()
	history["claimId"] = home.syncHub().Config.ClaimID

	home.reportTelemetry(history)

	home.expectEvents("leak_detected")
}

func TestClaimHistory_KeepsTheLimitsButNotAwayModeOrIrrigationAtRelease(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(object{"settings": object{
		"awayMode":           true,
		"maxFlowGpm":         5,
		"maxDurationMin":     30,
		"nightlyCycleTime":   "03:00",
		"hardnessGrains":     20,
		"irrigationSchedule": []object{{"weekdays": []int{1}, "startTime": "06:00", "durationMinutes": 30}},
	}})
	expected := home.getState().ReportedState.Settings
	expected.AwayMode, expected.IrrigationSchedule = false, api.IrrigationSchedule{}

	home.releaseHub()
	home.claimAsNextOwner()

	servertest.ExpectEqual(t, expected, home.getState().ReportedState.Settings)
}

func TestClaimHistory_IgnoresTheFlowOfAHubThatSentMinutesWhileUnclaimed(t *testing.T) {
	home := startHome(t)
	home.releaseHub()
	home.reportTelemetry(home.buildHistory())
	home.claimAsNextOwner()

	home.reportTelemetry(object{"flowGpm": 3})

	servertest.ExpectEqual(t, 0, home.getState().TodayGallons)
}
