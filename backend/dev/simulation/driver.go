package simulation

import (
	"context"
	"errors"
	"fmt"
	"time"

	"mainstay/dev/hub"
	"mainstay/dev/hub/controller"
)

const (
	maxStepDuration = controller.SampleInterval
	tickInterval    = 250 * time.Millisecond
)

// Run steps hubs and jobs from a real ticker until ctx ends.
func (s *Simulation) Run(ctx context.Context) {
	ticker := time.NewTicker(tickInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			// A step in progress ends by itself, so that stopping logs no canceled requests.
			if err := s.RunDueWork(context.WithoutCancel(ctx)); err != nil {
				s.Logger.Error("step simulation", "error", err)
			}
		}
	}
}

// RunDueWork delivers everything that is due now: commands, telemetry, pushes and mail.
func (s *Simulation) RunDueWork(ctx context.Context) error {
	return s.Advance(ctx, 0)
}

// Advance moves the clock forward by duration, and returns when all effects are complete.
func (s *Simulation) Advance(ctx context.Context, duration time.Duration) error {
	s.driverMutex.Lock()
	defer s.driverMutex.Unlock()
	err := s.step(ctx, true)
	for duration > 0 && err == nil {
		stepDuration := min(duration, maxStepDuration)
		duration -= stepDuration
		s.Clock.add(stepDuration)
		err = errors.Join(ctx.Err(), s.step(ctx, duration == 0))
	}
	return err
}

// step runs every hub and then the jobs. A hub syncs after each of its reports, and also first
// if mustSync is set: between the ends of an advance, only reports change its configuration.
func (s *Simulation) step(ctx context.Context, mustSync bool) error {
	now, server := s.Clock.Now(), s.server.Load()
	var errs []error
	for _, simulatedHub := range s.ListHubs() {
		simulatedHub.Step(now)
		err := exchangeMessages(ctx, simulatedHub.Hub, mustSync)
		if err != nil && server != nil && !errors.Is(err, hub.ErrDisconnected) {
			errs = append(errs, fmt.Errorf("exchange messages: serial=%s: %w", simulatedHub.Serial, err))
		}
	}
	if server != nil {
		errs = append(errs, server.service.RunDueJobs(ctx, s.Clock.Now()))
	}
	return errors.Join(errs...)
}

func exchangeMessages(ctx context.Context, simulatedHub *hub.Hub, mustSync bool) error {
	for {
		if mustSync {
			if err := simulatedHub.Sync(ctx); err != nil {
				return err
			}
		}
		hasReported, err := simulatedHub.Upload(ctx)
		if err != nil || !hasReported {
			return err
		}
		mustSync = true
	}
}
