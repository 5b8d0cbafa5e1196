// Package database creates and drops the databases of development commands.
package database

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"mainstay/internal/db"
	"mainstay/internal/db/dbtest"
)

const connectTimeout = 5 * time.Second

// GetURL returns DATABASE_URL, or the URL of the dev database on the local PostgreSQL.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), dbtest.DefaultDatabaseURL)
}

// Prepare creates the database of databaseURL if it is missing, and migrates it.
func Prepare(ctx context.Context, databaseURL string) error {
	err := runWithAdminConnection(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		var exists bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
		if err == nil && !exists {
			_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
		}
		return err
	})
	if err != nil {
		return err
	}
	return db.Migrate(databaseURL)
}

// CreateTemporary creates a migrated database with a random name on the server of GetURL.
func CreateTemporary(ctx context.Context) (databaseURL string, drop func() error, err error) {
	parsed, err := parseURL(GetURL())
	if err != nil {
		return "", nil, err
	}
	parsed.Path = "/mainstay_temporary_" + strings.ToLower(rand.Text())
	drop = func() error {
		// An interrupt cancels ctx, and the database must be dropped then too.
		ctx := context.WithoutCancel(ctx)
		return runWithAdminConnection(ctx, parsed.String(), func(connection *pgx.Conn, name string) error {
			_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
			return err
		})
	}
	if err := Prepare(ctx, parsed.String()); err != nil {
		_ = drop() // Fails as well if PostgreSQL is unreachable.
		return "", nil, err
	}
	return parsed.String(), drop, nil
}

// runWithAdminConnection calls run with the database's name and a connection to its server.
func runWithAdminConnection(
	ctx context.Context,
	databaseURL string,
	run func(connection *pgx.Conn, name string) error,
) error {
	parsed, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	name := strings.TrimPrefix(parsed.Path, "/")
	parsed.Path = "/postgres"
	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectCtx, parsed.String())
	if err != nil {
		cause, _, _ := strings.Cut(strings.ReplaceAll(err.Error(), ":\n\t", ": "), "\n")
		return fmt.Errorf(
			"cannot connect to PostgreSQL at %s: start it, or set DATABASE_URL in .env (%s)",
			parsed.Host,
			cause,
		)
	}
	defer connection.Close(ctx)
	if err := run(connection, name); err != nil {
		return fmt.Errorf("runWithAdminConnection database: name=%s: %w", name, err)
	}
	return nil
}

func parseURL(databaseURL string) (*url.URL, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || !strings.HasPrefix(parsed.Scheme, "postgres") || len(parsed.Path) < 2 {
		return nil, errors.New("set DATABASE_URL to a URL of the form postgres://user:password@host:port/database")
	}
	return parsed, nil
}
