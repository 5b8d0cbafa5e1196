package service_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/servertest"
)

// startResoldHome returns a home that was released and claimed again two minutes after queuedAt.
func startResoldHome(t *testing.T) (f *fixture, queuedAt time.Time) {
	t.Helper()
	f = startHome(t)
	queuedAt = f.Now()
	f.Advance(2 * time.Minute)
	f.releaseHub()
	f.claimAsNextOwner()
	return f, queuedAt
}

func TestBacklogWithoutAClaimID_IsDiscardedIfItPredatesTheRelease(t *testing.T) {
	f, queuedAt := startResoldHome(t)

	f.report(object{
		"devices": buildDevices(uuid.Nil, nil),
		"events":  []object{{"type": "leak_detected", "deviceId": kitchenID, "ts": queuedAt}},
		"usage":   buildMinutes(queuedAt, 2, 7),
	})
	f.putSnapshot(uuid.New(), object{"triggeredAt": queuedAt}).ExpectStatus(http.StatusNoContent)

	f.expectNoHistory()
}

func TestBacklogWithoutAClaimID_IsAcknowledgedThoughDiscarded(t *testing.T) {
	f, queuedAt := startResoldHome(t)

	receipt := f.report(object{"usage": buildMinutes(queuedAt, 1, 7)})

	servertest.ExpectEqual(t, &queuedAt, receipt.UsageAcceptedThrough)
}

func TestBacklogWithoutAClaimID_KeepsTheMinutesSinceTheRelease(t *testing.T) {
	f, queuedAt := startResoldHome(t)
	f.Advance(time.Minute)

	f.report(object{"usage": buildMinutes(queuedAt, 3, 7)})

	servertest.ExpectEqual(t, 7, f.getState().TodayGallons)
}

func TestBacklogWithoutAClaimID_KeepsALeakWhoseDetectorIsStillWet(t *testing.T) {
	f, queuedAt := startResoldHome(t)
	leak := buildLeak(kitchenID)
	leak["events"] = []object{{"type": "leak_detected", "deviceId": kitchenID, "ts": queuedAt}}

	f.report(leak)

	f.expectAlerts("leak_detected active")
}

func TestBacklogWithoutAClaimID_KeepsTheEventsOfAFrozenClock(t *testing.T) {
	f, queuedAt := startResoldHome(t)

	f.report(object{"ts": queuedAt, "events": []object{{"type": "leak_detected"}}})

	f.expectAlerts("leak_detected active")
}
