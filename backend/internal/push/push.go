// Package push delivers notifications to phones.
package push

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"mainstay/internal/api"
)

// Message is one notification for one phone.
type Message struct {
	Token    string       `json:"token"`
	Platform api.Platform `json:"platform"`
	Title    string       `json:"title"`
	Body     string       `json:"body"`
	Critical bool         `json:"critical"`
	Data     Data         `json:"data"`
}

// Data tells the app which alert to open.
type Data struct {
	HubID     uuid.UUID     `json:"hubId"`
	AlertID   uuid.UUID     `json:"alertId"`
	EventType api.EventType `json:"eventType"`
}

// ErrUnregistered means that the token will never work again, as after the app was uninstalled.
var ErrUnregistered = errors.New("push token is unregistered")

// Sender delivers a Message. After an error other than ErrUnregistered the caller retries.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
