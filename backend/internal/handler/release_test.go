package handler_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp/cmpopts"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func removeHome(home *servertest.Home) {
	home.Owner.Delete(home.GetPath("")).ExpectStatus(http.StatusNoContent)
}

func deleteOwner(home *servertest.Home) {
	deleteAccount(home.Owner, servertest.Password).ExpectStatus(http.StatusNoContent)
}

func pressResetButton(home *servertest.Home) {
	home.Hub.Post("/hub/release", nil).ExpectStatus(http.StatusNoContent)
}

var releases = map[string]struct {
	release            func(*servertest.Home)
	expectedRecipients []string
}{
	"home removed":  {removeHome, []string{memberEmail}},
	"owner deleted": {deleteOwner, []string{memberEmail}},
	"reset button":  {pressResetButton, []string{memberEmail, ownerEmail}},
}

// runForEachRelease runs check on a home with a member, once for each way of releasing it.
func runForEachRelease(
	t *testing.T,
	check func(t *testing.T, server *servertest.Server, home *servertest.Home, name string),
) {
	for name := range releases {
		t.Run(name, func(t *testing.T) {
			server := servertest.Start(t)
			home := server.CreateHome()
			home.AddMember(memberEmail)
			check(t, server, home, name)
		})
	}
}

func TestRelease_MailsTheMembersWhoDidNotAskForIt(t *testing.T) {
	runForEachRelease(t, func(t *testing.T, server *servertest.Server, home *servertest.Home, name string) {
		earlierMailCount := len(server.ListMails())

		releases[name].release(home)

		var actual []string
		for _, message := range server.ListMails()[earlierMailCount:] {
			actual = append(actual, message.To)
		}
		slices.Sort(actual)
		servertest.ExpectEqual(t, releases[name].expectedRecipients, actual)
	})
}

func TestRelease_SendsTheHubAnUnclaimedConfig(t *testing.T) {
	runForEachRelease(t, func(t *testing.T, server *servertest.Server, home *servertest.Home, name string) {
		home.Owner.Patch(home.GetPath(""), `{"timezone":"Asia/Tokyo"}`).ExpectStatus(http.StatusOK)
		reportLeak(server, home.Hub, nil)

		releases[name].release(home)

		servertest.ExpectEqual(t, api.HubConfig{Timezone: "UTC", Members: []api.HubMember{}}, getSyncConfig(home.Hub))
	})
}

func TestRelease_LeavesTheNextOwnerNoHistory(t *testing.T) {
	runForEachRelease(t, func(t *testing.T, server *servertest.Server, home *servertest.Home, name string) {
		server.JumpClock(time.Hour)
		reportLeak(server, home.Hub, nil)
		snapshotID := storeSnapshot(server, home.Hub)

		releases[name].release(home)

		nextHome := server.RegisterUser(otherUserEmail).ClaimHub(home.Hub)
		expectNoHistory(t, nextHome)
		nextHome.Owner.Get(home.GetPath("/snapshots/" + snapshotID)).ExpectError(api.ErrorCodeNotFound)
	})
}

func expectNoHistory(t *testing.T, home *servertest.Home) {
	t.Helper()
	servertest.ExpectEqual(
		t,
		[]api.Event{},
		servertest.Decode[api.EventPage](home.Owner.Get(home.GetPath("/events"))).Events,
	)
	servertest.ExpectEqual(
		t,
		[]api.Alert{},
		servertest.Decode[api.AlertList](home.Owner.Get(home.GetPath("/alerts"))).Alerts,
	)
	servertest.ExpectEqual(
		t,
		api.UsageTotals{},
		servertest.Decode[api.Usage](home.Owner.Get(home.GetPath("/usage"))).Totals,
	)
	home.Owner.Get(home.GetPath("/snapshots/latest")).ExpectError(api.ErrorCodeNotFound)
}

func TestRelease_LeavesTheNextOwnerNoHousehold(t *testing.T) {
	runForEachRelease(t, func(t *testing.T, server *servertest.Server, home *servertest.Home, name string) {
		home.InviteUser("invitee@example.com")

		releases[name].release(home)

		nextHome := server.RegisterUser(otherUserEmail).ClaimHub(home.Hub)
		servertest.ExpectEqual(t, []string{"other-user@example.com active"}, describeMembers(nextHome))
	})
}

func TestRelease_ResetsTheNameAndRemoteAccess(t *testing.T) {
	home := servertest.Start(t).CreateHome()
	expected := listUserHubs(home.Owner)
	home.Owner.Patch(home.GetPath(""), `{"name":"Cabin","remoteEnabled":true}`).ExpectStatus(http.StatusOK)

	removeHome(home)
	home.Owner.ClaimHub(home.Hub)

	servertest.ExpectEqual(t, expected, listUserHubs(home.Owner), cmpopts.IgnoreFields(api.Hub{}, "MemberID"))
}

func TestRelease_DiscardsHistoryThatTheHubQueuedUnderTheEarlierClaim(t *testing.T) {
	server := servertest.Start(t)
	home := server.CreateHome()
	earlierClaimID := getSyncConfig(home.Hub).ClaimID
	removeHome(home)
	nextHome := server.RegisterUser(otherUserEmail).ClaimHub(home.Hub)

	server.JumpClock(time.Hour)
	reportLeak(server, home.Hub, earlierClaimID)

	events := servertest.Decode[api.EventPage](nextHome.Owner.Get(home.GetPath("/events"))).Events
	servertest.ExpectEqual(t, []api.Event{}, events)
}

func TestReleaseHub_RetryDoesNotReleaseTheNextOwner(t *testing.T) {
	server := servertest.Start(t)
	home := server.CreateHome()
	path := "/hub/release?claimId=" + getSyncConfig(home.Hub).ClaimID.String()
	home.Hub.Post(path, nil).ExpectStatus(http.StatusNoContent)
	nextHome := server.RegisterUser(otherUserEmail).ClaimHub(home.Hub)

	home.Hub.Post(path, nil).ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(t, 1, len(listUserHubs(nextHome.Owner)))
}
