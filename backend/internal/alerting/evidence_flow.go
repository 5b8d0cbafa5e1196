package alerting

// minFlowGpm is the rate below which a hub regards the flow as stopped.
const minFlowGpm = 0.05

func (e Evidence) hasFlowStopped() bool {
	return e.Message.FlowGpm != nil && *e.Message.FlowGpm < minFlowGpm
}

// hasFlowShutoffEnded reports the end of a high_flow or long_flow. If no message showed the close,
// none can show the reopening, so an acknowledgement and the end of the flow replace it.
func (e Evidence) hasFlowShutoffEnded(progress Progress) bool {
	if progress.Shutoff == ShutoffReopened || e.isValveRemoved() {
		return true
	}
	return progress.Shutoff == "" && e.IsAcknowledged && e.hasFlowStopped()
}

// isFlowAllowed reports whether the flow timer that caused a long_flow_warning no longer runs.
func (e Evidence) isFlowAllowed(progress Progress) bool {
	if valve := e.Message.Valve; valve != nil && valve.ProtectMode != nil && !*valve.ProtectMode {
		return true
	}
	limits := e.Message.FlowLimits
	if limits == nil {
		return false
	}
	isSuspended := limits.PausedUntil != nil || limits.IrrigationUntil != nil
	isTimerReset := limits.FlowTimerStartedAt == nil || !limits.FlowTimerStartedAt.Before(progress.EventAt)
	return isSuspended || isTimerReset
}
