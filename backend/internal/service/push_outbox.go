package service

import (
	"context"
	"errors"
	"time"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/outbox"
	"mainstay/internal/protocol"
	"mainstay/internal/push"
)

func (s *Service) newPushQueue(name string, isCritical bool) *outbox.Queue {
	return &outbox.Queue{
		Name:        name,
		Logger:      s.Logger,
		Concurrency: 256,
		SendTimeout: 10 * time.Second,
		MinBackoff:  time.Second,
		MaxBackoff:  30 * time.Second,
		ClaimRows: func(ctx context.Context, claim outbox.Claim) ([]outbox.Delivery, error) {
			return s.claimPushes(ctx, claim, isCritical)
		},
		RescheduleRow: s.queries.ReschedulePush,
		DeleteRow:     s.queries.DeletePush,
	}
}

func (s *Service) claimPushes(ctx context.Context, claim outbox.Claim, isCritical bool) ([]outbox.Delivery, error) {
	rows, err := s.queries.ClaimPushes(ctx, db.ClaimPushesParams{
		IsCritical: isCritical, Now: claim.Now, LeaseEnd: claim.LeaseEnd, RowLimit: claim.RowLimit,
	})
	deliveries := make([]outbox.Delivery, len(rows))
	for index, row := range rows {
		deliveries[index] = outbox.Delivery{
			ID:           row.ID,
			AttemptCount: row.AttemptCount,
			Send: func(ctx context.Context) error {
				return s.sendPush(ctx, row)
			},
		}
	}
	return deliveries, err
}

// sendPush composes the text at each attempt, so a delayed push says whether the water is off now.
func (s *Service) sendPush(ctx context.Context, row db.ClaimPushesRow) error {
	isCleared := row.AlertState == api.AlertStateCleared
	// A long_flow_warning announces a shutoff, which is no longer ahead once it has cleared.
	if !row.IsTokenOfMember || (isCleared && row.Event.EventType == api.EventTypeLongFlowWarning) {
		return nil
	}
	notice := buildNotice(row.Event, row.HubName, row.ReportedState, row.LeakAlertActive)
	notice.Units, notice.IsCleared = row.Units, isCleared
	err := s.PushSender.Send(ctx, push.Message{
		Token:    row.Token,
		Platform: row.Platform,
		Title:    notice.FormatTitle(),
		Body:     notice.FormatBody(),
		Critical: protocol.GetSeverity(notice.EventType) == api.SeverityCritical,
		Data:     push.Data{HubID: row.Event.HubID, AlertID: row.AlertID, EventType: notice.EventType},
	})
	if errors.Is(err, push.ErrUnregistered) {
		return s.queries.DeleteUnregisteredPushToken(ctx, row.Token)
	}
	if err == nil && notice.EventType == api.EventTypeLeakDetected {
		s.metrics.leakToPush.Observe(s.Now().Sub(row.CreatedAt).Seconds())
	}
	return err
}
