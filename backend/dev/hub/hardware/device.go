package hardware

import (
	"time"

	"github.com/google/uuid"

	"mainstay/dev/hub/controller"
	"mainstay/internal/api"
)

const fullCapacityGallons = 1400

// Device is a simulated device. A reading that it does not have is nil.
type Device struct {
	ID   uuid.UUID      `json:"id"`
	Type api.DeviceType `json:"type"`
	// Status is ok, offline or fault. A wet detector reports alarm in place of ok.
	Status          api.DeviceStatus `json:"status"`
	IsWet           bool             `json:"wet"`
	Battery         *int             `json:"battery"`
	Rssi            int              `json:"rssi"`
	Firmware        string           `json:"firmware"`
	TemperatureF    *float64         `json:"temperatureF"`
	SaltPercent     *int             `json:"saltPercent"`
	CapacityGallons *float64         `json:"capacityGallons"`
	// IsStalled keeps a valve from moving and a cycle from ending.
	IsStalled     bool    `json:"stalled"`
	TravelSeconds float64 `json:"travelSeconds"`

	ValveTarget api.ValvePosition `json:"valveTarget,omitempty"`
	// ClosedFraction is 0 for an open valve and 1 for a closed one.
	ClosedFraction float64    `json:"closedFraction"`
	CycleStartedAt *time.Time `json:"cycleStartedAt,omitempty"`
}

// NewDevice returns a healthy device of deviceType.
func NewDevice(deviceType api.DeviceType) *Device {
	device := &Device{ID: uuid.New(), Type: deviceType, Status: api.DeviceStatusOk}
	switch deviceType {
	case api.DeviceTypeValve:
		device.Rssi, device.Firmware, device.Battery = -48, "3.2.0", new(100)
		device.TravelSeconds, device.ValveTarget = 3, api.ValvePositionOpen
	case api.DeviceTypeLeakDetector:
		device.Rssi, device.Firmware, device.Battery = -62, "1.8.4", new(92)
		device.TemperatureF = new(68.0)
	case api.DeviceTypeSoftener:
		device.Rssi, device.Firmware = -55, "2.6.1"
		device.SaltPercent, device.CapacityGallons = new(70), new(float64(fullCapacityGallons))
	case api.DeviceTypeFilter:
		device.Rssi, device.Firmware = -58, "2.1.3"
	case api.DeviceTypePumpController:
		device.Rssi, device.Firmware = -66, "1.2.0"
	}
	return device
}

func (d *Device) getReading() controller.Reading {
	if d.Status == api.DeviceStatusOffline {
		return controller.Reading{Status: d.Status}
	}
	reading := controller.Reading{
		Status:          d.Status,
		Battery:         d.Battery,
		Rssi:            d.Rssi,
		Firmware:        d.Firmware,
		TemperatureF:    d.TemperatureF,
		SaltPercent:     d.SaltPercent,
		CapacityGallons: d.CapacityGallons,
		ValvePosition:   d.getValvePosition(),
		CanCancelCycle:  d.Type == api.DeviceTypeSoftener,
		IsCycleRunning:  d.CycleStartedAt != nil,
	}
	if d.IsWet && d.Type == api.DeviceTypeLeakDetector && d.Status == api.DeviceStatusOk {
		reading.Status = api.DeviceStatusAlarm
	}
	return reading
}

func (d *Device) getValvePosition() api.ValvePosition {
	switch d.ClosedFraction {
	case 0:
		return api.ValvePositionOpen
	case 1:
		return api.ValvePositionClosed
	default:
		return api.ValvePositionMoving
	}
}

func (d *Device) advanceMotor(elapsed time.Duration) {
	if d.Type != api.DeviceTypeValve || d.IsStalled || d.Status == api.DeviceStatusFault {
		return
	}
	// The margin absorbs the rounding of a move that is made in several steps.
	distance := elapsed.Seconds() / d.TravelSeconds * (1 + 1e-9)
	if d.ValveTarget == api.ValvePositionOpen {
		distance = -distance
	}
	d.ClosedFraction = min(1, max(0, d.ClosedFraction+distance))
}
