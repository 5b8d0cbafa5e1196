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

// pastHub is a hub on its own clock, in the past. It uploads nothing, so its history stays in
// its queue as if it had been offline.
type pastHub struct {
	*hub.Hub
	config   hub.Config
	now      time.Time
	location *time.Location
}

// simulatePast returns the saved state of a hub that was installed as spec describes and has
// run until now.
func simulatePast(ctx context.Context, config hub.Config, spec HomeSpec, accounts []Account) (savedState []byte, err error) {
	present := config.Now()
	// Usage is generated up to restartedAt, and measured by the hub from then on.
	installedAt, restartedAt := present.Add(-time.Duration(spec.UsageDays)*day), present
	if spec.HasEvents {
		installedAt = present.Add(-time.Duration(max(spec.UsageDays, storyDayCount)) * day)
		restartedAt = present.Add(-storyDayCount * day)
	}
	past := &pastHub{config: config}
	past.config.Now = func() time.Time { return past.now }
	if past.location, err = time.LoadLocation(spec.Timezone); err != nil {
		return nil, err
	}
	if err := past.install(ctx, installedAt, spec); err != nil {
		return nil, err
	}
	past.Update(func(controller *controller.Controller, _ *hardware.Simulator) {
		controller.Queue.Usage = generateUsage(installedAt, restartedAt, past.location)
		controller.Meter.Minute = nil
	})
	if spec.HasEvents {
		if err := past.playStory(restartedAt, accounts); err != nil {
			return nil, err
		}
		past.now = present
	}
	if err := past.SetFlow(spec.Flow); err != nil {
		return nil, err
	}
	return past.SaveState()
}

func (p *pastHub) install(ctx context.Context, at time.Time, spec HomeSpec) error {
	if err := p.restart(at); err != nil {
		return err
	}
	if err := p.Sync(ctx); err != nil {
		return err
	}
	for index, device := range spec.Devices {
		if spec.UsageDays > 0 || spec.HasEvents {
			p.now = p.now.Add(time.Minute)
		}
		id, err := p.AddDevice(device.Type, device.Name)
		if err != nil {
			return err
		}
		if err := p.UpdateDevice(id, func(device *hardware.Device) { varyReadings(device, index) }); err != nil {
			return err
		}
	}
	p.Update(func(controller *controller.Controller, _ *hardware.Simulator) {
		controller.UpdateSettings(spec.Settings, nil)
	})
	return nil
}

// restart switches the hub on at a time, without simulating the time before it.
func (p *pastHub) restart(at time.Time) (err error) {
	if p.Hub != nil {
		if p.config.SavedState, err = p.SaveState(); err != nil {
			return err
		}
	}
	p.now = at
	p.Hub, err = hub.New(p.config)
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
