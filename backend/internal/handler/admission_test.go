package handler

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"mainstay/internal/protocol"
)

func TestAdmitRequests_CountsALargeBodyAsSeveralRequests(t *testing.T) {
	class := routeClass{timeout: requestTimeout, capacity: newCapacity(4), acceptsLargeBodies: true}
	admit := new(handler).admitRequests(class, func(http.ResponseWriter, *http.Request) {})
	for contentLength, expected := range map[int64]int{
		0:                         http.StatusOK,
		3 * protocol.MaxBodyBytes: http.StatusOK,
		4 * protocol.MaxBodyBytes: http.StatusServiceUnavailable,
		-1:                        http.StatusServiceUnavailable,
	} {
		request, response := httptest.NewRequest(http.MethodPost, "/telemetry", nil), httptest.NewRecorder()
		request.ContentLength = contentLength

		admit(response, request)

		if actual := response.Code; actual != expected {
			t.Errorf("contentLength=%d: expected status %d, actual %d", contentLength, expected, actual)
		}
	}
}
