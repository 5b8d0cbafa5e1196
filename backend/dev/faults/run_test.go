package main

import (
	"testing"
	"time"
)

func TestRunFaults_LosesAndRepeatsNothing(t *testing.T) {
	actual, err := runFaults(
		t.Context(),
		commandOptions{seed: 1, hubCount: 20, roundCount: 2, roundDuration: 3 * time.Second},
	)
	if err != nil {
		t.Fatal(err)
	}

	t.Log("\n" + actual.formatTable())
	for _, violation := range actual.violations {
		t.Error(violation)
	}
	if actual.executedCommandCount == 0 || actual.usageMinuteCount == 0 || actual.snapshotCount == 0 {
		t.Error("expected the run to include commands, usage and snapshots")
	}
}
