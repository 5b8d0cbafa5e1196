package controller

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

// Device is a paired device with its last reading.
type Device struct {
	ID      uuid.UUID
	Type    api.DeviceType
	Name    string
	AddedAt time.Time
	Reading Reading
	// IsWet keeps its value while the detector is offline or faulty.
	IsWet             bool
	IsAlarmReported   bool
	AlarmIgnoredUntil time.Time
	Cycle             *Cycle
	LastCycleAt       *time.Time
}

var defaultNameByType = map[api.DeviceType]string{
	api.DeviceTypeValve:          "Main valve",
	api.DeviceTypeLeakDetector:   "Leak detector",
	api.DeviceTypeSoftener:       "Water softener",
	api.DeviceTypeFilter:         "Water filter",
	api.DeviceTypePumpController: "Pump controller",
}

// AddDevice adopts a device that the hardware has paired. An empty name selects a default.
func (c *Controller) AddDevice(id uuid.UUID, deviceType api.DeviceType, name string, userID *uuid.UUID) {
	if name == "" {
		name = c.getDefaultName(deviceType)
	}
	device := &Device{ID: id, Type: deviceType, Name: name, AddedAt: c.GetWallTime()}
	c.Devices = append(c.Devices, device)
	c.recordInventoryEvent(api.EventTypeDeviceAdded, device, userID)
	if deviceType == api.DeviceTypeValve {
		c.startValveMove(c.Valve.Target, userID)
	}
}

// HasDeviceCapacity reports whether another device may be added.
func (c *Controller) HasDeviceCapacity() bool {
	return len(c.Devices) < protocol.MaxDevices
}

func (c *Controller) getDefaultName(deviceType api.DeviceType) string {
	name := defaultNameByType[deviceType]
	hasName := func(device *Device) bool { return device.Name == name }
	for number := 2; slices.ContainsFunc(c.Devices, hasName); number++ {
		name = fmt.Sprintf("%s %d", defaultNameByType[deviceType], number)
	}
	return name
}

func (c *Controller) findDevice(isMatch func(*Device) bool) *Device {
	if index := slices.IndexFunc(c.Devices, isMatch); index >= 0 {
		return c.Devices[index]
	}
	return nil
}

func (c *Controller) findDeviceByID(id uuid.UUID) *Device {
	return c.findDevice(func(device *Device) bool { return device.ID == id })
}

func (c *Controller) readDevices() {
	for _, device := range c.Devices {
		reading := c.hardware.ReadDevice(device.ID)
		c.IsReportDue = c.IsReportDue || reading.Status != device.Reading.Status
		switch reading.Status {
		case api.DeviceStatusOffline:
			device.Reading.Status = reading.Status
		case api.DeviceStatusFault:
			device.Reading = reading
		case api.DeviceStatusOk, api.DeviceStatusAlarm:
			device.Reading = reading
			device.IsWet = reading.Status == api.DeviceStatusAlarm
		}
	}
}

func (c *Controller) renameDevice(id uuid.UUID, name string) api.CommandErrorCode {
	device := c.findDeviceByID(id)
	if device == nil {
		return api.CommandErrorCodeDeviceNotFound
	}
	device.Name = name
	return accepted
}

func (c *Controller) removeDevice(id uuid.UUID, userID *uuid.UUID) api.CommandErrorCode {
	device := c.findDeviceByID(id)
	if device == nil {
		return api.CommandErrorCodeDeviceNotFound
	}
	if device.Cycle.isPending() {
		c.endCycle(device, api.CycleStateCanceled, api.EventPayload{UserID: userID})
	}
	c.hardware.UnpairDevice(id)
	c.Devices = slices.DeleteFunc(c.Devices, func(other *Device) bool { return other == device })
	c.recordInventoryEvent(api.EventTypeDeviceRemoved, device, userID)
	if c.findValve() == nil {
		c.Valve = newValve(c.Valve.CloseCount)
	}
	return accepted
}

// recordInventoryEvent names the device, because the server may never see it in a state.
func (c *Controller) recordInventoryEvent(eventType api.EventType, device *Device, userID *uuid.UUID) {
	c.recordEvent(eventType, new(device.ID), api.EventPayload{
		UserID:               userID,
		AdditionalProperties: map[string]any{"deviceName": device.Name, "deviceType": device.Type},
	})
}
