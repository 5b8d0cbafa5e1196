// Package metrics holds the Prometheus registry. Each package registers its own metrics with it.
package metrics

import (
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// NewRegistry returns a registry with the metrics of the runtime, the process and pool.
func NewRegistry(pool *pgxpool.Pool) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
	)
	factory := promauto.With(registry)
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "mainstay_database_connections_in_use",
		Help: "Connections acquired from the pool.",
	}, func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewCounterFunc(prometheus.CounterOpts{
		Name: "mainstay_database_wait_seconds_total",
		Help: "Time spent waiting for a connection while the pool had none idle.",
	}, func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })
	return registry
}

// NewHandler serves registry at GET /metrics.
func NewHandler(registry *prometheus.Registry) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{
		ErrorHandling: promhttp.ContinueOnError,
	}))
	return mux
}
