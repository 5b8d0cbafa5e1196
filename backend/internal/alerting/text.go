package alerting

import (
	"cmp"
	"strings"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

// Notice is what a push or mail tells one member about an alert.
type Notice struct {
	HomeName  string
	EventType api.EventType
	// IsOfDevice is false for an event of the hub itself. DeviceName may be nil in either case.
	IsOfDevice bool
	DeviceName *string
	Payload    api.EventPayload
	// State is the hub's state now, and may be nil.
	State           *api.ReportedState
	IsCleared       bool
	LeakAlertActive bool
	Units           api.Units
}

var headlinesByType = map[api.EventType]string{
	api.EventTypeLeakDetected:    "Leak detected",
	api.EventTypeShutoffFailed:   "Valve didn't close",
	api.EventTypeHighFlow:        "High water flow",
	api.EventTypeLongFlow:        "Water ran too long",
	api.EventTypeLongFlowWarning: "Water is still running",
	api.EventTypeAbnormalUsage:   "Possible slow leak",
	api.EventTypeFreezeRisk:      "Freeze risk",
	api.EventTypeDeviceOffline:   "Device offline",
	api.EventTypeDeviceFault:     "Device fault",
	api.EventTypeLowBattery:      "Battery low",
	api.EventTypeSaltLow:         "Salt low",
	api.EventTypeCycleFailed:     "Cycle failed",
}

// FormatTitle names the alert and the home.
func (n Notice) FormatTitle() string {
	headline := headlinesByType[n.EventType]
	if n.isHubOffline() {
		headline = "Hub offline"
	}
	return headline + " at " + cmp.Or(strings.Join(strings.Fields(n.HomeName), " "), "home")
}

// FormatBody says what happened. For a critical alert it says whether the water is off. It also
// mentions an active leak, because a phone that is offline keeps only the latest push.
func (n Notice) FormatBody() string {
	sentences := []string{n.formatCause()}
	if n.IsCleared {
		sentences = append(sentences, "This alert has since cleared.")
	}
	mentionsLeak := n.LeakAlertActive && n.EventType != api.EventTypeLeakDetected
	if mentionsLeak {
		sentences = append(sentences, "A leak alert is still active.")
	}
	if mentionsLeak || protocol.GetSeverity(n.EventType) == api.SeverityCritical {
		sentences = append(sentences, n.formatWaterStatus())
	}
	return strings.Join(sentences, " ")
}

func (n Notice) isHubOffline() bool {
	return n.EventType == api.EventTypeDeviceOffline && !n.IsOfDevice
}

func (n Notice) formatWaterStatus() string {
	if n.State == nil || n.State.Valve == nil {
		return "The water is still on. Shut it off by hand."
	}
	valve := n.State.Valve
	isOpening := valve.CloseCount != nil && valve.CloseReason == nil
	switch {
	case valve.Position == api.ValvePositionClosed:
		return "The water is off."
	case valve.Position == api.ValvePositionFault || n.EventType == api.EventTypeShutoffFailed:
		return "The water may still be on. Shut it off by hand."
	case valve.CloseReason != nil || (valve.Position == api.ValvePositionMoving && !isOpening):
		return "The water is being shut off."
	case !valve.ProtectMode:
		return "The water is still on because Protect Mode is off."
	default:
		return "The water is still on."
	}
}
