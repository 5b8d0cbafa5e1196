package controller

import (
	"github.com/google/uuid"

	"mainstay/internal/api"
)

// Hardware is the driver of the flow meter and the device radio. No method may block.
type Hardware interface {
	ReadFlowGpm() float64
	ReadDevice(id uuid.UUID) Reading
	// MoveValve drives a valve toward target, open or closed. A repeat changes nothing.
	MoveValve(id uuid.UUID, target api.ValvePosition)
	// StartCycle starts the program of a treatment device and returns its steps.
	StartCycle(id uuid.UUID) []CycleStep
	StopCycle(id uuid.UUID)
	// PairDevice joins a device of deviceType whose pairing button was pressed, if there is one.
	PairDevice(deviceType api.DeviceType) (id uuid.UUID, ok bool)
	UnpairDevice(id uuid.UUID)
}

// Reading is what a device reports. For an offline device, only Status is set.
type Reading struct {
	// Status is `alarm` for a wet detector.
	Status          api.DeviceStatus
	Battery         *int
	Rssi            int
	Firmware        string
	TemperatureF    *float64
	SaltPercent     *int
	CapacityGallons *float64
	ValvePosition   api.ValvePosition
	CanCancelCycle  bool
	IsCycleRunning  bool
}

// CycleStep is one step of a treatment program.
type CycleStep struct {
	api.CycleStep
	ExpectedGpm float64
}
