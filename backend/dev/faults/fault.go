package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"mainstay/dev/hub"
	"mainstay/dev/testbed"
)

const (
	// maxStartAttempts allows for a start that another fault interrupts.
	maxStartAttempts = 5
	// One in cutHubFraction hubs loses its connection in each round.
	cutHubFraction = 3
)

// A fault lasts from begin to end. SMTP is not among them, because it hangs for the whole run.
type fault struct {
	name       string
	begin, end func(ctx context.Context) error
}

// faultSet is the faults of every round, and the outage that follows the last.
type faultSet struct {
	perRound []fault
	outage   fault
}

func (r *faultRun) listFaults() faultSet {
	kills := []fault{r.newKillFault(0), r.newKillFault(1)}
	cutCount := 0
	return faultSet{
		perRound: []fault{
			kills[0],
			kills[1],
			{"drop database connections", r.DropDatabaseConnections, r.DropDatabaseConnections},
			newToggleFault(
				"fail pushes",
				func(isActive bool) error { r.Gateway.IsFailing.Store(isActive); return nil },
			),
			newToggleFault(
				"hang pushes",
				func(isActive bool) error { r.Gateway.IsHanging.Store(isActive); return nil },
			),
			newToggleFault("block snapshots", func(isActive bool) error { return r.SetSnapshotsWritable(!isActive) }),
			newToggleFault("cut hubs off", func(isActive bool) error {
				if isActive {
					cutCount++
				}
				for index := cutCount % cutHubFraction; index < len(r.homes); index += cutHubFraction {
					r.homes[index].hub.SetFaults(hub.Faults{IsInternetCut: isActive})
				}
				return nil
			}),
		},
		outage: fault{
			name:  "kill both replicas",
			begin: func(ctx context.Context) error { return errors.Join(kills[0].begin(ctx), kills[1].begin(ctx)) },
			end:   func(ctx context.Context) error { return errors.Join(kills[0].end(ctx), kills[1].end(ctx)) },
		},
	}
}

func newToggleFault(name string, setActive func(isActive bool) error) fault {
	return fault{
		name:  name,
		begin: func(context.Context) error { return setActive(true) },
		end:   func(context.Context) error { return setActive(false) },
	}
}

func (r *faultRun) newKillFault(replicaIndex int) fault {
	replica := r.Replicas[replicaIndex]
	return fault{
		name: fmt.Sprint("kill replica ", replicaIndex),
		begin: func(context.Context) error {
			r.killTimes[replicaIndex] = append(r.killTimes[replicaIndex], time.Now())
			return replica.Kill()
		},
		end: func(ctx context.Context) error { return restartReplica(ctx, replica) },
	}
}

func restartReplica(ctx context.Context, replica *testbed.Replica) (err error) {
	for range maxStartAttempts {
		if err = replica.Start(ctx); err == nil {
			break
		}
	}
	return err
}
