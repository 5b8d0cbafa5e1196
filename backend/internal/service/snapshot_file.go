package service

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"github.com/natefinch/atomic"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

func (s *Service) getSnapshotPath(claimID, snapshotID uuid.UUID) string {
	return filepath.Join(s.SnapshotDirectory, fmt.Sprintf("%s_%s.json", claimID, snapshotID))
}

// writeSnapshotFile drops a sample whose time or reading is out of range, as telemetry does.
func (s *Service) writeSnapshotFile(hub db.Hub, snapshotID uuid.UUID, upload api.SnapshotUpload) error {
	location := getHubLocation(hub)
	snapshot := api.Snapshot{
		ID:          snapshotID,
		HubID:       hub.ID,
		TriggeredAt: upload.TriggeredAt.In(location),
		Reason:      upload.Reason,
		Samples:     []api.FlowSample{},
	}
	for _, sample := range upload.Samples {
		isFlowValid := sample.Gpm >= 0 && sample.Gpm <= protocol.MaxReadingGpm
		isTimeValid := sample.T.Sub(upload.TriggeredAt).Abs() < 24*time.Hour
		if isFlowValid && isTimeValid {
			snapshot.Samples = append(snapshot.Samples, api.FlowSample{T: sample.T.In(location), Gpm: sample.Gpm})
		}
	}
	content, err := json.Marshal(snapshot)
	if err != nil {
		return err
	}
	if err := os.MkdirAll(s.SnapshotDirectory, 0o700); err != nil {
		return err
	}
	return atomic.WriteFile(s.getSnapshotPath(*hub.ClaimID, snapshotID), bytes.NewReader(content))
}

// deleteExpiredSnapshots keeps the row of a file that it cannot delete, and tries again later.
func (s *Service) deleteExpiredSnapshots(ctx context.Context, now time.Time) error {
	snapshots, err := s.queries.ClaimExpiredSnapshots(ctx, now.Add(retentionInterval), now)
	errs := []error{err}
	for _, snapshot := range snapshots {
		err := os.Remove(s.getSnapshotPath(snapshot.ClaimID, snapshot.ID))
		if err == nil || errors.Is(err, fs.ErrNotExist) {
			err = s.queries.DeleteSnapshot(ctx, snapshot.ClaimID, snapshot.ID)
		}
		errs = append(errs, err)
	}
	if err := errors.Join(errs...); err != nil {
		return fmt.Errorf("delete expired snapshots: %w", err)
	}
	return nil
}
