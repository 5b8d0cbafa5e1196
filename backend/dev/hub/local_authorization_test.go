package hub_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

const (
	rejected   = "401 signature_invalid, unsigned"
	outOfRange = "401 timestamp_out_of_range, signed"
)

var knownCommandID = uuid.New()

// expectation holds the responses to one route: to a member or the owner, to a caller whom the
// hub cannot authenticate, and to a member's request that is replayed after 31 s.
type expectation struct {
	body                             string
	authorized, unauthorized, replay string
}

var expectationByRoute = map[string]expectation{
	"GET /info":                 {"", "200, unsigned", "200, unsigned", "200, unsigned"},
	"GET /state":                {"", "200, signed", rejected, outOfRange},
	"POST /commands":            {formatCommand(uuid.New(), "close_valve"), "202, signed", rejected, outOfRange},
	"GET /commands/{commandId}": {"", "200, signed", rejected, outOfRange},
}

var alterationByName = map[string]func(*localRequest){
	"member":    func(r *localRequest) { r.memberID = owner.MemberID.String() },
	"timestamp": func(r *localRequest) { r.timestamp = r.timestamp[:len(r.timestamp)-1] + "1" },
	"body":      func(r *localRequest) { r.body += " " },
	"signature": func(r *localRequest) { r.signature = r.signature[1:] },
}

// forEachRoute runs test for every route of hub.yaml, with a new hub that knows knownCommandID.
func forEachRoute(
	t *testing.T,
	test func(t *testing.T, f *fixture, sign func(api.HubMember) localRequest, expected expectation),
) {
	loader := openapi3.NewLoader()
	loader.IsExternalRefsAllowed = true
	contract, err := loader.LoadFromFile("../../api/hub.yaml")
	if err != nil {
		t.Fatalf("load hub.yaml: %v", err)
	}
	for path, item := range contract.Paths.Map() {
		for method := range item.Operations() {
			t.Run(method+" "+path, func(t *testing.T) {
				expected, exists := expectationByRoute[method+" "+path]
				if !exists {
					t.Fatal("route has no entry in expectationByRoute")
				}
				f := newFixture(t)
				f.send(f.signRequest(owner, http.MethodPost, "/commands", formatCommand(knownCommandID, "reset_flow_timer")))
				test(t, f, func(caller api.HubMember) localRequest {
					return f.signRequest(
						caller,
						method,
						strings.ReplaceAll(path, "{commandId}", knownCommandID.String()),
						expected.body,
					)
				}, expected)
			})
		}
	}
}

func TestLocalInterface_ServesTheOwnerAndAMember(t *testing.T) {
	forEachRoute(t, func(t *testing.T, f *fixture, sign func(api.HubMember) localRequest, expected expectation) {
		servertest.ExpectEqual(t, expected.authorized, f.describeResponse(owner, sign(owner)))
		servertest.ExpectEqual(t, expected.authorized, f.describeResponse(member, sign(member)))
	})
}

func TestLocalInterface_RejectsAnAnonymousCaller(t *testing.T) {
	forEachRoute(t, func(t *testing.T, f *fixture, sign func(api.HubMember) localRequest, expected expectation) {
		request := sign(member)
		request.memberID, request.timestamp, request.signature = "", "", ""
		servertest.ExpectEqual(t, expected.unauthorized, f.describeResponse(member, request))
	})
}

func TestLocalInterface_RejectsANonMember(t *testing.T) {
	forEachRoute(t, func(t *testing.T, f *fixture, sign func(api.HubMember) localRequest, expected expectation) {
		nonMember := newMember(api.RoleOwner, "0c")
		servertest.ExpectEqual(t, expected.unauthorized, f.describeResponse(nonMember, sign(nonMember)))
	})
}

func TestLocalInterface_RejectsARemovedMemberAfterTheNextSync(t *testing.T) {
	forEachRoute(t, func(t *testing.T, f *fixture, sign func(api.HubMember) localRequest, expected expectation) {
		f.response.Config.Members = []api.HubMember{owner}
		f.requireNoError(f.Sync(t.Context()))
		servertest.ExpectEqual(t, expected.unauthorized, f.describeResponse(member, sign(member)))
	})
}

func TestLocalInterface_RejectsTheOwnerAfterTheResetButton(t *testing.T) {
	forEachRoute(t, func(t *testing.T, f *fixture, sign func(api.HubMember) localRequest, expected expectation) {
		f.PressResetButton()
		servertest.ExpectEqual(t, expected.unauthorized, f.describeResponse(owner, sign(owner)))
	})
}

func TestLocalInterface_RejectsAnAlteredRequest(t *testing.T) {
	forEachRoute(t, func(t *testing.T, f *fixture, sign func(api.HubMember) localRequest, expected expectation) {
		for name, alter := range alterationByName {
			request := sign(member)
			alter(&request)
			servertest.ExpectEqual(t, name+": "+expected.unauthorized, name+": "+f.describeResponse(member, request))
		}
	})
}

func TestLocalInterface_RejectsTheSignatureOfAnotherMethodOrPath(t *testing.T) {
	forEachRoute(t, func(t *testing.T, f *fixture, sign func(api.HubMember) localRequest, expected expectation) {
		request := sign(member)
		for _, other := range [][2]string{{http.MethodPut, request.path}, {request.method, "/other"}} {
			request.signature = f.signRequest(member, other[0], other[1], request.body).signature
			servertest.ExpectEqual(t, expected.unauthorized, f.describeResponse(member, request))
		}
	})
}

func TestLocalInterface_RejectsALateReplay(t *testing.T) {
	forEachRoute(t, func(t *testing.T, f *fixture, sign func(api.HubMember) localRequest, expected expectation) {
		request := sign(member)
		f.send(request)
		f.advance(31 * time.Second)
		servertest.ExpectEqual(t, expected.replay, f.describeResponse(member, request))
	})
}
