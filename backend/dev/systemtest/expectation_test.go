package systemtest

import (
	"errors"
	"slices"

	"mainstay/dev/apiclient"
	"mainstay/internal/api"
)

func (s *system) getServerState() api.HubState {
	s.t.Helper()
	return getResource[api.HubState](s, "/state")
}

func (s *system) expectPosition(expected api.ValvePosition) {
	s.t.Helper()
	expectEqual(s, expected, s.getServerState().ReportedState.Valve.Position)
}

// expectPushes checks that each member got exactly these pushes, in this order.
func (s *system) expectPushes(expected ...api.EventType) {
	s.t.Helper()
	for _, account := range s.Accounts {
		var actual []api.EventType
		for _, push := range s.simulator.Pushes.List(account.User.Email) {
			actual = append(actual, push.Data.EventType)
		}
		expectEqual(s, expected, actual)
	}
}

// expectAlerts takes each alert as "type state".
func (s *system) expectAlerts(expected ...string) {
	s.t.Helper()
	var actual []string
	for _, alert := range getResource[api.AlertList](s, "/alerts").Alerts {
		actual = append(actual, string(alert.Event.Type)+" "+string(alert.State))
	}
	expectEqual(s, expected, actual)
}

// listEvents leaves out the events that added the devices of the test home.
func (s *system) listEvents() []api.Event {
	s.t.Helper()
	events, err := s.ListEvents(s.t.Context())
	s.requireNoError(err)
	return slices.DeleteFunc(events, func(event api.Event) bool {
		return event.Type == api.EventTypeDeviceAdded && slices.Contains(s.deviceIDs, *event.DeviceID)
	})
}

func (s *system) expectEvents(expected ...api.EventType) {
	s.t.Helper()
	var actual []api.EventType
	for _, event := range s.listEvents() {
		actual = append(actual, event.Type)
	}
	expectEqual(s, expected, actual)
}

func (s *system) getMonthGallons() float64 {
	s.t.Helper()
	return getResource[api.Usage](s, "/usage").Totals.Month
}

func (s *system) expectErrorCode(expected api.ErrorCode, err error) {
	s.t.Helper()
	statusError, hasStatus := errors.AsType[*apiclient.StatusError](err)
	if !hasStatus {
		s.t.Fatalf("actual error %v, expected code %s", err, expected)
	}
	expectEqual(s, expected, statusError.Body.Code)
}
