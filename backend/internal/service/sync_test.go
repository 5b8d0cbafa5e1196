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
		go func() { responses <- f.Hub.WithReplica(replica).Get(path) }()
	}
	isEveryPollWaiting := func() bool {
		stat := replica.Pool.Stat()
		return stat.AcquireCount() >= expectedAcquireCount && stat.AcquiredConns() == 0
	}
	for !isEveryPollWaiting() {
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
	home := startHome(t)
	access := servertest.Decode[api.LocalAccess](home.Owner.Get(home.GetPath("/local-access")))

	expected := []api.HubMember{
		{MemberID: access.MemberID, UserID: home.Owner.ID, Role: "owner", SigningKey: access.SigningKey},
	}
	servertest.ExpectEqual(t, expected, home.syncHub().Config.Members)
}

func TestSync_ReturnsAtOnceForAnotherVersion(t *testing.T) {
	home := startHome(t)
	expected := home.syncHub()

	actual := servertest.Decode[api.HubSync](
		home.Hub.Get(fmt.Sprintf("/hub/sync?afterVersion=%d", expected.SyncVersion+1)),
	)

	servertest.ExpectEqual(t, expected, actual)
}

func TestSync_IsWokenByACommandOnAnotherReplica(t *testing.T) {
	home := startRemoteHome(t)
	responses := home.startLongPolls(home.StartReplica(), 1)

	command := home.createCommand(buildCloseCommand())

	servertest.ExpectEqual(t, command.ID, servertest.Decode[api.HubSync](receiveValue(t, responses)).Commands[0].ID)
}

func TestSync_IsWokenByALeakAlert(t *testing.T) {
	home := startHome(t)
	responses := home.startLongPolls(home.Server, 1)

	home.reportTelemetry(buildLeak(kitchenID))

	servertest.ExpectEqual(t, true, servertest.Decode[api.HubSync](receiveValue(t, responses)).Config.LeakAlertActive)
}

func TestSync_ReportsThatTheLeakAlertCleared(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(buildLeak(kitchenID))
	responses := home.startLongPolls(home.Server, 1)

	home.reportDry("open")

	servertest.ExpectEqual(t, false, servertest.Decode[api.HubSync](receiveValue(t, responses)).Config.LeakAlertActive)
}

func TestSync_HoldsNoDatabaseConnection(t *testing.T) {
	home := startHome(t)
	pollCount := int(home.Pool.Config().MaxConns) + 1
	responses := home.startLongPolls(home.Server, pollCount)

	home.updateHub(object{"timezone": "Asia/Tokyo"})

	for range pollCount {
		servertest.ExpectEqual(
			t,
			"Asia/Tokyo",
			servertest.Decode[api.HubSync](receiveValue(t, responses)).Config.Timezone,
		)
	}
}

func TestSync_SeesAnUnannouncedChangeAfterTheListenerReconnects(t *testing.T) {
	home := startHome(t)
	responses := home.startLongPolls(home.Server, 1)

	home.Pool.Reset()
	home.terminateConnections("UPDATE hubs SET sync_version = 1000")

	servertest.ExpectEqual(t, 1000, servertest.Decode[api.HubSync](receiveValue(t, responses)).SyncVersion)
}

func TestSync_IsReleasedAtShutdown(t *testing.T) {
	home := startHome(t)
	responses := home.startLongPolls(home.Server, 1)

	restarted := make(chan struct{})
	go func() {
		home.Restart()
		close(restarted)
	}()

	receiveValue(t, responses).ExpectStatus(http.StatusOK)
	receiveValue(t, restarted)
}

func TestSync_AsksForTheHighRateWhileAMemberPolls(t *testing.T) {
	home := startRemoteHome(t)

	home.getState()
	servertest.ExpectEqual(t, 60, home.syncHub().HighRateTelemetrySeconds)
	home.AdvanceClock(time.Minute)
	servertest.ExpectEqual(t, 0, home.syncHub().HighRateTelemetrySeconds)
}

func TestSync_KeepsTheNormalRateWithRemoteAccessOff(t *testing.T) {
	home := startHome(t)

	home.getState()

	servertest.ExpectEqual(t, 0, home.syncHub().HighRateTelemetrySeconds)
}

func TestSync_DoesNotWaitForACommandThatTelemetryHasLocked(t *testing.T) {
	home := startRemoteHome(t)
	home.createCommand(buildCloseCommand())
	transaction, err := home.Pool.Begin(t.Context())
	requireNoError(t, err)
	_, err = transaction.Exec(t.Context(), "SELECT FROM commands FOR UPDATE")
	requireNoError(t, err)
	defer func() { requireNoError(t, transaction.Rollback(t.Context())) }()

	servertest.ExpectEqual(t, 1, len(home.syncHub().Commands))
}
