package service_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
)

func TestShutoffAlert_ClearsAfterReopeningWhenItsMessageArrivedLate(t *testing.T) {
	f := startHome(t)
	delayedMessage := object{"ts": f.Now(), "valve": buildValve("closed"), "events": []object{{"type": "high_flow"}}}
	f.Advance(time.Minute)
	f.reportDry("open")
	f.report(delayedMessage)

	f.reportDry("open")

	f.expectAlerts()
}

func TestShutoffAlert_WhoseCloseWasNeverReportedClearsOnceAcknowledgedAndIdle(t *testing.T) {
	f := startHome(t)
	f.report(object{"valve": buildValve("open"), "events": []object{{"type": "high_flow"}}})
	f.acknowledgeFirstAlert()

	f.report(object{"valve": buildValve("open"), "flowGpm": 12})
	f.expectAlerts("high_flow acknowledged")
	f.report(object{"valve": buildValve("open"), "flowGpm": 0})
	f.expectAlerts()
}

func TestShutoffAlert_StaysWhileAcknowledgedBehindAClosedValve(t *testing.T) {
	f := startHome(t)
	f.report(object{"valve": buildValve("closed"), "events": []object{{"type": "high_flow"}}})
	f.acknowledgeFirstAlert()

	f.report(object{"valve": buildValve("closed"), "flowGpm": 0})

	f.expectAlerts("high_flow acknowledged")
}

func TestShutoffAlert_IsNotClearedByAValveThatHasNotMovedYet(t *testing.T) {
	for _, eventType := range []string{"high_flow", "leak_detected"} {
		t.Run(eventType, func(t *testing.T) {
			f := startHome(t)
			event := object{"type": eventType, "ts": f.Now(), "payload": object{"closesValve": true}}
			f.Advance(time.Second)

			f.report(object{
				"valve":   object{"position": "open", "protectMode": true, "closeCount": 1},
				"devices": buildDevices(uuid.Nil, nil),
				"events":  []object{event},
			})

			f.expectAlerts(eventType + " active")
		})
	}
}

func TestShutoffAlert_RecursWithAnIdenticalMessageUnderAFrozenClock(t *testing.T) {
	untypedID := uuid.New()
	for eventType, status := range map[string]string{"leak_detected": "alarm", "high_flow": "ok"} {
		t.Run(eventType, func(t *testing.T) {
			f := startHome(t)
			listDevices := func(status string) []object {
				return append(buildDevices(uuid.Nil, nil), object{"id": untypedID, "status": status})
			}
			shutoff := object{
				"valve":   buildValve("closed"),
				"devices": listDevices(status),
				"events":  []object{{"type": eventType, "deviceId": untypedID}},
			}
			f.report(shutoff)
			f.report(object{"valve": buildValve("open"), "devices": listDevices("ok")})
			f.expectAlerts()

			f.report(shutoff)

			f.expectAlerts(eventType + " active")
		})
	}
}

func TestShutoffAlert_DoesNotRecurWithARetriedMessage(t *testing.T) {
	f := startHome(t)
	shutoff := object{"valve": buildValve("closed"), "events": []object{{"type": "high_flow"}}}

	f.report(shutoff)
	f.report(shutoff)

	f.expectEvents("high_flow")
}
