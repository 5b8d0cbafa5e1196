package systemtest

import (
	"net/http"
	"testing"
	"time"

	"mainstay/dev/hub"
	"mainstay/dev/seed"
	"mainstay/internal/api"
)

// claimAsBuyer makes a new account the only one of the system.
func claimAsBuyer(s *system) {
	buyer, err := seed.SignIn(s.t.Context(), s.sim, "buyer@example.com")
	s.check(err)
	s.Accounts = []seed.Account{buyer}
	s.check(s.RegisterPushTokens(s.t.Context()))
	s.callAsOwner(http.MethodPost, "/hubs/claim", api.HubClaim{Serial: s.Serial, ClaimCode: s.ClaimCode, Timezone: "UTC"}, nil)
}

func TestRelease_TheNextOwnerGetsNoQueuedHistory(t *testing.T) {
	s := startSystem(t)
	s.SetFaults(hub.Faults{IsInternetCut: true})
	s.drawWater(3, 10*time.Minute)
	s.setWet(detector, true)
	s.setWet(detector, false)
	s.callAsOwner(http.MethodDelete, s.GetPath(""), nil, nil)
	claimAsBuyer(s)

	// The backlog reaches the server before the hub learns of the new claim.
	s.SetFaults(hub.Faults{})
	_, err := s.Upload(t.Context())
	s.check(err)
	s.advance(2 * time.Minute)

	s.expectEvents()
	expectEqual(s, 0, s.getMonthGallons())
	s.expectErrorCode(api.ErrorCodeNotFound, s.GetResource(t.Context(), "/snapshots/latest", nil))
}

func TestRelease_TheNextOwnerIsToldOfALeakThatContinues(t *testing.T) {
	s := startSystem(t)
	s.setWet(detector, true)
	s.callAsOwner(http.MethodDelete, s.GetPath(""), nil, nil)
	s.advance(time.Minute)
	claimAsBuyer(s)
	s.advance(0)
	s.expectAlerts("leak_detected active")
	s.expectPushes("leak_detected")
}

func TestRelease_TurnsOffAwayModeAndKeepsTheDevices(t *testing.T) {
	s := startSystem(t)
	s.runCommand("update_settings", api.CommandArgs{AwayMode: new(true)})
	s.callAsOwner(http.MethodDelete, "/me", api.AccountDeletion{Password: seed.Password}, nil)
	claimAsBuyer(s)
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
	s.check(err)
	s.restartHub(savedState)
	s.SetFaults(hub.Faults{})
	s.advance(0)
	s.expectErrorCode(api.ErrorCodeNotFound, s.GetResource(t.Context(), "/state", nil))
	claimAsBuyer(s)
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
