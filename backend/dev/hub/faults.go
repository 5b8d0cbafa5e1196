package hub

import (
	"time"

	"mainstay/dev/hub/controller"
	"mainstay/dev/hub/hardware"
)

// Faults are the failures of the hub itself. The zero value is a healthy hub.
type Faults struct {
	// IsUnplugged stops the controller and both network routes.
	IsUnplugged   bool `json:"unplugged"`
	IsInternetCut bool `json:"internetCut"`
	// RefusesLocal closes local connections at once, and HangsLocal never responds to them.
	RefusesLocal bool `json:"refusesLocal"`
	HangsLocal   bool `json:"hangsLocal"`
	// IgnoresCommands drops commands from both routes without a result.
	IgnoresCommands bool `json:"ignoresCommands"`
	// ClockFrozenAt replaces the time of every state and event.
	ClockFrozenAt *time.Time `json:"clockFrozenAt"`
}

// GetFaults returns the current faults.
func (h *Hub) GetFaults() Faults {
	defer h.lock()()
	return h.state.Faults
}

// SetFaults replaces the faults. A hub that is connected afterwards reports at once.
func (h *Hub) SetFaults(faults Faults) {
	h.Update(func(*controller.Controller, *hardware.Simulator) {
		h.state.Faults = faults
		h.uplink.retryAt = time.Time{}
		h.uplink.isInternetOk = h.uplink.isInternetOk && h.isConnected()
	})
}

func (h *Hub) isConnected() bool {
	return !h.state.Faults.IsUnplugged && !h.state.Faults.IsInternetCut
}

func (h *Hub) getClockReading() time.Time {
	if frozenAt := h.state.Faults.ClockFrozenAt; frozenAt != nil {
		return *frozenAt
	}
	return h.controller.GetWallTime()
}
