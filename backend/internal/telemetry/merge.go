package telemetry

import (
	"cmp"

	"mainstay/internal/api"
)

// MergeState returns previous, which may be nil, updated with what message reports.
func MergeState(previous *api.ReportedState, message *Message) *api.ReportedState {
	state := api.ReportedState{Devices: []api.Device{}, Cycles: []api.Cycle{}}
	assignIfPresent(&state, previous)
	state.TS = message.TS
	state.Sequence = cmp.Or(message.Sequence, state.Sequence)
	assignIfPresent(&state.FlowGpm, message.FlowGpm)
	state.FlowLimits = cmp.Or(message.FlowLimits, state.FlowLimits)
	state.Settings = mergeSettings(state.Settings, message.Settings)
	if message.HasValve {
		state.Valve = mergeValve(state.Valve, message.Valve)
	}
	shareProtectMode(&state, message)
	if message.HasPairing {
		state.Pairing = message.Pairing
	}
	if message.Cycles != nil {
		state.Cycles = mergeCycles(state.Cycles, message.Cycles)
	}
	mergeDevices(&state, message)
	return &state
}

func assignIfPresent[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}

func mergeValve(previous *api.Valve, report *ValveReport) *api.Valve {
	if report == nil {
		return nil
	}
	valve := report.Valve
	if previous != nil {
		valve.ProtectMode = previous.ProtectMode
		valve.CloseCount = cmp.Or(valve.CloseCount, previous.CloseCount)
		if valve.Position == previous.Position {
			valve.ChangedAt = cmp.Or(valve.ChangedAt, previous.ChangedAt)
		}
		// In any other position an absent closeReason means that the valve is opening.
		if valve.Position == api.ValvePositionClosed && valve.CloseReason == nil {
			valve.CloseReason, valve.CloseDeviceID = previous.CloseReason, previous.CloseDeviceID
		}
	}
	assignIfPresent(&valve.ProtectMode, report.ProtectMode)
	return &valve
}
