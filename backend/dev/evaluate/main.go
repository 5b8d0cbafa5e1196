// Command evaluate measures the abnormal-usage detector and two baselines on recorded traces.
//
//	go run ./dev/evaluate -leaking home_a,home_b DIRECTORY
package main

import (
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"strings"
)

type commandOptions struct {
	directory      string
	leakingNames   []string
	trialCount     int
	seed           uint64
	pulseGallons   float64
	householdCount int
}

func main() {
	var options commandOptions
	flag.Func(
		"leaking",
		"comma-separated `names` of the traces that contain a leak, without extension",
		func(value string) error {
			options.leakingNames = strings.FieldsFunc(value, func(r rune) bool { return r == ',' || r == ' ' })
			return nil
		},
	)
	flag.IntVar(&options.trialCount, "trials", 600, "injected leaks of each kind")
	flag.Uint64Var(&options.seed, "seed", 1, "seed of the injected leaks")
	flag.Float64Var(
		&options.pulseGallons,
		"pulse-gallons",
		0,
		"round every trace to a meter with this pulse (default: each trace's smallest reading)",
	)
	flag.IntVar(
		&options.householdCount,
		"households",
		1,
		"simulate a busier home by summing this many consecutive days of each trace",
	)
	flag.Parse()
	options.directory = flag.Arg(0)

	err := errors.New("usage: evaluate [flags] DIRECTORY; -help lists the flags")
	if flag.NArg() == 1 {
		err = runEvaluation(os.Stdout, options)
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runEvaluation(output io.Writer, options commandOptions) error {
	if options.trialCount < 1 || options.householdCount < 1 || options.pulseGallons < 0 {
		return fmt.Errorf("-trials and -households must be 1 or more and -pulse-gallons 0 or more, got %d, %d and %g",
			options.trialCount, options.householdCount, options.pulseGallons)
	}
	homes, err := readHomes(options)
	if err != nil {
		return err
	}
	trials, err := createTrials(homes, options.trialCount, options.seed)
	if err != nil {
		return err
	}
	_, err = io.WriteString(output, formatRuleTable(homes, trials)+"\n"+formatHomeTable(homes))
	return err
}
