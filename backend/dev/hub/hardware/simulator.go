// Package hardware simulates the plumbing and the devices behind controller.Hardware.
package hardware

import (
	"time"

	"github.com/google/uuid"

	"mainstay/dev/hub/controller"
	"mainstay/dev/hub/flow"
	"mainstay/internal/api"
)

// advertisingDuration is the time for which a new device can be paired after its button is pressed.
const advertisingDuration = time.Minute

// State is everything that survives a restart.
type State struct {
	Flow    flow.Config
	Devices map[uuid.UUID]*Device
}

// Simulator implements controller.Hardware. Its valves are in series. It is not safe for
// concurrent use.
type Simulator struct {
	*State

	source           flow.Source
	now              time.Time
	flowGpm          float64
	advertisingUntil map[api.DeviceType]time.Time
}

// New returns a simulator that changes state in place, starting at now.
func New(state *State, now time.Time) (*Simulator, error) {
	if state.Devices == nil {
		state.Devices = map[uuid.UUID]*Device{}
	}
	s := &Simulator{State: state, now: now, advertisingUntil: map[api.DeviceType]time.Time{}}
	return s, s.SetFlow(state.Flow)
}

// SetFlow replaces the home's demand.
func (s *Simulator) SetFlow(config flow.Config) error {
	source, err := flow.NewSource(config)
	if err != nil {
		return err
	}
	s.Flow, s.source = config, source
	return nil
}

// AddDevice installs a new device of deviceType.
func (s *Simulator) AddDevice(deviceType api.DeviceType) uuid.UUID {
	device := NewDevice(deviceType)
	s.Devices[device.ID] = device
	return device.ID
}

// PressPairingButton makes a new device of deviceType available to PairDevice.
func (s *Simulator) PressPairingButton(deviceType api.DeviceType) {
	s.advertisingUntil[deviceType] = s.now.Add(advertisingDuration)
}

// Step moves motors, cycles and water forward to now.
func (s *Simulator) Step(now time.Time) {
	elapsed := now.Sub(s.now)
	s.now = now
	demandGpm, cycleGpm, isShutOff := s.source(now), 0.0, false
	for _, device := range s.Devices {
		device.treatWater(min(demandGpm, s.flowGpm) * elapsed.Minutes())
		device.advanceMotor(elapsed)
		cycleGpm += device.runCycle(now)
		isShutOff = isShutOff || device.getValvePosition() == api.ValvePositionClosed
	}
	s.flowGpm = demandGpm + cycleGpm
	if isShutOff {
		s.flowGpm = 0
	}
}

func (s *Simulator) ReadFlowGpm() float64 {
	return s.flowGpm
}

func (s *Simulator) ReadDevice(id uuid.UUID) controller.Reading {
	return s.Devices[id].getReading()
}

func (s *Simulator) MoveValve(id uuid.UUID, target api.ValvePosition) {
	if device := s.Devices[id]; device.Status != api.DeviceStatusOffline {
		device.ValveTarget = target
	}
}

func (s *Simulator) StartCycle(id uuid.UUID) []controller.CycleStep {
	device := s.Devices[id]
	device.CycleStartedAt = new(s.now)
	return stepsByDeviceType[device.Type]
}

func (s *Simulator) StopCycle(id uuid.UUID) {
	s.Devices[id].CycleStartedAt = nil
}

func (s *Simulator) PairDevice(deviceType api.DeviceType) (uuid.UUID, bool) {
	if !s.now.Before(s.advertisingUntil[deviceType]) {
		return uuid.Nil, false
	}
	delete(s.advertisingUntil, deviceType)
	return s.AddDevice(deviceType), true
}

func (s *Simulator) UnpairDevice(id uuid.UUID) {
	delete(s.Devices, id)
}
