package main

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/testbed"
	"mainstay/internal/api"
)

const retryInterval = 250 * time.Millisecond

// A command pauses the flow limits. Each execution leaves an event with pauseMinutes, which is
// unique among the home's commands.
type command struct {
	home         *home
	id           uuid.UUID
	pauseMinutes int
	lifetime     time.Duration
	expiresAt    time.Time
}

func (h *home) addCommand(lifetime time.Duration) *command {
	added := &command{home: h, id: uuid.New(), pauseMinutes: len(h.commands) + 1, lifetime: lifetime}
	h.commands = append(h.commands, added)
	return added
}

// postUntilAnswered repeats the request under one id until it is accepted or the command expires.
func (c *command) postUntilAnswered(ctx context.Context) {
	ctx, cancel := context.WithDeadline(ctx, c.expiresAt)
	defer cancel()
	request := api.CommandRequest{
		ID:        c.id,
		Kind:      api.CommandKindPauseFlowLimits,
		Args:      &api.CommandArgs{DurationMinutes: &c.pauseMinutes},
		ExpiresAt: &c.expiresAt,
	}
	for c.home.owner.Call(ctx, http.MethodPost, c.home.GetPath("/commands"), request, nil) != nil {
		if testbed.Sleep(ctx, retryInterval) != nil {
			return
		}
	}
}
