package handler_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func postResetRequest(server *servertest.Server, email string) servertest.Response {
	return server.NewAnonymousClient().Post("/auth/password-reset", api.PasswordResetRequest{Email: email})
}

func requestResetCode(server *servertest.Server) string {
	postResetRequest(server, ownerEmail).ExpectStatus(http.StatusNoContent)
	return server.GetMailedCode(ownerEmail)
}

func confirmReset(client servertest.Client, email, code string) servertest.Response {
	return client.Post("/auth/password-reset/confirm", api.PasswordResetConfirmation{
		Email: email, Code: code, Password: newPassword,
	})
}

func startReset(t *testing.T, options ...servertest.Option) (server *servertest.Server, code string) {
	server = servertest.Start(t, options...)
	server.RegisterUser(ownerEmail)
	return server, requestResetCode(server)
}

func TestPasswordReset_ReplacesThePassword(t *testing.T) {
	server, code := startReset(t)

	confirmReset(server.NewAnonymousClient(), ownerEmail, strings.ToLower(code[:4]+"-"+code[4:])).
		ExpectStatus(http.StatusOK)

	postLogin(server.NewAnonymousClient(), ownerEmail, newPassword).ExpectStatus(http.StatusOK)
	postLogin(server.NewAnonymousClient(), ownerEmail, servertest.Password).ExpectError(api.ErrorCodeInvalidCredentials)
}

func TestPasswordReset_ReplacesEverySessionWithANewOne(t *testing.T) {
	server, code := startReset(t)
	phone := server.Login(ownerEmail)

	session := servertest.Decode[api.Session](confirmReset(server.NewAnonymousClient(), ownerEmail, code))

	phone.Get("/me").ExpectError(api.ErrorCodeUnauthenticated)
	server.NewClient(session.Token).Get("/me").ExpectStatus(http.StatusOK)
}

func TestPasswordReset_SendsNothingToAnUnknownAddress(t *testing.T) {
	server := servertest.Start(t)

	postResetRequest(server, otherUserEmail).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, 0, len(server.ListMails()))
}

func TestPasswordReset_CodeWorksOnceUnderConcurrency(t *testing.T) {
	server, code := startReset(t)

	actual := countConcurrentStatuses(4, func(int) servertest.Response {
		return confirmReset(server.NewAnonymousClient(), ownerEmail, code)
	})

	servertest.ExpectEqual(t, map[int]int{http.StatusOK: 1, http.StatusForbidden: 3}, actual)
}

func TestPasswordReset_CodeExpiresAfterThirtyMinutes(t *testing.T) {
	server, code := startReset(t)

	server.JumpClock(30 * time.Minute)

	confirmReset(server.NewAnonymousClient(), ownerEmail, code).ExpectError(api.ErrorCodeResetCodeRejected)
}

func TestPasswordReset_NewCodeReplacesTheEarlierOne(t *testing.T) {
	server, firstCode := startReset(t)

	secondCode := requestResetCode(server)

	confirmReset(server.NewAnonymousClient(), ownerEmail, firstCode).ExpectError(api.ErrorCodeResetCodeRejected)
	confirmReset(server.NewAnonymousClient(), ownerEmail, secondCode).ExpectStatus(http.StatusOK)
}

func TestPasswordReset_CodeIsValidForItsOwnAccountOnly(t *testing.T) {
	server, code := startReset(t)
	server.RegisterUser(memberEmail)

	confirmReset(server.NewAnonymousClient(), memberEmail, code).ExpectError(api.ErrorCodeResetCodeRejected)
}

func TestPasswordReset_InvalidPasswordDoesNotUseTheCode(t *testing.T) {
	server, code := startReset(t)
	confirmation := api.PasswordResetConfirmation{Email: ownerEmail, Code: code, Password: "short"}

	expectInvalidField(t, server.NewAnonymousClient().Post("/auth/password-reset/confirm", confirmation), "password")

	confirmReset(server.NewAnonymousClient(), ownerEmail, code).ExpectStatus(http.StatusOK)
}

func TestPasswordReset_ThrottlesConcurrentGuesses(t *testing.T) {
	server, code := startReset(t)

	actual := countConcurrentStatuses(20, func(int) servertest.Response {
		return confirmReset(server.NewAnonymousClient(), ownerEmail, wrongCode)
	})

	servertest.ExpectEqual(t, map[int]int{http.StatusForbidden: 5, http.StatusTooManyRequests: 15}, actual)
	confirmReset(server.NewAnonymousClient(), ownerEmail, code).ExpectError(api.ErrorCodeRateLimited)
}

func TestPasswordReset_AnotherClientsGuessesDoNotInvalidateTheCode(t *testing.T) {
	server, code := startReset(t, trustLoopback)
	for range 10 {
		confirmReset(forwardFor(server, "203.0.113.1"), ownerEmail, wrongCode)
	}

	confirmReset(forwardFor(server, "203.0.113.2"), ownerEmail, code).ExpectStatus(http.StatusOK)
}

func TestPasswordReset_ThrottlesKnownAndUnknownAddressesAlike(t *testing.T) {
	server := servertest.Start(t)
	server.RegisterUser(ownerEmail)
	for _, email := range []string{ownerEmail, otherUserEmail} {
		actual := countConcurrentStatuses(7, func(int) servertest.Response { return postResetRequest(server, email) })

		servertest.ExpectEqual(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 2}, actual)
	}
}
