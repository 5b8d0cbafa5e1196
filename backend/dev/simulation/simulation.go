// Package simulation runs the real server with simulated hubs, recorded pushes and recorded
// mail on one adjustable clock.
package simulation

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"sync/atomic"

	"github.com/jackc/pgx/v5/pgxpool"

	"mainstay/dev/apiclient"
	"mainstay/dev/mail"
	"mainstay/dev/push"
)

const maxConnectionCount = 4

// Options configures a Simulation.
type Options struct {
	// DatabaseURL names a migrated database.
	DatabaseURL       string
	SnapshotDirectory string
	ListenAddress     string
	Clock             *Clock
	Logger            *slog.Logger
}

// Simulation is safe for concurrent use.
type Simulation struct {
	Options
	URL    string
	Pushes *push.Recorder
	Mails  *mail.Recorder
	// Routes takes further handlers for the server's listener.
	Routes *http.ServeMux

	pool       *pgxpool.Pool
	httpServer *http.Server
	httpClient *http.Client
	host       string
	// server is nil while the server is stopped.
	server      atomic.Pointer[server]
	driverMutex sync.Mutex
	hubsMutex   sync.Mutex
	hubs        []*Hub
}

// Start serves the API on options.ListenAddress until Close.
func Start(ctx context.Context, options Options) (*Simulation, error) {
	pool, err := createPool(ctx, options.DatabaseURL)
	if err != nil {
		return nil, err
	}
	listener, err := net.Listen("tcp", options.ListenAddress)
	if err != nil {
		pool.Close()
		return nil, err
	}
	s := &Simulation{
		Options:    options,
		URL:        "http://" + listener.Addr().String(),
		Pushes:     push.NewRecorder(options.Clock.Now),
		Mails:      mail.NewRecorder(options.Clock.Now),
		Routes:     http.NewServeMux(),
		pool:       pool,
		httpClient: &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: maxConnectionCount}},
		host:       listener.Addr().(*net.TCPAddr).IP.String(),
	}
	s.Routes.HandleFunc("/", s.serveAPI)
	s.StartServer()
	s.httpServer = serveHTTP(listener, s.Routes)
	return s, nil
}

// Close stops the server and every hub's listener.
func (s *Simulation) Close() {
	for _, hub := range s.ListHubs() {
		hub.closeListeners()
	}
	s.StopServer()
	_ = s.httpServer.Close() // Fails only if the listener is closed already.
	s.httpClient.CloseIdleConnections()
	s.pool.Close()
}

// NewClient returns a client of the server. token may be empty.
func (s *Simulation) NewClient(token string) apiclient.Client {
	return apiclient.Client{HTTPClient: s.httpClient, BaseURL: s.URL, Token: token}
}

func createPool(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.MaxConns = maxConnectionCount
	// A simulated day has thousands of commits, and none has to survive a power failure.
	config.ConnConfig.RuntimeParams["synchronous_commit"] = "off"
	return pgxpool.NewWithConfig(ctx, config)
}
