package controller

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

// A full queue drops its oldest entry.
const (
	maxQueuedMinutes   = 120 * 24 * 60
	maxQueuedEvents    = 5000
	maxQueuedSnapshots = 20
)

// Queue is what the server has not confirmed, oldest first. An unclaimed hub queues no history.
type Queue struct {
	Usage     []api.UsageMinute
	Events    []api.EventReport
	Results   []api.CommandResult
	Snapshots []Snapshot
}

// Snapshot is the flow before a shutoff.
type Snapshot struct {
	ID     uuid.UUID
	Upload api.SnapshotUpload
}

// RemoveDelivered removes what the server confirmed with its receipt for telemetry.
func (q *Queue) RemoveDelivered(telemetry api.Telemetry, usageAcceptedThrough *time.Time) {
	q.Events = slices.DeleteFunc(q.Events, func(event api.EventReport) bool {
		return slices.ContainsFunc(telemetry.Events, func(sent api.EventReport) bool { return *sent.ID == *event.ID })
	})
	q.Results = slices.DeleteFunc(q.Results, func(result api.CommandResult) bool {
		return containsResult(telemetry.Commands, result.ID)
	})
	for usageAcceptedThrough != nil && len(q.Usage) > 0 && !q.Usage[0].MinuteStart.After(*usageAcceptedThrough) {
		q.Usage = q.Usage[1:]
	}
}

// RemoveSnapshot removes the snapshot with id, if it is queued.
func (q *Queue) RemoveSnapshot(id uuid.UUID) {
	q.Snapshots = slices.DeleteFunc(q.Snapshots, func(snapshot Snapshot) bool { return snapshot.ID == id })
}

func (c *Controller) recordUsage(minute api.UsageMinute) {
	if c.Config.ClaimID != nil {
		c.Queue.Usage = appendBounded(c.Queue.Usage, minute, maxQueuedMinutes)
	}
}

func (c *Controller) recordEvent(eventType api.EventType, deviceID *uuid.UUID, payload api.EventPayload) {
	c.IsReportDue = true
	if c.Config.ClaimID == nil {
		return
	}
	if len(c.Queue.Events) == maxQueuedEvents {
		// A critical event is dropped only if all are critical.
		index := max(0, slices.IndexFunc(c.Queue.Events, func(event api.EventReport) bool {
			return *event.Severity != api.SeverityCritical
		}))
		c.Queue.Events = slices.Delete(c.Queue.Events, index, index+1)
	}
	c.Queue.Events = append(c.Queue.Events, api.EventReport{
		ID:       new(uuid.New()),
		TS:       new(c.GetWallTime()),
		Type:     eventType,
		DeviceID: deviceID,
		Severity: new(protocol.GetSeverity(eventType)),
		Payload:  &payload,
	})
}

func (c *Controller) recordResult(result api.CommandResult) {
	if !containsResult(c.Queue.Results, result.ID) {
		c.Queue.Results = appendBounded(c.Queue.Results, result, protocol.MaxResultsPerMessage)
		c.IsReportDue = true
	}
}

func (c *Controller) recordSnapshot(reason api.CloseReason) uuid.UUID {
	snapshot := Snapshot{ID: uuid.New(), Upload: api.SnapshotUpload{
		ClaimID:     c.Config.ClaimID,
		TriggeredAt: c.GetWallTime(),
		Reason:      &reason,
		Samples:     append([]api.FlowSample{}, c.Meter.Samples...),
	}}
	if c.Config.ClaimID != nil {
		c.Queue.Snapshots = appendBounded(c.Queue.Snapshots, snapshot, maxQueuedSnapshots)
	}
	return snapshot.ID
}

func containsResult(results []api.CommandResult, id uuid.UUID) bool {
	return slices.ContainsFunc(results, func(result api.CommandResult) bool { return result.ID == id })
}

func appendBounded[T any](entries []T, entry T, maxCount int) []T {
	entries = append(entries, entry)
	return entries[max(0, len(entries)-maxCount):]
}
