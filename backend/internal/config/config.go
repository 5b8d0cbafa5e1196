// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// The values of SMTP_TLS.
const (
	TLSRequired = "required"
	TLSNone     = "none"
)

// Database holds what `migrate` and `provision-hub` need.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Server holds what `serve` needs.
type Server struct {
	Database
	SnapshotDirectory string      `env:"SNAPSHOT_DIR,notEmpty"`
	JWTSecret         string      `env:"JWT_SECRET,notEmpty"`
	PushGatewayURL    string      `env:"PUSH_GATEWAY_URL,notEmpty"`
	PushIOSTopic      string      `env:"PUSH_IOS_TOPIC" envDefault:"app.mainstay.mobile"`
	SMTPHost          string      `env:"SMTP_HOST,notEmpty"`
	SMTPPort          uint16      `env:"SMTP_PORT,notEmpty"`
	SMTPUsername      string      `env:"SMTP_USERNAME"`
	SMTPPassword      string      `env:"SMTP_PASSWORD"`
	SMTPTLS           string      `env:"SMTP_TLS" envDefault:"required"`
	MailFrom          string      `env:"MAIL_FROM,notEmpty"`
	ListenAddress     string      `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress    string      `env:"METRICS_ADDRESS"`
	TrustedProxies    AddressList `env:"TRUSTED_PROXIES" envDefault:"127.0.0.0/8,::1"`
	MaxLongPolls      int         `env:"MAX_LONG_POLLS" envDefault:"20000"`
	LogLevel          slog.Level  `env:"LOG_LEVEL" envDefault:"info"`
}

// LoadDatabase reads a Database from environment. Its error names the variable.
func LoadDatabase(environment map[string]string) (Database, error) {
	return loadSettings[Database](environment)
}

// LoadServer reads a Server from environment. Its error names every missing or invalid variable.
func LoadServer(environment map[string]string) (Server, error) {
	return loadSettings[Server](environment)
}

func loadSettings[T interface{ validate() error }](environment map[string]string) (T, error) {
	config, err := env.ParseAsWithOptions[T](env.Options{Environment: environment})
	aggregate, hasErrors := errors.AsType[env.AggregateError](err)
	if !hasErrors {
		return config, errors.Join(err, config.validate())
	}
	for index, err := range aggregate.Errors {
		// A ParseError names the struct field, which an operator does not know.
		if parseError, isParseError := errors.AsType[env.ParseError](err); isParseError {
			field, _ := reflect.TypeFor[T]().FieldByName(parseError.Name)
			name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
			aggregate.Errors[index] = fmt.Errorf("%s is invalid: %w", name, parseError.Err)
		}
	}
	return config, errors.Join(aggregate.Errors...)
}
