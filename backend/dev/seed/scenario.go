package seed

import (
	"errors"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/hub/controller"
	"mainstay/dev/hub/flow"
	"mainstay/dev/hub/hardware"
	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

const scenarioDayCount = 14

// scenario runs scenarioDayCount days of commands and one leak on a backdatedHub. The hub
// refuses a command for a device type that it lacks, which skips that step.
type scenario struct {
	*backdatedHub
	start time.Time
	err   error
}

func (h *backdatedHub) runScenario(start time.Time, accounts []Account) error {
	if err := h.restart(start); err != nil {
		return err
	}
	owner, member := accounts[0].User.ID, accounts[len(accounts)-1].User.ID
	s := &scenario{backdatedHub: h, start: start.In(h.location)}
	s.useHouseholdFlow()

	s.setClock(1, 20, 15)
	s.runCommand(owner, api.CommandKindUpdateSettings, api.CommandArgs{HardnessGrains: new(18)})
	s.startCycle(owner, api.DeviceTypeSoftener, api.StartModeTonight)

	s.setClock(4, 16, 5)
	s.runCommand(member, api.CommandKindPauseFlowLimits, api.CommandArgs{DurationMinutes: new(60)})
	s.applyFlow(3.4, 25*time.Minute)
	s.useHouseholdFlow()

	s.setClock(6, 11, 30)
	s.startCycle(owner, api.DeviceTypeFilter, api.StartModeNow)

	s.setClock(8, 21, 40)
	s.startCycle(member, api.DeviceTypeSoftener, api.StartModeTonight)

	s.setClock(10, 19, 14)
	s.simulateLeak(owner)

	s.setClock(12, 13, 20)
	s.runCommand(member, api.CommandKindCloseValve, api.CommandArgs{})
	s.setClock(12, 14, 5)
	s.openValve(member)

	s.setClock(12, 22, 10)
	s.startCycle(owner, api.DeviceTypeSoftener, api.StartModeTonight)
	return s.err
}

// simulateLeak runs normal flow, a rising leak flow, the shutoff and the reopening by userID.
func (s *scenario) simulateLeak(userID uuid.UUID) {
	detectorID := s.findDeviceID(api.DeviceTypeLeakDetector)
	if detectorID == nil || s.findDeviceID(api.DeviceTypeValve) == nil || !s.GetState().Settings.ProtectMode {
		return
	}
	s.applyFlow(1.1, time.Minute)
	s.applyFlow(0, 5*time.Minute)
	s.applyFlow(2.4, 4*time.Minute)
	s.applyFlow(0, 11*time.Minute)
	for _, gpm := range []float64{2.4, 2.5, 3.6, 4.3, 4.5, 4.4, 4.6} {
		s.applyFlow(gpm, time.Minute)
	}
	s.err = errors.Join(s.err, s.SetWet(*detectorID, true))
	s.useHouseholdFlow()
	s.now = s.now.Add(35 * time.Minute)
	s.err = errors.Join(s.err, s.SetWet(*detectorID, false))
	s.now = s.now.Add(6 * time.Minute)
	s.openValve(userID)
}

// setClock sets the clock to the local hour and minute of the day at dayIndex.
func (s *scenario) setClock(dayIndex, hour, minute int) {
	s.now = time.Date(s.start.Year(), s.start.Month(), s.start.Day()+dayIndex, hour, minute, 0, 0, s.location)
}

func (s *scenario) useHouseholdFlow() {
	config := flow.Config{Kind: flow.KindHousehold, Seed: householdSeed, Timezone: s.location.String()}
	s.err = errors.Join(s.err, s.SetFlow(config))
}

// applyFlow sets a fixed rate, which stays in effect, and advances the clock by duration.
func (s *scenario) applyFlow(gpm float64, duration time.Duration) {
	s.err = errors.Join(s.err, s.SetFlow(flow.Config{Gpm: gpm}))
	s.now = s.now.Add(duration)
}

func (s *scenario) startCycle(userID uuid.UUID, deviceType api.DeviceType, startMode api.StartMode) {
	s.runCommand(
		userID,
		api.CommandKindStartCycle,
		api.CommandArgs{DeviceID: s.findDeviceID(deviceType), StartMode: &startMode},
	)
}

func (s *scenario) openValve(userID uuid.UUID) {
	if valve := s.GetState().Valve; valve != nil {
		s.runCommand(userID, api.CommandKindOpenValve, api.CommandArgs{CloseCount: valve.CloseCount})
	}
}

func (s *scenario) runCommand(userID uuid.UUID, kind api.CommandKind, args api.CommandArgs) {
	s.Update(func(controller *controller.Controller, _ *hardware.Simulator) {
		expiresAt := s.now.Add(protocol.CommandLifetime)
		controller.RunCommand(api.HubCommand{ID: uuid.New(), Kind: kind, Args: args, CreatedBy: userID, ExpiresAt: expiresAt})
	})
}

func (s *scenario) findDeviceID(deviceType api.DeviceType) *uuid.UUID {
	for _, device := range s.GetState().Devices {
		if device.Type == deviceType {
			return &device.ID
		}
	}
	return nil
}
