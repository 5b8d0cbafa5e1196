package service

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/db"
)

// hubChange is one transaction on the state, events and alerts of a locked hub.
type hubChange struct {
	queries *db.Queries
	now     time.Time
	// hub is written back when the change ends.
	hub db.Hub
	// alerts holds the alerts that were uncleared when the change began, and those raised since.
	alerts []*db.Alert
}

// changeHub locks the hub, calls apply and commits.
func (s *Service) changeHub(
	ctx context.Context,
	hubID uuid.UUID,
	now time.Time,
	apply func(change *hubChange) error,
) error {
	return db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		hub, err := lockHub(ctx, queries, hubID)
		if err != nil {
			return err
		}
		change := &hubChange{queries: queries, now: now, hub: hub}
		if err := change.loadAlerts(ctx); err != nil {
			return err
		}
		hadLeakAlert := change.hasLeakAlert()
		if err := apply(change); err != nil {
			return err
		}
		change.hub.HasUnclearedAlerts = len(change.getUnclearedAlerts()) > 0
		if err := saveHub(ctx, queries, change.hub); err != nil {
			return err
		}
		if change.hasLeakAlert() != hadLeakAlert {
			return incrementSyncVersion(ctx, queries, hubID)
		}
		return nil
	})
}

func (c *hubChange) loadAlerts(ctx context.Context) error {
	if !c.hub.HasUnclearedAlerts {
		return nil
	}
	rows, err := listUnclearedAlerts(ctx, c.queries, c.hub.ID)
	for _, row := range rows {
		c.alerts = append(c.alerts, &row.Alert)
	}
	return err
}

func (c *hubChange) getUnclearedAlerts() []*db.Alert {
	return slices.DeleteFunc(slices.Clone(c.alerts), func(alert *db.Alert) bool {
		return alert.State == api.AlertStateCleared
	})
}

func (c *hubChange) hasLeakAlert() bool {
	return slices.ContainsFunc(c.getUnclearedAlerts(), func(alert *db.Alert) bool {
		return alert.EventType == api.EventTypeLeakDetected
	})
}

func (c *hubChange) isDue(deadline *time.Time) bool {
	return deadline != nil && !deadline.After(c.now)
}
