package service

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/mail"
	"mainstay/internal/protocol"
)

const invitationLifetime = 7 * 24 * time.Hour

var errAlreadyMember = protocol.NewError(api.ErrorCodeAlreadyMember, "the user is already a member of the hub")

// InviteMember mails a code to request.Email. Inviting a pending address again replaces its code.
func (s *Service) InviteMember(
	ctx context.Context,
	caller Caller,
	hubID uuid.UUID,
	request api.InvitationRequest,
) (member api.Member, err error) {
	err = db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		hub, membership, err := lockMemberHub(ctx, queries, caller, hubID)
		if err != nil {
			return err
		}
		if err := requireOwner(membership); err != nil {
			return err
		}
		email, err := normalizeEmail(request.Email)
		if err != nil {
			return err
		}
		if err := s.checkInvitee(ctx, queries, hubID, email); err != nil {
			return err
		}
		if err := s.incrementThrottles(ctx, queries, getInvitationThrottles(caller, email), 1); err != nil {
			return err
		}
		member, err = s.sendInvitation(ctx, queries, caller, hub, email)
		return err
	})
	return member, err
}

// checkInvitee refuses a member's address, and any address when members and valid invitations reach the limit.
func (s *Service) checkInvitee(ctx context.Context, queries *db.Queries, hubID uuid.UUID, email string) error {
	members, err := listActiveMembers(ctx, queries, hubID)
	if err != nil {
		return err
	}
	if slices.ContainsFunc(members, func(member api.Member) bool { return member.Email == email }) {
		return errAlreadyMember
	}
	invitationCount, err := queries.CountOtherValidInvitations(ctx, db.CountOtherValidInvitationsParams{
		HubID: hubID, Email: email, Now: s.Now(),
	})
	if err != nil {
		return fmt.Errorf("count invitations: hub_id=%s: %w", hubID, err)
	}
	if len(members)+int(invitationCount) >= protocol.MaxMembers {
		return protocol.NewError(
			api.ErrorCodeMemberLimitReached,
			"a hub has at most %d members, pending ones included",
			protocol.MaxMembers,
		)
	}
	return nil
}

func (s *Service) sendInvitation(
	ctx context.Context,
	queries *db.Queries,
	caller Caller,
	hub db.Hub,
	email string,
) (api.Member, error) {
	owner, err := requireUser(queries.GetUser(ctx, caller.UserID))
	if err != nil {
		return api.Member{}, err
	}
	code, now := generateCode(), s.Now()
	invitation, err := queries.UpsertInvitation(ctx, db.UpsertInvitationParams{
		ID:        uuid.New(),
		HubID:     hub.ID,
		Email:     email,
		CodeHash:  s.hashInvitationCode(code),
		Now:       now,
		ExpiresAt: now.Add(invitationLifetime),
	})
	if err != nil {
		return api.Member{}, fmt.Errorf("upsert invitation: hub_id=%s: %w", hub.ID, err)
	}
	content := mail.DescribeInvitation(owner.Email, hub.Name, code, invitationLifetime)
	return buildPendingMember(invitation), enqueueMail(ctx, queries, mailRecipient{email: email}, content, now)
}

func (s *Service) hashInvitationCode(code string) []byte {
	return s.computeKeyedHash("invitation", code)
}

func buildPendingMember(invitation db.Invitation) api.Member {
	return api.Member{
		ID:        invitation.ID,
		Email:     invitation.Email,
		Role:      api.RoleMember,
		Status:    api.MemberStatusPending,
		CreatedAt: invitation.CreatedAt.UTC(),
		ExpiresAt: new(invitation.ExpiresAt.UTC()),
	}
}
