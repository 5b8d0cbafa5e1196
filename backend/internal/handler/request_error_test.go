package handler_test

import (
	"net/http"
	"strings"
	"testing"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

func TestRouter_RespondsToAnUnknownPathWithJSON(t *testing.T) {
	servertest.Start(t).NewAnonymousClient().Get("/unknown").ExpectError(api.ErrorCodeNotFound)
}

func TestRouter_RespondsToAWrongMethodWithTheAllowedOnes(t *testing.T) {
	response := servertest.Start(t).NewAnonymousClient().Post("/me", nil)

	response.ExpectError(api.ErrorCodeMethodNotAllowed)
	servertest.ExpectEqual(t, "GET, PATCH, DELETE", response.Header.Get("Allow"))
}

func TestRouter_NamesAMalformedParameter(t *testing.T) {
	user := servertest.Start(t).RegisterUser(ownerEmail)

	expectInvalidField(t, user.Get("/hubs/42/members"), "hubId")
}

func TestRouter_AuthenticatesBeforeParsingParameters(t *testing.T) {
	servertest.Start(t).NewAnonymousClient().Get("/hubs/42/members").ExpectError(api.ErrorCodeUnauthenticated)
}

func TestBody_MustBeOneJSONObject(t *testing.T) {
	user := servertest.Start(t).RegisterUser(ownerEmail)
	for _, body := range []string{"", "{", "[]", "{} {}", "units=L", strings.Repeat("[", 20_000)} {
		user.Patch("/me", body).ExpectError(api.ErrorCodeInvalidArgument)
	}
}

func TestBody_ErrorNamesAFieldOfTheWrongType(t *testing.T) {
	expectInvalidField(t, servertest.Start(t).NewAnonymousClient().Post("/auth/login", `{"email":7}`), "email")
}

func TestBody_IsRefusedPastTheLimit(t *testing.T) {
	user := servertest.Start(t).RegisterUser(ownerEmail)
	longestBody := "{}" + strings.Repeat(" ", protocol.MaxBodyBytes-2)

	user.Patch("/me", longestBody).ExpectStatus(http.StatusOK)
	user.Patch("/me", longestBody+" ").ExpectError(api.ErrorCodePayloadTooLarge)
}
