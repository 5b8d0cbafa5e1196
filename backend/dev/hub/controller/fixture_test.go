package controller_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/hub/controller"
	"mainstay/dev/hub/flow"
	"mainstay/dev/hub/hardware"
	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

var (
	// A Monday.
	startTime         = time.Date(2026, 6, 1, 12, 0, 0, 0, time.UTC)
	ownerID, memberID = uuid.New(), uuid.New()
)

// fixture is a claimed controller on simulated hardware, with a valve, a detector and a softener.
type fixture struct {
	*controller.Controller
	t                         *testing.T
	hardware                  *hardware.Simulator
	now                       time.Time
	valve, detector, softener *hardware.Device
}

func newFixture(t *testing.T) *fixture {
	return newFixtureAt(t, startTime, "UTC")
}

func newFixtureAt(t *testing.T, now time.Time, timezone string) *fixture {
	simulator, err := hardware.New(&hardware.State{}, now)
	if err != nil {
		t.Fatal(err)
	}
	f := &fixture{Controller: controller.New(new(controller.NewState()), simulator), t: t, hardware: simulator, now: now}
	f.step()
	f.ApplyConfig(newConfig(timezone))
	f.valve = f.addDevice(api.DeviceTypeValve)
	f.detector = f.addDevice(api.DeviceTypeLeakDetector)
	f.softener = f.addDevice(api.DeviceTypeSoftener)
	f.Queue.Events = nil
	return f
}

func newConfig(timezone string) api.HubConfig {
	return api.HubConfig{ClaimID: new(uuid.New()), Timezone: timezone, Members: []api.HubMember{
		{UserID: ownerID, Role: api.RoleOwner},
		{UserID: memberID, Role: api.RoleMember},
	}}
}

func (f *fixture) step() {
	f.hardware.Step(f.now)
	f.Step(f.now)
}

func (f *fixture) advance(duration time.Duration) {
	f.step()
	for end := f.now.Add(duration); f.now.Before(end); f.step() {
		f.now = f.now.Add(controller.SampleInterval)
	}
}

func (f *fixture) addDevice(deviceType api.DeviceType) *hardware.Device {
	id := f.hardware.AddDevice(deviceType)
	f.AddDevice(id, deviceType, "", nil)
	f.step()
	return f.hardware.Devices[id]
}

// applyFlow sets the demand to gpm, where it stays, and advances the clock by duration.
func (f *fixture) applyFlow(gpm float64, duration time.Duration) {
	if err := f.hardware.SetFlow(flow.Config{Gpm: gpm}); err != nil {
		f.t.Fatal(err)
	}
	f.advance(duration)
}

// setWet changes the detector and waits for the valve's travel.
func (f *fixture) setWet(isWet bool) {
	f.detector.IsWet = isWet
	f.advance(5 * time.Second)
}

func (f *fixture) newCommand(kind api.CommandKind, args api.CommandArgs) api.HubCommand {
	return api.HubCommand{
		ID:        uuid.New(),
		Kind:      kind,
		Args:      args,
		CreatedBy: ownerID,
		ExpiresAt: f.GetWallTime().Add(30 * time.Second),
	}
}

// getOutcome returns the error code of a failed command, and otherwise its state.
func getOutcome(result api.Command) string {
	if result.ErrorCode != nil {
		return string(*result.ErrorCode)
	}
	return string(result.State)
}

func (f *fixture) expectOutcome(expected string, kind api.CommandKind, args api.CommandArgs) {
	f.t.Helper()
	servertest.ExpectEqual(f.t, expected, getOutcome(f.RunCommand(f.newCommand(kind, args))))
}

func (f *fixture) runCommand(kind api.CommandKind, args api.CommandArgs) {
	f.t.Helper()
	f.expectOutcome("acked", kind, args)
}

func (f *fixture) getOpenArgs() api.CommandArgs {
	return api.CommandArgs{CloseCount: new(f.Valve.CloseCount)}
}

func (f *fixture) expectPosition(expected api.ValvePosition) {
	f.t.Helper()
	servertest.ExpectEqual(f.t, expected, f.ReportState().Valve.Position)
}

func (f *fixture) expectEvents(expected ...api.EventType) {
	f.t.Helper()
	var actual []api.EventType
	for _, event := range f.Queue.Events {
		actual = append(actual, event.Type)
	}
	servertest.ExpectEqual(f.t, expected, actual)
}

func (f *fixture) listEvents(eventType api.EventType) (events []api.EventReport) {
	for _, event := range f.Queue.Events {
		if event.Type == eventType {
			events = append(events, event)
		}
	}
	return events
}
