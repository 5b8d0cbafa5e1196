// Package seed creates hubs, accounts and history in a simulation, through the server's API.
package seed

import (
	"cmp"
	"context"
	"net/http"

	"mainstay/dev/hub/flow"
	"mainstay/dev/simulation"
	"mainstay/internal/api"
	"mainstay/internal/protocol"
	"mainstay/internal/service"
)

const (
	defaultName     = "Maple Street"
	defaultTimezone = "America/Los_Angeles"
	maxUsageDays    = 100
)

// HomeSpec describes a hub. The zero value is an unclaimed hub with no devices and no flow.
type HomeSpec struct {
	Serial string `json:"serial"`
	// Owner is the address of the account that claims the hub.
	Owner         string             `json:"owner"`
	Members       []string           `json:"members"`
	Name          string             `json:"name"`
	Timezone      string             `json:"timezone"`
	RemoteEnabled bool               `json:"remoteEnabled"`
	Devices       []DeviceSpec       `json:"devices"`
	Settings      api.SettingsUpdate `json:"settings"`
	Flow          flow.Config        `json:"flow"`
	UsageDays     int                `json:"usageDays"`
	// HasEvents adds two weeks of cycles, commands and a resolved leak, with their usage.
	HasEvents bool `json:"events"`
}

// DeviceSpec describes a device. An empty name selects a default.
type DeviceSpec struct {
	Type api.DeviceType `json:"type"`
	Name string         `json:"name"`
}

// Home is a running hub with its accounts, the owner first.
type Home struct {
	*simulation.Hub
	Accounts []Account
}

// CreateHome creates what spec describes, and returns when the server has all of it.
func CreateHome(ctx context.Context, simulator *simulation.Simulation, spec HomeSpec) (home Home, err error) {
	spec.Name, spec.Timezone = cmp.Or(spec.Name, defaultName), cmp.Or(spec.Timezone, defaultTimezone)
	spec.Flow.Timezone = cmp.Or(spec.Flow.Timezone, spec.Timezone)
	if err := validateSpec(spec); err != nil {
		return home, err
	}
	identity, err := simulator.ProvisionHub(ctx, spec.Serial)
	if err != nil {
		return home, err
	}
	if spec.Owner != "" {
		if home.Accounts, err = claimHub(ctx, simulator, identity, spec); err != nil {
			return home, err
		}
	}
	savedState, err := simulateHistory(ctx, simulator.GetHubConfig(identity, nil), spec, home.Accounts)
	if err != nil {
		return home, err
	}
	if home.Hub, err = simulator.StartHub(identity, savedState); err != nil {
		return home, err
	}
	return home, simulator.RunDueWork(ctx)
}

func validateSpec(spec HomeSpec) error {
	if spec.UsageDays < 0 || spec.UsageDays > maxUsageDays {
		return protocol.NewFieldError("usageDays", "must be between 0 and %d, got %d", maxUsageDays, spec.UsageDays)
	}
	if spec.Owner == "" && (len(spec.Members) > 0 || spec.RemoteEnabled || spec.UsageDays > 0 || spec.HasEvents) {
		return protocol.NewFieldError("owner", "is required with members, remoteEnabled, usageDays or events")
	}
	return protocol.ValidateSettingsUpdate(spec.Settings)
}

func claimHub(
	ctx context.Context,
	simulator *simulation.Simulation,
	identity service.ProvisionedHub,
	spec HomeSpec,
) ([]Account, error) {
	owner, err := SignIn(ctx, simulator, spec.Owner)
	if err != nil {
		return nil, err
	}
	claim := api.HubClaim{
		Serial:    identity.Serial,
		ClaimCode: identity.ClaimCode,
		Timezone:  spec.Timezone,
		Name:      &spec.Name,
	}
	if err := owner.Client.Call(ctx, http.MethodPost, "/hubs/claim", claim, nil); err != nil {
		return nil, err
	}
	update := api.HubUpdate{RemoteEnabled: &spec.RemoteEnabled}
	if err := owner.Client.Call(ctx, http.MethodPatch, "/hubs/"+identity.HubID.String(), update, nil); err != nil {
		return nil, err
	}
	accounts := []Account{owner}
	for _, email := range spec.Members {
		member, err := addMember(ctx, simulator, owner, identity.HubID, email)
		if err != nil {
			return nil, err
		}
		accounts = append(accounts, member)
	}
	return accounts, nil
}
