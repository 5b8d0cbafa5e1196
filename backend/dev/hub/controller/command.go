package controller

import (
	"maps"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

// accepted is the error code of a command that was not refused.
const accepted api.CommandErrorCode = ""

// commandRetention is the time for which a result answers repeats of its id.
const commandRetention = 24 * time.Hour

// RunCommand runs command unless it has expired or its id has a result, and returns the first
// result of that id. The caller sets HubID.
func (c *Controller) RunCommand(command api.HubCommand) api.Command {
	if result, isRepeat := c.Commands[command.ID]; isRepeat {
		return result
	}
	now := c.GetWallTime()
	result := api.Command{
		ID:        command.ID,
		Kind:      command.Kind,
		Args:      command.Args,
		State:     api.CommandStateAcked,
		CreatedBy: command.CreatedBy,
		CreatedAt: now,
		ExpiresAt: command.ExpiresAt,
	}
	if !now.Before(command.ExpiresAt) {
		result.State = api.CommandStateExpired
	} else if errorCode := c.checkAndDispatchCommand(command); errorCode != accepted {
		result.State, result.ErrorCode = api.CommandStateFailed, &errorCode
	}
	maps.DeleteFunc(c.Commands, func(_ uuid.UUID, old api.Command) bool {
		return now.Sub(old.CreatedAt) > commandRetention
	})
	c.Commands[command.ID] = result
	if result.State != api.CommandStateExpired {
		c.IsReportDue = true
		c.Step(c.now)
	}
	return result
}

// RunRelayedCommand runs a command from the server and queues its result.
func (c *Controller) RunRelayedCommand(command api.HubCommand) {
	if result := c.RunCommand(command); result.State != api.CommandStateExpired {
		c.recordResult(api.CommandResult{ID: result.ID, State: result.State, ErrorCode: result.ErrorCode})
	}
}

func (c *Controller) checkAndDispatchCommand(command api.HubCommand) api.CommandErrorCode {
	member, isMember := c.FindMember(func(member api.HubMember) bool { return member.UserID == command.CreatedBy })
	if !isMember || protocol.AuthorizeCommand(member.Role, command.Kind) != nil {
		return api.CommandErrorCodePermissionDenied
	}
	var err error
	if command.Args, err = protocol.NormalizeCommandArgs(command.Kind, command.Args); err != nil {
		return api.CommandErrorCodeInvalidArgument
	}
	return c.dispatchCommand(command)
}

func (c *Controller) dispatchCommand(command api.HubCommand) api.CommandErrorCode {
	args, userID := command.Args, &command.CreatedBy
	switch command.Kind {
	case api.CommandKindCloseValve:
		return c.closeValveManually(userID)
	case api.CommandKindOpenValve:
		return c.openValve(args, userID)
	case api.CommandKindUpdateSettings:
		c.UpdateSettings(protocol.GetSettingsUpdate(args), userID)
	case api.CommandKindPauseFlowLimits:
		c.pauseFlowLimits(*args.DurationMinutes, userID)
	case api.CommandKindResetFlowTimer:
		c.restartFlowTimer()
	case api.CommandKindStartCycle:
		return c.requestCycle(*args.DeviceID, *args.StartMode, userID)
	case api.CommandKindCancelCycle:
		return c.cancelCycle(*args.CycleID, userID)
	case api.CommandKindRenameDevice:
		return c.renameDevice(*args.DeviceID, *args.Name)
	case api.CommandKindStartPairing:
		return c.startPairing(command)
	case api.CommandKindStopPairing:
		c.Pairing = nil
	case api.CommandKindRemoveDevice:
		return c.removeDevice(*args.DeviceID, userID)
	}
	return accepted
}
