package db

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// OutboxChannel is notified when the outbox gains a row. The only other channel, `hub_sync`,
// has the id of the hub whose sync_version changed as its payload.
const OutboxChannel = "outbox"

const (
	listenStatement = "LISTEN outbox; LISTEN hub_sync"
	// listenTimeout limits a round trip, and the idle time after which the connection is pinged.
	listenTimeout = 10 * time.Second
)

// Listen delivers notifications from a connection outside the pool until that connection fails
// or ctx ends. It calls onListening once no notification can be missed.
func Listen(
	ctx context.Context,
	pool *pgxpool.Pool,
	onListening func(),
	onNotification func(*pgconn.Notification),
) error {
	connectContext, cancel := context.WithTimeout(ctx, listenTimeout)
	defer cancel()
	connection, err := pgx.ConnectConfig(connectContext, pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(connectContext, listenStatement); err != nil {
		return fmt.Errorf("%s: %w", listenStatement, err)
	}
	onListening()
	for {
		if err := receiveNotification(ctx, connection, onNotification); err != nil {
			return fmt.Errorf("receive notification: %w", err)
		}
	}
}

// receiveNotification pings after listenTimeout, because a lost peer does not close its socket.
func receiveNotification(ctx context.Context, connection *pgx.Conn, onNotification func(*pgconn.Notification)) error {
	waitContext, cancelWait := context.WithTimeout(ctx, listenTimeout)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitContext)
	if err == nil {
		onNotification(notification)
		return nil
	}
	if !pgconn.Timeout(err) {
		return err
	}
	pingContext, cancelPing := context.WithTimeout(ctx, listenTimeout)
	defer cancelPing()
	return connection.Ping(pingContext)
}
