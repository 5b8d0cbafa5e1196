package service

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"mainstay/internal/alerting"
	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

// PreferenceUpdate is api.NotificationPreferences with `enabled` as a pointer, so that leaving it
// out cannot disable an alert.
type PreferenceUpdate struct {
	Preferences []struct {
		EventType api.EventType `json:"eventType"`
		Enabled   *bool         `json:"enabled"`
	} `json:"preferences"`
}

// GetNotificationPreferences returns the caller's preference for every alert type.
func (s *Service) GetNotificationPreferences(
	ctx context.Context,
	caller Caller,
	hubID uuid.UUID,
) (api.NotificationPreferences, error) {
	membership, err := requireMember(ctx, s.queries, caller, hubID)
	if err != nil {
		return api.NotificationPreferences{}, err
	}
	return listPreferences(ctx, s.queries, membership.ID)
}

// UpdateNotificationPreferences sets the listed preferences, or none if one is invalid, and returns all of them.
func (s *Service) UpdateNotificationPreferences(
	ctx context.Context,
	caller Caller,
	hubID uuid.UUID,
	update PreferenceUpdate,
) (preferences api.NotificationPreferences, err error) {
	err = db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		_, membership, err := lockMemberHub(ctx, queries, caller, hubID)
		if err != nil {
			return err
		}
		enabledByType, err := indexPreferences(update)
		if err != nil {
			return err
		}
		for eventType, enabled := range enabledByType {
			preference := db.UpsertNotificationPreferenceParams{
				MembershipID: membership.ID, EventType: eventType, Enabled: enabled,
			}
			if err := queries.UpsertNotificationPreference(ctx, preference); err != nil {
				return fmt.Errorf("upsert preference: membership_id=%s: %w", membership.ID, err)
			}
		}
		preferences, err = listPreferences(ctx, queries, membership.ID)
		return err
	})
	return preferences, err
}

// indexPreferences validates update. Of two entries with one type, the later wins.
func indexPreferences(update PreferenceUpdate) (map[api.EventType]bool, error) {
	if update.Preferences == nil {
		return nil, protocol.NewFieldError("preferences", "is required")
	}
	enabledByType := map[api.EventType]bool{}
	for _, preference := range update.Preferences {
		if !slices.Contains(alerting.Types, preference.EventType) {
			return nil, protocol.NewFieldError(
				"eventType",
				"must be a type that raises an alert, got %.60q",
				string(preference.EventType),
			)
		}
		if preference.Enabled == nil {
			return nil, protocol.NewFieldError("enabled", "is required")
		}
		if !*preference.Enabled && alerting.IsLocked(preference.EventType) {
			return nil, protocol.NewFieldError("enabled", "must be true for eventType %s", preference.EventType)
		}
		enabledByType[preference.EventType] = *preference.Enabled
	}
	return enabledByType, nil
}

func listPreferences(
	ctx context.Context,
	queries *db.Queries,
	membershipID uuid.UUID,
) (api.NotificationPreferences, error) {
	disabledTypes, err := queries.ListDisabledEventTypes(ctx, membershipID)
	if err != nil {
		return api.NotificationPreferences{}, fmt.Errorf("list preferences: membership_id=%s: %w", membershipID, err)
	}
	preferences := make([]api.NotificationPreference, len(alerting.Types))
	for index, eventType := range alerting.Types {
		preferences[index] = api.NotificationPreference{
			EventType: eventType,
			Enabled:   !slices.Contains(disabledTypes, eventType),
			Locked:    new(alerting.IsLocked(eventType)),
		}
	}
	return api.NotificationPreferences{Preferences: preferences}, nil
}
