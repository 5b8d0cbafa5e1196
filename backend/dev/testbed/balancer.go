package testbed

import (
	"errors"
	"math/rand/v2"
	"net/http"

	"mainstay/dev/apiclient"
)

// ServerURL is the base URL for a transport from NewBalancer, which replaces its host.
const ServerURL = "http://mainstay.invalid"

const maxIdleConnections = 1 << 16

var errNoReplica = errors.New("no replica is running")

// balancer sends each request to a random running replica, as a reverse proxy does.
type balancer struct {
	replicas  []*Replica
	transport http.RoundTripper
}

// NewBalancer returns a transport to the replicas with its own pool of connections.
func (t *Testbed) NewBalancer() http.RoundTripper {
	return balancer{replicas: t.Replicas, transport: &http.Transport{MaxIdleConnsPerHost: maxIdleConnections}}
}

// NewClient returns a client that sends token through transport.
func NewClient(transport http.RoundTripper, token string) apiclient.Client {
	return apiclient.Client{HTTPClient: &http.Client{Transport: transport}, BaseURL: ServerURL, Token: token}
}

func (b balancer) RoundTrip(request *http.Request) (*http.Response, error) {
	for _, index := range rand.Perm(len(b.replicas)) {
		if running := b.replicas[index].process.Load(); running != nil {
			routed := request.Clone(request.Context())
			routed.URL.Host = running.address
			return b.transport.RoundTrip(routed)
		}
	}
	return nil, errNoReplica
}
