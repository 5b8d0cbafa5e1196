package hub

import (
	"github.com/google/uuid"

	"mainstay/dev/hub/controller"
	"mainstay/dev/hub/flow"
	"mainstay/dev/hub/hardware"
	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

// Update calls change with exclusive access to the hub's parts, applies the hub's rules to the
// result and makes a report due.
func (h *Hub) Update(change func(*controller.Controller, *hardware.Simulator)) {
	defer h.lock()()
	change(h.controller, h.hardware)
	h.stepOnce(h.steppedAt)
	h.controller.IsReportDue = true
}

// AddDevice installs a device without pairing. An empty name selects a default.
func (h *Hub) AddDevice(deviceType api.DeviceType, name string) (id uuid.UUID, err error) {
	if !deviceType.Valid() {
		return id, protocol.NewFieldError("type", "has the unknown value %q", deviceType)
	}
	if name != "" {
		if name, err = protocol.NormalizeName("name", name); err != nil {
			return id, err
		}
	}
	h.Update(func(controller *controller.Controller, simulator *hardware.Simulator) {
		if !controller.HasDeviceCapacity() {
			err = protocol.NewFieldError("devices", "must have at most %d entries", protocol.MaxDevices)
			return
		}
		id = simulator.AddDevice(deviceType)
		controller.AddDevice(id, deviceType, name, nil)
	})
	return id, err
}

// UpdateDevice calls change on the simulated device with id. To set a reading, replace its pointer.
func (h *Hub) UpdateDevice(id uuid.UUID, change func(*hardware.Device)) (err error) {
	h.Update(func(_ *controller.Controller, simulator *hardware.Simulator) {
		if device, exists := simulator.Devices[id]; exists {
			change(device)
		} else {
			err = protocol.NewError(api.ErrorCodeNotFound, "device does not exist: device_id=%s", id)
		}
	})
	return err
}

// SetWet wets or dries a leak detector.
func (h *Hub) SetWet(id uuid.UUID, isWet bool) error {
	return h.UpdateDevice(id, func(device *hardware.Device) { device.IsWet = isWet })
}

// SetFlow replaces the home's demand.
func (h *Hub) SetFlow(config flow.Config) (err error) {
	h.Update(func(_ *controller.Controller, simulator *hardware.Simulator) { err = simulator.SetFlow(config) })
	return err
}

// GetHardware returns a copy of the flow source and of the simulated devices, in pairing order.
func (h *Hub) GetHardware() (flow.Config, []hardware.Device) {
	defer h.lock()()
	devices := make([]hardware.Device, len(h.controller.Devices))
	for index, device := range h.controller.Devices {
		devices[index] = *h.hardware.Devices[device.ID]
	}
	return h.hardware.Flow, devices
}

// PressPairingButton presses the button of a new device of deviceType.
func (h *Hub) PressPairingButton(deviceType api.DeviceType) {
	h.Update(func(_ *controller.Controller, simulator *hardware.Simulator) {
		simulator.PressPairingButton(deviceType)
	})
}

// PressResetButton ends the claim, and tells the server when it can.
func (h *Hub) PressResetButton() {
	h.Update(func(controller *controller.Controller, _ *hardware.Simulator) {
		controller.Release()
		h.uplink.isReleaseDue = controller.ReleasedClaimID != nil
	})
}

// SetLocalAddress sets the `host:port` that the hub reports as its own.
func (h *Hub) SetLocalAddress(address string) {
	h.Update(func(*controller.Controller, *hardware.Simulator) { h.localAddress = &address })
}

// GetTimezone returns the zone that the server last sent.
func (h *Hub) GetTimezone() string {
	defer h.lock()()
	return h.controller.Config.Timezone
}
