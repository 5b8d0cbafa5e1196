package service

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

// Caller identifies the user and session behind a bearer token.
type Caller struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// requireMember returns `not_found` unless the caller belongs to the hub.
func requireMember(ctx context.Context, queries *db.Queries, caller Caller, hubID uuid.UUID) (db.Membership, error) {
	membership, err := queries.GetMembership(ctx, hubID, caller.UserID)
	return membership, wrapHubError(err, "get membership of", hubID)
}

// getMemberHub returns a hub that the caller belongs to, without a lock.
func getMemberHub(
	ctx context.Context,
	queries *db.Queries,
	caller Caller,
	hubID uuid.UUID,
) (db.Hub, db.Membership, error) {
	membership, err := requireMember(ctx, queries, caller, hubID)
	if err != nil {
		return db.Hub{}, membership, err
	}
	hub, err := getHub(ctx, queries, hubID)
	return hub, membership, err
}

// lockMemberHub locks the hub's row and then checks membership, so a concurrent removal is seen.
func lockMemberHub(
	ctx context.Context,
	queries *db.Queries,
	caller Caller,
	hubID uuid.UUID,
) (db.Hub, db.Membership, error) {
	hub, err := lockHub(ctx, queries, hubID)
	if err != nil {
		return hub, db.Membership{}, err
	}
	membership, err := requireMember(ctx, queries, caller, hubID)
	return hub, membership, err
}

func requireOwner(membership db.Membership) error {
	if membership.Role != api.RoleOwner {
		return protocol.NewError(api.ErrorCodePermissionDenied, "role must be owner, got %s", membership.Role)
	}
	return nil
}

func newHubNotFoundError(hubID uuid.UUID) error {
	return protocol.NewError(api.ErrorCodeNotFound, "hub not found: hubId=%s", hubID)
}

// replaceClientError replaces the client error of requireMember, which names a hub that the caller did not.
func replaceClientError(err, notFoundError error) error {
	if _, isClientError := errors.AsType[*protocol.Error](err); isClientError {
		return notFoundError
	}
	return err
}
