// Package service holds the server's rules, a file per resource, and the scheduled jobs.
//
// An exported method opens the transaction, locks the hub's row before changing its state, and
// passes the queries to unexported functions.
package service

import (
	"log/slog"
	"time"
	_ "time/tzdata" // Day boundaries must not depend on the host's zone database.

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"

	"mainstay/internal/db"
	"mainstay/internal/mail"
	"mainstay/internal/outbox"
	"mainstay/internal/push"
	"mainstay/internal/wakeup"
)

// Dependencies is what an entry point passes to the service.
type Dependencies struct {
	Pool              *pgxpool.Pool
	Now               func() time.Time
	Logger            *slog.Logger
	PushSender        push.Sender
	MailSender        mail.Sender
	SnapshotDirectory string
	JWTSecret         []byte
	BcryptCost        int
	// Metrics may be nil.
	Metrics prometheus.Registerer
}

// Service implements the API. It is safe for concurrent use.
type Service struct {
	Dependencies
	// queries runs outside a transaction.
	queries *db.Queries
	// wakeups is keyed by a hub's id for long polls, and by db.OutboxChannel for the outbox.
	wakeups wakeup.Registry
	// shutdown is closed when the long polls must return.
	shutdown chan struct{}
	// outboxQueues is ordered by urgency.
	outboxQueues []*outbox.Queue
	metrics      outboxMetrics
}

// New returns a Service.
func New(dependencies Dependencies) *Service {
	s := &Service{
		Dependencies: dependencies,
		queries:      db.New(dependencies.Pool),
		shutdown:     make(chan struct{}),
		metrics:      newOutboxMetrics(dependencies.Metrics),
	}
	s.outboxQueues = []*outbox.Queue{
		s.newPushQueue("critical_push", true), s.newPushQueue("warning_push", false), s.newMailQueue(),
	}
	return s
}
