package main

import (
	"fmt"
	"math"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"time"

	"mainstay/dev/trace"
)

const minutesPerDay = 24 * 60

type home struct {
	name         string
	minutes      []trace.Minute
	pulseGallons float64
	isLeaking    bool
}

func readHomes(options commandOptions) ([]home, error) {
	entries, err := os.ReadDir(options.directory)
	if err != nil {
		return nil, fmt.Errorf("list traces: %w", err)
	}
	var homes []home
	for _, entry := range entries {
		name, isTrace := strings.CutSuffix(strings.TrimSuffix(entry.Name(), ".gz"), ".csv")
		if !isTrace {
			continue
		}
		minutes, err := trace.ReadFile(filepath.Join(options.directory, entry.Name()))
		if err != nil {
			return nil, err
		}
		minutes = sumConsecutiveDays(minutes, options.householdCount)
		pulseGallons := findSmallestReading(minutes)
		if options.pulseGallons > 0 {
			pulseGallons = options.pulseGallons
			meter := pulseMeter{pulseGallons: pulseGallons}
			for index := range minutes {
				minutes[index].Gallons = meter.measureGallons(minutes[index].Gallons)
			}
		}
		homes = append(homes, home{name, minutes, pulseGallons, slices.Contains(options.leakingNames, name)})
	}
	for _, name := range options.leakingNames {
		if !slices.ContainsFunc(homes, func(h home) bool { return h.name == name }) {
			return nil, fmt.Errorf("-leaking names %q, but %s has no %s.csv or %s.csv.gz", name, options.directory, name, name)
		}
	}
	return homes, nil
}

// findSmallestReading returns the smallest positive reading, which is one pulse of the meter, or 0 if there is none.
func findSmallestReading(minutes []trace.Minute) float64 {
	smallest := 0.0
	for _, minute := range minutes {
		if minute.Gallons > 0 && (smallest == 0 || minute.Gallons < smallest) {
			smallest = minute.Gallons
		}
	}
	return smallest
}

// sumConsecutiveDays adds to each minute the same minute of the following dayCount-1 days.
func sumConsecutiveDays(minutes []trace.Minute, dayCount int) []trace.Minute {
	gallonsByStart := make(map[time.Time]float64, len(minutes))
	for _, minute := range minutes {
		gallonsByStart[minute.Start] = minute.Gallons
	}
	sums := slices.Clone(minutes)
	for index, minute := range minutes {
		for day := 1; day < dayCount; day++ {
			sums[index].Gallons += gallonsByStart[minute.Start.AddDate(0, 0, day)]
		}
	}
	return sums
}

// pulseMeter reports whole pulses and carries the remainder into the next minute.
type pulseMeter struct {
	pulseGallons     float64
	remainderGallons float64
}

func (m *pulseMeter) measureGallons(gallons float64) float64 {
	if m.pulseGallons == 0 {
		return gallons
	}
	m.remainderGallons += gallons
	measured := math.Floor(m.remainderGallons/m.pulseGallons) * m.pulseGallons
	m.remainderGallons -= measured
	return max(measured, 0)
}
