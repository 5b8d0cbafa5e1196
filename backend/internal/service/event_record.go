package service

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"mainstay/internal/alerting"
	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/telemetry"
)

// recordReportedEvents stores the events of message that are not duplicates and raises their alerts.
func (c *hubChange) recordReportedEvents(
	ctx context.Context, message *telemetry.Message, previousState *api.ReportedState, isCurrent bool,
) error {
	for _, event := range message.Events {
		if isEventOfPreviousOwner(c.hub, event, message) {
			continue
		}
		stored, err := c.insertEvent(ctx, event, previousState)
		isDuplicate := err == nil && stored == nil
		if isDuplicate && isCurrent && c.isRecurrenceUnderFrozenClock(event, message) {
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
		if err := c.applyDeviceRemoval(ctx, event, isCurrent); err != nil {
			return err
		}
	}
	return nil
}

// applyDeviceRemoval ignores any event other than device_removed.
func (c *hubChange) applyDeviceRemoval(ctx context.Context, event telemetry.Event, isCurrent bool) error {
	if event.Type != api.EventTypeDeviceRemoved || event.DeviceID == nil {
		return nil
	}
	// telemetry.MergeState has applied the removals of a current message.
	if !isCurrent {
		telemetry.RemoveDevice(c.hub.ReportedState, *event.DeviceID)
	}
	return c.endAlertsOfRemovedDevice(ctx, event)
}

// isRecurrenceUnderFrozenClock recognizes a critical event whose content and ts equal those of an
// earlier one: its cause had ended, and message shows it again.
func (c *hubChange) isRecurrenceUnderFrozenClock(event telemetry.Event, message *telemetry.Message) bool {
	if !event.HasDerivedID || !alerting.IsOngoing(event, message) {
		return false
	}
	alert := c.findAlert(event.Type, event.DeviceID)
	return alert == nil || alert.Progress.HasConditionEnded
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
func (c *hubChange) insertEvent(
	ctx context.Context,
	event telemetry.Event,
	previousState *api.ReportedState,
) (*db.Event, error) {
	params := db.InsertEventParams{
		HubID:     c.hub.ID,
		ID:        event.ID,
		EventType: event.Type,
		DeviceID:  event.DeviceID,
		Payload:   event.Payload,
		CreatedAt: event.TS,
	}
	if event.DeviceID != nil {
		device := cmp.Or(
			telemetry.FindDevice(c.hub.ReportedState, *event.DeviceID),
			telemetry.FindDevice(previousState, *event.DeviceID),
		)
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
