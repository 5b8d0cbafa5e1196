package systemtest

import (
	"testing"

	"mainstay/dev/seed"
	"mainstay/internal/api"
)

func TestSeededEvents_LeaveAShutoffSnapshotAndNoAlert(t *testing.T) {
	s := startSystemAt(t, defaultStartTime, seed.HomeSpec{HasEvents: true})
	s.expectPosition("open")
	s.expectAlerts()
	expectEqual(s, new(api.CloseReasonLeakDetected), getResource[api.Snapshot](s, "/snapshots/latest").Reason)
}

func TestSeededEvents_RecordTheFlowAtTheLeak(t *testing.T) {
	s := startSystemAt(t, defaultStartTime, seed.HomeSpec{HasEvents: true})
	var actual []float64
	for _, event := range s.listEvents() {
		if event.Type == api.EventTypeLeakDetected {
			actual = append(actual, *event.Payload.FlowGpm)
		}
	}
	expectEqual(s, []float64{4.6}, actual)
}
