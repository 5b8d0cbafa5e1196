package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"io"

	"mainstay/internal/db"
	"mainstay/internal/service"
)

func provisionHub(ctx context.Context, args []string, environment map[string]string, stdout io.Writer) error {
	flags := flag.NewFlagSet("provision-hub", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	serial := flags.String("serial", "", "the serial printed on the hub")
	if err := flags.Parse(args); err != nil || *serial == "" || flags.NArg() > 0 {
		return errors.New("provision-hub takes one flag, for example --serial MS-204817")
	}
	databaseURL, err := migrateDatabase(environment)
	if err != nil {
		return err
	}
	pool, err := db.OpenPool(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	hub, err := service.ProvisionHub(ctx, pool, *serial)
	if err != nil {
		return err
	}
	return json.NewEncoder(stdout).Encode(hub)
}
