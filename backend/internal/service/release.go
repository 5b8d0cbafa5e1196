package service

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/mail"
)

// DeleteHub releases a hub at its owner's request.
func (s *Service) DeleteHub(ctx context.Context, caller Caller, hubID uuid.UUID) error {
	return db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		hub, membership, err := lockMemberHub(ctx, queries, caller, hubID)
		if err != nil {
			return err
		}
		if err := requireOwner(membership); err != nil {
			return err
		}
		return s.releaseLockedHub(ctx, queries, hub, mail.HomeRemoved)
	})
}

// ReleaseHub releases a hub whose reset button was pressed. With claimID, it releases only that claim.
func (s *Service) ReleaseHub(ctx context.Context, hubID uuid.UUID, claimID *uuid.UUID) error {
	return db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		hub, err := lockHub(ctx, queries, hubID)
		if err != nil {
			return err
		}
		if hub.ClaimID == nil || (claimID != nil && *claimID != *hub.ClaimID) {
			return nil
		}
		return s.releaseLockedHub(ctx, queries, hub, mail.ResetButtonPressed)
	})
}

// releaseLockedHub erases the household and its history, and leaves the hub unclaimed.
func (s *Service) releaseLockedHub(
	ctx context.Context,
	queries *db.Queries,
	hub db.Hub,
	cause mail.ReleaseCause,
) error {
	if err := s.mailRelease(ctx, queries, hub, cause); err != nil {
		return err
	}
	if err := eraseHubHistory(ctx, queries, hub, s.Now()); err != nil {
		return err
	}
	if err := queries.DeleteHubInvitations(ctx, hub.ID); err != nil {
		return fmt.Errorf("delete invitations: hub_id=%s: %w", hub.ID, err)
	}
	if err := queries.DeleteHubMemberships(ctx, hub.ID); err != nil {
		return fmt.Errorf("delete memberships: hub_id=%s: %w", hub.ID, err)
	}
	if err := queries.ClearClaim(ctx, s.Now(), hub.ID); err != nil {
		return fmt.Errorf("clear claim: hub_id=%s: %w", hub.ID, err)
	}
	return incrementSyncVersion(ctx, queries, hub.ID)
}

// mailRelease tells every member, except an owner who asked for the release.
func (s *Service) mailRelease(ctx context.Context, queries *db.Queries, hub db.Hub, cause mail.ReleaseCause) error {
	members, err := listActiveMembers(ctx, queries, hub.ID)
	if err != nil {
		return err
	}
	content := mail.DescribeRelease(hub.Name, cause)
	for _, member := range members {
		if member.Role == api.RoleOwner && cause != mail.ResetButtonPressed {
			continue
		}
		if err := enqueueMail(ctx, queries, mailRecipient{email: member.Email}, content, s.Now()); err != nil {
			return err
		}
	}
	return nil
}
