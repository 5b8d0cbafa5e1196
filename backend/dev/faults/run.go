package main

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"mainstay/dev/testbed"
)

const (
	replicaCount = 2
	poolSize     = 4
	// recoveryTimeout exceeds a push's lease plus its longest backoff.
	recoveryTimeout = 2 * time.Minute
)

// A faultRun is the state of one run.
type faultRun struct {
	*testbed.Testbed
	homes []*home

	// hubContext ends the hubs and the users' requests, for which background waits.
	hubContext context.Context
	background sync.WaitGroup

	// killTimes is indexed by replica. Only that replica's fault appends to it.
	killTimes [replicaCount][]time.Time
}

// runFaults returns an error if the run could not be completed, and violated invariants in its result.
func runFaults(ctx context.Context, options commandOptions) (_ *result, err error) {
	environment, err := testbed.Start(
		ctx,
		testbed.Options{ReplicaCount: replicaCount, PoolSize: poolSize, LogPath: options.logPath},
	)
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, environment.Close()) }()

	run := &faultRun{Testbed: environment}
	if run.homes, err = createHomes(ctx, environment, options.hubCount); err != nil {
		return nil, err
	}
	if err := run.runHubs(ctx, options); err != nil {
		return nil, err
	}
	return run.checkInvariants(ctx)
}

// runHubs keeps the hubs running from the first fault until the system has recovered from the last.
func (r *faultRun) runHubs(ctx context.Context, options commandOptions) error {
	var stopHubs context.CancelFunc
	r.hubContext, stopHubs = context.WithCancel(ctx)
	defer r.background.Wait()
	defer stopHubs()

	schedule := createSchedule(options, r.listFaults(), r.homes)
	for _, round := range schedule.rounds {
		group, roundContext := errgroup.WithContext(ctx)
		group.Go(func() error { return testbed.Sleep(roundContext, options.roundDuration) })
		for _, injection := range round {
			group.Go(func() error { return r.runInjection(roundContext, injection) })
		}
		if err := group.Wait(); err != nil {
			return err
		}
	}
	if err := r.runInjection(ctx, schedule.outage); err != nil {
		return err
	}
	return r.waitForRecovery(ctx)
}

// runInjection starts half of the activity just before the fault, to be in flight when it
// begins, and the other half during it.
func (r *faultRun) runInjection(ctx context.Context, injection injection) error {
	if err := testbed.Sleep(ctx, injection.offset); err != nil {
		return err
	}
	if err := r.startActivity(injection.before); err != nil {
		return err
	}
	time.Sleep(injection.leadTime)
	if err := injection.fault.begin(ctx); err != nil {
		return fmt.Errorf("begin fault %q: %w", injection.fault.name, err)
	}
	if err := errors.Join(r.startActivity(injection.during), testbed.Sleep(ctx, injection.duration)); err != nil {
		return err
	}
	if err := injection.fault.end(ctx); err != nil {
		return fmt.Errorf("end fault %q: %w", injection.fault.name, err)
	}
	return nil
}

func (r *faultRun) startActivity(activity activity) error {
	for _, leak := range activity.leaks {
		if err := leak.home.hub.SetWet(leak.detectorID, true); err != nil {
			return err
		}
		leak.home.connectOnce.Do(func() { r.background.Go(func() { leak.home.hub.Run(r.hubContext) }) })
	}
	for _, command := range activity.commands {
		command.expiresAt = time.Now().Add(command.lifetime)
		r.background.Go(func() { command.postUntilAnswered(r.hubContext) })
	}
	if activity.mailHome != nil {
		r.background.Go(func() { activity.mailHome.inviteMember(r.hubContext) })
	}
	return nil
}

// waitForRecovery returns when nothing is queued anywhere, or after recoveryTimeout, which
// leaves it to the invariants to name what is missing.
func (r *faultRun) waitForRecovery(ctx context.Context) error {
	for deadline := time.Now().Add(recoveryTimeout); time.Now().Before(deadline); {
		if err := testbed.Sleep(ctx, time.Second); err != nil {
			return err
		}
		isRecovered := true
		for _, home := range r.homes {
			isRecovered = isRecovered && home.isIdle()
		}
		var hasQueuedPushes bool
		if err := r.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM push_outbox)").Scan(&hasQueuedPushes); err != nil {
			return fmt.Errorf("read push_outbox: %w", err)
		}
		if isRecovered && !hasQueuedPushes {
			break
		}
	}
	return nil
}
