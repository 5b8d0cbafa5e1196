package handler_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func TestRegister_ReturnsASessionForTheNewUser(t *testing.T) {
	user := servertest.Start(t).RegisterUser(ownerEmail)

	actual := servertest.Decode[api.User](user.Get("/me"))

	servertest.ExpectEqual(t, api.User{ID: user.ID, Email: ownerEmail, Units: api.UnitsGal}, actual)
}

func TestRegister_RefusesARegisteredAddressInAnyCase(t *testing.T) {
	server := servertest.Start(t)
	server.RegisterUser(ownerEmail)

	response := server.NewAnonymousClient().Post("/auth/register", api.Credentials{
		Email: " Owner@Example.COM ", Password: newPassword,
	})

	response.ExpectError(api.ErrorCodeEmailAlreadyRegistered)
}

func TestRegister_CreatesOneAccountFromConcurrentRequests(t *testing.T) {
	client := servertest.Start(t).NewAnonymousClient()

	actual := countConcurrentStatuses(8, func(int) servertest.Response {
		return client.Post("/auth/register", api.Credentials{Email: ownerEmail, Password: newPassword})
	})

	servertest.ExpectEqual(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 7}, actual)
}

func TestRegister_RefusesAnInvalidAddress(t *testing.T) {
	client := servertest.Start(t).NewAnonymousClient()
	for _, email := range []string{
		"", "owner", "owner@", "owner@example", "a@example.com, b@example.com",
		"Owner <owner@example.com>", "own er@example.com",
		"owner@example.com\r\nBcc: other-user@example.com", "own\x00er@example.com",
		strings.Repeat("a", 243) + "@example.com",
	} {
		expectInvalidField(
			t,
			client.Post("/auth/register", api.Credentials{Email: email, Password: newPassword}),
			"email",
		)
	}
}

func TestRegister_RefusesAPasswordOutsideTheLimits(t *testing.T) {
	client := servertest.Start(t).NewAnonymousClient()
	for _, password := range []string{"", "1234567", "ééééééé", strings.Repeat("a", 73), strings.Repeat("é", 37)} {
		expectInvalidField(
			t,
			client.Post("/auth/register", api.Credentials{Email: ownerEmail, Password: password}),
			"password",
		)
	}
}

func TestRegister_DoesNotThrottleSuccessesFromOneAddress(t *testing.T) {
	client := servertest.Start(t).NewAnonymousClient()

	actual := countConcurrentStatuses(110, func(index int) servertest.Response {
		return client.Post("/auth/register", api.Credentials{
			Email: fmt.Sprintf("user%d@example.com", index), Password: newPassword,
		})
	})

	servertest.ExpectEqual(t, map[int]int{http.StatusCreated: 110}, actual)
}

func TestRegister_ThrottlesProbesForRegisteredAddresses(t *testing.T) {
	server := servertest.Start(t)
	server.RegisterUser(ownerEmail)

	actual := countConcurrentStatuses(105, func(int) servertest.Response {
		return server.NewAnonymousClient().Post("/auth/register", api.Credentials{
			Email: ownerEmail, Password: newPassword,
		})
	})

	servertest.ExpectEqual(t, map[int]int{http.StatusConflict: 100, http.StatusTooManyRequests: 5}, actual)
}

func TestLogin_AcceptsTheAddressAsPasted(t *testing.T) {
	server := servertest.Start(t)
	expected := server.RegisterUser(ownerEmail).ID

	actual := server.Login("\u200b OWNER@example.com\u00a0\n").ID

	servertest.ExpectEqual(t, expected, actual)
}

func TestLogin_RespondsAlikeToAWrongPasswordAndAnUnknownAddress(t *testing.T) {
	server := servertest.Start(t)
	server.RegisterUser(ownerEmail)

	expected := postLogin(server.NewAnonymousClient(), ownerEmail, wrongPassword).
		ExpectError(api.ErrorCodeInvalidCredentials)
	actual := postLogin(server.NewAnonymousClient(), otherUserEmail, wrongPassword).
		ExpectError(api.ErrorCodeInvalidCredentials)

	servertest.ExpectEqual(t, expected, actual)
}

func TestLogin_RefusesTheLongestPasswordFollowedByMoreBytes(t *testing.T) {
	client := servertest.Start(t).NewAnonymousClient()
	password := strings.Repeat("a", 72)
	client.Post("/auth/register", api.Credentials{Email: ownerEmail, Password: password}).
		ExpectStatus(http.StatusCreated)

	expectInvalidField(t, postLogin(client, ownerEmail, password+"b"), "password")
}
