package hub

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

// Sync fetches and applies the configuration and commands without waiting for a change.
func (h *Hub) Sync(ctx context.Context) error {
	return h.fetchSync(ctx, "/hub/sync", requestTimeout)
}

// waitForSync is Sync as a long poll.
func (h *Hub) waitForSync(ctx context.Context) error {
	unlock := h.lock()
	version := h.uplink.syncVersion
	unlock()
	if version == nil {
		return h.Sync(ctx)
	}
	return h.fetchSync(ctx, fmt.Sprintf("/hub/sync?afterVersion=%d", *version), protocol.SyncTimeout+requestTimeout)
}

func (h *Hub) fetchSync(ctx context.Context, path string, timeout time.Duration) error {
	var response api.HubSync
	err := h.callServer(ctx, timeout, http.MethodGet, path, nil, &response)
	defer h.lock()()
	if err != nil {
		h.uplink.syncVersion = nil
		return err
	}
	h.uplink.syncVersion = &response.SyncVersion
	h.uplink.highRateUntil = h.steppedAt.Add(time.Duration(response.HighRateTelemetrySeconds) * time.Second)
	h.uplink.isReleaseDue = h.controller.IsReleased(response.Config.ClaimID)
	h.controller.ApplyConfig(response.Config)
	if !h.state.Faults.IgnoresCommands {
		for _, command := range response.Commands {
			h.controller.RunRelayedCommand(command)
		}
	}
	return nil
}
