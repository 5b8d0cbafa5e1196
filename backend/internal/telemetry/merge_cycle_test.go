package telemetry

import (
	"testing"

	"mainstay/internal/api"
)

const runningCycle = `{"cycles":[{
	"id":"DEVICE","deviceId":"DEVICE","kind":"backwash","state":"running","step":"rest",
	"estEndAt":"2026-01-14T13:00:00Z"
}]}`

func TestMergeState_KeepsTheOmittedFieldsOfARunningCycle(t *testing.T) {
	expected := mergeBodies(t, runningCycle).Cycles
	expected[0].Step = new("rinse")

	expectEqual(t, expected, mergeBodies(t, runningCycle, `{"cycles":[{"id":"DEVICE","step":"rinse"}]}`).Cycles)
}

func TestMergeState_KeepsOnlyTheDeviceAndKindOfACycleThatChangedState(t *testing.T) {
	running := mergeBodies(t, runningCycle).Cycles[0]
	expected := []api.Cycle{{ID: running.ID, DeviceID: running.DeviceID, Kind: "backwash", State: "done"}}

	expectEqual(t, expected, mergeBodies(t, runningCycle, `{"cycles":[{"id":"DEVICE","state":"done"}]}`).Cycles)
}

func TestMergeState_AddsNoIncompleteCycle(t *testing.T) {
	expectEqual(t, []api.Cycle{}, mergeBodies(t, `{"cycles":[{"id":"DEVICE","state":"running"}]}`).Cycles)
}
