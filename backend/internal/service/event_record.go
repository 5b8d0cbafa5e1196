package service

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/telemetry"
)

// recordReportedEvents stores the events of message that are not duplicates and raises their alerts.
func (c *hubChange) recordReportedEvents(ctx context.Context, message *telemetry.Message, previousState *api.ReportedState, isCurrent bool) error {
	for _, event := range message.Events {
		stored, err := c.insertEvent(ctx, event, previousState)
		if err == nil && stored == nil && isCurrent && isRecurrenceUnderFrozenClock(event, message, previousState) {
			event.ID = uuid.New()
			stored, err = c.insertEvent(ctx, event, previousState)
		}
		if err != nil {
			return err
		}
		if stored == nil {
			continue
		}
		if err := c.raiseAlert(ctx, *stored, event, message.Sequence); err != nil {
			return err
		}
		if event.Type != api.EventTypeDeviceRemoved || event.DeviceID == nil {
			continue
		}
		// telemetry.MergeState has applied the removals of a current message.
		if !isCurrent {
			telemetry.RemoveDevice(c.hub.ReportedState, *event.DeviceID)
		}
		if err := c.endAlertsOfRemovedDevice(ctx, event); err != nil {
			return err
		}
	}
	return nil
}

// isRecurrenceUnderFrozenClock recognizes a leak whose content and ts equal those of an earlier
// one: its detector had dried, and is wet again.
func isRecurrenceUnderFrozenClock(event telemetry.Event, message *telemetry.Message, previousState *api.ReportedState) bool {
	if event.Type != api.EventTypeLeakDetected || !event.HasDerivedID || event.DeviceID == nil {
		return false
	}
	previous, report := telemetry.FindDevice(previousState, *event.DeviceID), message.FindDevice(*event.DeviceID)
	return previous != nil && previous.Status == api.DeviceStatusOk && report != nil && report.Status == api.DeviceStatusAlarm
}

// recordServerEvent stores an event that the server detected now, and raises its alert.
func (c *hubChange) recordServerEvent(ctx context.Context, event telemetry.Event) error {
	event.ID, event.TS = cmp.Or(event.ID, uuid.New()), c.now
	stored, err := c.insertEvent(ctx, event, nil)
	if err != nil || stored == nil {
		return err
	}
	// Evidence is ordered on the hub's clock, which may be behind the server's.
	var sequence *int64
	if state := c.hub.ReportedState; state != nil {
		event.TS, sequence = state.TS, state.Sequence
	}
	return c.raiseAlert(ctx, *stored, event, sequence)
}

// insertEvent returns nil for a duplicate. previousState, which may be nil, names a removed device.
func (c *hubChange) insertEvent(ctx context.Context, event telemetry.Event, previousState *api.ReportedState) (*db.Event, error) {
	params := db.InsertEventParams{
		HubID: c.hub.ID, ID: event.ID, EventType: event.Type, DeviceID: event.DeviceID, Payload: event.Payload, CreatedAt: event.TS,
	}
	if event.DeviceID != nil {
		device := cmp.Or(telemetry.FindDevice(c.hub.ReportedState, *event.DeviceID), telemetry.FindDevice(previousState, *event.DeviceID))
		params.DeviceName, params.DeviceType = telemetry.DescribeDevice(device, event.Payload)
	}
	stored, err := c.queries.InsertEvent(ctx, params)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("insert event: hub_id=%s, type=%s: %w", c.hub.ID, event.Type, err)
	}
	return &stored, nil
}
