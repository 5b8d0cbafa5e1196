package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"mainstay/internal/protocol"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 20 * time.Second
	writeTimeout      = protocol.SyncTimeout + 20*time.Second
	// A hub keeps its connection from one report to the next.
	idleTimeout     = 2 * protocol.TelemetryInterval
	shutdownTimeout = 25 * time.Second
	maxHeaderBytes  = 16 << 10
)

// serveHTTP serves routes on listener, and shuts down gracefully when ctx ends.
func serveHTTP(ctx context.Context, listener net.Listener, routes http.Handler, logger *slog.Logger) error {
	address := listener.Addr().String()
	server := &http.Server{
		Handler:           routes,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve on %s: %w", address, err)
	case <-ctx.Done():
	}

	logger.Info("shutting down", "address", address)
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("shut down %s: %w", address, err), server.Close())
	}
	return nil
}
