package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"time"

	"mainstay/dev/database"
	"mainstay/dev/hub/flow"
	"mainstay/dev/push"
	"mainstay/dev/seed"
	"mainstay/dev/simulation"
	"mainstay/dev/trace"
	"mainstay/internal/api"
)

// usageReadInterval is short enough to read every day before the server deletes it.
const usageReadInterval = 30 * 24 * time.Hour

// result is what the server's API returned during and after a replay.
type result struct {
	minutes       []trace.Minute
	location      *time.Location
	gallonsByDay  map[int64]float64
	events        []api.Event
	alerts        api.AlertList
	state         api.HubState
	pushesByEmail map[string][]push.Record
}

func replayTrace(ctx context.Context, options commandOptions) (_ *result, err error) {
	minutes, err := trace.ReadFile(options.path)
	if err != nil {
		return nil, err
	}
	location, err := time.LoadLocation(options.timezone)
	if err != nil {
		return nil, err
	}
	databaseURL, dropDatabase, err := database.CreateTemporary(ctx)
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, dropDatabase()) }()
	snapshotDirectory, err := os.MkdirTemp("", "mainstay-replay-")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(snapshotDirectory)

	// The clock starts in the trace's own time, so the report has the dates of the file.
	simulator, err := simulation.Start(ctx, simulation.Options{
		DatabaseURL:       databaseURL,
		SnapshotDirectory: snapshotDirectory,
		ListenAddress:     "127.0.0.1:0",
		Clock:             simulation.NewStoppedClock(minutes[0].Start.Add(-time.Minute)),
		Logger:            slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
	})
	if err != nil {
		return nil, err
	}
	defer simulator.Close()
	home, err := createHome(ctx, simulator, options)
	if err != nil {
		return nil, err
	}
	r := &result{
		minutes:       minutes,
		location:      location,
		gallonsByDay:  map[int64]float64{},
		pushesByEmail: map[string][]push.Record{},
	}
	if err := r.playMinutes(ctx, simulator, home); err != nil {
		return nil, err
	}
	return r, r.readOutcome(ctx, simulator, home)
}

func createHome(ctx context.Context, simulator *simulation.Simulation, options commandOptions) (seed.Home, error) {
	home, err := seed.CreateHome(ctx, simulator, seed.HomeSpec{
		Owner:    seed.OwnerEmail,
		Members:  []string{seed.MemberEmail},
		Timezone: options.timezone,
		Devices:  []seed.DeviceSpec{{Type: api.DeviceTypeValve}},
		Flow:     flow.Config{Kind: flow.KindTrace, Path: options.path},
		Settings: api.SettingsUpdate{
			ProtectMode:        &options.settings.ProtectMode,
			MaxFlowGpm:         &options.settings.MaxFlowGpm,
			MaxDurationMin:     &options.settings.MaxDurationMin,
			IrrigationSchedule: &options.settings.IrrigationSchedule,
		},
	})
	if err != nil {
		return home, err
	}
	return home, home.RegisterPushTokens(ctx)
}

func (r *result) playMinutes(ctx context.Context, simulator *simulation.Simulation, home seed.Home) error {
	// The last minute takes one minute to complete and at most another to be reported.
	end := r.minutes[len(r.minutes)-1].Start.Add(2 * time.Minute)
	for simulator.Clock.Now().Before(end) {
		if err := simulator.Advance(ctx, min(end.Sub(simulator.Clock.Now()), usageReadInterval)); err != nil {
			return err
		}
		var usage api.Usage
		if err := home.GetResource(ctx, "/usage", &usage); err != nil {
			return err
		}
		for _, bucket := range usage.Buckets {
			if bucket.Gallons != nil {
				r.gallonsByDay[bucket.BucketStart.Unix()] = *bucket.Gallons
			}
		}
	}
	return nil
}

func (r *result) readOutcome(ctx context.Context, simulator *simulation.Simulation, home seed.Home) (err error) {
	for _, account := range home.Accounts {
		r.pushesByEmail[account.User.Email] = simulator.Pushes.List(account.User.Email)
	}
	r.events, err = home.ListEvents(ctx)
	return errors.Join(err, home.GetResource(ctx, "/alerts", &r.alerts), home.GetResource(ctx, "/state", &r.state))
}
