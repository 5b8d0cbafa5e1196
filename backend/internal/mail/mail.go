// Package mail composes and delivers e-mail.
package mail

import "context"

// Message is one e-mail for one recipient.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

// Sender delivers a Message. After an error the caller retries.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
