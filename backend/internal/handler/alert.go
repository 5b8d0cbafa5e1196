package handler

import (
	"net/http"

	"mainstay/internal/api"
)

func (h *handler) ListAlerts(w http.ResponseWriter, r *http.Request, hubID api.HubID) {
	alerts, err := h.service.ListAlerts(r.Context(), getCaller(r), hubID)
	h.writeResult(w, r, http.StatusOK, alerts, err)
}

func (h *handler) AcknowledgeAlert(w http.ResponseWriter, r *http.Request, alertID api.AlertID) {
	alert, err := h.service.AcknowledgeAlert(r.Context(), getCaller(r), alertID)
	h.writeResult(w, r, http.StatusOK, alert, err)
}
