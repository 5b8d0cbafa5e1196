package handler

import (
	"net/http"

	"mainstay/internal/api"
	"mainstay/internal/httpjson"
	"mainstay/internal/protocol"
)

func (h *handler) PostTelemetry(w http.ResponseWriter, r *http.Request) {
	body, err := httpjson.ReadBody(w, r, protocol.MaxTelemetryBodyBytes)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	receipt, err := h.service.IngestTelemetry(r.Context(), getAuthenticatedHubID(r), body)
	h.writeResult(w, r, http.StatusOK, receipt, err)
}

func (h *handler) SyncHub(w http.ResponseWriter, r *http.Request, params api.SyncHubParams) {
	hubSync, err := h.service.SyncHub(r.Context(), getAuthenticatedHubID(r), params.AfterVersion)
	h.writeResult(w, r, http.StatusOK, hubSync, err)
}
