package main

import (
	"errors"
	"math/rand/v2"
	"slices"
	"time"

	"mainstay/dev/trace"
)

const (
	warmUpMinutes = minutesPerDay
	leakMinutes   = 2 * minutesPerDay

	toiletRefillGallons   = 0.5
	toiletIntervalMinutes = 20
	toiletIntervalJitter  = 0.3
)

// A leak creates the true volume of each of leakMinutes minutes.
type leak struct {
	name          string
	createVolumes func(random *rand.Rand) []float64
}

var leaks = []leak{
	{"0.02 gpm", createConstantLeak(0.02)},
	{"0.05 gpm", createConstantLeak(0.05)},
	{"0.2 gpm", createConstantLeak(0.2)},
	{"1 gpm", createConstantLeak(1)},
	{"Toilet", createToiletVolumes},
}

func createConstantLeak(gpm float64) func(*rand.Rand) []float64 {
	return func(*rand.Rand) []float64 { return slices.Repeat([]float64{gpm}, leakMinutes) }
}

func createToiletVolumes(random *rand.Rand) []float64 {
	volumes := make([]float64, leakMinutes)
	for offset := 0.0; offset < leakMinutes; {
		volumes[int(offset)] = toiletRefillGallons
		offset += toiletIntervalMinutes * (1 + toiletIntervalJitter*(2*random.Float64()-1))
	}
	return volumes
}

// A trial is the position of one injected leak. Every rule and every kind of leak uses the same trials.
type trial struct {
	home       home
	startIndex int
	seed       uint64
}

// createTrials draws from each leak-free home in turn, so that a long trace does not outweigh the others.
func createTrials(homes []home, trialCount int, seed uint64) ([]trial, error) {
	var candidatesByHome [][]trial
	for _, home := range homes {
		if candidates := listCandidateTrials(home); len(candidates) > 0 && !home.isLeaking {
			candidatesByHome = append(candidatesByHome, candidates)
		}
	}
	if len(candidatesByHome) == 0 {
		return nil, errors.New("no leak-free .csv or .csv.gz trace has a day of data followed by 48 hours without a gap")
	}
	random := rand.New(rand.NewPCG(seed, 0))
	trials := make([]trial, trialCount)
	for index := range trials {
		candidates := candidatesByHome[index%len(candidatesByHome)]
		trials[index] = candidates[random.IntN(len(candidates))]
		trials[index].seed = random.Uint64()
	}
	return trials, nil
}

// listCandidateTrials returns every start that follows warmUpMinutes of data and precedes leakMinutes without a gap.
func listCandidateTrials(home home) []trial {
	var candidates []trial
	for index := warmUpMinutes; index+leakMinutes < len(home.minutes); index++ {
		if home.minutes[index+leakMinutes].Start.Sub(home.minutes[index].Start) == leakMinutes*time.Minute {
			candidates = append(candidates, trial{home: home, startIndex: index})
		}
	}
	return candidates
}

// measureDetectionTime returns the time from the start of the leak to the end of the minute of
// the rule's next alert, and false if there is no alert within leakMinutes.
func (t trial) measureDetectionTime(rule rule, leak leak) (time.Duration, bool) {
	leakStart := t.home.minutes[t.startIndex].Start
	for _, alert := range rule.findAlerts(t.injectLeak(leak)) {
		if !alert.Before(leakStart) {
			return alert.Sub(leakStart) + time.Minute, true
		}
	}
	return 0, false
}

func (t trial) injectLeak(leak leak) []trace.Minute {
	random := rand.New(rand.NewPCG(t.seed, 0))
	meter := pulseMeter{pulseGallons: t.home.pulseGallons, remainderGallons: random.Float64() * t.home.pulseGallons}
	minutes := slices.Clone(t.home.minutes[t.startIndex-warmUpMinutes : t.startIndex+leakMinutes])
	for offset, gallons := range leak.createVolumes(random) {
		minutes[warmUpMinutes+offset].Gallons += meter.measureGallons(gallons)
	}
	return minutes
}
