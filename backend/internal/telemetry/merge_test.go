package telemetry

import (
	"testing"

	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

const addDetector = `{"devices":[{"id":"DEVICE","type":"leak_detector","status":"ok","battery":80}]}`

func mergeBodies(t *testing.T, bodies ...string) (state *api.ReportedState) {
	t.Helper()
	for _, body := range bodies {
		state = MergeState(state, mustDecode(t, body))
	}
	return state
}

func TestMergeState_AddsADeviceWithADefaultName(t *testing.T) {
	expected := []api.Device{
		{
			ID:      uuid.MustParse(deviceID),
			Type:    "leak_detector",
			Name:    "Leak detector",
			Status:  "ok",
			Battery: new(80),
			AddedAt: &now,
		},
	}

	expectEqual(t, expected, mergeBodies(t, addDetector).Devices)
}

func TestMergeState_AddsNoDeviceWithoutAType(t *testing.T) {
	expectEqual(t, []api.Device{}, mergeBodies(t, `{"devices":[{"id":"DEVICE","status":"ok"}]}`).Devices)
}

func TestMergeState_AddsNoDevicePastTheLimit(t *testing.T) {
	full := &api.ReportedState{Devices: make([]api.Device, protocol.MaxDevices)}

	expectEqual(t, protocol.MaxDevices, len(MergeState(full, mustDecode(t, addDetector)).Devices))
}

func TestMergeState_KeepsAnOmittedReading(t *testing.T) {
	expectEqual(
		t,
		new(80),
		mergeBodies(t, addDetector, `{"devices":[{"id":"DEVICE","status":"ok"}]}`).Devices[0].Battery,
	)
}

func TestMergeState_KeepsTheStatusWhenTheListIsOmitted(t *testing.T) {
	expectEqual(t, "ok", mergeBodies(t, addDetector, `{}`).Devices[0].Status)
}

func TestMergeState_KeepsADeviceThatWasPairedAgainAfterItsRemoval(t *testing.T) {
	events := `{"events":[{"type":"device_removed","deviceId":"DEVICE"},{"type":"device_added","deviceId":"DEVICE"}]}`

	expectEqual(t, 1, len(mergeBodies(t, addDetector, events).Devices))
}

func TestMergeState_LeavesThePreviousStateUnchanged(t *testing.T) {
	previous := mergeBodies(t, addDetector)

	MergeState(previous, mustDecode(t, `{"devices":[]}`))

	expectEqual(t, mergeBodies(t, addDetector), previous)
}

func TestMergeState_KeepsTheCloseReasonOnlyWhileClosed(t *testing.T) {
	closed := `{"valve":{"position":"closed","protectMode":true,"closeCount":3,"closeReason":"high_flow"}}`

	expectEqual(t, mergeBodies(t, closed).Valve, mergeBodies(t, closed, `{"valve":{"position":"closed"}}`).Valve)
	expectEqual(
		t,
		&api.Valve{Position: "moving", ProtectMode: true, CloseCount: new(3)},
		mergeBodies(t, closed, `{"valve":{"position":"moving"}}`).Valve,
	)
}

func TestMergeState_DropsABatteryThatIsReportedAsNull(t *testing.T) {
	state := mergeBodies(t, addDetector, `{"devices":[{"id":"DEVICE","status":"ok","battery":null}]}`)

	expectEqual(t, nil, state.Devices[0].Battery)
}

func TestMergeState_KeepsTheBatteryWhenItsReadingIsInvalid(t *testing.T) {
	for _, battery := range []string{"101", `"full"`} {
		state := mergeBodies(t, addDetector, `{"devices":[{"id":"DEVICE","status":"ok","battery":`+battery+`}]}`)

		expectEqual(t, new(80), state.Devices[0].Battery)
	}
}

func TestMergeState_KeepsAnOmittedSequence(t *testing.T) {
	expectEqual(t, new(int64(5)), mergeBodies(t, `{"sequence":5}`, `{}`).Sequence)
}
