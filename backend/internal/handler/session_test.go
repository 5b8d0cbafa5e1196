package handler_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

const sessionLifetime = 365 * 24 * time.Hour

func TestSession_ExpiresAfterAYear(t *testing.T) {
	server := servertest.Start(t)
	user := server.RegisterUser(ownerEmail)

	server.JumpClock(sessionLifetime - time.Second)
	user.Get("/me").ExpectStatus(http.StatusOK)
	server.JumpClock(time.Second)

	user.Get("/me").ExpectError(api.ErrorCodeUnauthenticated)
}

func TestSession_RefusesATokenThatTheServerDidNotSign(t *testing.T) {
	server := servertest.Start(t)
	token, _, err := jwt.NewParser().ParseUnverified(server.RegisterUser(ownerEmail).Token, jwt.MapClaims{})
	if err != nil {
		t.Fatal(err)
	}
	keyByMethod := map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte(strings.Repeat("k", 32)),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	}
	for method, key := range keyByMethod {
		signedToken, err := jwt.NewWithClaims(method, token.Claims).SignedString(key)
		if err != nil {
			t.Fatal(err)
		}
		server.NewClient(signedToken).Get("/me").ExpectError(api.ErrorCodeUnauthenticated)
	}
}

func TestRefreshSession_IssuesATokenForAnotherYear(t *testing.T) {
	server := servertest.Start(t)
	user := server.RegisterUser(ownerEmail)
	server.JumpClock(sessionLifetime / 2)

	session := servertest.Decode[api.Session](user.Post("/auth/refresh", nil))
	server.JumpClock(sessionLifetime - time.Hour)
	server.DrainOutbox()

	server.NewClient(session.Token).Get("/me").ExpectStatus(http.StatusOK)
}

func TestLogout_RevokesEveryTokenOfTheSession(t *testing.T) {
	server := servertest.Start(t)
	user := server.RegisterUser(ownerEmail)
	server.JumpClock(time.Hour)
	refreshed := server.NewClient(servertest.Decode[api.Session](user.Post("/auth/refresh", nil)).Token)

	refreshed.Post("/auth/logout", nil).ExpectStatus(http.StatusNoContent)

	user.Get("/me").ExpectError(api.ErrorCodeUnauthenticated)
	refreshed.Get("/me").ExpectError(api.ErrorCodeUnauthenticated)
}

func TestLogout_KeepsOtherSessions(t *testing.T) {
	server := servertest.Start(t)
	phone := server.RegisterUser(ownerEmail)

	server.Login(ownerEmail).Post("/auth/logout", nil).ExpectStatus(http.StatusNoContent)

	phone.Get("/me").ExpectStatus(http.StatusOK)
}

func TestRetention_DeletesExpiredAccountRows(t *testing.T) {
	server := servertest.Start(t)
	server.CreateHome().InviteUser(memberEmail)
	requestResetCode(server)

	server.JumpClock(sessionLifetime)
	server.DrainOutbox()

	for _, table := range []string{"sessions", "password_resets", "invitations", "throttles"} {
		var rowCount int
		if err := server.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+table).
			Scan(&rowCount); err != nil ||
			rowCount != 0 {
			t.Errorf("%s: expected 0 rows, actual %d, error %v", table, rowCount, err)
		}
	}
}
