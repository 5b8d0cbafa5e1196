package hub_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"mainstay/dev/hub/signing"
	"mainstay/internal/api"
)

// localRequest is a request as it is on the wire, so that a test can alter any part of it.
type localRequest struct {
	method, path, body             string
	memberID, timestamp, signature string
}

func formatCommand(id uuid.UUID, kind api.CommandKind) string {
	return fmt.Sprintf(`{"id":%q,"kind":%q}`, id, kind)
}

func (f *fixture) getKey(caller api.HubMember) signing.Key {
	key, err := signing.ParseKey(caller.SigningKey)
	f.requireNoError(err)
	return key
}

func (f *fixture) signRequest(caller api.HubMember, method, path, body string) localRequest {
	timestamp := strconv.FormatInt(f.getNow().UnixMilli(), 10)
	signature := f.getKey(caller).SignRequest(method, path, timestamp, []byte(body))
	return localRequest{method, path, body, caller.MemberID.String(), timestamp, signature}
}

func (f *fixture) send(request localRequest) *httptest.ResponseRecorder {
	r := httptest.NewRequest(http.MethodGet, "/", strings.NewReader(request.body))
	r.Method, r.URL = request.method, &url.URL{Path: request.path}
	r.Header.Set(signing.MemberHeader, request.memberID)
	r.Header.Set(signing.TimestampHeader, request.timestamp)
	r.Header.Set(signing.SignatureHeader, request.signature)
	response := httptest.NewRecorder()
	f.NewLocalHandler().ServeHTTP(response, r)
	return response
}

// describeResponse returns the status, the error code if any, and whether caller's key signed it.
func (f *fixture) describeResponse(caller api.HubMember, request localRequest) string {
	response := f.send(request)
	var body api.Error
	f.requireNoError(json.Unmarshal(response.Body.Bytes(), &body))
	description := strings.TrimSpace(fmt.Sprintf("%d %s", response.Code, body.Code))
	switch response.Header().Get(signing.SignatureHeader) {
	case "":
		return description + ", unsigned"
	case f.getKey(caller).SignResponse(request.signature, response.Code, response.Body.Bytes()):
		return description + ", signed"
	default:
		return description + ", wrongly signed"
	}
}
