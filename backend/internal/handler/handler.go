// Package handler maps HTTP requests to the service: middleware and a thin file per resource.
package handler

import (
	"cmp"
	"net"
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/realclientip/realclientip-go"

	"mainstay/internal/api"
	"mainstay/internal/service"
)

const defaultMaxLongPolls = 20_000

// Options configures the middleware. The zero value is valid.
type Options struct {
	// TrustedProxies holds the peers whose X-Forwarded-For header names the client.
	TrustedProxies []net.IPNet
	// MaxLongPolls limits the open requests to GET /hub/sync.
	MaxLongPolls int
	Metrics      prometheus.Registerer
}

type handler struct {
	service        *service.Service
	trustedProxies []net.IPNet
	forwardedFor   realclientip.Strategy
	metrics        requestMetrics
}

// New returns the API's routes behind its middleware.
func New(service *service.Service, options Options) http.Handler {
	h := &handler{
		service:        service,
		trustedProxies: options.TrustedProxies,
		forwardedFor: realclientip.Must(
			realclientip.NewRightmostTrustedRangeStrategy("X-Forwarded-For", options.TrustedProxies),
		),
		metrics: newRequestMetrics(options.Metrics),
	}
	return api.HandlerWithOptions(h, api.StdHTTPServerOptions{
		BaseRouter:       newRouter(h, cmp.Or(options.MaxLongPolls, defaultMaxLongPolls)),
		ErrorHandlerFunc: h.writeParameterError,
	})
}
