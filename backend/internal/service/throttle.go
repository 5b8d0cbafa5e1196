package service

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

// throttle limits the attempts of one subject, such as an account or a client address, in a window.
type throttle struct {
	name    string
	subject string
	limit   int32
	window  time.Duration
}

// throttleFailures runs attempt and counts it if it returns a protocol.Error.
//
// The outcome is disclosed only after the counters are locked and found below their limits, so
// concurrent guesses learn no more than sequential ones. The caller acts on a success afterwards.
func (s *Service) throttleFailures(ctx context.Context, throttles []throttle, attempt func() error) error {
	if err := s.checkThrottles(ctx, throttles); err != nil {
		return err
	}
	attemptErr := attempt()
	var increment int32
	if _, isFailure := errors.AsType[*protocol.Error](attemptErr); isFailure {
		increment = 1
	} else if attemptErr != nil {
		return attemptErr
	}
	err := db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		return s.incrementThrottles(ctx, queries, throttles, increment)
	})
	if err != nil {
		return err
	}
	return attemptErr
}

// checkThrottles refuses a throttled subject without taking a lock.
func (s *Service) checkThrottles(ctx context.Context, throttles []throttle) error {
	now := s.Now()
	for _, throttle := range throttles {
		counter, err := s.queries.GetThrottle(ctx, s.computeKeyedHash(throttle.name, throttle.subject), now)
		if err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return fmt.Errorf("get throttle: name=%s: %w", throttle.name, err)
		}
		if counter.AttemptCount >= throttle.limit {
			return newRateLimitedError(counter.ExpiresAt.Sub(now))
		}
	}
	return nil
}

// incrementThrottles locks the counters and adds increment, or fails if one had reached its limit.
func (s *Service) incrementThrottles(
	ctx context.Context,
	queries *db.Queries,
	throttles []throttle,
	increment int32,
) error {
	now := s.Now()
	for _, throttle := range throttles {
		counter, err := queries.IncrementThrottle(ctx, db.IncrementThrottleParams{
			KeyHash:   s.computeKeyedHash(throttle.name, throttle.subject),
			Increment: increment,
			ExpiresAt: now.Add(throttle.window),
			Now:       now,
		})
		if err != nil {
			return fmt.Errorf("increment throttle: name=%s: %w", throttle.name, err)
		}
		if counter.AttemptCount-increment >= throttle.limit {
			return newRateLimitedError(counter.ExpiresAt.Sub(now))
		}
	}
	return nil
}

func newRateLimitedError(retryAfter time.Duration) error {
	return protocol.NewRetryError(api.ErrorCodeRateLimited, retryAfter, "too many attempts")
}
