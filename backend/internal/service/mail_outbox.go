package service

import (
	"context"
	"fmt"
	"time"

	"mainstay/internal/db"
	"mainstay/internal/mail"
	"mainstay/internal/outbox"
)

// enqueueMail adds message to the outbox. It is sent after the transaction commits.
func enqueueMail(ctx context.Context, queries *db.Queries, message mail.Message, now time.Time) error {
	if err := queries.EnqueueMail(ctx, db.EnqueueMailParams{Message: message, Now: now}); err != nil {
		return fmt.Errorf("enqueue mail: %w", err)
	}
	return nil
}

func (s *Service) newMailQueue() *outbox.Queue {
	return &outbox.Queue{
		Name:          "mail",
		Logger:        s.Logger,
		Concurrency:   8,
		SendTimeout:   10 * time.Second,
		MinBackoff:    10 * time.Second,
		MaxBackoff:    10 * time.Minute,
		ClaimRows:     s.claimMails,
		RescheduleRow: s.queries.RescheduleMail,
		DeleteRow:     s.queries.DeleteMail,
	}
}

func (s *Service) claimMails(ctx context.Context, claim outbox.Claim) ([]outbox.Delivery, error) {
	rows, err := s.queries.ClaimMails(ctx, db.ClaimMailsParams{Now: claim.Now, LeaseEnd: claim.LeaseEnd, RowLimit: claim.RowLimit})
	deliveries := make([]outbox.Delivery, len(rows))
	for index, row := range rows {
		deliveries[index] = outbox.Delivery{ID: row.ID, AttemptCount: row.AttemptCount, Send: func(ctx context.Context) error {
			return s.MailSender.Send(ctx, row.Message)
		}}
	}
	return deliveries, err
}
