package main

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"
	"time"

	"mainstay/internal/db/dbtest"
)

// createEnvironment names a push gateway and a mail server that are never contacted.
func createEnvironment(t *testing.T) map[string]string {
	return map[string]string{
		"DATABASE_URL":     dbtest.CreateDatabase(t),
		"SNAPSHOT_DIR":     t.TempDir(),
		"JWT_SECRET":       strings.Repeat("k", 32),
		"PUSH_GATEWAY_URL": "http://127.0.0.1:1/api/push",
		"SMTP_HOST":        "127.0.0.1",
		"SMTP_PORT":        "1",
		"MAIL_FROM":        "mainstay@example.com",
		"LISTEN_ADDRESS":   "127.0.0.1:0",
		"METRICS_ADDRESS":  "127.0.0.1:0",
	}
}

// listenAddresses is the log record "listening".
type listenAddresses struct {
	API     string `json:"address"`
	Metrics string `json:"metrics_address"`
}

// startServe runs `serve` and returns its addresses and a function that stops it.
func startServe(t *testing.T, environment map[string]string) (addresses listenAddresses, stop func() error) {
	ctx, cancel := context.WithCancel(t.Context())
	logReader, logWriter := io.Pipe()
	results := make(chan error, 1)
	go func() {
		results <- runCommand(ctx, []string{"serve"}, environment, io.Discard, logWriter)
		logWriter.Close()
	}()
	stop = sync.OnceValue(func() error {
		cancel()
		return <-results
	})
	t.Cleanup(func() { _ = stop() })

	for decoder := json.NewDecoder(logReader); addresses.API == ""; {
		if err := decoder.Decode(&addresses); err != nil {
			t.Fatalf("serve ended before listening: %v", stop())
		}
	}
	logReader.Close()
	return addresses, stop
}

// sendGet returns the status 0 and the error's text if there is no response.
func sendGet(target, token string) (statusCode int, body string) {
	request, err := http.NewRequest(http.MethodGet, "http://"+target, nil)
	if err != nil {
		return 0, err.Error()
	}
	request.Header.Set("Authorization", "Bearer "+token)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0, err.Error()
	}
	defer response.Body.Close()
	bodyBytes, _ := io.ReadAll(response.Body)
	return response.StatusCode, string(bodyBytes)
}

func waitForMetric(t *testing.T, metricsAddress, expectedLine string) {
	t.Helper()
	for deadline := time.Now().Add(10 * time.Second); ; time.Sleep(10 * time.Millisecond) {
		_, actual := sendGet(metricsAddress+"/metrics", "")
		if strings.Contains(actual, expectedLine) {
			return
		}
		if time.Now().After(deadline) {
			t.Fatalf("expected %s, actual %s", expectedLine, actual)
		}
	}
}

func TestServe_ExposesMetricsOnlyOnTheirOwnListener(t *testing.T) {
	addresses, _ := startServe(t, createEnvironment(t))

	if actual, body := sendGet(addresses.API+"/metrics", ""); actual != http.StatusNotFound {
		t.Errorf("expected status 404, actual %d: %s", actual, body)
	}
	waitForMetric(t, addresses.Metrics, `mainstay_http_request_duration_seconds_count{route="/",status="404"} 1`)
}

func TestServe_ShutdownRespondsToOpenLongPolls(t *testing.T) {
	environment := createEnvironment(t)
	hub, err := runProvisionHub(t, environment["DATABASE_URL"], "MS-204817")
	if err != nil {
		t.Fatal(err)
	}
	addresses, stop := startServe(t, environment)
	statusCodes := make(chan int)
	go func() {
		statusCode, _ := sendGet(addresses.API+"/hub/sync?afterVersion=1", hub.HubToken)
		statusCodes <- statusCode
	}()
	waitForMetric(t, addresses.Metrics, `mainstay_http_requests_in_flight{route="GET /hub/sync"} 1`)

	err = stop()

	if actual := <-statusCodes; err != nil || actual != http.StatusOK {
		t.Errorf("expected status 200 and no error, actual %d, error %v", actual, err)
	}
}

func TestServe_NamesTheVariableOfAnAddressInUse(t *testing.T) {
	environment := createEnvironment(t)
	addresses, _ := startServe(t, environment)
	environment["LISTEN_ADDRESS"] = addresses.API

	expectErrorContaining(
		t,
		"LISTEN_ADDRESS",
		runCommand(t.Context(), []string{"serve"}, environment, io.Discard, io.Discard),
	)
}

func TestServe_StartsWithoutAUsableSnapshotDirectory(t *testing.T) {
	environment := createEnvironment(t)
	environment["SNAPSHOT_DIR"] = filepath.Join(environment["SNAPSHOT_DIR"], "file")
	if err := os.WriteFile(environment["SNAPSHOT_DIR"], nil, 0o600); err != nil {
		t.Fatal(err)
	}

	addresses, _ := startServe(t, environment)

	if actual, body := sendGet(addresses.API+"/readyz", ""); actual != http.StatusOK {
		t.Errorf("expected status 200, actual %d: %s", actual, body)
	}
}
