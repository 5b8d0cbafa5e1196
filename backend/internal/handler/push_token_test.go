package handler_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

// startTwoDevices registers the push tokens "phone" and "tablet" in two sessions of the owner.
func startTwoDevices(t *testing.T) (*servertest.Server, *servertest.Home) {
	server := servertest.Start(t)
	home := server.CreateHome()
	home.Owner.RegisterPushToken("phone")
	server.Login(ownerEmail).RegisterPushToken("tablet")
	return server, home
}

func TestPushToken_BelongsToItsLatestUser(t *testing.T) {
	server, home := startTwoDevices(t)

	server.RegisterUser(otherUserEmail).RegisterPushToken("tablet")
	reportLeak(server, home.Hub, nil)

	servertest.ExpectEqual(t, []string{"phone"}, listPushedTokens(server))
}

func TestPushToken_IsRevokedWithItsSession(t *testing.T) {
	server, home := startTwoDevices(t)

	home.Owner.Post("/auth/logout", nil).ExpectStatus(http.StatusNoContent)
	reportLeak(server, home.Hub, nil)

	servertest.ExpectEqual(t, []string{"tablet"}, listPushedTokens(server))
}

func TestPushToken_OfAnotherSessionIsRevokedByAPasswordChange(t *testing.T) {
	server, home := startTwoDevices(t)

	putPassword(home.Owner, servertest.Password).ExpectStatus(http.StatusNoContent)
	reportLeak(server, home.Hub, nil)

	servertest.ExpectEqual(t, []string{"phone"}, listPushedTokens(server))
}

func TestPushToken_OutlivesTheExpiryOfItsSession(t *testing.T) {
	server, home := startTwoDevices(t)

	server.JumpClock(sessionLifetime + time.Hour)
	server.DrainOutbox()
	reportLeak(server, home.Hub, nil)

	servertest.ExpectEqual(t, []string{"phone", "tablet"}, listPushedTokens(server))
}

func TestPushToken_OldestAreDroppedPastTwenty(t *testing.T) {
	server, home := startTwoDevices(t)
	var expected []string
	for index := range 20 {
		server.JumpClock(time.Second)
		expected = append(expected, fmt.Sprintf("token-%02d", index))
		home.Owner.RegisterPushToken(expected[index])
	}

	reportLeak(server, home.Hub, nil)

	servertest.ExpectEqual(t, expected, listPushedTokens(server))
}

func TestRegisterPushToken_RefusesAnInvalidField(t *testing.T) {
	user := servertest.Start(t).RegisterUser(ownerEmail)
	for _, token := range []string{"", "a\x00b", strings.Repeat("a", 1025)} {
		expectInvalidField(
			t,
			user.Post("/me/push-tokens", api.PushTokenRegistration{Token: token, Platform: api.PlatformIos}),
			"token",
		)
	}
	expectInvalidField(t, user.Post("/me/push-tokens", `{"token":"phone","platform":"web"}`), "platform")
}

func TestRemoveMember_DropsQueuedPushes(t *testing.T) {
	server, home := startTwoDevices(t)
	member := home.AddMember(memberEmail)
	member.RegisterPushToken("member")
	reportLeak(server, home.Hub, nil)

	home.Owner.Delete(home.GetMemberPath(member)).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, []string{"phone", "tablet"}, listPushedTokens(server))
}
