// Command faults reports leaks from simulated hubs to two replicas of the production binary while
// it injects faults, and then checks that nothing was lost or repeated. See docs/performance.md.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"
)

type commandOptions struct {
	seed          uint64
	hubCount      int
	roundCount    int
	roundDuration time.Duration
	// outageDuration is how long both replicas are down after the last round.
	outageDuration time.Duration
	logPath        string
}

func main() {
	var options commandOptions
	flag.Uint64Var(&options.seed, "seed", 1, "seed of the schedule of leaks, commands and faults")
	flag.IntVar(
		&options.hubCount,
		"hubs",
		200,
		fmt.Sprintf("simulated hubs, each of which reports %d leaks", leaksPerHub),
	)
	flag.IntVar(&options.roundCount, "rounds", 12, "rounds, each of which injects every fault once")
	flag.DurationVar(&options.roundDuration, "round-duration", 15*time.Second, "length of a round")
	flag.DurationVar(
		&options.outageDuration,
		"outage",
		330*time.Second,
		"time without any replica after the last round; over 5m tests the offline check",
	)
	flag.StringVar(&options.logPath, "log", "", "`file` for the replicas' log")
	flag.Parse()

	if err := printFaultRun(options); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func printFaultRun(options commandOptions) error {
	if options.hubCount < 1 || options.roundCount < 1 || options.roundDuration < time.Second {
		return fmt.Errorf("-hubs and -rounds must be 1 or more and -round-duration 1s or more, got %d, %d and %s",
			options.hubCount, options.roundCount, options.roundDuration)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	result, err := runFaults(ctx, options)
	if err != nil {
		return err
	}
	fmt.Print(result.formatTable())
	return errors.Join(result.violations...)
}
