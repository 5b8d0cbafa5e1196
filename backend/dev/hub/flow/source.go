// Package flow models the water that a simulated home draws.
package flow

import (
	"fmt"
	"math"
	"time"

	"mainstay/dev/trace"
	"mainstay/internal/protocol"
)

const week = 7 * 24 * time.Hour

// Source returns the demand in gpm at a time.
type Source func(at time.Time) float64

// Kind selects a Source.
type Kind string

const (
	KindFixed     Kind = "fixed"
	KindHousehold Kind = "household"
	KindTrace     Kind = "trace"
)

// Config describes a Source in a form that can be saved. The zero value is no flow.
type Config struct {
	Kind Kind `json:"kind"`
	// Gpm is the rate of a fixed source.
	Gpm float64 `json:"gpm"`
	// Seed and Timezone belong to the household model.
	Seed     uint64 `json:"seed,omitempty"`
	Timezone string `json:"timezone,omitempty"`
	// Path is the file of a trace, and ShiftWeeks is added to its times.
	Path       string `json:"path,omitempty"`
	ShiftWeeks int    `json:"shiftWeeks,omitempty"`
}

// NewSource returns the Source that config describes.
func NewSource(config Config) (Source, error) {
	switch config.Kind {
	case KindFixed, "":
		if config.Gpm < 0 || config.Gpm > protocol.MaxReadingGpm {
			return nil, protocol.NewFieldError("gpm", "must be between 0 and %d, got %v", protocol.MaxReadingGpm, config.Gpm)
		}
		return func(time.Time) float64 { return config.Gpm }, nil
	case KindHousehold:
		location, err := time.LoadLocation(config.Timezone)
		if err != nil {
			return nil, protocol.NewFieldError("timezone", "must be an IANA zone name, got %q", config.Timezone)
		}
		return NewHousehold(config.Seed, location), nil
	case KindTrace:
		minutes, err := trace.ReadFile(config.Path)
		if err != nil {
			return nil, fmt.Errorf("create trace source: %w", err)
		}
		return newTraceSource(minutes, time.Duration(config.ShiftWeeks)*week), nil
	default:
		return nil, protocol.NewFieldError("kind", "must be fixed, household or trace, got %q", config.Kind)
	}
}

// GetShiftWeeks returns the fewest whole weeks that move traceStart to notBefore or later, and
// the moved start. Whole weeks keep each minute on its weekday.
func GetShiftWeeks(traceStart, notBefore time.Time) (weekCount int, shiftedStart time.Time) {
	weekCount = int(math.Ceil(float64(notBefore.Sub(traceStart)) / float64(week)))
	return weekCount, traceStart.Add(time.Duration(weekCount) * week)
}

// newTraceSource spreads each minute's gallons evenly over it. A missing minute has no flow.
func newTraceSource(minutes []trace.Minute, shift time.Duration) Source {
	gallonsByUnixTime := make(map[int64]float64, len(minutes))
	for _, minute := range minutes {
		gallonsByUnixTime[minute.Start.Add(shift).Unix()] = minute.Gallons
	}
	return func(at time.Time) float64 { return gallonsByUnixTime[at.Truncate(time.Minute).Unix()] }
}
