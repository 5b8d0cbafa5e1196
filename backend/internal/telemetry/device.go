package telemetry

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

var defaultNamesByType = map[api.DeviceType]string{
	api.DeviceTypeValve:          "Valve",
	api.DeviceTypeLeakDetector:   "Leak detector",
	api.DeviceTypeSoftener:       "Softener",
	api.DeviceTypeFilter:         "Filter",
	api.DeviceTypePumpController: "Pump controller",
}

// FindDevice returns the device with id, or nil. state may be nil.
func FindDevice(state *api.ReportedState, id uuid.UUID) *api.Device {
	if state == nil {
		return nil
	}
	for index := range state.Devices {
		if state.Devices[index].ID == id {
			return &state.Devices[index]
		}
	}
	return nil
}

// RemoveDevice removes a device and its cycle without modifying the slices that state held.
func RemoveDevice(state *api.ReportedState, id uuid.UUID) {
	state.Devices = slices.DeleteFunc(slices.Clone(state.Devices), func(device api.Device) bool {
		return device.ID == id
	})
	state.Cycles = slices.DeleteFunc(slices.Clone(state.Cycles), func(cycle api.Cycle) bool {
		return cycle.DeviceID == id
	})
}

// FindRemoval returns the message's last device_removed event for id, or nil if there is none or
// the device was paired again after it.
func (m *Message) FindRemoval(id uuid.UUID) *Event {
	for _, event := range slices.Backward(m.Events) {
		if event.DeviceID == nil || *event.DeviceID != id {
			continue
		}
		switch event.Type {
		case api.EventTypeDeviceAdded:
			return nil
		case api.EventTypeDeviceRemoved:
			return &event
		}
	}
	return nil
}

func mergeDevices(state *api.ReportedState, message *Message) {
	for _, device := range state.Devices {
		if message.FindRemoval(device.ID) != nil {
			RemoveDevice(state, device.ID)
		}
	}
	if message.Devices == nil {
		return
	}
	state.Devices = slices.Clone(state.Devices)
	for index, device := range state.Devices {
		if message.FindDevice(device.ID) == nil {
			state.Devices[index].Status = api.DeviceStatusOffline
		}
	}
	for _, report := range message.Devices {
		if device := FindDevice(state, report.ID); device != nil {
			*device = mergeDevice(*device, report)
		} else if message.FindRemoval(report.ID) == nil {
			addDevice(state, report, message.TS)
		}
	}
}

// addDevice ignores a report without a type, and any past protocol.MaxDevices.
func addDevice(state *api.ReportedState, report DeviceReport, addedAt time.Time) {
	if report.Type == nil || len(state.Devices) >= protocol.MaxDevices {
		return
	}
	defaults := api.Device{
		ID: report.ID, Name: defaultNamesByType[*report.Type], Status: api.DeviceStatusOk, AddedAt: &addedAt,
	}
	state.Devices = append(state.Devices, mergeDevice(defaults, report))
}

func mergeDevice(device api.Device, report DeviceReport) api.Device {
	assignIfPresent(&device.Type, report.Type)
	assignIfPresent(&device.Name, report.Name)
	device.Status = cmp.Or(report.Status, device.Status)
	device.Battery = cmp.Or(report.Battery, device.Battery)
	if report.IsBatteryNull {
		device.Battery = nil
	}
	device.Rssi = cmp.Or(report.Rssi, device.Rssi)
	device.Firmware = cmp.Or(report.Firmware, device.Firmware)
	device.AddedAt = cmp.Or(report.AddedAt, device.AddedAt)
	device.CanCancelCycle = cmp.Or(report.CanCancelCycle, device.CanCancelCycle)
	device.LastCycleAt = cmp.Or(report.LastCycleAt, device.LastCycleAt)
	device.TemperatureF = cmp.Or(report.TemperatureF, device.TemperatureF)
	device.SaltPercent = cmp.Or(report.SaltPercent, device.SaltPercent)
	device.CapacityGallons = cmp.Or(report.CapacityGallons, device.CapacityGallons)
	device.AlarmIgnoredUntil = report.AlarmIgnoredUntil
	return device
}

// DescribeDevice returns the name and type that an event keeps. device is nil if it was added
// and removed while the hub was offline; the hub can then name it in the payload.
func DescribeDevice(device *api.Device, payload api.EventPayload) (name *string, deviceType *api.DeviceType) {
	if device != nil {
		return &device.Name, &device.Type
	}
	reportedName, _ := payload.AdditionalProperties["deviceName"].(string)
	if reportedType, _ := payload.AdditionalProperties["deviceType"].(string); api.DeviceType(reportedType).Valid() {
		deviceType = new(api.DeviceType(reportedType))
	}
	return normalizeText(&reportedName), deviceType
}
