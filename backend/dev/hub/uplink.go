package hub

import (
	"context"
	"errors"
	"time"

	"mainstay/dev/apiclient"
)

const (
	requestTimeout = 10 * time.Second
	retryInterval  = 5 * time.Second
)

// ErrDisconnected is returned in place of a request while the hub is unplugged or has no internet.
var ErrDisconnected = errors.New("hub is disconnected")

// uplink is the state of the connection to the server. A restart loses it.
type uplink struct {
	isInternetOk  bool
	isReleaseDue  bool
	syncVersion   *int64
	reportedAt    time.Time
	retryAt       time.Time
	highRateUntil time.Time
}

// callServer sends a request. If the connection is cut meanwhile, the response is lost.
func (h *Hub) callServer(ctx context.Context, timeout time.Duration, method, path string, body, result any) error {
	unlock := h.lock()
	isConnected := h.isConnected()
	unlock()
	if !isConnected {
		return ErrDisconnected
	}
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	err := h.client.Call(ctx, method, path, body, result)

	defer h.lock()()
	if !h.isConnected() {
		return ErrDisconnected
	}
	_, hasStatus := errors.AsType[*apiclient.StatusError](err)
	h.uplink.isInternetOk = err == nil || hasStatus
	return err
}
