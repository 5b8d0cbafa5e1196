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

func replayTrace(ctx context.Context, opts options) (_ *result, err error) {
	minutes, err := trace.ReadFile(opts.path)
	if err != nil {
		return nil, err
	}
	location, err := time.LoadLocation(opts.timezone)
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
	sim, err := simulation.Start(ctx, simulation.Options{
		DatabaseURL:       databaseURL,
		SnapshotDirectory: snapshotDirectory,
		ListenAddress:     "127.0.0.1:0",
		Clock:             simulation.NewStoppedClock(minutes[0].Start.Add(-time.Minute)),
		Logger:            slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
	})
	if err != nil {
		return nil, err
	}
	defer sim.Close()
	home, err := createHome(ctx, sim, opts)
	if err != nil {
		return nil, err
	}
	r := &result{minutes: minutes, location: location, gallonsByDay: map[int64]float64{}, pushesByEmail: map[string][]push.Record{}}
	if err := r.playMinutes(ctx, sim, home); err != nil {
		return nil, err
	}
	return r, r.readOutcome(ctx, sim, home)
}

func createHome(ctx context.Context, sim *simulation.Simulation, opts options) (seed.Home, error) {
	home, err := seed.CreateHome(ctx, sim, seed.HomeSpec{
		Owner:    seed.OwnerEmail,
		Members:  []string{seed.MemberEmail},
		Timezone: opts.timezone,
		Devices:  []seed.DeviceSpec{{Type: api.DeviceTypeValve}},
		Flow:     flow.Config{Kind: flow.KindTrace, Path: opts.path},
		Settings: api.SettingsUpdate{
			ProtectMode:        &opts.settings.ProtectMode,
			MaxFlowGpm:         &opts.settings.MaxFlowGpm,
			MaxDurationMin:     &opts.settings.MaxDurationMin,
			IrrigationSchedule: &opts.settings.IrrigationSchedule,
		},
	})
	if err != nil {
		return home, err
	}
	return home, home.RegisterPushTokens(ctx)
}

func (r *result) playMinutes(ctx context.Context, sim *simulation.Simulation, home seed.Home) error {
	// The last minute takes one minute to complete and at most another to be reported.
	end := r.minutes[len(r.minutes)-1].Start.Add(2 * time.Minute)
	for sim.Clock.Now().Before(end) {
		if err := sim.Advance(ctx, min(end.Sub(sim.Clock.Now()), usageReadInterval)); err != nil {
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

func (r *result) readOutcome(ctx context.Context, sim *simulation.Simulation, home seed.Home) (err error) {
	for _, account := range home.Accounts {
		r.pushesByEmail[account.User.Email] = sim.Pushes.List(account.User.Email)
	}
	r.events, err = home.ListEvents(ctx)
	return errors.Join(err, home.GetResource(ctx, "/alerts", &r.alerts), home.GetResource(ctx, "/state", &r.state))
}
