package simulation

import (
	"net"
	"net/http"
	"time"

	"mainstay/dev/hub/signing"
)

// serveHTTP serves handler in the background, open to the app's browser preview on any origin.
func serveHTTP(listener net.Listener, handler http.Handler) *http.Server {
	server := &http.Server{Handler: allowCrossOrigin(handler), ReadHeaderTimeout: 10 * time.Second}
	go func() { _ = server.Serve(listener) }() // Serve returns when the server is closed.
	return server
}

func allowCrossOrigin(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		header := w.Header()
		header.Set("Access-Control-Allow-Origin", "*")
		header.Set("Access-Control-Expose-Headers", signing.SignatureHeader+", Retry-After")
		if r.Method != http.MethodOptions {
			next.ServeHTTP(w, r)
			return
		}
		header.Set("Access-Control-Allow-Methods", "GET, POST, PUT, PATCH, DELETE")
		header.Set("Access-Control-Allow-Headers", r.Header.Get("Access-Control-Request-Headers"))
		header.Set("Access-Control-Max-Age", "7200")
		w.WriteHeader(http.StatusNoContent)
	})
}
