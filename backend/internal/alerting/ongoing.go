package alerting

import (
	"mainstay/internal/api"
	"mainstay/internal/telemetry"
)

// IsOngoing reports whether the state in message shows the cause of a critical event that it carries.
func IsOngoing(event telemetry.Event, message *telemetry.Message) bool {
	valve := message.Valve
	switch event.Type {
	case api.EventTypeLeakDetected:
		return message.IsDetectorWet(event.DeviceID)
	case api.EventTypeHighFlow, api.EventTypeLongFlow:
		return valve != nil && valve.Position != api.ValvePositionOpen
	case api.EventTypeShutoffFailed:
		return valve != nil && valve.Position == api.ValvePositionFault
	default:
		return false
	}
}
