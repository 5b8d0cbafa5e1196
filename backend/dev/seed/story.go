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

const storyDayCount = 14

// story plays two weeks of a household on a pastHub. A home without the device that a scene
// needs refuses the scene's commands, and so skips it.
type story struct {
	*pastHub
	start time.Time
	err   error
}

func (p *pastHub) playStory(start time.Time, accounts []Account) error {
	if err := p.restart(start); err != nil {
		return err
	}
	owner, member := accounts[0].User.ID, accounts[len(accounts)-1].User.ID
	s := &story{pastHub: p, start: start.In(p.location)}
	s.useHouseholdFlow()

	s.goTo(1, 20, 15)
	s.runCommand(owner, api.CommandKindUpdateSettings, api.CommandArgs{HardnessGrains: new(18)})
	s.startCycle(owner, api.DeviceTypeSoftener, api.StartModeTonight)

	s.goTo(4, 16, 5)
	s.runCommand(member, api.CommandKindPauseFlowLimits, api.CommandArgs{DurationMinutes: new(60)})
	s.drawWater(3.4, 25*time.Minute)

	s.goTo(6, 11, 30)
	s.startCycle(owner, api.DeviceTypeFilter, api.StartModeNow)

	s.goTo(8, 21, 40)
	s.startCycle(member, api.DeviceTypeSoftener, api.StartModeTonight)

	s.goTo(10, 19, 14)
	s.playLeak(owner)

	s.goTo(12, 13, 20)
	s.runCommand(member, api.CommandKindCloseValve, api.CommandArgs{})
	s.goTo(12, 14, 5)
	s.openValve(member)

	s.goTo(12, 22, 10)
	s.startCycle(owner, api.DeviceTypeSoftener, api.StartModeTonight)
	return s.err
}

// playLeak is a washing machine's fill, a burst hose, the shutoff and the repair.
func (s *story) playLeak(userID uuid.UUID) {
	detectorID := s.findDeviceID(api.DeviceTypeLeakDetector)
	if detectorID == nil || s.findDeviceID(api.DeviceTypeValve) == nil || !s.GetState().Settings.ProtectMode {
		return
	}
	s.drawWater(1.1, time.Minute)
	s.drawWater(0, 5*time.Minute)
	s.drawWater(2.4, 4*time.Minute)
	s.drawWater(0, 11*time.Minute)
	for _, gpm := range []float64{2.4, 2.5, 3.6, 4.3, 4.5, 4.4, 4.6} {
		s.drawWater(gpm, time.Minute)
	}
	s.err = errors.Join(s.err, s.SetWet(*detectorID, true))
	s.now = s.now.Add(35 * time.Minute)
	s.err = errors.Join(s.err, s.SetWet(*detectorID, false))
	s.now = s.now.Add(6 * time.Minute)
	s.openValve(userID)
}

// goTo moves the clock to a local time on a day of the story.
func (s *story) goTo(dayIndex, hour, minute int) {
	s.now = time.Date(s.start.Year(), s.start.Month(), s.start.Day()+dayIndex, hour, minute, 0, 0, s.location)
}

func (s *story) useHouseholdFlow() {
	config := flow.Config{Kind: flow.KindHousehold, Seed: householdSeed, Timezone: s.location.String()}
	s.err = errors.Join(s.err, s.SetFlow(config))
}

func (s *story) drawWater(gpm float64, duration time.Duration) {
	s.err = errors.Join(s.err, s.SetFlow(flow.Config{Gpm: gpm}))
	s.now = s.now.Add(duration)
	s.useHouseholdFlow()
}

func (s *story) startCycle(userID uuid.UUID, deviceType api.DeviceType, startMode api.StartMode) {
	s.runCommand(userID, api.CommandKindStartCycle, api.CommandArgs{DeviceID: s.findDeviceID(deviceType), StartMode: &startMode})
}

func (s *story) openValve(userID uuid.UUID) {
	if valve := s.GetState().Valve; valve != nil {
		s.runCommand(userID, api.CommandKindOpenValve, api.CommandArgs{CloseCount: valve.CloseCount})
	}
}

func (s *story) runCommand(userID uuid.UUID, kind api.CommandKind, args api.CommandArgs) {
	s.Update(func(controller *controller.Controller, _ *hardware.Simulator) {
		expiresAt := s.now.Add(protocol.CommandLifetime)
		controller.RunCommand(api.HubCommand{ID: uuid.New(), Kind: kind, Args: args, CreatedBy: userID, ExpiresAt: expiresAt})
	})
}

func (s *story) findDeviceID(deviceType api.DeviceType) *uuid.UUID {
	for _, device := range s.GetState().Devices {
		if device.Type == deviceType {
			return &device.ID
		}
	}
	return nil
}
