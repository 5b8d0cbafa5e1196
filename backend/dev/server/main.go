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

type options struct {
	listenAddress  string
	stateDirectory string
	isTemporary    bool
	skipsSeed      bool
	startTime      time.Time
}

func main() {
	var opts options
	flag.StringVar(&opts.listenAddress, "listen", "127.0.0.1:8080", "`address` of the API and the control page; port 0 selects a free port")
	flag.StringVar(&opts.stateDirectory, "state-directory", "../.local", "`directory` of the clock offset, simulator state and snapshots")
	flag.BoolVar(&opts.isTemporary, "temporary", false, "use a new database and state directory, and delete both on exit")
	flag.BoolVar(&opts.skipsSeed, "no-seed", false, "create no accounts and no hubs")
	flag.TextVar(&opts.startTime, "start-time", time.Time{}, "RFC 3339 `time` at which a new simulation's clock starts; the zero time means now")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, opts, os.Stdout)
	stop()
	if err != nil && !errors.Is(err, context.Canceled) {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, opts options, output io.Writer) (err error) {
	store, err := openStorage(ctx, opts)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, store.close()) }()
	saved, err := store.loadState(ctx, opts.startTime)
	if err != nil {
		return err
	}
	sim, err := simulation.Start(ctx, simulation.Options{
		DatabaseURL:       store.databaseURL,
		SnapshotDirectory: filepath.Join(store.directory, "snapshots"),
		ListenAddress:     opts.listenAddress,
		Clock:             simulation.NewRunningClock(saved.ClockOffset),
		Logger:            slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
	})
	if err != nil {
		return err
	}
	defer sim.Close()
	if err := startHubs(ctx, sim, saved, opts.skipsSeed); err != nil {
		return err
	}
	control.Register(sim)
	printSummary(output, sim, opts.skipsSeed)

	var group sync.WaitGroup
	group.Go(func() { sim.Run(ctx) })
	group.Go(func() { store.saveStatePeriodically(ctx, sim) })
	group.Wait()
	return store.saveState(sim)
}

func startHubs(ctx context.Context, sim *simulation.Simulation, saved savedState, skipsSeed bool) error {
	if len(saved.Hubs) == 0 && !skipsSeed {
		// An interrupt must not leave half a seed behind.
		return seed.CreateDemo(context.WithoutCancel(ctx), sim)
	}
	for _, savedHub := range saved.Hubs {
		if _, err := sim.StartHub(savedHub.Identity, savedHub.State); err != nil {
			return err
		}
	}
	return sim.Settle(ctx)
}

func printSummary(output io.Writer, sim *simulation.Simulation, skipsSeed bool) {
	summary := fmt.Sprintf("Server: %s\nControl page: %s/dev/\n", sim.URL, sim.URL)
	for _, hub := range sim.ListHubs() {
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
