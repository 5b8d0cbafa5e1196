package alerting

import (
	"strings"
	"testing"

	"mainstay/internal/api"
)

func TestFormatBody_SaysWhetherTheWaterIsOff(t *testing.T) {
	leak := new(api.CloseReasonLeakDetected)
	for _, testCase := range []struct {
		valve    *api.Valve
		expected string
	}{
		{&api.Valve{Position: "closed"}, "The water is off."},
		{&api.Valve{Position: "moving", CloseCount: new(1), CloseReason: leak}, "The water is being shut off."},
		{&api.Valve{Position: "moving", CloseCount: new(1), ProtectMode: true}, "The water is still on."},
		{&api.Valve{Position: "fault", CloseReason: leak}, "The water may still be on. Shut it off by hand."},
		{&api.Valve{Position: "open"}, "The water is still on because Protect Mode is off."},
		{nil, "The water is still on. Shut it off by hand."},
	} {
		notice := Notice{
			EventType: "leak_detected", DeviceName: new("Kitchen"), State: &api.ReportedState{Valve: testCase.valve},
		}

		if actual, expected := notice.FormatBody(), "Kitchen detected water. "+testCase.expected; actual != expected {
			t.Errorf("expected %q, actual %q", expected, actual)
		}
	}
}

func TestFormatBody_GivesTheReadingsInTheUnitsOfTheMember(t *testing.T) {
	abnormalUsage := api.EventPayload{GallonsPerDay: new(67.0), LikelyCause: new(api.LikelyCauseRunningToilet)}
	for expected, notice := range map[string]Notice{
		"Water keeps running, about 67 gal a day. The likely cause is a running toilet.": {
			EventType: "abnormal_usage", Payload: abnormalUsage, Units: "gal",
		},
		"Water keeps running, about 254 L a day. The likely cause is a running toilet.": {
			EventType: "abnormal_usage", Payload: abnormalUsage, Units: "L",
		},
		"A device is near freezing (0 °C). Pipes nearby could burst.": {
			EventType: "freeze_risk", Payload: api.EventPayload{TemperatureF: new(31.5)}, Units: "L",
		},
	} {
		if actual := notice.FormatBody(); actual != expected {
			t.Errorf("expected %q, actual %q", expected, actual)
		}
	}
}

func TestNotice_HasDistinctTextForEveryTypeWithoutAPayload(t *testing.T) {
	typesByText := map[string]api.EventType{}
	for _, eventType := range Types {
		notice := Notice{EventType: eventType, IsOfDevice: true}
		for _, actual := range []string{notice.FormatTitle(), notice.formatCause()} {
			if otherType, isRepeated := typesByText[actual]; isRepeated || strings.HasPrefix(actual, " ") {
				t.Errorf("%s: expected its own text, actual %q, also used by %q", eventType, actual, otherType)
			}
			typesByText[actual] = eventType
		}
	}
}

func TestFormatTitle_PutsTheHomeNameOnOneLine(t *testing.T) {
	actual := Notice{EventType: "leak_detected", HomeName: "Lake\r\nHouse"}.FormatTitle()

	if expected := "Leak detected at Lake House"; actual != expected {
		t.Errorf("expected %q, actual %q", expected, actual)
	}
}
