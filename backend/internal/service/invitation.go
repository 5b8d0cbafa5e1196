package service

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/mail"
	"mainstay/internal/protocol"
)

const invitationLifetime = 7 * 24 * time.Hour

var (
	errAlreadyMember          = protocol.NewError(api.ErrorCodeAlreadyMember, "the user is already a member of the hub")
	errInvitationCodeRejected = protocol.NewError(api.ErrorCodeInvitationCodeRejected, "code is wrong, used or expired")
)

// InviteMember mails a code to request.Email. Inviting a pending address again replaces its code.
func (s *Service) InviteMember(ctx context.Context, caller Caller, hubID uuid.UUID, request api.InvitationRequest) (member api.Member, err error) {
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
	invitationCount, err := queries.CountOtherValidInvitations(ctx, db.CountOtherValidInvitationsParams{HubID: hubID, Email: email, Now: s.Now()})
	if err != nil {
		return fmt.Errorf("count invitations: hub_id=%s: %w", hubID, err)
	}
	if len(members)+int(invitationCount) >= protocol.MaxMembers {
		return protocol.NewError(api.ErrorCodeMemberLimitReached, "a hub has at most %d members, pending ones included", protocol.MaxMembers)
	}
	return nil
}

func (s *Service) sendInvitation(ctx context.Context, queries *db.Queries, caller Caller, hub db.Hub, email string) (api.Member, error) {
	owner, err := requireUser(queries.GetUser(ctx, caller.UserID))
	if err != nil {
		return api.Member{}, err
	}
	code, now := generateCode(), s.Now()
	invitation, err := queries.UpsertInvitation(ctx, db.UpsertInvitationParams{
		ID: uuid.New(), HubID: hub.ID, Email: email, CodeHash: s.hashInvitationCode(code), Now: now, ExpiresAt: now.Add(invitationLifetime),
	})
	if err != nil {
		return api.Member{}, fmt.Errorf("upsert invitation: hub_id=%s: %w", hub.ID, err)
	}
	content := mail.DescribeInvitation(owner.Email, hub.Name, code, invitationLifetime)
	return buildPendingMember(invitation), s.enqueueContent(ctx, queries, email, content)
}

// AcceptInvitation makes the caller a member. The code is the credential, whatever the caller's address.
func (s *Service) AcceptInvitation(ctx context.Context, caller Caller, clientAddress string, acceptance api.InvitationAcceptance) (hub api.Hub, err error) {
	code, err := normalizeCode("code", acceptance.Code)
	if err != nil {
		return hub, err
	}
	var invitation db.Invitation
	err = s.throttleFailures(ctx, getInvitationCodeThrottles(caller, clientAddress), func() error {
		invitation, err = s.getInvitation(ctx, s.queries, code)
		return err
	})
	if err != nil {
		return hub, err
	}
	err = db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		hub, err = s.joinHub(ctx, queries, caller, invitation.HubID, code)
		return err
	})
	return hub, err
}

func (s *Service) joinHub(ctx context.Context, queries *db.Queries, caller Caller, hubID uuid.UUID, code string) (api.Hub, error) {
	user, err := lockUser(ctx, queries, caller.UserID)
	if err != nil {
		return api.Hub{}, err
	}
	hub, err := lockHub(ctx, queries, hubID)
	if err != nil {
		return api.Hub{}, err
	}
	// The invitation may have been used or revoked before the lock.
	invitation, err := s.getInvitation(ctx, queries, code)
	if err != nil {
		return api.Hub{}, err
	}
	if _, err := queries.GetMembership(ctx, hubID, user.ID); err == nil {
		return api.Hub{}, errAlreadyMember
	} else if !errors.Is(err, pgx.ErrNoRows) {
		return api.Hub{}, fmt.Errorf("get membership: hub_id=%s: %w", hubID, err)
	}
	// A second code for the user's own address would let them rejoin after a removal.
	if err := queries.DeleteUsedInvitations(ctx, db.DeleteUsedInvitationsParams{HubID: hubID, ID: invitation.ID, Email: user.Email}); err != nil {
		return api.Hub{}, fmt.Errorf("delete invitations: hub_id=%s: %w", hubID, err)
	}
	return s.addMember(ctx, queries, hub, invitation.ID, user.ID, api.RoleMember)
}

func (s *Service) getInvitation(ctx context.Context, queries *db.Queries, code string) (db.Invitation, error) {
	invitation, err := queries.GetInvitationByCode(ctx, s.hashInvitationCode(code), s.Now())
	return invitation, wrapQueryError(err, "get invitation", errInvitationCodeRejected)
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
