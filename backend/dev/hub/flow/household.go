package flow

import (
	"math/rand/v2"
	"time"
)

const (
	slotDuration = 5 * time.Second
	slotsPerHour = int(time.Hour / slotDuration)
)

// plumbingFixture is a kind of water use, which starts near one of peakHours.
type plumbingFixture struct {
	gpm          float64
	duration     time.Duration
	weekdayCount float64
	weekendCount float64
	peakHours    []float64
	spreadHours  float64
}

// plumbingFixtures add up to about 140 gallons a day.
var plumbingFixtures = []plumbingFixture{
	{2.1, 8 * time.Minute, 2.6, 3, []float64{6.8, 7.4, 21}, 0.6},             // shower
	{1.1, 45 * time.Second, 34, 44, []float64{7.5, 12.5, 18, 19, 21.5}, 1.1}, // sink
	{2.4, 40 * time.Second, 14, 19, []float64{7, 10, 14, 18, 22}, 1.4},       // toilet
	{3.2, 6 * time.Minute, 0.7, 2.2, []float64{10, 17}, 1.5},                 // laundry
	{1.2, 4 * time.Minute, 0.8, 1.2, []float64{20}, 0.7},                     // dishwasher
}

// NewHousehold returns the demand of a family of three. It depends only on seed and the local
// time. The Source is not safe for concurrent use.
func NewHousehold(seed uint64, location *time.Location) Source {
	var cachedDate time.Time
	var gpmBySlot []float64
	return func(at time.Time) float64 {
		local := at.In(location)
		year, month, day := local.Date()
		if date := time.Date(year, month, day, 0, 0, 0, 0, time.UTC); !date.Equal(cachedDate) {
			cachedDate, gpmBySlot = date, generateDay(seed, date)
		}
		hour, minute, second := local.Clock()
		return gpmBySlot[hour*slotsPerHour+(minute*60+second)/int(slotDuration.Seconds())]
	}
}

func generateDay(seed uint64, date time.Time) []float64 {
	random := rand.New(rand.NewPCG(seed, uint64(date.Unix())))
	gpmBySlot := make([]float64, 24*slotsPerHour)
	activity := 0.75 + random.Float64()/2
	for _, fixture := range plumbingFixtures {
		count, delayHours := fixture.weekdayCount, 0.0
		if date.Weekday() == time.Saturday || date.Weekday() == time.Sunday {
			count, delayHours = fixture.weekendCount, 0.8
		}
		for range int(count*activity + random.Float64()) {
			hour := fixture.peakHours[random.IntN(len(fixture.peakHours))] + delayHours + random.NormFloat64()*fixture.spreadHours
			firstSlot := int(hour * float64(slotsPerHour))
			slotCount := int(float64(fixture.duration/slotDuration) * (0.7 + 0.7*random.Float64()))
			for slot := firstSlot; slot < firstSlot+slotCount; slot++ {
				gpmBySlot[(slot+len(gpmBySlot))%len(gpmBySlot)] += fixture.gpm
			}
		}
	}
	return gpmBySlot
}
