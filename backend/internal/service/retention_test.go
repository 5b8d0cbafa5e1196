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
	f := startHome(t)
	f.report(object{"usage": []object{buildMinute(f.Now().Add(-92*day-time.Hour), 1), buildMinute(f.Now().Add(-92*day), 1)}})

	f.DrainOutbox()

	servertest.ExpectEqual(t, 1, f.countRows("usage_buckets"))
}

func TestRetention_DeletesACommandAfterAWeek(t *testing.T) {
	f := startRemoteHome(t)
	command := f.createCommand(buildCloseCommand())

	f.Jump(7*day + time.Second)
	f.DrainOutbox()

	f.Owner.Get("/commands/" + command.ID.String()).ExpectError(api.ErrorCodeNotFound)
}

func TestRetention_DeletesASnapshotAfter92Days(t *testing.T) {
	f := startHome(t)
	f.putSnapshot(uuid.New(), nil).ExpectStatus(http.StatusNoContent)

	f.Jump(92 * day)
	f.DrainOutbox()

	f.Owner.Get(f.Path("/snapshots/latest")).ExpectError(api.ErrorCodeNotFound)
}

func TestRetention_AbandonsAPushAfterThreeDays(t *testing.T) {
	f := startHome(t, interceptPushes(func() error { return errors.New("gateway is down") }))
	f.report(buildLeak(kitchenID))

	f.Jump(3*day + time.Second)
	f.DrainOutbox()

	servertest.ExpectEqual(t, 0, f.countRows("push_outbox"))
}
