package systemtest

import (
	"bytes"
	"encoding/json"
	"net/http"
	"strconv"

	"github.com/google/uuid"

	"mainstay/dev/hub/signing"
	"mainstay/dev/seed"
	"mainstay/internal/api"
)

func newCommand(kind api.CommandKind, args api.CommandArgs) api.CommandRequest {
	return api.CommandRequest{ID: uuid.New(), Kind: kind, Args: &args}
}

// postCommand queues a command on the relay as the owner. The hub gets it at the next advance.
func (s *system) postCommand(request api.CommandRequest) error {
	return s.Accounts[0].Client.Call(s.t.Context(), http.MethodPost, s.GetPath("/commands"), request, nil)
}

// expectOutcome takes the error code of a failed command, and otherwise its state.
func (s *system) expectOutcome(expected string, request api.CommandRequest) {
	s.t.Helper()
	var command api.Command
	s.callAsOwner(http.MethodGet, "/commands/"+request.ID.String(), nil, &command)
	actual := string(command.State)
	if command.ErrorCode != nil {
		actual = string(*command.ErrorCode)
	}
	expectEqual(s, expected, actual)
}

// runCommand relays a command that the hub must accept.
func (s *system) runCommand(kind api.CommandKind, args api.CommandArgs) {
	s.t.Helper()
	request := newCommand(kind, args)
	s.requireNoError(s.postCommand(request))
	s.advance(0)
	s.expectOutcome("acked", request)
}

func (s *system) openValve() {
	s.t.Helper()
	s.runCommand("open_valve", api.CommandArgs{CloseCount: s.getServerState().ReportedState.Valve.CloseCount})
	s.advance(valveTravelDuration)
}

func (s *system) acknowledgeFirstAlert() {
	s.t.Helper()
	alert := getResource[api.AlertList](s, "/alerts").Alerts[0]
	s.callAsOwner(http.MethodPost, "/alerts/"+alert.ID.String()+"/ack", nil, nil)
}

func (s *system) getLocalAccess(account seed.Account) (access api.LocalAccess) {
	s.t.Helper()
	s.requireNoError(account.Client.Call(s.t.Context(), http.MethodGet, s.GetPath("/local-access"), nil, &access))
	return access
}

// postLocalCommand sends a signed command to the hub's reported address and returns the status.
func (s *system) postLocalCommand(access api.LocalAccess, command api.CommandRequest) int {
	s.t.Helper()
	key, err := signing.ParseKey(access.SigningKey)
	s.requireNoError(err)
	body, err := json.Marshal(command)
	s.requireNoError(err)
	request, err := http.NewRequestWithContext(
		s.t.Context(),
		http.MethodPost,
		"http://"+*access.LocalAddress+"/commands",
		bytes.NewReader(body),
	)
	s.requireNoError(err)
	timestamp := strconv.FormatInt(s.simulator.Clock.Now().UnixMilli(), 10)
	request.Header.Set(signing.MemberHeader, access.MemberID.String())
	request.Header.Set(signing.TimestampHeader, timestamp)
	request.Header.Set(signing.SignatureHeader, key.SignRequest(http.MethodPost, "/commands", timestamp, body))
	response, err := http.DefaultClient.Do(request)
	s.requireNoError(err)
	defer response.Body.Close()
	return response.StatusCode
}
