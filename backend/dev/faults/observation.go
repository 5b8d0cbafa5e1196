package main

import (
	"context"
	"errors"
	"net/http"
	"net/url"

	"github.com/google/uuid"

	"mainstay/dev/apiclient"
	"mainstay/dev/hub"
	"mainstay/internal/api"
)

// An observation is what the API shows the owner of a home after the run.
type observation struct {
	isOnline     bool
	events       []api.Event
	alerts       []api.Alert
	usageGallons float64
	// commandStates has no entry for a command that the server never stored.
	commandStates map[uuid.UUID]api.CommandState
	snapshotIDs   []uuid.UUID
}

func (h *home) observeServer(ctx context.Context) (observation, error) {
	// The hub was stopped at an arbitrary moment, so it sends its last minutes now.
	h.hub.SetFaults(hub.Faults{})
	if _, err := h.hub.Upload(ctx); err != nil {
		return observation{}, err
	}

	var state api.HubState
	var alerts api.AlertList
	var usage api.Usage
	for suffix, response := range map[string]any{"/state": &state, "/alerts": &alerts, "/usage": &usage} {
		if err := h.owner.Call(ctx, http.MethodGet, h.GetPath(suffix), nil, response); err != nil {
			return observation{}, err
		}
	}
	observed := observation{
		isOnline:      state.Hub.Online,
		alerts:        alerts.Alerts,
		commandStates: map[uuid.UUID]api.CommandState{},
	}
	for _, bucket := range usage.Buckets {
		if bucket.Gallons != nil {
			observed.usageGallons += *bucket.Gallons
		}
	}
	err := errors.Join(h.readEvents(ctx, &observed), h.readSnapshots(ctx, &observed), h.readCommands(ctx, &observed))
	return observed, err
}

func (h *home) readEvents(ctx context.Context, observed *observation) error {
	for query := ""; ; {
		var page api.EventPage
		if err := h.owner.Call(ctx, http.MethodGet, h.GetPath("/events"+query), nil, &page); err != nil {
			return err
		}
		observed.events = append(observed.events, page.Events...)
		if page.NextCursor == nil {
			return nil
		}
		query = "?cursor=" + url.QueryEscape(*page.NextCursor)
	}
}

func (h *home) readSnapshots(ctx context.Context, observed *observation) error {
	for _, event := range observed.events {
		if event.Payload.SnapshotID == nil {
			continue
		}
		var snapshot api.Snapshot
		if err := h.getIfExists(
			ctx,
			h.GetPath("/snapshots/"+event.Payload.SnapshotID.String()),
			&snapshot,
		); err != nil {
			return err
		}
		if len(snapshot.Samples) > 0 {
			observed.snapshotIDs = append(observed.snapshotIDs, snapshot.ID)
		}
	}
	return nil
}

func (h *home) readCommands(ctx context.Context, observed *observation) error {
	for _, command := range h.commands {
		var stored api.Command
		if err := h.getIfExists(ctx, "/commands/"+command.id.String(), &stored); err != nil {
			return err
		}
		if stored.ID == command.id {
			observed.commandStates[command.id] = stored.State
		}
	}
	return nil
}

// getIfExists leaves result unchanged on a 404.
func (h *home) getIfExists(ctx context.Context, path string, result any) error {
	err := h.owner.Call(ctx, http.MethodGet, path, nil, result)
	if statusError, hasStatus := errors.AsType[*apiclient.StatusError](
		err,
	); hasStatus &&
		statusError.StatusCode == http.StatusNotFound {
		return nil
	}
	return err
}
