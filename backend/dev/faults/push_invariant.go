package main

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/testbed"
)

// maxRecordDelay is the longest time between the gateway's receipt of a push and the commit of
// its outcome. A replica that is killed within it does not know that outcome.
const maxRecordDelay = 2 * time.Second

// A pushKey is one alert on one phone.
type pushKey struct {
	alertID uuid.UUID
	token   string
}

// checkPushes requires that each expected push was accepted, that an accepted one was repeated
// only if its sender was killed, and that there is no other push.
func (r *result) checkPushes(expectedKeys []pushKey, pushes []testbed.Push, killTimes [replicaCount][]time.Time) {
	r.pushCount = len(expectedKeys)
	lastAccepted := map[pushKey]testbed.Push{}
	for _, push := range pushes {
		key := pushKey{push.Data.AlertID, push.Token}
		if !slices.Contains(expectedKeys, key) {
			r.addViolation("push has no alert or member: alert_id=%s token=%s", key.alertID, key.token)
		}
		if previous, isRepeat := lastAccepted[key]; isRepeat {
			r.repeatedPushCount++
			if !isNearAnyTime(previous.ReceivedAt, killTimes[previous.ReplicaIndex]) {
				r.addViolation("push was repeated after a known success: alert_id=%s token=%s", key.alertID, key.token)
			}
		}
		switch push.Outcome {
		case testbed.PushAccepted:
			lastAccepted[key] = push
		case testbed.PushFailed:
			r.failedPushCount++
		case testbed.PushUnanswered:
			r.unansweredPushCount++
		}
	}
	for _, key := range expectedKeys {
		if _, isAccepted := lastAccepted[key]; !isAccepted {
			r.addViolation("push never arrived: alert_id=%s token=%s", key.alertID, key.token)
		}
	}
}

func isNearAnyTime(receivedAt time.Time, killTimes []time.Time) bool {
	return slices.ContainsFunc(
		killTimes,
		func(killedAt time.Time) bool { return killedAt.Sub(receivedAt).Abs() <= maxRecordDelay },
	)
}
