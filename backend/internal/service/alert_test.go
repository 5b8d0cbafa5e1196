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
		"high_flow by reopening":         {"high_flow", closed, open},
		"long_flow by reopening":         {"long_flow", closed, open},
		"long_flow by removal":           {"long_flow", open, object{"valve": nil}},
		"shutoff_failed by closing":      {"shutoff_failed", open, closed},
		"shutoff_failed by removal":      {"shutoff_failed", object{"valve": buildValve("fault")}, object{"valve": nil}},
		"long_flow_warning by stopping":  {"long_flow_warning", flowing, object{"flowGpm": 0}},
		"long_flow_warning by a shutoff": {"long_flow_warning", flowing, closed},
		"long_flow_warning by a pause":   {"long_flow_warning", flowing, object{"flowLimits": object{"pausedUntil": later}}},
		"long_flow_warning by a reset": {
			"long_flow_warning",
			object{"flowLimits": object{"flowTimerStartedAt": later.Add(-time.Hour)}},
			object{"flowLimits": object{"flowTimerStartedAt": later}},
		},
		"abnormal_usage by stopping": {"abnormal_usage", flowing, object{"flowGpm": 0}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := startHome(t)
			f.reportEvent(object{"type": testCase.eventType})
			f.Advance(time.Minute)

			f.report(testCase.keeping)
			f.expectAlerts(testCase.eventType + " active")
			f.report(testCase.clearing)
			f.expectAlerts()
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
			f := startHome(t)

			for _, fields := range []object{testCase.raising, testCase.keeping, testCase.raising} {
				f.reportDevice(softenerID, fields)
				f.expectAlerts(eventType + " active")
			}
			f.reportDevice(softenerID, testCase.clearing)

			f.expectAlerts()
			f.expectEvents(api.EventType(eventType))
		})
	}
}

func TestAlert_IsNotRaisedJustAboveTheLimits(t *testing.T) {
	f := startHome(t)

	f.reportDevice(softenerID, object{"battery": 21, "saltPercent": 21, "temperatureF": 38.1})

	f.expectAlerts()
}

func TestAlert_IsRaisedOnceWhenHubAndReadingAgree(t *testing.T) {
	f := startHome(t)

	f.report(object{"devices": buildDevices(kitchenID, object{"battery": 5}), "events": []object{{"type": "low_battery", "deviceId": kitchenID}}})

	f.expectEvents("low_battery")
}

func TestAlert_ClearsWhenItsDeviceIsRemoved(t *testing.T) {
	f := startHome(t)
	f.reportDevice(kitchenID, object{"battery": 5})

	f.reportEvent(object{"type": "device_removed", "deviceId": kitchenID})

	f.expectAlerts()
}

func TestAlert_ClearsWhenTheRemovalOfItsDeviceArrivesLate(t *testing.T) {
	f := startHome(t)
	f.report(object{"sequence": 9, "devices": buildDevices(uuid.Nil, nil)[1:]})
	f.expectAlerts("device_offline active")

	f.report(object{"sequence": 8, "ts": f.Now().Add(-time.Second), "events": []object{{"type": "device_removed", "deviceId": kitchenID}}})

	f.expectAlerts()
}

func TestAlert_WithoutAReadingClearsAfterAnAcknowledgement(t *testing.T) {
	f := startHome(t)
	f.reportEvent(object{"type": "salt_low", "deviceId": softenerID})
	f.reportDevice(softenerID, nil)
	f.acknowledgeFirstAlert()

	f.reportDevice(softenerID, nil)

	f.expectAlerts()
}

func TestAlert_IsNotRaisedByAnInfoEventWhateverItsSeverity(t *testing.T) {
	f := startHome(t)

	f.reportEvent(object{"type": "valve_closed", "severity": "critical"})

	f.expectAlerts()
}

func TestAlerts_ListActiveFirstThenCritical(t *testing.T) {
	f := startHome(t)
	f.reportEvent(object{"type": "shutoff_failed"})
	f.acknowledgeFirstAlert()
	f.reportEvent(object{"type": "leak_detected", "deviceId": kitchenID})
	f.reportEvent(object{"type": "cycle_failed", "deviceId": softenerID})

	f.expectAlerts("leak_detected active", "cycle_failed active", "shutoff_failed acknowledged")
}

func TestAcknowledgeAlert_KeepsTheFirstAcknowledgement(t *testing.T) {
	f := startHome(t)
	member := f.AddMember("member@example.com")
	f.report(buildLeak(kitchenID))
	alert, acknowledgedAt := f.acknowledgeFirstAlert(), f.Now()
	f.Advance(time.Minute)

	actual := servertest.Decode[api.Alert](member.Post("/alerts/"+alert.ID.String()+"/ack", nil))

	servertest.ExpectEqual(t, &f.Owner.ID, actual.AckBy)
	servertest.ExpectEqual(t, &acknowledgedAt, actual.AckAt)
}

func TestAcknowledgeAlert_RefusesAnUnknownID(t *testing.T) {
	f := startHome(t)

	f.Owner.Post("/alerts/"+uuid.NewString()+"/ack", nil).ExpectError(api.ErrorCodeNotFound)
}
