package service

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

const signingKeyByteCount = 32

// ListMembers returns the owner, the other active members and the pending invitations, in that order.
func (s *Service) ListMembers(ctx context.Context, caller Caller, hubID uuid.UUID) (api.MemberList, error) {
	membership, err := requireMember(ctx, s.queries, caller, hubID)
	if err != nil {
		return api.MemberList{}, err
	}
	if err := requireOwner(membership); err != nil {
		return api.MemberList{}, err
	}
	members, err := listActiveMembers(ctx, s.queries, hubID)
	if err != nil {
		return api.MemberList{}, err
	}
	invitations, err := s.queries.ListInvitations(ctx, hubID)
	if err != nil {
		return api.MemberList{}, fmt.Errorf("list invitations: hub_id=%s: %w", hubID, err)
	}
	for _, invitation := range invitations {
		members = append(members, buildPendingMember(invitation))
	}
	return api.MemberList{Members: members}, nil
}

// RemoveMember removes a member or revokes an invitation. A member may remove only themselves.
func (s *Service) RemoveMember(ctx context.Context, caller Caller, hubID, memberID uuid.UUID) error {
	return db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		_, membership, err := lockMemberHub(ctx, queries, caller, hubID)
		if err != nil {
			return err
		}
		if memberID != membership.ID {
			if err := requireOwner(membership); err != nil {
				return err
			}
		} else if membership.Role == api.RoleOwner {
			return protocol.NewError(
				api.ErrorCodePermissionDenied,
				"the owner cannot leave; DELETE /hubs/%s releases the hub",
				hubID,
			)
		}
		invitationCount, err := queries.DeleteInvitation(ctx, hubID, memberID)
		if err != nil {
			return fmt.Errorf("delete invitation: id=%s: %w", memberID, err)
		}
		if invitationCount > 0 {
			return nil
		}
		return deleteMembership(ctx, queries, hubID, memberID)
	})
}

func (s *Service) addMember(
	ctx context.Context,
	queries *db.Queries,
	hub db.Hub,
	memberID, userID uuid.UUID,
	role api.Role,
) (api.Hub, error) {
	membership, err := queries.CreateMembership(ctx, db.CreateMembershipParams{
		ID:         memberID,
		HubID:      hub.ID,
		UserID:     userID,
		Role:       role,
		SigningKey: generateRandomBytes(signingKeyByteCount),
		Now:        s.Now(),
	})
	if err != nil {
		return api.Hub{}, fmt.Errorf("create membership: hub_id=%s: %w", hub.ID, err)
	}
	return buildHub(hub, membership, s.Now()), incrementSyncVersion(ctx, queries, hub.ID)
}

// deleteMembership cascades to the member's preferences and queued notifications, and makes the hub drop the key.
func deleteMembership(ctx context.Context, queries *db.Queries, hubID, memberID uuid.UUID) error {
	rowCount, err := queries.DeleteMembership(ctx, hubID, memberID)
	if err != nil {
		return fmt.Errorf("delete membership: id=%s: %w", memberID, err)
	}
	if rowCount == 0 {
		return protocol.NewError(api.ErrorCodeNotFound, "member not found: memberId=%s", memberID)
	}
	return incrementSyncVersion(ctx, queries, hubID)
}

func listActiveMembers(ctx context.Context, queries *db.Queries, hubID uuid.UUID) ([]api.Member, error) {
	rows, err := listHubMemberships(ctx, queries, hubID)
	if err != nil {
		return nil, err
	}
	members := make([]api.Member, len(rows))
	for index, row := range rows {
		members[index] = api.Member{
			ID:        row.ID,
			UserID:    &row.UserID,
			Email:     row.Email,
			Role:      row.Role,
			Status:    api.MemberStatusActive,
			CreatedAt: row.CreatedAt.UTC(),
		}
	}
	return members, nil
}

func listHubMemberships(ctx context.Context, queries *db.Queries, hubID uuid.UUID) ([]db.ListHubMembershipsRow, error) {
	memberships, err := queries.ListHubMemberships(ctx, hubID)
	if err != nil {
		return nil, fmt.Errorf("list memberships: hub_id=%s: %w", hubID, err)
	}
	return memberships, nil
}
