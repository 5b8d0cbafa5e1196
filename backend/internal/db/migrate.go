// Package db holds the schema, the queries and the transaction helper.
package db

import (
	"database/sql"
	"embed"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/stdlib"
)

// MigrationFiles holds the numbered SQL migrations under `migrations/`.
//
//go:embed migrations/*.sql
var MigrationFiles embed.FS

// Migrate applies every pending migration. Replicas may call it concurrently.
func Migrate(databaseURL string) error {
	// pgxpool's parser removes the pool_* parameters, which PostgreSQL would reject.
	config, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return err
	}
	database := stdlib.OpenDB(*config.ConnConfig)
	return errors.Join(applyMigrations(database), database.Close())
}

func applyMigrations(database *sql.DB) error {
	source, err := iofs.New(MigrationFiles, "migrations")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	driver, err := migratepgx.WithInstance(database, &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return errors.Join(fmt.Errorf("apply migrations: %w", err), driver.Close())
	}
	return driver.Close()
}
