package anomaly_test

import (
	"math"
	"slices"
	"time"

	"mainstay/internal/anomaly"
)

const (
	hour = 60
	day  = 24 * hour
)

var firstMinute = time.Date(2026, time.March, 2, 0, 0, 0, 0, time.UTC)

func getMinuteStart(index int) time.Time {
	return firstMinute.Add(time.Duration(index) * time.Minute)
}

func createFlow(gpm float64, minuteCount int) []float64 {
	return slices.Repeat([]float64{gpm}, minuteCount)
}

func createIdle(minuteCount int) []float64 {
	return createFlow(0, minuteCount)
}

// createCycles repeats flowMinutes at gpm followed by idleMinutes, for minuteCount minutes.
func createCycles(gpm float64, flowMinutes, idleMinutes, minuteCount int) []float64 {
	cycle := slices.Concat(createFlow(gpm, flowMinutes), createIdle(idleMinutes))
	return slices.Repeat(cycle, minuteCount/len(cycle)+1)[:minuteCount]
}

// createPulses is a constant flow as a pulse meter reports it.
func createPulses(gpm, pulseGallons float64, minuteCount int) []float64 {
	volumes := make([]float64, minuteCount)
	for index := range volumes {
		volumes[index] = pulseGallons * (math.Floor(gpm*float64(index+1)/pulseGallons) - math.Floor(gpm*float64(index)/pulseGallons))
	}
	return volumes
}

// recorder feeds consecutive minutes to a detector and keeps its changes.
type recorder struct {
	detector   anomaly.Detector
	nextIndex  int
	episodes   []anomaly.Episode
	endIndexes []int
}

func recordUsage(volumes ...[]float64) *recorder {
	recorder := &recorder{}
	recorder.addMinutes(slices.Concat(volumes...), false)
	return recorder
}

func (r *recorder) addMinutes(volumes []float64, limitsPaused bool) {
	for _, gallons := range volumes {
		change := r.detector.ObserveMinute(
			anomaly.Minute{Start: getMinuteStart(r.nextIndex), Gallons: gallons, LimitsPaused: limitsPaused},
		)
		if change.Started != nil {
			r.episodes = append(r.episodes, *change.Started)
		}
		if change.Ended {
			r.endIndexes = append(r.endIndexes, r.nextIndex)
		}
		r.nextIndex++
	}
}

func (r *recorder) skipMinutes(minuteCount int) {
	r.nextIndex += minuteCount
}
