package testbed

import (
	"bufio"
	"context"
	"crypto/rand"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/url"
	"os/exec"
	"strconv"
	"sync/atomic"
	"time"
)

const (
	binaryName      = "mainstay"
	anyLoopbackPort = "127.0.0.1:0"
	startTimeout    = time.Minute
)

var jwtSecret = rand.Text() + rand.Text()

// Replica is one `mainstay serve`. Start and Kill must not be called concurrently.
type Replica struct {
	testbed  *Testbed
	index    int
	poolSize int
	// process is nil while the replica is down.
	process atomic.Pointer[process]
}

type process struct {
	command                 *exec.Cmd
	address, metricsAddress string
	// exited is closed when the process has ended and its log is copied.
	exited chan struct{}
}

// Start returns once the replica listens.
func (r *Replica) Start(ctx context.Context) error {
	command := exec.Command(r.testbed.GetPath(binaryName), "serve")
	command.Env = r.getEnvironment()
	output, err := command.StdoutPipe()
	if err != nil {
		return err
	}
	command.Stderr = command.Stdout
	if err := command.Start(); err != nil {
		return fmt.Errorf("start replica %d: %w", r.index, err)
	}
	started := &process{command: command, exited: make(chan struct{})}

	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	stopKillTimer := context.AfterFunc(ctx, func() { _ = command.Process.Kill() })
	defer stopKillTimer()

	if err := started.readAddresses(io.TeeReader(output, r.testbed.logFile)); err != nil {
		return fmt.Errorf("start replica %d: %w", r.index, errors.Join(err, command.Wait()))
	}
	go func() {
		defer close(started.exited)
		_, _ = io.Copy(r.testbed.logFile, output)
		_ = command.Wait() // Kill reports an exit that it did not cause.
	}()
	r.process.Store(started)
	return nil
}

// Kill sends SIGKILL, if the replica was started, and waits for it to end. It fails if the
// replica had crashed.
func (r *Replica) Kill() error {
	running := r.process.Swap(nil)
	if running == nil {
		return nil
	}
	_ = running.command.Process.Kill() // Fails only if the process has ended.
	<-running.exited
	if running.command.ProcessState.ExitCode() > 0 {
		return fmt.Errorf("replica %d had crashed: %s", r.index, running.command.ProcessState)
	}
	return nil
}

// readAddresses reads the log until it has named both ports, which the operating system chooses.
func (p *process) readAddresses(log io.Reader) error {
	lastLine := ""
	for lines := bufio.NewScanner(log); lines.Scan(); {
		lastLine = lines.Text()
		var record struct {
			Address        string `json:"address"`
			MetricsAddress string `json:"metrics_address"`
		}
		// A start-up error is plain text.
		if json.Unmarshal(lines.Bytes(), &record) == nil && record.MetricsAddress != "" {
			p.address, p.metricsAddress = record.Address, record.MetricsAddress
			return nil
		}
	}
	return fmt.Errorf("process ended before listening: %s", lastLine)
}

func (r *Replica) getEnvironment() []string {
	smtpHost, smtpPort, _ := net.SplitHostPort(r.testbed.smtpListener.Addr().String())
	return []string{
		"DATABASE_URL=" + r.testbed.getDatabaseURL(url.Values{
			"application_name":   {replicaApplicationName},
			"pool_max_conns":     {strconv.Itoa(r.poolSize)},
			"synchronous_commit": {"on"},
		}),
		"SNAPSHOT_DIR=" + r.testbed.GetPath(snapshotLinkName),
		"JWT_SECRET=" + jwtSecret,
		"PUSH_GATEWAY_URL=" + r.testbed.Gateway.getURL(r.index),
		"SMTP_HOST=" + smtpHost,
		"SMTP_PORT=" + smtpPort,
		"SMTP_TLS=none",
		"MAIL_FROM=mainstay@example.com",
		"LISTEN_ADDRESS=" + anyLoopbackPort,
		"METRICS_ADDRESS=" + anyLoopbackPort,
	}
}
