package service_test

import (
	"maps"
	"net/http"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func (f *fixture) putSnapshot(snapshotID uuid.UUID, fields object) servertest.Response {
	upload := object{"triggeredAt": f.Now(), "samples": []object{{"t": f.Now(), "gpm": 6}}}
	maps.Copy(upload, fields)
	return f.Hub.Put("/hub/snapshots/"+snapshotID.String(), upload)
}

func (f *fixture) getLatestSnapshot() api.Snapshot {
	f.t.Helper()
	return servertest.Decode[api.Snapshot](f.Owner.Get(f.GetPath("/snapshots/latest")))
}

func TestSnapshot_IsServedByAnotherReplica(t *testing.T) {
	home := startHome(t)
	snapshotID := uuid.New()

	home.putSnapshot(snapshotID, object{"reason": "high_flow"}).ExpectStatus(http.StatusNoContent)

	expected := api.Snapshot{
		ID:          snapshotID,
		HubID:       home.Hub.ID,
		TriggeredAt: home.Now(),
		Reason:      new(api.CloseReasonHighFlow),
		Samples:     []api.FlowSample{{T: home.Now(), Gpm: 6}},
	}
	actual := servertest.Decode[api.Snapshot](
		home.Owner.WithReplica(home.StartReplica()).Get(home.GetPath("/snapshots/" + snapshotID.String())),
	)
	servertest.ExpectEqual(t, expected, actual)
}

func TestSnapshot_LatestIsTheLastTriggered(t *testing.T) {
	home := startHome(t)
	latestID := uuid.New()
	home.putSnapshot(latestID, nil).ExpectStatus(http.StatusNoContent)
	home.AdvanceClock(time.Minute)

	home.putSnapshot(uuid.New(), object{"triggeredAt": home.Now().Add(-time.Hour)}).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, latestID, home.getLatestSnapshot().ID)
}

func TestSnapshot_IsNotChangedByARepeat(t *testing.T) {
	home := startHome(t)
	snapshotID := uuid.New()
	home.putSnapshot(snapshotID, nil).ExpectStatus(http.StatusNoContent)

	home.putSnapshot(snapshotID, object{"samples": []object{}}).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, 1, len(home.getLatestSnapshot().Samples))
}

func TestSnapshot_HonorsItsETag(t *testing.T) {
	home := startHome(t)
	home.putSnapshot(uuid.New(), nil).ExpectStatus(http.StatusNoContent)
	etag := home.Owner.Get(home.GetPath("/snapshots/latest")).Header.Get("ETag")

	home.Owner.WithHeader("If-None-Match", etag).Get(home.GetPath("/snapshots/latest")).
		ExpectStatus(http.StatusNotModified)
}

func TestSnapshot_IsNotServedThroughAnotherHome(t *testing.T) {
	home := startHome(t)
	snapshotID := uuid.New()
	home.putSnapshot(snapshotID, nil).ExpectStatus(http.StatusNoContent)
	otherHome := home.RegisterUser("other-user@example.com").ClaimHub(home.ProvisionHub())

	otherHome.Owner.Get(otherHome.GetPath("/snapshots/" + snapshotID.String())).ExpectError(api.ErrorCodeNotFound)
}

func TestSnapshot_RefusesTooManySamples(t *testing.T) {
	home := startHome(t)

	home.putSnapshot(uuid.New(), object{"samples": slices.Repeat([]object{{"t": home.Now(), "gpm": 1}}, 361)}).
		ExpectError(api.ErrorCodeInvalidArgument)
}

func TestSnapshot_DropsASampleOutOfRange(t *testing.T) {
	home := startHome(t)

	samples := []object{{"t": home.Now(), "gpm": 201}, {"t": home.Now(), "gpm": 2}}
	home.putSnapshot(uuid.New(), object{"samples": samples}).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, []api.FlowSample{{T: home.Now(), Gpm: 2}}, home.getLatestSnapshot().Samples)
}

func TestSnapshot_CanBeRetriedAfterTheDirectoryWasUnwritable(t *testing.T) {
	home := startHome(t)
	snapshotID := uuid.New()
	// A file in the directory's place stops every user, including root.
	requireNoError(t, os.Remove(home.SnapshotDirectory))
	requireNoError(t, os.WriteFile(home.SnapshotDirectory, nil, 0o600))
	home.reportTelemetry(buildLeak(kitchenID))
	home.putSnapshot(snapshotID, nil).ExpectError(api.ErrorCodeUnavailable)
	home.expectPushCount(1)

	requireNoError(t, os.Remove(home.SnapshotDirectory))
	home.putSnapshot(snapshotID, nil).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, snapshotID, home.getLatestSnapshot().ID)
}
