package service

import (
	"context"
	"errors"
	"fmt"
	"reflect"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

// CreateCommand queues a command for the hub. A repeated request returns the stored command.
func (s *Service) CreateCommand(
	ctx context.Context,
	caller Caller,
	hubID uuid.UUID,
	request api.CommandRequest,
) (api.Command, error) {
	now := s.Now()
	var stored db.Command
	err := db.RunInTransaction(ctx, s.Pool, func(queries *db.Queries) error {
		hub, membership, err := lockMemberHub(ctx, queries, caller, hubID)
		if err != nil {
			return err
		}
		if err := protocol.AuthorizeCommand(membership.Role, request.Kind); err != nil {
			return err
		}
		command, err := protocol.NormalizeCommand(request, caller.UserID, now)
		if err != nil {
			return err
		}
		stored, err = queries.InsertCommand(ctx, db.InsertCommandParams{
			ID: command.ID, HubID: hubID, Kind: command.Kind, Args: command.Args, State: api.CommandStateQueued,
			CreatedBy: caller.UserID, CreatedAt: now, ExpiresAt: command.ExpiresAt,
		})
		if errors.Is(err, pgx.ErrNoRows) {
			stored, err = getRepeatedCommand(ctx, queries, hubID, command)
			return err
		}
		if err != nil {
			return fmt.Errorf("insert command: command_id=%s: %w", command.ID, err)
		}
		if err := requireRelayable(ctx, queries, hub, command.Kind, now); err != nil {
			return err
		}
		return incrementSyncVersion(ctx, queries, hubID)
	})
	if err != nil {
		return api.Command{}, err
	}
	return s.expireIfDue(ctx, stored)
}

func getRepeatedCommand(
	ctx context.Context,
	queries *db.Queries,
	hubID uuid.UUID,
	command api.HubCommand,
) (db.Command, error) {
	stored, err := getCommand(ctx, queries, command.ID)
	if err != nil {
		return stored, err
	}
	isSameOrigin := stored.HubID == hubID && stored.CreatedBy == command.CreatedBy
	isSameRequest := stored.Kind == command.Kind && reflect.DeepEqual(stored.Args, command.Args)
	if !isSameOrigin || !isSameRequest {
		return stored, protocol.NewError(
			api.ErrorCodeCommandIDConflict,
			"id belongs to a different command: id=%s",
			command.ID,
		)
	}
	return stored, nil
}

func requireRelayable(ctx context.Context, queries *db.Queries, hub db.Hub, kind api.CommandKind, now time.Time) error {
	if !hub.RemoteEnabled {
		return protocol.NewError(api.ErrorCodeRemoteDisabled, "remoteEnabled is false: hubId=%s", hub.ID)
	}
	if !isHubOnline(hub, now) {
		return protocol.NewError(
			api.ErrorCodeHubOffline,
			"no telemetry for %s: hubId=%s",
			protocol.OfflineTimeout,
			hub.ID,
		)
	}
	if kind != api.CommandKindStartCycle {
		return nil
	}
	config, err := getHubConfig(ctx, queries, hub.ID)
	if err == nil && config.LeakAlertActive {
		return protocol.NewError(
			api.ErrorCodeLeakAlertActive,
			"%s is refused while a leak_detected alert is uncleared",
			kind,
		)
	}
	return err
}

// GetCommand returns a command of a hub that the caller belongs to.
func (s *Service) GetCommand(ctx context.Context, caller Caller, commandID uuid.UUID) (api.Command, error) {
	command, err := getCommand(ctx, s.queries, commandID)
	if err != nil {
		return api.Command{}, err
	}
	if _, err := requireMember(ctx, s.queries, caller, command.HubID); err != nil {
		return api.Command{}, replaceClientError(err, newCommandNotFoundError(commandID))
	}
	return s.expireIfDue(ctx, command)
}

// expireIfDue stores the expiry before reporting it, so a result that commits at the same time
// cannot change the state afterward.
func (s *Service) expireIfDue(ctx context.Context, command db.Command) (api.Command, error) {
	isPending := command.State == api.CommandStateQueued || command.State == api.CommandStateSent
	if !isPending || s.Now().Before(command.ExpiresAt) {
		return buildCommand(command), nil
	}
	if err := s.queries.ExpireCommand(ctx, command.ID); err != nil {
		return api.Command{}, fmt.Errorf("expire command: command_id=%s: %w", command.ID, err)
	}
	command, err := getCommand(ctx, s.queries, command.ID)
	return buildCommand(command), err
}

func getCommand(ctx context.Context, queries *db.Queries, commandID uuid.UUID) (db.Command, error) {
	command, err := queries.GetCommand(ctx, commandID)
	return command, wrapQueryError(
		err,
		"get command: command_id="+commandID.String(),
		newCommandNotFoundError(commandID),
	)
}

func buildCommand(command db.Command) api.Command {
	return api.Command{
		ID:        command.ID,
		HubID:     command.HubID,
		Kind:      command.Kind,
		Args:      command.Args,
		State:     command.State,
		ErrorCode: command.ErrorCode,
		CreatedBy: command.CreatedBy,
		CreatedAt: command.CreatedAt,
		ExpiresAt: command.ExpiresAt,
	}
}

func newCommandNotFoundError(commandID uuid.UUID) error {
	return protocol.NewError(api.ErrorCodeNotFound, "command not found: commandId=%s", commandID)
}
