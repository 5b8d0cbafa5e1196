package handler

import (
	"context"
	"log/slog"
	"time"

	"mainstay/internal/protocol"
)

const (
	requestTimeout = 10 * time.Second
	// A hub may upload a day's backlog over a slow connection.
	hubRequestTimeout = 20 * time.Second
	longPollTimeout   = protocol.SyncTimeout + requestTimeout

	maxRequestsInFlight = 1024
)

// routeClass holds what a group of routes shares. Each class has its own capacity, so that a flood
// of logins or long polls cannot displace telemetry.
type routeClass struct {
	// authenticate adds the token's owner to ctx. It is nil for a route that needs no token.
	authenticate func(ctx context.Context, token string) (context.Context, error)
	timeout      time.Duration
	capacity     *capacity
	// acceptsLargeBodies is set where a body may exceed protocol.MaxBodyBytes.
	acceptsLargeBodies bool
	// logLevel applies to a request that succeeds.
	logLevel slog.Level
}

type routeClasses struct {
	probe, public, user, hub, longPoll routeClass
}

func newRouteClasses(h *handler, maxLongPolls int) routeClasses {
	return routeClasses{
		probe: routeClass{
			timeout: requestTimeout, capacity: newCapacity(maxRequestsInFlight), logLevel: slog.LevelDebug,
		},
		public: routeClass{
			timeout: requestTimeout, capacity: newCapacity(maxRequestsInFlight), logLevel: slog.LevelInfo,
		},
		user: routeClass{
			timeout: requestTimeout, capacity: newCapacity(maxRequestsInFlight), logLevel: slog.LevelInfo,
			authenticate: h.authenticateUser,
		},
		hub: routeClass{
			timeout: hubRequestTimeout, capacity: newCapacity(maxRequestsInFlight), logLevel: slog.LevelDebug,
			authenticate: h.authenticateHub, acceptsLargeBodies: true,
		},
		longPoll: routeClass{
			timeout: longPollTimeout, capacity: newCapacity(maxLongPolls), logLevel: slog.LevelDebug,
			authenticate: h.authenticateHub,
		},
	}
}

// getClass requires a user token for every route that it does not list.
func (classes routeClasses) getClass(pattern string) routeClass {
	switch pattern {
	case "GET /healthz", "GET /readyz":
		return classes.probe
	case "POST /auth/register", "POST /auth/login", "POST /auth/password-reset", "POST /auth/password-reset/confirm":
		return classes.public
	case "POST /telemetry", "PUT /hub/snapshots/{snapshotId}", "POST /hub/release":
		return classes.hub
	case "GET /hub/sync":
		return classes.longPoll
	default:
		return classes.user
	}
}
