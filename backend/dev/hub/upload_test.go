package hub_test

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/hub"
	"mainstay/dev/hub/controller"
	"mainstay/dev/hub/hardware"
	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func countReports(f *fixture, duration time.Duration) (reportCount int) {
	for range duration / controller.SampleInterval {
		f.advance(controller.SampleInterval)
		reportCount += len(f.upload())
	}
	return reportCount
}

func TestUpload_ReportsEveryMinute(t *testing.T) {
	servertest.ExpectEqual(t, 10, countReports(newFixture(t), 10*time.Minute))
}

func TestUpload_ReportsEvery5SecondsForTheRequestedTime(t *testing.T) {
	f := newFixture(t)
	f.response.HighRateTelemetrySeconds = 31
	f.requireNoError(f.Sync(t.Context()))
	servertest.ExpectEqual(t, 6, countReports(f, time.Minute))
}

func TestUpload_SplitsABacklogIntoMessagesOf1440Minutes(t *testing.T) {
	f := newFixture(t)
	f.advance(50 * time.Hour)
	var actual []int
	for _, telemetry := range f.upload() {
		actual = append(actual, len(*telemetry.Usage))
	}
	servertest.ExpectEqual(t, []int{1440, 1440, 120}, actual)
}

func TestUpload_KeepsAnEventThroughAFailureAndARestart(t *testing.T) {
	f := newFixture(t)
	f.intercept = func(w http.ResponseWriter, _ *http.Request) bool {
		w.WriteHeader(http.StatusServiceUnavailable)
		return true
	}
	f.requireNoError(f.SetWet(f.detectorID, true))
	if _, err := f.Upload(t.Context()); err == nil {
		t.Fatal("actual no error, expected status 503")
	}
	savedState, err := f.SaveState()
	f.requireNoError(err)
	f.restart(savedState)
	f.intercept = nil
	servertest.ExpectEqual(t, api.EventTypeLeakDetected, f.upload()[0].Events[0].Type)
}

func TestUpload_SetsTheClockOnlyFromAFastResponse(t *testing.T) {
	for latency, expected := range map[time.Duration]time.Duration{time.Second: 0, 3 * time.Second: time.Hour} {
		f := newFixture(t)
		f.Update(func(controller *controller.Controller, _ *hardware.Simulator) { controller.ClockOffset = time.Hour })
		f.intercept = func(http.ResponseWriter, *http.Request) bool {
			f.advance(latency)
			return false
		}
		f.upload()
		servertest.ExpectEqual(t, expected, f.GetInfo().HubTime.Sub(f.getNow()))
	}
}

func TestSequence_RisesAfterARestartFromAnOutdatedState(t *testing.T) {
	f := newFixture(t)
	savedState, err := f.SaveState()
	f.requireNoError(err)
	f.advance(time.Second)
	previous := *f.GetState().Sequence
	f.advance(time.Second)
	f.restart(savedState)
	if actual := *f.GetState().Sequence; actual <= previous {
		t.Errorf("actual sequence %d, expected more than %d", actual, previous)
	}
}

func TestHub_DoesNotProtectWhileUnplugged(t *testing.T) {
	f := newFixture(t)
	f.SetFaults(hub.Faults{IsUnplugged: true})
	f.requireNoError(f.SetWet(f.detectorID, true))
	f.advance(time.Minute)
	servertest.ExpectEqual(t, api.ValvePositionOpen, f.GetState().Valve.Position)
}

func runHub(t *testing.T, f *fixture) {
	ctx, cancel := context.WithCancel(t.Context())
	var group sync.WaitGroup
	group.Go(func() { f.Run(ctx) })
	t.Cleanup(func() {
		cancel()
		group.Wait()
	})
}

func TestRun_ProtectsAndServesLocallyWhileTheServerHangs(t *testing.T) {
	f := newFixture(t)
	hangingPaths := make(chan string, 100)
	f.intercept = func(_ http.ResponseWriter, r *http.Request) bool {
		hangingPaths <- r.URL.Path
		<-t.Context().Done()
		return true
	}
	f.advance(time.Minute)
	runHub(t, f)
	<-hangingPaths
	<-hangingPaths

	f.requireNoError(f.SetWet(f.detectorID, true))
	f.advance(5 * time.Second)
	body := f.send(f.signRequest(member, http.MethodGet, "/state", "")).Body.String()
	if !strings.Contains(body, `"position":"closed"`) {
		t.Errorf("actual state %s, expected a closed valve", body)
	}
}

func TestRun_RunsACommandFromTheLongPoll(t *testing.T) {
	f := newFixture(t)
	f.response.SyncVersion = 7
	f.response.Commands = []api.HubCommand{
		{ID: uuid.New(), Kind: "close_valve", CreatedBy: member.UserID, ExpiresAt: f.now.Add(time.Minute)},
	}
	nextPoll := make(chan struct{})
	f.intercept = func(_ http.ResponseWriter, r *http.Request) bool {
		if r.URL.Query().Get("afterVersion") != "7" {
			return false
		}
		close(nextPoll)
		<-r.Context().Done()
		return true
	}
	runHub(t, f)
	<-nextPoll
	servertest.ExpectEqual(t, api.ValvePositionMoving, f.GetState().Valve.Position)
}
