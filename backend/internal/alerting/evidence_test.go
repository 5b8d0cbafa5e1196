package alerting

import (
	"testing"
	"time"

	"mainstay/internal/api"
	"mainstay/internal/telemetry"
)

var eventAt = time.Date(2026, time.January, 14, 12, 0, 0, 0, time.UTC)

func TestAddEvidence_RecognizesAReopenedValveOnlyInALaterMessage(t *testing.T) {
	for name, testCase := range map[string]struct {
		body     string
		expected bool
	}{
		"higher sequence under a frozen clock": {
			`{"sequence":6,"ts":"2026-01-14T12:00:00Z","valve":{"position":"open","closeCount":1}}`, true,
		},
		"lower sequence with a later time": {
			`{"sequence":4,"ts":"2026-01-14T12:05:00Z","valve":{"position":"open","closeCount":1}}`, false,
		},
		"backlog that holds the reopening": {
			`{"ts":"2026-01-14T12:05:00Z","valve":{"position":"open"},"events":[{"type":"valve_opened"}]}`, true,
		},
		"valve that never closed": {
			`{"ts":"2026-01-14T12:05:00Z","valve":{"position":"open"}}`, false,
		},
		"valve that is about to close": {
			`{"sequence":6,"valve":{"position":"open","closeCount":1,"closeReason":"high_flow"}}`, false,
		},
	} {
		message, err := telemetry.Decode([]byte(testCase.body), eventAt.Add(time.Hour))
		if err != nil {
			t.Fatal(err)
		}
		evidence := Evidence{
			EventType: api.EventTypeHighFlow, Message: message, State: telemetry.MergeState(nil, message),
		}

		actual := Progress{EventAt: eventAt, Sequence: 5}.AddEvidence(evidence).IsCleared(evidence.EventType, false)

		if actual != testCase.expected {
			t.Errorf("%s: expected %t, actual %t", name, testCase.expected, actual)
		}
	}
}
