// Package trace reads recorded water use: CSV with the columns timestamp and gallons, one row per minute.
package trace

import (
	"compress/gzip"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"math"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
	"time"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// Minute is one row of a trace.
type Minute struct {
	Start   time.Time
	Gallons float64
}

// ReadFile returns the minutes of the trace at path in UTC, oldest first. There is at least
// one, and minutes that the file omits are absent. A path that ends in .gz is decompressed.
func ReadFile(path string) ([]Minute, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, fmt.Errorf("read trace: %w", err)
	}
	defer func() { _ = file.Close() }()

	var reader io.Reader = file
	if strings.EqualFold(filepath.Ext(path), ".gz") {
		if reader, err = gzip.NewReader(file); err != nil {
			return nil, fmt.Errorf("read trace %s: %w", path, err)
		}
	}
	content, err := io.ReadAll(transform.NewReader(reader, unicode.BOMOverride(transform.Nop)))
	if err != nil {
		return nil, fmt.Errorf("read trace %s: %w", path, err)
	}
	minutes, err := parseMinutes(string(content))
	if err != nil {
		return nil, fmt.Errorf("read trace %s: %w", path, err)
	}
	return minutes, nil
}

func parseMinutes(content string) ([]Minute, error) {
	records := csv.NewReader(strings.NewReader(content))
	records.FieldsPerRecord = -1
	// The header's first separator applies to the whole file.
	if index := strings.IndexAny(content, ",;\t"); index >= 0 {
		records.Comma = rune(content[index])
	}

	var header *columns
	var minutes []Minute
	lineByStart := map[time.Time]int{}
	for {
		record, err := records.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, err
		}
		if strings.TrimSpace(strings.Join(record, "")) == "" {
			continue
		}
		line, _ := records.FieldPos(0)
		if header == nil {
			if header, err = parseHeader(record); err != nil {
				return nil, fmt.Errorf("line %d: %w", line, err)
			}
			continue
		}
		minute, err := header.parseRow(record)
		if err != nil {
			return nil, fmt.Errorf("line %d: %w", line, err)
		}
		if firstLine, exists := lineByStart[minute.Start]; exists {
			return nil, fmt.Errorf(
				"line %d: timestamp %s repeats line %d",
				line,
				minute.Start.Format(time.RFC3339),
				firstLine,
			)
		}
		lineByStart[minute.Start] = line
		minutes = append(minutes, minute)
	}
	if len(minutes) == 0 {
		return nil, errors.New("expected the header timestamp,gallons and at least one row")
	}
	slices.SortFunc(minutes, func(a, b Minute) int { return a.Start.Compare(b.Start) })
	return minutes, nil
}

// columns locates the fields of a row.
type columns struct {
	timestampIndex, gallonsIndex, count int
}

func parseHeader(record []string) (*columns, error) {
	findColumn := func(name string) int {
		return slices.IndexFunc(
			record,
			func(field string) bool { return strings.EqualFold(strings.TrimSpace(field), name) },
		)
	}
	header := &columns{timestampIndex: findColumn("timestamp"), gallonsIndex: findColumn("gallons"), count: len(record)}
	if header.timestampIndex < 0 || header.gallonsIndex < 0 {
		return nil, fmt.Errorf("header must name the columns timestamp and gallons, got %q", strings.Join(record, ","))
	}
	return header, nil
}

func (c *columns) parseRow(record []string) (Minute, error) {
	if len(record) != c.count {
		return Minute{}, fmt.Errorf("row must have the header's %d fields, got %q", c.count, strings.Join(record, ","))
	}
	timestamp := strings.TrimSpace(record[c.timestampIndex])
	// RFC 3339 permits a space in place of the T.
	start, err := time.Parse(time.RFC3339, strings.Replace(timestamp, " ", "T", 1))
	if err != nil || !start.Equal(start.Truncate(time.Minute)) {
		return Minute{}, fmt.Errorf(
			"timestamp must be the start of a minute with its zone, such as 2015-03-07T16:27:00Z, got %q",
			timestamp,
		)
	}
	volume := strings.TrimSpace(record[c.gallonsIndex])
	gallons, err := strconv.ParseFloat(volume, 64)
	if err != nil || gallons < 0 || math.IsNaN(gallons) || math.IsInf(gallons, 0) {
		return Minute{}, fmt.Errorf("gallons must be a number of 0 or more, such as 0.25, got %q", volume)
	}
	return Minute{Start: start.UTC(), Gallons: gallons}, nil
}
