// Package outbox delivers the rows of a table at least once, with bounded concurrency and backoff.
package outbox

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"
)

const (
	// pollInterval bounds the delay of a retry, and of a row whose notification was lost.
	pollInterval = time.Second
	// claimTimeout limits the statement that claims rows.
	claimTimeout = 5 * time.Second
	// recordTimeout is how long a known outcome is offered to a database that is unavailable.
	recordTimeout       = 15 * time.Second
	recordRetryInterval = 200 * time.Millisecond
)

// Delivery is one claimed row.
type Delivery struct {
	ID int64
	// AttemptCount includes this attempt.
	AttemptCount int32
	// Send returns nil if the row needs no further attempt.
	Send func(ctx context.Context) error
}

// Claim selects at most RowLimit rows that are due at Now and reserves them until LeaseEnd.
type Claim struct {
	Now      time.Time
	LeaseEnd time.Time
	RowLimit int32
}

// Queue is one class of rows. Queues share no capacity, so a stalled one delays no other.
type Queue struct {
	Name   string
	Logger *slog.Logger
	// Concurrency is the highest number of sends in flight.
	Concurrency int32
	SendTimeout time.Duration
	// The delay after a failed attempt doubles from MinBackoff to MaxBackoff.
	MinBackoff, MaxBackoff time.Duration

	ClaimRows     func(ctx context.Context, claim Claim) ([]Delivery, error)
	RescheduleRow func(ctx context.Context, nextAttemptAt time.Time, id int64) error
	DeleteRow     func(ctx context.Context, id int64) error
}

// Drain attempts every row that is due at now, and returns when all attempts have ended.
func (q *Queue) Drain(ctx context.Context, now time.Time) error {
	for {
		deliveries, err := q.claimDeliveries(ctx, now, q.Concurrency)
		if err != nil {
			return err
		}
		var attempts sync.WaitGroup
		for _, delivery := range deliveries {
			attempts.Go(func() { q.attemptDelivery(ctx, delivery, func() time.Time { return now }) })
		}
		attempts.Wait()
		if len(deliveries) < int(q.Concurrency) {
			return nil
		}
	}
}

// Run attempts rows as they become due. After ctx ends it waits for the attempts in flight.
func (q *Queue) Run(ctx context.Context, getNow func() time.Time, wakes <-chan struct{}) {
	var attempts sync.WaitGroup
	defer attempts.Wait()
	// A claimed row is always attempted, also during shutdown; otherwise it would wait for its lease.
	attemptContext := context.WithoutCancel(ctx)
	completions := make(chan struct{}, q.Concurrency)
	freeCount := q.Concurrency
	for ctx.Err() == nil {
		// Only as many rows as can start at once are claimed, so no lease ends in a local queue.
		deliveries, err := q.claimDeliveries(attemptContext, getNow(), freeCount)
		if err != nil {
			q.Logger.Error("outbox claim failed", "error", err)
		}
		for _, delivery := range deliveries {
			freeCount--
			attempts.Go(func() {
				q.attemptDelivery(attemptContext, delivery, getNow)
				completions <- struct{}{}
			})
		}
		if freeCount == 0 {
			<-completions
			freeCount++
		} else {
			select {
			case <-wakes:
			case <-time.After(pollInterval):
			case <-ctx.Done():
			}
		}
		for range len(completions) {
			<-completions
			freeCount++
		}
	}
}

func (q *Queue) claimDeliveries(ctx context.Context, now time.Time, rowLimit int32) ([]Delivery, error) {
	ctx, cancel := context.WithTimeout(ctx, claimTimeout)
	defer cancel()
	leaseEnd := now.Add(claimTimeout + q.SendTimeout + recordTimeout)
	deliveries, err := q.ClaimRows(ctx, Claim{Now: now, LeaseEnd: leaseEnd, RowLimit: rowLimit})
	if err != nil {
		return nil, fmt.Errorf("claim outbox rows: queue=%s: %w", q.Name, err)
	}
	return deliveries, nil
}
