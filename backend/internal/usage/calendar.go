// Package usage splits water usage into the hours and days of a hub's time zone.
// It has no database access.
package usage

import "time"

// Date is a calendar date, held as midnight UTC so that adding days never meets a clock change.
type Date struct{ midnight time.Time }

// GetDate returns the date of instant in instant's own location.
func GetDate(instant time.Time) Date {
	year, month, day := instant.Date()
	return Date{time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return Date{d.midnight.AddDate(0, 0, dayCount)}
}

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool {
	return d.midnight.Before(other.midnight)
}

// GetStart returns the first instant of the date in location.
func (d Date) GetStart(location *time.Location) time.Time {
	// A clock change can skip or repeat midnight, and time.Date then picks either side of it.
	// Every offset in use is a multiple of 15 minutes.
	year, month, day := d.midnight.Date()
	start := time.Date(year, month, day, 0, 0, 0, 0, location).Add(-2 * time.Hour)
	for GetDate(start).Before(d) {
		start = start.Add(15 * time.Minute)
	}
	return start
}

func (d Date) getWeekStart() Date {
	daysSinceMonday := (int(d.midnight.Weekday()) + 6) % 7
	return d.AddDays(-daysSinceMonday)
}

func (d Date) getMonthStart() Date {
	return d.AddDays(1 - d.midnight.Day())
}

// GetHourStart returns the start of the local hour that contains instant. After a clock change
// of half an hour, that hour starts at the change.
func GetHourStart(instant time.Time, location *time.Location) time.Time {
	local := instant.In(location)
	start := local.Truncate(time.Minute).Add(-time.Duration(local.Minute()) * time.Minute)
	if zoneStart, _ := local.ZoneBounds(); zoneStart.After(start) {
		return zoneStart
	}
	return start
}

// getTimeOfDay returns the wall clock time of instant in instant's own location.
func getTimeOfDay(instant time.Time) time.Duration {
	return time.Duration(instant.Hour())*time.Hour + time.Duration(instant.Minute())*time.Minute
}
