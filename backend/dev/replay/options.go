package main

import (
	"errors"
	"flag"
	"fmt"
	"slices"
	"strings"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

var weekdayNames = []string{"sun", "mon", "tue", "wed", "thu", "fri", "sat"}

type commandOptions struct {
	path     string
	timezone string
	settings api.Settings
}

// parseOptions prints the usage with any error.
func parseOptions(arguments []string) (commandOptions, error) {
	options := commandOptions{settings: protocol.GetDefaultSettings()}
	settings := &options.settings
	flags := flag.NewFlagSet("replay", flag.ContinueOnError)
	flags.Usage = func() {
		fmt.Fprintln(flags.Output(), "Usage: replay [flags] TRACE")
		flags.PrintDefaults()
	}
	flags.StringVar(&options.timezone, "timezone", "UTC", "IANA `zone` of the home")
	flags.BoolVar(&settings.ProtectMode, "protect-mode", settings.ProtectMode, "close the valve when a limit is exceeded")
	flags.Float64Var(&settings.MaxFlowGpm, "max-flow-gpm", settings.MaxFlowGpm, "maximum flow rate")
	flags.IntVar(&settings.MaxDurationMin, "max-duration-min", settings.MaxDurationMin, "maximum continuous flow time")
	flags.Func(
		"irrigation",
		"irrigation `window` as 'DAYS HH:MM MINUTES', where DAYS is daily or a list such as mon,thu; may be repeated",
		func(text string) error {
			window, err := parseIrrigationWindow(text)
			settings.IrrigationSchedule = append(settings.IrrigationSchedule, window)
			return err
		},
	)
	if err := flags.Parse(arguments); err != nil {
		return options, err
	}
	if flags.NArg() != 1 {
		flags.Usage()
		return options, errors.New("expected one trace path")
	}
	options.path = flags.Arg(0)
	return options, nil
}

func parseIrrigationWindow(text string) (window api.IrrigationWindow, err error) {
	var days string
	if _, err := fmt.Sscan(strings.ToLower(text), &days, &window.StartTime, &window.DurationMinutes); err != nil {
		return window, fmt.Errorf("expected 'DAYS HH:MM MINUTES': %w", err)
	}
	if days == "daily" {
		days = strings.Join(weekdayNames, ",")
	}
	for day := range strings.SplitSeq(days, ",") {
		weekday := slices.Index(weekdayNames, day)
		if weekday < 0 {
			return window, fmt.Errorf("day must be one of %v, got %q", weekdayNames, day)
		}
		window.Weekdays = append(window.Weekdays, weekday)
	}
	return window, nil
}
