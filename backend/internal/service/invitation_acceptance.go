package service

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

var errInvitationCodeRejected = protocol.NewError(api.ErrorCodeInvitationCodeRejected, "code is wrong, used or expired")

// AcceptInvitation makes the caller a member. The code is the credential, whatever the caller's address.
func (s *Service) AcceptInvitation(
	ctx context.Context,
	caller Caller,
	clientAddress string,
	acceptance api.InvitationAcceptance,
) (hub api.Hub, err error) {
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

func (s *Service) joinHub(
	ctx context.Context,
	queries *db.Queries,
	caller Caller,
	hubID uuid.UUID,
	code string,
) (api.Hub, error) {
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
	_, err = queries.GetMembership(ctx, hubID, user.ID)
	if err == nil {
		return api.Hub{}, errAlreadyMember
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return api.Hub{}, fmt.Errorf("get membership: hub_id=%s: %w", hubID, err)
	}
	// A second code for the user's own address would let them rejoin after a removal.
	used := db.DeleteUsedInvitationsParams{HubID: hubID, ID: invitation.ID, Email: user.Email}
	if err := queries.DeleteUsedInvitations(ctx, used); err != nil {
		return api.Hub{}, fmt.Errorf("delete invitations: hub_id=%s: %w", hubID, err)
	}
	return s.addMember(ctx, queries, hub, invitation.ID, user.ID, api.RoleMember)
}

func (s *Service) getInvitation(ctx context.Context, queries *db.Queries, code string) (db.Invitation, error) {
	invitation, err := queries.GetInvitationByCode(ctx, s.hashInvitationCode(code), s.Now())
	return invitation, wrapQueryError(err, "get invitation", errInvitationCodeRejected)
}
