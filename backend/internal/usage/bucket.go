package usage

import (
	"time"

	"mainstay/internal/api"
)

// Bucket is the usage of one local hour.
type Bucket struct {
	BucketStart time.Time
	Gallons     float64
	PeakGpm     float64
}

// SelectNewMinutes returns the minutes that start after acceptedThrough, which may be nil, and
// not after now, each once. minutes must be sorted.
func SelectNewMinutes(minutes []api.UsageMinute, acceptedThrough *time.Time, now time.Time) []api.UsageMinute {
	var selected []api.UsageMinute
	for _, minute := range minutes {
		isNew := acceptedThrough == nil || minute.MinuteStart.After(*acceptedThrough)
		if isNew && !minute.MinuteStart.After(now) {
			selected = append(selected, minute)
			acceptedThrough = &minute.MinuteStart
		}
	}
	return selected
}

// GroupByHour adds up sorted minutes by the local hour in which they start.
func GroupByHour(minutes []api.UsageMinute, location *time.Location) []Bucket {
	var buckets []Bucket
	for _, minute := range minutes {
		start := GetHourStart(minute.MinuteStart, location)
		if len(buckets) == 0 || !buckets[len(buckets)-1].BucketStart.Equal(start) {
			buckets = append(buckets, Bucket{BucketStart: start})
		}
		bucket := &buckets[len(buckets)-1]
		bucket.Gallons += minute.Gallons
		bucket.PeakGpm = max(bucket.PeakGpm, minute.PeakGpm)
	}
	return buckets
}

// BuildSeries returns one element per day or hour of the inclusive dates. A bucket belongs to
// the element in which it starts, also if it was stored under another time zone. buckets must
// be sorted.
func BuildSeries(
	buckets []Bucket,
	from, to Date,
	granularity api.Granularity,
	location *time.Location,
) []api.UsageBucket {
	series := []api.UsageBucket{}
	seriesEnd := to.AddDays(1).GetStart(location)
	for start := from.GetStart(location); start.Before(seriesEnd); {
		end := getNextStart(start, granularity)
		element := api.UsageBucket{BucketStart: start}
		for ; len(buckets) > 0 && buckets[0].BucketStart.Before(end); buckets = buckets[1:] {
			if !buckets[0].BucketStart.Before(start) {
				addBucket(&element, buckets[0])
			}
		}
		series = append(series, element)
		start = end
	}
	return series
}

func getNextStart(start time.Time, granularity api.Granularity) time.Time {
	if granularity == api.GranularityHour {
		return GetHourStart(start.Add(time.Hour), start.Location())
	}
	return GetDate(start).AddDays(1).GetStart(start.Location())
}

func addBucket(element *api.UsageBucket, bucket Bucket) {
	if element.Gallons == nil {
		element.Gallons, element.PeakGpm = new(0.0), new(0.0)
	}
	*element.Gallons += bucket.Gallons
	*element.PeakGpm = max(*element.PeakGpm, bucket.PeakGpm)
}
