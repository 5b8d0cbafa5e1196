package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"errors"
	"net/http/httptest"
	"testing"

	"mainstay/internal/mail"
)

// startSTARTTLSServer uses httptest's certificate for 127.0.0.1, which the returned options trust.
func startSTARTTLSServer(t *testing.T) (*smtpSession, mail.SMTPOptions) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	session, options := startSMTPServerWithTLS(t, &tls.Config{Certificates: certificateSource.TLS.Certificates})
	options.RequireTLS, options.RootCAs = true, x509.NewCertPool()
	options.RootCAs.AddCert(certificateSource.Certificate())
	return session, options
}

func TestSMTPSender_AuthenticatesAndDeliversAfterSTARTTLS(t *testing.T) {
	session, options := startSTARTTLSServer(t)
	options.Username, options.Password = "mainstay", "secret"

	sendInvitation(t, options, "Home")

	<-session.data
	if !session.isEncrypted || session.username != "mainstay" {
		t.Errorf("expected an encrypted session of user mainstay, actual %+v", session)
	}
}

func TestSMTPSender_SendsNothingToAServerWithAnUntrustedCertificate(t *testing.T) {
	session, options := startSTARTTLSServer(t)
	options.RootCAs = nil

	err := mail.NewSMTPSender(options).Send(t.Context(), composeInvitation("Home"))

	if _, isUntrusted := errors.AsType[*tls.CertificateVerificationError](err); !isUntrusted || len(session.data) > 0 {
		t.Errorf("expected a certificate error and no message, actual error %v and %d messages", err, len(session.data))
	}
}

func TestSMTPSender_SendsNothingWhenRequiredTLSIsNotOffered(t *testing.T) {
	session, options := startSMTPServer(t)
	options.RequireTLS = true

	err := mail.NewSMTPSender(options).Send(t.Context(), composeInvitation("Home"))

	if err == nil || len(session.data) > 0 {
		t.Errorf("expected an error and no message, actual error %v and %d messages", err, len(session.data))
	}
}
