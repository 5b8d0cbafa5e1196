package mail_test

import (
	"bytes"
	"crypto/tls"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"

	"mainstay/internal/mail"
)

// smtpSession accepts one message and the password "secret".
type smtpSession struct {
	isEncrypted bool
	username    string
	recipients  []string
	data        chan []byte
}

func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }
func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) AuthMechanisms() []string             { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if password != "secret" {
			return errors.New("wrong password")
		}
		s.username = username
		return nil
	}), nil
}

func (s *smtpSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, to)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	s.data <- data
	return err
}

func requireValue[T any](value T, err error) T {
	if err != nil {
		panic(err)
	}
	return value
}

// listenOnLoopback returns a listener and the options of a sender that connects to it.
func listenOnLoopback(t *testing.T) (net.Listener, mail.SMTPOptions) {
	listener := requireValue(net.Listen("tcp", "127.0.0.1:0"))
	t.Cleanup(func() { listener.Close() })
	return listener, mail.SMTPOptions{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Mainstay <mainstay@example.com>",
	}
}

func startSMTPServer(t *testing.T) (*smtpSession, mail.SMTPOptions) {
	return startSMTPServerWithTLS(t, nil)
}

// startSMTPServerWithTLS offers STARTTLS unless tlsConfig is nil, and then refuses a password sent without it.
func startSMTPServerWithTLS(t *testing.T, tlsConfig *tls.Config) (*smtpSession, mail.SMTPOptions) {
	listener, options := listenOnLoopback(t)
	session := &smtpSession{data: make(chan []byte, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		_, session.isEncrypted = connection.TLSConnectionState()
		return session, nil
	}))
	server.TLSConfig, server.AllowInsecureAuth = tlsConfig, tlsConfig == nil
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
	return session, options
}

// parseMessage decodes a received message to the form in which it was composed.
func parseMessage(data []byte) (mail.Message, netmail.Header) {
	received := requireValue(netmail.ReadMessage(bytes.NewReader(data)))
	_, parameters, _ := mime.ParseMediaType(received.Header.Get("Content-Type"))
	parts := multipart.NewReader(received.Body, parameters["boundary"])
	readPart := func() string {
		return string(
			bytes.ReplaceAll(requireValue(io.ReadAll(requireValue(parts.NextPart()))), []byte("\r\n"), []byte("\n")),
		)
	}
	return mail.Message{
		To:      requireValue(netmail.ParseAddress(received.Header.Get("To"))).Address,
		Subject: requireValue(new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))),
		Text:    readPart(),
		HTML:    readPart(),
	}, received.Header
}
