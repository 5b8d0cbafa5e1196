package service

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

// ListAlerts returns the uncleared alerts: active before acknowledged, then critical and newest first.
func (s *Service) ListAlerts(ctx context.Context, caller Caller, hubID uuid.UUID) (api.AlertList, error) {
	hub, _, err := getMemberHub(ctx, s.queries, caller, hubID)
	if err != nil {
		return api.AlertList{}, err
	}
	rows, err := listUnclearedAlerts(ctx, s.queries, hubID)
	if err != nil {
		return api.AlertList{}, err
	}
	alerts := make([]api.Alert, len(rows))
	for index, row := range rows {
		alerts[index] = buildAlert(row.Alert, buildEvent(row.Event, hub))
	}
	slices.SortStableFunc(alerts, func(a, b api.Alert) int { return cmp.Compare(getAlertRank(a), getAlertRank(b)) })
	return api.AlertList{Alerts: alerts}, nil
}

func getAlertRank(alert api.Alert) (rank int) {
	if alert.State != api.AlertStateActive {
		rank += 2
	}
	if alert.Event.Severity != api.SeverityCritical {
		rank++
	}
	return rank
}

// AcknowledgeAlert marks an active alert as seen by the caller. Any other alert is returned as it is.
func (s *Service) AcknowledgeAlert(ctx context.Context, caller Caller, alertID uuid.UUID) (api.Alert, error) {
	alert, err := getAlert(ctx, s.queries, alertID)
	if err != nil {
		return api.Alert{}, err
	}
	var result api.Alert
	err = s.changeHub(ctx, alert.HubID, s.Now(), func(change *hubChange) error {
		if _, err := requireMember(ctx, change.queries, caller, alert.HubID); err != nil {
			return replaceClientError(err, newAlertNotFoundError(alertID))
		}
		if err := change.acknowledgeAlert(ctx, alertID, caller.UserID); err != nil {
			return err
		}
		alert, err := getAlert(ctx, change.queries, alertID)
		if err != nil {
			return err
		}
		event, err := getAlertEvent(ctx, change.queries, alert)
		result = buildAlert(alert, buildEvent(event, change.hub))
		return err
	})
	return result, err
}

func (c *hubChange) acknowledgeAlert(ctx context.Context, alertID, userID uuid.UUID) error {
	index := slices.IndexFunc(c.alerts, func(alert *db.Alert) bool {
		return alert.ID == alertID && alert.State == api.AlertStateActive
	})
	if index < 0 {
		return nil
	}
	alert := c.alerts[index]
	alert.State, alert.AckBy, alert.AckAt, alert.NotifyAt = api.AlertStateAcknowledged, &userID, &c.now, nil
	// A device that stays offline is mailed even if someone has seen the alert.
	if protocol.GetSeverity(alert.EventType) == api.SeverityCritical {
		alert.EscalateAt = nil
	}
	return c.saveAlert(ctx, alert)
}

func getAlert(ctx context.Context, queries *db.Queries, alertID uuid.UUID) (db.Alert, error) {
	alert, err := queries.GetAlert(ctx, alertID)
	return alert, wrapQueryError(err, "get alert: alert_id="+alertID.String(), newAlertNotFoundError(alertID))
}

func getAlertEvent(ctx context.Context, queries *db.Queries, alert db.Alert) (db.Event, error) {
	event, err := queries.GetEvent(ctx, alert.EventNumber)
	if err != nil {
		return event, fmt.Errorf("get event: alert_id=%s: %w", alert.ID, err)
	}
	return event, nil
}

func listUnclearedAlerts(
	ctx context.Context,
	queries *db.Queries,
	hubID uuid.UUID,
) ([]db.ListUnclearedAlertsRow, error) {
	rows, err := queries.ListUnclearedAlerts(ctx, hubID)
	if err != nil {
		return nil, fmt.Errorf("list alerts: hub_id=%s: %w", hubID, err)
	}
	return rows, nil
}

func buildAlert(alert db.Alert, event api.Event) api.Alert {
	return api.Alert{
		ID:      alert.ID,
		HubID:   alert.HubID,
		EventID: event.ID,
		State:   alert.State,
		AckBy:   alert.AckBy,
		AckAt:   alert.AckAt,
		Event:   event,
	}
}

func newAlertNotFoundError(alertID uuid.UUID) error {
	return protocol.NewError(api.ErrorCodeNotFound, "alert not found: alertId=%s", alertID)
}
