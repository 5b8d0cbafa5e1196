package hub

import (
	"bytes"
	"crypto/hmac"
	"errors"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"strconv"
	"time"

	"mainstay/dev/hub/signing"
	"mainstay/internal/api"
	"mainstay/internal/httpjson"
	"mainstay/internal/protocol"
)

const maxTimestampError = 30 * time.Second

// signedHandler writes to a buffer, so it may hold the hub's lock while it responds.
type signedHandler func(w http.ResponseWriter, r *http.Request, member api.HubMember) error

// requireSignature authenticates the request and signs the response of next.
func (h *Hub) requireSignature(next signedHandler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		member, key, err := h.authenticateRequest(w, r)
		if err != nil {
			WriteError(w, err)
			return
		}
		buffer := httptest.NewRecorder()
		if err = h.checkTimestamp(r.Header.Get(signing.TimestampHeader)); err == nil {
			err = next(buffer, r, member)
		}
		if err != nil {
			WriteError(buffer, err)
		}
		body := buffer.Body.Bytes()
		maps.Copy(w.Header(), buffer.Header())
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set(signing.SignatureHeader, key.SignResponse(r.Header.Get(signing.SignatureHeader), buffer.Code, body))
		w.WriteHeader(buffer.Code)
		_, _ = w.Write(body) // A client that has left needs no response.
	})
}

// authenticateRequest verifies the signature and leaves r.Body readable.
func (h *Hub) authenticateRequest(w http.ResponseWriter, r *http.Request) (api.HubMember, signing.Key, error) {
	body, err := httpjson.ReadBody(w, r, protocol.MaxBodyBytes)
	if err != nil {
		return api.HubMember{}, nil, err
	}
	r.Body = io.NopCloser(bytes.NewReader(body))

	unlock := h.lock()
	member, isMember := h.controller.FindMember(func(member api.HubMember) bool {
		return member.MemberID.String() == r.Header.Get(signing.MemberHeader)
	})
	unlock()
	key, err := signing.ParseKey(member.SigningKey)
	expected := key.SignRequest(r.Method, r.URL.EscapedPath(), r.Header.Get(signing.TimestampHeader), body)
	if !isMember || err != nil || !hmac.Equal([]byte(expected), []byte(r.Header.Get(signing.SignatureHeader))) {
		return api.HubMember{}, nil, protocol.NewError(
			api.ErrorCodeSignatureInvalid,
			"member is unknown or signature does not match",
		)
	}
	return member, key, nil
}

func (h *Hub) checkTimestamp(timestamp string) error {
	hubTime := h.GetInfo().HubTime
	milliseconds, err := strconv.ParseInt(timestamp, 10, 64)
	if err == nil && hubTime.Sub(time.UnixMilli(milliseconds)).Abs() <= maxTimestampError {
		return nil
	}
	clientError := protocol.NewError(
		api.ErrorCodeTimestampOutOfRange,
		"timestamp must be within %v of hubTime",
		maxTimestampError,
	)
	clientError.Details = &api.ErrorDetails{HubTime: &hubTime}
	return clientError
}

// WriteError responds with err. Unlike the server, a simulator shows the text of internal errors.
func WriteError(w http.ResponseWriter, err error) {
	clientError, isClientError := errors.AsType[*protocol.Error](err)
	if !isClientError {
		clientError = protocol.NewError(api.ErrorCodeInternal, "%v", err)
	}
	httpjson.WriteError(w, clientError)
}
