package db

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	defaultMaxConnections = 16
	defaultConnectTimeout = 5 * time.Second
	// A replica that loses its network must not keep a hub's row locked.
	sessionTimeoutsSQL = "SET idle_in_transaction_session_timeout = '30s'; SET statement_timeout = '60s'"
)

// OpenPool returns a pool for databaseURL. It connects on first use.
func OpenPool(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		config.MaxConns = defaultMaxConnections
	}
	config.AfterConnect = func(ctx context.Context, connection *pgx.Conn) error {
		_, err := connection.Exec(ctx, sessionTimeoutsSQL)
		return err
	}
	return pgxpool.NewWithConfig(ctx, config)
}

func parseDatabaseURL(databaseURL string) (*pgxpool.Config, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.ConnConfig.ConnectTimeout = cmp.Or(config.ConnConfig.ConnectTimeout, defaultConnectTimeout)
	return config, nil
}
