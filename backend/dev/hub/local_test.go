package hub_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/hub/signing"
	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func TestLocalCommand_RunsOnceWhenReplayedWithinTheTimestampRange(t *testing.T) {
	f := newFixture(t)
	request := f.signRequest(member, http.MethodPost, "/commands", formatCommand(uuid.New(), "close_valve"))
	f.send(request)
	f.advance(29 * time.Second)
	f.send(request)
	servertest.ExpectEqual(t, 1, *f.GetState().Valve.CloseCount)
}

func TestLocalCommand_RespondsToBadRequestsWithAnError(t *testing.T) {
	f := newFixture(t)
	for body, expected := range map[string]string{
		formatCommand(uuid.New(), "stop_pairing"): "403 permission_denied, signed",
		formatCommand(uuid.New(), "open_valve"):   "400 invalid_argument, signed",
		`{"kind":"close_valve"}`:                  "400 invalid_argument, signed",
		`{"id":`:                                  "400 invalid_argument, signed",
		strings.Repeat(" ", 64<<10+1):             "413 payload_too_large, unsigned",
	} {
		servertest.ExpectEqual(
			t,
			expected,
			f.describeResponse(member, f.signRequest(member, http.MethodPost, "/commands", body)),
		)
	}
}

func TestLocalInterface_SendsItsTimeWithATimestampError(t *testing.T) {
	f := newFixture(t)
	request := f.signRequest(member, http.MethodGet, "/state", "")
	f.advance(time.Hour)
	var body api.Error
	f.requireNoError(json.Unmarshal(f.send(request).Body.Bytes(), &body))
	servertest.ExpectEqual(t, f.getNow(), *body.Details.HubTime)
}

// A request with a valid signature never crashes the hub and always gets a signed response; one
// with any other signature moves nothing.
func FuzzSignedLocalRequest(f *testing.F) {
	const id = `"id":"3b0c1d52-7f4e-4a8b-9c11-5e2d6f7a8b90"`
	for _, command := range []string{
		`"close_valve"`,
		`"open_valve","args":{"closeCount":0,"ignoreLeakAlarm":true}`,
		`"update_settings","args":{"irrigationSchedule":[{"weekdays":[1],"startTime":"12:00","durationMinutes":5}]}`,
		`"pause_flow_limits","args":{"durationMinutes":60},"expiresAt":"2026-06-01T12:00:10Z"`,
		`"start_pairing","args":{"deviceType":"filter"}`,
		`"rename_device","args":{"name":"\u0000"}`,
	} {
		f.Add("POST", "commands", "1780315200000", `{`+id+`,"kind":`+command+`}`, "")
	}
	f.Add("GET", "state", "-9223372036854775808", "", "00")
	f.Add("GET", "commands/x", "1780315200000", "", "")

	fixture := newFixture(f)
	savedState, err := fixture.SaveState()
	fixture.requireNoError(err)
	f.Fuzz(func(t *testing.T, method, path, timestamp, body, forgedSignature string) {
		if strings.Trim(path, "abcdefghijklmnopqrstuvwxyz0123456789-/") != "" || strings.Contains("/"+path, "//") ||
			path == "info" {
			t.Skip("net/http escapes or redirects the path, or it is public")
		}
		fixture.t = t
		fixture.restart(savedState)
		request := localRequest{method, "/" + path, body, owner.MemberID.String(), timestamp, forgedSignature}
		servertest.ExpectEqual(t, rejected, fixture.describeResponse(owner, request))
		servertest.ExpectEqual(t, 0, *fixture.GetState().Valve.CloseCount)

		key := fixture.getKey(owner)
		request.signature = key.SignRequest(method, request.path, timestamp, []byte(body))
		response := fixture.send(request)
		expected := key.SignResponse(request.signature, response.Code, response.Body.Bytes())
		servertest.ExpectEqual(t, expected, response.Header().Get(signing.SignatureHeader))
		if response.Code >= http.StatusInternalServerError {
			t.Fatalf("status %d: %s", response.Code, response.Body)
		}
	})
}
