package handler

import (
	"net/http"

	"mainstay/internal/api"
)

func (h *handler) GetUser(w http.ResponseWriter, r *http.Request) {
	user, err := h.service.GetUser(r.Context(), getCaller(r))
	h.writeResult(w, r, http.StatusOK, user, err)
}

func (h *handler) UpdateUser(w http.ResponseWriter, r *http.Request) {
	respondToBody(h, w, r, http.StatusOK, func(update api.UserUpdate) (any, error) {
		return h.service.UpdateUser(r.Context(), getCaller(r), update)
	})
}

func (h *handler) DeleteUser(w http.ResponseWriter, r *http.Request) {
	acceptBody(h, w, r, func(deletion api.AccountDeletion) error {
		return h.service.DeleteUser(r.Context(), getCaller(r), deletion)
	})
}

func (h *handler) ChangePassword(w http.ResponseWriter, r *http.Request) {
	acceptBody(h, w, r, func(change api.PasswordChange) error {
		return h.service.ChangePassword(r.Context(), getCaller(r), change)
	})
}

func (h *handler) RegisterPushToken(w http.ResponseWriter, r *http.Request) {
	acceptBody(h, w, r, func(registration api.PushTokenRegistration) error {
		return h.service.RegisterPushToken(r.Context(), getCaller(r), registration)
	})
}
