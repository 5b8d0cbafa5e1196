// Package alerting holds the rules that raise and clear an alert, and the text that announces it.
// It has no database access. docs/alerts.md lists the rules.
package alerting

import "mainstay/internal/api"

// Types lists every event type that raises an alert, the most severe first.
var Types = []api.EventType{
	api.EventTypeLeakDetected,
	api.EventTypeShutoffFailed,
	api.EventTypeHighFlow,
	api.EventTypeLongFlow,
	api.EventTypeLongFlowWarning,
	api.EventTypeAbnormalUsage,
	api.EventTypeFreezeRisk,
	api.EventTypeDeviceOffline,
	api.EventTypeDeviceFault,
	api.EventTypeLowBattery,
	api.EventTypeSaltLow,
	api.EventTypeCycleFailed,
}

// IsLocked reports whether pushes of eventType cannot be disabled.
func IsLocked(eventType api.EventType) bool {
	return eventType == api.EventTypeLeakDetected || eventType == api.EventTypeShutoffFailed
}
