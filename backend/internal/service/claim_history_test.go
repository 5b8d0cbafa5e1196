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
	f.Owner.Delete(f.Path("")).ExpectStatus(http.StatusNoContent)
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
	f.Owner.Get(f.Path("/snapshots/latest")).ExpectError(api.ErrorCodeNotFound)
}

func TestClaimHistory_IsErasedAtRelease(t *testing.T) {
	f := startHome(t)
	f.report(f.buildHistory())
	f.putSnapshot(uuid.New(), nil).ExpectStatus(http.StatusNoContent)

	f.releaseHub()
	f.claimAsNextOwner()

	f.expectNoHistory()
}

func TestClaimHistory_LosesItsSnapshotFilesAtRelease(t *testing.T) {
	f := startHome(t)
	f.putSnapshot(uuid.New(), nil).ExpectStatus(http.StatusNoContent)

	f.releaseHub()
	f.DrainOutbox()

	files, err := os.ReadDir(f.SnapshotDirectory)
	if err != nil || len(files) > 0 {
		t.Errorf("expected no files, actual %v, error %v", files, err)
	}
}

func TestClaimHistory_KeepsTheDevicesAtRelease(t *testing.T) {
	f := startHome(t)

	f.releaseHub()
	f.claimAsNextOwner()

	servertest.ExpectEqual(t, 3, len(f.getState().ReportedState.Devices))
}

func TestClaimHistory_IsNotStoredWhileUnclaimed(t *testing.T) {
	f := startHome(t)
	f.releaseHub()

	f.report(f.buildHistory())
	f.putSnapshot(uuid.New(), nil).ExpectStatus(http.StatusNoContent)
	f.claimAsNextOwner()

	f.expectNoHistory()
}

func TestClaimHistory_IsDiscardedWhenQueuedUnderAnEarlierClaim(t *testing.T) {
	f := startHome(t)
	history := f.buildHistory()
	history["claimId"] = f.syncHub().Config.ClaimID
	f.releaseHub()
	f.claimAsNextOwner()

	f.report(history)
	f.putSnapshot(uuid.New(), object{"claimId": history["claimId"]}).ExpectStatus(http.StatusNoContent)

	f.expectNoHistory()
}

func TestClaimHistory_IsStoredUnderTheCurrentClaim(t *testing.T) {
	f := startHome(t)
	history := f.buildHistory()
	history["claimId"] = f.syncHub().Config.ClaimID

	f.report(history)

	f.expectEvents("leak_detected")
}

func TestClaimHistory_KeepsTheLimitsButNotAwayModeOrIrrigationAtRelease(t *testing.T) {
	f := startHome(t)
	f.report(object{"settings": object{
		"awayMode":           true,
		"maxFlowGpm":         5,
		"maxDurationMin":     30,
		"nightlyCycleTime":   "03:00",
		"hardnessGrains":     20,
		"irrigationSchedule": []object{{"weekdays": []int{1}, "startTime": "06:00", "durationMinutes": 30}},
	}})
	expected := f.getState().ReportedState.Settings
	expected.AwayMode, expected.IrrigationSchedule = false, api.IrrigationSchedule{}

	f.releaseHub()
	f.claimAsNextOwner()

	servertest.ExpectEqual(t, expected, f.getState().ReportedState.Settings)
}

func TestClaimHistory_IgnoresTheFlowOfAHubThatSentMinutesWhileUnclaimed(t *testing.T) {
	f := startHome(t)
	f.releaseHub()
	f.report(f.buildHistory())
	f.claimAsNextOwner()

	f.report(object{"flowGpm": 3})

	servertest.ExpectEqual(t, 0, f.getState().TodayGallons)
}
