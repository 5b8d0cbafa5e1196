// Package markdown formats the result tables that the measurement commands print and the docs quote.
package markdown

import (
	"slices"
	"strings"
)

// FormatTable returns header and rows as a Markdown table.
func FormatTable(header []string, rows [][]string) string {
	separator := slices.Repeat([]string{"---"}, len(header))
	var table strings.Builder
	for _, row := range slices.Concat([][]string{header, separator}, rows) {
		table.WriteString("| " + strings.Join(row, " | ") + " |\n")
	}
	return table.String()
}
