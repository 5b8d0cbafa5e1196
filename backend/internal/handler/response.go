package handler

import (
	"context"
	"errors"
	"net/http"
	"time"

	"mainstay/internal/api"
	"mainstay/internal/httpjson"
	"mainstay/internal/protocol"
	"mainstay/internal/service"
)

// statusClientClosedRequest keeps a disconnect out of the server's error rate. No client receives it.
const statusClientClosedRequest = 499

var (
	errInternal    = protocol.NewError(api.ErrorCodeInternal, "internal server error")
	errUnavailable = protocol.NewRetryError(
		api.ErrorCodeUnavailable,
		2*time.Second,
		"server is overloaded or its database is unreachable",
	)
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
	switch {
	case isClientError:
		httpjson.WriteError(w, clientError)
	case errors.Is(r.Context().Err(), context.Canceled):
		w.WriteHeader(statusClientClosedRequest)
	case service.IsUnavailable(err):
		h.service.Logger.WarnContext(r.Context(), "dependency unavailable", "route", r.Pattern, "error", err)
		httpjson.WriteError(w, errUnavailable)
	default:
		h.service.Logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err)
		httpjson.WriteError(w, errInternal)
	}
}

// writeParameterError responds to a path or query parameter that the generated code could not parse.
func (h *handler) writeParameterError(w http.ResponseWriter, r *http.Request, err error) {
	if formatError, isFormatError := errors.AsType[*api.InvalidParamFormatError](err); isFormatError {
		fieldError := protocol.NewFieldError(formatError.ParamName, "has an invalid format: %.200v", formatError.Err)
		h.writeError(w, r, fieldError)
		return
	}
	h.writeError(w, r, protocol.NewError(api.ErrorCodeInvalidArgument, "%.200v", err))
}
