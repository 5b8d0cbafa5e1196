package systemtest

import (
	"testing"
	"time"

	"mainstay/dev/hub/hardware"
	"mainstay/internal/api"
)

func TestPairing_AddsTheDeviceAndItsEvent(t *testing.T) {
	s := startSystem(t)
	s.runCommand("start_pairing", api.CommandArgs{DeviceType: new(api.DeviceTypePumpController)})
	s.advance(100 * time.Second)
	s.PressPairingButton(api.DeviceTypePumpController)
	s.advance(0)
	expectEqual(s, "Pump controller", s.getServerState().ReportedState.Devices[len(s.deviceIDs)].Name)
	s.expectEvents("device_added")
}

func TestRemoval_KeepsTheNameOnPastEvents(t *testing.T) {
	s := startSystem(t)
	s.runCommand("rename_device", api.CommandArgs{DeviceID: &s.deviceIDs[detector], Name: new("Cellar")})
	s.setWet(detector, true)
	s.runCommand("remove_device", api.CommandArgs{DeviceID: &s.deviceIDs[detector]})
	expectEqual(s, len(s.deviceIDs)-1, len(s.getServerState().ReportedState.Devices))
	expectEqual(s, new("Cellar"), s.listEvents()[0].DeviceName)
}

func TestRemoval_OfTheLastValveClearsItsShutoffAlert(t *testing.T) {
	s := startSystem(t)
	s.applyFlow(15, 2*time.Minute)
	s.runCommand("remove_device", api.CommandArgs{DeviceID: &s.deviceIDs[valve]})
	expectEqual(s, nil, s.getServerState().ReportedState.Valve)
	s.expectAlerts()
}

func TestDevice_AnOfflineDetectorSendsOnePush(t *testing.T) {
	s := startSystem(t)
	s.updateDevice(detector, func(device *hardware.Device) { device.Status = api.DeviceStatusOffline })
	s.advance(30 * time.Minute)
	expectEqual(s, api.DeviceStatusOffline, s.getServerState().ReportedState.Devices[detector].Status)
	s.expectPushes("device_offline")
}

func TestDevice_AFilterWithoutBatteryOrSaltRaisesNoWarning(t *testing.T) {
	s := startSystem(t)
	s.advance(10 * time.Minute)
	device := s.getServerState().ReportedState.Devices[filter]
	expectEqual(s, []*int{nil, nil}, []*int{device.Battery, device.SaltPercent})
	s.expectAlerts()
}

func TestDevice_ABadReadingRaisesItsWarning(t *testing.T) {
	for expected, change := range map[api.EventType]func(*hardware.Device){
		"low_battery":  func(device *hardware.Device) { device.Battery = new(10) },
		"salt_low":     func(device *hardware.Device) { device.SaltPercent = new(10) },
		"freeze_risk":  func(device *hardware.Device) { device.TemperatureF = new(38.0) },
		"device_fault": func(device *hardware.Device) { device.Status = api.DeviceStatusFault },
	} {
		t.Run(string(expected), func(t *testing.T) {
			s := startSystem(t)
			s.updateDevice(softener, change)
			s.expectPushes(expected)
		})
	}
}
