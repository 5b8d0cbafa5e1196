// Package dbtest gives each test its own migrated database on the server of DATABASE_URL.
package dbtest

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"

	"mainstay/internal/db"
)

const (
	// DefaultDatabaseURL is the local PostgreSQL, used when DATABASE_URL is not set.
	DefaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/mainstay_dev?sslmode=disable"

	// Parallel tests must fit in PostgreSQL's default limit of 100 connections.
	maxConnectionsPerTest = 4
)

// CreateDatabase clones the migrated template and returns the clone's URL.
// The clone is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	config, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), DefaultDatabaseURL))
	if err != nil {
		t.Fatalf("parse DATABASE_URL: %v", err)
	}
	server := pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      config.Host,
		Port:                      strconv.Itoa(int(config.Port)),
		User:                      config.User,
		Password:                  config.Password,
		Database:                  "postgres",
		ForceTerminateConnections: true,
	}
	connection, err := pgx.Connect(t.Context(), server.URL())
	if err != nil {
		t.Fatalf("this test needs PostgreSQL; start it or set DATABASE_URL: %v", err)
	}
	if err := connection.Close(t.Context()); err != nil {
		t.Fatalf("close connection: %v", err)
	}
	return pgtestdb.Custom(t, server, migrator{}).URL()
}

// CreatePool connects to databaseURL until the test ends.
func CreatePool(t testing.TB, databaseURL string) *pgxpool.Pool {
	t.Helper()
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		t.Fatalf("parse databaseURL: %v", err)
	}
	config.MaxConns = maxConnectionsPerTest
	pool, err := pgxpool.NewWithConfig(context.Background(), config)
	if err != nil {
		t.Fatalf("create pool: %v", err)
	}
	t.Cleanup(pool.Close)
	return pool
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(db.MigrationFiles, "*.sql", "migrations")
}

func (migrator) Migrate(_ context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return db.Migrate(config.URL())
}
