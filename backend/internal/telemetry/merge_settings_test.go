package telemetry

import "testing"

const allSettings = `{"settings":{
	"protectMode":true,"maxFlowGpm":10,"maxDurationMin":60,"nightlyCycleTime":"02:00","hardnessGrains":15
}}`

func TestMergeState_AppliesPartialSettings(t *testing.T) {
	expected := mergeBodies(t, allSettings).Settings
	expected.AwayMode = true

	expectEqual(t, expected, mergeBodies(t, allSettings, `{"settings":{"awayMode":true}}`).Settings)
}

func TestMergeState_IgnoresSettingsOutOfRange(t *testing.T) {
	expectEqual(t, 10, mergeBodies(t, allSettings, `{"settings":{"maxFlowGpm":99}}`).Settings.MaxFlowGpm)
}

func TestMergeState_HasNoSettingsUntilAllLimitsAreKnown(t *testing.T) {
	expectEqual(t, nil, mergeBodies(t, `{"settings":{"awayMode":true}}`).Settings)
}

func TestMergeState_AppliesTheValidSettingsBesideAnInvalidOne(t *testing.T) {
	expected := mergeBodies(t, allSettings).Settings
	expected.MaxFlowGpm = 5

	expectEqual(t, expected, mergeBodies(t, allSettings, `{"settings":{"maxFlowGpm":5,"hardnessGrains":120}}`).Settings)
}

func TestMergeState_CompletesTheFlowLimitsWithTheDefaultSettings(t *testing.T) {
	actual := mergeBodies(t, `{"settings":{"maxFlowGpm":10,"maxDurationMin":60}}`).Settings

	expectEqual(t, mergeBodies(t, allSettings).Settings, actual)
}

func TestMergeState_TakesAnOmittedProtectModeSettingFromTheValve(t *testing.T) {
	state := mergeBodies(t, allSettings, `{"valve":{"position":"open","protectMode":false}}`)

	expectEqual(t, false, state.Settings.ProtectMode)
}

func TestMergeState_TakesAnOmittedProtectModeOfTheValveFromTheSettings(t *testing.T) {
	state := mergeBodies(t, `{"valve":{"position":"open"},"settings":{"protectMode":true}}`)

	expectEqual(t, true, state.Valve.ProtectMode)
}
