package alerting

import (
	"mainstay/internal/api"
	"mainstay/internal/telemetry"
)

// Each reading raises its alert at or below the first value and clears it at or above the second,
// so a reading that oscillates around the limit raises one alert.
const (
	lowBatteryPercent, normalBatteryPercent = 20, 25
	lowSaltPercent, normalSaltPercent       = 20, 30
	freezeRiskF, normalTemperatureF         = 38, 41
)

// DetectConditions returns a warning event, without id and time, for each problem that the
// readings of devices show.
func DetectConditions(devices []api.Device) []telemetry.Event {
	var events []telemetry.Event
	for _, device := range devices {
		addEvent := func(eventType api.EventType, payload api.EventPayload) {
			events = append(events, telemetry.Event{Type: eventType, DeviceID: new(device.ID), Payload: payload})
		}
		if device.Status == api.DeviceStatusOffline {
			// The other readings of an offline device are out of date.
			addEvent(api.EventTypeDeviceOffline, api.EventPayload{})
			continue
		}
		if device.Status == api.DeviceStatusFault {
			addEvent(api.EventTypeDeviceFault, api.EventPayload{})
		}
		if device.Battery != nil && *device.Battery <= lowBatteryPercent {
			addEvent(api.EventTypeLowBattery, api.EventPayload{Battery: device.Battery})
		}
		if device.SaltPercent != nil && *device.SaltPercent <= lowSaltPercent {
			addEvent(api.EventTypeSaltLow, api.EventPayload{SaltPercent: device.SaltPercent})
		}
		if device.TemperatureF != nil && *device.TemperatureF <= freezeRiskF {
			addEvent(api.EventTypeFreezeRisk, api.EventPayload{TemperatureF: device.TemperatureF})
		}
	}
	return events
}

// hasDeviceRecovered reports whether report shows the end of the condition behind eventType.
// isObservable is false if report lacks the reading that would show it.
func hasDeviceRecovered(eventType api.EventType, report telemetry.DeviceReport) (hasRecovered, isObservable bool) {
	switch eventType {
	case api.EventTypeDeviceOffline:
		return report.Status != "" && report.Status != api.DeviceStatusOffline, true
	case api.EventTypeDeviceFault:
		return report.Status == api.DeviceStatusOk || report.Status == api.DeviceStatusAlarm, true
	case api.EventTypeLowBattery:
		return isAtLeast(report.Battery, normalBatteryPercent)
	case api.EventTypeSaltLow:
		return isAtLeast(report.SaltPercent, normalSaltPercent)
	default:
		return isAtLeast(report.TemperatureF, normalTemperatureF)
	}
}

func isAtLeast[T int | float64](reading *T, minimum T) (result, isObservable bool) {
	return reading != nil && *reading >= minimum, reading != nil
}
