package controller

import (
	"time"

	"github.com/google/uuid"

	"mainstay/internal/api"
)

const pairingTimeout = 120 * time.Second

// Pairing is the latest search for a new device.
type Pairing struct {
	Report    api.Pairing
	ExpiresAt time.Time
	StartedBy uuid.UUID
}

func (c *Controller) startPairing(command api.HubCommand) api.CommandErrorCode {
	if !c.HasDeviceCapacity() {
		return api.CommandErrorCodeDeviceLimitReached
	}
	expiresAt := c.now.Add(pairingTimeout)
	c.Pairing = &Pairing{
		Report: api.Pairing{
			CommandID:  &command.ID,
			DeviceType: *command.Args.DeviceType,
			State:      api.PairingStateListening,
			ExpiresAt:  c.toWallTime(expiresAt),
		},
		ExpiresAt: expiresAt,
		StartedBy: command.CreatedBy,
	}
	return accepted
}

func (c *Controller) updatePairing() {
	if c.Pairing == nil || c.Pairing.Report.State != api.PairingStateListening {
		return
	}
	report := &c.Pairing.Report
	if !c.now.Before(c.Pairing.ExpiresAt) || !c.HasDeviceCapacity() {
		report.State = api.PairingStateTimedOut
		c.IsReportDue = true
		return
	}
	if id, ok := c.hardware.PairDevice(report.DeviceType); ok {
		report.State, report.DeviceID = api.PairingStateFound, &id
		c.AddDevice(id, report.DeviceType, "", new(c.Pairing.StartedBy))
	}
}
