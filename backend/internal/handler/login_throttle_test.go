package handler_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

const maxLoginFailures = 7

func exhaustLoginAttempts(client servertest.Client) {
	for range maxLoginFailures {
		postLogin(client, ownerEmail, wrongPassword).ExpectError(api.ErrorCodeInvalidCredentials)
	}
}

func TestLogin_RefusesTheRightPasswordAfterRepeatedFailures(t *testing.T) {
	server := servertest.Start(t)
	server.RegisterUser(ownerEmail)
	exhaustLoginAttempts(server.NewAnonymousClient())

	response := postLogin(server.NewAnonymousClient(), ownerEmail, servertest.Password)

	response.ExpectError(api.ErrorCodeRateLimited)
	servertest.ExpectEqual(t, "300", response.Header.Get("Retry-After"))
}

func TestLogin_RefusedAttemptsDoNotExtendTheThrottle(t *testing.T) {
	server := servertest.Start(t)
	server.RegisterUser(ownerEmail)
	exhaustLoginAttempts(server.NewAnonymousClient())

	server.JumpClock(4 * time.Minute)
	postLogin(server.NewAnonymousClient(), ownerEmail, wrongPassword).ExpectError(api.ErrorCodeRateLimited)
	server.JumpClock(time.Minute)

	postLogin(server.NewAnonymousClient(), ownerEmail, servertest.Password).ExpectStatus(http.StatusOK)
}

func TestLogin_ThrottleHoldsForConcurrentGuessesOnTwoReplicas(t *testing.T) {
	server := servertest.Start(t)
	server.RegisterUser(ownerEmail)
	replicas := []*servertest.Server{server, server.StartReplica()}

	actual := countConcurrentStatuses(30, func(index int) servertest.Response {
		return postLogin(replicas[index%2].NewAnonymousClient(), ownerEmail, wrongPassword)
	})

	servertest.ExpectEqual(
		t,
		map[int]int{http.StatusBadRequest: maxLoginFailures, http.StatusTooManyRequests: 23},
		actual,
	)
}

func TestLogin_DoesNotThrottleConcurrentSuccesses(t *testing.T) {
	server := servertest.Start(t)
	server.RegisterUser(ownerEmail)

	actual := countConcurrentStatuses(40, func(int) servertest.Response {
		return postLogin(server.NewAnonymousClient(), ownerEmail, servertest.Password)
	})

	servertest.ExpectEqual(t, map[int]int{http.StatusOK: 40}, actual)
}

func TestLogin_ThrottleDoesNotAffectASignedInPhone(t *testing.T) {
	server := servertest.Start(t)
	user := server.RegisterUser(ownerEmail)
	exhaustLoginAttempts(server.NewAnonymousClient())

	user.Post("/auth/refresh", nil).ExpectStatus(http.StatusOK)
	putPassword(user, servertest.Password).ExpectStatus(http.StatusNoContent)
}

func TestLogin_ThrottlesEachClientOfATrustedProxySeparately(t *testing.T) {
	server := servertest.Start(t, trustLoopback)
	server.RegisterUser(ownerEmail)
	exhaustLoginAttempts(forwardFor(server, "203.0.113.1"))

	postLogin(forwardFor(server, "203.0.113.2"), ownerEmail, servertest.Password).ExpectStatus(http.StatusOK)
}

func TestLogin_IgnoresAddressesBeforeTheOneThatTheProxyAdded(t *testing.T) {
	server := servertest.Start(t, trustLoopback)
	exhaustLoginAttempts(forwardFor(server, "203.0.113.1"))

	postLogin(forwardFor(server, "198.51.100.9, 203.0.113.1"), ownerEmail, wrongPassword).
		ExpectError(api.ErrorCodeRateLimited)
}

func TestLogin_IgnoresForwardedForFromAnUntrustedPeer(t *testing.T) {
	server := servertest.Start(t)
	exhaustLoginAttempts(forwardFor(server, "203.0.113.1"))

	postLogin(forwardFor(server, "203.0.113.2"), ownerEmail, wrongPassword).ExpectError(api.ErrorCodeRateLimited)
}

func TestLogin_CountsAnIPv6SubnetAsOneClient(t *testing.T) {
	server := servertest.Start(t, trustLoopback)
	exhaustLoginAttempts(forwardFor(server, "2001:db8::1"))

	postLogin(forwardFor(server, "2001:db8::2"), ownerEmail, wrongPassword).ExpectError(api.ErrorCodeRateLimited)
}

func TestLogin_LimitsGuessesAtOneAccountFromManyClients(t *testing.T) {
	server := servertest.Start(t, trustLoopback)

	actual := countConcurrentStatuses(35, func(index int) servertest.Response {
		return postLogin(forwardFor(server, fmt.Sprintf("203.0.113.%d", index+1)), ownerEmail, wrongPassword)
	})

	servertest.ExpectEqual(t, map[int]int{http.StatusBadRequest: 30, http.StatusTooManyRequests: 5}, actual)
}
