package service

import (
	"context"
	"fmt"
	"time"

	"mainstay/internal/db"
)

const readinessTimeout = 2 * time.Second

// CheckReadiness fails unless the database responds.
func (s *Service) CheckReadiness(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := s.Pool.Ping(ctx); err != nil {
		return fmt.Errorf("ping database: %w", err)
	}
	return nil
}

// IsUnavailable reports whether err is an outage or a timeout, after which the client should retry.
func IsUnavailable(err error) bool {
	return db.IsUnavailable(err)
}
