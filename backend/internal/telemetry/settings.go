package telemetry

import (
	"encoding/json"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

func (d *decoder) decodeSettings(raw json.RawMessage) *api.SettingsUpdate {
	return d.filterSettings("settings", decodeObject[api.SettingsUpdate](d, "settings", raw))
}

// filterSettings removes each invalid setting from settings, which may be nil.
func (d *decoder) filterSettings(field string, settings *api.SettingsUpdate) *api.SettingsUpdate {
	if settings == nil {
		return nil
	}
	isInvalid := func(setting api.SettingsUpdate) bool {
		err := protocol.ValidateSettingsUpdate(setting)
		if err != nil {
			d.recordDrop(field, "%v", err)
		}
		return err != nil
	}
	if isInvalid(api.SettingsUpdate{MaxFlowGpm: settings.MaxFlowGpm}) {
		settings.MaxFlowGpm = nil
	}
	if isInvalid(api.SettingsUpdate{MaxDurationMin: settings.MaxDurationMin}) {
		settings.MaxDurationMin = nil
	}
	if isInvalid(api.SettingsUpdate{NightlyCycleTime: settings.NightlyCycleTime}) {
		settings.NightlyCycleTime = nil
	}
	if isInvalid(api.SettingsUpdate{HardnessGrains: settings.HardnessGrains}) {
		settings.HardnessGrains = nil
	}
	if isInvalid(api.SettingsUpdate{IrrigationSchedule: settings.IrrigationSchedule}) {
		settings.IrrigationSchedule = nil
	}
	return settings
}

// mergeSettings returns nil until one message has reported both flow limits. Any other setting
// has a hub's default until it is reported.
func mergeSettings(previous *api.Settings, update *api.SettingsUpdate) *api.Settings {
	if update == nil {
		return previous
	}
	if previous == nil && (update.MaxFlowGpm == nil || update.MaxDurationMin == nil) {
		return nil
	}
	settings := protocol.GetDefaultSettings()
	assignIfPresent(&settings, previous)
	assignIfPresent(&settings.ProtectMode, update.ProtectMode)
	assignIfPresent(&settings.AwayMode, update.AwayMode)
	assignIfPresent(&settings.MaxFlowGpm, update.MaxFlowGpm)
	assignIfPresent(&settings.MaxDurationMin, update.MaxDurationMin)
	assignIfPresent(&settings.NightlyCycleTime, update.NightlyCycleTime)
	assignIfPresent(&settings.HardnessGrains, update.HardnessGrains)
	assignIfPresent(&settings.IrrigationSchedule, update.IrrigationSchedule)
	return &settings
}

// shareProtectMode gives the valve and the settings the same protectMode, unless message reports it
// for both. It copies the structs, which the previous state may share.
func shareProtectMode(state *api.ReportedState, message *Message) {
	var ofValve, ofSettings *bool
	if message.Valve != nil {
		ofValve = message.Valve.ProtectMode
	}
	if message.Settings != nil {
		ofSettings = message.Settings.ProtectMode
	}
	if state.Valve != nil && ofValve == nil && ofSettings != nil {
		state.Valve = new(*state.Valve)
		state.Valve.ProtectMode = *ofSettings
	}
	if state.Settings != nil && ofSettings == nil && ofValve != nil {
		state.Settings = new(*state.Settings)
		state.Settings.ProtectMode = *ofValve
	}
}
