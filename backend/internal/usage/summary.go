package usage

import (
	"maps"
	"slices"
	"time"

	"mainstay/internal/api"
)

const (
	// SummaryDays is how many days before today GetTotals and GetUsualGallons can read.
	SummaryDays = 30

	usualDays    = 28
	minUsualDays = 3
)

// GetTotals returns the gallons of today, since Monday and since the first of the month, in the
// location of now.
func GetTotals(buckets []Bucket, now time.Time) api.UsageTotals {
	today := GetDate(now)
	return api.UsageTotals{
		Day:   sumGallonsSince(buckets, today.GetStart(now.Location())),
		Week:  sumGallonsSince(buckets, today.getWeekStart().GetStart(now.Location())),
		Month: sumGallonsSince(buckets, today.getMonthStart().GetStart(now.Location())),
	}
}

func sumGallonsSince(buckets []Bucket, since time.Time) (gallons float64) {
	for _, bucket := range buckets {
		if !bucket.BucketStart.Before(since) {
			gallons += bucket.Gallons
		}
	}
	return gallons
}

// GetUsualGallons returns the median usage up to the time of day of now, over the recorded days
// among the last usualDays. It returns nil with fewer than minUsualDays.
func GetUsualGallons(buckets []Bucket, now time.Time) *float64 {
	today := GetDate(now)
	firstDate := today.AddDays(-usualDays)
	gallonsByDate := map[Date]float64{}
	for _, bucket := range buckets {
		start := bucket.BucketStart.In(now.Location())
		if date := GetDate(start); date.Before(today) && !date.Before(firstDate) {
			elapsedFraction := min(max((getTimeOfDay(now)-getTimeOfDay(start)).Hours(), 0), 1)
			gallonsByDate[date] += bucket.Gallons * elapsedFraction
		}
	}
	gallons := slices.Sorted(maps.Values(gallonsByDate))
	if len(gallons) < minUsualDays {
		return nil
	}
	return new((gallons[(len(gallons)-1)/2] + gallons[len(gallons)/2]) / 2)
}
