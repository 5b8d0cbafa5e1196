package telemetry

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"mainstay/internal/api"
)

// mergeCycles returns the reported cycles, without a new one that lacks its device, kind or state.
func mergeCycles(previous, reports []api.Cycle) []api.Cycle {
	cycles := make([]api.Cycle, 0, len(reports))
	for _, cycle := range reports {
		index := slices.IndexFunc(previous, func(known api.Cycle) bool { return known.ID == cycle.ID })
		if index >= 0 {
			cycle = mergeCycle(previous[index], cycle)
		}
		if cycle.DeviceID != uuid.Nil && cycle.Kind != "" && cycle.State != "" {
			cycles = append(cycles, cycle)
		}
	}
	return cycles
}

// mergeCycle keeps a failed cycle failed, whatever the hub reports about it later. The step and
// the times belong to a state, so they are kept only while it lasts.
func mergeCycle(known, report api.Cycle) api.Cycle {
	if known.State == api.CycleStateFailed {
		return known
	}
	report.DeviceID = cmp.Or(report.DeviceID, known.DeviceID)
	report.Kind = cmp.Or(report.Kind, known.Kind)
	report.State = cmp.Or(report.State, known.State)
	if report.State != known.State {
		return report
	}
	report.Step = cmp.Or(report.Step, known.Step)
	if report.Steps == nil {
		report.Steps = known.Steps
	}
	report.ScheduledFor = cmp.Or(report.ScheduledFor, known.ScheduledFor)
	report.StartedAt = cmp.Or(report.StartedAt, known.StartedAt)
	report.EstEndAt = cmp.Or(report.EstEndAt, known.EstEndAt)
	report.EndedAt = cmp.Or(report.EndedAt, known.EndedAt)
	return report
}
