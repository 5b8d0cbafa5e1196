// Package signing computes the signatures of the hub's local interface (api/hub.yaml).
package signing

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"strconv"
	"strings"
)

// The headers of a signed request. A response carries only SignatureHeader.
const (
	MemberHeader    = "X-Mainstay-Member"
	TimestampHeader = "X-Mainstay-Timestamp"
	SignatureHeader = "X-Mainstay-Signature"
)

// Key is a member's signing key.
type Key []byte

// ParseKey decodes a `signingKey`.
func ParseKey(signingKey string) (Key, error) {
	key, err := hex.DecodeString(signingKey)
	if err != nil || len(key) != sha256.Size {
		return nil, errors.New("signingKey must be 32 bytes in hexadecimal")
	}
	return key, nil
}

// SignRequest returns the signature of a request. timestamp is the value of TimestampHeader.
func (k Key) SignRequest(method, path, timestamp string, body []byte) string {
	return k.signFields(method, path, timestamp, string(body))
}

// SignResponse returns the signature of the response to a signed request.
func (k Key) SignResponse(requestSignature string, statusCode int, body []byte) string {
	return k.signFields(requestSignature, strconv.Itoa(statusCode), string(body))
}

func (k Key) signFields(fields ...string) string {
	mac := hmac.New(sha256.New, k)
	mac.Write([]byte(strings.Join(fields, "\n")))
	return hex.EncodeToString(mac.Sum(nil))
}
