package control

import (
	"net/http"

	"github.com/google/uuid"

	"mainstay/dev/hub"
	"mainstay/dev/hub/flow"
	"mainstay/dev/hub/hardware"
	"mainstay/dev/seed"
	"mainstay/dev/simulation"
	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

type hubView struct {
	hub.Info
	ClaimCode string            `json:"claimCode"`
	Address   string            `json:"address"`
	Faults    hub.Faults        `json:"faults"`
	Flow      flow.Config       `json:"flow"`
	Devices   []deviceView      `json:"devices"`
	State     api.ReportedState `json:"state"`
	Accounts  []seed.Account    `json:"accounts,omitempty"`
}

type deviceView struct {
	hardware.Device
	Name string `json:"name"`
}

// hubAction changes a hub as the request says.
type hubAction func(r *http.Request, simulatedHub *simulation.Hub) error

func buildHubView(simulatedHub *simulation.Hub) hubView {
	flowConfig, devices := simulatedHub.GetHardware()
	view := hubView{
		Info:      simulatedHub.GetInfo(),
		ClaimCode: simulatedHub.ClaimCode,
		Address:   simulatedHub.GetAddress(),
		Faults:    simulatedHub.GetFaults(),
		Flow:      flowConfig,
		Devices:   []deviceView{},
		State:     simulatedHub.GetState(),
	}
	nameByID := map[uuid.UUID]string{}
	for _, device := range view.State.Devices {
		nameByID[device.ID] = device.Name
	}
	for _, device := range devices {
		view.Devices = append(view.Devices, deviceView{Device: device, Name: nameByID[device.ID]})
	}
	return view
}

func (c routes) listHubs(*http.Request) (any, error) {
	views := []hubView{}
	for _, simulatedHub := range c.simulator.ListHubs() {
		views = append(views, buildHubView(simulatedHub))
	}
	return map[string]any{"hubs": views}, nil
}

func (c routes) createHub(r *http.Request) (any, error) {
	var spec seed.HomeSpec
	if err := decodeBody(r.Body, &spec); err != nil {
		return nil, err
	}
	home, err := seed.CreateHome(r.Context(), c.simulator, spec)
	if err != nil {
		return nil, err
	}
	view := buildHubView(home.Hub)
	view.Accounts = home.Accounts
	return view, nil
}

// changeHub runs action on the hub in the path, delivers its effects and responds with the hub.
func (c routes) changeHub(action hubAction) route {
	return func(r *http.Request) (any, error) {
		id, _ := uuid.Parse(r.PathValue("hubId")) // A malformed id matches no hub.
		simulatedHub := c.simulator.FindHub(id)
		if simulatedHub == nil {
			return nil, protocol.NewError(api.ErrorCodeNotFound, "hub is not simulated: hub_id=%s", r.PathValue("hubId"))
		}
		if err := action(r, simulatedHub); err != nil {
			return nil, err
		}
		if err := c.simulator.RunDueWork(r.Context()); err != nil {
			return nil, err
		}
		return buildHubView(simulatedHub), nil
	}
}
