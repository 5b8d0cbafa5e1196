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
	actual := mapSlice(f.Pushes(), func(record devpush.Record) string { return record.Token })
	slices.Sort(actual)
	servertest.ExpectEqual(f.t, expected, actual)
}

// reportLeakRecurrence reports a leak that clears at once and recurs after delay.
func (f *fixture) reportLeakRecurrence(delay time.Duration) {
	f.t.Helper()
	f.report(buildLeak(kitchenID))
	f.reportDry("open")
	f.advanceOnline(delay)
	f.report(buildLeak(kitchenID))
}

func TestPush_NamesTheLeakAndSaysThatTheWaterIsOff(t *testing.T) {
	f := startHome(t)

	f.report(buildLeak(kitchenID))

	expected := push.Message{
		Token:    ownerToken,
		Platform: "ios",
		Title:    "Leak detected at Maple Street",
		Body:     "Kitchen detected water. The water is off.",
		Critical: true,
		Data:     push.Data{HubID: f.Hub.ID, AlertID: f.listAlerts()[0].ID, EventType: "leak_detected"},
	}
	servertest.ExpectEqual(t, expected, f.Pushes()[0].Message)
}

func TestPush_UsesTheUnitsOfItsRecipient(t *testing.T) {
	f := startHome(t)
	f.Owner.Patch("/me", object{"units": "L"}).ExpectStatus(http.StatusOK)

	f.report(object{"valve": buildValve("moving"), "events": []object{{"type": "high_flow", "payload": object{"flowGpm": 6, "maxFlowGpm": 5}}}})

	expected := "Water was running at 22.7 L/min, above your limit of 18.9 L/min. The water is being shut off."
	servertest.ExpectEqual(t, expected, f.Pushes()[0].Body)
}

func TestPush_MentionsAnActiveLeak(t *testing.T) {
	f := startHome(t)
	f.report(buildLeak(kitchenID))

	f.reportDevice(kitchenID, object{"status": "alarm", "battery": 12})

	expected := "Kitchen has a low battery (12%). Replace it soon. A leak alert is still active. The water is off."
	servertest.ExpectEqual(t, expected, f.Pushes()[1].Body)
}

func TestPush_MergesRepeatsAcrossARestart(t *testing.T) {
	f := startHome(t)
	f.addMemberWithPhone()

	for elapsed := time.Duration(0); elapsed < 9*time.Minute; elapsed += 10 * time.Second {
		if elapsed == 4*time.Minute {
			f.Restart()
		}
		f.report(buildLeak(kitchenID))
		f.Advance(10 * time.Second)
	}
	f.advanceOnline(5 * time.Minute)

	f.expectPushTokens(memberToken, ownerToken)
}

func TestPush_IsSentForEachDetector(t *testing.T) {
	f := startHome(t)

	f.report(buildLeak(kitchenID))
	f.report(buildLeak(laundryID))

	f.expectPushCount(2)
}

func TestPush_OfARecurrenceInsideTheWindowWaitsForItsEnd(t *testing.T) {
	f := startHome(t)
	f.reportLeakRecurrence(7 * time.Minute)

	f.Advance(3*time.Minute - time.Second)
	f.expectPushCount(1)
	f.Advance(time.Second)
	f.expectPushCount(2)
}

func TestPush_OfARecurrenceIsDroppedOnceAcknowledged(t *testing.T) {
	f := startHome(t)
	f.reportLeakRecurrence(7 * time.Minute)

	f.acknowledgeFirstAlert()
	f.Advance(4 * time.Minute)

	f.expectPushCount(1)
}

func TestPush_OfARecurrenceIsDroppedOnceCleared(t *testing.T) {
	f := startHome(t)
	f.reportLeakRecurrence(7 * time.Minute)

	f.reportDry("open")
	f.Advance(4 * time.Minute)

	f.expectPushCount(1)
}

func TestPush_OfARecurrenceAfterTheWindowIsSentAtOnce(t *testing.T) {
	f := startHome(t)

	f.reportLeakRecurrence(11 * time.Minute)

	f.expectPushCount(2)
}

func TestPush_OfAWarningThatRecursInsideTheWindowIsMerged(t *testing.T) {
	f := startHome(t)

	for _, status := range []string{"offline", "ok", "offline"} {
		f.reportDevice(kitchenID, object{"status": status})
	}
	f.advanceOnline(12 * time.Minute)

	f.expectPushCount(1)
}

func TestPush_OfALongFlowWarningIsDroppedAfterTheShutoff(t *testing.T) {
	f := startHome(t)

	f.report(object{"valve": buildValve("closed"), "events": []object{
		{"type": "long_flow_warning", "ts": f.Now().Add(-12 * time.Minute)},
		{"type": "long_flow"},
	}})

	f.expectPushCount(1)
	servertest.ExpectEqual(t, "long_flow", f.Pushes()[0].Data.EventType)
}

func TestPush_SkipsAMemberWhoDisabledItsType(t *testing.T) {
	f := startHome(t)
	preferences := object{"preferences": []object{{"eventType": "low_battery", "enabled": false}}}
	f.addMemberWithPhone().Put(f.Path("/notification-preferences"), preferences).ExpectStatus(http.StatusOK)

	f.reportDevice(kitchenID, object{"battery": 5})

	f.expectPushTokens(ownerToken)
}

func TestPush_ThatIsQueuedStopsWithItsRecipient(t *testing.T) {
	cases := map[string]func(f *fixture, member *servertest.User){
		"removal": func(f *fixture, member *servertest.User) {
			f.Owner.Delete(f.GetMemberPath(member)).ExpectStatus(http.StatusNoContent)
		},
		"sign-out": func(_ *fixture, member *servertest.User) {
			member.Post("/auth/logout", nil).ExpectStatus(http.StatusNoContent)
		},
		"token registered by another user": func(f *fixture, _ *servertest.User) {
			f.RegisterUser("stranger@example.com").RegisterPushToken(memberToken)
		},
	}
	for name, removeRecipient := range cases {
		t.Run(name, func(t *testing.T) {
			f := startHome(t)
			member := f.addMemberWithPhone()
			f.report(buildLeak(kitchenID))

			removeRecipient(f, member)

			f.expectPushTokens(ownerToken)
		})
	}
}
