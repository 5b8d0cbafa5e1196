package service_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/servertest"
)

// startResoldHome returns a home that was released and claimed again two minutes after queuedAt.
func startResoldHome(t *testing.T) (home *fixture, queuedAt time.Time) {
	t.Helper()
	home = startHome(t)
	queuedAt = home.Now()
	home.AdvanceClock(2 * time.Minute)
	home.releaseHub()
	home.claimAsNextOwner()
	return home, queuedAt
}

func TestBacklogWithoutAClaimID_IsDiscardedIfItPredatesTheRelease(t *testing.T) {
	home, queuedAt := startResoldHome(t)

	home.reportTelemetry(object{
		"devices": buildDevices(uuid.Nil, nil),
		"events":  []object{{"type": "leak_detected", "deviceId": kitchenID, "ts": queuedAt}},
		"usage":   buildMinutes(queuedAt, 2, 7),
	})
	home.putSnapshot(uuid.New(), object{"triggeredAt": queuedAt}).ExpectStatus(http.StatusNoContent)

	home.expectNoHistory()
}

func TestBacklogWithoutAClaimID_IsAcknowledgedThoughDiscarded(t *testing.T) {
	home, queuedAt := startResoldHome(t)

	receipt := home.reportTelemetry(object{"usage": buildMinutes(queuedAt, 1, 7)})

	servertest.ExpectEqual(t, &queuedAt, receipt.UsageAcceptedThrough)
}

func TestBacklogWithoutAClaimID_KeepsTheMinutesSinceTheRelease(t *testing.T) {
	home, queuedAt := startResoldHome(t)
	home.AdvanceClock(time.Minute)

	home.reportTelemetry(object{"usage": buildMinutes(queuedAt, 3, 7)})

	servertest.ExpectEqual(t, 7, home.getState().TodayGallons)
}

func TestBacklogWithoutAClaimID_KeepsALeakWhoseDetectorIsStillWet(t *testing.T) {
	home, queuedAt := startResoldHome(t)
	leak := buildLeak(kitchenID)
	leak["events"] = []object{{"type": "leak_detected", "deviceId": kitchenID, "ts": queuedAt}}

	home.reportTelemetry(leak)

	home.expectAlerts("leak_detected active")
}

func TestBacklogWithoutAClaimID_KeepsTheEventsOfAFrozenClock(t *testing.T) {
	home, queuedAt := startResoldHome(t)

	home.reportTelemetry(object{"ts": queuedAt, "events": []object{{"type": "leak_detected"}}})

	home.expectAlerts("leak_detected active")
}
