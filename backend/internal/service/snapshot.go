package service

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

const snapshotRetryDelay = 30 * time.Second

// SnapshotFile is an api.Snapshot as JSON. The caller closes File.
type SnapshotFile struct {
	ID         uuid.UUID
	ReceivedAt time.Time
	File       *os.File
}

// OpenSnapshot opens the snapshot with snapshotID, or the latest one if snapshotID is nil.
func (s *Service) OpenSnapshot(
	ctx context.Context,
	caller Caller,
	hubID uuid.UUID,
	snapshotID *uuid.UUID,
) (SnapshotFile, error) {
	hub, _, err := getMemberHub(ctx, s.queries, caller, hubID)
	if err != nil {
		return SnapshotFile{}, err
	}
	if hub.ClaimID == nil {
		return SnapshotFile{}, newHubNotFoundError(hubID)
	}
	var snapshot db.Snapshot
	if snapshotID == nil {
		snapshot, err = s.queries.GetLatestSnapshot(ctx, *hub.ClaimID)
	} else {
		snapshot, err = s.queries.GetSnapshot(ctx, *hub.ClaimID, *snapshotID)
	}
	var file *os.File
	if err == nil {
		file, err = os.Open(s.getSnapshotPath(snapshot.ClaimID, snapshot.ID))
	}
	if errors.Is(err, pgx.ErrNoRows) || errors.Is(err, fs.ErrNotExist) {
		return SnapshotFile{}, protocol.NewError(api.ErrorCodeNotFound, "snapshot not found: hubId=%s", hubID)
	}
	if err != nil {
		return SnapshotFile{}, fmt.Errorf("open snapshot: hub_id=%s: %w", hubID, err)
	}
	return SnapshotFile{ID: snapshot.ID, ReceivedAt: snapshot.ReceivedAt, File: file}, nil
}

// PutSnapshot stores the flow before a shutoff. It writes the file without holding the hub's
// lock, so a slow or unwritable disk delays no telemetry.
func (s *Service) PutSnapshot(ctx context.Context, hubID, snapshotID uuid.UUID, upload api.SnapshotUpload) error {
	if err := validateSnapshot(upload); err != nil {
		return err
	}
	hub, err := getHub(ctx, s.queries, hubID)
	if err != nil {
		return err
	}
	if !isOfCurrentClaim(hub, upload.ClaimID) || isOfPreviousOwner(hub, upload.ClaimID, upload.TriggeredAt) {
		return nil
	}
	_, err = s.queries.GetSnapshot(ctx, *hub.ClaimID, snapshotID)
	if err == nil {
		// A repeated upload changes nothing.
		return nil
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("get snapshot: snapshot_id=%s: %w", snapshotID, err)
	}
	if err := s.writeSnapshotFile(hub, snapshotID, upload); err != nil {
		s.Logger.ErrorContext(ctx, "snapshot not written", "hub_id", hubID, "error", err)
		return protocol.NewRetryError(api.ErrorCodeUnavailable, snapshotRetryDelay, "snapshot storage is unavailable")
	}
	return s.insertSnapshot(ctx, hub, snapshotID, upload.TriggeredAt)
}

func validateSnapshot(upload api.SnapshotUpload) error {
	if upload.TriggeredAt.Unix() < 0 || upload.TriggeredAt.Year() > 9000 {
		return protocol.NewFieldError("triggeredAt", "must be a time from 1970 on, got %s", upload.TriggeredAt)
	}
	if upload.Reason != nil && !upload.Reason.Valid() {
		return protocol.NewFieldError("reason", "has the unknown value %.60q", string(*upload.Reason))
	}
	if len(upload.Samples) > protocol.MaxSnapshotSamples {
		return protocol.NewFieldError(
			"samples",
			"must have at most %d elements, got %d",
			protocol.MaxSnapshotSamples,
			len(upload.Samples),
		)
	}
	return nil
}

// insertSnapshot stores the row as expired if the hub was released while the file was written.
func (s *Service) insertSnapshot(ctx context.Context, hub db.Hub, snapshotID uuid.UUID, triggeredAt time.Time) error {
	now := s.Now()
	params := db.InsertSnapshotParams{
		ClaimID:     *hub.ClaimID,
		ID:          snapshotID,
		TriggeredAt: triggeredAt,
		ReceivedAt:  now,
		ExpiresAt:   now.Add(historyRetention),
	}
	if triggeredAt.After(now) {
		params.TriggeredAt = now
	}
	return db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		lockedHub, err := lockHub(ctx, queries, hub.ID)
		if err != nil {
			return err
		}
		if !isOfCurrentClaim(lockedHub, hub.ClaimID) {
			params.ExpiresAt = now
		}
		if err := queries.InsertSnapshot(ctx, params); err != nil {
			return fmt.Errorf("insert snapshot: snapshot_id=%s: %w", snapshotID, err)
		}
		return nil
	})
}
