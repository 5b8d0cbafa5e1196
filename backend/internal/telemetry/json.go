package telemetry

import "encoding/json"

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
