package handler_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp/cmpopts"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func postClaim(client servertest.Client, serial, claimCode string) servertest.Response {
	return client.Post("/hubs/claim", api.HubClaim{Serial: serial, ClaimCode: claimCode, Timezone: "UTC"})
}

func startClaim(t *testing.T) (*servertest.Server, *servertest.User, *servertest.Hub) {
	server := servertest.Start(t)
	return server, server.RegisterUser(ownerEmail), server.ProvisionHub()
}

func lockClaim(user *servertest.User, hub *servertest.Hub) {
	for range 5 {
		postClaim(user.Client, hub.Serial, wrongCode).ExpectError(api.ErrorCodeClaimCodeRejected)
	}
}

func TestClaimHub_MakesTheCallerTheOwner(t *testing.T) {
	_, user, hub := startClaim(t)
	claim := api.HubClaim{
		Serial: hub.Serial, ClaimCode: hub.ClaimCode, Timezone: "Asia/Kolkata", Name: new(" Lake house "),
	}

	actual := servertest.Decode[api.Hub](user.Post("/hubs/claim", claim))

	expected := api.Hub{
		ID:               hub.ID,
		Serial:           hub.Serial,
		Name:             "Lake house",
		OwnerID:          user.ID,
		Role:             api.RoleOwner,
		Timezone:         "Asia/Kolkata",
		UtcOffsetMinutes: 330,
	}
	servertest.ExpectEqual(t, expected, actual, cmpopts.IgnoreFields(api.Hub{}, "MemberID"))
}

func TestClaimHub_AcceptsTheSerialAndCodeAsTyped(t *testing.T) {
	_, user, hub := startClaim(t)
	typedSerial := strings.ToLower(strings.ReplaceAll(hub.Serial, "-", " "))
	typedCode := strings.NewReplacer("0", "O", "1", "l").
		Replace(strings.ToLower(" " + hub.ClaimCode[:4] + " – " + hub.ClaimCode[4:]))

	postClaim(user.Client, typedSerial, typedCode).ExpectStatus(http.StatusOK)
}

func TestClaimHub_CountsDownTheRemainingAttempts(t *testing.T) {
	_, user, hub := startClaim(t)
	var actual []int
	for range 5 {
		refusal := postClaim(user.Client, hub.Serial, wrongCode).ExpectError(api.ErrorCodeClaimCodeRejected)
		actual = append(actual, *refusal.Details.RemainingAttempts)
	}

	servertest.ExpectEqual(t, []int{4, 3, 2, 1, 0}, actual)
}

func TestClaimHub_LocksForEveryoneAfterFiveWrongCodes(t *testing.T) {
	server, user, hub := startClaim(t)
	lockClaim(server.RegisterUser(otherUserEmail), hub)

	response := postClaim(user.Client, hub.Serial, hub.ClaimCode)

	response.ExpectError(api.ErrorCodeClaimLocked)
	servertest.ExpectEqual(t, "900", response.Header.Get("Retry-After"))
}

func TestClaimHub_UnlocksAfterFifteenMinutes(t *testing.T) {
	server, user, hub := startClaim(t)
	lockClaim(user, hub)

	server.JumpClock(15*time.Minute - time.Second)
	postClaim(user.Client, hub.Serial, wrongCode).ExpectError(api.ErrorCodeClaimLocked)
	server.JumpClock(time.Second)

	postClaim(user.Client, hub.Serial, hub.ClaimCode).ExpectStatus(http.StatusOK)
}

func createClaimants(server *servertest.Server, userCount int) []servertest.Client {
	replicas := []*servertest.Server{server, server.StartReplica()}
	clients := make([]servertest.Client, userCount)
	for index := range clients {
		clients[index] = server.RegisterUser(fmt.Sprintf("user%d@example.com", index)).WithReplica(replicas[index%2])
	}
	return clients
}

func TestClaimHub_ChecksOnlyFiveOfManyConcurrentCodes(t *testing.T) {
	server, _, hub := startClaim(t)
	clients := createClaimants(server, 8)

	actual := countConcurrentStatuses(40, func(index int) servertest.Response {
		return postClaim(clients[index%8], hub.Serial, wrongCode)
	})

	servertest.ExpectEqual(t, map[int]int{http.StatusForbidden: 5, http.StatusLocked: 35}, actual)
}

func TestClaimHub_GivesTheHubToOneOfConcurrentClaimants(t *testing.T) {
	server, _, hub := startClaim(t)
	clients := createClaimants(server, 8)

	actual := countConcurrentStatuses(8, func(index int) servertest.Response {
		return postClaim(clients[index], hub.Serial, hub.ClaimCode)
	})

	servertest.ExpectEqual(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, actual)
}

func TestClaimHub_DoesNotCheckTheCodeOfAClaimedHub(t *testing.T) {
	server := servertest.Start(t)
	hub := server.CreateHome().Hub

	postClaim(server.RegisterUser(otherUserEmail).Client, hub.Serial, wrongCode).
		ExpectError(api.ErrorCodeHubAlreadyClaimed)
}

func TestClaimHub_ThrottlesASearchAcrossSerials(t *testing.T) {
	_, user, _ := startClaim(t)

	actual := countConcurrentStatuses(32, func(index int) servertest.Response {
		return postClaim(user.Client, fmt.Sprintf("XX-%d", index), wrongCode)
	})

	servertest.ExpectEqual(t, map[int]int{http.StatusNotFound: 30, http.StatusTooManyRequests: 2}, actual)
}

func TestClaimHub_RefusesAnInvalidField(t *testing.T) {
	_, user, hub := startClaim(t)
	claimByField := map[string]api.HubClaim{
		"serial":    {Serial: "MS\x00", ClaimCode: hub.ClaimCode, Timezone: "UTC"},
		"claimCode": {Serial: hub.Serial, ClaimCode: " - ", Timezone: "UTC"},
		"timezone":  {Serial: hub.Serial, ClaimCode: hub.ClaimCode},
		"name":      {Serial: hub.Serial, ClaimCode: hub.ClaimCode, Timezone: "UTC", Name: new(" ")},
	}
	for field, claim := range claimByField {
		expectInvalidField(t, user.Post("/hubs/claim", claim), field)
	}
}
