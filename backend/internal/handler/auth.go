package handler

import (
	"net/http"

	"mainstay/internal/api"
)

func (h *handler) Register(w http.ResponseWriter, r *http.Request) {
	respondToBody(h, w, r, http.StatusCreated, func(credentials api.Credentials) (any, error) {
		return h.service.Register(r.Context(), h.getClientAddress(r), credentials)
	})
}

func (h *handler) Login(w http.ResponseWriter, r *http.Request) {
	respondToBody(h, w, r, http.StatusOK, func(credentials api.Credentials) (any, error) {
		return h.service.Login(r.Context(), h.getClientAddress(r), credentials)
	})
}

func (h *handler) RefreshSession(w http.ResponseWriter, r *http.Request) {
	session, err := h.service.RefreshSession(r.Context(), getCaller(r))
	h.writeResult(w, r, http.StatusOK, session, err)
}

func (h *handler) Logout(w http.ResponseWriter, r *http.Request) {
	h.writeEmptyResult(w, r, h.service.Logout(r.Context(), getCaller(r)))
}

func (h *handler) RequestPasswordReset(w http.ResponseWriter, r *http.Request) {
	acceptBody(h, w, r, func(request api.PasswordResetRequest) error {
		return h.service.RequestPasswordReset(r.Context(), h.getClientAddress(r), request)
	})
}

func (h *handler) ConfirmPasswordReset(w http.ResponseWriter, r *http.Request) {
	respondToBody(h, w, r, http.StatusOK, func(confirmation api.PasswordResetConfirmation) (any, error) {
		return h.service.ConfirmPasswordReset(r.Context(), h.getClientAddress(r), confirmation)
	})
}
