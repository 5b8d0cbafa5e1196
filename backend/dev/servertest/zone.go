package servertest

import (
	"archive/zip"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
)

// ListZoneNames returns every zone of the IANA database that Go ships and time/tzdata embeds.
func ListZoneNames(t testing.TB) []string {
	t.Helper()
	goRoot, err := exec.Command("go", "env", "GOROOT").Output()
	if err != nil {
		t.Fatalf("go env GOROOT: %v", err)
	}
	archive, err := zip.OpenReader(filepath.Join(strings.TrimSpace(string(goRoot)), "lib", "time", "zoneinfo.zip"))
	if err != nil {
		t.Fatalf("open the zone database: %v", err)
	}
	defer archive.Close()
	names := make([]string, len(archive.File))
	for index, file := range archive.File {
		names[index] = file.Name
	}
	return names
}
