package handler_test

import (
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
	"mainstay/internal/handler"
	"mainstay/internal/logging"
	"mainstay/internal/service"
)

// startWithLog runs a server that logs at the default level, and returns a function that reads the log.
func startWithLog(t *testing.T) (server *servertest.Server, readLog func() string) {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "log"))
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() { logFile.Close() })
	server = servertest.Start(t, func(dependencies *service.Dependencies, _ *handler.Options) {
		dependencies.Logger = logging.NewLogger(logFile, slog.LevelInfo)
	})
	return server, func() string {
		log, err := os.ReadFile(logFile.Name())
		if err != nil {
			t.Fatal(err)
		}
		return string(log)
	}
}

// setDatabaseReachable makes PostgreSQL drop and refuse, or accept, connections to the server's database.
func setDatabaseReachable(t *testing.T, server *servertest.Server, isReachable bool) {
	config := server.Pool.Config().ConnConfig
	name := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(t.Context(), config)
	if err != nil {
		t.Fatal(err)
	}
	defer connection.Close(t.Context())
	alterSQL := fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", name, isReachable)
	if _, err := connection.Exec(t.Context(), alterSQL); err != nil {
		t.Fatal(err)
	}
	const terminateSQL = "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND NOT $2"
	if _, err := connection.Exec(t.Context(), terminateSQL, name, isReachable); err != nil {
		t.Fatal(err)
	}
}

func TestDatabaseOutage_IsUnavailableAndNotUnauthenticated(t *testing.T) {
	server := servertest.Start(t)
	home := server.CreateHome()

	setDatabaseReachable(t, server, false)

	for _, response := range []servertest.Response{
		home.Owner.Get("/me"),
		home.Hub.Get("/hub/sync"),
		postLogin(server.NewAnonymousClient(), ownerEmail, servertest.Password),
	} {
		response.ExpectError(api.ErrorCodeUnavailable)
		servertest.ExpectEqual(t, "2", response.Header.Get("Retry-After"))
	}
}

func TestDatabaseOutage_FailsReadinessButNotLiveness(t *testing.T) {
	server := servertest.Start(t)

	setDatabaseReachable(t, server, false)
	server.NewAnonymousClient().Get("/readyz").ExpectError(api.ErrorCodeUnavailable)
	server.NewAnonymousClient().Get("/healthz").ExpectStatus(http.StatusOK)

	setDatabaseReachable(t, server, true)
	server.NewAnonymousClient().Get("/readyz").ExpectStatus(http.StatusOK)
}

func TestOverload_RefusesALongPollPastTheLimitAndServesOtherRoutes(t *testing.T) {
	server := servertest.Start(t, func(_ *service.Dependencies, options *handler.Options) { options.MaxLongPolls = 1 })
	home := server.CreateHome()
	path := fmt.Sprintf(
		"/hub/sync?afterVersion=%d",
		servertest.Decode[api.HubSync](home.Hub.Get("/hub/sync")).SyncVersion,
	)
	responses := make(chan servertest.Response)
	for range 2 {
		go func() { responses <- home.Hub.Get(path) }()
	}

	(<-responses).ExpectError(api.ErrorCodeUnavailable)

	home.Owner.Patch(home.GetPath(""), `{"timezone":"Asia/Tokyo"}`).ExpectStatus(http.StatusOK)
	(<-responses).ExpectStatus(http.StatusOK)
}

func TestPanic_IsHiddenBehindAnInternalError(t *testing.T) {
	var isClockBroken atomic.Bool
	server := servertest.Start(t, func(dependencies *service.Dependencies, _ *handler.Options) {
		dependencies.Now = func() time.Time {
			if isClockBroken.Load() {
				panic("clock is broken")
			}
			return servertest.StartTime
		}
	})
	user := server.RegisterUser(ownerEmail)
	isClockBroken.Store(true)

	actual := user.Get("/me").ExpectError(api.ErrorCodeInternal)

	servertest.ExpectEqual(t, "internal server error", actual.Message)
}

func TestLog_CarriesTheRequestIDOfTheResponse(t *testing.T) {
	server, readLog := startWithLog(t)

	requestID := server.NewAnonymousClient().Get("/me").Header.Get("X-Request-Id")

	if actual := readLog(); !strings.Contains(actual, fmt.Sprintf(`"request_id":%q`, requestID)) {
		t.Errorf("expected request_id %q in the log, actual %s", requestID, actual)
	}
}

func TestLog_HoldsNoSecretOrAddress(t *testing.T) {
	server, readLog := startWithLog(t)
	home := server.CreateHome()
	postLogin(server.NewAnonymousClient(), ownerEmail, wrongPassword).ExpectError(api.ErrorCodeInvalidCredentials)

	secrets := []string{
		home.Owner.Token, home.Hub.Token, home.Hub.ClaimCode, home.InviteUser(memberEmail), requestResetCode(server),
		servertest.Password, wrongPassword, "example.com",
	}

	for _, secret := range secrets {
		if actual := readLog(); strings.Contains(actual, secret) {
			t.Errorf("expected no %q in the log, actual %s", secret, actual)
		}
	}
}

func TestLog_OmitsSuccessfulHubRequestsAndProbes(t *testing.T) {
	server, readLog := startWithLog(t)
	hub := server.ProvisionHub()

	hub.Post("/telemetry", api.Telemetry{HubID: hub.ID, TS: server.Now()}).ExpectStatus(http.StatusOK)
	hub.Get("/hub/sync").ExpectStatus(http.StatusOK)
	hub.Get("/readyz").ExpectStatus(http.StatusOK)

	servertest.ExpectEqual(t, "", readLog())
}
