package service

import (
	"bytes"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

// GetUser returns the caller's account.
func (s *Service) GetUser(ctx context.Context, caller Caller) (api.User, error) {
	user, err := requireUser(s.queries.GetUser(ctx, caller.UserID))
	return buildUser(user), err
}

// UpdateUser sets the fields that update holds.
func (s *Service) UpdateUser(ctx context.Context, caller Caller, update api.UserUpdate) (api.User, error) {
	if update.Units == nil {
		return s.GetUser(ctx, caller)
	}
	if !update.Units.Valid() {
		return api.User{}, protocol.NewFieldError("units", "must be gal or L, got %.60q", string(*update.Units))
	}
	user, err := requireUser(s.queries.UpdateUserUnits(ctx, *update.Units, caller.UserID))
	return buildUser(user), err
}

func buildUser(user db.User) api.User {
	return api.User{ID: user.ID, Email: user.Email, Units: user.Units}
}

// requireUser takes the result of a query for the caller, whose account may have been deleted since authentication.
func requireUser(user db.User, err error) (db.User, error) {
	return user, wrapQueryError(err, "query user", errUnauthenticated)
}

// lockUser serializes changes to an account. A transaction locks the user before any hub.
func lockUser(ctx context.Context, queries *db.Queries, userID uuid.UUID) (db.User, error) {
	return requireUser(queries.LockUser(ctx, userID))
}

// lockVerifiedUser fails if the password was replaced, or the account deleted, after verifiedUser was read.
func lockVerifiedUser(ctx context.Context, queries *db.Queries, verifiedUser db.User) error {
	user, err := queries.LockUser(ctx, verifiedUser.ID)
	if err == nil && !bytes.Equal(user.PasswordHash, verifiedUser.PasswordHash) {
		return errInvalidCredentials
	}
	return wrapQueryError(err, "lock user", errInvalidCredentials)
}

func findUserByEmail(ctx context.Context, queries *db.Queries, email string) (user db.User, exists bool, err error) {
	user, err = queries.GetUserByEmail(ctx, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return user, false, nil
	}
	if err != nil {
		return user, false, fmt.Errorf("get user by email: %w", err)
	}
	return user, true, nil
}
