package systemtest

import (
	"net/http"
	"testing"
	"time"

	"mainstay/dev/hub"
	"mainstay/dev/seed"
	"mainstay/internal/api"
)

// claimAsNextOwner makes a new account the only one of the system.
func claimAsNextOwner(s *system) {
	nextOwner, err := seed.SignIn(s.t.Context(), s.simulator, "next-owner@example.com")
	s.requireNoError(err)
	s.Accounts = []seed.Account{nextOwner}
	s.requireNoError(s.RegisterPushTokens(s.t.Context()))
	s.callAsOwner(
		http.MethodPost,
		"/hubs/claim",
		api.HubClaim{Serial: s.Serial, ClaimCode: s.ClaimCode, Timezone: "UTC"},
		nil,
	)
}

func TestRelease_TheNextOwnerGetsNoQueuedHistory(t *testing.T) {
	s := startSystem(t)
	s.SetFaults(hub.Faults{IsInternetCut: true})
	s.applyFlow(3, 10*time.Minute)
	s.setWet(detector, true)
	s.setWet(detector, false)
	s.callAsOwner(http.MethodDelete, s.GetPath(""), nil, nil)
	claimAsNextOwner(s)

	// The backlog reaches the server before the hub learns of the new claim.
	s.SetFaults(hub.Faults{})
	_, err := s.Upload(t.Context())
	s.requireNoError(err)
	s.advance(2 * time.Minute)

	s.expectEvents()
	expectEqual(s, 0, s.getMonthGallons())
	s.expectErrorCode(api.ErrorCodeNotFound, s.GetResource(t.Context(), "/snapshots/latest", nil))
}

func TestRelease_TheNextOwnerIsNotifiedOfALeakThatContinues(t *testing.T) {
	s := startSystem(t)
	s.setWet(detector, true)
	s.callAsOwner(http.MethodDelete, s.GetPath(""), nil, nil)
	s.advance(time.Minute)
	claimAsNextOwner(s)
	s.advance(0)
	s.expectAlerts("leak_detected active")
	s.expectPushes("leak_detected")
}

func TestRelease_TurnsOffAwayModeAndKeepsTheDevices(t *testing.T) {
	s := startSystem(t)
	s.runCommand("update_settings", api.CommandArgs{AwayMode: new(true)})
	s.callAsOwner(http.MethodDelete, "/me", api.AccountDeletion{Password: seed.Password}, nil)
	claimAsNextOwner(s)
	s.advance(0)
	state := s.getServerState().ReportedState
	expectEqual(s, false, state.Settings.AwayMode)
	expectEqual(s, len(s.deviceIDs), len(state.Devices))
}

func TestResetButton_ReleasesTheHubOnceItIsOnlineAgain(t *testing.T) {
	s := startSystem(t)
	s.SetFaults(hub.Faults{IsInternetCut: true})
	s.PressResetButton()
	savedState, err := s.SaveState()
	s.requireNoError(err)
	s.restartHub(savedState)
	s.SetFaults(hub.Faults{})
	s.advance(0)
	s.expectErrorCode(api.ErrorCodeNotFound, s.GetResource(t.Context(), "/state", nil))
	claimAsNextOwner(s)
	s.advance(time.Minute)
	expectEqual(s, true, s.GetInfo().Claimed)
}

func TestMemberRemoval_RevokesTheLocalKeyAtTheNextSync(t *testing.T) {
	s := startSystem(t)
	access := s.getLocalAccess(s.Accounts[1])
	s.callAsOwner(http.MethodDelete, s.GetPath("/members/"+access.MemberID.String()), nil, nil)
	s.advance(0)
	expectEqual(s, http.StatusUnauthorized, s.postLocalCommand(access, newCommand("close_valve", api.CommandArgs{})))
}
