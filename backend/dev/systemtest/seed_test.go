package systemtest

import (
	"testing"

	"mainstay/dev/seed"
	"mainstay/internal/api"
)

func TestSeededEvents_LeaveAPastShutoffAndNoAlert(t *testing.T) {
	s := startSystemAt(t, defaultStartTime, seed.HomeSpec{HasEvents: true})
	s.expectPosition("open")
	s.expectAlerts()
	expectEqual(s, new(api.CloseReasonLeakDetected), getResource[api.Snapshot](s, "/snapshots/latest").Reason)
}
