package service

import (
	"context"
	"fmt"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

type outboxMetrics struct {
	oldestAge  *prometheus.GaugeVec
	leakToPush prometheus.Histogram
}

func newOutboxMetrics(registerer prometheus.Registerer) outboxMetrics {
	factory := promauto.With(registerer)
	return outboxMetrics{
		oldestAge: factory.NewGaugeVec(prometheus.GaugeOpts{
			Name: "mainstay_outbox_oldest_age_seconds",
			Help: "Age of the oldest unsent row, or 0.",
		}, []string{"kind"}),
		leakToPush: factory.NewHistogram(prometheus.HistogramOpts{
			Name:    "mainstay_leak_to_push_seconds",
			Help:    "Time from a leak's receipt, or the end of its merge window, until the gateway confirmed the push.",
			Buckets: []float64{0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10, 30, 60, 300},
		}),
	}
}

// MeasureOutboxAge updates mainstay_outbox_oldest_age_seconds. Run calls it periodically.
func (s *Service) MeasureOutboxAge(ctx context.Context, now time.Time) error {
	oldest, err := s.queries.GetOldestOutboxTimes(ctx, now)
	if err != nil {
		return fmt.Errorf("get oldest outbox times: %w", err)
	}
	for kind, createdAt := range map[string]time.Time{"push": oldest.PushCreatedAt, "mail": oldest.MailCreatedAt} {
		s.metrics.oldestAge.WithLabelValues(kind).Set(now.Sub(createdAt).Truncate(time.Millisecond).Seconds())
	}
	return nil
}
