package handler_test

import (
	"net/http"
	"testing"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func disableNotifications(
	home *servertest.Home,
	user *servertest.User,
	eventTypes ...api.EventType,
) servertest.Response {
	var update api.NotificationPreferences
	for _, eventType := range eventTypes {
		update.Preferences = append(update.Preferences, api.NotificationPreference{EventType: eventType})
	}
	return user.Put(home.GetPath("/notification-preferences"), update)
}

func listPreferences(home *servertest.Home, user *servertest.User) []api.NotificationPreference {
	response := user.Get(home.GetPath("/notification-preferences"))
	return servertest.Decode[api.NotificationPreferences](response).Preferences
}

func listDisabledNotifications(home *servertest.Home, user *servertest.User) (eventTypes []api.EventType) {
	for _, preference := range listPreferences(home, user) {
		if !preference.Enabled {
			eventTypes = append(eventTypes, preference.EventType)
		}
	}
	return eventTypes
}

func TestGetNotificationPreferences_MarksTheLockedTypes(t *testing.T) {
	home := servertest.Start(t).CreateHome()

	var actual []api.EventType
	for _, preference := range listPreferences(home, home.Owner) {
		if *preference.Locked {
			actual = append(actual, preference.EventType)
		}
	}

	servertest.ExpectEqual(t, []api.EventType{api.EventTypeLeakDetected, api.EventTypeShutoffFailed}, actual)
}

func TestUpdateNotificationPreferences_AffectsOnlyTheCaller(t *testing.T) {
	home := servertest.Start(t).CreateHome()
	member := home.AddMember(memberEmail)

	disableNotifications(home, member, api.EventTypeSaltLow).ExpectStatus(http.StatusOK)

	servertest.ExpectEqual(t, []api.EventType{api.EventTypeSaltLow}, listDisabledNotifications(home, member))
	servertest.ExpectEqual(t, nil, listDisabledNotifications(home, home.Owner))
}

func TestUpdateNotificationPreferences_StoresNothingWithALockedType(t *testing.T) {
	home := servertest.Start(t).CreateHome()

	expectInvalidField(
		t,
		disableNotifications(home, home.Owner, api.EventTypeSaltLow, api.EventTypeLeakDetected),
		"enabled",
	)

	servertest.ExpectEqual(t, nil, listDisabledNotifications(home, home.Owner))
}

func TestUpdateNotificationPreferences_RefusesATypeWithoutAnAlert(t *testing.T) {
	home := servertest.Start(t).CreateHome()

	expectInvalidField(t, disableNotifications(home, home.Owner, api.EventTypeValveOpened), "eventType")
}

func TestUpdateNotificationPreferences_RequiresEnabled(t *testing.T) {
	home := servertest.Start(t).CreateHome()

	expectInvalidField(
		t,
		home.Owner.Put(home.GetPath("/notification-preferences"), `{"preferences":[{"eventType":"high_flow"}]}`),
		"enabled",
	)
}
