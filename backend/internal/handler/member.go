package handler

import (
	"net/http"

	"mainstay/internal/api"
)

func (h *handler) ListMembers(w http.ResponseWriter, r *http.Request, hubID api.HubID) {
	members, err := h.service.ListMembers(r.Context(), getCaller(r), hubID)
	h.writeResult(w, r, http.StatusOK, members, err)
}

func (h *handler) InviteMember(w http.ResponseWriter, r *http.Request, hubID api.HubID) {
	respondToBody(h, w, r, http.StatusCreated, func(request api.InvitationRequest) (any, error) {
		return h.service.InviteMember(r.Context(), getCaller(r), hubID, request)
	})
}

func (h *handler) RemoveMember(w http.ResponseWriter, r *http.Request, hubID api.HubID, memberID api.MemberID) {
	h.writeEmptyResult(w, r, h.service.RemoveMember(r.Context(), getCaller(r), hubID, memberID))
}

func (h *handler) AcceptInvitation(w http.ResponseWriter, r *http.Request) {
	respondToBody(h, w, r, http.StatusOK, func(acceptance api.InvitationAcceptance) (any, error) {
		return h.service.AcceptInvitation(r.Context(), getCaller(r), h.getClientAddress(r), acceptance)
	})
}
