package service

import (
	"context"
	"crypto/subtle"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

const (
	maxClaimAttempts  = 5
	claimLockDuration = 15 * time.Minute
	defaultHomeName   = "Home"
)

var errSerialNotFound = protocol.NewError(api.ErrorCodeNotFound, "no hub has this serial")

// ClaimHub makes the caller the owner of the hub whose serial and code claim holds.
func (s *Service) ClaimHub(ctx context.Context, caller Caller, input api.HubClaim) (api.Hub, error) {
	claim, err := normalizeClaim(input)
	if err != nil {
		return api.Hub{}, err
	}
	var claimedHub api.Hub
	// A refusal is not the transaction's error, because the failed attempt must be committed.
	var refusal *protocol.Error
	err = db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		if _, err := lockUser(ctx, queries, caller.UserID); err != nil {
			return err
		}
		hub, err := s.verifyClaim(ctx, queries, claim)
		if err != nil && !errors.As(err, &refusal) {
			return err
		}
		var increment int32
		if refusal != nil && refusal.Code != api.ErrorCodeClaimLocked {
			increment = 1
		}
		err = s.incrementThrottles(ctx, queries, getClaimThrottles(caller), increment)
		if err == nil && refusal == nil {
			claimedHub, err = s.assignOwner(ctx, queries, hub.ID, caller, claim)
		}
		return err
	})
	if err == nil && refusal != nil {
		return api.Hub{}, refusal
	}
	return claimedHub, err
}

func normalizeClaim(claim api.HubClaim) (_ api.HubClaim, err error) {
	claim.Serial = compactInput(claim.Serial)
	if !serialPattern.MatchString(claim.Serial) {
		return claim, protocol.NewFieldError("serial", "must have 1 to 60 letters and digits")
	}
	if claim.ClaimCode, err = normalizeCode("claimCode", claim.ClaimCode); err != nil {
		return claim, err
	}
	name := defaultHomeName
	if claim.Name != nil {
		if name, err = protocol.NormalizeName("name", *claim.Name); err != nil {
			return claim, err
		}
	}
	claim.Name = &name
	return claim, validateTimezone(claim.Timezone)
}

// verifyClaim locks the hub, so concurrent attempts are counted one by one.
func (s *Service) verifyClaim(ctx context.Context, queries *db.Queries, claim api.HubClaim) (db.Hub, error) {
	hub, err := queries.LockHubBySerial(ctx, claim.Serial)
	if errors.Is(err, pgx.ErrNoRows) {
		return hub, errSerialNotFound
	}
	if err != nil {
		return hub, fmt.Errorf("lock hub: serial=%s: %w", claim.Serial, err)
	}
	now := s.Now()
	switch {
	case hub.ClaimID != nil:
		return hub, protocol.NewError(api.ErrorCodeHubAlreadyClaimed, "hub %s has an owner", hub.Serial)
	case hub.ClaimLockedUntil != nil && hub.ClaimLockedUntil.After(now):
		return hub, protocol.NewRetryError(
			api.ErrorCodeClaimLocked,
			hub.ClaimLockedUntil.Sub(now),
			"too many wrong claim codes",
		)
	case subtle.ConstantTimeCompare(hub.ClaimCodeHash, hashClaimCode(hub.ID, claim.ClaimCode)) == 0:
		return hub, rejectClaimCode(ctx, queries, hub, now)
	default:
		return hub, nil
	}
}

// rejectClaimCode counts the failure, starts the lockout at the limit, and returns `claim_code_rejected`.
func rejectClaimCode(ctx context.Context, queries *db.Queries, hub db.Hub, now time.Time) error {
	lockout := db.UpdateClaimLockoutParams{ID: hub.ID, FailedClaimCount: hub.FailedClaimCount + 1}
	remainingAttempts := maxClaimAttempts - int(lockout.FailedClaimCount)
	if remainingAttempts == 0 {
		lockout.FailedClaimCount = 0
		lockout.ClaimLockedUntil = new(now.Add(claimLockDuration))
	}
	if err := queries.UpdateClaimLockout(ctx, lockout); err != nil {
		return fmt.Errorf("update claim lockout: hub_id=%s: %w", hub.ID, err)
	}
	return &protocol.Error{
		Code:    api.ErrorCodeClaimCodeRejected,
		Message: "claimCode does not match the hub",
		Details: &api.ErrorDetails{RemainingAttempts: &remainingAttempts},
	}
}

func (s *Service) assignOwner(
	ctx context.Context,
	queries *db.Queries,
	hubID uuid.UUID,
	caller Caller,
	claim api.HubClaim,
) (api.Hub, error) {
	hub, err := queries.ClaimHub(ctx, db.ClaimHubParams{
		ID:       hubID,
		ClaimID:  uuid.New(),
		OwnerID:  caller.UserID,
		Name:     *claim.Name,
		Timezone: claim.Timezone,
		Now:      s.Now(),
	})
	if err != nil {
		return api.Hub{}, fmt.Errorf("claim hub: hub_id=%s: %w", hubID, err)
	}
	return s.addMember(ctx, queries, hub, uuid.New(), caller.UserID, api.RoleOwner)
}
