package handler_test

import (
	"net/http"
	"strings"
	"testing"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func TestListHubs_GivesTheCallersRoleInEachHome(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateHome().AddMember(memberEmail)
	user.ClaimHub(server.ProvisionHub())

	var actual []api.Role
	for _, hub := range listUserHubs(user) {
		actual = append(actual, hub.Role)
	}

	servertest.ExpectEqual(t, []api.Role{api.RoleMember, api.RoleOwner}, actual)
}

func TestUpdateHub_KeepsTheFieldsThatAreLeftOut(t *testing.T) {
	home := servertest.Start(t).CreateHome()
	expected := servertest.Decode[api.Hub](
		home.Owner.Patch(home.GetPath(""), `{"remoteEnabled":true,"timezone":"Europe/Paris"}`),
	)
	expected.Name = `O'Neil's <b>"cabin"</b>; 山`

	home.Owner.Patch(home.GetPath(""), api.HubUpdate{Name: &expected.Name}).ExpectStatus(http.StatusOK)

	servertest.ExpectEqual(t, []api.Hub{expected}, listUserHubs(home.Owner))
}

func TestUpdateHub_SendsTheZoneToTheHub(t *testing.T) {
	home := servertest.Start(t).CreateHome()

	home.Owner.Patch(home.GetPath(""), `{"timezone":"America/St_Johns"}`).ExpectStatus(http.StatusOK)

	servertest.ExpectEqual(t, "America/St_Johns", getSyncConfig(home.Hub).Timezone)
}

func TestUpdateHub_RefusesAMembersWholeRequestWithRemoteEnabled(t *testing.T) {
	home := servertest.Start(t).CreateHome()
	expected := listUserHubs(home.Owner)

	home.AddMember(memberEmail).Patch(home.GetPath(""), `{"name":"Cabin","remoteEnabled":true}`).
		ExpectError(api.ErrorCodePermissionDenied)

	servertest.ExpectEqual(t, expected, listUserHubs(home.Owner))
}

func TestUpdateHub_RefusesAnInvalidZone(t *testing.T) {
	home := servertest.Start(t).CreateHome()
	for _, zone := range []string{"", "Local", "localtime", "Mars/Olympus", "America", "+05:30", "UTC\x00"} {
		expectInvalidField(t, home.Owner.Patch(home.GetPath(""), api.HubUpdate{Timezone: &zone}), "timezone")
	}
}

func TestUpdateHub_RefusesAnInvalidName(t *testing.T) {
	home := servertest.Start(t).CreateHome()
	for _, name := range []string{"", "  ", "a\x00b", strings.Repeat("é", 61)} {
		expectInvalidField(t, home.Owner.Patch(home.GetPath(""), api.HubUpdate{Name: &name}), "name")
	}
}

func TestGetLocalAccess_ReturnsTheKeyThatTheHubHoldsForTheCaller(t *testing.T) {
	home := servertest.Start(t).CreateHome()
	member := home.AddMember(memberEmail)

	access := servertest.Decode[api.LocalAccess](member.Get(home.GetPath("/local-access")))

	var actual []api.HubMember
	for _, hubMember := range getSyncConfig(home.Hub).Members {
		if hubMember.SigningKey == access.SigningKey {
			actual = append(actual, hubMember)
		}
	}
	expected := []api.HubMember{
		{MemberID: access.MemberID, UserID: member.ID, Role: api.RoleMember, SigningKey: access.SigningKey},
	}
	servertest.ExpectEqual(t, expected, actual)
}
