package seed

import (
	"context"
	"time"

	"mainstay/dev/hub"
	"mainstay/dev/hub/controller"
	"mainstay/dev/hub/flow"
	"mainstay/dev/hub/hardware"
	"mainstay/internal/api"
)

const (
	day           = 24 * time.Hour
	householdSeed = 1
)

// backdatedHub is a hub whose clock is behind the simulation's. It uploads nothing, so its
// history stays in its queue as if it had been offline.
type backdatedHub struct {
	*hub.Hub
	config   hub.Config
	now      time.Time
	location *time.Location
}

// simulateHistory returns the saved state of a hub that was installed as spec describes and has
// run until now.
func simulateHistory(
	ctx context.Context,
	config hub.Config,
	spec HomeSpec,
	accounts []Account,
) (savedState []byte, err error) {
	now := config.Now()
	// Usage is generated up to restartedAt, and measured by the hub from then on.
	installedAt, restartedAt := now.Add(-time.Duration(spec.UsageDays)*day), now
	if spec.HasEvents {
		installedAt = now.Add(-time.Duration(max(spec.UsageDays, scenarioDayCount)) * day)
		restartedAt = now.Add(-scenarioDayCount * day)
	}
	backdated := &backdatedHub{config: config}
	backdated.config.Now = func() time.Time { return backdated.now }
	if backdated.location, err = time.LoadLocation(spec.Timezone); err != nil {
		return nil, err
	}
	if err := backdated.install(ctx, installedAt, spec); err != nil {
		return nil, err
	}
	backdated.Update(func(controller *controller.Controller, _ *hardware.Simulator) {
		controller.Queue.Usage = generateUsage(installedAt, restartedAt, backdated.location)
		controller.Meter.Minute = nil
	})
	if spec.HasEvents {
		if err := backdated.runScenario(restartedAt, accounts); err != nil {
			return nil, err
		}
		backdated.now = now
	}
	if err := backdated.SetFlow(spec.Flow); err != nil {
		return nil, err
	}
	return backdated.SaveState()
}

func (h *backdatedHub) install(ctx context.Context, at time.Time, spec HomeSpec) error {
	if err := h.restart(at); err != nil {
		return err
	}
	if err := h.Sync(ctx); err != nil {
		return err
	}
	for index, device := range spec.Devices {
		if spec.UsageDays > 0 || spec.HasEvents {
			h.now = h.now.Add(time.Minute)
		}
		id, err := h.AddDevice(device.Type, device.Name)
		if err != nil {
			return err
		}
		if err := h.UpdateDevice(id, func(device *hardware.Device) { varyReadings(device, index) }); err != nil {
			return err
		}
	}
	h.Update(func(controller *controller.Controller, _ *hardware.Simulator) {
		controller.UpdateSettings(spec.Settings, nil)
	})
	return nil
}

// restart starts the hub at the time `at`, without simulating the interval before it.
func (h *backdatedHub) restart(at time.Time) (err error) {
	if h.Hub != nil {
		if h.config.SavedState, err = h.SaveState(); err != nil {
			return err
		}
	}
	h.now = at
	h.Hub, err = hub.New(h.config)
	return err
}

// varyReadings keeps the devices of a home from looking identical.
func varyReadings(device *hardware.Device, index int) {
	if device.Type == api.DeviceTypeLeakDetector {
		device.Battery = new(99 - index*11%45)
		device.Rssi = -52 - index*7%25
		device.TemperatureF = new(float64(62 + index*3%11))
	}
}

func generateUsage(start, end time.Time, location *time.Location) (minutes []api.UsageMinute) {
	getGpm := flow.NewHousehold(householdSeed, location)
	for start, end = start.Truncate(time.Minute), end.Truncate(time.Minute); start.Before(end); start = start.Add(time.Minute) {
		minute := api.UsageMinute{MinuteStart: start}
		for offset := time.Duration(0); offset < time.Minute; offset += controller.SampleInterval {
			gpm := getGpm(start.Add(offset))
			minute.Gallons += gpm * controller.SampleInterval.Minutes()
			minute.PeakGpm = max(minute.PeakGpm, gpm)
		}
		minutes = append(minutes, minute)
	}
	return minutes
}
