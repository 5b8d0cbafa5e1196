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
	return servertest.Decode[api.Snapshot](f.Owner.Get(f.Path("/snapshots/latest")))
}

func TestSnapshot_IsServedByAnotherReplica(t *testing.T) {
	f := startHome(t)
	snapshotID := uuid.New()

	f.putSnapshot(snapshotID, object{"reason": "high_flow"}).ExpectStatus(http.StatusNoContent)

	expected := api.Snapshot{
		ID: snapshotID, HubID: f.Hub.ID, TriggeredAt: f.Now(), Reason: new(api.CloseReasonHighFlow), Samples: []api.FlowSample{{T: f.Now(), Gpm: 6}},
	}
	actual := servertest.Decode[api.Snapshot](f.Owner.Via(f.StartReplica()).Get(f.Path("/snapshots/" + snapshotID.String())))
	servertest.ExpectEqual(t, expected, actual)
}

func TestSnapshot_LatestIsTheLastTriggered(t *testing.T) {
	f := startHome(t)
	latestID := uuid.New()
	f.putSnapshot(latestID, nil).ExpectStatus(http.StatusNoContent)
	f.Advance(time.Minute)

	f.putSnapshot(uuid.New(), object{"triggeredAt": f.Now().Add(-time.Hour)}).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, latestID, f.getLatestSnapshot().ID)
}

func TestSnapshot_IsNotChangedByARepeat(t *testing.T) {
	f := startHome(t)
	snapshotID := uuid.New()
	f.putSnapshot(snapshotID, nil).ExpectStatus(http.StatusNoContent)

	f.putSnapshot(snapshotID, object{"samples": []object{}}).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, 1, len(f.getLatestSnapshot().Samples))
}

func TestSnapshot_HonorsItsETag(t *testing.T) {
	f := startHome(t)
	f.putSnapshot(uuid.New(), nil).ExpectStatus(http.StatusNoContent)
	etag := f.Owner.Get(f.Path("/snapshots/latest")).Header.Get("ETag")

	f.Owner.WithHeader("If-None-Match", etag).Get(f.Path("/snapshots/latest")).ExpectStatus(http.StatusNotModified)
}

func TestSnapshot_IsNotServedThroughAnotherHome(t *testing.T) {
	f := startHome(t)
	snapshotID := uuid.New()
	f.putSnapshot(snapshotID, nil).ExpectStatus(http.StatusNoContent)
	otherHome := f.RegisterUser("stranger@example.com").ClaimHub(f.ProvisionHub())

	otherHome.Owner.Get(otherHome.Path("/snapshots/" + snapshotID.String())).ExpectError(api.ErrorCodeNotFound)
}

func TestSnapshot_RefusesTooManySamples(t *testing.T) {
	f := startHome(t)

	f.putSnapshot(uuid.New(), object{"samples": slices.Repeat([]object{{"t": f.Now(), "gpm": 1}}, 361)}).ExpectError(api.ErrorCodeInvalidArgument)
}

func TestSnapshot_DropsASampleOutOfRange(t *testing.T) {
	f := startHome(t)

	f.putSnapshot(uuid.New(), object{"samples": []object{{"t": f.Now(), "gpm": 201}, {"t": f.Now(), "gpm": 2}}}).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, []api.FlowSample{{T: f.Now(), Gpm: 2}}, f.getLatestSnapshot().Samples)
}

func TestSnapshot_CanBeRetriedAfterTheDirectoryWasUnwritable(t *testing.T) {
	f := startHome(t)
	snapshotID := uuid.New()
	// A file in the directory's place stops every user, including root.
	requireNoError(t, os.Remove(f.SnapshotDirectory))
	requireNoError(t, os.WriteFile(f.SnapshotDirectory, nil, 0o600))
	f.report(buildLeak(kitchenID))
	f.putSnapshot(snapshotID, nil).ExpectError(api.ErrorCodeUnavailable)
	f.expectPushCount(1)

	requireNoError(t, os.Remove(f.SnapshotDirectory))
	f.putSnapshot(snapshotID, nil).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, snapshotID, f.getLatestSnapshot().ID)
}
