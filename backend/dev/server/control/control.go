// Package control serves the dev server's control page and its JSON routes under /dev/.
package control

import (
	"bytes"
	"embed"
	"encoding/json"
	"errors"
	"io"
	"io/fs"
	"net/http"

	"mainstay/dev/apiclient"
	"mainstay/dev/hub"
	"mainstay/dev/simulation"
	"mainstay/internal/api"
	"mainstay/internal/httpjson"
	"mainstay/internal/protocol"
)

//go:embed page
var pageFiles embed.FS

type routes struct {
	simulator *simulation.Simulation
}

// route returns the value of a 200 response.
type route func(r *http.Request) (any, error)

// Register adds the page and the routes to the simulation's listener.
func Register(simulator *simulation.Simulation) {
	c := routes{simulator}
	for pattern, handler := range map[string]route{
		"GET /dev/discovery":                         c.listAddresses,
		"GET /dev/pushes":                            c.listPushes,
		"GET /dev/mails":                             c.listMails,
		"GET /dev/clock":                             c.getClock,
		"POST /dev/clock/advance":                    c.advanceClock,
		"GET /dev/server":                            c.getServer,
		"PUT /dev/server":                            c.setServer,
		"POST /dev/accounts":                         c.createAccount,
		"GET /dev/hubs":                              c.listHubs,
		"POST /dev/hubs":                             c.createHub,
		"GET /dev/hubs/{hubId}":                      c.changeHub(leaveUnchanged),
		"DELETE /dev/hubs/{hubId}":                   c.changeHub(c.removeHub),
		"PATCH /dev/hubs/{hubId}/faults":             c.changeHub(updateFaults),
		"PUT /dev/hubs/{hubId}/flow":                 c.changeHub(setFlow),
		"POST /dev/hubs/{hubId}/replay":              c.changeHub(c.replayTrace),
		"POST /dev/hubs/{hubId}/pairing-button":      c.changeHub(pressPairingButton),
		"POST /dev/hubs/{hubId}/reset-button":        c.changeHub(pressResetButton),
		"POST /dev/hubs/{hubId}/address":             c.changeHub(changeAddress),
		"POST /dev/hubs/{hubId}/devices":             c.changeHub(addDevice),
		"PATCH /dev/hubs/{hubId}/devices/{deviceId}": c.changeHub(updateDevice),
	} {
		simulator.Routes.Handle(pattern, handler)
	}
	page, _ := fs.Sub(pageFiles, "page") // Fails only for an invalid path.
	simulator.Routes.Handle("GET /dev/", http.StripPrefix("/dev/", http.FileServerFS(page)))
}

func (handle route) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	r.Body = http.MaxBytesReader(w, r.Body, protocol.MaxBodyBytes)
	value, err := handle(r)
	if statusError, ok := errors.AsType[*apiclient.StatusError](err); ok {
		httpjson.WriteValue(w, statusError.StatusCode, statusError.Body)
	} else if err != nil {
		hub.WriteError(w, err)
	} else {
		httpjson.WriteValue(w, http.StatusOK, value)
	}
}

// decodeBody merges the body, which may be empty, into target. An unknown field is an error, so
// that a misspelled one cannot make a test pass.
func decodeBody(body io.Reader, target any) error {
	decoder := json.NewDecoder(body)
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(target); err != nil && !errors.Is(err, io.EOF) {
		return protocol.NewError(api.ErrorCodeInvalidArgument, "decode request body: %v", err)
	}
	return nil
}

// applyPatch returns a deep copy of value with the fields of patch.
func applyPatch[T any](value T, patch []byte) (patched T, err error) {
	encoded, err := json.Marshal(value)
	if err != nil {
		return patched, err
	}
	if err := json.Unmarshal(encoded, &patched); err != nil {
		return patched, err
	}
	return patched, decodeBody(bytes.NewReader(patch), &patched)
}
