package service

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"mainstay/internal/alerting"
	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
	"mainstay/internal/telemetry"
)

// findAlert returns the uncleared alert of a type and device, or nil.
func (c *hubChange) findAlert(eventType api.EventType, deviceID *uuid.UUID) *db.Alert {
	for _, alert := range c.alerts {
		isMatch := alert.EventType == eventType && alerting.IsSameDevice(alert.DeviceID, deviceID)
		if isMatch && alert.State != api.AlertStateCleared {
			return alert
		}
	}
	return nil
}

// raiseAlert opens the alert of a stored event, or joins the uncleared one, and pushes it.
func (c *hubChange) raiseAlert(ctx context.Context, stored db.Event, event telemetry.Event, sequence *int64) error {
	severity := protocol.GetSeverity(event.Type)
	if severity == api.SeverityInfo {
		return nil
	}
	alert, isNew := c.openAlert(stored)
	alert.Progress = alert.Progress.AddEvent(event, sequence)
	if alert.State == api.AlertStateAcknowledged && severity != api.SeverityCritical {
		return c.saveAlert(ctx, alert)
	}
	return c.pushAlert(ctx, alert, isNew)
}

// openAlert returns the alert that stored belongs to, without saving it. An acknowledged alert
// counts as new again if its cause had ended.
func (c *hubChange) openAlert(stored db.Event) (alert *db.Alert, isNew bool) {
	alert = c.findAlert(stored.EventType, stored.DeviceID)
	if alert == nil {
		alert = &db.Alert{ID: uuid.New(), HubID: c.hub.ID, EventType: stored.EventType, DeviceID: stored.DeviceID}
		c.alerts = append(c.alerts, alert)
	} else if alert.State == api.AlertStateActive || !alert.Progress.IsRecovering() {
		return alert, false
	}
	alert.EventNumber, alert.State, alert.AckBy, alert.AckAt = stored.Number, api.AlertStateActive, nil, nil
	alert.EscalateAt = alerting.GetEscalationTime(stored.EventType, stored.DeviceType, c.now)
	return alert, true
}

// raiseConditions raises a warning for each reading that needs one and has none.
func (c *hubChange) raiseConditions(ctx context.Context) error {
	for _, event := range alerting.DetectConditions(c.hub.ReportedState.Devices) {
		if c.findAlert(event.Type, event.DeviceID) != nil {
			continue
		}
		if err := c.recordServerEvent(ctx, event); err != nil {
			return err
		}
	}
	return nil
}

// saveAlert writes alert, as cleared if its progress says that it is over.
func (c *hubChange) saveAlert(ctx context.Context, alert *db.Alert) error {
	if alert.Progress.IsCleared(alert.EventType, alert.State == api.AlertStateAcknowledged) {
		alert.State, alert.NotifyAt, alert.EscalateAt = api.AlertStateCleared, nil, nil
	}
	if err := c.queries.UpsertAlert(ctx, db.UpsertAlertParams(*alert)); err != nil {
		return fmt.Errorf("upsert alert: alert_id=%s: %w", alert.ID, err)
	}
	return nil
}
