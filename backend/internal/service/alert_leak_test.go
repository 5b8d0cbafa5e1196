package service_test

import (
	"testing"
	"time"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func TestLeakAlert_ClearsOnlyAfterDryingAndReopening(t *testing.T) {
	home := startHome(t)

	home.reportTelemetry(buildLeak(kitchenID))
	home.expectAlerts("leak_detected active")
	home.acknowledgeFirstAlert()
	home.expectAlerts("leak_detected acknowledged")
	home.reportDry("closed")
	home.expectAlerts("leak_detected acknowledged")
	home.reportDry("open")
	home.expectAlerts()
}

func TestLeakAlert_ThatClosedNoValveNeedsAnAcknowledgement(t *testing.T) {
	home := startHome(t)
	leak := buildLeak(kitchenID)
	leak["valve"] = object{"position": "open", "protectMode": false}
	home.reportTelemetry(leak)
	home.reportDevice(kitchenID, object{"status": "ok"})
	home.expectAlerts("leak_detected active")

	actual := home.acknowledgeFirstAlert()

	servertest.ExpectEqual(t, api.AlertStateCleared, actual.State)
}

func TestLeakAlert_AfterReopeningDependsOnTheDetector(t *testing.T) {
	cases := map[string]struct {
		fields   object
		expected []string
	}{
		"wet": {
			object{"devices": buildDevices(kitchenID, object{"status": "alarm"})},
			[]string{"leak_detected active"},
		},
		"omitted": {object{}, []string{"leak_detected active"}},
		"offline": {
			object{"devices": buildDevices(kitchenID, object{"status": "offline"})},
			[]string{"leak_detected active", "device_offline active"},
		},
		"ignored": {
			object{
				"devices": buildDevices(
					kitchenID,
					object{"status": "alarm", "alarmIgnoredUntil": "2026-01-15T12:00:00Z"},
				),
			},
			nil,
		},
		"removed": {object{"events": []object{{"type": "device_removed", "deviceId": kitchenID}}}, nil},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			home := startHome(t)
			home.reportTelemetry(buildLeak(kitchenID))
			home.AdvanceClock(time.Minute)

			testCase.fields["valve"] = buildValve("open")
			home.reportTelemetry(testCase.fields)

			home.expectAlerts(testCase.expected...)
		})
	}
}

func TestLeakAlert_IsNotClearedByAMessageFromBeforeTheLeak(t *testing.T) {
	home := startHome(t)
	delayedMessage := object{"ts": home.Now(), "valve": buildValve("open"), "devices": buildDevices(kitchenID, nil)}
	home.AdvanceClock(time.Second)
	home.reportTelemetry(buildLeak(kitchenID))

	home.reportTelemetry(delayedMessage)

	home.expectAlerts("leak_detected active")
}

func TestLeakAlert_IsNotClearedByTheStateThatArrivesWithIt(t *testing.T) {
	home := startHome(t)

	home.reportTelemetry(object{
		"valve":   buildValve("open"),
		"devices": buildDevices(kitchenID, nil),
		"events":  []object{{"type": "leak_detected", "deviceId": kitchenID, "payload": object{"closesValve": true}}},
	})

	home.expectAlerts("leak_detected active")
}

func TestLeakAlert_ThatEndedWhileTheHubWasOfflineIsPushedAndCleared(t *testing.T) {
	home := startHome(t)
	leak := object{
		"type": "leak_detected", "deviceId": kitchenID, "ts": home.Now(), "payload": object{"closesValve": true},
	}
	home.AdvanceClock(3 * time.Minute)

	home.reportTelemetry(object{
		"valve": buildValve("open"), "devices": buildDevices(kitchenID, nil), "events": []object{leak},
	})

	home.expectAlerts()
	servertest.ExpectEqual(
		t,
		"Kitchen detected water. This alert has since cleared. The water is still on.",
		home.ListPushes()[0].Body,
	)
}

func TestLeakAlert_IsJoinedByARepeat(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(buildLeak(kitchenID))
	home.acknowledgeFirstAlert()

	home.reportTelemetry(buildLeak(kitchenID))

	home.expectAlerts("leak_detected acknowledged")
}

func TestLeakAlert_BecomesActiveAgainWhenTheDetectorGetsWetAgain(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(buildLeak(kitchenID))
	home.acknowledgeFirstAlert()
	home.reportDry("closed")

	home.reportTelemetry(buildLeak(kitchenID))

	home.expectAlerts("leak_detected active")
}
