// Package httpjson reads JSON requests and writes JSON responses.
package httpjson

import (
	"encoding/json"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"strconv"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

// ReadBody returns the request's body, or `payload_too_large` past maxBytes.
func ReadBody(w http.ResponseWriter, r *http.Request, maxBytes int64) ([]byte, error) {
	if r.ContentLength > maxBytes {
		return nil, newTooLargeError(maxBytes)
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, newTooLargeError(maxBytes)
	}
	if err != nil {
		return nil, protocol.NewError(api.ErrorCodeInvalidArgument, "read request body: %v", err)
	}
	return body, nil
}

func newTooLargeError(maxBytes int64) error {
	return protocol.NewError(api.ErrorCodePayloadTooLarge, "request body exceeds %d bytes", maxBytes)
}

// DecodeBody reads a body of at most protocol.MaxBodyBytes as a T.
func DecodeBody[T any](w http.ResponseWriter, r *http.Request) (T, error) {
	var value T
	body, err := ReadBody(w, r, protocol.MaxBodyBytes)
	if err != nil {
		return value, err
	}
	err = json.Unmarshal(body, &value)
	if typeError, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); isTypeError && typeError.Field != "" {
		return value, protocol.NewFieldError(typeError.Field, "has the wrong type: got %s", typeError.Value)
	}
	if err != nil {
		return value, protocol.NewError(api.ErrorCodeInvalidArgument, "decode request body: %v", err)
	}
	return value, nil
}

// WriteValue responds with value as JSON.
func WriteValue(w http.ResponseWriter, statusCode int, value any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(statusCode)
	if err := json.NewEncoder(w).Encode(value); err != nil {
		slog.Debug("write response", "error", err)
	}
}

// WriteError responds with the error's status, body and Retry-After header.
func WriteError(w http.ResponseWriter, clientError *protocol.Error) {
	details := clientError.Details
	if details != nil && details.RetryAfterSeconds != nil {
		w.Header().Set("Retry-After", strconv.Itoa(*details.RetryAfterSeconds))
	}
	WriteValue(w, clientError.StatusCode(), api.Error{
		Code: clientError.Code, Message: clientError.Message, Details: details,
	})
}
