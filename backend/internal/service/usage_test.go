package service_test

import (
	"slices"
	"testing"
	"time"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

func buildMinute(start time.Time, gallons float64) object {
	return object{"minuteStart": start, "gallons": gallons, "peakGpm": gallons}
}

func buildMinutes(start time.Time, minuteCount int, gallons float64) (minutes []object) {
	for index := range minuteCount {
		minutes = append(minutes, buildMinute(start.Add(time.Duration(index)*time.Minute), gallons))
	}
	return minutes
}

// reportGallonEvery reports a minute of one gallon at each interval from start until now.
func (f *fixture) reportGallonEvery(interval time.Duration, start time.Time) {
	f.t.Helper()
	var minutes []object
	for ; start.Before(f.Now()); start = start.Add(interval) {
		minutes = append(minutes, buildMinute(start, 1))
	}
	f.reportTelemetry(object{"usage": minutes})
}

func (f *fixture) getUsage(query string) api.Usage {
	f.t.Helper()
	return servertest.Decode[api.Usage](f.Owner.Get(f.GetPath("/usage?" + query)))
}

func getGallons(bucket api.UsageBucket) *float64 { return bucket.Gallons }

func parseTime(t *testing.T, text string) time.Time {
	t.Helper()
	parsed, err := time.Parse(time.RFC3339, text)
	requireNoError(t, err)
	return parsed
}

func TestUsage_SplitsDaysInTheZoneOfTheHub(t *testing.T) {
	home := startHome(t)
	home.updateHub(object{"timezone": "America/Los_Angeles"})
	home.reportTelemetry(object{"usage": []object{
		buildMinute(parseTime(t, "2026-01-12T16:00:00-08:00").Add(-time.Minute), 10),
		buildMinute(parseTime(t, "2026-01-12T18:00:00-08:00"), 5),
	}})

	buckets := home.getUsage("from=2026-01-12&to=2026-01-13").Buckets

	servertest.ExpectEqual(t, []*float64{new(15.0), nil}, mapSlice(buckets, getGallons))
	servertest.ExpectEqual(t, "2026-01-12T00:00:00-08:00", buckets[0].BucketStart.Format(time.RFC3339))
	servertest.ExpectEqual(t, new(10.0), buckets[0].PeakGpm)
}

func TestUsage_HasOneBarPerHourOfAClockChangeDay(t *testing.T) {
	for date, expectedHourCount := range map[string]int{"2026-03-08": 23, "2026-11-01": 25} {
		t.Run(date, func(t *testing.T) {
			home := startHome(t)
			home.updateHub(object{"timezone": "America/New_York"})
			midnight := parseTime(t, date+"T00:00:00Z")
			home.JumpClock(midnight.Add(2 * day).Sub(home.Now()))
			home.reportGallonEvery(time.Hour, midnight)
			query := "from=" + date + "&to=" + date

			hours, days := home.getUsage(query+"&granularity=hour").Buckets, home.getUsage(query).Buckets

			servertest.ExpectEqual(
				t,
				slices.Repeat([]*float64{new(1.0)}, expectedHourCount),
				mapSlice(hours, getGallons),
			)
			servertest.ExpectEqual(t, []*float64{new(float64(expectedHourCount))}, mapSlice(days, getGallons))
		})
	}
}

func TestUsage_StartsBucketsOnTheLocalHourAfterAZoneChange(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(object{"usage": []object{buildMinute(parseTime(t, "2026-01-13T18:10:00Z"), 1)}})
	home.updateHub(object{"timezone": "Asia/Kolkata"})

	home.reportTelemetry(object{
		"usage": []object{
			buildMinute(parseTime(t, "2026-01-13T18:29:00Z"), 2),
			buildMinute(parseTime(t, "2026-01-13T18:30:00Z"), 4),
		},
	})

	servertest.ExpectEqual(
		t,
		[]*float64{new(3.0), new(4.0)},
		mapSlice(home.getUsage("from=2026-01-13").Buckets, getGallons),
	)
}

func TestUsage_CountsEachMinuteOfARepeatedBacklogOnce(t *testing.T) {
	home := startHome(t)
	backlog := buildMinutes(home.Now().Add(-day), 1440, 0.5)

	home.reportTelemetry(object{"usage": backlog[:700]})
	home.reportTelemetry(object{"usage": backlog})
	home.Restart()
	home.reportTelemetry(object{"usage": backlog})

	servertest.ExpectEqual(t, 720, home.getUsage("").Totals.Week)
}

func TestUsage_AcceptsNoFutureMinute(t *testing.T) {
	home := startHome(t)
	lastMinute := home.Now().Add(-time.Minute)

	receipt := home.reportTelemetry(object{
		"usage": []object{buildMinute(lastMinute, 1), buildMinute(home.Now().Add(time.Hour), 2)},
	})

	servertest.ExpectEqual(t, &lastMinute, receipt.UsageAcceptedThrough)
	servertest.ExpectEqual(t, 1, home.getState().TodayGallons)
}

func TestUsage_AcceptsADayOfMinutesPerMessage(t *testing.T) {
	home := startHome(t)
	start := home.Now().Add(-2 * day)

	receipt := home.reportTelemetry(object{"usage": buildMinutes(start, 1500, 0)})

	servertest.ExpectEqual(t, new(start.Add(day-time.Minute)), receipt.UsageAcceptedThrough)
}

func TestUsage_CountsTheFlowOnceAMinuteForAHubWithoutMinutes(t *testing.T) {
	home := startHome(t)

	for range 4 {
		home.reportTelemetry(object{"flowGpm": 2})
		home.JumpClock(30 * time.Second)
	}

	servertest.ExpectEqual(t, 4, home.getState().TodayGallons)
}

func TestUsage_IgnoresTheFlowOfAHubThatHasSentMinutes(t *testing.T) {
	home := startHome(t)
	home.reportTelemetry(object{"usage": []object{}})

	home.reportTelemetry(object{"flowGpm": 2})

	servertest.ExpectEqual(t, 0, home.getState().TodayGallons)
}

func TestUsage_IsLimitedToTheLast90Days(t *testing.T) {
	home := startHome(t)
	home.reportGallonEvery(day, home.Now().Add(-100*day-time.Hour))

	for _, query := range []string{"", "from=2020-01-01&to=2030-01-01"} {
		servertest.ExpectEqual(
			t,
			slices.Repeat([]*float64{new(1.0)}, 90),
			mapSlice(home.getUsage(query).Buckets, getGallons),
		)
	}
	servertest.ExpectEqual(t, 0, len(home.getUsage("from=2025-10-10&to=2025-10-16").Buckets))
}

func TestUsage_TotalsTheDayWeekAndMonthWhateverTheRange(t *testing.T) {
	home := startHome(t)
	home.reportGallonEvery(day, home.Now().Add(-40*day-time.Hour))

	servertest.ExpectEqual(
		t,
		api.UsageTotals{Day: 1, Week: 3, Month: 14},
		home.getUsage("from=2025-12-20&to=2025-12-20").Totals,
	)
}

func TestUsage_ComparesTodayWithTheUsualByNow(t *testing.T) {
	home := startHome(t)
	home.reportGallonEvery(time.Hour, home.Now().Add(-3*day-12*time.Hour))

	home.JumpClock(30 * time.Minute)

	servertest.ExpectEqual(t, new(12.5), home.getState().UsualGallonsByNow)
}

func TestUsage_RefusesAnInvalidQuery(t *testing.T) {
	home := startHome(t)
	for _, query := range []string{"from=2026-01-10&to=2026-01-09", "granularity=week", "from=2026-02-30"} {
		home.Owner.Get(home.GetPath("/usage?" + query)).ExpectError(api.ErrorCodeInvalidArgument)
	}
}

func TestUsage_TreatsAnEmptyParameterAsAbsent(t *testing.T) {
	home := startHome(t)

	servertest.ExpectEqual(t, home.getUsage(""), home.getUsage("from=&to=&granularity="))
}
