package protocol_test

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"

	"mainstay/internal/api"
	"mainstay/internal/protocol"
)

const deviceIDField = `"deviceId":"8d0f7c52-3a61-4c0e-9b55-0d6a1f2e7b10"`

func parseArgs(t *testing.T, text string) (args api.CommandArgs) {
	t.Helper()
	if err := json.Unmarshal([]byte(text), &args); err != nil {
		t.Fatal(err)
	}
	return args
}

func formatWindow(weekdays, startTime, minutes string) string {
	return `{"irrigationSchedule":[{"weekdays":` + weekdays + `,"startTime":"` + startTime +
		`","durationMinutes":` + minutes + `}]}`
}

func TestNormalizeCommandArgs_RejectsInvalidArguments(t *testing.T) {
	for _, test := range []struct{ kind, args, expected string }{
		{"flush", `{}`, `kind has the unknown value "flush"`},
		{"open_valve", `{}`, "closeCount is required"},
		{"open_valve", `{"closeCount":-1}`, "closeCount must not be negative, got -1"},
		{"update_settings", `{"closeCount":1}`, "args must contain at least one setting"},
		{"update_settings", `{"maxFlowGpm":25}`, "maxFlowGpm must be between 0.5 and 20, got 25"},
		{"update_settings", `{"maxDurationMin":4}`, "maxDurationMin must be between 5 and 240, got 4"},
		{"update_settings", `{"hardnessGrains":100}`, "hardnessGrains must be between 0 and 99, got 100"},
		{
			"update_settings",
			`{"nightlyCycleTime":"2:00"}`,
			`nightlyCycleTime must be a time from 00:00 to 23:59, got "2:00"`,
		},
		{"update_settings", formatWindow("[]", "05:00", "30"), "irrigationSchedule[0].weekdays must not be empty"},
		{"update_settings", formatWindow("[1,1]", "05:00", "30"), "irrigationSchedule[0].weekdays must not repeat 1"},
		{
			"update_settings",
			formatWindow("[7]", "05:00", "30"),
			"irrigationSchedule[0].weekdays must be between 0 and 6, got 7",
		},
		{
			"update_settings",
			formatWindow("[1]", "24:00", "30"),
			`irrigationSchedule[0].startTime must be a time from 00:00 to 23:59, got "24:00"`,
		},
		{
			"update_settings",
			formatWindow("[1]", "05:00", "721"),
			"irrigationSchedule[0].durationMinutes must be between 5 and 720, got 721",
		},
		{
			"update_settings",
			`{"irrigationSchedule":[{}` + strings.Repeat(",{}", 14) + `]}`,
			"irrigationSchedule must have at most 14 windows, got 15",
		},
		{"pause_flow_limits", `{}`, "durationMinutes is required"},
		{"pause_flow_limits", `{"durationMinutes":481}`, "durationMinutes must be between 0 and 480, got 481"},
		{"start_cycle", `{"startMode":"now"}`, "deviceId is required"},
		{"start_cycle", `{` + deviceIDField + `,"startMode":"later"}`, `startMode has the unknown value "later"`},
		{"cancel_cycle", `{}`, "cycleId is required"},
		{"rename_device", `{` + deviceIDField + `}`, "name is required"},
		{"rename_device", `{` + deviceIDField + `,"name":"  "}`, "name must have between 1 and 60 characters, got 0"},
		{
			"rename_device",
			`{` + deviceIDField + `,"name":"` + strings.Repeat("a", 61) + `"}`,
			"name must have between 1 and 60 characters, got 61",
		},
		{"rename_device", `{` + deviceIDField + `,"name":"a\u0000"}`, "name must not contain a NUL character"},
		{"start_pairing", `{}`, "deviceType is required"},
		{"remove_device", `{}`, "deviceId is required"},
	} {
		t.Run(test.expected, func(t *testing.T) {
			_, actual := protocol.NormalizeCommandArgs(api.CommandKind(test.kind), parseArgs(t, test.args))
			if actual == nil || actual.Error() != "invalid_argument: "+test.expected {
				t.Errorf("actual %v, expected %s", actual, test.expected)
			}
		})
	}
}

func TestNormalizeCommandArgs_KeepsOnlyTheArgumentsOfTheKind(t *testing.T) {
	emojiName := strings.Repeat("💧", 60)
	for _, test := range []struct{ kind, args, expected string }{
		{"close_valve", `{"name":"\u0000"}`, `{}`},
		{"open_valve", `{"closeCount":0,"awayMode":true}`, `{"closeCount":0}`},
		{
			"update_settings",
			`{"maxFlowGpm":0.5,"maxDurationMin":240,"closeCount":1}`,
			`{"maxFlowGpm":0.5,"maxDurationMin":240}`,
		},
		{"update_settings", `{"irrigationSchedule":[]}`, `{"irrigationSchedule":[]}`},
		{
			"rename_device",
			`{` + deviceIDField + `,"name":" ` + emojiName + ` "}`,
			`{` + deviceIDField + `,"name":"` + emojiName + `"}`,
		},
	} {
		actual, err := protocol.NormalizeCommandArgs(api.CommandKind(test.kind), parseArgs(t, test.args))
		if diff := cmp.Diff(parseArgs(t, test.expected), actual); err != nil || diff != "" {
			t.Errorf("kind=%s error=%v (-expected +actual):\n%s", test.kind, err, diff)
		}
	}
}

func TestNormalizeCommand_ClampsTheExpiry(t *testing.T) {
	now := time.Now()
	cases := map[time.Duration]time.Duration{time.Hour: 30 * time.Second, time.Second: time.Second}
	for requested, expected := range cases {
		request := api.CommandRequest{
			ID: uuid.New(), Kind: api.CommandKindCloseValve, ExpiresAt: new(now.Add(requested)),
		}
		command, err := protocol.NormalizeCommand(request, uuid.New(), now)
		if actual := command.ExpiresAt.Sub(now); err != nil || actual != expected {
			t.Errorf("actual %v with error %v, expected %v", actual, err, expected)
		}
	}
}

func TestAuthorizeCommand_ReservesPairingAndRemovalForTheOwner(t *testing.T) {
	for kind, expected := range map[api.CommandKind]bool{
		"start_pairing": false, "stop_pairing": false, "remove_device": false,
		"open_valve": true, "update_settings": true, "rename_device": true,
	} {
		if actual := protocol.AuthorizeCommand(api.RoleMember, kind) == nil; actual != expected {
			t.Errorf("member, kind=%s: actual %v, expected %v", kind, actual, expected)
		}
		if err := protocol.AuthorizeCommand(api.RoleOwner, kind); err != nil {
			t.Errorf("owner, kind=%s: %v", kind, err)
		}
	}
}
