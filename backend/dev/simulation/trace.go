package simulation

import (
	"time"

	"mainstay/dev/hub/flow"
	"mainstay/dev/trace"
	"mainstay/internal/protocol"
)

// SetTraceFlow makes the trace at path the hub's flow, shifted by the fewest whole weeks that
// put it in the future. It returns the shifted start and end.
func (s *Simulation) SetTraceFlow(simulatedHub *Hub, path string) (start, end time.Time, err error) {
	minutes, err := trace.ReadFile(path)
	if err != nil {
		return start, end, protocol.NewFieldError("path", "must name a trace: %v", err)
	}
	first, last := minutes[0].Start, minutes[len(minutes)-1].Start
	shiftWeeks, start := flow.GetShiftWeeks(first, s.Clock.Now())
	err = simulatedHub.SetFlow(flow.Config{Kind: flow.KindTrace, Path: path, ShiftWeeks: shiftWeeks})
	return start, start.Add(last.Sub(first) + time.Minute), err
}
