package service

import (
	"context"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgconn"

	"mainstay/internal/db"
)

const listenRetryInterval = 500 * time.Millisecond

// Run is the background work of one replica: Listen, the jobs and the outbox. It returns after
// ctx ends and the sends in flight have ended.
func (s *Service) Run(ctx context.Context) {
	var loops sync.WaitGroup
	loops.Go(func() { s.Listen(ctx) })
	wakes, unsubscribe := s.wakeups.Subscribe(db.OutboxChannel)
	defer unsubscribe()
	loops.Go(func() { s.newMailQueue().Run(ctx, s.Now, wakes) })
	loops.Wait()
}

// RunDueJobs runs every job that is due at now and then attempts every due outbox row.
func (s *Service) RunDueJobs(ctx context.Context, now time.Time) error {
	return s.newMailQueue().Drain(ctx, now)
}

// Listen wakes long polls and the outbox when any replica commits a change for them. When ctx
// ends it releases the long polls and returns. A Service listens at most once.
func (s *Service) Listen(ctx context.Context) {
	defer close(s.shutdown)
	for {
		// Notifications sent while disconnected are lost, so every waiter checks again on connect.
		err := db.Listen(ctx, s.Pool, s.wakeups.WakeAll, s.handleNotification)
		if ctx.Err() != nil {
			return
		}
		s.Logger.Warn("database listener disconnected", "error", err)
		select {
		case <-time.After(listenRetryInterval):
		case <-ctx.Done():
			return
		}
	}
}

func (s *Service) handleNotification(notification *pgconn.Notification) {
	if notification.Channel == db.OutboxChannel {
		s.wakeups.Wake(db.OutboxChannel)
		return
	}
	s.wakeups.Wake(notification.Payload)
}
