package db

import (
	"context"
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsUnavailable reports whether err is an outage or overload of PostgreSQL, which a retry may outlast.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		return pgerrcode.IsConnectionException(serverError.Code) ||
			pgerrcode.IsInsufficientResources(serverError.Code) ||
			pgerrcode.IsOperatorIntervention(serverError.Code) ||
			pgerrcode.IsTransactionRollback(serverError.Code) ||
			serverError.Code == pgerrcode.ReadOnlySQLTransaction
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	isDisconnected := isNetworkError || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
	hasContextEnded := errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled)
	return isDisconnected || hasContextEnded || pgconn.SafeToRetry(err)
}
