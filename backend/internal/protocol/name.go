package protocol

import (
	"strings"
	"unicode/utf8"
)

// NormalizeName trims name and checks its length in code points. Errors refer to field.
func NormalizeName(field, name string) (string, error) {
	name = strings.TrimSpace(name)
	if length := utf8.RuneCountInString(name); length < 1 || length > MaxNameLength {
		return "", NewFieldError(field, "must have between 1 and %d characters, got %d", MaxNameLength, length)
	}
	if strings.ContainsRune(name, 0) {
		return "", NewFieldError(field, "must not contain a NUL character")
	}
	return name, nil
}
