package main

import (
	"fmt"
	"strconv"

	"mainstay/dev/markdown"
)

// A result counts what a run checked, and lists the violated invariants.
type result struct {
	killCount            int
	leakCount            int
	pushCount            int
	failedPushCount      int
	unansweredPushCount  int
	repeatedPushCount    int
	commandCount         int
	executedCommandCount int
	usageMinuteCount     int
	snapshotCount        int
	violations           []error
}

func (r *result) addViolation(format string, arguments ...any) {
	r.violations = append(r.violations, fmt.Errorf(format, arguments...))
}

func (r *result) formatTable() string {
	return markdown.FormatTable([]string{"Measure", "Count"}, [][]string{
		{"Replicas killed", strconv.Itoa(r.killCount)},
		{"Leaks", strconv.Itoa(r.leakCount)},
		{"Pushes due", strconv.Itoa(r.pushCount)},
		{"Sends that the gateway failed", strconv.Itoa(r.failedPushCount)},
		{"Sends that the gateway never answered", strconv.Itoa(r.unansweredPushCount)},
		{"Sends repeated after the gateway had accepted one", strconv.Itoa(r.repeatedPushCount)},
		{"Commands attempted", strconv.Itoa(r.commandCount)},
		{"Commands that ran", strconv.Itoa(r.executedCommandCount)},
		{"Usage minutes", strconv.Itoa(r.usageMinuteCount)},
		{"Snapshots", strconv.Itoa(r.snapshotCount)},
		{"Violations", strconv.Itoa(len(r.violations))},
	})
}
