// Package hub is a simulated hub: a controller on simulated hardware, with the local interface
// and a client of the server. Either Run drives it on the real clock, or a driver calls Step,
// Sync and Upload.
package hub

import (
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/apiclient"
	"mainstay/dev/hub/controller"
	"mainstay/dev/hub/hardware"
	"mainstay/internal/api"
)

const firmwareVersion = "2.4.1"

// Config is what the factory and the environment give a hub.
type Config struct {
	HubID      uuid.UUID
	Serial     string
	HubToken   string
	ServerURL  string
	HTTPClient *http.Client
	// Now is the monotonic clock.
	Now func() time.Time
	// SavedState is a result of SaveState. Without it the hub is new.
	SavedState []byte
}

type persistentState struct {
	Controller controller.State
	Hardware   hardware.State
	Faults     Faults
}

// Hub is safe for concurrent use. It never holds its lock during network I/O.
type Hub struct {
	config Config
	client apiclient.Client
	// reportDue wakes the uploader of Run.
	reportDue chan struct{}

	mutex        sync.Mutex
	state        *persistentState
	controller   *controller.Controller
	hardware     *hardware.Simulator
	steppedAt    time.Time
	uplink       uplink
	localAddress *string
}

// New returns a hub that has just been switched on.
func New(config Config) (*Hub, error) {
	state := &persistentState{Controller: controller.NewState()}
	if config.SavedState != nil {
		if err := json.Unmarshal(config.SavedState, state); err != nil {
			return nil, fmt.Errorf("decode saved state: serial=%s: %w", config.Serial, err)
		}
	}
	now := config.Now().UTC()
	simulator, err := hardware.New(&state.Hardware, now)
	if err != nil {
		return nil, fmt.Errorf("create hardware: serial=%s: %w", config.Serial, err)
	}
	h := &Hub{
		config:     config,
		client:     apiclient.Client{HTTPClient: config.HTTPClient, BaseURL: config.ServerURL, Token: config.HubToken},
		reportDue:  make(chan struct{}, 1),
		state:      state,
		controller: controller.New(&state.Controller, simulator),
		hardware:   simulator,
	}
	h.stepOnce(now)
	return h, nil
}

// SaveState returns what the hub keeps across a restart, for Config.SavedState.
func (h *Hub) SaveState() ([]byte, error) {
	defer h.lock()()
	return json.Marshal(h.state)
}

// Step runs hardware and controller up to now. It does no I/O.
func (h *Hub) Step(now time.Time) {
	h.mutex.Lock()
	defer h.unlock()
	h.stepUntil(now)
}

// GetState returns what the local interface would report.
func (h *Hub) GetState() api.ReportedState {
	defer h.lock()()
	state := h.controller.ReportState()
	state.TS = h.getClockReading()
	state.InternetOk = h.uplink.isInternetOk
	return state
}

// GetInfo returns the hub's identity.
func (h *Hub) GetInfo() Info {
	defer h.lock()()
	return Info{
		HubID:    h.config.HubID,
		Serial:   h.config.Serial,
		Claimed:  h.controller.Config.ClaimID != nil,
		Firmware: firmwareVersion,
		HubTime:  h.getClockReading(),
	}
}

// lock acquires the mutex and brings the hub up to the present.
func (h *Hub) lock() (unlock func()) {
	h.mutex.Lock()
	h.stepUntil(h.config.Now())
	return h.unlock
}

func (h *Hub) unlock() {
	if h.controller.IsReportDue && h.canReport() {
		select {
		case h.reportDue <- struct{}{}:
		default:
		}
	}
	h.mutex.Unlock()
}

func (h *Hub) stepUntil(now time.Time) {
	for now = now.UTC(); h.steppedAt.Before(now); {
		next := h.steppedAt.Truncate(controller.SampleInterval).Add(controller.SampleInterval)
		if next.After(now) {
			next = now
		}
		h.stepOnce(next)
	}
}

func (h *Hub) stepOnce(now time.Time) {
	h.steppedAt = now
	h.hardware.Step(now)
	if !h.state.Faults.IsUnplugged {
		h.controller.Step(now)
	}
}
