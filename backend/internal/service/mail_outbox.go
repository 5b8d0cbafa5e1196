package service

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/db"
	"mainstay/internal/mail"
	"mainstay/internal/outbox"
)

// mailRecipient has a membershipID for a mail that only a current member may receive.
type mailRecipient struct {
	email        string
	membershipID *uuid.UUID
}

// enqueueMail renders content and adds it to the outbox. It is sent after the transaction commits.
func enqueueMail(
	ctx context.Context,
	queries *db.Queries,
	to mailRecipient,
	content mail.Content,
	now time.Time,
) error {
	message, err := mail.Compose(to.email, content)
	if err != nil {
		return fmt.Errorf("compose mail: %w", err)
	}
	params := db.EnqueueMailParams{MembershipID: to.membershipID, Message: message, Now: now}
	if err := queries.EnqueueMail(ctx, params); err != nil {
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
	rows, err := s.queries.ClaimMails(ctx, db.ClaimMailsParams{
		Now: claim.Now, LeaseEnd: claim.LeaseEnd, RowLimit: claim.RowLimit,
	})
	deliveries := make([]outbox.Delivery, len(rows))
	for index, row := range rows {
		deliveries[index] = outbox.Delivery{
			ID:           row.ID,
			AttemptCount: row.AttemptCount,
			Send: func(ctx context.Context) error {
				return s.MailSender.Send(ctx, row.Message)
			},
		}
	}
	return deliveries, err
}
