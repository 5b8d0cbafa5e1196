package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/jackc/pgx/v5"

	"mainstay/dev/simulation"
	"mainstay/internal/db"
	"mainstay/internal/service"
)

const saveInterval = 2 * time.Second

type savedState struct {
	ClockOffset time.Duration
	Hubs        []savedHub
}

type savedHub struct {
	Identity service.ProvisionedHub
	State    json.RawMessage
}

func (s *storage) getStatePath() string {
	return filepath.Join(s.directory, "simulation.json")
}

// loadState returns a new state if none was saved, or if the database was recreated since.
func (s *storage) loadState(ctx context.Context, startTime time.Time) (savedState, error) {
	var initial, saved savedState
	if !startTime.IsZero() {
		initial.ClockOffset = time.Until(startTime)
	}
	content, err := os.ReadFile(s.getStatePath())
	if errors.Is(err, fs.ErrNotExist) {
		return initial, nil
	}
	if err == nil {
		err = json.Unmarshal(content, &saved)
	}
	if err != nil {
		return saved, fmt.Errorf("read %s: %w", s.getStatePath(), err)
	}
	if len(saved.Hubs) == 0 {
		return saved, nil
	}
	connection, err := pgx.Connect(ctx, s.databaseURL)
	if err != nil {
		return saved, err
	}
	defer connection.Close(ctx)
	if _, err = db.New(connection).GetHub(ctx, saved.Hubs[0].Identity.HubID); errors.Is(err, pgx.ErrNoRows) {
		return initial, nil
	}
	return saved, err
}

func (s *storage) saveState(simulator *simulation.Simulation) error {
	var saved savedState
	for _, hub := range simulator.ListHubs() {
		state, err := hub.SaveState()
		if err != nil {
			return err
		}
		saved.Hubs = append(saved.Hubs, savedHub{Identity: hub.ProvisionedHub, State: state})
	}
	// The offset is read last, so that no hub is ahead of the restored clock.
	saved.ClockOffset = simulator.Clock.GetOffset()
	content, err := json.Marshal(saved)
	if err != nil {
		return err
	}
	temporaryPath := s.getStatePath() + ".tmp"
	if err := os.WriteFile(temporaryPath, content, 0o600); err != nil {
		return err
	}
	return os.Rename(temporaryPath, s.getStatePath())
}

func (s *storage) saveStatePeriodically(ctx context.Context, simulator *simulation.Simulation) {
	for {
		if err := s.saveState(simulator); err != nil {
			simulator.Logger.Error("save simulation state", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(saveInterval):
		}
	}
}
