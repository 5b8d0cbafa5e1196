package service

import (
	"context"
	"errors"
	"fmt"
	"time"

	"mainstay/internal/db"
)

// jobBatchSize limits the hubs that one job handles in one run.
const jobBatchSize = 1000

// RunDueJobs runs every job that is due at now and then attempts every due outbox row. It does
// synchronously what Run does in the background, and costs one query when nothing is due.
func (s *Service) RunDueJobs(ctx context.Context, now time.Time) error {
	due, err := s.getDueJobs(ctx, now)
	if err != nil {
		return err
	}
	errs := []error{s.runDeadlineJobs(ctx, due, now)}
	if due.IsRetentionDue {
		errs = append(errs, s.deleteExpiredRows(ctx, now))
	}
	if due.IsOutboxDue || due.IsOfflineCheckDue || due.IsHubDeadlineDue {
		for _, queue := range s.outboxQueues {
			errs = append(errs, queue.Drain(ctx, now))
		}
	}
	return errors.Join(errs...)
}

func (s *Service) runDueDeadlines(ctx context.Context, now time.Time) error {
	due, err := s.getDueJobs(ctx, now)
	if err != nil {
		return err
	}
	return s.runDeadlineJobs(ctx, due, now)
}

func (s *Service) getDueJobs(ctx context.Context, now time.Time) (db.GetDueJobsRow, error) {
	due, err := s.queries.GetDueJobs(ctx, now)
	if err != nil {
		return due, fmt.Errorf("get due jobs: %w", err)
	}
	return due, nil
}

func (s *Service) runDeadlineJobs(ctx context.Context, due db.GetDueJobsRow, now time.Time) error {
	availableSince, err := s.recordHeartbeat(ctx, due, now)
	if err != nil {
		return err
	}
	var errs []error
	if due.IsCommandDue {
		if err := s.queries.ExpireCommands(ctx, now); err != nil {
			errs = append(errs, fmt.Errorf("expire commands: %w", err))
		}
	}
	if due.IsHubDeadlineDue {
		errs = append(errs, s.runHubDeadlines(ctx, now))
	}
	if due.IsOfflineCheckDue {
		errs = append(errs, s.checkOfflineHubs(ctx, availableSince, now))
	}
	if due.IsSnapshotDue {
		errs = append(errs, s.deleteExpiredSnapshots(ctx, now))
	}
	return errors.Join(errs...)
}

// runHubDeadlines handles cycle overruns, deferred pushes and escalations.
func (s *Service) runHubDeadlines(ctx context.Context, now time.Time) error {
	hubIDs, err := s.queries.ListHubsWithDueDeadline(ctx, now, jobBatchSize)
	if err != nil {
		return fmt.Errorf("list hubs with a due deadline: %w", err)
	}
	var errs []error
	for _, hubID := range hubIDs {
		errs = append(errs, s.changeHub(ctx, hubID, now, func(change *hubChange) error {
			if change.isDue(change.hub.CycleOverrunAt) {
				if err := change.failOverrunCycles(ctx); err != nil {
					return err
				}
			}
			return change.notifyDueAlerts(ctx)
		}))
	}
	return errors.Join(errs...)
}
