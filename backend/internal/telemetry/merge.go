package telemetry

import (
	"cmp"
	"slices"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

// MergeState returns previous, which may be nil, updated with what message reports.
func MergeState(previous *api.ReportedState, message *Message) *api.ReportedState {
	state := api.ReportedState{Devices: []api.Device{}, Cycles: []api.Cycle{}}
	assignIfPresent(&state, previous)
	state.TS, state.Sequence = message.TS, message.Sequence
	assignIfPresent(&state.FlowGpm, message.FlowGpm)
	state.FlowLimits = cmp.Or(message.FlowLimits, state.FlowLimits)
	state.Settings = mergeSettings(state.Settings, message.Settings)
	if message.HasValve {
		state.Valve = mergeValve(state.Valve, message.Valve)
	}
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

// mergeSettings returns nil until the hub has reported valid values for all limits.
func mergeSettings(previous *api.Settings, update *api.SettingsUpdate) *api.Settings {
	if update == nil {
		return previous
	}
	settings := api.Settings{IrrigationSchedule: api.IrrigationSchedule{}}
	assignIfPresent(&settings, previous)
	assignIfPresent(&settings.ProtectMode, update.ProtectMode)
	assignIfPresent(&settings.AwayMode, update.AwayMode)
	assignIfPresent(&settings.MaxFlowGpm, update.MaxFlowGpm)
	assignIfPresent(&settings.MaxDurationMin, update.MaxDurationMin)
	assignIfPresent(&settings.NightlyCycleTime, update.NightlyCycleTime)
	assignIfPresent(&settings.HardnessGrains, update.HardnessGrains)
	assignIfPresent(&settings.IrrigationSchedule, update.IrrigationSchedule)
	if protocol.ValidateSettings(settings) != nil {
		return previous
	}
	return &settings
}

// mergeCycles keeps a failed cycle failed, whatever the hub reports about it later.
func mergeCycles(previous, reports []api.Cycle) []api.Cycle {
	cycles := slices.Clone(reports)
	for _, known := range previous {
		index := slices.IndexFunc(cycles, func(cycle api.Cycle) bool { return cycle.ID == known.ID })
		if index >= 0 && known.State == api.CycleStateFailed {
			cycles[index] = known
		}
	}
	return cycles
}
