package handler_test

import (
	"fmt"
	"net/http"
	"testing"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func describeMembers(home *servertest.Home) []string {
	var descriptions []string
	for _, member := range servertest.Decode[api.MemberList](home.Owner.Get(home.GetPath("/members"))).Members {
		descriptions = append(descriptions, member.Email+" "+string(member.Status))
	}
	return descriptions
}

func TestListMembers_ListsTheOwnerThenActiveThenPendingMembers(t *testing.T) {
	home := servertest.Start(t).CreateHome()
	home.InviteUser("invitee@example.com")
	home.AddMember(memberEmail)

	expected := []string{"owner@example.com active", "member@example.com active", "invitee@example.com pending"}
	servertest.ExpectEqual(t, expected, describeMembers(home))
}

func TestRemoveMember_RevokesAnInvitation(t *testing.T) {
	server := servertest.Start(t)
	home := server.CreateHome()
	invitation := servertest.Decode[api.Member](postInvitation(home, memberEmail))

	home.Owner.Delete(home.GetPath("/members/" + invitation.ID.String())).ExpectStatus(http.StatusNoContent)

	acceptInvitation(server.RegisterUser(memberEmail).Client, server.GetMailedCode(memberEmail)).
		ExpectError(api.ErrorCodeInvitationCodeRejected)
}

func TestRemoveMember_MakesTheHubDropTheKeyAtItsNextSync(t *testing.T) {
	home := servertest.Start(t).CreateHome()
	expected := getSyncConfig(home.Hub).Members
	member := home.AddMember(memberEmail)
	version := servertest.Decode[api.HubSync](home.Hub.Get("/hub/sync")).SyncVersion

	home.Owner.Delete(home.GetMemberPath(member)).ExpectStatus(http.StatusNoContent)

	actual := servertest.Decode[api.HubSync](home.Hub.Get(fmt.Sprintf("/hub/sync?afterVersion=%d", version)))
	servertest.ExpectEqual(t, version+1, actual.SyncVersion)
	servertest.ExpectEqual(t, expected, actual.Config.Members)
}

func TestRemoveMember_LetsAMemberLeave(t *testing.T) {
	home := servertest.Start(t).CreateHome()
	member := home.AddMember(memberEmail)

	member.Delete(home.GetMemberPath(member)).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, []api.Hub{}, listUserHubs(member))
}

func TestRemoveMember_DoesNotLetTheOwnerLeave(t *testing.T) {
	home := servertest.Start(t).CreateHome()

	home.Owner.Delete(home.GetMemberPath(home.Owner)).ExpectError(api.ErrorCodePermissionDenied)
}

func TestRemoveMember_DoesNotFindAMemberOfAnotherHome(t *testing.T) {
	server := servertest.Start(t)
	home := server.CreateHome()
	memberID := listUserHubs(home.AddMember(memberEmail))[0].MemberID
	otherHome := server.RegisterUser(otherUserEmail).ClaimHub(server.ProvisionHub())

	otherHome.Owner.Delete(otherHome.GetPath("/members/" + memberID.String())).ExpectError(api.ErrorCodeNotFound)
}
