package telemetry

import (
	"encoding/json"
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

func isAbsent(raw json.RawMessage) bool {
	return len(raw) == 0 || isNull(raw)
}

func isNull(raw json.RawMessage) bool {
	return string(raw) == "null"
}

// nullableInt tells null from an absent property.
type nullableInt struct {
	value  *int
	isNull bool
}

func (n *nullableInt) UnmarshalJSON(raw []byte) error {
	n.isNull = isNull(raw)
	return json.Unmarshal(raw, &n.value)
}

// decodeObject decodes the properties of raw that have the right type. It returns nil if raw is
// not an object.
func decodeObject[T any](d *decoder, field string, raw json.RawMessage) *T {
	if isAbsent(raw) {
		return nil
	}
	if value := new(T); json.Unmarshal(raw, value) == nil {
		return value
	}
	var properties map[string]json.RawMessage
	if err := json.Unmarshal(raw, &properties); err != nil {
		d.recordDrop(field, "%v", err)
		return nil
	}
	for name, property := range properties {
		if _, err := convertProperties[T](map[string]json.RawMessage{name: property}); err != nil {
			d.recordDrop(field, "property %q: %v", name, err)
			delete(properties, name)
		}
	}
	value, err := convertProperties[T](properties)
	if err != nil {
		d.recordDrop(field, "%v", err)
		return nil
	}
	return value
}

func convertProperties[T any](properties map[string]json.RawMessage) (*T, error) {
	raw, err := json.Marshal(properties)
	if err != nil {
		return nil, err
	}
	value := new(T)
	return value, json.Unmarshal(raw, value)
}

// decodeElements keeps up to maxCount elements for which decodeElement returns a value.
// The result is nil only if elements is nil.
func decodeElements[T any](
	d *decoder,
	field string,
	elements []json.RawMessage,
	maxCount int,
	decodeElement func(json.RawMessage) *T,
) []T {
	if elements == nil {
		return nil
	}
	if len(elements) > maxCount {
		d.recordDrop(field, "has %d elements, limit %d", len(elements), maxCount)
		elements = elements[:maxCount]
	}
	values := make([]T, 0, len(elements))
	for _, element := range elements {
		if value := decodeElement(element); value != nil {
			values = append(values, *value)
		}
	}
	return values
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
