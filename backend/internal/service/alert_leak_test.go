package service_test

import (
	"testing"
	"time"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func TestLeakAlert_ClearsOnlyAfterDryingAndReopening(t *testing.T) {
	f := startHome(t)

	f.report(buildLeak(kitchenID))
	f.expectAlerts("leak_detected active")
	f.acknowledgeFirstAlert()
	f.expectAlerts("leak_detected acknowledged")
	f.reportDry("closed")
	f.expectAlerts("leak_detected acknowledged")
	f.reportDry("open")
	f.expectAlerts()
}

func TestLeakAlert_ThatClosedNoValveNeedsAnAcknowledgement(t *testing.T) {
	f := startHome(t)
	leak := buildLeak(kitchenID)
	leak["valve"] = object{"position": "open", "protectMode": false}
	f.report(leak)
	f.reportDevice(kitchenID, object{"status": "ok"})
	f.expectAlerts("leak_detected active")

	actual := f.acknowledgeFirstAlert()

	servertest.ExpectEqual(t, api.AlertStateCleared, actual.State)
}

func TestLeakAlert_AfterReopeningDependsOnTheDetector(t *testing.T) {
	cases := map[string]struct {
		fields   object
		expected []string
	}{
		"wet":     {object{"devices": buildDevices(kitchenID, object{"status": "alarm"})}, []string{"leak_detected active"}},
		"omitted": {object{}, []string{"leak_detected active"}},
		"offline": {
			object{"devices": buildDevices(kitchenID, object{"status": "offline"})},
			[]string{"leak_detected active", "device_offline active"},
		},
		"ignored": {object{"devices": buildDevices(kitchenID, object{"status": "alarm", "alarmIgnoredUntil": "2026-01-15T12:00:00Z"})}, nil},
		"removed": {object{"events": []object{{"type": "device_removed", "deviceId": kitchenID}}}, nil},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := startHome(t)
			f.report(buildLeak(kitchenID))
			f.Advance(time.Minute)

			testCase.fields["valve"] = buildValve("open")
			f.report(testCase.fields)

			f.expectAlerts(testCase.expected...)
		})
	}
}

func TestLeakAlert_IsNotClearedByAMessageFromBeforeTheLeak(t *testing.T) {
	f := startHome(t)
	delayedMessage := object{"ts": f.Now(), "valve": buildValve("open"), "devices": buildDevices(kitchenID, nil)}
	f.Advance(time.Second)
	f.report(buildLeak(kitchenID))

	f.report(delayedMessage)

	f.expectAlerts("leak_detected active")
}

func TestLeakAlert_IsNotClearedByTheStateThatArrivesWithIt(t *testing.T) {
	f := startHome(t)

	f.report(object{
		"valve":   buildValve("open"),
		"devices": buildDevices(kitchenID, nil),
		"events":  []object{{"type": "leak_detected", "deviceId": kitchenID, "payload": object{"closesValve": true}}},
	})

	f.expectAlerts("leak_detected active")
}

func TestLeakAlert_ThatEndedWhileTheHubWasOfflineIsPushedAndCleared(t *testing.T) {
	f := startHome(t)
	leak := object{"type": "leak_detected", "deviceId": kitchenID, "ts": f.Now(), "payload": object{"closesValve": true}}
	f.Advance(3 * time.Minute)

	f.report(object{"valve": buildValve("open"), "devices": buildDevices(kitchenID, nil), "events": []object{leak}})

	f.expectAlerts()
	servertest.ExpectEqual(t, "Kitchen detected water. This alert has since cleared. The water is still on.", f.Pushes()[0].Body)
}

func TestLeakAlert_IsJoinedByARepeat(t *testing.T) {
	f := startHome(t)
	f.report(buildLeak(kitchenID))
	f.acknowledgeFirstAlert()

	f.report(buildLeak(kitchenID))

	f.expectAlerts("leak_detected acknowledged")
}

func TestLeakAlert_BecomesActiveAgainWhenTheDetectorGetsWetAgain(t *testing.T) {
	f := startHome(t)
	f.report(buildLeak(kitchenID))
	f.acknowledgeFirstAlert()
	f.reportDry("closed")

	f.report(buildLeak(kitchenID))

	f.expectAlerts("leak_detected active")
}
