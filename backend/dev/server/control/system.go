package control

import (
	"net/http"
	"time"

	"mainstay/dev/seed"
	"mainstay/internal/protocol"
)

const maxAdvance = 366 * 24 * time.Hour

type serverStatus struct {
	IsRunning bool `json:"running"`
}

func (c routes) listAddresses(*http.Request) (any, error) {
	addresses := []string{}
	for _, hub := range c.simulator.ListHubs() {
		if !hub.GetFaults().IsUnplugged {
			addresses = append(addresses, hub.GetAddress())
		}
	}
	return map[string]any{"addresses": addresses}, nil
}

func (c routes) listPushes(r *http.Request) (any, error) {
	return map[string]any{"pushes": c.simulator.Pushes.List(r.URL.Query().Get("token"))}, nil
}

func (c routes) listMails(r *http.Request) (any, error) {
	return map[string]any{"mails": c.simulator.Mails.List(r.URL.Query().Get("to"))}, nil
}

func (c routes) getClock(*http.Request) (any, error) {
	return map[string]any{"now": c.simulator.Clock.Now(), "offsetSeconds": c.simulator.Clock.GetOffset().Seconds()}, nil
}

func (c routes) advanceClock(r *http.Request) (any, error) {
	var body struct {
		Seconds float64 `json:"seconds"`
	}
	if err := decodeBody(r.Body, &body); err != nil {
		return nil, err
	}
	if body.Seconds < 0 || body.Seconds > maxAdvance.Seconds() {
		return nil, protocol.NewFieldError(
			"seconds",
			"must be between 0 and %.0f, got %v",
			maxAdvance.Seconds(),
			body.Seconds,
		)
	}
	if err := c.simulator.Advance(r.Context(), time.Duration(body.Seconds*float64(time.Second))); err != nil {
		return nil, err
	}
	return c.getClock(r)
}

func (c routes) getServer(*http.Request) (any, error) {
	return serverStatus{IsRunning: c.simulator.IsServerRunning()}, nil
}

func (c routes) setServer(r *http.Request) (any, error) {
	var status serverStatus
	if err := decodeBody(r.Body, &status); err != nil {
		return nil, err
	}
	if status.IsRunning {
		c.simulator.StartServer()
	} else {
		c.simulator.StopServer()
	}
	return status, c.simulator.RunDueWork(r.Context())
}

func (c routes) createAccount(r *http.Request) (any, error) {
	var body struct {
		Email string `json:"email"`
	}
	if err := decodeBody(r.Body, &body); err != nil {
		return nil, err
	}
	return seed.SignIn(r.Context(), c.simulator, body.Email)
}
