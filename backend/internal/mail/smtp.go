package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"fmt"
	"net"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 15 * time.Second

// SMTPOptions names the mail server. Username and Password are optional.
type SMTPOptions struct {
	Host       string
	Port       int
	From       string
	Username   string
	Password   string
	RequireTLS bool
	// RootCAs verifies the server's certificate. Nil stands for the system's roots.
	RootCAs *x509.CertPool
}

// SMTPSender delivers each Message over its own SMTP connection.
type SMTPSender struct {
	options SMTPOptions
}

// NewSMTPSender returns a Sender. It connects only to send.
func NewSMTPSender(options SMTPOptions) *SMTPSender {
	return &SMTPSender{options: options}
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	smtpMessage := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := smtpMessage.From(s.options.From); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := smtpMessage.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	smtpMessage.Subject(message.Subject)
	smtpMessage.SetBodyString(gomail.TypeTextPlain, message.Text)
	smtpMessage.AddAlternativeString(gomail.TypeTextHTML, message.HTML)

	ctx, cancel := context.WithTimeout(ctx, smtpTimeout)
	defer cancel()
	client, err := gomail.NewClient(s.options.Host, s.getClientOptions(ctx)...)
	if err != nil {
		return fmt.Errorf("create SMTP client: host=%s: %w", s.options.Host, err)
	}
	if err := client.DialAndSendWithContext(ctx, smtpMessage); err != nil {
		return fmt.Errorf("send mail: host=%s: %w", s.options.Host, err)
	}
	return nil
}

func (s *SMTPSender) getClientOptions(sendCtx context.Context) []gomail.Option {
	tlsPolicy, authType := gomail.TLSMandatory, gomail.SMTPAuthAutoDiscover
	if !s.options.RequireTLS {
		tlsPolicy, authType = gomail.NoTLS, gomail.SMTPAuthPlainNoEnc
	}
	if s.options.Username == "" {
		authType = gomail.SMTPAuthNoAuth
	}
	// go-mail applies its context to the dial alone, and leaves the connection open after a failed handshake.
	dial := func(dialCtx context.Context, network, address string) (net.Conn, error) {
		connection, err := new(net.Dialer).DialContext(dialCtx, network, address)
		if err == nil {
			context.AfterFunc(sendCtx, func() { connection.Close() })
		}
		return connection, err
	}
	return []gomail.Option{
		gomail.WithPort(s.options.Port),
		gomail.WithDialContextFunc(dial),
		gomail.WithTLSPolicy(tlsPolicy),
		gomail.WithTLSConfig(&tls.Config{ServerName: s.options.Host, RootCAs: s.options.RootCAs}),
		gomail.WithSMTPAuth(authType),
		gomail.WithUsername(s.options.Username),
		gomail.WithPassword(s.options.Password),
	}
}
