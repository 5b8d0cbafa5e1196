package protocol

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"mainstay/internal/api"
)

const timeOfDayLayout = "15:04"

// GetDefaultSettings returns the settings of a new hub.
func GetDefaultSettings() api.Settings {
	return api.Settings{
		ProtectMode:        true,
		MaxFlowGpm:         10,
		MaxDurationMin:     60,
		NightlyCycleTime:   "02:00",
		HardnessGrains:     15,
		IrrigationSchedule: api.IrrigationSchedule{},
	}
}

// ValidateSettingsUpdate checks the fields that update contains.
func ValidateSettingsUpdate(update api.SettingsUpdate) error {
	return cmp.Or(
		validateRange("maxFlowGpm", update.MaxFlowGpm, 0.5, 20),
		validateRange("maxDurationMin", update.MaxDurationMin, 5, 240),
		validateRange("hardnessGrains", update.HardnessGrains, 0, 99),
		validateTimeOfDay("nightlyCycleTime", update.NightlyCycleTime),
		validateIrrigationSchedule(update.IrrigationSchedule),
	)
}

// GetSettingsUpdate returns the settings fields of args.
func GetSettingsUpdate(args api.CommandArgs) api.SettingsUpdate {
	return api.SettingsUpdate{
		ProtectMode:        args.ProtectMode,
		AwayMode:           args.AwayMode,
		MaxFlowGpm:         args.MaxFlowGpm,
		MaxDurationMin:     args.MaxDurationMin,
		NightlyCycleTime:   args.NightlyCycleTime,
		HardnessGrains:     args.HardnessGrains,
		IrrigationSchedule: args.IrrigationSchedule,
	}
}

// ParseTimeOfDay parses HH:MM. ok is false for any other text.
func ParseTimeOfDay(value api.TimeOfDay) (hour, minute int, ok bool) {
	parsed, err := time.Parse(timeOfDayLayout, value)
	return parsed.Hour(), parsed.Minute(), err == nil && len(value) == len(timeOfDayLayout)
}

func validateTimeOfDay(field string, value *api.TimeOfDay) error {
	if value == nil {
		return nil
	}
	if _, _, ok := ParseTimeOfDay(*value); !ok {
		return NewFieldError(field, "must be a time from 00:00 to 23:59, got %.60q", *value)
	}
	return nil
}

func validateIrrigationSchedule(schedule *api.IrrigationSchedule) error {
	if schedule == nil {
		return nil
	}
	if len(*schedule) > MaxIrrigationWindows {
		return NewFieldError(
			"irrigationSchedule",
			"must have at most %d windows, got %d",
			MaxIrrigationWindows,
			len(*schedule),
		)
	}
	for index, window := range *schedule {
		prefix := fmt.Sprintf("irrigationSchedule[%d].", index)
		if err := cmp.Or(
			validateWeekdays(prefix+"weekdays", window.Weekdays),
			validateTimeOfDay(prefix+"startTime", &window.StartTime),
			validateRange(prefix+"durationMinutes", &window.DurationMinutes, 5, 720),
		); err != nil {
			return err
		}
	}
	return nil
}

func validateWeekdays(field string, weekdays []int) error {
	if len(weekdays) == 0 {
		return NewFieldError(field, "must not be empty")
	}
	for index, weekday := range weekdays {
		if err := validateRange(field, &weekday, 0, 6); err != nil {
			return err
		}
		if slices.Contains(weekdays[:index], weekday) {
			return NewFieldError(field, "must not repeat %d", weekday)
		}
	}
	return nil
}
