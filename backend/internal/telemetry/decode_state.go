package telemetry

import (
	"cmp"
	"encoding/json"
	"math"
	"net"
	"net/url"
	"strconv"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

func (d *decoder) decodeValve(raw json.RawMessage) *ValveReport {
	valve := decodeObject[ValveReport](d, "valve", raw)
	if valve == nil || filterEnum(d, "valve.position", &valve.Position) == nil {
		return nil
	}
	valve.CloseCount = filterRange(d, "valve.closeCount", valve.CloseCount, 0, math.MaxInt)
	valve.CloseReason = filterEnum(d, "valve.closeReason", valve.CloseReason)
	valve.ChangedAt = d.filterTime("valve.changedAt", valve.ChangedAt)
	return valve
}

// decodeDevice leaves an invalid status empty: the device is still listed, so it is not offline.
func (d *decoder) decodeDevice(raw json.RawMessage) *DeviceReport {
	entry := decodeObject[struct {
		api.DeviceReport
		Battery nullableInt `json:"battery"`
	}](d, "devices", raw)
	if entry == nil || entry.ID == uuid.Nil {
		d.recordDrop("devices", "id is required")
		return nil
	}
	device := &DeviceReport{DeviceReport: entry.DeviceReport, IsBatteryNull: entry.Battery.isNull}
	device.Status = filterOptionalEnum(d, "devices.status", device.Status)
	device.Type = filterEnum(d, "devices.type", device.Type)
	device.Name = normalizeText(device.Name)
	device.Firmware = normalizeText(device.Firmware)
	device.Battery = filterRange(d, "devices.battery", entry.Battery.value, 0, 100)
	device.Rssi = filterRange(d, "devices.rssi", device.Rssi, -130, 0)
	device.TemperatureF = filterRange(d, "devices.temperatureF", device.TemperatureF, -60, 200)
	device.SaltPercent = filterRange(d, "devices.saltPercent", device.SaltPercent, 0, 100)
	device.CapacityGallons = filterRange(d, "devices.capacityGallons", device.CapacityGallons, 0, math.MaxFloat64)
	device.AddedAt = d.filterTime("devices.addedAt", device.AddedAt)
	device.LastCycleAt = d.filterTime("devices.lastCycleAt", device.LastCycleAt)
	device.AlarmIgnoredUntil = d.filterTime("devices.alarmIgnoredUntil", device.AlarmIgnoredUntil)
	return device
}

func (d *decoder) decodeCycle(raw json.RawMessage) *api.Cycle {
	cycle := decodeObject[api.Cycle](d, "cycles", raw)
	if cycle == nil || cycle.ID == uuid.Nil {
		d.recordDrop("cycles", "id is required")
		return nil
	}
	cycle.Kind = filterOptionalEnum(d, "cycles.kind", cycle.Kind)
	cycle.State = filterOptionalEnum(d, "cycles.state", cycle.State)
	cycle.Step = normalizeText(cycle.Step)
	cycle.Steps = cycle.Steps[:min(len(cycle.Steps), protocol.MaxCycleSteps)]
	for index, step := range cycle.Steps {
		cycle.Steps[index].Name = *cmp.Or(normalizeText(&step.Name), new(""))
	}
	cycle.FailureReason = filterEnum(d, "cycles.failureReason", cycle.FailureReason)
	cycle.ScheduledFor = d.filterTime("cycles.scheduledFor", cycle.ScheduledFor)
	cycle.StartedAt = d.filterTime("cycles.startedAt", cycle.StartedAt)
	cycle.EstEndAt = d.filterTime("cycles.estEndAt", cycle.EstEndAt)
	cycle.EndedAt = d.filterTime("cycles.endedAt", cycle.EndedAt)
	return cycle
}

func (d *decoder) decodePairing(raw json.RawMessage) *api.Pairing {
	pairing := decodeObject[api.Pairing](d, "pairing", raw)
	if pairing == nil {
		return nil
	}
	expiresAt := d.filterTime("pairing.expiresAt", &pairing.ExpiresAt)
	if expiresAt == nil || !pairing.DeviceType.Valid() || !pairing.State.Valid() {
		d.recordDrop("pairing", "deviceType, state and expiresAt are required")
		return nil
	}
	pairing.ExpiresAt = *expiresAt
	return pairing
}

func (d *decoder) decodeFlowLimits(raw json.RawMessage) *api.FlowLimits {
	limits := decodeObject[api.FlowLimits](d, "flowLimits", raw)
	if limits == nil {
		return nil
	}
	return &api.FlowLimits{
		PausedUntil:        d.filterTime("flowLimits.pausedUntil", limits.PausedUntil),
		IrrigationUntil:    d.filterTime("flowLimits.irrigationUntil", limits.IrrigationUntil),
		FlowTimerStartedAt: d.filterTime("flowLimits.flowTimerStartedAt", limits.FlowTimerStartedAt),
	}
}

// filterLocalAddress returns `host:port`. The app builds a URL from it, so nothing else may pass.
func (d *decoder) filterLocalAddress(address *string) *string {
	address = normalizeText(address)
	if address == nil {
		return nil
	}
	parsed, err := url.Parse("http://" + *address)
	if err != nil || parsed.Host != *address || parsed.Hostname() == "" {
		d.recordDrop("localAddress", "must be host:port, got %q", *address)
		return nil
	}
	if parsed.Port() == "" {
		return new(net.JoinHostPort(parsed.Hostname(), strconv.Itoa(protocol.LocalPort)))
	}
	return address
}
