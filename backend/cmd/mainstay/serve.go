package main

import (
	"context"
	"fmt"
	"io"
	"net"
	"os"
	"runtime"
	"time"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"mainstay/internal/config"
	"mainstay/internal/db"
	"mainstay/internal/handler"
	"mainstay/internal/logging"
	"mainstay/internal/mail"
	"mainstay/internal/metrics"
	"mainstay/internal/push"
	"mainstay/internal/service"
)

// serveAPI runs until ctx ends, then releases the long polls and finishes the requests and sends in flight.
func serveAPI(ctx context.Context, environment map[string]string, logOutput io.Writer) error {
	settings, err := config.LoadServer(environment)
	if err != nil {
		return err
	}
	defer runtime.KeepAlive(configureGarbageCollector(environment))
	logger := logging.NewLogger(logOutput, settings.LogLevel)
	// Leak alerts must not depend on the snapshot volume, and hubs retry their uploads.
	if err := os.MkdirAll(settings.SnapshotDirectory, 0o700); err != nil {
		logger.Error("create SNAPSHOT_DIR", "error", err)
	}
	if err := db.Migrate(settings.DatabaseURL); err != nil {
		return err
	}
	pool, err := db.OpenPool(context.WithoutCancel(ctx), settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	registry := metrics.NewRegistry(pool)
	replica := service.New(service.Dependencies{
		Pool:              pool,
		Now:               func() time.Time { return time.Now().UTC() },
		Logger:            logger,
		PushSender:        push.NewGateway(settings.PushGatewayURL, settings.PushIOSTopic),
		MailSender:        newMailSender(settings),
		SnapshotDirectory: settings.SnapshotDirectory,
		JWTSecret:         []byte(settings.JWTSecret),
		BcryptCost:        bcrypt.DefaultCost,
		Metrics:           registry,
	})
	routes := handler.New(replica, handler.Options{
		TrustedProxies: settings.TrustedProxies.Ranges,
		MaxLongPolls:   settings.MaxLongPolls,
		Metrics:        registry,
	})

	apiListener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	defer apiListener.Close()
	addresses := []any{"address", apiListener.Addr().String()}

	group, ctx := errgroup.WithContext(ctx)
	if settings.MetricsAddress != "" {
		metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		addresses = append(addresses, "metrics_address", metricsListener.Addr().String())
		group.Go(func() error { return serveHTTP(ctx, metricsListener, metrics.NewHandler(registry), logger) })
	}
	group.Go(func() error { return serveHTTP(ctx, apiListener, routes, logger) })
	logger.Info("listening", addresses...)
	replica.Run(ctx)
	return group.Wait()
}

func newMailSender(settings config.Server) mail.Sender {
	return mail.NewSMTPSender(mail.SMTPOptions{
		Host:       settings.SMTPHost,
		Port:       int(settings.SMTPPort),
		From:       settings.MailFrom,
		Username:   settings.SMTPUsername,
		Password:   settings.SMTPPassword,
		RequireTLS: settings.SMTPTLS == config.TLSRequired,
	})
}
