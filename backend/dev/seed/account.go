package seed

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"mainstay/dev/apiclient"
	"mainstay/dev/simulation"
	"mainstay/internal/api"
)

// The test logins. Every account that this package creates has Password.
const (
	OwnerEmail  = "owner@example.com"
	MemberEmail = "member@example.com"
	Password    = "mainstay-dev"
)

// Account is a signed-in user.
type Account struct {
	api.Session
	Client apiclient.Client `json:"-"`
}

// SignIn registers email with Password, or logs in if it is registered.
func SignIn(ctx context.Context, simulator *simulation.Simulation, email string) (Account, error) {
	var session api.Session
	anonymous, credentials := simulator.NewClient(""), api.Credentials{Email: email, Password: Password}
	err := anonymous.Call(ctx, http.MethodPost, "/auth/register", credentials, &session)
	statusError, hasStatus := errors.AsType[*apiclient.StatusError](err)
	if hasStatus && statusError.Body.Code == api.ErrorCodeEmailAlreadyRegistered {
		err = anonymous.Call(ctx, http.MethodPost, "/auth/login", credentials, &session)
	}
	if err != nil {
		return Account{}, fmt.Errorf("sign in: email=%s: %w", email, err)
	}
	return Account{Session: session, Client: simulator.NewClient(session.Token)}, nil
}

// addMember goes through the invitation: mail, sign-in and code.
func addMember(
	ctx context.Context,
	simulator *simulation.Simulation,
	owner Account,
	hubID uuid.UUID,
	email string,
) (Account, error) {
	member, err := SignIn(ctx, simulator, email)
	if err != nil {
		return member, err
	}
	invitation := api.InvitationRequest{Email: email}
	if err := owner.Client.Call(ctx, http.MethodPost, "/hubs/"+hubID.String()+"/members", invitation, nil); err != nil {
		return member, err
	}
	if err := simulator.RunDueWork(ctx); err != nil {
		return member, err
	}
	mails := simulator.Mails.List(member.User.Email)
	if len(mails) == 0 {
		return member, fmt.Errorf("no invitation was mailed: email=%s", email)
	}
	acceptance := api.InvitationAcceptance{Code: mails[len(mails)-1].Code}
	return member, member.Client.Call(ctx, http.MethodPost, "/invitations/accept", acceptance, nil)
}
