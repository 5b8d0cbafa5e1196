package flow_test

import (
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"mainstay/dev/hub/flow"
)

var monday = time.Date(2026, 6, 1, 0, 0, 0, 0, time.UTC)

func sumGallons(source flow.Source, dayCount int) (gallons float64) {
	for at := monday; at.Before(monday.AddDate(0, 0, dayCount)); at = at.Add(5 * time.Second) {
		gallons += source(at) / 12
	}
	return gallons
}

func TestHousehold_UsesAbout140GallonsADay(t *testing.T) {
	if actual := sumGallons(flow.NewHousehold(1, time.UTC), 70) / 70; actual < 125 || actual > 155 {
		t.Errorf("actual %.1f gallons a day, expected 125 to 155", actual)
	}
}

func TestHousehold_RepeatsForTheSameSeed(t *testing.T) {
	expected := sumGallons(flow.NewHousehold(7, time.UTC), 2)
	if actual := sumGallons(flow.NewHousehold(7, time.UTC), 2); actual != expected {
		t.Errorf("actual %v, expected %v", actual, expected)
	}
}

func TestTrace_PlaysEachMinuteOnItsWeekday(t *testing.T) {
	path := filepath.Join(t.TempDir(), "trace.csv")
	content := "timestamp,gallons\n2015-03-07T16:27:00Z,0.7\n2015-03-07T16:29:00Z,2\n"
	if err := os.WriteFile(path, []byte(content), 0o600); err != nil {
		t.Fatal(err)
	}
	shiftWeeks, _ := flow.GetShiftWeeks(time.Date(2015, 3, 7, 16, 27, 0, 0, time.UTC), monday)
	source, err := flow.NewSource(flow.Config{Kind: flow.KindTrace, Path: path, ShiftWeeks: shiftWeeks})
	if err != nil {
		t.Fatal(err)
	}
	saturday := time.Date(2026, 6, 6, 16, 27, 55, 0, time.UTC)
	actual := []float64{source(saturday), source(saturday.Add(time.Minute)), source(saturday.Add(2 * time.Minute))}
	if expected := []float64{0.7, 0, 2}; !slices.Equal(actual, expected) {
		t.Errorf("actual %v, expected %v", actual, expected)
	}
}
