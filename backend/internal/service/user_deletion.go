package service

import (
	"context"
	"fmt"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/mail"
)

// DeleteUser releases the hubs that the caller owns, leaves the others and deletes the account.
func (s *Service) DeleteUser(ctx context.Context, caller Caller, deletion api.AccountDeletion) error {
	user, err := s.confirmPassword(ctx, caller, "password", deletion.Password)
	if err != nil {
		return err
	}
	return db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		if err := lockVerifiedUser(ctx, queries, user); err != nil {
			return err
		}
		hubs, err := queries.LockUserHubs(ctx, user.ID)
		if err != nil {
			return fmt.Errorf("lock hubs: user_id=%s: %w", user.ID, err)
		}
		for _, hub := range hubs {
			if hub.OwnerID != nil && *hub.OwnerID == user.ID {
				err = s.releaseLockedHub(ctx, queries, hub, mail.OwnerDeleted)
			} else {
				err = incrementSyncVersion(ctx, queries, hub.ID)
			}
			if err != nil {
				return err
			}
		}
		if err := queries.DeleteUser(ctx, user.ID); err != nil {
			return fmt.Errorf("delete user: user_id=%s: %w", user.ID, err)
		}
		return nil
	})
}
