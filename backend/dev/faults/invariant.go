package main

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"

	"mainstay/internal/api"
)

// maxGallonsError allows for the order of floating-point additions. One minute is flowGpm gallons.
const maxGallonsError = 1e-6

func (r *faultRun) checkInvariants(ctx context.Context) (*result, error) {
	outcome := &result{killCount: len(r.killTimes[0]) + len(r.killTimes[1])}
	var expectedPushes []pushKey
	for _, home := range r.homes {
		observed, err := home.observeServer(ctx)
		if err != nil {
			return nil, fmt.Errorf("read the state of hub %d: %w", home.Number, err)
		}
		for _, detectorID := range home.detectorIDs {
			outcome.checkLeak(home, observed, detectorID)
		}
		for _, command := range home.commands {
			outcome.checkCommand(command, observed)
		}
		outcome.checkUsage(home, observed)
		outcome.checkSnapshots(home, observed)
		outcome.checkOnline(home, observed)
		for _, alert := range observed.alerts {
			for _, token := range home.PushTokens {
				expectedPushes = append(expectedPushes, pushKey{alert.ID, token})
			}
		}
	}
	outcome.checkPushes(expectedPushes, r.Gateway.ListPushes(), r.killTimes)
	return outcome, nil
}

func (r *result) checkLeak(home *home, observed observation, detectorID uuid.UUID) {
	r.leakCount++
	isLeak := func(event api.Event) bool {
		return event.Type == api.EventTypeLeakDetected && event.DeviceID != nil && *event.DeviceID == detectorID
	}
	events := selectMatches(observed.events, isLeak)
	alerts := selectMatches(observed.alerts, func(alert api.Alert) bool { return isLeak(alert.Event) })
	if len(events) != 1 || len(alerts) != 1 {
		r.addViolation(
			"leak has %d events and %d alerts, expected 1 of each: hub_id=%s device_id=%s",
			len(events),
			len(alerts),
			home.HubID,
			detectorID,
		)
	}
}

func (r *result) checkCommand(command *command, observed observation) {
	executions := selectMatches(observed.events, func(event api.Event) bool {
		return event.Payload.PauseMinutes != nil && *event.Payload.PauseMinutes == command.pauseMinutes
	})
	r.commandCount++
	r.executedCommandCount += len(executions)
	switch state := observed.commandStates[command.id]; {
	case len(executions) > 1:
		r.addViolation("command ran %d times: command_id=%s", len(executions), command.id)
	case len(executions) == 1 && executions[0].CreatedAt.After(command.expiresAt):
		r.addViolation(
			"command ran at %s, after its expiry at %s: command_id=%s",
			executions[0].CreatedAt,
			command.expiresAt,
			command.id,
		)
	case len(executions) == 0 && state == api.CommandStateAcked:
		r.addViolation("command is acked but never ran: command_id=%s", command.id)
	case state == api.CommandStateQueued || state == api.CommandStateSent:
		r.addViolation("command is still %s after its expiry: command_id=%s", state, command.id)
	}
}

func (r *result) checkUsage(home *home, observed observation) {
	r.usageMinuteCount += len(home.usage.gallonsByMinute)
	if expected := home.usage.getTotalGallons(); math.Abs(observed.usageGallons-expected) > maxGallonsError {
		r.addViolation("usage is %g gal, expected %g: hub_id=%s", observed.usageGallons, expected, home.HubID)
	}
}

func (r *result) checkSnapshots(home *home, observed observation) {
	r.snapshotCount += len(observed.snapshotIDs)
	for _, event := range observed.events {
		if id := event.Payload.SnapshotID; id != nil && !slices.Contains(observed.snapshotIDs, *id) {
			r.addViolation("snapshot is missing: hub_id=%s snapshot_id=%s", home.HubID, id)
		}
	}
}

func (r *result) checkOnline(home *home, observed observation) {
	isOfflineEvent := func(event api.Event) bool { return event.Type == api.EventTypeDeviceOffline }
	if !observed.isOnline || slices.ContainsFunc(observed.events, isOfflineEvent) {
		r.addViolation("hub was called offline: hub_id=%s", home.HubID)
	}
}

func selectMatches[T any](elements []T, isMatch func(T) bool) []T {
	return slices.DeleteFunc(slices.Clone(elements), func(element T) bool { return !isMatch(element) })
}
