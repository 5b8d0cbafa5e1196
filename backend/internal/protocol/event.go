package protocol

import "mainstay/internal/api"

// GetSeverity returns the severity that belongs to eventType.
func GetSeverity(eventType api.EventType) api.Severity {
	switch eventType {
	case api.EventTypeLeakDetected, api.EventTypeHighFlow, api.EventTypeLongFlow, api.EventTypeShutoffFailed:
		return api.SeverityCritical
	case api.EventTypeDeviceOffline, api.EventTypeDeviceFault, api.EventTypeLowBattery, api.EventTypeSaltLow,
		api.EventTypeFreezeRisk, api.EventTypeAbnormalUsage, api.EventTypeLongFlowWarning, api.EventTypeCycleFailed:
		return api.SeverityWarning
	default:
		return api.SeverityInfo
	}
}
