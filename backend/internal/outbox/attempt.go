package outbox

import (
	"context"
	"time"
)

// attemptDelivery sends one row and then deletes or reschedules it.
func (q *Queue) attemptDelivery(ctx context.Context, delivery Delivery, getNow func() time.Time) {
	logger := q.Logger.With("queue", q.Name, "row_id", delivery.ID, "attempt_count", delivery.AttemptCount)
	sendContext, cancel := context.WithTimeout(ctx, q.SendTimeout)
	defer cancel()

	recordOutcome := func(ctx context.Context) error { return q.DeleteRow(ctx, delivery.ID) }
	if err := delivery.Send(sendContext); err != nil {
		logger.Warn("outbox send failed", "error", err)
		nextAttemptAt := getNow().Add(q.getBackoff(delivery.AttemptCount))
		recordOutcome = func(ctx context.Context) error { return q.RescheduleRow(ctx, nextAttemptAt, delivery.ID) }
	}
	if err := retryUntilTimeout(ctx, recordOutcome); err != nil {
		logger.Error("outbox outcome not recorded; the row is due again after its lease", "error", err)
	}
}

func (q *Queue) getBackoff(attemptCount int32) time.Duration {
	backoff := q.MinBackoff
	for attempt := int32(1); attempt < attemptCount && backoff < q.MaxBackoff; attempt++ {
		backoff *= 2
	}
	return min(backoff, q.MaxBackoff)
}

// retryUntilTimeout keeps a dropped database connection from repeating a send that succeeded.
func retryUntilTimeout(ctx context.Context, run func(ctx context.Context) error) error {
	ctx, cancel := context.WithTimeout(ctx, recordTimeout)
	defer cancel()
	for {
		err := run(ctx)
		if err == nil {
			return nil
		}
		select {
		case <-time.After(recordRetryInterval):
		case <-ctx.Done():
			return err
		}
	}
}
