package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/url"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/realclientip/realclientip-go"
)

const minJWTSecretBytes = 32

// AddressList is a comma-separated list of IP addresses and CIDR ranges, or `none`.
type AddressList struct {
	Ranges []net.IPNet
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (list *AddressList) UnmarshalText(text []byte) (err error) {
	if string(text) != "none" {
		entries := strings.Fields(strings.ReplaceAll(string(text), ",", " "))
		list.Ranges, err = realclientip.AddressesAndRangesToIPNets(entries...)
	}
	return err
}

// The errors of validate never quote a value, which may hold a secret.
func (config Database) validate() error {
	_, err := pgxpool.ParseConfig(config.DatabaseURL)
	return requireSetting(err == nil, "DATABASE_URL", "a PostgreSQL connection string")
}

func (config Server) validate() error {
	_, mailFromErr := mail.ParseAddress(config.MailFrom)
	return errors.Join(
		config.Database.validate(),
		requireSetting(
			len(config.JWTSecret) >= minJWTSecretBytes,
			"JWT_SECRET",
			fmt.Sprintf("%d bytes or more", minJWTSecretBytes),
		),
		requireSetting(isHTTPURL(config.PushGatewayURL), "PUSH_GATEWAY_URL", "an http or https URL"),
		requireSetting(config.SMTPPort > 0, "SMTP_PORT", "between 1 and 65535"),
		requireSetting(config.SMTPTLS == TLSRequired || config.SMTPTLS == TLSNone, "SMTP_TLS", "required or none"),
		requireSetting(
			(config.SMTPUsername == "") == (config.SMTPPassword == ""),
			"SMTP_USERNAME",
			"set together with SMTP_PASSWORD",
		),
		requireSetting(mailFromErr == nil, "MAIL_FROM", "an e-mail address"),
		requireSetting(isListenAddress(config.ListenAddress), "LISTEN_ADDRESS", "host:port"),
		requireSetting(
			config.MetricsAddress == "" || isListenAddress(config.MetricsAddress),
			"METRICS_ADDRESS",
			"host:port",
		),
		requireSetting(config.MaxLongPolls > 0, "MAX_LONG_POLLS", "positive"),
	)
}

func requireSetting(isValid bool, name, requirement string) error {
	if isValid {
		return nil
	}
	return fmt.Errorf("%s must be %s", name, requirement)
}

func isHTTPURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Host != ""
}

func isListenAddress(address string) bool {
	_, port, splitErr := net.SplitHostPort(address)
	_, portErr := strconv.ParseUint(port, 10, 16)
	return splitErr == nil && portErr == nil
}
