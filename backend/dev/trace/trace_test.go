package trace_test

import (
	"bytes"
	"compress/gzip"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"mainstay/dev/trace"
)

const cleanTrace = "timestamp,gallons\n2015-03-07T16:27:00Z,0.25\n2015-03-07T16:29:00Z,0\n"

func writeTrace(t *testing.T, name, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	if err := os.WriteFile(path, []byte(content), 0o600); err != nil {
		t.Fatal(err)
	}
	return path
}

func compressText(t *testing.T, text string) string {
	t.Helper()
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	if _, err := writer.Write([]byte(text)); err != nil {
		t.Fatal(err)
	}
	if err := writer.Close(); err != nil {
		t.Fatal(err)
	}
	return buffer.String()
}

func TestReadFile_ReturnsTheSameMinutesForEquivalentFiles(t *testing.T) {
	expected := []trace.Minute{
		{Start: time.Date(2015, time.March, 7, 16, 27, 0, 0, time.UTC), Gallons: 0.25},
		{Start: time.Date(2015, time.March, 7, 16, 29, 0, 0, time.UTC), Gallons: 0},
	}
	for name, content := range map[string]string{
		"plain.csv":           cleanTrace,
		"compressed.csv.gz":   compressText(t, cleanTrace),
		"spreadsheet.csv":     "\ufeff" + strings.ReplaceAll(cleanTrace, "\n", "\r\n") + ",\r\n",
		"semicolons.csv":      strings.ReplaceAll(cleanTrace, ",", ";"),
		"newest_first.csv":    "timestamp,gallons\n2015-03-07T16:29:00Z,0\n2015-03-07T16:27:00Z,0.25\n",
		"other_columns.csv":   "Gallons, note, Timestamp\n0.25, a, 2015-03-07T16:27:00Z\n0, b, 2015-03-07T16:29:00Z\n",
		"local_timestamp.csv": "timestamp,gallons\n2015-03-07 17:27:00+01:00,0.25\n2015-03-07 17:29:00+01:00,0\n",
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := trace.ReadFile(writeTrace(t, name, content))
			if err != nil {
				t.Fatal(err)
			}
			if diff := cmp.Diff(expected, actual); diff != "" {
				t.Errorf("(-expected +actual):\n%s", diff)
			}
		})
	}
}

func TestReadFile_NamesTheLineAndValueOfAnError(t *testing.T) {
	compressed := compressText(t, cleanTrace)
	for name, test := range map[string]struct{ content, expectedLine, expectedValue string }{
		"no_header.csv":     {"2015-03-07T16:27:00Z,0.25\n", "line 1", "2015-03-07T16:27:00Z,0.25"},
		"no_zone.csv":       {cleanTrace + "2015-03-07T16:30:00,1\n", "line 4", `"2015-03-07T16:30:00"`},
		"seconds.csv":       {cleanTrace + "2015-03-07T16:30:30Z,1\n", "line 4", "16:30:30Z"},
		"repeated.csv":      {cleanTrace + "2015-03-07T16:27:00Z,1\n", "line 4", "repeats line 2"},
		"negative.csv":      {cleanTrace + "2015-03-07T16:30:00Z,-1\n", "line 4", `"-1"`},
		"not_a_number.csv":  {cleanTrace + "2015-03-07T16:30:00Z,NaN\n", "line 4", `"NaN"`},
		"decimal_comma.csv": {cleanTrace + "2015-03-07T16:30:00Z,0,5\n", "line 4", "0,5"},
		"empty.csv":         {"", "empty.csv", "at least one row"},
		"truncated.csv.gz":  {compressed[:len(compressed)-4], "truncated.csv.gz", "unexpected EOF"},
	} {
		t.Run(name, func(t *testing.T) {
			_, actual := trace.ReadFile(writeTrace(t, name, test.content))

			if actual == nil || !strings.Contains(actual.Error(), test.expectedLine) ||
				!strings.Contains(actual.Error(), test.expectedValue) {
				t.Errorf("error: actual %v, expected one with %s and %s", actual, test.expectedLine, test.expectedValue)
			}
		})
	}
}
