package main

import (
	"fmt"
	"slices"
	"strconv"
	"time"

	"mainstay/dev/markdown"
)

const minutesPerMonth = 30 * minutesPerDay

func formatRuleTable(homes []home, trials []trial) string {
	leakFreeHomes := slices.DeleteFunc(slices.Clone(homes), func(h home) bool { return h.isLeaking })
	monthCount := 0.0
	for _, home := range leakFreeHomes {
		monthCount += float64(len(home.minutes)) / minutesPerMonth
	}

	header := []string{"Rule", "False alerts a home-month"}
	for _, leak := range leaks {
		header = append(header, leak.name)
	}
	header = append(header, "Leaking homes flagged")

	var rows [][]string
	for _, rule := range rules {
		falseAlertCount, flaggedCount := 0, 0
		for _, home := range homes {
			alertCount := len(rule.findAlerts(home.minutes))
			if !home.isLeaking {
				falseAlertCount += alertCount
			} else if alertCount > 0 {
				flaggedCount++
			}
		}
		row := []string{rule.name, fmt.Sprintf("%.2f", float64(falseAlertCount)/monthCount)}
		for _, leak := range leaks {
			row = append(row, formatRecall(rule, leak, trials))
		}
		rows = append(rows, append(row, fmt.Sprintf("%d of %d", flaggedCount, len(homes)-len(leakFreeHomes))))
	}
	return fmt.Sprintf(
		"False alerts over %.1f leak-free home-months; recall within 48 h and median time to detect over %d leaks of each kind.\n\n%s",
		monthCount,
		len(trials),
		markdown.FormatTable(header, rows),
	)
}

func formatRecall(rule rule, leak leak, trials []trial) string {
	var durations []time.Duration
	for _, trial := range trials {
		if duration, isDetected := trial.measureDetectionTime(rule, leak); isDetected {
			durations = append(durations, duration)
		}
	}
	if len(durations) == 0 {
		return "0%"
	}
	slices.Sort(durations)
	// Integer division rounds down, so 100% means every trial.
	return fmt.Sprintf("%d%%, %.1f h", 100*len(durations)/len(trials), durations[len(durations)/2].Hours())
}

func formatHomeTable(homes []home) string {
	var rows [][]string
	for _, home := range homes {
		episodes := findEpisodes(home.minutes)
		firstEpisode := ""
		if len(episodes) > 0 {
			firstEpisode = fmt.Sprintf("%s, %s, %.0f gal a day",
				episodes[0].DetectedAt.Format(time.RFC3339), episodes[0].LikelyCause, episodes[0].EstimatedGallonsPerDay)
		}
		rows = append(rows, []string{
			home.name, strconv.Itoa(len(home.minutes) / minutesPerDay), fmt.Sprintf("%.3g", home.pulseGallons),
			strconv.FormatBool(home.isLeaking), strconv.Itoa(len(episodes)), firstEpisode,
		})
	}
	return markdown.FormatTable([]string{"Trace", "Days", "Pulse (gal)", "Leaking", "Warnings", "First warning"}, rows)
}
