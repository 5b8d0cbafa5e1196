package handler

import (
	"net/http"
	"strconv"

	"mainstay/internal/api"
	"mainstay/internal/httpjson"
)

func (h *handler) PutSnapshot(w http.ResponseWriter, r *http.Request, snapshotID api.SnapshotID) {
	upload, err := httpjson.DecodeBody[api.SnapshotUpload](w, r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	h.writeEmptyResult(w, r, h.service.PutSnapshot(r.Context(), getAuthenticatedHubID(r), snapshotID, upload))
}

func (h *handler) GetLatestSnapshot(w http.ResponseWriter, r *http.Request, hubID api.HubID) {
	h.serveSnapshot(w, r, hubID, nil)
}

func (h *handler) GetSnapshot(w http.ResponseWriter, r *http.Request, hubID api.HubID, snapshotID api.SnapshotID) {
	h.serveSnapshot(w, r, hubID, &snapshotID)
}

func (h *handler) serveSnapshot(w http.ResponseWriter, r *http.Request, hubID api.HubID, snapshotID *api.SnapshotID) {
	snapshot, err := h.service.OpenSnapshot(r.Context(), getCaller(r), hubID, snapshotID)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	defer snapshot.File.Close()
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Cache-Control", "private, no-cache")
	w.Header().Set("ETag", strconv.Quote(snapshot.ID.String()))
	http.ServeContent(w, r, "", snapshot.ReceivedAt, snapshot.File)
}
