package service

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

var errEmailAlreadyRegistered = protocol.NewError(api.ErrorCodeEmailAlreadyRegistered, "email already has an account")

// Register creates an account and its first session.
func (s *Service) Register(
	ctx context.Context,
	clientAddress string,
	credentials api.Credentials,
) (session api.Session, err error) {
	email, err := normalizeCredentials(credentials)
	if err != nil {
		return session, err
	}
	err = s.throttleFailures(ctx, getRegistrationThrottles(clientAddress), func() error {
		_, exists, err := findUserByEmail(ctx, s.queries, email)
		if exists {
			return errEmailAlreadyRegistered
		}
		return err
	})
	if err != nil {
		return session, err
	}
	passwordHash, err := s.hashPassword(ctx, credentials.Password)
	if err != nil {
		return session, err
	}
	err = db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		user, err := queries.CreateUser(ctx, db.CreateUserParams{
			ID: uuid.New(), Email: email, PasswordHash: passwordHash, Now: s.Now(),
		})
		if errors.Is(err, pgx.ErrNoRows) {
			return errEmailAlreadyRegistered
		}
		if err != nil {
			return fmt.Errorf("create user: %w", err)
		}
		session, err = s.createSession(ctx, queries, user)
		return err
	})
	return session, err
}

// Login creates a session.
func (s *Service) Login(
	ctx context.Context,
	clientAddress string,
	credentials api.Credentials,
) (session api.Session, err error) {
	email, err := normalizeCredentials(credentials)
	if err != nil {
		return session, err
	}
	var user db.User
	err = s.throttleFailures(ctx, getLoginThrottles(email, clientAddress), func() error {
		user, err = s.verifyCredentials(ctx, email, credentials.Password)
		return err
	})
	if err != nil {
		return session, err
	}
	err = db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		if err := lockVerifiedUser(ctx, queries, user); err != nil {
			return err
		}
		session, err = s.createSession(ctx, queries, user)
		return err
	})
	return session, err
}

func (s *Service) verifyCredentials(ctx context.Context, email, password string) (db.User, error) {
	user, exists, err := findUserByEmail(ctx, s.queries, email)
	if err != nil {
		return user, err
	}
	if exists {
		return user, comparePassword(ctx, user.PasswordHash, password)
	}
	// Hashing takes as long as comparing, so the response time does not disclose an unknown email.
	if _, err := s.hashPassword(ctx, password); err != nil {
		return user, err
	}
	return user, errInvalidCredentials
}
