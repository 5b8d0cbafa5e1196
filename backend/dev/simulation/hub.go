package simulation

import (
	"context"
	"fmt"
	"math/rand/v2"
	"net"
	"net/http"
	"slices"
	"sync"

	"github.com/google/uuid"

	"mainstay/dev/hub"
	"mainstay/internal/service"
)

// Hub is a simulated hub on the simulated home network.
type Hub struct {
	*hub.Hub
	service.ProvisionedHub

	mutex    sync.Mutex
	address  string
	listener *http.Server
	// oldAddressServers listen on the hub's earlier addresses.
	oldAddressServers []*http.Server
}

// ProvisionHub registers a hub with the server. An empty serial selects a random one.
func (s *Simulation) ProvisionHub(ctx context.Context, serial string) (service.ProvisionedHub, error) {
	if serial == "" {
		serial = fmt.Sprintf("MS-%d", 100_000+rand.IntN(900_000))
	}
	return service.ProvisionHub(ctx, s.pool, serial)
}

// GetHubConfig returns the configuration of a hub of this server on the simulation's clock.
func (s *Simulation) GetHubConfig(identity service.ProvisionedHub, savedState []byte) hub.Config {
	return hub.Config{
		HubID:      identity.HubID,
		Serial:     identity.Serial,
		HubToken:   identity.HubToken,
		ServerURL:  s.URL,
		HTTPClient: s.httpClient,
		Now:        s.Clock.Now,
		SavedState: savedState,
	}
}

// StartHub switches a hub on at a new address. It replaces a running hub with the same id.
func (s *Simulation) StartHub(identity service.ProvisionedHub, savedState []byte) (*Hub, error) {
	device, err := hub.New(s.GetHubConfig(identity, savedState))
	if err != nil {
		return nil, err
	}
	started := &Hub{Hub: device, ProvisionedHub: identity}
	if err := started.listen(s.host); err != nil {
		return nil, err
	}
	s.RemoveHub(identity.HubID)
	s.hubsMutex.Lock()
	defer s.hubsMutex.Unlock()
	s.hubs = append(s.hubs, started)
	return started, nil
}

// RemoveHub takes a hub out of the simulation. The server still knows it.
func (s *Simulation) RemoveHub(id uuid.UUID) {
	if removed := s.FindHub(id); removed != nil {
		removed.closeListeners()
		s.hubsMutex.Lock()
		defer s.hubsMutex.Unlock()
		s.hubs = slices.DeleteFunc(s.hubs, func(other *Hub) bool { return other == removed })
	}
}

// ListHubs returns the hubs, oldest first.
func (s *Simulation) ListHubs() []*Hub {
	s.hubsMutex.Lock()
	defer s.hubsMutex.Unlock()
	return slices.Clone(s.hubs)
}

// FindHub returns the hub with id, or nil.
func (s *Simulation) FindHub(id uuid.UUID) *Hub {
	for _, candidate := range s.ListHubs() {
		if candidate.HubID == id {
			return candidate
		}
	}
	return nil
}

// GetAddress returns the `host:port` of the local interface.
func (h *Hub) GetAddress() string {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.address
}

func (h *Hub) listen(host string) error {
	listener, err := net.Listen("tcp", net.JoinHostPort(host, "0"))
	if err != nil {
		return fmt.Errorf("open local interface: serial=%s: %w", h.Serial, err)
	}
	h.address, h.listener = listener.Addr().String(), serveHTTP(listener, h.NewLocalHandler())
	h.SetLocalAddress(h.address)
	return nil
}

func (h *Hub) closeListeners() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, server := range append(h.oldAddressServers, h.listener) {
		_ = server.Close() // Fails only if the listener is closed already.
	}
}
