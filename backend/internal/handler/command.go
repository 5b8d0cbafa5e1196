package handler

import (
	"net/http"

	"mainstay/internal/api"
	"mainstay/internal/httpjson"
)

func (h *handler) CreateCommand(w http.ResponseWriter, r *http.Request, hubID api.HubID) {
	request, err := httpjson.DecodeBody[api.CommandRequest](w, r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	command, err := h.service.CreateCommand(r.Context(), getCaller(r), hubID, request)
	h.writeResult(w, r, http.StatusAccepted, command, err)
}

func (h *handler) GetCommand(w http.ResponseWriter, r *http.Request, commandID api.CommandID) {
	command, err := h.service.GetCommand(r.Context(), getCaller(r), commandID)
	h.writeResult(w, r, http.StatusOK, command, err)
}
