package handler_test

import (
	"net"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
	"mainstay/internal/handler"
	"mainstay/internal/service"
)

const (
	ownerEmail     = "owner@example.com"
	memberEmail    = "member@example.com"
	otherUserEmail = "other-user@example.com"
	wrongPassword  = "wrong password"
	newPassword    = "another good password"
	wrongCode      = "00000000"
)

// trustLoopback makes the test's own connections count as those of a reverse proxy.
func trustLoopback(_ *service.Dependencies, options *handler.Options) {
	options.TrustedProxies = []net.IPNet{{IP: net.IPv4(127, 0, 0, 0), Mask: net.CIDRMask(8, 32)}}
}

func forwardFor(server *servertest.Server, clientAddress string) servertest.Client {
	return server.NewAnonymousClient().WithHeader("X-Forwarded-For", clientAddress)
}

func postLogin(client servertest.Client, email, password string) servertest.Response {
	return client.Post("/auth/login", api.Credentials{Email: email, Password: password})
}

// countConcurrentStatuses calls send requestCount times at once and counts the responses by status.
func countConcurrentStatuses(requestCount int, send func(index int) servertest.Response) map[int]int {
	statusCodes := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statusCodes[index] = send(index).StatusCode })
	}
	group.Wait()
	countByStatus := map[int]int{}
	for _, statusCode := range statusCodes {
		countByStatus[statusCode]++
	}
	return countByStatus
}

func expectInvalidField(t *testing.T, response servertest.Response, expectedField string) {
	t.Helper()
	servertest.ExpectEqual(
		t,
		&api.ErrorDetails{Field: &expectedField},
		response.ExpectError(api.ErrorCodeInvalidArgument).Details,
	)
}

func listUserHubs(user *servertest.User) []api.Hub {
	return servertest.Decode[api.HubList](user.Get("/hubs")).Hubs
}

func getSyncConfig(hub *servertest.Hub) api.HubConfig {
	return servertest.Decode[api.HubSync](hub.Get("/hub/sync")).Config
}

// reportLeak posts a wet detector, its event and the closed valve, under claimID if it is not nil.
func reportLeak(server *servertest.Server, hub *servertest.Hub, claimID *uuid.UUID) {
	detectorID := uuid.New()
	hub.Post("/telemetry", api.Telemetry{
		HubID:   hub.ID,
		ClaimID: claimID,
		TS:      server.Now(),
		Valve:   &api.Valve{Position: api.ValvePositionClosed, ProtectMode: true},
		Devices: &[]api.DeviceReport{
			{ID: detectorID, Type: new(api.DeviceTypeLeakDetector), Name: new("Sink"), Status: api.DeviceStatusAlarm},
		},
		Events: []api.EventReport{{Type: api.EventTypeLeakDetected, DeviceID: &detectorID}},
		Usage:  &[]api.UsageMinute{{MinuteStart: server.Now().Add(-time.Minute), Gallons: 3, PeakGpm: 3}},
	}).ExpectStatus(http.StatusOK)
}

func storeSnapshot(server *servertest.Server, hub *servertest.Hub) (snapshotID string) {
	snapshotID = uuid.NewString()
	upload := api.SnapshotUpload{TriggeredAt: server.Now(), Samples: []api.FlowSample{{T: server.Now()}}}
	hub.Put("/hub/snapshots/"+snapshotID, upload).ExpectStatus(http.StatusNoContent)
	return snapshotID
}

func listPushedTokens(server *servertest.Server) (tokens []string) {
	for _, record := range server.ListPushes() {
		tokens = append(tokens, record.Token)
	}
	slices.Sort(tokens)
	return tokens
}
