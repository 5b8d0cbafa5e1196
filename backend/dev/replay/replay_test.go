package main

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"
)

// replayHose replays 70 minutes at 2 gpm from 06:00 on a Monday in Denver.
func replayHose(t *testing.T, flags ...string) string {
	t.Parallel()
	content := "timestamp,gallons\n"
	for minute := range 70 {
		content += fmt.Sprintf("%s,2\n", time.Date(2020, 6, 1, 12, minute, 0, 0, time.UTC).Format(time.RFC3339))
	}
	path := filepath.Join(t.TempDir(), "hose.csv")
	if err := os.WriteFile(path, []byte(content), 0o600); err != nil {
		t.Fatal(err)
	}
	options, err := parseOptions(append(flags, "-timezone", "America/Denver", path))
	if err != nil {
		t.Fatal(err)
	}
	result, err := replayTrace(t.Context(), options)
	if err != nil {
		t.Fatal(err)
	}
	return formatReport(result)
}

func expectText(t *testing.T, actual, expected string) {
	t.Helper()
	if !strings.Contains(actual, expected) {
		t.Errorf("actual report:\n%s\nexpected it to contain %q", actual, expected)
	}
}

func TestReplay_ReportsAShutoff(t *testing.T) {
	expectText(t, replayHose(t), "Shutoffs: 1\n  2020-06-01 07:00:00 MDT long_flow at 2.00 gpm\n")
}

func TestReplay_RecordsTheWholeFileWithProtectModeOff(t *testing.T) {
	expectText(t, replayHose(t, "-protect-mode=false"), "140.000 gal on the server, 140.000 gal in the file")
}

func TestReplay_AppliesTheIrrigationSchedule(t *testing.T) {
	expectText(t, replayHose(t, "-irrigation", "mon,thu 06:00 60"), "Shutoffs: 0\n")
}
