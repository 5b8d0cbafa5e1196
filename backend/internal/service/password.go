package service

import (
	"context"
	"errors"
	"fmt"
	"runtime"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

const (
	minPasswordLength = 8
	// bcrypt ignores every byte after the 72nd.
	maxPasswordBytes = 72
)

var (
	errInvalidCredentials = protocol.NewError(api.ErrorCodeInvalidCredentials, "email or password is incorrect")
	// bcryptSemaphore leaves one of the process's CPUs to telemetry during a burst of logins.
	bcryptSemaphore = semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)-1)))
)

func validatePassword(field, password string) error {
	if utf8.RuneCountInString(password) < minPasswordLength || len(password) > maxPasswordBytes {
		return protocol.NewFieldError(
			field,
			"must have at least %d characters and at most %d bytes",
			minPasswordLength,
			maxPasswordBytes,
		)
	}
	return nil
}

func normalizeCredentials(credentials api.Credentials) (email string, err error) {
	if email, err = normalizeEmail(credentials.Email); err != nil {
		return "", err
	}
	return email, validatePassword("password", credentials.Password)
}

func (s *Service) hashPassword(ctx context.Context, password string) ([]byte, error) {
	if err := bcryptSemaphore.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for bcrypt: %w", err)
	}
	defer bcryptSemaphore.Release(1)
	return bcrypt.GenerateFromPassword([]byte(password), s.BcryptCost)
}

func comparePassword(ctx context.Context, passwordHash []byte, password string) error {
	if err := bcryptSemaphore.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for bcrypt: %w", err)
	}
	defer bcryptSemaphore.Release(1)
	err := bcrypt.CompareHashAndPassword(passwordHash, []byte(password))
	if errors.Is(err, bcrypt.ErrMismatchedHashAndPassword) {
		return errInvalidCredentials
	}
	return err
}

// confirmPassword checks the password of a caller who is signed in, and returns that user.
func (s *Service) confirmPassword(ctx context.Context, caller Caller, field, password string) (db.User, error) {
	if err := validatePassword(field, password); err != nil {
		return db.User{}, err
	}
	user, err := requireUser(s.queries.GetUser(ctx, caller.UserID))
	if err != nil {
		return user, err
	}
	return user, s.throttleFailures(ctx, getPasswordCheckThrottles(caller), func() error {
		return comparePassword(ctx, user.PasswordHash, password)
	})
}

// ChangePassword sets a new password and revokes every session but the caller's.
func (s *Service) ChangePassword(ctx context.Context, caller Caller, change api.PasswordChange) error {
	if err := validatePassword("newPassword", change.NewPassword); err != nil {
		return err
	}
	user, err := s.confirmPassword(ctx, caller, "currentPassword", change.CurrentPassword)
	if err != nil {
		return err
	}
	passwordHash, err := s.hashPassword(ctx, change.NewPassword)
	if err != nil {
		return err
	}
	return db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		if err := lockVerifiedUser(ctx, queries, user); err != nil {
			return err
		}
		return replacePassword(ctx, queries, caller, passwordHash)
	})
}

// replacePassword also revokes the reset code, and the sessions and push tokens other than caller.SessionID.
func replacePassword(ctx context.Context, queries *db.Queries, caller Caller, passwordHash []byte) error {
	if err := queries.UpdateUserPassword(ctx, passwordHash, caller.UserID); err != nil {
		return fmt.Errorf("update password: user_id=%s: %w", caller.UserID, err)
	}
	if err := queries.DeletePasswordReset(ctx, caller.UserID); err != nil {
		return fmt.Errorf("delete password reset: user_id=%s: %w", caller.UserID, err)
	}
	if err := queries.DeleteOtherPushTokens(ctx, caller.UserID, caller.SessionID); err != nil {
		return fmt.Errorf("delete push tokens: user_id=%s: %w", caller.UserID, err)
	}
	if err := queries.DeleteOtherSessions(ctx, caller.UserID, caller.SessionID); err != nil {
		return fmt.Errorf("delete sessions: user_id=%s: %w", caller.UserID, err)
	}
	return nil
}
