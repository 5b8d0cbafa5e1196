package handler

import (
	"net"
	"net/http"
	"slices"

	"github.com/realclientip/realclientip-go"
)

// An IPv6 subscriber controls every address of a /64.
var ipv6SubscriberMask = net.CIDRMask(64, 128)

// getClientAddress returns the subject of the per-client throttles: the peer, or, behind trusted
// proxies, the last address in X-Forwarded-For that is not one of them.
func (h *handler) getClientAddress(r *http.Request) string {
	client, err := realclientip.ParseIPAddr(r.RemoteAddr)
	if err != nil {
		return r.RemoteAddr
	}
	if slices.ContainsFunc(h.trustedProxies, func(proxies net.IPNet) bool { return proxies.Contains(client.IP) }) {
		forwardedAddress := h.forwardedFor.ClientIP(r.Header, r.RemoteAddr)
		if forwardedClient, err := realclientip.ParseIPAddr(forwardedAddress); err == nil {
			client = forwardedClient
		}
	}
	if client.IP.To4() == nil {
		return client.IP.Mask(ipv6SubscriberMask).String()
	}
	return client.IP.String()
}
