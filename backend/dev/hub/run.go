package hub

import (
	"context"
	"log/slog"
	"math/rand/v2"
	"sync"
	"time"
)

const tickInterval = 250 * time.Millisecond

// Run drives the hub in real time until ctx ends. Protection, the long poll, telemetry and
// snapshots each have a goroutine, so a request that hangs delays none of the others.
func (h *Hub) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() {
		for waitForTimer(ctx, tickInterval, nil) {
			h.Step(h.config.Now())
		}
	})
	group.Go(func() {
		for ctx.Err() == nil {
			h.backOffOnError(ctx, h.waitForSync(ctx))
		}
	})
	group.Go(func() {
		for waitForTimer(ctx, tickInterval, h.reportDue) {
			_, err := h.uploadTelemetry(ctx)
			h.logFailure(err)
		}
	})
	group.Go(func() {
		for waitForTimer(ctx, tickInterval, nil) {
			h.backOffOnError(ctx, h.uploadSnapshots(ctx))
		}
	})
	group.Wait()
}

// backOffOnError waits for a random time, so that hubs do not all retry at once.
func (h *Hub) backOffOnError(ctx context.Context, err error) {
	if err != nil {
		h.logFailure(err)
		waitForTimer(ctx, tickInterval+rand.N(retryInterval), nil)
	}
}

func (h *Hub) logFailure(err error) {
	if err != nil {
		slog.Debug("hub request failed", "serial", h.config.Serial, "error", err)
	}
}

// waitForTimer returns after duration or a signal, and reports whether ctx is not done.
func waitForTimer(ctx context.Context, duration time.Duration, signal <-chan struct{}) bool {
	select {
	case <-ctx.Done():
	case <-signal:
	case <-time.After(duration):
	}
	return ctx.Err() == nil
}
