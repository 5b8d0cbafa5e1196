package usage

import (
	"testing"
	"time"
	_ "time/tzdata"

	"mainstay/internal/api"
)

func parseInZone(t *testing.T, zone, text string) time.Time {
	t.Helper()
	location, err := time.LoadLocation(zone)
	if err != nil {
		t.Fatal(err)
	}
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		t.Fatal(err)
	}
	return instant.In(location)
}

func TestGetStart_IsTheFirstInstantOfTheDate(t *testing.T) {
	for name, testCase := range map[string]struct{ zone, expected string }{
		"quarter-hour offset": {"Asia/Kathmandu", "2026-01-14T00:00:00+05:45"},
		"skipped midnight":    {"America/Havana", "2026-03-08T01:00:00-04:00"},
		"repeated midnight":   {"America/Havana", "2026-11-01T00:00:00-04:00"},
		"repeated 23:00":      {"America/Santiago", "2026-04-05T00:00:00-04:00"},
	} {
		noon := parseInZone(t, testCase.zone, testCase.expected).Add(12 * time.Hour)

		if actual := GetDate(noon).GetStart(noon.Location()).Format(time.RFC3339); actual != testCase.expected {
			t.Errorf("%s: expected %s, actual %s", name, testCase.expected, actual)
		}
	}
}

func TestGetHourStart_FollowsTheLocalClock(t *testing.T) {
	for name, testCase := range map[string]struct{ zone, instant, expected string }{
		"half-hour offset":       {"Asia/Kolkata", "2026-01-14T17:10:20+05:30", "2026-01-14T17:00:00+05:30"},
		"repeated hour":          {"America/New_York", "2026-11-01T01:30:00-05:00", "2026-11-01T01:00:00-05:00"},
		"half-hour clock change": {"Australia/Lord_Howe", "2026-10-04T02:45:00+11:00", "2026-10-04T02:30:00+11:00"},
	} {
		instant := parseInZone(t, testCase.zone, testCase.instant)

		if actual := GetHourStart(instant, instant.Location()).Format(time.RFC3339); actual != testCase.expected {
			t.Errorf("%s: expected %s, actual %s", name, testCase.expected, actual)
		}
	}
}

func TestBuildSeries_TellsZeroFromUnrecorded(t *testing.T) {
	midnight := parseInZone(t, "UTC", "2026-01-14T00:00:00Z")

	actual := BuildSeries(
		[]Bucket{{BucketStart: midnight}},
		GetDate(midnight),
		GetDate(midnight),
		api.GranularityHour,
		time.UTC,
	)

	if len(actual) != 24 || actual[0].Gallons == nil || actual[1].Gallons != nil {
		t.Errorf("expected 24 hours of which only the first is recorded, actual %+v", actual)
	}
}

func TestGetUsualGallons_IsTheMedianOfAtLeastThreeRecordedDays(t *testing.T) {
	now := parseInZone(t, "UTC", "2026-01-14T12:00:00Z")
	buildMorning := func(daysAgo int, gallons float64) Bucket {
		return Bucket{BucketStart: now.AddDate(0, 0, -daysAgo).Add(-time.Hour), Gallons: gallons}
	}
	buckets := []Bucket{buildMorning(29, 1000), buildMorning(28, 10), buildMorning(1, 500), buildMorning(0, 1000)}
	if actual := GetUsualGallons(buckets, now); actual != nil {
		t.Errorf("expected nil for two days, actual %v", *actual)
	}

	if actual := GetUsualGallons(append(buckets, buildMorning(5, 20)), now); actual == nil || *actual != 20 {
		t.Errorf("expected 20, actual %v", actual)
	}
}
