// Package testbed runs the production binary on loopback for the fault run and the benchmark,
// with a temporary database, a push gateway and a mail server of its own.
package testbed

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"slices"

	"github.com/jackc/pgx/v5/pgxpool"

	"mainstay/dev/database"
)

// Options size a Testbed.
type Options struct {
	ReplicaCount int
	// PoolSize is the number of database connections of each replica.
	PoolSize int
	// LogPath, if set, is the file that receives the log of every replica.
	LogPath string
}

// Testbed owns everything that Start created, until Close.
type Testbed struct {
	DatabaseURL string
	// Pool is for seeding and inspection. Its commits are not durable.
	Pool     *pgxpool.Pool
	Gateway  *Gateway
	Replicas []*Replica

	// directory holds the binary and the snapshots.
	directory string
	// smtpListener never accepts, so a connection completes and then waits forever for a greeting.
	smtpListener net.Listener
	logFile      *os.File
	cleanups     []func() error
}

// Start builds the binary and starts the replicas. The working directory must be in the Go module.
func Start(ctx context.Context, options Options) (*Testbed, error) {
	testbed := &Testbed{}
	if err := testbed.start(ctx, options); err != nil {
		return nil, errors.Join(err, testbed.Close())
	}
	return testbed, nil
}

// Close ends the replicas and deletes the database and the files.
func (t *Testbed) Close() (err error) {
	for _, cleanup := range slices.Backward(t.cleanups) {
		err = errors.Join(err, cleanup())
	}
	return err
}

func (t *Testbed) start(ctx context.Context, options Options) (err error) {
	if err := t.createDatabase(ctx); err != nil {
		return err
	}
	if err := t.createFiles(ctx, options.LogPath); err != nil {
		return err
	}
	if t.smtpListener, err = net.Listen("tcp", anyLoopbackPort); err != nil {
		return fmt.Errorf("listen for SMTP: %w", err)
	}
	t.Gateway = startGateway()
	t.cleanups = append(t.cleanups, t.smtpListener.Close, t.Gateway.close)

	for index := range options.ReplicaCount {
		replica := &Replica{testbed: t, index: index, poolSize: options.PoolSize}
		if err := replica.Start(ctx); err != nil {
			return err
		}
		t.Replicas = append(t.Replicas, replica)
		t.cleanups = append(t.cleanups, replica.Kill)
	}
	return nil
}

func (t *Testbed) createDatabase(ctx context.Context) error {
	databaseURL, drop, err := database.CreateTemporary(ctx)
	if err != nil {
		return err
	}
	t.DatabaseURL = databaseURL
	t.cleanups = append(t.cleanups, drop)

	if t.Pool, err = pgxpool.New(
		ctx,
		t.getDatabaseURL(url.Values{"synchronous_commit": {"off"}, "pool_max_conns": {"4"}}),
	); err != nil {
		return fmt.Errorf("create pool: %w", err)
	}
	t.cleanups = append(t.cleanups, func() error { t.Pool.Close(); return nil })
	return nil
}

func (t *Testbed) createFiles(ctx context.Context, logPath string) (err error) {
	if t.directory, err = os.MkdirTemp("", "mainstay-testbed-"); err != nil {
		return err
	}
	t.cleanups = append(t.cleanups, func() error { return os.RemoveAll(t.directory) })

	if logPath == "" {
		logPath = os.DevNull
	}
	if t.logFile, err = os.Create(logPath); err != nil {
		return fmt.Errorf("create the replicas' log: %w", err)
	}
	t.cleanups = append(t.cleanups, t.logFile.Close)

	if err := os.Mkdir(t.GetPath(snapshotVolumeName), 0o700); err != nil {
		return err
	}
	if err := t.SetSnapshotsWritable(true); err != nil {
		return err
	}
	build := exec.CommandContext(
		ctx,
		"go",
		"build",
		"-buildvcs=false",
		"-o",
		t.GetPath(binaryName),
		"mainstay/cmd/mainstay",
	)
	if output, err := build.CombinedOutput(); err != nil {
		return fmt.Errorf("build mainstay: %w: %s", err, output)
	}
	return nil
}

// GetPath returns the path of a file that Close deletes.
func (t *Testbed) GetPath(name string) string {
	return filepath.Join(t.directory, name)
}

// getDatabaseURL returns DatabaseURL with parameters in place of those of the same name.
func (t *Testbed) getDatabaseURL(parameters url.Values) string {
	parsed, _ := url.Parse(t.DatabaseURL) // database.CreateTemporary built it from a parsed URL.
	query := parsed.Query()
	for name, values := range parameters {
		query[name] = values
	}
	parsed.RawQuery = query.Encode()
	return parsed.String()
}
