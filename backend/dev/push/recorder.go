// Package push records notifications in place of delivering them.
package push

import (
	"context"
	"sync"
	"time"

	"mainstay/internal/push"
)

// Record is a push with the time at which it was sent.
type Record struct {
	push.Message
	SentAt time.Time `json:"sentAt"`
}

// Recorder is a push.Sender that keeps every message in memory.
type Recorder struct {
	now     func() time.Time
	mutex   sync.Mutex
	records []Record
}

// NewRecorder returns a Recorder that dates its records by now.
func NewRecorder(now func() time.Time) *Recorder {
	return &Recorder{now: now}
}

// Send records message.
func (r *Recorder) Send(_ context.Context, message push.Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.records = append(r.records, Record{Message: message, SentAt: r.now()})
	return nil
}

// List returns the pushes to token, or all of them if token is empty, oldest first.
func (r *Recorder) List(token string) []Record {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	records := []Record{}
	for _, record := range r.records {
		if token == "" || record.Token == token {
			records = append(records, record)
		}
	}
	return records
}
