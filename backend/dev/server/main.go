// Command server runs the real server with simulated hubs, recorded pushes and mail, and a
// control page. dev/README.md at the repository root describes it.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"path/filepath"
	"sync"
	"syscall"
	"time"

	"mainstay/dev/seed"
	"mainstay/dev/server/control"
	"mainstay/dev/simulation"
)

type commandOptions struct {
	listenAddress  string
	stateDirectory string
	isTemporary    bool
	skipsSeed      bool
	startTime      time.Time
}

func main() {
	var options commandOptions
	flag.StringVar(
		&options.listenAddress,
		"listen",
		"127.0.0.1:8080",
		"`address` of the API and the control page; port 0 selects a free port",
	)
	flag.StringVar(
		&options.stateDirectory,
		"state-directory",
		"../.local",
		"`directory` of the clock offset, simulator state and snapshots",
	)
	flag.BoolVar(
		&options.isTemporary,
		"temporary",
		false,
		"use a new database and state directory, and delete both on exit",
	)
	flag.BoolVar(&options.skipsSeed, "no-seed", false, "create no accounts and no hubs")
	flag.TextVar(
		&options.startTime,
		"start-time",
		time.Time{},
		"RFC 3339 `time` at which a new simulation's clock starts; the zero time means now",
	)
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, options, os.Stdout)
	stop()
	if err != nil && !errors.Is(err, context.Canceled) {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, options commandOptions, output io.Writer) (err error) {
	store, err := openStorage(ctx, options)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, store.close()) }()
	saved, err := store.loadState(ctx, options.startTime)
	if err != nil {
		return err
	}
	simulator, err := simulation.Start(ctx, simulation.Options{
		DatabaseURL:       store.databaseURL,
		SnapshotDirectory: filepath.Join(store.directory, "snapshots"),
		ListenAddress:     options.listenAddress,
		Clock:             simulation.NewRunningClock(saved.ClockOffset),
		Logger:            slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
	})
	if err != nil {
		return err
	}
	defer simulator.Close()
	if err := startHubs(ctx, simulator, saved, options.skipsSeed); err != nil {
		return err
	}
	control.Register(simulator)
	printSummary(output, simulator, options.skipsSeed)

	var group sync.WaitGroup
	group.Go(func() { simulator.Run(ctx) })
	group.Go(func() { store.saveStatePeriodically(ctx, simulator) })
	group.Wait()
	return store.saveState(simulator)
}

func startHubs(ctx context.Context, simulator *simulation.Simulation, saved savedState, skipsSeed bool) error {
	if len(saved.Hubs) == 0 && !skipsSeed {
		// Seeding ignores cancellation, so that an interrupt leaves no partial data.
		return seed.CreateDemo(context.WithoutCancel(ctx), simulator)
	}
	for _, savedHub := range saved.Hubs {
		if _, err := simulator.StartHub(savedHub.Identity, savedHub.State); err != nil {
			return err
		}
	}
	return simulator.RunDueWork(ctx)
}

func printSummary(output io.Writer, simulator *simulation.Simulation, skipsSeed bool) {
	summary := fmt.Sprintf("Server: %s\nControl page: %s/dev/\n", simulator.URL, simulator.URL)
	for _, hub := range simulator.ListHubs() {
		status := "claimed"
		if !hub.GetInfo().Claimed {
			status = "unclaimed, claim code " + hub.ClaimCode
		}
		summary += fmt.Sprintf("Hub %s: http://%s (%s)\n", hub.Serial, hub.GetAddress(), status)
	}
	if !skipsSeed {
		summary += fmt.Sprintf("Test logins: %s and %s, password %s\n", seed.OwnerEmail, seed.MemberEmail, seed.Password)
	}
	fmt.Fprint(output, summary)
}
