package main

import (
	"encoding/json"
	"net/http"
	"time"

	"mainstay/internal/api"
)

// usageRecorder is a hub's transport. It keeps every minute that the hub tried to send. A hub
// sends one telemetry message at a time, so the map needs no lock.
type usageRecorder struct {
	transport       http.RoundTripper
	gallonsByMinute map[time.Time]float64
}

func newUsageRecorder(transport http.RoundTripper) *usageRecorder {
	return &usageRecorder{transport: transport, gallonsByMinute: map[time.Time]float64{}}
}

func (u *usageRecorder) RoundTrip(request *http.Request) (*http.Response, error) {
	if request.URL.Path == "/telemetry" {
		body, err := request.GetBody()
		if err != nil {
			return nil, err
		}
		var telemetry struct{ Usage []api.UsageMinute }
		if err := json.NewDecoder(body).Decode(&telemetry); err != nil {
			return nil, err
		}
		for _, minute := range telemetry.Usage {
			u.gallonsByMinute[minute.MinuteStart.UTC()] = minute.Gallons
		}
	}
	return u.transport.RoundTrip(request)
}

func (u *usageRecorder) getTotalGallons() (total float64) {
	for _, gallons := range u.gallonsByMinute {
		total += gallons
	}
	return total
}
