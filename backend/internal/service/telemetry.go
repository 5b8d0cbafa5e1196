package service

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
	"mainstay/internal/telemetry"
)

// IngestTelemetry stores one message of a hub. A message with too many events is refused so that
// the hub sends them in smaller batches, but its critical events are stored all the same.
func (s *Service) IngestTelemetry(ctx context.Context, hubID uuid.UUID, body []byte) (api.TelemetryReceipt, error) {
	now := s.Now()
	message, err := telemetry.Decode(body, now)
	if err != nil {
		return api.TelemetryReceipt{}, err
	}
	if message.HubID != nil && *message.HubID != hubID {
		return api.TelemetryReceipt{}, protocol.NewError(
			api.ErrorCodePermissionDenied,
			"hubId must be that of the token, got %s",
			*message.HubID,
		)
	}
	if len(message.Dropped) > 0 {
		s.Logger.WarnContext(ctx, "telemetry parts dropped", "hub_id", hubID, "parts", message.Dropped)
	}

	var receipt api.TelemetryReceipt
	err = s.changeHub(ctx, hubID, now, func(change *hubChange) error {
		err := change.applyMessage(ctx, message)
		receipt.UsageAcceptedThrough = change.hub.UsageAcceptedThrough
		return err
	})
	if err == nil && message.EventCount > protocol.MaxEventsPerMessage {
		err = protocol.NewFieldError(
			"events",
			"must have at most %d elements, got %d",
			protocol.MaxEventsPerMessage,
			message.EventCount,
		)
	}
	receipt.ServerTime = s.Now()
	return receipt, err
}

func (c *hubChange) applyMessage(ctx context.Context, message *telemetry.Message) error {
	if err := c.markOnline(ctx); err != nil {
		return err
	}
	previousState := c.hub.ReportedState
	isCurrent := message.IsCurrent(previousState)
	if isCurrent {
		c.hub.ReportedState = telemetry.MergeState(previousState, message)
		c.hub.LocalAddress = cmp.Or(message.LocalAddress, c.hub.LocalAddress)
		c.hub.Firmware = *cmp.Or(message.Firmware, &c.hub.Firmware)
	}
	c.hub.HasReportedUsage = c.hub.HasReportedUsage || message.Usage != nil
	if err := c.recordCommandResults(ctx, message.Commands); err != nil {
		return err
	}
	if !isOfCurrentClaim(c.hub, message.ClaimID) {
		return nil
	}

	if err := c.recordReportedEvents(ctx, message, previousState, isCurrent); err != nil {
		return err
	}
	if err := c.recordUsage(ctx, message); err != nil {
		return err
	}
	if !isCurrent {
		return c.applyOutdatedEvidence(ctx, message)
	}
	if err := c.applyEvidence(ctx, message); err != nil {
		return err
	}
	if err := c.raiseConditions(ctx); err != nil {
		return err
	}
	return c.failOverrunCycles(ctx)
}

func (c *hubChange) recordCommandResults(ctx context.Context, results []api.CommandResult) error {
	for _, result := range results {
		err := c.queries.SetCommandResult(ctx, db.SetCommandResultParams{
			ID: result.ID, HubID: c.hub.ID, State: result.State, ErrorCode: result.ErrorCode, Now: c.now,
		})
		if err != nil {
			return fmt.Errorf("set command result: command_id=%s: %w", result.ID, err)
		}
	}
	return nil
}
