package service_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
)

func TestShutoffAlert_ClearsAfterReopeningWhenItsMessageArrivedLate(t *testing.T) {
	home := startHome(t)
	delayedMessage := object{"ts": home.Now(), "valve": buildValve("closed"), "events": []object{{"type": "high_flow"}}}
	home.AdvanceClock(time.Minute)
	home.reportDry("open")
	home.reportTelemetry(delayedMessage)

	home.reportDry("open")

	home.expectAlerts()
}

func TestShutoffAlert_WhoseCloseWasNeverReportedClearsOnceAcknowledgedAndIdle(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(object{"valve": buildValve("open"), "events": []object{{"type": "high_flow"}}})
	home.acknowledgeFirstAlert()

	home.reportTelemetry(object{"valve": buildValve("open"), "flowGpm": 12})
	home.expectAlerts("high_flow acknowledged")
	home.reportTelemetry(object{"valve": buildValve("open"), "flowGpm": 0})
	home.expectAlerts()
}

func TestShutoffAlert_StaysWhileAcknowledgedBehindAClosedValve(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(object{"valve": buildValve("closed"), "events": []object{{"type": "high_flow"}}})
	home.acknowledgeFirstAlert()

	home.reportTelemetry(object{"valve": buildValve("closed"), "flowGpm": 0})

	home.expectAlerts("high_flow acknowledged")
}

func TestShutoffAlert_IsNotClearedByAValveThatHasNotMovedYet(t *testing.T) {
	for _, eventType := range []string{"high_flow", "leak_detected"} {
		t.Run(eventType, func(t *testing.T) {
			home := startHome(t)
			event := object{"type": eventType, "ts": home.Now(), "payload": object{"closesValve": true}}
			home.AdvanceClock(time.Second)

			home.reportTelemetry(object{
				"valve":   object{"position": "open", "protectMode": true, "closeCount": 1},
				"devices": buildDevices(uuid.Nil, nil),
				"events":  []object{event},
			})

			home.expectAlerts(eventType + " active")
		})
	}
}

func TestShutoffAlert_RecursWithAnIdenticalMessageUnderAFrozenClock(t *testing.T) {
	untypedID := uuid.New()
	for eventType, status := range map[string]string{"leak_detected": "alarm", "high_flow": "ok"} {
		t.Run(eventType, func(t *testing.T) {
			home := startHome(t)
			listDevices := func(status string) []object {
				return append(buildDevices(uuid.Nil, nil), object{"id": untypedID, "status": status})
			}
			shutoff := object{
				"valve":   buildValve("closed"),
				"devices": listDevices(status),
				"events":  []object{{"type": eventType, "deviceId": untypedID}},
			}
			home.reportTelemetry(shutoff)
			home.reportTelemetry(object{"valve": buildValve("open"), "devices": listDevices("ok")})
			home.expectAlerts()

			home.reportTelemetry(shutoff)

			home.expectAlerts(eventType + " active")
		})
	}
}

func TestShutoffAlert_DoesNotRecurWithARetriedMessage(t *testing.T) {
	home := startHome(t)
	shutoff := object{"valve": buildValve("closed"), "events": []object{{"type": "high_flow"}}}

	home.reportTelemetry(shutoff)
	home.reportTelemetry(shutoff)

	home.expectEvents("high_flow")
}
