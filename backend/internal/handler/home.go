package handler

import (
	"net/http"

	"mainstay/internal/api"
)

func (h *handler) ListHubs(w http.ResponseWriter, r *http.Request) {
	hubs, err := h.service.ListHubs(r.Context(), getCaller(r))
	h.writeResult(w, r, http.StatusOK, hubs, err)
}

func (h *handler) ClaimHub(w http.ResponseWriter, r *http.Request) {
	respondToBody(h, w, r, http.StatusOK, func(claim api.HubClaim) (any, error) {
		return h.service.ClaimHub(r.Context(), getCaller(r), claim)
	})
}

func (h *handler) UpdateHub(w http.ResponseWriter, r *http.Request, hubID api.HubID) {
	respondToBody(h, w, r, http.StatusOK, func(update api.HubUpdate) (any, error) {
		return h.service.UpdateHub(r.Context(), getCaller(r), hubID, update)
	})
}

func (h *handler) DeleteHub(w http.ResponseWriter, r *http.Request, hubID api.HubID) {
	h.writeEmptyResult(w, r, h.service.DeleteHub(r.Context(), getCaller(r), hubID))
}

func (h *handler) ReleaseHub(w http.ResponseWriter, r *http.Request, params api.ReleaseHubParams) {
	h.writeEmptyResult(w, r, h.service.ReleaseHub(r.Context(), getAuthenticatedHubID(r), params.ClaimID))
}

func (h *handler) GetLocalAccess(w http.ResponseWriter, r *http.Request, hubID api.HubID) {
	access, err := h.service.GetLocalAccess(r.Context(), getCaller(r), hubID)
	h.writeResult(w, r, http.StatusOK, access, err)
}
