package service

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

const sessionLifetime = 365 * 24 * time.Hour

var errUnauthenticated = protocol.NewError(
	api.ErrorCodeUnauthenticated,
	"bearer token is missing, invalid, expired or revoked",
)

// AuthenticateUser returns the caller behind a session token.
func (s *Service) AuthenticateUser(ctx context.Context, token string) (Caller, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(
		token,
		&claims,
		func(*jwt.Token) (any, error) { return s.JWTSecret, nil },
		jwt.WithValidMethods(
			[]string{jwt.SigningMethodHS256.Alg()},
		),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now),
	)
	if err != nil {
		return Caller{}, errUnauthenticated
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Caller{}, errUnauthenticated
	}
	userID, err := requireSession(ctx, s.queries, sessionID)
	return Caller{UserID: userID, SessionID: sessionID}, err
}

// RefreshSession extends the caller's session and issues a new token for it.
func (s *Service) RefreshSession(ctx context.Context, caller Caller) (api.Session, error) {
	expiresAt := s.Now().Add(sessionLifetime)
	rowCount, err := s.queries.ExtendSession(ctx, expiresAt, caller.SessionID)
	if err != nil {
		return api.Session{}, fmt.Errorf("extend session: user_id=%s: %w", caller.UserID, err)
	}
	if rowCount == 0 {
		return api.Session{}, errUnauthenticated
	}
	user, err := requireUser(s.queries.GetUser(ctx, caller.UserID))
	if err != nil {
		return api.Session{}, err
	}
	return s.signSession(user, caller.SessionID, expiresAt)
}

// Logout revokes the caller's session and the push tokens registered with it.
func (s *Service) Logout(ctx context.Context, caller Caller) error {
	return db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		if _, err := lockUser(ctx, queries, caller.UserID); err != nil {
			return err
		}
		if err := queries.DeleteSessionPushTokens(ctx, caller.SessionID); err != nil {
			return fmt.Errorf("delete push tokens: user_id=%s: %w", caller.UserID, err)
		}
		if err := queries.DeleteSession(ctx, caller.SessionID); err != nil {
			return fmt.Errorf("delete session: user_id=%s: %w", caller.UserID, err)
		}
		return nil
	})
}

func requireSession(ctx context.Context, queries *db.Queries, sessionID uuid.UUID) (userID uuid.UUID, err error) {
	userID, err = queries.GetSessionUserID(ctx, sessionID)
	return userID, wrapQueryError(err, "get session", errUnauthenticated)
}

func (s *Service) createSession(ctx context.Context, queries *db.Queries, user db.User) (api.Session, error) {
	session := db.CreateSessionParams{ID: uuid.New(), UserID: user.ID, ExpiresAt: s.Now().Add(sessionLifetime)}
	if err := queries.CreateSession(ctx, session); err != nil {
		return api.Session{}, fmt.Errorf("create session: user_id=%s: %w", user.ID, err)
	}
	return s.signSession(user, session.ID, session.ExpiresAt)
}

func (s *Service) signSession(user db.User, sessionID uuid.UUID, expiresAt time.Time) (api.Session, error) {
	claims := jwt.RegisteredClaims{
		ID: sessionID.String(), Subject: user.ID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt),
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.JWTSecret)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign token: user_id=%s: %w", user.ID, err)
	}
	return api.Session{Token: token, User: buildUser(user)}, nil
}
