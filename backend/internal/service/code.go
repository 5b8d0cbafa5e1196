package service

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base32"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"mainstay/internal/protocol"
)

const (
	codeAlphabet  = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
	codeByteCount = 5
)

var (
	codeEncoding = base32.NewEncoding(codeAlphabet)
	// Crockford base32 decodes these letters as the digits that they resemble.
	codeAliases = strings.NewReplacer("O", "0", "I", "1", "L", "1")
)

// generateCode returns 8 random characters of Crockford base32.
func generateCode() string {
	return codeEncoding.EncodeToString(generateRandomBytes(codeByteCount))
}

func generateRandomBytes(byteCount int) []byte {
	bytes := make([]byte, byteCount)
	rand.Read(bytes)
	return bytes
}

// normalizeCode converts a code as it was typed or pasted to the form that generateCode returns.
func normalizeCode(field, input string) (string, error) {
	code := codeAliases.Replace(compactInput(input))
	if code == "" {
		return "", protocol.NewFieldError(field, "is required")
	}
	return code, nil
}

// compactInput converts to upper case and removes spaces, dashes and invisible characters.
func compactInput(input string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(character)
	}, norm.NFKC.String(input))
}

func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}

// computeKeyedHash hashes a value that is short enough to be found from an unkeyed hash.
func (s *Service) computeKeyedHash(purpose, value string) []byte {
	mac := hmac.New(sha256.New, s.JWTSecret)
	mac.Write([]byte(purpose + "\x00" + value))
	return mac.Sum(nil)
}
