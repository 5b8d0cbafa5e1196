package protocol

// Enum is implemented by every generated enum type.
type Enum interface {
	~string
	Valid() bool
}

// validateRange accepts a nil value.
func validateRange[T int | float64](field string, value *T, minimum, maximum T) error {
	if value == nil || (*value >= minimum && *value <= maximum) {
		return nil
	}
	return NewFieldError(field, "must be between %v and %v, got %v", minimum, maximum, *value)
}

func requireField[T any](field string, value *T) error {
	if value == nil {
		return NewFieldError(field, "is required")
	}
	return nil
}

func requireEnum[T Enum](field string, value *T) error {
	if value != nil && !(*value).Valid() {
		return NewFieldError(field, "has the unknown value %.60q", string(*value))
	}
	return requireField(field, value)
}
