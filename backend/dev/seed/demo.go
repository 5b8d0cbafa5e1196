package seed

import (
	"context"

	"mainstay/dev/hub/flow"
	"mainstay/dev/simulation"
	"mainstay/internal/api"
)

// CreateDemo creates the dev server's data: one home with history and one unclaimed hub.
func CreateDemo(ctx context.Context, simulator *simulation.Simulation) error {
	_, err := CreateHome(ctx, simulator, HomeSpec{
		Owner:         OwnerEmail,
		Members:       []string{MemberEmail},
		RemoteEnabled: true,
		Devices: []DeviceSpec{
			{api.DeviceTypeValve, "Main valve"},
			{api.DeviceTypeLeakDetector, "Laundry room"},
			{api.DeviceTypeLeakDetector, "Kitchen sink"},
			{api.DeviceTypeLeakDetector, "Water heater"},
			{api.DeviceTypeSoftener, "Water softener"},
			{api.DeviceTypeFilter, "Whole-house filter"},
		},
		Flow:      flow.Config{Kind: flow.KindHousehold, Seed: householdSeed},
		UsageDays: maxUsageDays,
		HasEvents: true,
	})
	if err != nil {
		return err
	}
	_, err = CreateHome(ctx, simulator, HomeSpec{})
	return err
}
