package control

import (
	"io"
	"net/http"
	"time"

	"mainstay/dev/hub/flow"
	"mainstay/dev/simulation"
)

func leaveUnchanged(*http.Request, *simulation.Hub) error {
	return nil
}

func (c routes) removeHub(_ *http.Request, simulatedHub *simulation.Hub) error {
	c.simulator.RemoveHub(simulatedHub.HubID)
	return nil
}

func updateFaults(r *http.Request, simulatedHub *simulation.Hub) error {
	patch, err := io.ReadAll(r.Body)
	if err != nil {
		return err
	}
	faults, err := applyPatch(simulatedHub.GetFaults(), patch)
	if err == nil {
		simulatedHub.SetFaults(faults)
	}
	return err
}

func setFlow(r *http.Request, simulatedHub *simulation.Hub) error {
	config := flow.Config{Kind: flow.KindFixed, Timezone: simulatedHub.GetTimezone()}
	if err := decodeBody(r.Body, &config); err != nil {
		return err
	}
	return simulatedHub.SetFlow(config)
}

func (c routes) replayTrace(r *http.Request, simulatedHub *simulation.Hub) error {
	var body struct {
		Path string `json:"path"`
		// Minutes limits the advance; the rest of the trace then plays in real time.
		Minutes *int `json:"minutes"`
	}
	if err := decodeBody(r.Body, &body); err != nil {
		return err
	}
	start, end, err := c.simulator.SetTraceFlow(simulatedHub, body.Path)
	if err != nil {
		return err
	}
	if body.Minutes != nil && float64(*body.Minutes) < end.Sub(start).Minutes() {
		end = start.Add(time.Duration(*body.Minutes) * time.Minute)
	}
	return c.simulator.Advance(r.Context(), end.Sub(c.simulator.Clock.Now()))
}

func pressResetButton(_ *http.Request, simulatedHub *simulation.Hub) error {
	simulatedHub.PressResetButton()
	return nil
}

func changeAddress(r *http.Request, simulatedHub *simulation.Hub) error {
	var body struct {
		ReassignsOldAddress bool `json:"reassignOldAddress"`
	}
	if err := decodeBody(r.Body, &body); err != nil {
		return err
	}
	return simulatedHub.ChangeAddress(body.ReassignsOldAddress)
}
