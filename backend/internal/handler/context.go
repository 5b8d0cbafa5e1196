package handler

import (
	"net/http"

	"github.com/google/uuid"

	"mainstay/internal/service"
)

type (
	callerKey struct{}
	hubIDKey  struct{}
)

// getCaller returns the user that the middleware authenticated.
func getCaller(r *http.Request) service.Caller {
	caller, _ := r.Context().Value(callerKey{}).(service.Caller)
	return caller
}

// getAuthenticatedHubID returns the hub that the middleware authenticated.
func getAuthenticatedHubID(r *http.Request) uuid.UUID {
	hubID, _ := r.Context().Value(hubIDKey{}).(uuid.UUID)
	return hubID
}
