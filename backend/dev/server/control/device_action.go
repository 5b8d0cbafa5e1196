package control

import (
	"cmp"
	"io"
	"net/http"

	"github.com/google/uuid"

	"mainstay/dev/hub/hardware"
	"mainstay/dev/seed"
	"mainstay/dev/simulation"
	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

func pressPairingButton(r *http.Request, simulatedHub *simulation.Hub) error {
	var body struct {
		Type api.DeviceType `json:"type"`
	}
	if err := decodeBody(r.Body, &body); err != nil {
		return err
	}
	if !body.Type.Valid() {
		return protocol.NewFieldError("type", "has the unknown value %q", body.Type)
	}
	simulatedHub.PressPairingButton(body.Type)
	return nil
}

func addDevice(r *http.Request, simulatedHub *simulation.Hub) error {
	var spec seed.DeviceSpec
	if err := decodeBody(r.Body, &spec); err != nil {
		return err
	}
	_, err := simulatedHub.AddDevice(spec.Type, spec.Name)
	return err
}

func updateDevice(r *http.Request, simulatedHub *simulation.Hub) error {
	id, err := uuid.Parse(r.PathValue("deviceId"))
	if err != nil {
		return protocol.NewFieldError("deviceId", "must be a UUID")
	}
	patch, err := io.ReadAll(r.Body)
	if err != nil {
		return err
	}
	var patchErr error
	err = simulatedHub.UpdateDevice(id, func(device *hardware.Device) { patchErr = patchDevice(device, patch) })
	return cmp.Or(err, patchErr)
}

func patchDevice(device *hardware.Device, patch []byte) error {
	patched, err := applyPatch(*device, patch)
	switch {
	case err != nil:
		return err
	case patched.ID != device.ID || patched.Type != device.Type:
		return protocol.NewError(api.ErrorCodeInvalidArgument, "id and type of a device cannot change")
	case !patched.Status.Valid() || patched.Status == api.DeviceStatusAlarm:
		return protocol.NewFieldError("status", "must be ok, offline or fault, got %q", patched.Status)
	case patched.Type == api.DeviceTypeValve && patched.TravelSeconds <= 0:
		return protocol.NewFieldError("travelSeconds", "must be positive, got %v", patched.TravelSeconds)
	}
	*device = patched
	return nil
}
