package testbed

import (
	"context"
	"time"
)

// Sleep returns after duration, or with an error once ctx has ended.
func Sleep(ctx context.Context, duration time.Duration) error {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
	return ctx.Err()
}
