package service

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

// locationsByName caches time.LoadLocation, which parses the zone's file on every call.
var locationsByName sync.Map

// getHubLocation returns the hub's zone. The name was validated when it was stored.
func getHubLocation(hub db.Hub) *time.Location {
	if location, isCached := locationsByName.Load(hub.Timezone); isCached {
		return location.(*time.Location)
	}
	location, err := time.LoadLocation(hub.Timezone)
	if err != nil {
		return time.UTC
	}
	locationsByName.Store(hub.Timezone, location)
	return location
}

func getHub(ctx context.Context, queries *db.Queries, hubID uuid.UUID) (db.Hub, error) {
	hub, err := queries.GetHub(ctx, hubID)
	return hub, wrapHubError(err, "get", hubID)
}

func lockHub(ctx context.Context, queries *db.Queries, hubID uuid.UUID) (db.Hub, error) {
	hub, err := queries.LockHub(ctx, hubID)
	return hub, wrapHubError(err, "lock", hubID)
}

func wrapHubError(err error, verb string, hubID uuid.UUID) error {
	if err == nil {
		return nil
	}
	return wrapQueryError(err, fmt.Sprintf("%s hub: hub_id=%s", verb, hubID), newHubNotFoundError(hubID))
}

func isHubOnline(hub db.Hub, now time.Time) bool {
	return hub.LastSeenAt != nil && now.Sub(*hub.LastSeenAt) < protocol.OfflineTimeout
}

// buildHub returns a claimed hub as the holder of membership sees it.
func buildHub(hub db.Hub, membership db.Membership, now time.Time) api.Hub {
	_, offsetSeconds := now.In(getHubLocation(hub)).Zone()
	isOnline := isHubOnline(hub, now)
	result := api.Hub{
		ID:               hub.ID,
		Serial:           hub.Serial,
		Name:             hub.Name,
		MemberID:         membership.ID,
		Role:             membership.Role,
		RemoteEnabled:    hub.RemoteEnabled,
		Online:           isOnline,
		InternetOk:       isOnline,
		LastSeenAt:       hub.LastSeenAt,
		Firmware:         hub.Firmware,
		Timezone:         hub.Timezone,
		UtcOffsetMinutes: offsetSeconds / 60,
	}
	if hub.OwnerID != nil {
		result.OwnerID = *hub.OwnerID
	}
	return result
}

// saveHub writes the columns of a locked hub that telemetry and the jobs maintain.
func saveHub(ctx context.Context, queries *db.Queries, hub db.Hub) error {
	err := queries.UpdateHubTelemetry(ctx, db.UpdateHubTelemetryParams{
		ID:                   hub.ID,
		LastSeenAt:           hub.LastSeenAt,
		Firmware:             hub.Firmware,
		LocalAddress:         hub.LocalAddress,
		ReportedState:        hub.ReportedState,
		HasReportedUsage:     hub.HasReportedUsage,
		UsageAcceptedThrough: hub.UsageAcceptedThrough,
		AnomalyDetector:      hub.AnomalyDetector,
		HasUnclearedAlerts:   hub.HasUnclearedAlerts,
		OfflineCheckAt:       hub.OfflineCheckAt,
		CycleOverrunAt:       hub.CycleOverrunAt,
	})
	if err != nil {
		return fmt.Errorf("update hub: hub_id=%s: %w", hub.ID, err)
	}
	return nil
}
