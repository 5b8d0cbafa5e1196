package main

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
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

// startServe runs `serve` and returns its URLs by variable name, and a function that stops it.
func startServe(t *testing.T, environment map[string]string) (urlByListener map[string]string, stop func() error) {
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

	urlByListener = map[string]string{}
	for decoder := json.NewDecoder(logReader); len(urlByListener) < 2; {
		var record struct{ Listener, Address string }
		if err := decoder.Decode(&record); err != nil {
			t.Fatalf("serve ended before listening: %v", stop())
		}
		if record.Address != "" {
			urlByListener[record.Listener] = "http://" + record.Address
		}
	}
	logReader.Close()
	return urlByListener, stop
}

// sendGet returns the status 0 and the error's text if there is no response.
func sendGet(url, token string) (statusCode int, body string) {
	request, err := http.NewRequest(http.MethodGet, url, nil)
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

func waitForMetric(t *testing.T, metricsURL, expectedLine string) {
	t.Helper()
	for deadline := time.Now().Add(10 * time.Second); ; time.Sleep(10 * time.Millisecond) {
		_, actual := sendGet(metricsURL+"/metrics", "")
		if strings.Contains(actual, expectedLine) {
			return
		}
		if time.Now().After(deadline) {
			t.Fatalf("expected %s, actual %s", expectedLine, actual)
		}
	}
}

func TestServe_ExposesMetricsOnlyOnTheirOwnListener(t *testing.T) {
	urls, _ := startServe(t, createEnvironment(t))

	if actual, body := sendGet(urls["LISTEN_ADDRESS"]+"/metrics", ""); actual != http.StatusNotFound {
		t.Errorf("expected status 404, actual %d: %s", actual, body)
	}
	waitForMetric(t, urls["METRICS_ADDRESS"], `mainstay_http_request_duration_seconds_count{route="/",status="404"} 1`)
}

func TestServe_ShutdownRespondsToOpenLongPolls(t *testing.T) {
	environment := createEnvironment(t)
	hub, err := runProvisionHub(t, environment["DATABASE_URL"], "MS-204817")
	if err != nil {
		t.Fatal(err)
	}
	urls, stop := startServe(t, environment)
	statusCodes := make(chan int)
	go func() {
		statusCode, _ := sendGet(urls["LISTEN_ADDRESS"]+"/hub/sync?afterVersion=1", hub.HubToken)
		statusCodes <- statusCode
	}()
	waitForMetric(t, urls["METRICS_ADDRESS"], `mainstay_http_requests_in_flight{route="GET /hub/sync"} 1`)

	err = stop()

	if actual := <-statusCodes; err != nil || actual != http.StatusOK {
		t.Errorf("expected status 200 and no error, actual %d, error %v", actual, err)
	}
}

func TestServe_NamesTheVariableOfAnAddressInUse(t *testing.T) {
	environment := createEnvironment(t)
	urls, _ := startServe(t, environment)
	environment["LISTEN_ADDRESS"] = strings.TrimPrefix(urls["LISTEN_ADDRESS"], "http://")

	expectErrorContaining(t, "LISTEN_ADDRESS", runCommand(t.Context(), []string{"serve"}, environment, io.Discard, io.Discard))
}
