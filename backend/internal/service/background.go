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
	for _, queue := range s.outboxQueues {
		wakes, unsubscribe := s.wakeups.Subscribe(db.OutboxChannel)
		defer unsubscribe()
		loops.Go(func() { queue.Run(ctx, s.Now, wakes) })
	}
	loops.Go(func() { s.Listen(ctx) })
	loops.Go(func() { s.repeatJob(ctx, time.Second, 30*time.Second, s.runDueDeadlines) })
	loops.Go(func() { s.repeatJob(ctx, 5*time.Second, 5*time.Second, s.MeasureOutboxAge) })
	loops.Go(func() { s.repeatJob(ctx, time.Minute, 30*time.Minute, s.deleteExpiredRows) })
	loops.Wait()
}

func (s *Service) repeatJob(
	ctx context.Context,
	interval, timeout time.Duration,
	run func(ctx context.Context, now time.Time) error,
) {
	for ctx.Err() == nil {
		runContext, cancel := context.WithTimeout(ctx, timeout)
		if err := run(runContext, s.Now()); err != nil && ctx.Err() == nil {
			s.Logger.Error("job failed", "error", err)
		}
		cancel()
		waitForDuration(ctx, interval)
	}
}

func waitForDuration(ctx context.Context, duration time.Duration) {
	select {
	case <-time.After(duration):
	case <-ctx.Done():
	}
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
		waitForDuration(ctx, listenRetryInterval)
	}
}

func (s *Service) handleNotification(notification *pgconn.Notification) {
	if notification.Channel == db.OutboxChannel {
		s.wakeups.Wake(db.OutboxChannel)
		return
	}
	s.wakeups.Wake(notification.Payload)
}
