package hub_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/hub"
	"mainstay/internal/api"
	"mainstay/internal/httpjson"
)

var (
	owner  = newMember(api.RoleOwner, "0a")
	member = newMember(api.RoleMember, "0b")
)

func newMember(role api.Role, keyByte string) api.HubMember {
	return api.HubMember{MemberID: uuid.New(), UserID: uuid.New(), Role: role, SigningKey: strings.Repeat(keyByte, 32)}
}

// fixture is a claimed hub with a valve and a detector, and a scripted server that records what
// it receives. dev/systemtest runs the hub against the real server.
type fixture struct {
	*hub.Hub
	t          testing.TB
	config     hub.Config
	detectorID uuid.UUID

	mutex     sync.Mutex
	now       time.Time
	response  api.HubSync
	telemetry []api.Telemetry
	// intercept may respond in place of the server, and reports whether it did.
	intercept func(w http.ResponseWriter, r *http.Request) bool
}

func newFixture(t testing.TB) *fixture {
	f := &fixture{t: t, now: time.Date(2026, 6, 1, 12, 0, 0, 0, time.UTC)}
	f.response.Config = api.HubConfig{ClaimID: new(uuid.New()), Timezone: "UTC", Members: []api.HubMember{owner, member}}
	server := httptest.NewServer(f)
	t.Cleanup(server.Close)
	f.config = hub.Config{
		HubID:      uuid.New(),
		Serial:     "MS-204817",
		ServerURL:  server.URL,
		HTTPClient: server.Client(),
		Now:        f.getNow,
	}

	f.restart(nil)
	_, err := f.AddDevice(api.DeviceTypeValve, "")
	f.requireNoError(err)
	f.detectorID, err = f.AddDevice(api.DeviceTypeLeakDetector, "")
	f.requireNoError(err)
	f.requireNoError(f.Sync(t.Context()))
	f.upload()
	return f
}

func (f *fixture) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	f.mutex.Lock()
	intercept := f.intercept
	f.mutex.Unlock()
	if intercept != nil && intercept(w, r) {
		return
	}
	f.mutex.Lock()
	defer f.mutex.Unlock()
	switch r.URL.Path {
	case "/hub/sync":
		httpjson.WriteValue(w, http.StatusOK, f.response)
	case "/telemetry":
		var telemetry api.Telemetry
		if err := json.NewDecoder(r.Body).Decode(&telemetry); err != nil {
			f.t.Errorf("decode telemetry: %v", err)
		}
		f.telemetry = append(f.telemetry, telemetry)
		receipt := api.TelemetryReceipt{ServerTime: f.now}
		if usage := *telemetry.Usage; len(usage) > 0 {
			receipt.UsageAcceptedThrough = &usage[len(usage)-1].MinuteStart
		}
		httpjson.WriteValue(w, http.StatusOK, receipt)
	default:
		w.WriteHeader(http.StatusNoContent)
	}
}

func (f *fixture) requireNoError(err error) {
	f.t.Helper()
	if err != nil {
		f.t.Fatal(err)
	}
}

func (f *fixture) getNow() time.Time {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.now
}

func (f *fixture) advance(duration time.Duration) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.now = f.now.Add(duration)
}

// upload returns the messages that the server received from one call of Upload.
func (f *fixture) upload() []api.Telemetry {
	f.t.Helper()
	f.telemetry = nil
	_, err := f.Upload(f.t.Context())
	f.requireNoError(err)
	return f.telemetry
}

func (f *fixture) restart(savedState []byte) {
	var err error
	f.config.SavedState = savedState
	f.Hub, err = hub.New(f.config)
	f.requireNoError(err)
}
