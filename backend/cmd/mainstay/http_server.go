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

// serveHTTP serves routes at address, the value of variableName, and shuts down gracefully when ctx ends.
func serveHTTP(ctx context.Context, variableName, address string, routes http.Handler, logger *slog.Logger) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen on %s: %w", variableName, err)
	}
	server := &http.Server{
		Handler:           routes,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	logger.Info("listening", "listener", variableName, "address", listener.Addr().String())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve on %s: %w", variableName, err)
	case <-ctx.Done():
	}

	logger.Info("shutting down", "listener", variableName)
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("shut down %s: %w", variableName, err), server.Close())
	}
	return nil
}
