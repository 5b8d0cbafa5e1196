// Package push delivers notifications to phones.
package push

import (
	"context"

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

// Sender delivers a Message. After an error the caller retries.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
