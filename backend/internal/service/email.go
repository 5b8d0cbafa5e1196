package service

import (
	netmail "net/mail"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"mainstay/internal/protocol"
)

const maxEmailBytes = 254

// normalizeEmail trims and lowercases an address, and refuses anything but one bare address.
func normalizeEmail(input string) (string, error) {
	email := norm.NFC.String(strings.ToLower(strings.TrimFunc(input, isInvisible)))
	if len(email) > maxEmailBytes {
		return "", protocol.NewFieldError("email", "must have at most %d bytes, got %d", maxEmailBytes, len(email))
	}
	address, err := netmail.ParseAddress(email)
	isBareAddress := err == nil && address.Address == email && !strings.ContainsFunc(email, isInvisible)
	_, domain, _ := strings.Cut(email, "@")
	if !isBareAddress || !strings.Contains(domain, ".") {
		return "", protocol.NewFieldError("email", "must be one address of the form name@example.com")
	}
	return email, nil
}

func isInvisible(character rune) bool {
	return unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Cf)
}
