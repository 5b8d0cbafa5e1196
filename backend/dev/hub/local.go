package hub

import (
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/httpjson"
	"mainstay/internal/protocol"
)

// Info is the response to GET /info.
type Info struct {
	HubID    uuid.UUID `json:"hubId"`
	Serial   string    `json:"serial"`
	Claimed  bool      `json:"claimed"`
	Firmware string    `json:"firmware"`
	HubTime  time.Time `json:"hubTime"`
}

// NewLocalHandler returns the local interface, as api/hub.yaml describes it.
func (h *Hub) NewLocalHandler() http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /info", func(w http.ResponseWriter, _ *http.Request) {
		httpjson.WriteValue(w, http.StatusOK, h.GetInfo())
	})
	mux.Handle("GET /state", h.requireSignature(h.getLocalState))
	mux.Handle("POST /commands", h.requireSignature(h.createLocalCommand))
	mux.Handle("GET /commands/{commandId}", h.requireSignature(h.getLocalCommand))
	mux.Handle("/", h.requireSignature(func(_ http.ResponseWriter, r *http.Request, _ api.HubMember) error {
		return protocol.NewError(api.ErrorCodeNotFound, "route does not exist: %s %s", r.Method, r.URL.Path)
	}))
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		switch faults := h.GetFaults(); {
		case faults.IsUnplugged || faults.RefusesLocal:
			panic(http.ErrAbortHandler)
		case faults.HangsLocal || (faults.IgnoresCommands && r.Method == http.MethodPost):
			// net/http detects a client disconnect only after the body was read.
			_, _ = io.Copy(io.Discard, r.Body)
			<-r.Context().Done()
			panic(http.ErrAbortHandler)
		default:
			mux.ServeHTTP(w, r)
		}
	})
}

func (h *Hub) getLocalState(w http.ResponseWriter, _ *http.Request, _ api.HubMember) error {
	httpjson.WriteValue(w, http.StatusOK, h.GetState())
	return nil
}

func (h *Hub) createLocalCommand(w http.ResponseWriter, r *http.Request, member api.HubMember) error {
	request, err := httpjson.DecodeBody[api.CommandRequest](w, r)
	if err != nil {
		return err
	}
	if err := protocol.AuthorizeCommand(member.Role, request.Kind); err != nil {
		return err
	}
	defer h.lock()()
	command, err := protocol.NormalizeCommand(request, member.UserID, h.controller.GetWallTime())
	if err != nil {
		return err
	}
	result := h.controller.RunCommand(command)
	result.HubID = h.config.HubID
	httpjson.WriteValue(w, http.StatusAccepted, result)
	return nil
}

func (h *Hub) getLocalCommand(w http.ResponseWriter, r *http.Request, _ api.HubMember) error {
	id, err := uuid.Parse(r.PathValue("commandId"))
	if err != nil {
		return protocol.NewFieldError("commandId", "must be a UUID")
	}
	defer h.lock()()
	result, exists := h.controller.Commands[id]
	if !exists {
		return protocol.NewError(api.ErrorCodeNotFound, "command does not exist: command_id=%s", id)
	}
	result.HubID = h.config.HubID
	httpjson.WriteValue(w, http.StatusOK, result)
	return nil
}
