package main

import (
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
)

const (
	// maxLeadTime is about as long as a leak takes to become a push.
	maxLeadTime        = 25 * time.Millisecond
	maxCommandLifetime = 20 * time.Second
)

// A schedule is everything that a run does. The seed fixes it, but not the interleaving of processes.
type schedule struct {
	rounds [][]injection
	outage injection
}

// An injection is one occurrence of a fault, with the activity that it disturbs.
type injection struct {
	fault fault
	// offset is from the start of the round, and leadTime from the activity before to the fault.
	offset, leadTime, duration time.Duration
	before, during             activity
}

type activity struct {
	leaks    []leak
	commands []*command
	// mailHome, if set, sends an invitation to the mail server that hangs.
	mailHome *home
}

type leak struct {
	home       *home
	detectorID uuid.UUID
}

func createSchedule(options commandOptions, faults faultSet, homes []*home) *schedule {
	random := rand.New(rand.NewPCG(options.seed, 0))
	drawDuration := func(limit time.Duration) time.Duration { return time.Duration(random.Int64N(int64(limit))) }

	plan := &schedule{rounds: make([][]injection, options.roundCount)}
	var activities []*activity
	for roundIndex := range plan.rounds {
		round := make([]injection, len(faults.perRound))
		for index, fault := range faults.perRound {
			round[index] = injection{
				fault:    fault,
				offset:   drawDuration(options.roundDuration * 2 / 3),
				leadTime: drawDuration(maxLeadTime),
				duration: drawDuration(options.roundDuration / 3),
			}
			activities = append(activities, &round[index].before, &round[index].during)
		}
		plan.rounds[roundIndex] = round
	}
	plan.outage = injection{fault: faults.outage, leadTime: drawDuration(maxLeadTime), duration: options.outageDuration}
	activities = append(activities, &plan.outage.before, &plan.outage.during)

	var leaks []leak
	for _, home := range homes {
		for _, detectorID := range home.detectorIDs {
			leaks = append(leaks, leak{home, detectorID})
		}
	}
	random.Shuffle(len(leaks), func(i, j int) { leaks[i], leaks[j] = leaks[j], leaks[i] })
	for index, leak := range leaks {
		activity := activities[index%len(activities)]
		activity.leaks = append(activity.leaks, leak)
		activity.commands = append(activity.commands, leak.home.addCommand(drawDuration(maxCommandLifetime)))
		activity.mailHome = leak.home
	}
	return plan
}
