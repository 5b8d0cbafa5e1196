package db

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// RunInTransaction commits if run returns nil and rolls back otherwise.
func RunInTransaction(ctx context.Context, pool *pgxpool.Pool, run func(queries *Queries) error) error {
	return pgx.BeginFunc(ctx, pool, func(transaction pgx.Tx) error {
		return run(New(transaction))
	})
}
