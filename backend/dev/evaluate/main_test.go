package main

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"
)

// createTraceDirectory writes four days of two homes with a half-liter meter: one uses a pulse
// of water a day, and the other leaks a pulse a minute.
func createTraceDirectory(t *testing.T) string {
	t.Helper()
	directory := t.TempDir()
	for name, pulseIntervalMinutes := range map[string]int{"tight": minutesPerDay, "leaky": 1} {
		var content strings.Builder
		content.WriteString("timestamp,gallons\n")
		for index := range 4 * minutesPerDay {
			gallons := 0.0
			if index%pulseIntervalMinutes == 0 {
				gallons = 0.132
			}
			fmt.Fprintf(&content, "%s,%g\n", time.Unix(int64(60*index), 0).UTC().Format(time.RFC3339), gallons)
		}
		if err := os.WriteFile(filepath.Join(directory, name+".csv"), []byte(content.String()), 0o600); err != nil {
			t.Fatal(err)
		}
	}
	return directory
}

func assertReportContains(t *testing.T, leakingNames []string, expectedTexts ...string) {
	t.Helper()
	var actual strings.Builder
	options := commandOptions{
		directory:      createTraceDirectory(t),
		leakingNames:   leakingNames,
		trialCount:     9,
		seed:           1,
		householdCount: 1,
	}
	if err := runEvaluation(&actual, options); err != nil {
		t.Fatal(err)
	}
	for _, expected := range expectedTexts {
		if !strings.Contains(actual.String(), expected) {
			t.Errorf("report: actual\n%s\nexpected it to contain %q", actual.String(), expected)
		}
	}
}

func TestRunEvaluation_RoundsInjectedLeaksToTheMeterPulse(t *testing.T) {
	assertReportContains(
		t,
		[]string{"leaky"},
		"| Flow in every minute for 2 h | 0.00 | 0% | 0% | 100%, 2.0 h | 100%, 2.0 h | 0% | 1 of 1 |",
	)
}

func TestRunEvaluation_CountsAlertsInAHomeThatIsNotListedAsLeakingAsFalse(t *testing.T) {
	// One alert in eight home-days.
	assertReportContains(t, nil, "| Mainstay | 3.75 |", "| Flow in every hour for 24 h | 3.75 |")
}

func TestRunEvaluation_RejectsALeakingNameWithoutATrace(t *testing.T) {
	actual := runEvaluation(
		&strings.Builder{},
		commandOptions{directory: createTraceDirectory(t), leakingNames: []string{"laeky"}, trialCount: 1, householdCount: 1},
	)

	if expected := `"laeky"`; actual == nil || !strings.Contains(actual.Error(), expected) {
		t.Errorf("error: actual %v, expected one that names %s", actual, expected)
	}
}
