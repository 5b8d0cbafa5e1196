package usage_test

import (
	"maps"
	"testing"
	"time"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
	"mainstay/internal/usage"
)

func TestBuildSeries_TotalsEachDateAroundEveryClockChangeOfAYearInEveryZone(t *testing.T) {
	yearStart := time.Date(2026, time.January, 1, 0, 0, 0, 0, time.UTC)
	yearEnd := yearStart.AddDate(1, 0, 0)
	for _, zoneName := range servertest.ListZoneNames(t) {
		location, err := time.LoadLocation(zoneName)
		if err != nil {
			t.Fatal(err)
		}
		for instant := yearStart.In(location); !instant.IsZero() && instant.Before(yearEnd); {
			expectDailyTotalsAround(t, instant)
			_, instant = instant.ZoneBounds()
		}
	}
}

// expectDailyTotalsAround records a gallon every 15 minutes from two days before center to two days after.
func expectDailyTotalsAround(t *testing.T, center time.Time) {
	t.Helper()
	start, end, location := center.Add(-48*time.Hour), center.Add(48*time.Hour), center.Location()
	var minutes []api.UsageMinute
	expected := map[usage.Date]float64{}
	for instant := start; instant.Before(end); instant = instant.Add(15 * time.Minute) {
		minutes = append(minutes, api.UsageMinute{MinuteStart: instant, Gallons: 1})
		expected[usage.GetDate(instant)]++
	}
	buckets := usage.GroupByHour(minutes, location)

	for _, granularity := range []api.Granularity{api.GranularityDay, api.GranularityHour} {
		actual := map[usage.Date]float64{}
		series := usage.BuildSeries(buckets, usage.GetDate(start), usage.GetDate(end), granularity, location)
		for _, element := range series {
			if element.Gallons != nil {
				actual[usage.GetDate(element.BucketStart)] += *element.Gallons
			}
		}
		if !maps.Equal(expected, actual) {
			t.Errorf("%s at %s by %s: expected %v, actual %v", location, center, granularity, expected, actual)
		}
	}
}
