package service

import (
	"context"
	"errors"
	"fmt"
	"time"

	"mainstay/internal/alerting"
	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
	"mainstay/internal/telemetry"
)

const (
	heartbeatInterval = 15 * time.Second
	// maxHeartbeatGap is the time without a heartbeat that counts as an outage of the server.
	maxHeartbeatGap = 90 * time.Second
)

// recordHeartbeat returns the time since which some replica and the database have been running.
func (s *Service) recordHeartbeat(ctx context.Context, due db.GetDueJobsRow, now time.Time) (time.Time, error) {
	if now.Sub(due.HeartbeatAt) < heartbeatInterval {
		return due.AvailableSince, nil
	}
	availableSince, err := s.queries.RecordHeartbeat(ctx, now.Add(-maxHeartbeatGap), now)
	if err != nil {
		return availableSince, fmt.Errorf("record heartbeat: %w", err)
	}
	return availableSince, nil
}

// checkOfflineHubs raises device_offline for each hub that was silent for protocol.OfflineTimeout
// while the server could have heard it.
func (s *Service) checkOfflineHubs(ctx context.Context, availableSince, now time.Time) error {
	silenceStart := now.Add(-protocol.OfflineTimeout)
	err := s.queries.PostponeOfflineChecks(ctx, db.PostponeOfflineChecksParams{
		Now: now, SeenAfter: silenceStart, TimeoutSeconds: protocol.OfflineTimeout.Seconds(), RowLimit: jobBatchSize,
	})
	if err != nil {
		return fmt.Errorf("postpone offline checks: %w", err)
	}
	if availableSince.After(silenceStart) {
		return nil
	}
	hubIDs, err := s.queries.ListSilentHubs(ctx, db.ListSilentHubsParams{
		Now: now, SeenBefore: silenceStart, RowLimit: jobBatchSize,
	})
	if err != nil {
		return fmt.Errorf("list silent hubs: %w", err)
	}
	var errs []error
	for _, hubID := range hubIDs {
		errs = append(errs, s.changeHub(ctx, hubID, now, func(change *hubChange) error {
			return change.markOffline(ctx)
		}))
	}
	return errors.Join(errs...)
}

func (c *hubChange) markOffline(ctx context.Context) error {
	// Telemetry or another replica may have come first.
	if c.hub.OfflineCheckAt == nil || isHubOnline(c.hub, c.now) {
		return nil
	}
	c.hub.OfflineCheckAt = nil
	if c.hub.ClaimID == nil {
		return nil
	}
	if err := c.recordServerEvent(ctx, telemetry.Event{Type: api.EventTypeDeviceOffline}); err != nil {
		return err
	}
	alert := c.findAlert(api.EventTypeDeviceOffline, nil)
	alert.EscalateAt = alerting.GetEscalationTime(alert.EventType, nil, *c.hub.LastSeenAt)
	return c.saveAlert(ctx, alert)
}

func (c *hubChange) markOnline(ctx context.Context) error {
	c.hub.LastSeenAt = &c.now
	if c.hub.OfflineCheckAt == nil {
		c.hub.OfflineCheckAt = new(c.now.Add(protocol.OfflineTimeout))
	}
	return c.clearHubAlert(ctx, api.EventTypeDeviceOffline)
}
