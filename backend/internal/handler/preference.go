package handler

import (
	"net/http"

	"mainstay/internal/api"
	"mainstay/internal/service"
)

func (h *handler) GetNotificationPreferences(w http.ResponseWriter, r *http.Request, hubID api.HubID) {
	preferences, err := h.service.GetNotificationPreferences(r.Context(), getCaller(r), hubID)
	h.writeResult(w, r, http.StatusOK, preferences, err)
}

func (h *handler) UpdateNotificationPreferences(w http.ResponseWriter, r *http.Request, hubID api.HubID) {
	respondToBody(h, w, r, http.StatusOK, func(update service.PreferenceUpdate) (any, error) {
		return h.service.UpdateNotificationPreferences(r.Context(), getCaller(r), hubID, update)
	})
}
