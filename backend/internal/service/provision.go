package service

import (
	"context"
	"crypto/rand"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"mainstay/internal/db"
)

var serialPattern = regexp.MustCompile(`^[A-Z0-9][A-Z0-9-]{0,59}$`)

// ProvisionedHub holds a new hub's identity and secrets. Only hashes of the secrets are stored.
type ProvisionedHub struct {
	HubID     uuid.UUID `json:"hubId"`
	Serial    string    `json:"serial"`
	ClaimCode string    `json:"claimCode"`
	HubToken  string    `json:"hubToken"`
}

// ProvisionHub registers a hub, as a factory does.
func ProvisionHub(ctx context.Context, pool *pgxpool.Pool, serial string) (ProvisionedHub, error) {
	serial = strings.ToUpper(strings.TrimSpace(serial))
	if !serialPattern.MatchString(serial) {
		return ProvisionedHub{}, fmt.Errorf("serial must be 1 to 60 letters, digits and dashes, got %q", serial)
	}
	hub := ProvisionedHub{HubID: uuid.New(), Serial: serial, ClaimCode: generateCode(), HubToken: rand.Text()}
	rowCount, err := db.New(pool).CreateHub(ctx, db.CreateHubParams{
		ID:            hub.HubID,
		Serial:        serial,
		ClaimCodeHash: hashClaimCode(hub.HubID, hub.ClaimCode),
		TokenHash:     hashSecret(hub.HubToken),
	})
	if err != nil {
		return ProvisionedHub{}, fmt.Errorf("create hub: serial=%s: %w", serial, err)
	}
	if rowCount == 0 {
		return ProvisionedHub{}, fmt.Errorf("serial %s is already provisioned", serial)
	}
	return hub, nil
}

// AuthenticateHub returns the id of the hub that token belongs to.
func (s *Service) AuthenticateHub(ctx context.Context, token string) (uuid.UUID, error) {
	hubID, err := s.queries.GetHubIDByTokenHash(ctx, hashSecret(token))
	return hubID, wrapQueryError(err, "get hub by token", errUnauthenticated)
}

func hashClaimCode(hubID uuid.UUID, claimCode string) []byte {
	return hashSecret(hubID.String() + claimCode)
}
