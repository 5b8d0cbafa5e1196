package servertest

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/service"
)

// Password is the password of every user that RegisterUser creates.
const Password = "correct horse battery"

// User is a signed-in account.
type User struct {
	Client
	ID    uuid.UUID
	Email string
}

// Hub is a provisioned hub that sends requests with its token.
type Hub struct {
	Client
	ID        uuid.UUID
	Serial    string
	ClaimCode string
}

// Home is a claimed hub and its owner.
type Home struct {
	Owner *User
	Hub   *Hub
}

// RegisterUser creates an account with Password.
func (s *Server) RegisterUser(email string) *User {
	s.t.Helper()
	return s.createSession("/auth/register", email)
}

// Login creates another session for an account that RegisterUser created.
func (s *Server) Login(email string) *User {
	s.t.Helper()
	return s.createSession("/auth/login", email)
}

func (s *Server) createSession(path, email string) *User {
	s.t.Helper()
	session := Decode[api.Session](s.NewAnonymousClient().Post(path, api.Credentials{Email: email, Password: Password}))
	return &User{Client: s.NewClient(session.Token), ID: session.User.ID, Email: session.User.Email}
}

// ProvisionHub creates an unclaimed hub.
func (s *Server) ProvisionHub() *Hub {
	s.t.Helper()
	hub, err := service.ProvisionHub(s.t.Context(), s.Pool, fmt.Sprintf("MS-%06d", s.hubCount.Add(1)))
	if err != nil {
		s.t.Fatalf("provision hub: %v", err)
	}
	return &Hub{Client: s.NewClient(hub.HubToken), ID: hub.HubID, Serial: hub.Serial, ClaimCode: hub.ClaimCode}
}

// CreateHome registers owner@example.com, who claims a new hub.
func (s *Server) CreateHome() *Home {
	s.t.Helper()
	return s.RegisterUser("owner@example.com").ClaimHub(s.ProvisionHub())
}

// GetMailedCode returns the invitation or reset code in the latest mail to email.
func (s *Server) GetMailedCode(email string) string {
	s.t.Helper()
	mails := s.ListMailsTo(email)
	if len(mails) == 0 {
		s.t.Fatalf("expected a mail to %s, actual none", email)
	}
	return mails[len(mails)-1].Code
}

// ClaimHub claims hub in the zone UTC, with remote access off.
func (u *User) ClaimHub(hub *Hub) *Home {
	u.server.t.Helper()
	u.Post("/hubs/claim", api.HubClaim{Serial: hub.Serial, ClaimCode: hub.ClaimCode, Timezone: "UTC"}).
		ExpectStatus(http.StatusOK)
	return &Home{Owner: u, Hub: hub}
}

// RegisterPushToken registers an iOS token.
func (u *User) RegisterPushToken(token string) {
	u.server.t.Helper()
	u.Post("/me/push-tokens", api.PushTokenRegistration{Token: token, Platform: api.PlatformIos}).
		ExpectStatus(http.StatusNoContent)
}

// GetPath returns `/hubs/{id}` followed by suffix.
func (h *Home) GetPath(suffix string) string {
	return "/hubs/" + h.Hub.ID.String() + suffix
}

// InviteUser invites email and returns the mailed code.
func (h *Home) InviteUser(email string) string {
	h.Owner.server.t.Helper()
	h.Owner.Post(h.GetPath("/members"), api.InvitationRequest{Email: email}).ExpectStatus(http.StatusCreated)
	return h.Owner.server.GetMailedCode(email)
}

// AddMember registers email, who accepts an invitation. This sends one mail.
func (h *Home) AddMember(email string) *User {
	h.Owner.server.t.Helper()
	member := h.Owner.server.RegisterUser(email)
	member.Post("/invitations/accept", api.InvitationAcceptance{Code: h.InviteUser(email)}).ExpectStatus(http.StatusOK)
	return member
}

// GetMemberPath returns the path of user's membership.
func (h *Home) GetMemberPath(user *User) string {
	h.Owner.server.t.Helper()
	return h.GetPath("/members/" + Decode[api.LocalAccess](user.Get(h.GetPath("/local-access"))).MemberID.String())
}
