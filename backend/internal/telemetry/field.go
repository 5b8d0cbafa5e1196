package telemetry

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/protocol"
)

const maxDroppedCount = 10

// A time outside this range comes from a clock that was never set.
var (
	minTime = time.Date(2000, time.January, 1, 0, 0, 0, 0, time.UTC)
	maxTime = time.Date(9000, time.January, 1, 0, 0, 0, 0, time.UTC)
)

// decoder holds the state of one call of Decode.
type decoder struct {
	now     time.Time
	dropped []string
}

func (d *decoder) recordDrop(field, format string, args ...any) {
	if len(d.dropped) < maxDroppedCount {
		d.dropped = append(d.dropped, fmt.Sprintf("%s: %.200s", field, fmt.Sprintf(format, args...)))
	}
}

func filterRange[T int | int64 | float64](d *decoder, field string, value *T, minimum, maximum T) *T {
	if value != nil && (*value < minimum || *value > maximum) {
		d.recordDrop(field, "must be between %v and %v, got %v", minimum, maximum, *value)
		return nil
	}
	return value
}

func filterEnum[T protocol.Enum](d *decoder, field string, value *T) *T {
	if value != nil && !(*value).Valid() {
		d.recordDrop(field, "has the unknown value %v", *value)
		return nil
	}
	return value
}

// filterOptionalEnum is filterEnum for a value that is empty when absent.
func filterOptionalEnum[T protocol.Enum](d *decoder, field string, value T) T {
	if value == "" || filterEnum(d, field, &value) == nil {
		return ""
	}
	return value
}

// filterTime converts to UTC, because encoding/json decodes offsets that it cannot encode.
func (d *decoder) filterTime(field string, value *time.Time) *time.Time {
	if value == nil {
		return nil
	}
	if value.Before(minTime) || value.After(maxTime) {
		d.recordDrop(field, "is out of range: %s", value)
		return nil
	}
	return new(value.UTC())
}

// clampTime returns fallback for an absent or invalid value, and the time of receipt for a future one.
func (d *decoder) clampTime(field string, value *time.Time, fallback time.Time) time.Time {
	value = d.filterTime(field, value)
	switch {
	case value == nil:
		return fallback
	case value.After(d.now):
		return d.now
	default:
		return *value
	}
}

func filterID(id *uuid.UUID) *uuid.UUID {
	if id != nil && *id == uuid.Nil {
		return nil
	}
	return id
}

// normalizeText removes NUL characters and outer spaces and truncates to protocol.MaxNameLength.
// It returns nil if nothing remains.
func normalizeText(text *string) *string {
	if text == nil {
		return nil
	}
	characters := []rune(strings.TrimSpace(strings.ReplaceAll(*text, "\x00", "")))
	if len(characters) == 0 {
		return nil
	}
	return new(string(characters[:min(len(characters), protocol.MaxNameLength)]))
}
