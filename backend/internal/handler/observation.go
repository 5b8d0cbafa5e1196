package handler

import (
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"mainstay/internal/logging"
)

type requestMetrics struct {
	durations *prometheus.HistogramVec
	inFlight  *prometheus.GaugeVec
}

func newRequestMetrics(registerer prometheus.Registerer) requestMetrics {
	factory := promauto.With(registerer)
	return requestMetrics{
		durations: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "mainstay_http_request_duration_seconds",
			Help: "Time from the receipt of a request to its response.",
		}, []string{"route", "status"}),
		inFlight: factory.NewGaugeVec(prometheus.GaugeOpts{
			Name: "mainstay_http_requests_in_flight",
			Help: "Requests being handled, open long polls included.",
		}, []string{"route"}),
	}
}

// statusRecorder remembers the status of a response.
type statusRecorder struct {
	http.ResponseWriter
	statusCode int
}

func (w *statusRecorder) WriteHeader(statusCode int) {
	w.statusCode = statusCode
	w.ResponseWriter.WriteHeader(statusCode)
}

// observeRequests gives each request an id, a log record and metrics.
func (h *handler) observeRequests(class routeClass, next http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		startTime := time.Now()
		requestID := rand.Text()
		r = r.WithContext(logging.WithRequestID(r.Context(), requestID))
		w.Header().Set("X-Request-Id", requestID)
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")

		inFlight := h.metrics.inFlight.WithLabelValues(r.Pattern)
		inFlight.Inc()
		defer inFlight.Dec()
		recorder := &statusRecorder{ResponseWriter: w, statusCode: http.StatusOK}
		next(recorder, r)
		h.recordRequest(r, class.logLevel, recorder.statusCode, time.Since(startTime))
	}
}

// recordRequest logs the route's pattern and never the URL, a header or a body, which may hold secrets.
func (h *handler) recordRequest(r *http.Request, level slog.Level, statusCode int, duration time.Duration) {
	h.metrics.durations.WithLabelValues(r.Pattern, strconv.Itoa(statusCode)).Observe(duration.Seconds())
	if statusCode >= http.StatusBadRequest && statusCode != statusClientClosedRequest {
		level = slog.LevelInfo
	}
	h.service.Logger.LogAttrs(
		r.Context(),
		level,
		"request",
		slog.String("route", r.Pattern),
		slog.Int("status", statusCode),
		slog.Int64("duration_ms", duration.Milliseconds()),
	)
}

// recoverPanics turns a panic into a logged 500.
func (h *handler) recoverPanics(next http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				h.writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next(w, r)
	}
}
