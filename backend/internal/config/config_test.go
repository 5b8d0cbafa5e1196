package config_test

import (
	"fmt"
	"log/slog"
	"strings"
	"testing"

	"mainstay/internal/config"
)

func createEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":     "postgres://mainstay@127.0.0.1/mainstay",
		"SNAPSHOT_DIR":     "snapshots",
		"JWT_SECRET":       strings.Repeat("k", 32),
		"PUSH_GATEWAY_URL": "http://127.0.0.1:8088/api/push",
		"SMTP_HOST":        "127.0.0.1",
		"SMTP_PORT":        "587",
		"MAIL_FROM":        "Mainstay <mainstay@example.com>",
	}
}

func loadWithVariable(name, value string) (config.Server, error) {
	environment := createEnvironment()
	environment[name] = value
	return config.LoadServer(environment)
}

func TestLoadServer_HasSafeDefaults(t *testing.T) {
	actual, err := config.LoadServer(createEnvironment())

	if err != nil || actual.ListenAddress != "127.0.0.1:8080" || actual.MetricsAddress != "" ||
		actual.SMTPTLS != config.TLSRequired || actual.LogLevel != slog.LevelInfo {
		t.Errorf("expected loopback, no metrics, required TLS and level info, actual %+v, error %v", actual, err)
	}
}

func TestLoadServer_NamesEveryMissingVariable(t *testing.T) {
	_, err := config.LoadServer(map[string]string{})

	for expected := range createEnvironment() {
		if !strings.Contains(fmt.Sprint(err), expected) {
			t.Errorf("expected %s in the error, actual %v", expected, err)
		}
	}
}

func TestLoadServer_NamesAnInvalidVariable(t *testing.T) {
	for _, assignment := range []string{
		"DATABASE_URL=mysql:", "JWT_SECRET=short", "PUSH_GATEWAY_URL=gateway:8088",
		"SMTP_PORT=smtp", "SMTP_PORT=0", "SMTP_PORT=70000",
		"SMTP_TLS=maybe", "SMTP_USERNAME=mainstay", "SMTP_PASSWORD=secret", "MAIL_FROM=mainstay", "LISTEN_ADDRESS=8080",
		"METRICS_ADDRESS=127.0.0.1:metrics", "TRUSTED_PROXIES=proxy", "MAX_LONG_POLLS=0", "LOG_LEVEL=loud",
	} {
		name, value, _ := strings.Cut(assignment, "=")

		if _, err := loadWithVariable(name, value); !strings.Contains(fmt.Sprint(err), name) {
			t.Errorf("%s: expected the name in the error, actual %v", assignment, err)
		}
	}
}

func TestLoadServer_DoesNotQuoteASecret(t *testing.T) {
	secrets := map[string]string{
		"JWT_SECRET":   "hunter2",
		"DATABASE_URL": "postgres://mainstay:hunter2@127.0.0.1:port",
	}
	for name, value := range secrets {
		if _, err := loadWithVariable(name, value); err == nil || strings.Contains(err.Error(), "hunter2") {
			t.Errorf("%s: expected an error without the value, actual %v", name, err)
		}
	}
}

func TestLoadServer_ParsesTrustedProxies(t *testing.T) {
	for value, expected := range map[string]string{
		"":                      "127.0.0.0/8 ::1/128",
		"none":                  "",
		"10.0.0.0/8, 192.0.2.7": "10.0.0.0/8 192.0.2.7/32",
	} {
		settings, err := loadWithVariable("TRUSTED_PROXIES", value)

		var ranges []string
		for _, addressRange := range settings.TrustedProxies.Ranges {
			ranges = append(ranges, addressRange.String())
		}
		if actual := strings.Join(ranges, " "); err != nil || actual != expected {
			t.Errorf("TRUSTED_PROXIES=%s: expected %q, actual %q, error %v", value, expected, actual, err)
		}
	}
}
