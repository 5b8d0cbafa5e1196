package simulation

import (
	"errors"
	"fmt"
	"net"
	"net/http"

	"mainstay/internal/httpjson"
)

// ChangeAddress moves the hub to a new port. With reassignsOldAddress, another host takes the old
// one and responds to everything with an unsigned copy of the hub's last state.
func (h *Hub) ChangeAddress(reassignsOldAddress bool) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	oldAddress, oldListener := h.address, h.listener
	host, _, _ := net.SplitHostPort(oldAddress)
	if err := errors.Join(h.listen(host), oldListener.Close()); err != nil || !reassignsOldAddress {
		return err
	}
	listener, err := net.Listen("tcp", oldAddress)
	if err != nil {
		return fmt.Errorf("listen on the old address: address=%s: %w", oldAddress, err)
	}
	state := h.GetState()
	h.oldAddressServers = append(
		h.oldAddressServers,
		serveHTTP(listener, http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
			httpjson.WriteValue(w, http.StatusOK, state)
		})),
	)
	return nil
}
