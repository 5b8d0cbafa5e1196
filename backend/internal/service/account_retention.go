package service

import (
	"context"
	"fmt"
	"time"

	"mainstay/internal/db"
)

// An expired invitation stays listed for this long, so that the owner can resend it.
const expiredInvitationRetention = 30 * 24 * time.Hour

// deleteExpiredAccountRows deletes expired sessions, reset codes, invitations and throttles.
func deleteExpiredAccountRows(ctx context.Context, queries *db.Queries, now time.Time) error {
	if err := queries.DeleteExpiredSessions(ctx, now); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	if err := queries.DeleteExpiredPasswordResets(ctx, now); err != nil {
		return fmt.Errorf("delete expired password resets: %w", err)
	}
	if err := queries.DeleteExpiredInvitations(ctx, now.Add(-expiredInvitationRetention)); err != nil {
		return fmt.Errorf("delete expired invitations: %w", err)
	}
	if err := queries.DeleteExpiredThrottles(ctx, now); err != nil {
		return fmt.Errorf("delete expired throttles: %w", err)
	}
	return nil
}
