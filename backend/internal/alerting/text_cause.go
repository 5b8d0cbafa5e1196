package alerting

import (
	"fmt"
	"math"
	"strconv"

	"mainstay/internal/api"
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
	payload := n.Payload
	switch n.EventType {
	case api.EventTypeLeakDetected:
		return n.getDeviceName("A leak detector") + " detected water."
	case api.EventTypeShutoffFailed:
		return n.getDeviceName("The valve") + " didn't close."
	case api.EventTypeHighFlow:
		return "Water was running" + formatOptional(" at %s,", payload.FlowGpm, n.formatFlow) +
			" above your limit" + formatOptional(" of %s", payload.MaxFlowGpm, n.formatFlow) + "."
	case api.EventTypeLongFlow:
		return "Water ran longer than your limit" + formatOptional(" of %s minutes", payload.MaxDurationMin, strconv.Itoa) + "."
	case api.EventTypeLongFlowWarning:
		return "Water has been running" + formatOptional(" at %s", payload.FlowGpm, n.formatFlow) +
			" for almost as long as your limit. It will be shut off soon unless you confirm that it's you."
	case api.EventTypeAbnormalUsage:
		return "Water keeps running" + formatOptional(", about %s a day", payload.GallonsPerDay, n.formatVolume) + "." +
			lookUpOptional(sentencesByCause, payload.LikelyCause)
	case api.EventTypeFreezeRisk:
		return n.getDeviceName("A device") + " is near freezing" + formatOptional(" (%s)", payload.TemperatureF, n.formatTemperature) +
			". Pipes nearby could burst."
	case api.EventTypeDeviceOffline:
		if n.isHubOffline() {
			return "Your hub has stopped reporting, so it can't send you alerts. Check its power and your internet."
		}
		return n.getDeviceName("A device") + " has lost its connection to the hub."
	case api.EventTypeLowBattery:
		return n.getDeviceName("A device") + " has a low battery" + formatOptional(" (%s%%)", payload.Battery, strconv.Itoa) + ". Replace it soon."
	case api.EventTypeSaltLow:
		return n.getDeviceName("Your softener") + " is low on salt" + formatOptional(" (%s%%)", payload.SaltPercent, strconv.Itoa) + ". Refill it soon."
	case api.EventTypeCycleFailed:
		return n.getDeviceName("A device") + " didn't finish its cycle" + lookUpOptional(clausesByFailureReason, payload.FailureReason) + "."
	default:
		return n.getDeviceName("A device") + " reported a fault."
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
