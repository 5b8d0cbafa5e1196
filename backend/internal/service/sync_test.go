package service_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func (f *fixture) syncHub() api.HubSync {
	f.t.Helper()
	return servertest.Decode[api.HubSync](f.Hub.Get("/hub/sync"))
}

// startLongPolls opens pollCount long polls on replica, and returns once each has read the version.
func (f *fixture) startLongPolls(replica *servertest.Server, pollCount int) <-chan servertest.Response {
	f.t.Helper()
	path := fmt.Sprintf("/hub/sync?afterVersion=%d", f.syncHub().SyncVersion)
	responses := make(chan servertest.Response, pollCount)
	// A long poll acquires a connection for its token and another for the version.
	expectedAcquireCount := replica.Pool.Stat().AcquireCount() + int64(2*pollCount)
	for range pollCount {
		go func() { responses <- f.Hub.Via(replica).Get(path) }()
	}
	for stat := replica.Pool.Stat(); stat.AcquireCount() < expectedAcquireCount || stat.AcquiredConns() > 0; stat = replica.Pool.Stat() {
		if len(responses) > 0 {
			f.t.Fatalf("expected the long poll to wait, actual response %s", (<-responses).Body)
		}
		time.Sleep(time.Millisecond)
	}
	return responses
}

// terminateConnections runs statements, then drops every other connection to the test's database.
func (f *fixture) terminateConnections(statements ...string) {
	connection, err := pgx.Connect(f.t.Context(), f.DatabaseURL)
	if err != nil {
		f.t.Errorf("connect: %v", err)
		return
	}
	defer connection.Close(f.t.Context())
	for _, statement := range append(statements, `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
		WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`) {
		if _, err := connection.Exec(f.t.Context(), statement); err != nil {
			f.t.Errorf("%s: %v", statement, err)
		}
	}
}

func TestSync_ReturnsTheKeysOfTheMembers(t *testing.T) {
	f := startHome(t)
	access := servertest.Decode[api.LocalAccess](f.Owner.Get(f.Path("/local-access")))

	expected := []api.HubMember{{MemberID: access.MemberID, UserID: f.Owner.ID, Role: "owner", SigningKey: access.SigningKey}}
	servertest.ExpectEqual(t, expected, f.syncHub().Config.Members)
}

func TestSync_ReturnsAtOnceForAnotherVersion(t *testing.T) {
	f := startHome(t)
	expected := f.syncHub()

	actual := servertest.Decode[api.HubSync](f.Hub.Get(fmt.Sprintf("/hub/sync?afterVersion=%d", expected.SyncVersion+1)))

	servertest.ExpectEqual(t, expected, actual)
}

func TestSync_IsWokenByACommandOnAnotherReplica(t *testing.T) {
	f := startRemoteHome(t)
	responses := f.startLongPolls(f.StartReplica(), 1)

	command := f.createCommand(buildCloseCommand())

	servertest.ExpectEqual(t, command.ID, servertest.Decode[api.HubSync](receive(t, responses)).Commands[0].ID)
}

func TestSync_IsWokenByALeakAlert(t *testing.T) {
	f := startHome(t)
	responses := f.startLongPolls(f.Server, 1)

	f.report(buildLeak(kitchenID))

	servertest.ExpectEqual(t, true, servertest.Decode[api.HubSync](receive(t, responses)).Config.LeakAlertActive)
}

func TestSync_ReportsThatTheLeakAlertCleared(t *testing.T) {
	f := startHome(t)
	f.report(buildLeak(kitchenID))
	responses := f.startLongPolls(f.Server, 1)

	f.reportDry("open")

	servertest.ExpectEqual(t, false, servertest.Decode[api.HubSync](receive(t, responses)).Config.LeakAlertActive)
}

func TestSync_HoldsNoDatabaseConnection(t *testing.T) {
	f := startHome(t)
	pollCount := int(f.Pool.Config().MaxConns) + 1
	responses := f.startLongPolls(f.Server, pollCount)

	f.updateHub(object{"timezone": "Asia/Tokyo"})

	for range pollCount {
		servertest.ExpectEqual(t, "Asia/Tokyo", servertest.Decode[api.HubSync](receive(t, responses)).Config.Timezone)
	}
}

func TestSync_SeesAnUnannouncedChangeAfterTheListenerReconnects(t *testing.T) {
	f := startHome(t)
	responses := f.startLongPolls(f.Server, 1)

	f.Pool.Reset()
	f.terminateConnections("UPDATE hubs SET sync_version = 1000")

	servertest.ExpectEqual(t, 1000, servertest.Decode[api.HubSync](receive(t, responses)).SyncVersion)
}

func TestSync_IsReleasedAtShutdown(t *testing.T) {
	f := startHome(t)
	responses := f.startLongPolls(f.Server, 1)

	restarted := make(chan struct{})
	go func() {
		f.Restart()
		close(restarted)
	}()

	receive(t, responses).ExpectStatus(http.StatusOK)
	receive(t, restarted)
}

func TestSync_AsksForTheHighRateWhileAMemberPolls(t *testing.T) {
	f := startRemoteHome(t)

	f.getState()
	servertest.ExpectEqual(t, 60, f.syncHub().HighRateTelemetrySeconds)
	f.Advance(time.Minute)
	servertest.ExpectEqual(t, 0, f.syncHub().HighRateTelemetrySeconds)
}

func TestSync_KeepsTheNormalRateWithRemoteAccessOff(t *testing.T) {
	f := startHome(t)

	f.getState()

	servertest.ExpectEqual(t, 0, f.syncHub().HighRateTelemetrySeconds)
}

func TestSync_DoesNotWaitForACommandThatTelemetryHasLocked(t *testing.T) {
	f := startRemoteHome(t)
	f.createCommand(buildCloseCommand())
	transaction, err := f.Pool.Begin(t.Context())
	requireNoError(t, err)
	_, err = transaction.Exec(t.Context(), "SELECT FROM commands FOR UPDATE")
	requireNoError(t, err)
	defer func() { requireNoError(t, transaction.Rollback(t.Context())) }()

	servertest.ExpectEqual(t, 1, len(f.syncHub().Commands))
}
