package main

import (
	"testing"
	"time"

	"mainstay/dev/testbed"
)

func TestCheckPushes_PermitsARepeatOnlyAfterAnUnknownOutcome(t *testing.T) {
	killedAt := time.Date(2026, time.March, 2, 12, 0, 0, 0, time.UTC)
	createPush := func(outcome testbed.PushOutcome, replicaIndex int, receivedAt time.Time) testbed.Push {
		return testbed.Push{Token: "owner", Outcome: outcome, ReplicaIndex: replicaIndex, ReceivedAt: receivedAt}
	}
	last := createPush(testbed.PushAccepted, 1, killedAt.Add(time.Minute))
	for name, test := range map[string]struct {
		pushes                 []testbed.Push
		expectedViolationCount int
	}{
		"after a failure":               {[]testbed.Push{createPush(testbed.PushFailed, 1, killedAt), last}, 0},
		"after no answer":               {[]testbed.Push{createPush(testbed.PushUnanswered, 1, killedAt), last}, 0},
		"after its sender was killed":   {[]testbed.Push{createPush(testbed.PushAccepted, 0, killedAt), last}, 0},
		"after another one was killed":  {[]testbed.Push{createPush(testbed.PushAccepted, 1, killedAt), last}, 1},
		"long before the sender's kill": {[]testbed.Push{createPush(testbed.PushAccepted, 0, killedAt.Add(-time.Minute)), last}, 1},
		"never accepted":                {[]testbed.Push{createPush(testbed.PushUnanswered, 1, killedAt)}, 1},
		"to a non-member":               {[]testbed.Push{{Token: "non-member", Outcome: testbed.PushAccepted}, last}, 1},
	} {
		t.Run(name, func(t *testing.T) {
			var actual result

			actual.checkPushes([]pushKey{{token: "owner"}}, test.pushes, [replicaCount][]time.Time{{killedAt}})

			if len(actual.violations) != test.expectedViolationCount {
				t.Errorf("violations: actual %v, expected %d", actual.violations, test.expectedViolationCount)
			}
		})
	}
}
