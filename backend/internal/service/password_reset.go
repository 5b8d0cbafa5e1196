package service

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/mail"
	"mainstay/internal/protocol"
)

const (
	resetCodeLifetime = 30 * time.Minute
	// resetRequestDuration hides the two inserts that only a registered address causes.
	resetRequestDuration = 100 * time.Millisecond
)

var errResetCodeRejected = protocol.NewError(api.ErrorCodeResetCodeRejected, "code is wrong, used or expired")

// RequestPasswordReset mails a code that replaces any earlier one. An unknown address has the same result and duration.
func (s *Service) RequestPasswordReset(
	ctx context.Context,
	clientAddress string,
	request api.PasswordResetRequest,
) error {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return err
	}
	responseTimer := time.After(resetRequestDuration)
	err = db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		if err := s.incrementThrottles(ctx, queries, getResetRequestThrottles(email, clientAddress), 1); err != nil {
			return err
		}
		user, exists, err := findUserByEmail(ctx, queries, email)
		if !exists {
			return err
		}
		code := generateCode()
		reset := db.UpsertPasswordResetParams{
			UserID: user.ID, CodeHash: s.hashResetCode(code), ExpiresAt: s.Now().Add(resetCodeLifetime),
		}
		if err := queries.UpsertPasswordReset(ctx, reset); err != nil {
			return fmt.Errorf("upsert password reset: user_id=%s: %w", user.ID, err)
		}
		content := mail.DescribePasswordReset(code, resetCodeLifetime)
		return enqueueMail(ctx, queries, mailRecipient{email: email}, content, s.Now())
	})
	<-responseTimer
	return err
}

// ConfirmPasswordReset sets the password, revokes every session and creates a new one.
func (s *Service) ConfirmPasswordReset(
	ctx context.Context,
	clientAddress string,
	confirmation api.PasswordResetConfirmation,
) (session api.Session, err error) {
	email, err := normalizeCredentials(api.Credentials{Email: confirmation.Email, Password: confirmation.Password})
	if err != nil {
		return session, err
	}
	code, err := normalizeCode("code", confirmation.Code)
	if err != nil {
		return session, err
	}
	var userID uuid.UUID
	err = s.throttleFailures(ctx, getResetCodeThrottles(email, clientAddress), func() error {
		userID, err = s.verifyResetCode(ctx, s.queries, email, code)
		return err
	})
	if err != nil {
		return session, err
	}
	passwordHash, err := s.hashPassword(ctx, confirmation.Password)
	if err != nil {
		return session, err
	}
	err = db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		user, err := lockUser(ctx, queries, userID)
		if err != nil {
			return err
		}
		// A concurrent request may have used the code before the lock.
		if _, err := s.verifyResetCode(ctx, queries, email, code); err != nil {
			return err
		}
		if err := replacePassword(ctx, queries, Caller{UserID: userID}, passwordHash); err != nil {
			return err
		}
		session, err = s.createSession(ctx, queries, user)
		return err
	})
	return session, err
}

func (s *Service) verifyResetCode(ctx context.Context, queries *db.Queries, email, code string) (uuid.UUID, error) {
	userID, err := queries.GetPasswordResetUserID(ctx, db.GetPasswordResetUserIDParams{
		Email: email, CodeHash: s.hashResetCode(code), Now: s.Now(),
	})
	return userID, wrapQueryError(err, "get password reset", errResetCodeRejected)
}

func (s *Service) hashResetCode(code string) []byte {
	return s.computeKeyedHash("password_reset", code)
}
