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

// SyncHub keeps the response out of its own stack frame. The runtime shrinks the stack of a
// waiting goroutine from 16 to 8 KB only while its frames take less than about 3 KB.
func (h *handler) SyncHub(w http.ResponseWriter, r *http.Request, params api.SyncHubParams) {
	if params.AfterVersion != nil {
		err := h.service.WaitForSyncVersion(r.Context(), getAuthenticatedHubID(r), *params.AfterVersion)
		if err != nil {
			h.writeError(w, r, err)
			return
		}
	}
	h.writeHubSync(w, r)
}

func (h *handler) writeHubSync(w http.ResponseWriter, r *http.Request) {
	hubSync, err := h.service.GetHubSync(r.Context(), getAuthenticatedHubID(r))
	h.writeResult(w, r, http.StatusOK, hubSync, err)
}
