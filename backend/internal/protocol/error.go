// Package protocol holds the rules that the server and a hub must apply alike.
package protocol

import (
	"fmt"
	"net/http"

	"mainstay/internal/api"
)

// Error is a failure that the client may see. Any other error is reported as `internal`.
type Error struct {
	Code    api.ErrorCode
	Message string
	Details *api.ErrorDetails
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// NewError returns an Error with a formatted message.
func NewError(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewFieldError returns an `invalid_argument` Error whose message starts with field.
func NewFieldError(field, format string, args ...any) *Error {
	return &Error{
		Code:    api.ErrorCodeInvalidArgument,
		Message: field + " " + fmt.Sprintf(format, args...),
		Details: &api.ErrorDetails{Field: &field},
	}
}

// StatusCode returns the HTTP status that belongs to the error's code.
func (e *Error) StatusCode() int {
	return statusByCode[e.Code]
}

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidArgument:        http.StatusBadRequest,
	api.ErrorCodeInvalidCredentials:     http.StatusBadRequest,
	api.ErrorCodeUnauthenticated:        http.StatusUnauthorized,
	api.ErrorCodeSignatureInvalid:       http.StatusUnauthorized,
	api.ErrorCodeTimestampOutOfRange:    http.StatusUnauthorized,
	api.ErrorCodePermissionDenied:       http.StatusForbidden,
	api.ErrorCodeClaimCodeRejected:      http.StatusForbidden,
	api.ErrorCodeInvitationCodeRejected: http.StatusForbidden,
	api.ErrorCodeResetCodeRejected:      http.StatusForbidden,
	api.ErrorCodeNotFound:               http.StatusNotFound,
	api.ErrorCodeMethodNotAllowed:       http.StatusMethodNotAllowed,
	api.ErrorCodeEmailAlreadyRegistered: http.StatusConflict,
	api.ErrorCodeHubAlreadyClaimed:      http.StatusConflict,
	api.ErrorCodeAlreadyMember:          http.StatusConflict,
	api.ErrorCodeMemberLimitReached:     http.StatusConflict,
	api.ErrorCodeRemoteDisabled:         http.StatusConflict,
	api.ErrorCodeHubOffline:             http.StatusConflict,
	api.ErrorCodeLeakAlertActive:        http.StatusConflict,
	api.ErrorCodeCommandIDConflict:      http.StatusConflict,
	api.ErrorCodePayloadTooLarge:        http.StatusRequestEntityTooLarge,
	api.ErrorCodeClaimLocked:            http.StatusLocked,
	api.ErrorCodeRateLimited:            http.StatusTooManyRequests,
	api.ErrorCodeInternal:               http.StatusInternalServerError,
	api.ErrorCodeUnavailable:            http.StatusServiceUnavailable,
}
