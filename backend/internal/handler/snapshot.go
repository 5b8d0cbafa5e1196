package handler

import (
	"net/http"
	"strconv"

	"mainstay/internal/api"
)

func (h *handler) PutSnapshot(w http.ResponseWriter, r *http.Request, snapshotID api.SnapshotID) {
	acceptBody(h, w, r, func(upload api.SnapshotUpload) error {
		return h.service.PutSnapshot(r.Context(), getAuthenticatedHubID(r), snapshotID, upload)
	})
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
	w.Header().Set("ETag", strconv.Quote(snapshot.ID.String()))
	http.ServeContent(w, r, "", snapshot.ReceivedAt, snapshot.File)
}
