package main

import (
	"bufio"
	"context"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"mainstay/dev/apiclient"
	"mainstay/dev/servertest"
	"mainstay/internal/api"
	"mainstay/internal/db/dbtest"
)

type hubView struct {
	HubID, Address string
	Claimed        bool
	Devices        []struct{ ID string }
	State          api.ReportedState
}

type devServer struct {
	t      *testing.T
	client apiclient.Client
	stop   func()
}

func startDevServer(t *testing.T, options commandOptions) devServer {
	options.listenAddress = "127.0.0.1:0"
	ctx, cancel := context.WithCancel(t.Context())
	reader, writer := io.Pipe()
	var group sync.WaitGroup
	group.Go(func() {
		if err := run(ctx, options, writer); err != nil {
			t.Errorf("run: %v", err)
		}
		writer.Close()
	})
	stop := func() {
		cancel()
		reader.Close()
		group.Wait()
	}
	t.Cleanup(stop)
	line, err := bufio.NewReader(reader).ReadString('\n')
	if err != nil {
		t.Fatalf("read the Server line: %v", err)
	}
	url := strings.TrimSpace(strings.TrimPrefix(line, "Server:"))
	return devServer{t: t, client: apiclient.Client{HTTPClient: http.DefaultClient, BaseURL: url}, stop: stop}
}

func (s devServer) call(method, path string, body map[string]any, result any) {
	s.t.Helper()
	if err := s.client.Call(s.t.Context(), method, path, body, result); err != nil {
		s.t.Fatal(err)
	}
}

func (s devServer) listHubs() []hubView {
	var list struct{ Hubs []hubView }
	s.call(http.MethodGet, "/dev/hubs", nil, &list)
	return list.Hubs
}

func TestDevServer_RestoresItsHubsAndClockInsteadOfSeedingAgain(t *testing.T) {
	t.Setenv("DATABASE_URL", dbtest.CreateDatabase(t))
	options := commandOptions{stateDirectory: t.TempDir()}
	server := startDevServer(t, options)
	home := server.listHubs()[0]
	server.call(http.MethodPatch, "/dev/hubs/"+home.HubID+"/devices/"+home.Devices[1].ID, map[string]any{"wet": true}, nil)
	server.call(http.MethodPost, "/dev/clock/advance", map[string]any{"seconds": 60}, nil)
	server.stop()

	server = startDevServer(t, options)
	hubs := server.listHubs()
	var clock struct{ OffsetSeconds float64 }
	server.call(http.MethodGet, "/dev/clock", nil, &clock)
	servertest.ExpectEqual(t,
		[]any{2, home.HubID, api.ValvePositionClosed, false, 60.0},
		[]any{len(hubs), hubs[0].HubID, hubs[0].State.Valve.Position, hubs[1].Claimed, clock.OffsetSeconds})
}

func TestDevServer_NamesTheVariableWhenTheDatabaseIsUnreachable(t *testing.T) {
	// No PostgreSQL socket exists in an empty directory.
	t.Setenv("DATABASE_URL", "postgres:///mainstay?host="+t.TempDir())
	actual := run(t.Context(), commandOptions{}, io.Discard)
	if actual == nil || !strings.Contains(actual.Error(), "set DATABASE_URL") || strings.Contains(actual.Error(), "\n") {
		t.Errorf("actual error %q, expected one line that names DATABASE_URL", actual)
	}
}

func TestControlRoutes_RejectAnInvalidBodyAndChangeNothing(t *testing.T) {
	server := startDevServer(t, commandOptions{isTemporary: true, skipsSeed: true})
	var hub hubView
	server.call(
		http.MethodPost,
		"/dev/hubs",
		map[string]any{"devices": []any{map[string]any{"type": "leak_detector"}}},
		&hub,
	)
	for _, body := range []map[string]any{{"battery": 5, "wett": true}, {"battery": 5, "status": "broken"}} {
		err := server.client.Call(
			t.Context(),
			http.MethodPatch,
			"/dev/hubs/"+hub.HubID+"/devices/"+hub.Devices[0].ID,
			body,
			nil,
		)
		if err == nil || !strings.Contains(err.Error(), "status 400") {
			t.Errorf("body %v: actual error %v, expected status 400", body, err)
		}
	}
	servertest.ExpectEqual(t, hub.State.Devices, server.listHubs()[0].State.Devices)
}
