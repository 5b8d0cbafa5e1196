package servertest

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/google/go-cmp/cmp"

	"mainstay/internal/api"
)

// Response is a response that has been read whole.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
	t          testing.TB
	request    string
}

// ExpectStatus ends the test unless the response has the expected status.
func (r Response) ExpectStatus(expected int) {
	r.t.Helper()
	if r.StatusCode != expected {
		r.t.Fatalf("%s: expected status %d, actual %d: %s", r.request, expected, r.StatusCode, r.Body)
	}
}

// ExpectError ends the test unless the response is an error with the expected code, and returns it.
func (r Response) ExpectError(expected api.ErrorCode) api.Error {
	r.t.Helper()
	var actual api.Error
	if err := json.Unmarshal(r.Body, &actual); err != nil || actual.Code != expected {
		r.t.Fatalf("%s: expected error %s, actual status %d: %s", r.request, expected, r.StatusCode, r.Body)
	}
	return actual
}

// Decode ends the test unless the response is a success, and returns its body.
func Decode[T any](r Response) T {
	r.t.Helper()
	if r.StatusCode/100 != 2 {
		r.t.Fatalf("%s: expected success, actual status %d: %s", r.request, r.StatusCode, r.Body)
	}
	var value T
	if err := json.Unmarshal(r.Body, &value); err != nil {
		r.t.Fatalf("%s: decode response: %v: %s", r.request, err, r.Body)
	}
	return value
}

// ExpectEqual fails the test if actual differs from expected.
func ExpectEqual[T any](t testing.TB, expected, actual T, options ...cmp.Option) {
	t.Helper()
	if difference := cmp.Diff(expected, actual, options...); difference != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", difference)
	}
}
