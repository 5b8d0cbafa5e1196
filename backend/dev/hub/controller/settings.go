package controller

import (
	"reflect"

	"github.com/google/uuid"

	"mainstay/internal/api"
)

// UpdateSettings applies a valid update and records the values that it changed.
func (c *Controller) UpdateSettings(update api.SettingsUpdate, userID *uuid.UUID) {
	var changed, previous api.SettingsUpdate
	settings := &c.Settings
	changed.ProtectMode, previous.ProtectMode = replaceSetting(&settings.ProtectMode, update.ProtectMode)
	changed.AwayMode, previous.AwayMode = replaceSetting(&settings.AwayMode, update.AwayMode)
	changed.MaxFlowGpm, previous.MaxFlowGpm = replaceSetting(&settings.MaxFlowGpm, update.MaxFlowGpm)
	changed.MaxDurationMin, previous.MaxDurationMin = replaceSetting(&settings.MaxDurationMin, update.MaxDurationMin)
	changed.NightlyCycleTime, previous.NightlyCycleTime = replaceSetting(
		&settings.NightlyCycleTime,
		update.NightlyCycleTime,
	)
	changed.HardnessGrains, previous.HardnessGrains = replaceSetting(&settings.HardnessGrains, update.HardnessGrains)
	changed.IrrigationSchedule, previous.IrrigationSchedule = replaceSetting(
		&settings.IrrigationSchedule,
		update.IrrigationSchedule,
	)
	if changed == (api.SettingsUpdate{}) {
		return
	}
	c.recordEvent(
		api.EventTypeSettingsChanged,
		nil,
		api.EventPayload{Settings: &changed, PreviousSettings: &previous, UserID: userID},
	)

	if changed.AwayMode != nil && settings.AwayMode && !c.FlowRules.PausedUntil.IsZero() {
		c.pauseFlowLimits(0, userID)
	}
	if changed.NightlyCycleTime != nil {
		c.rescheduleCycles()
	}
}

// replaceSetting stores value in setting. It returns nils if value is nil or changes nothing.
func replaceSetting[T any](setting, value *T) (changed, previous *T) {
	if value == nil || reflect.DeepEqual(*setting, *value) {
		return nil, nil
	}
	previous = new(*setting)
	*setting = *value
	return value, previous
}
