package alerting_test

import (
	"encoding/json"
	"fmt"
	"testing"

	"mainstay/dev/servertest"
	"mainstay/internal/alerting"
	"mainstay/internal/api"
)

func listConditionTypes(t *testing.T, field string, value float64) (eventTypes []api.EventType) {
	t.Helper()
	var device api.Device
	if err := json.Unmarshal(fmt.Appendf(nil, `{%q: %g}`, field, value), &device); err != nil {
		t.Fatal(err)
	}
	for _, event := range alerting.DetectConditions([]api.Device{device}) {
		eventTypes = append(eventTypes, event.Type)
	}
	return eventTypes
}

func TestDetectConditions_UsesTheThresholdsOfTheContract(t *testing.T) {
	contract, err := servertest.LoadContract()
	if err != nil {
		t.Fatal(err)
	}
	readings := contract.Components.Schemas["DeviceReadings"].Value.Properties
	for field, expected := range map[string]api.EventType{
		"battery":      api.EventTypeLowBattery,
		"saltPercent":  api.EventTypeSaltLow,
		"temperatureF": api.EventTypeFreezeRisk,
	} {
		t.Run(field, func(t *testing.T) {
			threshold := readings[field].Value.Extensions["x-alert-threshold"].(float64)
			servertest.ExpectEqual(t, []api.EventType{expected}, listConditionTypes(t, field, threshold))
			servertest.ExpectEqual(t, nil, listConditionTypes(t, field, threshold+1))
		})
	}
}
