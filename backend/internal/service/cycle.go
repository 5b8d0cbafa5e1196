package service

import (
	"context"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
	"mainstay/internal/telemetry"
)

// failOverrunCycles fails each running cycle that is past its deadline, and schedules the check
// of the others, which must happen even if the hub falls silent.
func (c *hubChange) failOverrunCycles(ctx context.Context) error {
	c.hub.CycleOverrunAt = nil
	cycles := c.hub.ReportedState.Cycles
	for index, cycle := range cycles {
		if cycle.State != api.CycleStateRunning || cycle.EstEndAt == nil {
			continue
		}
		deadline := cycle.EstEndAt.Add(protocol.CycleOverrunTimeout)
		if c.isDue(&deadline) {
			if err := c.failCycle(ctx, &cycles[index]); err != nil {
				return err
			}
		} else if c.hub.CycleOverrunAt == nil || deadline.Before(*c.hub.CycleOverrunAt) {
			c.hub.CycleOverrunAt = &deadline
		}
	}
	return nil
}

func (c *hubChange) failCycle(ctx context.Context, cycle *api.Cycle) error {
	cycle.State, cycle.FailureReason, cycle.EndedAt = api.CycleStateFailed, new(api.CycleFailureReasonOverrun), &c.now
	return c.recordServerEvent(ctx, telemetry.Event{
		ID:       telemetry.GetCycleFailureID(cycle.ID),
		Type:     api.EventTypeCycleFailed,
		DeviceID: &cycle.DeviceID,
		Payload:  api.EventPayload{CycleID: &cycle.ID, CycleKind: &cycle.Kind, FailureReason: cycle.FailureReason},
	})
}
