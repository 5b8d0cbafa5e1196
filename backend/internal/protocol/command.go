package protocol

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
)

const maxPauseMinutes = 480

// AuthorizeCommand returns a `permission_denied` Error unless role may run kind.
func AuthorizeCommand(role api.Role, kind api.CommandKind) error {
	isOwnerOnly := kind == api.CommandKindStartPairing ||
		kind == api.CommandKindStopPairing ||
		kind == api.CommandKindRemoveDevice
	if isOwnerOnly && role != api.RoleOwner {
		return NewError(api.ErrorCodePermissionDenied, "command %s requires role owner, got %s", kind, role)
	}
	return nil
}

// NormalizeCommand validates request and returns the command that a hub runs. Its expiry
// defaults to and is clamped to CommandLifetime from now, and may be in the past.
func NormalizeCommand(request api.CommandRequest, createdBy uuid.UUID, now time.Time) (api.HubCommand, error) {
	if request.ID == uuid.Nil {
		return api.HubCommand{}, NewFieldError("id", "is required")
	}
	var args api.CommandArgs
	if request.Args != nil {
		args = *request.Args
	}
	args, err := NormalizeCommandArgs(request.Kind, args)
	if err != nil {
		return api.HubCommand{}, err
	}
	expiresAt := now.Add(CommandLifetime)
	if request.ExpiresAt != nil && request.ExpiresAt.Before(expiresAt) {
		expiresAt = *request.ExpiresAt
	}
	return api.HubCommand{
		ID:        request.ID,
		Kind:      request.Kind,
		Args:      args,
		CreatedBy: createdBy,
		ExpiresAt: expiresAt,
	}, nil
}

// NormalizeCommandArgs validates the arguments of kind and returns them without any others.
func NormalizeCommandArgs(kind api.CommandKind, args api.CommandArgs) (api.CommandArgs, error) {
	switch kind {
	case api.CommandKindOpenValve:
		return api.CommandArgs{CloseCount: args.CloseCount, IgnoreLeakAlarm: args.IgnoreLeakAlarm},
			validateCloseCount(args.CloseCount)
	case api.CommandKindUpdateSettings:
		return normalizeSettingsArgs(args)
	case api.CommandKindPauseFlowLimits:
		return api.CommandArgs{DurationMinutes: args.DurationMinutes}, cmp.Or(
			requireField("durationMinutes", args.DurationMinutes),
			validateRange("durationMinutes", args.DurationMinutes, 0, maxPauseMinutes))
	case api.CommandKindStartCycle:
		return api.CommandArgs{DeviceID: args.DeviceID, StartMode: args.StartMode},
			cmp.Or(requireField("deviceId", args.DeviceID), requireEnum("startMode", args.StartMode))
	case api.CommandKindCancelCycle:
		return api.CommandArgs{CycleID: args.CycleID}, requireField("cycleId", args.CycleID)
	case api.CommandKindRenameDevice:
		return normalizeRenameArgs(args)
	case api.CommandKindStartPairing:
		return api.CommandArgs{DeviceType: args.DeviceType}, requireEnum("deviceType", args.DeviceType)
	case api.CommandKindRemoveDevice:
		return api.CommandArgs{DeviceID: args.DeviceID}, requireField("deviceId", args.DeviceID)
	default:
		return api.CommandArgs{}, requireEnum("kind", &kind)
	}
}

func validateCloseCount(closeCount *int) error {
	if closeCount != nil && *closeCount < 0 {
		return NewFieldError("closeCount", "must not be negative, got %d", *closeCount)
	}
	return requireField("closeCount", closeCount)
}

func normalizeSettingsArgs(args api.CommandArgs) (api.CommandArgs, error) {
	update := GetSettingsUpdate(args)
	if update == (api.SettingsUpdate{}) {
		return api.CommandArgs{}, NewFieldError("args", "must contain at least one setting")
	}
	return api.CommandArgs{
		ProtectMode:        update.ProtectMode,
		AwayMode:           update.AwayMode,
		MaxFlowGpm:         update.MaxFlowGpm,
		MaxDurationMin:     update.MaxDurationMin,
		NightlyCycleTime:   update.NightlyCycleTime,
		HardnessGrains:     update.HardnessGrains,
		IrrigationSchedule: update.IrrigationSchedule,
	}, ValidateSettingsUpdate(update)
}

func normalizeRenameArgs(args api.CommandArgs) (api.CommandArgs, error) {
	if err := cmp.Or(requireField("deviceId", args.DeviceID), requireField("name", args.Name)); err != nil {
		return api.CommandArgs{}, err
	}
	name, err := NormalizeName("name", *args.Name)
	return api.CommandArgs{DeviceID: args.DeviceID, Name: &name}, err
}
