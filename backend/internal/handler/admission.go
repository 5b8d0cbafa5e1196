package handler

import (
	"context"
	"net/http"
	"strings"

	"golang.org/x/sync/semaphore"

	"mainstay/internal/protocol"
)

// capacity bounds the requests in flight, and with them the memory that their bodies take.
type capacity = semaphore.Weighted

func newCapacity(maxRequestCount int) *capacity {
	return semaphore.NewWeighted(int64(maxRequestCount))
}

// getRequestWeight counts a request once for each MaxBodyBytes that its body may hold.
func getRequestWeight(class routeClass, r *http.Request) int64 {
	if !class.acceptsLargeBodies {
		return 1
	}
	bodyBytes := r.ContentLength
	if bodyBytes < 0 || bodyBytes > protocol.MaxTelemetryBodyBytes {
		bodyBytes = protocol.MaxTelemetryBodyBytes
	}
	return 1 + bodyBytes/protocol.MaxBodyBytes
}

// admitRequests applies the class's capacity, deadline and authentication.
func (h *handler) admitRequests(class routeClass, next http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		weight := getRequestWeight(class, r)
		if !class.capacity.TryAcquire(weight) {
			h.writeError(w, r, errUnavailable)
			return
		}
		defer class.capacity.Release(weight)

		ctx, cancel := context.WithTimeout(r.Context(), class.timeout)
		defer cancel()
		if class.authenticate != nil {
			var err error
			if ctx, err = class.authenticate(ctx, getBearerToken(r)); err != nil {
				h.writeError(w, r, err)
				return
			}
		}
		next(w, r.WithContext(ctx))
	}
}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

func (h *handler) authenticateUser(ctx context.Context, token string) (context.Context, error) {
	caller, err := h.service.AuthenticateUser(ctx, token)
	return context.WithValue(ctx, callerKey{}, caller), err
}

func (h *handler) authenticateHub(ctx context.Context, token string) (context.Context, error) {
	hubID, err := h.service.AuthenticateHub(ctx, token)
	return context.WithValue(ctx, hubIDKey{}, hubID), err
}
