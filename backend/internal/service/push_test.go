package service_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	devpush "mainstay/dev/push"
	"mainstay/dev/servertest"
	"mainstay/internal/push"
)

const memberToken = "member-phone"

func (f *fixture) addMemberWithPhone() *servertest.User {
	f.t.Helper()
	member := f.AddMember("member@example.com")
	member.RegisterPushToken(memberToken)
	return member
}

func (f *fixture) expectPushTokens(expected ...string) {
	f.t.Helper()
	actual := mapSlice(f.ListPushes(), func(record devpush.Record) string { return record.Token })
	slices.Sort(actual)
	servertest.ExpectEqual(f.t, expected, actual)
}

// reportLeakRecurrence reports a leak that clears at once and recurs after delay.
func (f *fixture) reportLeakRecurrence(delay time.Duration) {
	f.t.Helper()
	f.reportTelemetry(buildLeak(kitchenID))
	f.reportDry("open")
	f.advanceOnline(delay)
	f.reportTelemetry(buildLeak(kitchenID))
}

func TestPush_NamesTheLeakAndSaysThatTheWaterIsOff(t *testing.T) {
	home := startHome(t)

	home.reportTelemetry(buildLeak(kitchenID))

	expected := push.Message{
		Token:    ownerToken,
		Platform: "ios",
		Title:    "Leak detected at Maple Street",
		Body:     "Kitchen detected water. The water is off.",
		Critical: true,
		Data:     push.Data{HubID: home.Hub.ID, AlertID: home.listAlerts()[0].ID, EventType: "leak_detected"},
	}
	servertest.ExpectEqual(t, expected, home.ListPushes()[0].Message)
}

func TestPush_UsesTheUnitsOfItsRecipient(t *testing.T) {
	home := startHome(t)
	home.Owner.Patch("/me", object{"units": "L"}).ExpectStatus(http.StatusOK)

	home.reportTelemetry(object{
		"valve": buildValve(
			"moving",
		),
		"events": []object{{"type": "high_flow", "payload": object{"flowGpm": 6, "maxFlowGpm": 5}}},
	})

	expected := "Water was running at 22.7 L/min, above your limit of 18.9 L/min. The water is being shut off."
	servertest.ExpectEqual(t, expected, home.ListPushes()[0].Body)
}

func TestPush_MentionsAnActiveLeak(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(buildLeak(kitchenID))

	home.reportDevice(kitchenID, object{"status": "alarm", "battery": 12})

	expected := "Kitchen has a low battery (12%). Replace it soon. A leak alert is still active. The water is off."
	servertest.ExpectEqual(t, expected, home.ListPushes()[1].Body)
}

func TestPush_MergesRepeatsAcrossARestart(t *testing.T) {
	home := startHome(t)
	home.addMemberWithPhone()

	for elapsed := time.Duration(0); elapsed < 9*time.Minute; elapsed += 10 * time.Second {
		if elapsed == 4*time.Minute {
			home.Restart()
		}
		home.reportTelemetry(buildLeak(kitchenID))
		home.AdvanceClock(10 * time.Second)
	}
	home.advanceOnline(5 * time.Minute)

	home.expectPushTokens(memberToken, ownerToken)
}

func TestPush_IsSentForEachDetector(t *testing.T) {
	home := startHome(t)

	home.reportTelemetry(buildLeak(kitchenID))
	home.reportTelemetry(buildLeak(laundryID))

	home.expectPushCount(2)
}

func TestPush_OfARecurrenceInsideTheWindowWaitsForItsEnd(t *testing.T) {
	home := startHome(t)
	home.reportLeakRecurrence(7 * time.Minute)

	home.AdvanceClock(3*time.Minute - time.Second)
	home.expectPushCount(1)
	home.AdvanceClock(time.Second)
	home.expectPushCount(2)
}

func TestPush_OfARecurrenceIsDroppedOnceAcknowledged(t *testing.T) {
	home := startHome(t)
	home.reportLeakRecurrence(7 * time.Minute)

	home.acknowledgeFirstAlert()
	home.AdvanceClock(4 * time.Minute)

	home.expectPushCount(1)
}

func TestPush_OfARecurrenceIsDroppedOnceCleared(t *testing.T) {
	home := startHome(t)
	home.reportLeakRecurrence(7 * time.Minute)

	home.reportDry("open")
	home.AdvanceClock(4 * time.Minute)

	home.expectPushCount(1)
}

func TestPush_OfARecurrenceAfterTheWindowIsSentAtOnce(t *testing.T) {
	home := startHome(t)

	home.reportLeakRecurrence(11 * time.Minute)

	home.expectPushCount(2)
}

func TestPush_OfAWarningThatRecursInsideTheWindowIsMerged(t *testing.T) {
	home := startHome(t)

	for _, status := range []string{"offline", "ok", "offline"} {
		home.reportDevice(kitchenID, object{"status": status})
	}
	home.advanceOnline(12 * time.Minute)

	home.expectPushCount(1)
}

func TestPush_OfALongFlowWarningIsDroppedAfterTheShutoff(t *testing.T) {
	home := startHome(t)

	home.reportTelemetry(object{"valve": buildValve("closed"), "events": []object{
		{"type": "long_flow_warning", "ts": home.Now().Add(-12 * time.Minute)},
		{"type": "long_flow"},
	}})

	home.expectPushCount(1)
	servertest.ExpectEqual(t, "long_flow", home.ListPushes()[0].Data.EventType)
}

func TestPush_SkipsAMemberWhoDisabledItsType(t *testing.T) {
	home := startHome(t)
	preferences := object{"preferences": []object{{"eventType": "low_battery", "enabled": false}}}
	home.addMemberWithPhone().Put(home.GetPath("/notification-preferences"), preferences).ExpectStatus(http.StatusOK)

	home.reportDevice(kitchenID, object{"battery": 5})

	home.expectPushTokens(ownerToken)
}

func TestPush_ThatIsQueuedStopsWithItsRecipient(t *testing.T) {
	cases := map[string]func(home *fixture, member *servertest.User){
		"removal": func(home *fixture, member *servertest.User) {
			home.Owner.Delete(home.GetMemberPath(member)).ExpectStatus(http.StatusNoContent)
		},
		"sign-out": func(_ *fixture, member *servertest.User) {
			member.Post("/auth/logout", nil).ExpectStatus(http.StatusNoContent)
		},
		"token registered by another user": func(home *fixture, _ *servertest.User) {
			home.RegisterUser("other-user@example.com").RegisterPushToken(memberToken)
		},
	}
	for name, removeRecipient := range cases {
		t.Run(name, func(t *testing.T) {
			home := startHome(t)
			member := home.addMemberWithPhone()
			home.reportTelemetry(buildLeak(kitchenID))

			removeRecipient(home, member)

			home.expectPushTokens(ownerToken)
		})
	}
}
