package push

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"
)

const (
	successResponse = `{"counts":1,"logs":[],"success":"ok"}`
	dataFields      = `"hubId":"00000000-0000-0000-0000-000000000000",` +
		`"alertId":"00000000-0000-0000-0000-000000000000","eventType":"leak_detected"`
	commonFields = `"tokens":["phone"],"title":"Leak","message":"Water","priority":"high","sound":"default",
		"data":{` + dataFields + `,"body":{` + dataFields + `}}`
)

// sendToGateway returns the body that a gateway with the given response received.
func sendToGateway(t *testing.T, message Message, statusCode int, response string) (body []byte, err error) {
	t.Helper()
	mux := http.NewServeMux()
	mux.HandleFunc("POST /relay/push", func(w http.ResponseWriter, r *http.Request) {
		body, _ = io.ReadAll(r.Body)
		w.WriteHeader(statusCode)
		_, _ = io.WriteString(w, response)
	})
	server := httptest.NewServer(mux)
	err = NewGateway(server.URL+"/relay/push", "app.mainstay.mobile").Send(t.Context(), message)
	server.Close()
	return body, err
}

func TestSend_PostsTheFieldsOfEachPlatform(t *testing.T) {
	for name, testCase := range map[string]struct {
		message        Message
		expectedFields string
	}{
		"critical on iOS": {
			Message{Platform: "ios", Critical: true},
			`"platform":1,"topic":"app.mainstay.mobile","push_type":"alert","interruption_level":"time-sensitive"`,
		},
		"warning on iOS": {
			Message{Platform: "ios"},
			`"platform":1,"topic":"app.mainstay.mobile","push_type":"alert","interruption_level":"active"`,
		},
		"critical on Android": {
			Message{Platform: "android", Critical: true},
			`"platform":2,"android":{"priority":"high","notification":{"channel_id":"leaks"}}`,
		},
		"warning on Android": {
			Message{Platform: "android"},
			`"platform":2,"android":{"priority":"high","notification":{"channel_id":"alerts"}}`,
		},
	} {
		message := testCase.message
		message.Token, message.Title, message.Body, message.Data.EventType = "phone", "Leak", "Water", "leak_detected"
		expectedBody := `{"notifications":[{` + commonFields + "," + testCase.expectedFields + `}]}`

		body, err := sendToGateway(t, message, http.StatusOK, successResponse)

		var expected, actual any
		if err := errors.Join(
			err,
			json.Unmarshal([]byte(expectedBody), &expected),
			json.Unmarshal(body, &actual),
		); err != nil {
			t.Fatalf("%s: %v", name, err)
		}
		if difference := cmp.Diff(expected, actual); difference != "" {
			t.Errorf("%s: mismatch (-expected +actual):\n%s", name, difference)
		}
	}
}

func TestSend_FailsUnlessTheGatewayConfirmsThePush(t *testing.T) {
	for name, testCase := range map[string]struct {
		statusCode           int
		response             string
		expectedUnregistered bool
	}{
		"error status":           {http.StatusBadGateway, successResponse, false},
		"not JSON":               {http.StatusOK, "<html>", false},
		"platform disabled":      {http.StatusOK, `{"counts":0,"logs":[]}`, false},
		"wrong APNs environment": {http.StatusOK, `{"counts":1,"logs":[{"error":"BadDeviceToken"}]}`, false},
		"APNs token gone":        {http.StatusOK, `{"counts":1,"logs":[{"error":"Unregistered"}]}`, true},
		"FCM token gone":         {http.StatusOK, `{"counts":1,"logs":[{"error":"Requested entity was not found."}]}`, true},
	} {
		_, actual := sendToGateway(t, Message{}, testCase.statusCode, testCase.response)

		if actual == nil || errors.Is(actual, ErrUnregistered) != testCase.expectedUnregistered {
			t.Errorf(
				"%s: expected an error with unregistered=%t, actual %v",
				name,
				testCase.expectedUnregistered,
				actual,
			)
		}
	}
}

func TestSend_KeepsTheURLOutOfItsError(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		panic(http.ErrAbortHandler)
	}))
	defer server.Close()

	actual := NewGateway(server.URL+"/api/push?key=secret", "").Send(t.Context(), Message{})

	if actual == nil || strings.Contains(actual.Error(), "secret") {
		t.Errorf("expected an error without the URL, actual %v", actual)
	}
}
