package alerting

import (
	"slices"

	"mainstay/internal/api"
	"mainstay/internal/telemetry"
)

// hasDeviceConditionEnded lets an acknowledgement end a condition that no reading can show,
// because the alert would otherwise never clear.
func (e Evidence) hasDeviceConditionEnded(progress Progress) bool {
	isLeak := e.EventType == api.EventTypeLeakDetected
	unobservableResult := progress.HasConditionEnded || e.IsAcknowledged
	if e.DeviceID == nil {
		if isLeak && e.Message.Devices != nil {
			return !e.Message.IsDetectorWet(nil)
		}
		return unobservableResult
	}
	report, device := e.Message.FindDevice(*e.DeviceID), telemetry.FindDevice(e.State, *e.DeviceID)
	switch {
	case report == nil && device == nil:
		return unobservableResult
	case report == nil:
		return progress.HasConditionEnded && device.Status != api.DeviceStatusOffline
	case isLeak:
		return report.Status == api.DeviceStatusOk || report.IsAlarmIgnored(e.Message.TS)
	}
	hasRecovered, isObservable := hasDeviceRecovered(e.EventType, *report)
	if !isObservable && e.IsAcknowledged {
		return !e.isConditionDetected(device)
	}
	return hasRecovered
}

// isConditionDetected reports whether the stored readings of device would raise the alert again.
func (e Evidence) isConditionDetected(device *api.Device) bool {
	return device != nil && slices.ContainsFunc(DetectConditions([]api.Device{*device}), e.isOfAlert)
}

func (e Evidence) isDeviceRemoved() bool {
	return e.DeviceID != nil && e.Message.FindRemoval(*e.DeviceID) != nil
}
