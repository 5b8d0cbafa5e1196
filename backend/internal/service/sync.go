package service

import (
	"context"
	"encoding/hex"
	"fmt"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

// incrementSyncVersion makes the hub's long poll return, on any replica, when the transaction commits.
func incrementSyncVersion(ctx context.Context, queries *db.Queries, hubID uuid.UUID) error {
	if err := queries.IncrementSyncVersion(ctx, hubID); err != nil {
		return fmt.Errorf("increment sync_version: hub_id=%s: %w", hubID, err)
	}
	return nil
}

// WaitForSyncVersion waits up to protocol.SyncTimeout for a version other than afterVersion,
// holding no database connection.
func (s *Service) WaitForSyncVersion(ctx context.Context, hubID uuid.UUID, afterVersion int64) error {
	// Subscribing before the first read leaves no interval in which a change is missed.
	wakes, unsubscribe := s.wakeups.Subscribe(hubID.String())
	defer unsubscribe()
	timeout := time.After(protocol.SyncTimeout)
	for {
		syncVersion, err := s.queries.GetSyncVersion(ctx, hubID)
		if err != nil {
			return fmt.Errorf("get sync_version: hub_id=%s: %w", hubID, err)
		}
		if syncVersion != afterVersion {
			return nil
		}
		select {
		case <-wakes:
		case <-timeout:
			return nil
		case <-s.shutdown:
			return nil
		case <-ctx.Done():
			return ctx.Err()
		}
	}
}

// GetHubSync returns the hub's configuration and pending commands. It reads the version first, so
// a change between its statements causes another sync.
func (s *Service) GetHubSync(ctx context.Context, hubID uuid.UUID) (api.HubSync, error) {
	now := s.Now()
	config, err := getHubConfig(ctx, s.queries, hubID)
	if err != nil {
		return api.HubSync{}, err
	}
	memberships, err := listHubMemberships(ctx, s.queries, hubID)
	if err != nil {
		return api.HubSync{}, err
	}
	commands, err := s.sendPendingCommands(ctx, hubID, memberships, now)
	if err != nil {
		return api.HubSync{}, err
	}

	result := api.HubSync{
		SyncVersion: config.SyncVersion,
		Config: api.HubConfig{
			ClaimID:         config.ClaimID,
			Timezone:        config.Timezone,
			LeakAlertActive: config.LeakAlertActive,
			Members:         make([]api.HubMember, len(memberships)),
		},
		Commands: make([]api.HubCommand, len(commands)),
	}
	for index, row := range memberships {
		result.Config.Members[index] = api.HubMember{
			MemberID: row.ID, UserID: row.UserID, Role: row.Role, SigningKey: hex.EncodeToString(row.SigningKey),
		}
	}
	for index, row := range commands {
		result.Commands[index] = api.HubCommand{
			ID: row.ID, Kind: row.Kind, Args: row.Args, CreatedBy: row.CreatedBy, ExpiresAt: row.ExpiresAt,
		}
	}
	if config.RemoteEnabled && config.HighRateUntil != nil {
		result.HighRateTelemetrySeconds = max(0, int(config.HighRateUntil.Sub(now).Seconds()))
	}
	return result, nil
}

func getHubConfig(ctx context.Context, queries *db.Queries, hubID uuid.UUID) (db.GetHubConfigRow, error) {
	config, err := queries.GetHubConfig(ctx, hubID)
	if err != nil {
		return config, fmt.Errorf("get hub config: hub_id=%s: %w", hubID, err)
	}
	return config, nil
}

// sendPendingCommands returns the commands of current members that can still run, and marks them
// sent. Every long poll calls it, so without a command it costs one read of one table.
func (s *Service) sendPendingCommands(
	ctx context.Context,
	hubID uuid.UUID,
	memberships []db.ListHubMembershipsRow,
	now time.Time,
) ([]db.Command, error) {
	params := db.ListPendingCommandsParams{HubID: hubID, Now: now}
	for _, membership := range memberships {
		params.UserIds = append(params.UserIds, membership.UserID)
	}
	commands, err := s.queries.ListPendingCommands(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list pending commands: hub_id=%s: %w", hubID, err)
	}
	if len(commands) == 0 {
		return nil, nil
	}
	commandIDs := make([]uuid.UUID, len(commands))
	for index, command := range commands {
		commandIDs[index] = command.ID
	}
	if err := s.queries.MarkCommandsSent(ctx, commandIDs); err != nil {
		return nil, fmt.Errorf("mark commands sent: hub_id=%s: %w", hubID, err)
	}
	return commands, nil
}
