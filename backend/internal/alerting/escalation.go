package alerting

import (
	"time"

	"mainstay/internal/api"
	"mainstay/internal/mail"
	"mainstay/internal/protocol"
)

const (
	// PushMergeWindow is the time after a push in which the same type and device sends no other.
	PushMergeWindow = 10 * time.Minute

	criticalEscalationDelay = 5 * time.Minute
	offlineEscalationDelay  = 24 * time.Hour
)

// GetEscalationTime returns when an alert raised at now is mailed, or nil if it never is.
// deviceType is nil for the hub and for an unknown device.
func GetEscalationTime(eventType api.EventType, deviceType *api.DeviceType, now time.Time) *time.Time {
	if protocol.GetSeverity(eventType) == api.SeverityCritical {
		return new(now.Add(criticalEscalationDelay))
	}
	if eventType == api.EventTypeDeviceOffline && protectsHome(deviceType) {
		return new(now.Add(offlineEscalationDelay))
	}
	return nil
}

func protectsHome(deviceType *api.DeviceType) bool {
	return deviceType == nil || *deviceType == api.DeviceTypeValve || *deviceType == api.DeviceTypeLeakDetector
}

// BuildEscalationMail returns the mail about an alert whose escalation time has come.
func (n Notice) BuildEscalationMail() mail.Content {
	reason := "Nobody has acknowledged this alert for 5 minutes. Open Mainstay to check on it."
	if n.EventType == api.EventTypeDeviceOffline {
		reason = "It has been offline for 24 hours, and your home isn't fully protected until it's back."
	}
	return mail.Content{
		Subject:    n.FormatTitle(),
		Heading:    n.FormatTitle(),
		Paragraphs: []string{n.FormatBody(), reason},
		Footnote:   "You're getting this e-mail because you're a member of this home in Mainstay.",
	}
}
