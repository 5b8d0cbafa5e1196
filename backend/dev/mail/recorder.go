// Package mail records e-mail in place of delivering it.
package mail

import (
	"context"
	"regexp"
	"slices"
	"strings"
	"sync"
	"time"

	"mainstay/internal/mail"
)

var codePattern = regexp.MustCompile(`\b[0-9A-HJKMNP-TV-Z]{4}[- ]?[0-9A-HJKMNP-TV-Z]{4}\b`)

// Record is an e-mail with the time at which it was sent.
type Record struct {
	mail.Message
	// Code is the invitation or reset code in the text, if it has one.
	Code   string    `json:"code,omitempty"`
	SentAt time.Time `json:"sentAt"`
}

// Recorder is a mail.Sender that keeps every message in memory.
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
func (r *Recorder) Send(_ context.Context, message mail.Message) error {
	record := Record{Message: message, SentAt: r.now()}
	for line := range strings.Lines(message.Text) {
		if line = strings.TrimSpace(line); line != "" && codePattern.FindString(line) == line {
			record.Code = line
		}
	}
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.records = append(r.records, record)
	return nil
}

// List returns the mail to an address, or all mail if to is empty, oldest first.
func (r *Recorder) List(to string) []Record {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.DeleteFunc(append([]Record{}, r.records...), func(record Record) bool {
		return to != "" && !strings.EqualFold(record.To, to)
	})
}
