package service

import (
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// wrapQueryError returns noRowsErr for a query that found no row, and prefixes any other error with operation.
func wrapQueryError(err error, operation string, noRowsErr error) error {
	if err == nil {
		return nil
	}
	if errors.Is(err, pgx.ErrNoRows) {
		return noRowsErr
	}
	return fmt.Errorf("%s: %w", operation, err)
}
