package handler

import (
	"net/http"

	"mainstay/internal/api"
)

func (h *handler) CreateCommand(w http.ResponseWriter, r *http.Request, hubID api.HubID) {
	respondToBody(h, w, r, http.StatusAccepted, func(request api.CommandRequest) (any, error) {
		return h.service.CreateCommand(r.Context(), getCaller(r), hubID, request)
	})
}

func (h *handler) GetCommand(w http.ResponseWriter, r *http.Request, commandID api.CommandID) {
	command, err := h.service.GetCommand(r.Context(), getCaller(r), commandID)
	h.writeResult(w, r, http.StatusOK, command, err)
}
