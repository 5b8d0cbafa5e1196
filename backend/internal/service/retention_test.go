package service_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

const day = 24 * time.Hour

func TestRetention_DeletesBucketsOlderThan92Days(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(object{
		"usage": []object{buildMinute(home.Now().Add(-92*day-time.Hour), 1), buildMinute(home.Now().Add(-92*day), 1)},
	})

	home.DrainOutbox()

	servertest.ExpectEqual(t, 1, home.countRows("usage_buckets"))
}

func TestRetention_DeletesACommandAfterAWeek(t *testing.T) {
	home := startRemoteHome(t)
	command := home.createCommand(buildCloseCommand())

	home.JumpClock(7*day + time.Second)
	home.DrainOutbox()

	home.Owner.Get("/commands/" + command.ID.String()).ExpectError(api.ErrorCodeNotFound)
}

func TestRetention_DeletesASnapshotAfter92Days(t *testing.T) {
	home := startHome(t)
	home.putSnapshot(uuid.New(), nil).ExpectStatus(http.StatusNoContent)

	home.JumpClock(92 * day)
	home.DrainOutbox()

	home.Owner.Get(home.GetPath("/snapshots/latest")).ExpectError(api.ErrorCodeNotFound)
}

func TestRetention_AbandonsAPushAfterThreeDays(t *testing.T) {
	home := startHome(t, interceptPushes(func() error { return errors.New("gateway is down") }))
	home.reportTelemetry(buildLeak(kitchenID))

	home.JumpClock(3*day + time.Second)
	home.DrainOutbox()

	servertest.ExpectEqual(t, 0, home.countRows("push_outbox"))
}
