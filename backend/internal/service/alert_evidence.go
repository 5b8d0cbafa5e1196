package service

import (
	"context"

	"mainstay/internal/alerting"
	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/telemetry"
)

// applyEvidence updates every uncleared alert with a current message, and clears those that are over.
func (c *hubChange) applyEvidence(ctx context.Context, message *telemetry.Message) error {
	return c.updateAlerts(ctx, func(alert *db.Alert) alerting.Progress {
		return alert.Progress.AddEvidence(c.buildEvidence(alert, message, c.hub.ReportedState))
	})
}

func (c *hubChange) applyOutdatedEvidence(ctx context.Context, message *telemetry.Message) error {
	state := telemetry.MergeState(nil, message)
	return c.updateAlerts(ctx, func(alert *db.Alert) alerting.Progress {
		return alert.Progress.AddOutdatedEvidence(c.buildEvidence(alert, message, state))
	})
}

func (c *hubChange) buildEvidence(
	alert *db.Alert,
	message *telemetry.Message,
	state *api.ReportedState,
) alerting.Evidence {
	return alerting.Evidence{
		EventType:      alert.EventType,
		DeviceID:       alert.DeviceID,
		IsAcknowledged: alert.State == api.AlertStateAcknowledged,
		Message:        message,
		State:          state,
		HasOpenEpisode: c.hub.AnomalyDetector.HasOpenEpisode(),
	}
}

// updateAlerts saves each uncleared alert whose progress getProgress changes.
func (c *hubChange) updateAlerts(ctx context.Context, getProgress func(alert *db.Alert) alerting.Progress) error {
	for _, alert := range c.getUnclearedAlerts() {
		progress := getProgress(alert)
		if progress == alert.Progress {
			continue
		}
		alert.Progress = progress
		if err := c.saveAlert(ctx, alert); err != nil {
			return err
		}
	}
	return nil
}

// clearHubAlert clears the alert of eventType that has no device, if there is one.
func (c *hubChange) clearHubAlert(ctx context.Context, eventType api.EventType) error {
	alert := c.findAlert(eventType, nil)
	if alert == nil {
		return nil
	}
	alert.Progress.HasConditionEnded = true
	return c.saveAlert(ctx, alert)
}

// endAlertsOfRemovedDevice spares a leak that the device reported after it was paired again.
func (c *hubChange) endAlertsOfRemovedDevice(ctx context.Context, removal telemetry.Event) error {
	return c.updateAlerts(ctx, func(alert *db.Alert) alerting.Progress {
		progress := alert.Progress
		isLaterLeak := alert.EventType == api.EventTypeLeakDetected && progress.EventAt.After(removal.TS)
		if alerting.IsSameDevice(alert.DeviceID, removal.DeviceID) && !isLaterLeak {
			progress.HasConditionEnded = true
		}
		return progress
	})
}
