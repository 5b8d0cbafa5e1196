package service

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/anomaly"
	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/telemetry"
	"mainstay/internal/usage"
)

// recordUsage counts each minute of message that was not counted before.
func (c *hubChange) recordUsage(ctx context.Context, message *telemetry.Message) error {
	minutes := message.Usage
	if !c.hub.HasReportedUsage && message.FlowGpm != nil {
		minutes = []api.UsageMinute{
			{MinuteStart: message.TS.Truncate(time.Minute), Gallons: *message.FlowGpm, PeakGpm: *message.FlowGpm},
		}
	}
	minutes = usage.SelectNewMinutes(minutes, c.hub.UsageAcceptedThrough, c.now)
	if len(minutes) == 0 {
		return nil
	}
	c.hub.UsageAcceptedThrough = new(minutes[len(minutes)-1].MinuteStart)
	minutes = slices.DeleteFunc(minutes, func(minute api.UsageMinute) bool {
		lastInstant := minute.MinuteStart.Add(time.Minute - time.Nanosecond)
		return isOfPreviousOwner(c.hub, message.ClaimID, lastInstant)
	})
	for _, bucket := range usage.GroupByHour(minutes, getHubLocation(c.hub)) {
		err := c.queries.AddUsage(ctx, db.AddUsageParams{
			HubID: c.hub.ID, BucketStart: bucket.BucketStart, Gallons: bucket.Gallons, PeakGpm: bucket.PeakGpm,
		})
		if err != nil {
			return fmt.Errorf("add usage: hub_id=%s: %w", c.hub.ID, err)
		}
	}
	return c.detectAbnormalUsage(ctx, minutes)
}

func (c *hubChange) detectAbnormalUsage(ctx context.Context, minutes []api.UsageMinute) error {
	c.hub.AnomalyDetector = cmp.Or(c.hub.AnomalyDetector, &anomaly.Detector{})
	for _, minute := range minutes {
		result := c.hub.AnomalyDetector.ObserveMinute(anomaly.Minute{
			Start:        minute.MinuteStart,
			Gallons:      minute.Gallons,
			LimitsPaused: minute.LimitsPaused != nil && *minute.LimitsPaused,
		})
		var err error
		switch {
		case result.Started != nil:
			err = c.raiseAbnormalUsage(ctx, *result.Started)
		case result.Ended:
			err = c.clearHubAlert(ctx, api.EventTypeAbnormalUsage)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (c *hubChange) raiseAbnormalUsage(ctx context.Context, episode anomaly.Episode) error {
	event := telemetry.Event{
		ID:   uuid.New(),
		Type: api.EventTypeAbnormalUsage,
		TS:   episode.DetectedAt,
		Payload: api.EventPayload{
			Pattern:       new(api.UsagePattern(episode.Pattern)),
			LikelyCause:   new(api.LikelyCause(episode.LikelyCause)),
			Since:         new(episode.Since.In(getHubLocation(c.hub))),
			FlowGpm:       &episode.AverageGpm,
			GallonsPerDay: &episode.EstimatedGallonsPerDay,
		},
	}
	stored, err := c.insertEvent(ctx, event, nil)
	if err != nil {
		return err
	}
	if episode.NotifyAt.Equal(episode.DetectedAt) {
		return c.raiseAlert(ctx, *stored, event, nil)
	}
	alert, _ := c.openAlert(*stored)
	alert.Progress, alert.NotifyAt = alert.Progress.AddEvent(event, nil), &episode.NotifyAt
	return c.saveAlert(ctx, alert)
}
