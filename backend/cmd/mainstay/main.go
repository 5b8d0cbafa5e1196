// Command mainstay is the Mainstay server.
package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"mainstay/internal/config"
	"mainstay/internal/db"
)

const usage = `Usage: mainstay <command>

  serve                           apply the migrations and serve the API
  migrate                         apply the migrations
  provision-hub --serial <serial> register a hub and print its secrets once

Settings are environment variables; see .env.example.`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout, os.Stderr); err != nil {
		fmt.Fprintln(os.Stderr, "mainstay:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, environment map[string]string, stdout, stderr io.Writer) error {
	if len(args) == 0 {
		return fmt.Errorf("a command is required\n\n%s", usage)
	}
	switch command, hasArguments := args[0], len(args) > 1; {
	case command == "serve" && !hasArguments:
		return serveAPI(ctx, environment, stderr)
	case command == "migrate" && !hasArguments:
		_, err := migrateDatabase(environment)
		return err
	case command == "provision-hub":
		return provisionHub(ctx, args[1:], environment, stdout)
	case command == "help" || command == "-h" || command == "--help":
		_, err := fmt.Fprintln(stdout, usage)
		return err
	default:
		return fmt.Errorf("unknown command %q\n\n%s", args, usage)
	}
}

func migrateDatabase(environment map[string]string) (databaseURL string, err error) {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return "", err
	}
	return settings.DatabaseURL, db.Migrate(settings.DatabaseURL)
}
