package hardware

import (
	"time"

	"mainstay/dev/hub/controller"
	"mainstay/internal/api"
)

const saltPercentPerCycle = 4

var stepsByDeviceType = map[api.DeviceType][]controller.CycleStep{
	api.DeviceTypeSoftener: {
		newStep("backwash", 10, 2.2),
		newStep("brine_draw", 50, 0.3),
		newStep("rapid_rinse", 10, 2.2),
		newStep("brine_refill", 8, 0.5),
	},
	api.DeviceTypeFilter: {
		newStep("backwash", 15, 6),
		newStep("rest", 5, 0),
		newStep("rinse", 7, 6),
	},
}

func newStep(name string, minutes int, gpm float64) controller.CycleStep {
	return controller.CycleStep{CycleStep: api.CycleStep{Name: name, DurationMinutes: minutes}, ExpectedGpm: gpm}
}

// runCycle ends a cycle that is over, and returns the flow of one that is not.
func (d *Device) runCycle(now time.Time) (gpm float64) {
	if d.CycleStartedAt == nil {
		return 0
	}
	step, isOver := controller.FindCycleStep(stepsByDeviceType[d.Type], now.Sub(*d.CycleStartedAt))
	if !isOver || d.IsStalled {
		return step.ExpectedGpm
	}
	d.CycleStartedAt = nil
	if d.SaltPercent != nil {
		d.SaltPercent = new(max(0, *d.SaltPercent-saltPercentPerCycle))
	}
	if d.CapacityGallons != nil {
		d.CapacityGallons = new(float64(fullCapacityGallons))
	}
	return 0
}

func (d *Device) treatWater(gallons float64) {
	if d.CapacityGallons != nil && gallons > 0 {
		d.CapacityGallons = new(max(0, *d.CapacityGallons-gallons))
	}
}
