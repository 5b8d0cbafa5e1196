package service

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
	"mainstay/internal/usage"
)

// usageHistoryDays counts today.
const usageHistoryDays = 90

// GetUsage returns the daily or hourly usage of the requested dates, clamped to the last 90 days.
func (s *Service) GetUsage(
	ctx context.Context,
	caller Caller,
	hubID uuid.UUID,
	params api.GetUsageParams,
) (api.Usage, error) {
	hub, _, err := getMemberHub(ctx, s.queries, caller, hubID)
	if err != nil {
		return api.Usage{}, err
	}
	granularity := *cmp.Or(params.Granularity, new(api.GranularityDay))
	if !granularity.Valid() {
		return api.Usage{}, protocol.NewFieldError("granularity", "must be day or hour, got %.60q", string(granularity))
	}
	if params.From != nil && params.To != nil && params.From.After(params.To.Time) {
		return api.Usage{}, protocol.NewFieldError("from", "must not be after to=%s, got %s", params.To, params.From)
	}

	location := getHubLocation(hub)
	now := s.Now().In(location)
	to := usage.GetDate(now)
	from := to.AddDays(1 - usageHistoryDays)
	if params.From != nil && from.Before(usage.GetDate(params.From.Time)) {
		from = usage.GetDate(params.From.Time)
	}
	if params.To != nil && usage.GetDate(params.To.Time).Before(to) {
		to = usage.GetDate(params.To.Time)
	}
	since := getSummaryStart(now)
	if start := from.GetStart(location); start.Before(since) {
		since = start
	}
	buckets, err := s.listUsageBuckets(ctx, hubID, since)
	if err != nil {
		return api.Usage{}, err
	}
	return api.Usage{
		Timezone: hub.Timezone,
		Buckets:  usage.BuildSeries(buckets, from, to, granularity, location),
		Totals:   usage.GetTotals(buckets, now),
	}, nil
}

func getSummaryStart(now time.Time) time.Time {
	return usage.GetDate(now).AddDays(-usage.SummaryDays).GetStart(now.Location())
}

func (s *Service) listUsageBuckets(ctx context.Context, hubID uuid.UUID, since time.Time) ([]usage.Bucket, error) {
	rows, err := s.queries.ListUsageBuckets(ctx, hubID, since)
	if err != nil {
		return nil, fmt.Errorf("list usage buckets: hub_id=%s: %w", hubID, err)
	}
	buckets := make([]usage.Bucket, len(rows))
	for index, row := range rows {
		buckets[index] = usage.Bucket(row)
	}
	return buckets, nil
}
