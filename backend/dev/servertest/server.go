// Package servertest runs the real server in a test: on loopback, with its own database, a clock
// that the test advances, and recording senders.
package servertest

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"golang.org/x/crypto/bcrypt"

	devmail "mainstay/dev/mail"
	devpush "mainstay/dev/push"
	"mainstay/internal/db/dbtest"
	"mainstay/internal/handler"
	"mainstay/internal/logging"
	"mainstay/internal/metrics"
	"mainstay/internal/service"
)

// jobInterval is short enough that the jobs do not take a step for an outage of the server.
const jobInterval = time.Minute

// StartTime is the clock's first value, a Wednesday.
var StartTime = time.Date(2026, time.January, 14, 12, 0, 0, 0, time.UTC)

// Option changes what a replica is built from, for example to wrap a sender.
type Option func(dependencies *service.Dependencies, handlerOptions *handler.Options)

// deployment is what the replicas share.
type deployment struct {
	DatabaseURL       string
	SnapshotDirectory string
	t                 testing.TB
	options           []Option
	elapsed           atomic.Int64
	hubCount          atomic.Int64
	pushes            *devpush.Recorder
	mails             *devmail.Recorder
}

// Server is one replica.
type Server struct {
	*deployment
	URL        string
	Pool       *pgxpool.Pool
	Service    *service.Service
	Metrics    *prometheus.Registry
	httpClient *http.Client
	stop       func()
}

// Start marks the test as parallel and runs a server until it ends.
func Start(t *testing.T, options ...Option) *Server {
	t.Helper()
	t.Parallel()
	shared := &deployment{t: t, options: options, DatabaseURL: dbtest.CreateDatabase(t), SnapshotDirectory: t.TempDir()}
	shared.pushes = devpush.NewRecorder(shared.Now)
	shared.mails = devmail.NewRecorder(shared.Now)
	return shared.StartReplica()
}

// StartReplica runs another server on the same database, clock and senders.
func (d *deployment) StartReplica() *Server {
	server := &Server{deployment: d}
	server.startServing()
	return server
}

// Restart discards everything that the replica holds in memory. Its clients follow it to its new URL.
func (s *Server) Restart() {
	s.stop()
	s.startServing()
}

func (s *Server) startServing() {
	s.Pool = dbtest.CreatePool(s.t, s.DatabaseURL)
	s.Metrics = metrics.NewRegistry(s.Pool)
	dependencies := service.Dependencies{
		Pool:              s.Pool,
		Now:               s.Now,
		Logger:            logging.NewLogger(s.t.Output(), slog.LevelWarn),
		PushSender:        s.pushes,
		MailSender:        s.mails,
		SnapshotDirectory: s.SnapshotDirectory,
		JWTSecret:         []byte("servertest-secret-of-at-least-32-bytes"),
		BcryptCost:        bcrypt.MinCost,
		Metrics:           s.Metrics,
	}
	handlerOptions := handler.Options{Metrics: s.Metrics}
	for _, option := range s.options {
		option(&dependencies, &handlerOptions)
	}
	replica := service.New(dependencies)
	httpServer := httptest.NewServer(handler.New(replica, handlerOptions))
	s.Service, s.URL, s.httpClient = replica, httpServer.URL, httpServer.Client()

	ctx, cancel := context.WithCancel(context.Background())
	var listener sync.WaitGroup
	listener.Go(func() { replica.Listen(ctx) })
	s.stop = sync.OnceFunc(func() {
		cancel()
		httpServer.Close()
		listener.Wait()
		replica.Pool.Close()
	})
	s.t.Cleanup(s.stop)
}

// Now returns the simulated time.
func (d *deployment) Now() time.Time {
	return StartTime.Add(time.Duration(d.elapsed.Load()))
}

// JumpClock moves the clock and runs no job, as if the server had been down.
func (d *deployment) JumpClock(duration time.Duration) {
	d.elapsed.Add(int64(duration))
}

// AdvanceClock moves the clock, running the due jobs at the start, every minute and at the end.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.t.Helper()
	s.DrainOutbox()
	for remaining := duration; remaining > 0; remaining -= jobInterval {
		s.JumpClock(min(remaining, jobInterval))
		s.DrainOutbox()
	}
}

// DrainOutbox runs the due jobs and sends the due pushes and mail.
func (s *Server) DrainOutbox() {
	s.t.Helper()
	if err := s.Service.RunDueJobs(s.t.Context(), s.Now()); err != nil {
		s.t.Fatalf("run due jobs: %v", err)
	}
}

// ListPushes drains the outbox and returns every push sent so far, oldest first.
func (s *Server) ListPushes() []devpush.Record {
	s.t.Helper()
	s.DrainOutbox()
	return s.pushes.List("")
}

// ListMails drains the outbox and returns every mail sent so far, oldest first.
func (s *Server) ListMails() []devmail.Record {
	s.t.Helper()
	return s.ListMailsTo("")
}

// ListMailsTo is ListMails for one recipient.
func (s *Server) ListMailsTo(email string) []devmail.Record {
	s.t.Helper()
	s.DrainOutbox()
	return s.mails.List(email)
}
