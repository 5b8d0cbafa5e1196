package service

import "time"

const (
	shortThrottleWindow = 5 * time.Minute
	throttleWindow      = 15 * time.Minute
	// A household, or a mobile carrier's customers, share one client address.
	maxFailuresPerClient = 300
)

// One client reaches its own limit before the account's, so it cannot block the other clients.
func getLoginThrottles(email, clientAddress string) []throttle {
	return []throttle{
		{name: "login_account_client", subject: email + " " + clientAddress, limit: 7, window: shortThrottleWindow},
		{name: "login_account", subject: email, limit: 30, window: throttleWindow},
		{name: "login_client", subject: clientAddress, limit: maxFailuresPerClient, window: throttleWindow},
	}
}

func getRegistrationThrottles(clientAddress string) []throttle {
	return []throttle{{name: "registration_client", subject: clientAddress, limit: 100, window: throttleWindow}}
}

// The subject is the session, so failed logins and other phones have no effect on it.
func getPasswordCheckThrottles(caller Caller) []throttle {
	return []throttle{
		{name: "password_check_session", subject: caller.SessionID.String(), limit: 7, window: throttleWindow},
	}
}

func getResetRequestThrottles(email, clientAddress string) []throttle {
	return []throttle{
		{name: "reset_request_account", subject: email, limit: 5, window: throttleWindow},
		{name: "reset_request_client", subject: clientAddress, limit: maxFailuresPerClient, window: throttleWindow},
	}
}

func getResetCodeThrottles(email, clientAddress string) []throttle {
	return []throttle{
		{name: "reset_code_account_client", subject: email + " " + clientAddress, limit: 5, window: throttleWindow},
		{name: "reset_code_account", subject: email, limit: 30, window: throttleWindow},
		{name: "reset_code_client", subject: clientAddress, limit: maxFailuresPerClient, window: throttleWindow},
	}
}

func getInvitationThrottles(caller Caller, email string) []throttle {
	return []throttle{
		{name: "invitation_user_recipient", subject: caller.UserID.String() + " " + email, limit: 5, window: time.Hour},
		{name: "invitation_user", subject: caller.UserID.String(), limit: 50, window: time.Hour},
	}
}

// A guess is compared with every pending invitation, so creating accounts must not add guesses.
func getInvitationCodeThrottles(caller Caller, clientAddress string) []throttle {
	return []throttle{
		{name: "invitation_code_user", subject: caller.UserID.String(), limit: 10, window: throttleWindow},
		{name: "invitation_code_client", subject: clientAddress, limit: maxFailuresPerClient, window: throttleWindow},
	}
}

// Each hub has its own lockout; this limits one user's search across serials.
func getClaimThrottles(caller Caller) []throttle {
	return []throttle{{name: "claim_user", subject: caller.UserID.String(), limit: 30, window: throttleWindow}}
}
