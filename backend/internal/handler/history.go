package handler

import (
	"net/http"

	"mainstay/internal/api"
)

func (h *handler) GetHubState(w http.ResponseWriter, r *http.Request, hubID api.HubID) {
	state, err := h.service.GetHubState(r.Context(), getCaller(r), hubID)
	h.writeResult(w, r, http.StatusOK, state, err)
}

func (h *handler) GetUsage(w http.ResponseWriter, r *http.Request, hubID api.HubID, params api.GetUsageParams) {
	usage, err := h.service.GetUsage(r.Context(), getCaller(r), hubID, params)
	h.writeResult(w, r, http.StatusOK, usage, err)
}

func (h *handler) ListEvents(w http.ResponseWriter, r *http.Request, hubID api.HubID, params api.ListEventsParams) {
	page, err := h.service.ListEvents(r.Context(), getCaller(r), hubID, params)
	h.writeResult(w, r, http.StatusOK, page, err)
}
