package handler_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

// authorizationFixture is a home with one resource of each kind, and a caller of each kind.
type authorizationFixture struct {
	server                                    *servertest.Server
	home, otherHome                           *servertest.Home
	invitee, removedMember, member, nonMember *servertest.User
	placeholders                              *strings.Replacer
}

func startAuthorizationFixture(t *testing.T) authorizationFixture {
	server := servertest.Start(t)
	home, nonMember := server.CreateHome(), server.RegisterUser(otherUserEmail)
	fixture := authorizationFixture{
		server:        server,
		home:          home,
		otherHome:     nonMember.ClaimHub(server.ProvisionHub()),
		nonMember:     nonMember,
		invitee:       server.RegisterUser("invitee@example.com"),
		removedMember: home.AddMember("removed@example.com"),
		member:        home.AddMember(memberEmail),
	}
	home.Owner.Patch(home.GetPath(""), `{"remoteEnabled":true}`).ExpectStatus(http.StatusOK)
	reportLeak(server, home.Hub, nil)
	command := api.CommandRequest{ID: uuid.New(), Kind: api.CommandKindCloseValve}
	fixture.removedMember.Post(home.GetPath("/commands"), command).ExpectStatus(http.StatusAccepted)
	home.Owner.Delete(home.GetMemberPath(fixture.removedMember)).ExpectStatus(http.StatusNoContent)
	fixture.placeholders = strings.NewReplacer(
		"{hubId}", home.Hub.ID.String(),
		"{serial}", home.Hub.Serial,
		"{claimCode}", home.Hub.ClaimCode,
		"{password}", servertest.Password,
		"{commandId}", command.ID.String(),
		"{snapshotId}", storeSnapshot(server, home.Hub),
		"{memberId}", servertest.Decode[api.Member](postInvitation(home, fixture.invitee.Email)).ID.String(),
		"{alertId}", servertest.Decode[api.AlertList](home.Owner.Get(home.GetPath("/alerts"))).Alerts[0].ID.String(),
	)
	return fixture
}

// sendAsEveryCaller sends in order of rising privilege, so a request that deletes the resource comes last.
func (f authorizationFixture) sendAsEveryCaller(method, path, body string) statusByCaller {
	send := func(client servertest.Client) int {
		uniqueBody := strings.ReplaceAll(body, "{unique}", uuid.NewString())
		return client.Send(method, f.placeholders.Replace(path), f.placeholders.Replace(uniqueBody)).StatusCode
	}
	return statusByCaller{
		Anonymous:     send(f.server.NewAnonymousClient()),
		OtherHub:      send(f.otherHome.Hub.Client),
		NonMember:     send(f.nonMember.Client),
		Invitee:       send(f.invitee.Client),
		RemovedMember: send(f.removedMember.Client),
		Member:        send(f.member.Client),
		Owner:         send(f.home.Owner.Client),
		Hub:           send(f.home.Hub.Client),
	}
}

func runForEachOperation(t *testing.T, check func(t *testing.T, method, path string, operation *openapi3.Operation)) {
	contract, err := servertest.LoadContract()
	if err != nil {
		t.Fatal(err)
	}
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) { check(t, method, path, operation) })
		}
	}
}

func TestAuthorization_EveryOperationRespondsToEveryCallerAsTheTableSays(t *testing.T) {
	runForEachOperation(t, func(t *testing.T, method, path string, operation *openapi3.Operation) {
		row, exists := authorizationTable[operation.OperationID]
		if !exists {
			t.Fatalf("authorizationTable has no expectation for %s %s", method, path)
		}

		actual := startAuthorizationFixture(t).sendAsEveryCaller(method, path, row.body)

		servertest.ExpectEqual(t, row.expected, actual)
	})
}

func TestAuthorization_TableMatchesTheSecuritySchemes(t *testing.T) {
	runForEachOperation(t, func(t *testing.T, _, _ string, operation *openapi3.Operation) {
		// Without its own entry, an operation has the file's default scheme, userToken.
		isPublic := operation.Security != nil && len(*operation.Security) == 0
		isForHubs := operation.Security != nil && !isPublic && (*operation.Security)[0]["hubToken"] != nil
		expected := map[string]bool{"anonymous": isPublic, "user": !isForHubs, "hub": isPublic || isForHubs}

		statuses := authorizationTable[operation.OperationID].expected
		actual := map[string]bool{
			"anonymous": statuses.Anonymous != 401, "user": statuses.Owner != 401, "hub": statuses.Hub != 401,
		}

		servertest.ExpectEqual(t, expected, actual)
	})
}

func TestAuthorization_AnotherHubCannotReplaceASnapshot(t *testing.T) {
	fixture := startAuthorizationFixture(t)
	snapshotPath := fixture.placeholders.Replace("/snapshots/{snapshotId}")
	expected := servertest.Decode[api.Snapshot](fixture.member.Get(fixture.home.GetPath(snapshotPath)))

	fixture.otherHome.Hub.Put("/hub"+snapshotPath, authorizationTable["putSnapshot"].body).
		ExpectStatus(http.StatusNoContent)

	servertest.ExpectEqual(
		t,
		expected,
		servertest.Decode[api.Snapshot](fixture.member.Get(fixture.home.GetPath(snapshotPath))),
	)
}
