package main

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"mainstay/internal/api"
)

const timeLayout = "2006-01-02 15:04:05 MST"

func formatReport(r *result) string {
	var shutoffs, warnings, alerts []string
	for _, event := range r.events {
		switch event.Severity {
		case api.SeverityCritical:
			shutoffs = append(shutoffs, r.formatEvent(event))
		case api.SeverityWarning:
			warnings = append(warnings, r.formatEvent(event))
		}
	}
	for _, alert := range r.alerts.Alerts {
		alerts = append(alerts, r.formatEvent(alert.Event)+", "+string(alert.State))
	}
	first, last := r.minutes[0].Start, r.minutes[len(r.minutes)-1].Start
	report := fmt.Sprintf("Trace: %d minutes from %s to %s\n", len(r.minutes), r.formatTime(first), r.formatTime(last))
	report += formatList("Shutoffs", shutoffs) + formatList("Warnings", warnings) + formatList("Alerts at the end", alerts)
	for _, email := range slices.Sorted(maps.Keys(r.pushesByEmail)) {
		var pushes []string
		for _, push := range r.pushesByEmail[email] {
			pushes = append(
				pushes,
				fmt.Sprintf("%s %s: %s. %s", r.formatTime(push.SentAt), push.Data.EventType, push.Title, push.Body),
			)
		}
		report += formatList("Pushes to "+email, pushes)
	}
	return report + r.formatValve() + r.formatUsage()
}

func formatList(title string, lines []string) string {
	return strings.Join(append([]string{fmt.Sprintf("%s: %d", title, len(lines))}, lines...), "\n  ") + "\n"
}

func (r *result) formatTime(at time.Time) string {
	return at.In(r.location).Format(timeLayout)
}

func (r *result) formatEvent(event api.Event) string {
	text := r.formatTime(event.CreatedAt) + " " + string(event.Type)
	if event.Payload.FlowGpm != nil {
		text += fmt.Sprintf(" at %.2f gpm", *event.Payload.FlowGpm)
	}
	return text
}

func (r *result) formatValve() string {
	valve := r.state.ReportedState.Valve
	if valve.CloseReason == nil {
		return fmt.Sprintf("Valve at the end: %s\n", valve.Position)
	}
	return fmt.Sprintf(
		"Valve at the end: %s by %s; nobody reopens it in a replay, so later usage is zero\n",
		valve.Position,
		*valve.CloseReason,
	)
}

func (r *result) formatUsage() string {
	var serverGallons, fileGallons float64
	for _, gallons := range r.gallonsByDay {
		serverGallons += gallons
	}
	for _, minute := range r.minutes {
		fileGallons += minute.Gallons
	}
	text := fmt.Sprintf("Usage: %.3f gal on the server, %.3f gal in the file", serverGallons, fileGallons)
	if fileGallons > 0 {
		text += fmt.Sprintf(" (%.4f%%)", 100*serverGallons/fileGallons)
	}
	return text + "\n"
}
