package simulation

import (
	"sync/atomic"
	"time"
)

// Clock is the time of the server and of every hub: a base clock plus an offset.
type Clock struct {
	getBaseTime func() time.Time
	offset      atomic.Int64
}

// NewRunningClock returns a clock that runs in real time, offset ahead of it.
func NewRunningClock(offset time.Duration) *Clock {
	clock := &Clock{getBaseTime: time.Now}
	clock.add(offset)
	return clock
}

// NewStoppedClock returns a clock that only Advance moves.
func NewStoppedClock(start time.Time) *Clock {
	return &Clock{getBaseTime: func() time.Time { return start }}
}

// Now returns the current time in UTC.
func (c *Clock) Now() time.Time {
	return c.getBaseTime().Add(c.GetOffset()).UTC()
}

// GetOffset returns the distance from the base clock.
func (c *Clock) GetOffset() time.Duration {
	return time.Duration(c.offset.Load())
}

func (c *Clock) add(duration time.Duration) {
	c.offset.Add(int64(duration))
}
