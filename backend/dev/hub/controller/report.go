package controller

import (
	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

// ReportState returns the current state under a new sequence. The caller sets InternetOk.
func (c *Controller) ReportState() api.ReportedState {
	// The time keeps the sequence rising after a restart from an outdated State.
	c.Sequence = max(c.Sequence+1, c.now.UnixMilli())
	state := api.ReportedState{
		Sequence: new(c.Sequence),
		TS:       c.GetWallTime(),
		FlowGpm:  c.Meter.FlowGpm,
		Valve:    c.reportValve(),
		Devices:  make([]api.Device, 0, len(c.Devices)),
		Cycles:   []api.Cycle{},
		Settings: new(c.Settings),
		FlowLimits: &api.FlowLimits{
			PausedUntil:        c.toOptionalWallTime(c.FlowRules.PausedUntil),
			IrrigationUntil:    c.getIrrigationEnd(),
			FlowTimerStartedAt: c.toOptionalWallTime(c.FlowRules.TimerStartedAt),
		},
	}
	for _, device := range c.Devices {
		state.Devices = append(state.Devices, c.reportDevice(device))
		if device.Cycle != nil {
			state.Cycles = append(state.Cycles, device.Cycle.Report)
		}
	}
	if c.Pairing != nil {
		state.Pairing = new(c.Pairing.Report)
	}
	return state
}

// BuildTelemetry returns the state with as much of the queue as one message holds. The caller
// sets the hub's id, firmware and address.
func (c *Controller) BuildTelemetry() api.Telemetry {
	state := c.ReportState()
	devices := make([]api.DeviceReport, len(state.Devices))
	for index, device := range state.Devices {
		devices[index] = toDeviceReport(device)
	}
	return api.Telemetry{
		TS:         state.TS,
		Sequence:   state.Sequence,
		ClaimID:    c.Config.ClaimID,
		FlowGpm:    &state.FlowGpm,
		Valve:      state.Valve,
		Devices:    &devices,
		Cycles:     &state.Cycles,
		Settings:   state.Settings,
		Pairing:    state.Pairing,
		FlowLimits: state.FlowLimits,
		Usage:      new(copyFirst(c.Queue.Usage, protocol.MaxUsageMinutes)),
		Events:     copyFirst(c.Queue.Events, protocol.MaxEventsPerMessage),
		Commands:   copyFirst(c.Queue.Results, protocol.MaxResultsPerMessage),
	}
}

func (c *Controller) reportValve() *api.Valve {
	if c.findValve() == nil {
		return nil
	}
	return &api.Valve{
		Position:      c.Valve.Position,
		ProtectMode:   c.Settings.ProtectMode,
		CloseCount:    new(c.Valve.CloseCount),
		CloseReason:   c.Valve.CloseReason,
		CloseDeviceID: c.Valve.CloseDeviceID,
		ChangedAt:     c.Valve.ChangedAt,
	}
}

func (c *Controller) reportDevice(device *Device) api.Device {
	reading := device.Reading
	report := api.Device{
		ID:                device.ID,
		Type:              device.Type,
		Name:              device.Name,
		AddedAt:           new(device.AddedAt),
		Status:            reading.Status,
		Battery:           reading.Battery,
		Rssi:              &reading.Rssi,
		Firmware:          &reading.Firmware,
		TemperatureF:      reading.TemperatureF,
		SaltPercent:       reading.SaltPercent,
		CapacityGallons:   reading.CapacityGallons,
		LastCycleAt:       device.LastCycleAt,
		AlarmIgnoredUntil: c.toOptionalWallTime(device.AlarmIgnoredUntil),
	}
	if _, isTreatmentDevice := cycleKindByDeviceType[device.Type]; isTreatmentDevice {
		report.CanCancelCycle = &reading.CanCancelCycle
	}
	if reading.Status == api.DeviceStatusOk && c.Valve.Position == api.ValvePositionFault && c.isValveOffTarget(device) {
		report.Status = api.DeviceStatusFault
	}
	return report
}

func toDeviceReport(device api.Device) api.DeviceReport {
	return api.DeviceReport{
		ID:                device.ID,
		Type:              &device.Type,
		Name:              &device.Name,
		AddedAt:           device.AddedAt,
		Status:            device.Status,
		Battery:           device.Battery,
		Rssi:              device.Rssi,
		Firmware:          device.Firmware,
		TemperatureF:      device.TemperatureF,
		SaltPercent:       device.SaltPercent,
		CapacityGallons:   device.CapacityGallons,
		LastCycleAt:       device.LastCycleAt,
		AlarmIgnoredUntil: device.AlarmIgnoredUntil,
		CanCancelCycle:    device.CanCancelCycle,
	}
}

// copyFirst never returns nil, so that an empty list is encoded as [].
func copyFirst[T any](entries []T, maxCount int) []T {
	return append([]T{}, entries[:min(len(entries), maxCount)]...)
}
