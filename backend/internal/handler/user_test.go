package handler_test

import (
	"net/http"
	"testing"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func putPassword(user *servertest.User, currentPassword string) servertest.Response {
	return user.Put("/me/password", api.PasswordChange{CurrentPassword: currentPassword, NewPassword: newPassword})
}

func deleteAccount(user *servertest.User, password string) servertest.Response {
	return user.Send(http.MethodDelete, "/me", api.AccountDeletion{Password: password})
}

func TestUpdateUser_StoresTheUnits(t *testing.T) {
	user := servertest.Start(t).RegisterUser(ownerEmail)

	user.Patch("/me", `{"units":"L"}`).ExpectStatus(http.StatusOK)

	servertest.ExpectEqual(t, api.UnitsL, servertest.Decode[api.User](user.Get("/me")).Units)
}

func TestUpdateUser_RefusesUnknownUnits(t *testing.T) {
	user := servertest.Start(t).RegisterUser(ownerEmail)

	expectInvalidField(t, user.Patch("/me", `{"units":"pints"}`), "units")
}

func TestChangePassword_ReplacesThePassword(t *testing.T) {
	server := servertest.Start(t)

	putPassword(server.RegisterUser(ownerEmail), servertest.Password).ExpectStatus(http.StatusNoContent)

	postLogin(server.NewAnonymousClient(), ownerEmail, newPassword).ExpectStatus(http.StatusOK)
	postLogin(server.NewAnonymousClient(), ownerEmail, servertest.Password).ExpectError(api.ErrorCodeInvalidCredentials)
}

func TestChangePassword_RevokesOnlyTheOtherSessions(t *testing.T) {
	server := servertest.Start(t)
	phone, tablet := server.RegisterUser(ownerEmail), server.Login(ownerEmail)

	putPassword(phone, servertest.Password).ExpectStatus(http.StatusNoContent)

	phone.Get("/me").ExpectStatus(http.StatusOK)
	tablet.Get("/me").ExpectError(api.ErrorCodeUnauthenticated)
}

func TestChangePassword_RevokesAPendingResetCode(t *testing.T) {
	server, code := startReset(t)

	putPassword(server.Login(ownerEmail), servertest.Password).ExpectStatus(http.StatusNoContent)

	confirmReset(server.NewAnonymousClient(), ownerEmail, code).ExpectError(api.ErrorCodeResetCodeRejected)
}

func TestPasswordChecks_ShareOneThrottle(t *testing.T) {
	user := servertest.Start(t).RegisterUser(ownerEmail)
	for range 7 {
		putPassword(user, wrongPassword).ExpectError(api.ErrorCodeInvalidCredentials)
	}

	deleteAccount(user, servertest.Password).ExpectError(api.ErrorCodeRateLimited)
}

func TestDeleteUser_KeepsTheAccountAfterAWrongPassword(t *testing.T) {
	home := servertest.Start(t).CreateHome()

	deleteAccount(home.Owner, wrongPassword).ExpectError(api.ErrorCodeInvalidCredentials)

	servertest.ExpectEqual(t, 1, len(listUserHubs(home.Owner)))
}

func TestDeleteUser_RevokesEverySession(t *testing.T) {
	server := servertest.Start(t)
	phone, tablet := server.RegisterUser(ownerEmail), server.Login(ownerEmail)

	deleteAccount(phone, servertest.Password).ExpectStatus(http.StatusNoContent)

	tablet.Get("/me").ExpectError(api.ErrorCodeUnauthenticated)
}

func TestDeleteUser_ReleasesOwnedHubsAndOnlyLeavesOthers(t *testing.T) {
	server := servertest.Start(t)
	sharedHome := server.CreateHome()
	user := sharedHome.AddMember(memberEmail)
	ownHome := user.ClaimHub(server.ProvisionHub())

	deleteAccount(user, servertest.Password).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, nil, getSyncConfig(ownHome.Hub).ClaimID)
	servertest.ExpectEqual(t, []string{"owner@example.com active"}, describeMembers(sharedHome))
}

func TestDeleteUser_LetsTheAddressRegisterAgainWithNoHomes(t *testing.T) {
	server := servertest.Start(t)
	deleteAccount(server.CreateHome().Owner, servertest.Password).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, []api.Hub{}, listUserHubs(server.RegisterUser(ownerEmail)))
}
