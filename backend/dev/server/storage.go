package main

import (
	"context"
	"errors"
	"os"
	"path/filepath"

	"github.com/jackc/pgx/v5"

	"mainstay/dev/database"
)

// storage is a database and the directory that belongs to it.
type storage struct {
	databaseURL string
	directory   string
	close       func() error
}

func openStorage(ctx context.Context, options commandOptions) (*storage, error) {
	if options.isTemporary {
		return openTemporaryStorage(ctx)
	}
	databaseURL := database.GetURL()
	if err := database.Prepare(ctx, databaseURL); err != nil {
		return nil, err
	}
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	directory := filepath.Join(options.stateDirectory, config.Database)
	return &storage{
			databaseURL: databaseURL,
			directory:   directory,
			close:       func() error { return nil },
		}, os.MkdirAll(
			directory,
			0o700,
		)
}

func openTemporaryStorage(ctx context.Context) (*storage, error) {
	databaseURL, dropDatabase, err := database.CreateTemporary(ctx)
	if err != nil {
		return nil, err
	}
	directory, err := os.MkdirTemp("", "mainstay-dev-")
	if err != nil {
		return nil, errors.Join(err, dropDatabase())
	}
	remove := func() error { return errors.Join(dropDatabase(), os.RemoveAll(directory)) }
	return &storage{databaseURL: databaseURL, directory: directory, close: remove}, nil
}
