package handler

import (
	"errors"
	"net/http"

	"mainstay/internal/api"
	"mainstay/internal/httpjson"
	"mainstay/internal/protocol"
)

// writeResult responds with err if it is not nil, and with value otherwise.
func (h *handler) writeResult(w http.ResponseWriter, r *http.Request, statusCode int, value any, err error) {
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	httpjson.WriteValue(w, statusCode, value)
}

// writeEmptyResult responds with err if it is not nil, and with 204 otherwise.
func (h *handler) writeEmptyResult(w http.ResponseWriter, r *http.Request, err error) {
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}

// writeError shows a protocol.Error to the client. Any other error is logged and hidden.
func (h *handler) writeError(w http.ResponseWriter, r *http.Request, err error) {
	clientError, isClientError := errors.AsType[*protocol.Error](err)
	if !isClientError {
		h.service.Logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err)
		clientError = protocol.NewError(api.ErrorCodeInternal, "internal server error")
	}
	httpjson.WriteError(w, clientError)
}
