package service

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"mainstay/internal/alerting"
	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

// pushAlert saves alert and queues its pushes, unless a merge window is open for its type and
// device. A new critical alert is then deferred to the window's end.
func (c *hubChange) pushAlert(ctx context.Context, alert *db.Alert, isNew bool) error {
	isCritical := protocol.GetSeverity(alert.EventType) == api.SeverityCritical
	windowStart, err := c.queries.GetPushWindowStart(ctx, db.GetPushWindowStartParams{
		HubID:         c.hub.ID,
		EventType:     alert.EventType,
		DeviceID:      alert.DeviceID,
		NotifiedAfter: c.now.Add(-alerting.PushMergeWindow),
	})
	if err == nil {
		if isNew && isCritical {
			alert.NotifyAt = new(windowStart.Add(alerting.PushMergeWindow))
		}
		return c.saveAlert(ctx, alert)
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("get push window: alert_id=%s: %w", alert.ID, err)
	}

	alert.NotifiedAt, alert.NotifyAt = &c.now, nil
	if err := c.saveAlert(ctx, alert); err != nil {
		return err
	}
	err = c.queries.EnqueuePushes(ctx, db.EnqueuePushesParams{
		HubID: c.hub.ID, AlertID: alert.ID, EventType: alert.EventType, IsCritical: isCritical, Now: c.now,
	})
	if err != nil {
		return fmt.Errorf("enqueue pushes: alert_id=%s: %w", alert.ID, err)
	}
	return nil
}

// notifyDueAlerts queues the deferred pushes and the escalation mails that are due.
func (c *hubChange) notifyDueAlerts(ctx context.Context) error {
	for _, alert := range c.getUnclearedAlerts() {
		if c.isDue(alert.NotifyAt) {
			alert.NotifyAt = nil
			if err := c.pushAlert(ctx, alert, true); err != nil {
				return err
			}
		}
		if c.isDue(alert.EscalateAt) {
			if err := c.escalateAlert(ctx, alert); err != nil {
				return err
			}
		}
	}
	return nil
}

// escalateAlert mails alert to every member, whatever their push preferences.
func (c *hubChange) escalateAlert(ctx context.Context, alert *db.Alert) error {
	event, err := getAlertEvent(ctx, c.queries, *alert)
	if err != nil {
		return err
	}
	memberships, err := listHubMemberships(ctx, c.queries, c.hub.ID)
	if err != nil {
		return err
	}
	notice := buildNotice(event, c.hub.Name, c.hub.ReportedState, c.hasLeakAlert())
	for _, membership := range memberships {
		notice.Units = membership.Units
		recipient := mailRecipient{email: membership.Email, membershipID: &membership.ID}
		if err := enqueueMail(ctx, c.queries, recipient, notice.BuildEscalationMail(), c.now); err != nil {
			return fmt.Errorf("escalate alert: alert_id=%s: %w", alert.ID, err)
		}
	}
	alert.EscalateAt = nil
	return c.saveAlert(ctx, alert)
}

func buildNotice(event db.Event, homeName string, state *api.ReportedState, leakAlertActive bool) alerting.Notice {
	return alerting.Notice{
		HomeName:        homeName,
		EventType:       event.EventType,
		IsOfDevice:      event.DeviceID != nil,
		DeviceName:      event.DeviceName,
		Payload:         event.Payload,
		State:           state,
		LeakAlertActive: leakAlertActive,
	}
}
