package service

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/usage"
)

// highRateDuration is renewed when half of it remains, so most polls write nothing.
const highRateDuration = time.Minute

// GetHubState returns the newest known state. With remote access on, it asks the hub to report
// at the high rate.
func (s *Service) GetHubState(ctx context.Context, caller Caller, hubID uuid.UUID) (api.HubState, error) {
	hub, membership, err := getMemberHub(ctx, s.queries, caller, hubID)
	if err != nil {
		return api.HubState{}, err
	}
	now := s.Now()
	isRenewalDue := hub.HighRateUntil == nil || hub.HighRateUntil.Sub(now) < highRateDuration/2
	if hub.RemoteEnabled && isRenewalDue {
		if err := s.requestHighRate(ctx, hubID, now); err != nil {
			return api.HubState{}, err
		}
	}
	localNow := now.In(getHubLocation(hub))
	buckets, err := s.listUsageBuckets(ctx, hubID, getSummaryStart(localNow))
	if err != nil {
		return api.HubState{}, err
	}
	if hub.ReportedState != nil {
		hub.ReportedState.InternetOk = isHubOnline(hub, now)
	}
	return api.HubState{
		Hub:               buildHub(hub, membership, now),
		ServerTime:        now,
		ReportedState:     hub.ReportedState,
		TodayGallons:      usage.GetTotals(buckets, localNow).Day,
		UsualGallonsByNow: usage.GetUsualGallons(buckets, localNow),
	}, nil
}

func (s *Service) requestHighRate(ctx context.Context, hubID uuid.UUID, now time.Time) error {
	return db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		if err := queries.SetHighRateUntil(ctx, now.Add(highRateDuration), hubID); err != nil {
			return fmt.Errorf("set high_rate_until: hub_id=%s: %w", hubID, err)
		}
		return incrementSyncVersion(ctx, queries, hubID)
	})
}
