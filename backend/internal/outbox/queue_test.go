package outbox

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"
)

// newQueue returns a Queue over rowCount due rows that are never due again.
func newQueue(rowCount int32, send func(ctx context.Context) error) *Queue {
	return &Queue{
		Logger:      slog.New(slog.DiscardHandler),
		Concurrency: 2,
		SendTimeout: 10 * time.Second,
		MinBackoff:  time.Second,
		MaxBackoff:  time.Minute,
		ClaimRows: func(_ context.Context, claim Claim) (deliveries []Delivery, err error) {
			for range min(rowCount, claim.RowLimit) {
				rowCount--
				deliveries = append(deliveries, Delivery{AttemptCount: 1, Send: send})
			}
			return deliveries, nil
		},
		RescheduleRow: func(context.Context, time.Time, int64) error { return nil },
		DeleteRow:     func(context.Context, int64) error { return nil },
	}
}

func TestRun_StartsARowWhenAHangingSendTimesOut(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var startedCount atomic.Int32
		queue := newQueue(5, func(ctx context.Context) error {
			startedCount.Add(1)
			<-ctx.Done()
			return ctx.Err()
		})
		ctx, cancel := context.WithCancel(t.Context())
		defer cancel()
		go queue.Run(ctx, time.Now, nil)

		for _, expected := range []int32{2, 4, 5} {
			synctest.Wait()
			if actual := startedCount.Load(); actual != expected {
				t.Errorf("expected %d started sends, actual %d", expected, actual)
			}
			time.Sleep(queue.SendTimeout)
		}
	})
}

func TestRun_CompletesASendInFlightAtShutdown(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithCancel(t.Context())
		defer cancel()
		actual := errors.New("send did not end")
		queue := newQueue(1, func(sendContext context.Context) error {
			cancel()
			time.Sleep(time.Second)
			actual = sendContext.Err()
			return nil
		})

		queue.Run(ctx, time.Now, nil)

		if actual != nil {
			t.Errorf("expected the send to complete, actual %v", actual)
		}
	})
}

func TestDrain_AttemptsMoreRowsThanItsConcurrency(t *testing.T) {
	var sentCount atomic.Int32
	queue := newQueue(5, func(context.Context) error {
		sentCount.Add(1)
		return nil
	})

	if err := queue.Drain(t.Context(), time.Now()); err != nil || sentCount.Load() != 5 {
		t.Errorf("expected 5 sends, actual %d, error %v", sentCount.Load(), err)
	}
}

func TestGetBackoff_StopsAtTheMaximum(t *testing.T) {
	if actual := newQueue(0, nil).getBackoff(100_000); actual != time.Minute {
		t.Errorf("expected %s, actual %s", time.Minute, actual)
	}
}
