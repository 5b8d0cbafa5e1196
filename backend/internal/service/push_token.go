package service

import (
	"context"
	"fmt"
	"strings"
	"unicode"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

const (
	maxPushTokenBytes    = 1024
	maxPushTokensPerUser = 20
)

// RegisterPushToken assigns a token to the caller's session. Past the limit, the user's oldest token is dropped.
func (s *Service) RegisterPushToken(ctx context.Context, caller Caller, registration api.PushTokenRegistration) error {
	token := strings.TrimSpace(registration.Token)
	if token == "" || len(token) > maxPushTokenBytes || strings.ContainsFunc(token, unicode.IsControl) {
		return protocol.NewFieldError(
			"token",
			"must have between 1 and %d bytes and no control character",
			maxPushTokenBytes,
		)
	}
	if !registration.Platform.Valid() {
		return protocol.NewFieldError("platform", "must be ios or android, got %.60q", string(registration.Platform))
	}
	return db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		if _, err := lockUser(ctx, queries, caller.UserID); err != nil {
			return err
		}
		// A logout may have committed since authentication.
		if _, err := requireSession(ctx, queries, caller.SessionID); err != nil {
			return err
		}
		err := queries.UpsertPushToken(ctx, db.UpsertPushTokenParams{
			Token:     token,
			Platform:  registration.Platform,
			UserID:    caller.UserID,
			SessionID: &caller.SessionID,
			Now:       s.Now(),
		})
		if err != nil {
			return fmt.Errorf("upsert push token: user_id=%s: %w", caller.UserID, err)
		}
		err = queries.DeleteOldestPushTokens(ctx, db.DeleteOldestPushTokensParams{
			UserID: caller.UserID, NewestToken: token, KeptCount: maxPushTokensPerUser - 1,
		})
		if err != nil {
			return fmt.Errorf("delete oldest push tokens: user_id=%s: %w", caller.UserID, err)
		}
		return nil
	})
}
