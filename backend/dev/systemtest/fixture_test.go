package systemtest

import (
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp/cmpopts"
	"github.com/google/uuid"

	"mainstay/dev/hub/flow"
	"mainstay/dev/hub/hardware"
	"mainstay/dev/seed"
	"mainstay/dev/servertest"
	"mainstay/dev/simulation"
	"mainstay/internal/db/dbtest"
)

// The indexes of the devices of every test home.
const (
	valve = iota
	detector
	secondDetector
	softener
	filter
)

const valveTravelDuration = 5 * time.Second

var defaultStartTime = time.Date(2026, 6, 1, 12, 0, 0, 0, time.UTC)

// system is a server with one home, whose owner and member each have a phone.
type system struct {
	seed.Home
	t         *testing.T
	simulator *simulation.Simulation
	deviceIDs []uuid.UUID
}

func startSystem(t *testing.T) *system {
	return startSystemAt(t, defaultStartTime, seed.HomeSpec{Timezone: "UTC"})
}

// startSystemAt adds the accounts, devices and remote access to spec.
func startSystemAt(t *testing.T, startTime time.Time, spec seed.HomeSpec) *system {
	t.Parallel()
	simulator, err := simulation.Start(t.Context(), simulation.Options{
		DatabaseURL:       dbtest.CreateDatabase(t),
		SnapshotDirectory: t.TempDir(),
		ListenAddress:     "127.0.0.1:0",
		Clock:             simulation.NewStoppedClock(startTime),
		Logger:            slog.New(slog.NewTextHandler(failingWriter{t}, &slog.HandlerOptions{Level: slog.LevelWarn})),
	})
	s := &system{t: t, simulator: simulator}
	s.requireNoError(err)
	t.Cleanup(simulator.Close)

	spec.Owner, spec.Members, spec.RemoteEnabled = seed.OwnerEmail, []string{seed.MemberEmail}, true
	spec.Devices = []seed.DeviceSpec{
		{Type: "valve"},
		{Type: "leak_detector"},
		{Type: "leak_detector"},
		{Type: "softener"},
		{Type: "filter"},
	}
	s.Home, err = seed.CreateHome(t.Context(), simulator, spec)
	s.requireNoError(err)
	s.requireNoError(s.RegisterPushTokens(t.Context()))
	for _, device := range s.GetState().Devices {
		s.deviceIDs = append(s.deviceIDs, device.ID)
	}
	return s
}

// failingWriter fails the test when the server logs a warning, such as for a dropped element.
type failingWriter struct{ t *testing.T }

func (w failingWriter) Write(line []byte) (int, error) {
	w.t.Errorf("server log: %s", line)
	return len(line), nil
}

func (s *system) requireNoError(err error) {
	s.t.Helper()
	if err != nil {
		s.t.Fatal(err)
	}
}

// advance delivers what is due, also if duration is 0.
func (s *system) advance(duration time.Duration) {
	s.t.Helper()
	s.requireNoError(s.simulator.Advance(s.t.Context(), duration))
}

// applyFlow sets the demand to gpm, where it stays, and advances the clock by duration.
func (s *system) applyFlow(gpm float64, duration time.Duration) {
	s.t.Helper()
	s.requireNoError(s.SetFlow(flow.Config{Gpm: gpm}))
	s.advance(duration)
}

// setWet changes a detector and waits for the valve's travel.
func (s *system) setWet(deviceIndex int, isWet bool) {
	s.t.Helper()
	s.requireNoError(s.SetWet(s.deviceIDs[deviceIndex], isWet))
	s.advance(valveTravelDuration)
}

func (s *system) updateDevice(deviceIndex int, change func(*hardware.Device)) {
	s.t.Helper()
	s.requireNoError(s.UpdateDevice(s.deviceIDs[deviceIndex], change))
	s.advance(0)
}

func (s *system) restartHub(savedState []byte) {
	s.t.Helper()
	var err error
	s.Hub, err = s.simulator.StartHub(s.ProvisionedHub, savedState)
	s.requireNoError(err)
}

func (s *system) callAsOwner(method, path string, body, result any) {
	s.t.Helper()
	s.requireNoError(s.Accounts[0].Client.Call(s.t.Context(), method, path, body, result))
}

func getResource[T any](s *system, resource string) (result T) {
	s.t.Helper()
	s.callAsOwner(http.MethodGet, s.GetPath(resource), nil, &result)
	return result
}

func expectEqual[T any](s *system, expected, actual T) {
	s.t.Helper()
	servertest.ExpectEqual(s.t, expected, actual, cmpopts.EquateEmpty(), cmpopts.EquateApprox(0, 1e-6))
}
