package service

import (
	"context"
	"encoding/hex"
	"fmt"
	"regexp"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

var zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[\w+-]+){0,2}$`)

// ListHubs returns the caller's hubs in the order in which the caller joined them.
func (s *Service) ListHubs(ctx context.Context, caller Caller) (api.HubList, error) {
	rows, err := s.queries.ListUserHubs(ctx, caller.UserID)
	if err != nil {
		return api.HubList{}, fmt.Errorf("list hubs: user_id=%s: %w", caller.UserID, err)
	}
	hubs := make([]api.Hub, len(rows))
	for index, row := range rows {
		hubs[index] = buildHub(row.Hub, row.Membership, s.Now())
	}
	return api.HubList{Hubs: hubs}, nil
}

// UpdateHub sets the fields that update holds. Only the owner may set remoteEnabled.
func (s *Service) UpdateHub(
	ctx context.Context,
	caller Caller,
	hubID uuid.UUID,
	input api.HubUpdate,
) (updatedHub api.Hub, err error) {
	err = db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		_, membership, err := lockMemberHub(ctx, queries, caller, hubID)
		if err != nil {
			return err
		}
		if input.RemoteEnabled != nil {
			if err := requireOwner(membership); err != nil {
				return err
			}
		}
		update, err := normalizeHubUpdate(input)
		if err != nil {
			return err
		}
		hub, err := queries.UpdateHome(ctx, db.UpdateHomeParams{
			ID: hubID, Name: update.Name, Timezone: update.Timezone, RemoteEnabled: update.RemoteEnabled,
		})
		if err != nil {
			return fmt.Errorf("update home: hub_id=%s: %w", hubID, err)
		}
		updatedHub = buildHub(hub, membership, s.Now())
		return incrementSyncVersion(ctx, queries, hubID)
	})
	return updatedHub, err
}

// GetLocalAccess returns the caller's credentials for the hub's local interface.
func (s *Service) GetLocalAccess(ctx context.Context, caller Caller, hubID uuid.UUID) (api.LocalAccess, error) {
	hub, membership, err := getMemberHub(ctx, s.queries, caller, hubID)
	if err != nil {
		return api.LocalAccess{}, err
	}
	return api.LocalAccess{
		MemberID:     membership.ID,
		SigningKey:   hex.EncodeToString(membership.SigningKey),
		LocalAddress: hub.LocalAddress,
	}, nil
}

func normalizeHubUpdate(update api.HubUpdate) (api.HubUpdate, error) {
	if update.Name != nil {
		name, err := protocol.NormalizeName("name", *update.Name)
		if err != nil {
			return update, err
		}
		update.Name = &name
	}
	if update.Timezone != nil {
		return update, validateTimezone(*update.Timezone)
	}
	return update, nil
}

// validateTimezone accepts an IANA zone name. time.LoadLocation alone also accepts "", "Local" and host files.
func validateTimezone(name string) error {
	if zoneNamePattern.MatchString(name) && name != "Local" {
		if _, err := time.LoadLocation(name); err == nil {
			return nil
		}
	}
	return protocol.NewFieldError("timezone", "must be an IANA zone name, got %.60q", name)
}
