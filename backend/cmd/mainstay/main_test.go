package main

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"strings"
	"testing"

	"mainstay/internal/db/dbtest"
	"mainstay/internal/service"
)

func expectErrorContaining(t *testing.T, expected string, actual error) {
	t.Helper()
	if !strings.Contains(fmt.Sprint(actual), expected) {
		t.Errorf("expected an error with %q, actual %v", expected, actual)
	}
}

func runProvisionHub(t *testing.T, databaseURL, serial string) (hub service.ProvisionedHub, err error) {
	var output bytes.Buffer
	environment := map[string]string{"DATABASE_URL": databaseURL}
	args := []string{"provision-hub", "--serial", serial}
	if err := runCommand(t.Context(), args, environment, &output, io.Discard); err != nil {
		return hub, err
	}
	return hub, json.Unmarshal(output.Bytes(), &hub)
}

func TestProvisionHub_PrintsTheSecretsAndStoresNeither(t *testing.T) {
	databaseURL := dbtest.CreateDatabase(t)

	hub, err := runProvisionHub(t, databaseURL, "ms-204817")

	if err != nil || hub.Serial != "MS-204817" || len(hub.ClaimCode) != 8 || hub.HubToken == "" {
		t.Fatalf("expected a serial, a code and a token, actual %+v, error %v", hub, err)
	}
	var row string
	query := "SELECT hubs::text || encode(claim_code_hash || token_hash, 'escape') FROM hubs"
	err = dbtest.CreatePool(t, databaseURL).QueryRow(t.Context(), query).Scan(&row)
	if err != nil || strings.Contains(row, hub.ClaimCode) || strings.Contains(row, hub.HubToken) {
		t.Errorf("expected only hashes, actual %s, error %v", row, err)
	}
}

func TestProvisionHub_RefusesASerialThatDiffersOnlyInDashes(t *testing.T) {
	databaseURL := dbtest.CreateDatabase(t)
	if _, err := runProvisionHub(t, databaseURL, "MS-204817"); err != nil {
		t.Fatal(err)
	}

	_, err := runProvisionHub(t, databaseURL, "MS204817")

	expectErrorContaining(t, "already provisioned", err)
}

func TestRunCommand_SaysWhatIsMissing(t *testing.T) {
	for commandLine, expected := range map[string]string{
		"":              "Usage:",
		"start":         "Usage:",
		"migrate":       "DATABASE_URL",
		"serve":         "JWT_SECRET",
		"provision-hub": "--serial",
	} {
		expectErrorContaining(
			t,
			expected,
			runCommand(t.Context(), strings.Fields(commandLine), map[string]string{}, io.Discard, io.Discard),
		)
	}
}
