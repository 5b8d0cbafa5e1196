package service_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func TestAlert_OfAHubEventClearsOnItsEvidence(t *testing.T) {
	closed, open := object{"valve": buildValve("closed")}, object{"valve": buildValve("open")}
	flowing, later := object{"flowGpm": 3, "valve": buildValve("open")}, servertest.StartTime.Add(time.Minute)
	cases := map[string]struct {
		eventType         string
		keeping, clearing object
	}{
		"high_flow by reopening":    {"high_flow", closed, open},
		"long_flow by reopening":    {"long_flow", closed, open},
		"long_flow by removal":      {"long_flow", open, object{"valve": nil}},
		"shutoff_failed by closing": {"shutoff_failed", open, closed},
		"shutoff_failed by removal": {
			"shutoff_failed",
			object{"valve": buildValve("fault")},
			object{"valve": nil},
		},
		"long_flow_warning by stopping":  {"long_flow_warning", flowing, object{"flowGpm": 0}},
		"long_flow_warning by a shutoff": {"long_flow_warning", flowing, closed},
		"long_flow_warning by a pause": {
			"long_flow_warning",
			flowing,
			object{"flowLimits": object{"pausedUntil": later}},
		},
		"long_flow_warning by a reset": {
			"long_flow_warning",
			object{"flowLimits": object{"flowTimerStartedAt": later.Add(-time.Hour)}},
			object{"flowLimits": object{"flowTimerStartedAt": later}},
		},
		"abnormal_usage by stopping": {"abnormal_usage", flowing, object{"flowGpm": 0}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			home := startHome(t)
			home.reportEvent(object{"type": testCase.eventType})
			home.AdvanceClock(time.Minute)

			home.reportTelemetry(testCase.keeping)
			home.expectAlerts(testCase.eventType + " active")
			home.reportTelemetry(testCase.clearing)
			home.expectAlerts()
		})
	}
}

func TestAlert_FromAReadingClearsWithHysteresis(t *testing.T) {
	cases := map[string]struct{ raising, keeping, clearing object }{
		"low_battery":    {object{"battery": 20}, object{"battery": 24}, object{"battery": 25}},
		"salt_low":       {object{"saltPercent": 20}, object{"saltPercent": 29}, object{"saltPercent": 30}},
		"freeze_risk":    {object{"temperatureF": 38}, object{"temperatureF": 40.9}, object{"temperatureF": 41}},
		"device_fault":   {object{"status": "fault"}, object{"status": "unknown"}, object{"status": "ok"}},
		"device_offline": {object{"status": "offline"}, object{"status": "offline"}, object{"status": "ok"}},
	}
	for eventType, testCase := range cases {
		t.Run(eventType, func(t *testing.T) {
			home := startHome(t)

			for _, fields := range []object{testCase.raising, testCase.keeping, testCase.raising} {
				home.reportDevice(softenerID, fields)
				home.expectAlerts(eventType + " active")
			}
			home.reportDevice(softenerID, testCase.clearing)

			home.expectAlerts()
			home.expectEvents(api.EventType(eventType))
		})
	}
}

func TestAlert_IsNotRaisedJustAboveTheLimits(t *testing.T) {
	home := startHome(t)

	home.reportDevice(softenerID, object{"battery": 21, "saltPercent": 21, "temperatureF": 38.1})

	home.expectAlerts()
}

func TestAlert_IsRaisedOnceWhenHubAndReadingAgree(t *testing.T) {
	home := startHome(t)

	home.reportTelemetry(object{
		"devices": buildDevices(
			kitchenID,
			object{"battery": 5},
		),
		"events": []object{{"type": "low_battery", "deviceId": kitchenID}},
	})

	home.expectEvents("low_battery")
}

func TestAlert_ClearsWhenItsDeviceIsRemoved(t *testing.T) {
	home := startHome(t)
	home.reportDevice(kitchenID, object{"battery": 5})

	home.reportEvent(object{"type": "device_removed", "deviceId": kitchenID})

	home.expectAlerts()
}

func TestAlert_ClearsWhenTheRemovalOfItsDeviceArrivesLate(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(object{"sequence": 9, "devices": buildDevices(uuid.Nil, nil)[1:]})
	home.expectAlerts("device_offline active")

	home.reportTelemetry(object{
		"sequence": 8,
		"ts":       home.Now().Add(-time.Second),
		"events":   []object{{"type": "device_removed", "deviceId": kitchenID}},
	})

	home.expectAlerts()
}

func TestAlert_WithoutAReadingClearsAfterAnAcknowledgement(t *testing.T) {
	home := startHome(t)
	home.reportEvent(object{"type": "salt_low", "deviceId": softenerID})
	home.reportDevice(softenerID, nil)
	home.acknowledgeFirstAlert()

	home.reportDevice(softenerID, nil)

	home.expectAlerts()
}

func TestAlert_IsNotRaisedByAnInfoEventWhateverItsSeverity(t *testing.T) {
	home := startHome(t)

	home.reportEvent(object{"type": "valve_closed", "severity": "critical"})

	home.expectAlerts()
}

func TestAlerts_ListActiveFirstThenCritical(t *testing.T) {
	home := startHome(t)
	home.reportEvent(object{"type": "shutoff_failed"})
	home.acknowledgeFirstAlert()
	home.reportEvent(object{"type": "leak_detected", "deviceId": kitchenID})
	home.reportEvent(object{"type": "cycle_failed", "deviceId": softenerID})

	home.expectAlerts("leak_detected active", "cycle_failed active", "shutoff_failed acknowledged")
}

func TestAcknowledgeAlert_KeepsTheFirstAcknowledgement(t *testing.T) {
	home := startHome(t)
	member := home.AddMember("member@example.com")
	home.reportTelemetry(buildLeak(kitchenID))
	alert, acknowledgedAt := home.acknowledgeFirstAlert(), home.Now()
	home.AdvanceClock(time.Minute)

	actual := servertest.Decode[api.Alert](member.Post("/alerts/"+alert.ID.String()+"/ack", nil))

	servertest.ExpectEqual(t, &home.Owner.ID, actual.AckBy)
	servertest.ExpectEqual(t, &acknowledgedAt, actual.AckAt)
}

func TestAcknowledgeAlert_RefusesAnUnknownID(t *testing.T) {
	home := startHome(t)

	home.Owner.Post("/alerts/"+uuid.NewString()+"/ack", nil).ExpectError(api.ErrorCodeNotFound)
}
