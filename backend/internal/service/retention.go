package service

import (
	"context"
	"errors"
	"fmt"
	"time"
)

const (
	retentionInterval = time.Hour
	// historyRetention applies to usage buckets and snapshots.
	historyRetention = 92 * 24 * time.Hour
	commandRetention = 7 * 24 * time.Hour
	// outboxRetention is how long a push or mail is attempted.
	outboxRetention = 3 * 24 * time.Hour
)

// deleteExpiredRows runs on one replica per retentionInterval.
func (s *Service) deleteExpiredRows(ctx context.Context, now time.Time) error {
	claimedCount, err := s.queries.ClaimRetention(ctx, now.Add(retentionInterval), now)
	if err == nil && claimedCount > 0 {
		err = errors.Join(
			s.queries.DeleteOldUsageBuckets(ctx, now.Add(-historyRetention)),
			s.queries.DeleteOldCommands(ctx, now.Add(-commandRetention)),
			s.queries.DeleteOldOutboxRows(ctx, now.Add(-outboxRetention)),
			deleteExpiredAccountRows(ctx, s.queries, now),
		)
	}
	if err != nil {
		return fmt.Errorf("delete expired rows: %w", err)
	}
	return nil
}
