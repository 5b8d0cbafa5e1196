package service

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/alerting"
	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/telemetry"
)

// isOfCurrentClaim reports whether history uploaded under claimID, which may be nil, is stored.
func isOfCurrentClaim(hub db.Hub, claimID *uuid.UUID) bool {
	return hub.ClaimID != nil && (claimID == nil || *claimID == *hub.ClaimID)
}

// isOfPreviousOwner judges history by its time, for a hub that sends no claimId.
func isOfPreviousOwner(hub db.Hub, claimID *uuid.UUID, recordedAt time.Time) bool {
	return claimID == nil && hub.ReleasedAt != nil && recordedAt.Before(*hub.ReleasedAt)
}

// isEventOfPreviousOwner spares an event whose cause goes on, and every event of a hub whose clock
// has not passed the release, because that clock may be frozen.
func isEventOfPreviousOwner(hub db.Hub, event telemetry.Event, message *telemetry.Message) bool {
	if alerting.IsOngoing(event, message) || isOfPreviousOwner(hub, message.ClaimID, message.TS) {
		return false
	}
	return isOfPreviousOwner(hub, message.ClaimID, event.TS)
}

// eraseHubHistory deletes everything that was recorded for the claim of a locked hub, and keeps
// its devices. The next job run deletes the snapshot files, so a rollback loses none.
func eraseHubHistory(ctx context.Context, queries *db.Queries, hub db.Hub, now time.Time) error {
	if err := queries.DeleteHubHistory(ctx, hub.ID); err != nil {
		return fmt.Errorf("delete history: hub_id=%s: %w", hub.ID, err)
	}
	if hub.ClaimID != nil {
		if err := queries.ExpireClaimSnapshots(ctx, now, *hub.ClaimID); err != nil {
			return fmt.Errorf("expire snapshots: hub_id=%s: %w", hub.ID, err)
		}
	}
	if hub.ReportedState != nil {
		hub.ReportedState = buildReleasedState(*hub.ReportedState)
	}
	hub.UsageAcceptedThrough, hub.AnomalyDetector, hub.CycleOverrunAt = nil, nil, nil
	hub.HasUnclearedAlerts = false
	return saveHub(ctx, queries, hub)
}

// buildReleasedState returns the parts of state that a hub keeps when its claim ends.
func buildReleasedState(state api.ReportedState) *api.ReportedState {
	released := &api.ReportedState{TS: state.TS, Valve: state.Valve, Devices: state.Devices, Cycles: []api.Cycle{}}
	if state.Settings != nil {
		released.Settings = new(*state.Settings)
		released.Settings.AwayMode, released.Settings.IrrigationSchedule = false, api.IrrigationSchedule{}
	}
	return released
}
