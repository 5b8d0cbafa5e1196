package testbed

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"mainstay/dev/apiclient"
	"mainstay/internal/api"
	"mainstay/internal/db"
)

// HubTokenPrefix precedes a home's number in its hub's token, so that pgbench can derive the token.
const HubTokenPrefix = "testbed-hub-"

const password = "testbed-password"

var platformByRole = map[api.Role]api.Platform{api.RoleOwner: "ios", api.RoleMember: "android"}

// Home is a claimed hub with remote access on, an owner and a member.
type Home struct {
	Number   int
	HubID    uuid.UUID
	ClaimID  uuid.UUID
	HubToken string
	// PushTokens has one token for each of the two users.
	PushTokens []string
}

// CreateHomes inserts homeCount homes, numbered from firstNumber. Going through the API instead
// would spend minutes on password hashes and reach the throttles.
func (t *Testbed) CreateHomes(ctx context.Context, firstNumber, homeCount int) ([]Home, error) {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.MinCost)
	if err != nil {
		return nil, err
	}
	homes := make([]Home, homeCount)
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(int(t.Pool.Config().MaxConns))
	for index := range homes {
		number := firstNumber + index
		homes[index] = Home{
			Number:   number,
			HubID:    uuid.New(),
			ClaimID:  uuid.New(),
			HubToken: fmt.Sprint(HubTokenPrefix, number),
		}
		group.Go(func() error {
			return db.RunInTransaction(ctx, t.Pool, func(queries *db.Queries) error {
				return homes[index].insertHome(ctx, queries, passwordHash)
			})
		})
	}
	if err := group.Wait(); err != nil {
		return nil, fmt.Errorf("create homes: %w", err)
	}
	return homes, nil
}

// SignInOwner returns a client with a session of the home's owner.
func (h Home) SignInOwner(ctx context.Context, transport http.RoundTripper) (apiclient.Client, error) {
	var session api.Session
	credentials := api.Credentials{Email: h.getEmail(api.RoleOwner), Password: password}
	err := NewClient(transport, "").Call(ctx, http.MethodPost, "/auth/login", credentials, &session)
	return NewClient(transport, session.Token), err
}

// GetPath returns the API path of suffix under the home's hub.
func (h Home) GetPath(suffix string) string {
	return "/hubs/" + h.HubID.String() + suffix
}

// GetTokenHash returns HubToken as the server stores it.
func (h Home) GetTokenHash() []byte {
	hash := sha256.Sum256([]byte(h.HubToken))
	return hash[:]
}

func (h Home) getEmail(role api.Role) string {
	return fmt.Sprintf("%s-%d@example.com", role, h.Number)
}

func (h *Home) insertHome(ctx context.Context, queries *db.Queries, passwordHash []byte) error {
	hub := db.CreateHubParams{
		ID:            h.HubID,
		Serial:        fmt.Sprint("MS-", h.Number),
		ClaimCodeHash: []byte{},
		TokenHash:     h.GetTokenHash(),
	}
	if _, err := queries.CreateHub(ctx, hub); err != nil {
		return err
	}
	ownerID, err := h.insertMember(ctx, queries, api.RoleOwner, passwordHash)
	if err != nil {
		return err
	}
	if _, err := h.insertMember(ctx, queries, api.RoleMember, passwordHash); err != nil {
		return err
	}
	claim := db.ClaimHubParams{
		ID:       h.HubID,
		ClaimID:  h.ClaimID,
		OwnerID:  ownerID,
		Name:     "Home",
		Timezone: "America/Chicago",
		Now:      time.Now(),
	}
	if _, err := queries.ClaimHub(ctx, claim); err != nil {
		return err
	}
	_, err = queries.UpdateHome(ctx, db.UpdateHomeParams{ID: h.HubID, RemoteEnabled: new(true)})
	return err
}

func (h *Home) insertMember(
	ctx context.Context,
	queries *db.Queries,
	role api.Role,
	passwordHash []byte,
) (uuid.UUID, error) {
	userID, now := uuid.New(), time.Now()
	if _, err := queries.CreateUser(
		ctx,
		db.CreateUserParams{ID: userID, Email: h.getEmail(role), PasswordHash: passwordHash, Now: now},
	); err != nil {
		return userID, err
	}
	signingKey := make([]byte, sha256.Size)
	rand.Read(signingKey)
	membership := db.CreateMembershipParams{
		ID:         uuid.New(),
		HubID:      h.HubID,
		UserID:     userID,
		Role:       role,
		SigningKey: signingKey,
		Now:        now,
	}
	if _, err := queries.CreateMembership(ctx, membership); err != nil {
		return userID, err
	}
	pushToken := fmt.Sprintf("%s-%d", role, h.Number)
	h.PushTokens = append(h.PushTokens, pushToken)
	return userID, queries.UpsertPushToken(
		ctx,
		db.UpsertPushTokenParams{Token: pushToken, Platform: platformByRole[role], UserID: userID, Now: now},
	)
}
