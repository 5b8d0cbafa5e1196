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

const invitationLifetime = 7 * 24 * time.Hour

func postInvitation(home *servertest.Home, email string) servertest.Response {
	return home.Owner.Post(home.GetPath("/members"), api.InvitationRequest{Email: email})
}

func acceptInvitation(client servertest.Client, code string) servertest.Response {
	return client.Post("/invitations/accept", api.InvitationAcceptance{Code: code})
}

func startInvitation(
	t *testing.T,
) (server *servertest.Server, home *servertest.Home, invitee *servertest.User, code string) {
	server = servertest.Start(t)
	home = server.CreateHome()
	return server, home, server.RegisterUser(memberEmail), home.InviteUser(memberEmail)
}

func TestInviteMember_MailsALinkWithTheCodeInTextAndHTML(t *testing.T) {
	server, _, _, code := startInvitation(t)

	message := server.ListMailsTo(memberEmail)[0]

	for _, body := range []string{message.Text, message.HTML} {
		if expected := "mainstay://join?code=" + code; !strings.Contains(body, expected) {
			t.Errorf("expected %q in the body, actual %s", expected, body)
		}
	}
}

func TestInviteMember_ResendingReplacesTheCode(t *testing.T) {
	_, home, invitee, firstCode := startInvitation(t)

	secondCode := home.InviteUser(memberEmail)

	acceptInvitation(invitee.Client, firstCode).ExpectError(api.ErrorCodeInvitationCodeRejected)
	acceptInvitation(invitee.Client, secondCode).ExpectStatus(http.StatusOK)
}

func TestInviteMember_RefusesAMembersAddress(t *testing.T) {
	home := servertest.Start(t).CreateHome()

	postInvitation(home, " OWNER@example.com").ExpectError(api.ErrorCodeAlreadyMember)
}

func fillHousehold(home *servertest.Home) map[int]int {
	return countConcurrentStatuses(25, func(index int) servertest.Response {
		return postInvitation(home, fmt.Sprintf("user%d@example.com", index))
	})
}

func TestInviteMember_StopsAtTwentyMembersUnderConcurrency(t *testing.T) {
	home := servertest.Start(t).CreateHome()

	servertest.ExpectEqual(t, map[int]int{http.StatusCreated: 19, http.StatusConflict: 6}, fillHousehold(home))
}

func TestInviteMember_ResendsInAFullHousehold(t *testing.T) {
	_, home, _, _ := startInvitation(t)
	fillHousehold(home)

	postInvitation(home, memberEmail).ExpectStatus(http.StatusCreated)
}

func TestInviteMember_DoesNotCountExpiredInvitations(t *testing.T) {
	server := servertest.Start(t)
	home := server.CreateHome()
	fillHousehold(home)
	postInvitation(home, memberEmail).ExpectError(api.ErrorCodeMemberLimitReached)

	server.JumpClock(invitationLifetime)

	postInvitation(home, memberEmail).ExpectStatus(http.StatusCreated)
}

func TestInviteMember_ThrottlesMailToOneAddress(t *testing.T) {
	home := servertest.Start(t).CreateHome()

	actual := countConcurrentStatuses(7, func(int) servertest.Response { return postInvitation(home, memberEmail) })

	servertest.ExpectEqual(t, map[int]int{http.StatusCreated: 5, http.StatusTooManyRequests: 2}, actual)
}

func TestAcceptInvitation_WorksForAnAccountWithAnotherAddress(t *testing.T) {
	server, home, _, code := startInvitation(t)

	acceptInvitation(server.RegisterUser("other@example.com").Client, strings.ToLower(code)).ExpectStatus(http.StatusOK)

	servertest.ExpectEqual(t, []string{"owner@example.com active", "other@example.com active"}, describeMembers(home))
}

func TestAcceptInvitation_CodeWorksOnceUnderConcurrency(t *testing.T) {
	server, _, _, code := startInvitation(t)
	clients := createClaimants(server, 6)

	actual := countConcurrentStatuses(6, func(index int) servertest.Response {
		return acceptInvitation(clients[index], code)
	})

	servertest.ExpectEqual(t, map[int]int{http.StatusOK: 1, http.StatusForbidden: 5}, actual)
}

func TestAcceptInvitation_CodeExpiresAfterSevenDays(t *testing.T) {
	server, _, invitee, code := startInvitation(t)

	server.JumpClock(invitationLifetime)

	acceptInvitation(invitee.Client, code).ExpectError(api.ErrorCodeInvitationCodeRejected)
}

func TestAcceptInvitation_AMemberDoesNotUseTheCode(t *testing.T) {
	_, home, invitee, code := startInvitation(t)

	acceptInvitation(home.Owner.Client, code).ExpectError(api.ErrorCodeAlreadyMember)

	acceptInvitation(invitee.Client, code).ExpectStatus(http.StatusOK)
}

func TestAcceptInvitation_ThrottlesConcurrentGuesses(t *testing.T) {
	_, _, invitee, code := startInvitation(t)

	actual := countConcurrentStatuses(25, func(int) servertest.Response {
		return acceptInvitation(invitee.Client, wrongCode)
	})

	servertest.ExpectEqual(t, map[int]int{http.StatusForbidden: 10, http.StatusTooManyRequests: 15}, actual)
	acceptInvitation(invitee.Client, code).ExpectError(api.ErrorCodeRateLimited)
}
