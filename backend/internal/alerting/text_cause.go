package alerting

import (
	"fmt"
	"math"
	"strconv"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

const litersPerGallon = 3.785

var sentencesByCause = map[api.LikelyCause]string{
	api.LikelyCauseRunningToilet:   " The likely cause is a running toilet.",
	api.LikelyCauseDrippingFixture: " The likely cause is a dripping fixture.",
	api.LikelyCauseOpenTapOrPipe:   " The likely cause is an open tap or a leaking pipe.",
}

var clausesByFailureReason = map[api.CycleFailureReason]string{
	api.CycleFailureReasonDeviceError:     " because it reported an error",
	api.CycleFailureReasonOverrun:         " in time",
	api.CycleFailureReasonValveClosed:     " because the water was off",
	api.CycleFailureReasonLeakAlertActive: " because of a leak alert",
}

func (n Notice) formatCause() string {
	if protocol.GetSeverity(n.EventType) == api.SeverityCritical {
		return n.formatCriticalCause()
	}
	return n.formatWarningCause()
}

func (n Notice) formatCriticalCause() string {
	switch n.EventType {
	case api.EventTypeShutoffFailed:
		return n.getDeviceName("The valve") + " didn't close."
	case api.EventTypeHighFlow:
		flow := formatOptional(" at %s,", n.Payload.FlowGpm, n.formatFlow)
		limit := formatOptional(" of %s", n.Payload.MaxFlowGpm, n.formatFlow)
		return "Water was running" + flow + " above your limit" + limit + "."
	case api.EventTypeLongFlow:
		limit := formatOptional(" of %s minutes", n.Payload.MaxDurationMin, strconv.Itoa)
		return "Water ran longer than your limit" + limit + "."
	default:
		return n.getDeviceName("A leak detector") + " detected water."
	}
}

func (n Notice) formatWarningCause() string {
	payload, device := n.Payload, n.getDeviceName("A device")
	switch n.EventType {
	case api.EventTypeLongFlowWarning:
		return "Water has been running" + formatOptional(" at %s", payload.FlowGpm, n.formatFlow) +
			" for almost as long as your limit. It will be shut off soon unless you confirm that it's you."
	case api.EventTypeAbnormalUsage:
		volume := formatOptional(", about %s a day", payload.GallonsPerDay, n.formatVolume)
		return "Water keeps running" + volume + "." + lookUpOptional(sentencesByCause, payload.LikelyCause)
	case api.EventTypeFreezeRisk:
		temperature := formatOptional(" (%s)", payload.TemperatureF, n.formatTemperature)
		return device + " is near freezing" + temperature + ". Pipes nearby could burst."
	case api.EventTypeDeviceOffline:
		if n.isHubOffline() {
			return "Your hub has stopped reporting, so it can't send you alerts. Check its power and your internet."
		}
		return device + " has lost its connection to the hub."
	case api.EventTypeLowBattery:
		level := formatOptional(" (%s%%)", payload.Battery, strconv.Itoa)
		return device + " has a low battery" + level + ". Replace it soon."
	case api.EventTypeSaltLow:
		level := formatOptional(" (%s%%)", payload.SaltPercent, strconv.Itoa)
		return n.getDeviceName("Your softener") + " is low on salt" + level + ". Refill it soon."
	case api.EventTypeCycleFailed:
		return device + " didn't finish its cycle" + lookUpOptional(clausesByFailureReason, payload.FailureReason) + "."
	default:
		return device + " reported a fault."
	}
}

func (n Notice) getDeviceName(fallback string) string {
	if n.DeviceName == nil {
		return fallback
	}
	return *n.DeviceName
}

func formatOptional[T any](format string, value *T, formatValue func(T) string) string {
	if value == nil {
		return ""
	}
	return fmt.Sprintf(format, formatValue(*value))
}

func lookUpOptional[K comparable](texts map[K]string, key *K) string {
	if key == nil {
		return ""
	}
	return texts[*key]
}

func (n Notice) formatFlow(gpm float64) string {
	if n.Units == api.UnitsL {
		return formatNumber(gpm*litersPerGallon, 1) + " L/min"
	}
	return formatNumber(gpm, 1) + " gpm"
}

func (n Notice) formatVolume(gallons float64) string {
	if n.Units == api.UnitsL {
		return formatNumber(gallons*litersPerGallon, 0) + " L"
	}
	return formatNumber(gallons, 0) + " gal"
}

func (n Notice) formatTemperature(fahrenheit float64) string {
	if n.Units == api.UnitsL {
		return formatNumber((fahrenheit-32)*5/9, 0) + " °C"
	}
	return formatNumber(fahrenheit, 0) + " °F"
}

// formatNumber omits trailing zeros. Adding 0 turns a negative zero into zero.
func formatNumber(value float64, maxDecimals int) string {
	scale := math.Pow10(maxDecimals)
	return strconv.FormatFloat(math.Round(value*scale)/scale+0, 'f', -1, 64)
}
