package service_test

import (
	"flag"
	"net/http"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"pgregory.net/rapid"

	"mainstay/dev/servertest"
	"mainstay/internal/api"
)

// Half of the draws come from these zones, which cover whole, half and quarter hour offsets, both ends
// of the range, a half-hour clock change, and clock changes at midnight. The rest come from all zones.
var boundaryZones = []string{
	"UTC",
	"America/New_York",
	"America/St_Johns",
	"America/Havana",
	"America/Santiago",
	"Atlantic/Azores",
	"Europe/London",
	"Africa/Cairo",
	"Asia/Beirut",
	"Asia/Kolkata",
	"Asia/Kathmandu",
	"Australia/Lord_Howe",
	"Australia/Eucla",
	"Pacific/Chatham",
	"Pacific/Kiritimati",
	"Pacific/Marquesas",
	"Pacific/Pago_Pago",
}

// The seed makes every run the same; `-rapid.seed` overrides it.
func init() {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
}

func TestUsage_DailyTotalsEqualTheMinutesSentInAnyZoneWithAnyRepetition(t *testing.T) {
	server := servertest.Start(t)
	owner := server.RegisterUser("owner@example.com")
	zones := rapid.OneOf(rapid.SampledFrom(boundaryZones), rapid.SampledFrom(servertest.ListZoneNames(t)))

	rapid.Check(t, func(rapidT *rapid.T) {
		location, err := time.LoadLocation(zones.Draw(rapidT, "zone"))
		requireNoError(t, err)
		// The minutes surround the zone's next clock change, if it has one.
		start := server.Now().In(location)
		if _, clockChange := start.ZoneBounds(); !clockChange.IsZero() {
			start = clockChange.Add(-day)
		}
		server.JumpClock(start.Add(10 * day).Sub(server.Now()))
		owner = server.Login(owner.Email)
		home := &fixture{Server: server, Home: claimInZone(t, server, owner, location), t: t}

		var minutes []object
		expected := map[string]float64{}
		for _, gapMinutes := range rapid.SliceOfN(rapid.IntRange(1, 120), 40, 100).Draw(rapidT, "gaps") {
			start = start.Add(time.Duration(gapMinutes) * time.Minute)
			// Quarters add up exactly.
			gallons := float64(rapid.IntRange(0, 80).Draw(rapidT, "quarterGallons")) / 4
			minutes = append(minutes, buildMinute(start, gallons))
			expected[start.Format(time.DateOnly)] += gallons
		}
		// A message starts at or before the first unsent minute, and may hold only repeats.
		for sentCount := 0; sentCount < len(minutes); {
			first := rapid.IntRange(0, sentCount).Draw(rapidT, "first")
			end := len(minutes) - rapid.IntRange(0, len(minutes)-first).Draw(rapidT, "omittedCount")
			home.reportTelemetry(object{"usage": minutes[first:end]})
			sentCount = max(sentCount, end)
		}

		for _, granularity := range []string{"day", "hour"} {
			query := "granularity=" + granularity + "&from=" + server.Now().
				In(location).
				AddDate(0, 0, -11).
				Format(time.DateOnly)
			if difference := cmp.Diff(expected, sumByDate(home.getUsage(query).Buckets)); difference != "" {
				rapidT.Fatalf("granularity=%s: mismatch (-expected +actual):\n%s", granularity, difference)
			}
		}
	})
}

func claimInZone(
	t *testing.T,
	server *servertest.Server,
	owner *servertest.User,
	location *time.Location,
) *servertest.Home {
	t.Helper()
	home := owner.ClaimHub(server.ProvisionHub())
	owner.Patch(home.GetPath(""), object{"timezone": location.String()}).ExpectStatus(http.StatusOK)
	return home
}

func sumByDate(buckets []api.UsageBucket) map[string]float64 {
	gallonsByDate := map[string]float64{}
	for _, bucket := range buckets {
		if bucket.Gallons != nil {
			gallonsByDate[bucket.BucketStart.Format(time.DateOnly)] += *bucket.Gallons
		}
	}
	return gallonsByDate
}
