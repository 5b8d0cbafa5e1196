package protocol

import (
	"math"
	"time"

	"mainstay/internal/api"
)

// NewRetryError returns an Error that carries retryAfter, rounded up to whole seconds.
func NewRetryError(code api.ErrorCode, retryAfter time.Duration, message string) *Error {
	seconds := int(math.Ceil(retryAfter.Seconds()))
	return &Error{Code: code, Message: message, Details: &api.ErrorDetails{RetryAfterSeconds: &seconds}}
}
