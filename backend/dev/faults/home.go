package main

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"

	"mainstay/dev/apiclient"
	"mainstay/dev/hub"
	"mainstay/dev/hub/controller"
	"mainstay/dev/hub/flow"
	"mainstay/dev/hub/hardware"
	"mainstay/dev/testbed"
	"mainstay/internal/api"
)

const (
	leaksPerHub = 5
	// A hub connects at its first leak, so the faults also hit the upload of this much usage.
	backlogDuration = 90 * time.Minute
	// flowGpm is too low for the flow rules, and does not last long enough to be abnormal usage.
	flowGpm = 0.04
)

// A home is a simulated hub, its owner's client, and the record of what they sent.
type home struct {
	testbed.Home
	hub         *hub.Hub
	owner       apiclient.Client
	usage       *usageRecorder
	detectorIDs []uuid.UUID
	commands    []*command
	connectOnce sync.Once
}

func createHomes(ctx context.Context, environment *testbed.Testbed, homeCount int) ([]*home, error) {
	seededHomes, err := environment.CreateHomes(ctx, 0, homeCount)
	if err != nil {
		return nil, err
	}
	balancer := environment.NewBalancer()
	var homes []*home
	for _, seeded := range seededHomes {
		created := &home{Home: seeded, usage: newUsageRecorder(balancer)}
		if created.owner, err = seeded.SignInOwner(ctx, balancer); err != nil {
			return nil, err
		}
		if err := created.createHub(ctx); err != nil {
			return nil, fmt.Errorf("create hub %d: %w", seeded.Number, err)
		}
		homes = append(homes, created)
	}
	return homes, nil
}

func (h *home) createHub(ctx context.Context) (err error) {
	clockOffset := -backlogDuration
	h.hub, err = hub.New(hub.Config{
		HubID:      h.HubID,
		HubToken:   h.HubToken,
		ServerURL:  testbed.ServerURL,
		HTTPClient: &http.Client{Transport: h.usage},
		Now:        func() time.Time { return time.Now().Add(clockOffset) },
	})
	if err != nil {
		return err
	}
	if err := h.hub.Sync(ctx); err != nil {
		return err
	}
	// Every other home has no valve, so that its water keeps running after a leak.
	if h.Number%2 == 0 {
		if _, err := h.hub.AddDevice(api.DeviceTypeValve, ""); err != nil {
			return err
		}
	}
	for range leaksPerHub {
		detectorID, err := h.hub.AddDevice(api.DeviceTypeLeakDetector, "")
		if err != nil {
			return err
		}
		h.detectorIDs = append(h.detectorIDs, detectorID)
	}
	if err := h.hub.SetFlow(flow.Config{Gpm: flowGpm}); err != nil {
		return err
	}
	clockOffset = 0
	h.hub.Step(time.Now())
	return nil
}

// isIdle reports whether the hub has uploaded everything and no command can still run.
func (h *home) isIdle() (isIdle bool) {
	h.hub.Update(func(controller *controller.Controller, _ *hardware.Simulator) {
		queue := controller.Queue
		isIdle = len(queue.Events)+len(queue.Results)+len(queue.Snapshots) == 0
	})
	for _, command := range h.commands {
		isIdle = isIdle && time.Now().After(command.expiresAt)
	}
	return isIdle
}

// inviteMember puts a mail in the outbox, unless a fault refuses the request.
func (h *home) inviteMember(ctx context.Context) {
	_ = h.owner.Call(
		ctx,
		http.MethodPost,
		h.GetPath("/members"),
		api.InvitationRequest{Email: "guest@example.com"},
		nil,
	)
}
