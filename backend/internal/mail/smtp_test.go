package mail_test

import (
	"context"
	"errors"
	"io"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"mainstay/internal/mail"
)

const homeNameWithMarkup = "<b>Café</b>\r\nBcc: other-user@example.com\r\n.\r\n"

func composeInvitation(homeName string) mail.Message {
	return requireValue(
		mail.Compose(
			"member@example.com",
			mail.DescribeInvitation("owner@example.com", homeName, "7KQ2M9XA", 7*24*time.Hour),
		),
	)
}

func sendInvitation(t *testing.T, options mail.SMTPOptions, homeName string) {
	t.Helper()
	if err := mail.NewSMTPSender(options).Send(t.Context(), composeInvitation(homeName)); err != nil {
		t.Fatal(err)
	}
}

func TestSMTPSender_DeliversTheSubjectTextAndHTML(t *testing.T) {
	session, options := startSMTPServer(t)

	sendInvitation(t, options, "Château 山")

	actual, _ := parseMessage(<-session.data)
	if difference := cmp.Diff(composeInvitation("Château 山"), actual); difference != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", difference)
	}
}

func TestSMTPSender_KeepsLineBreaksOfAHomeNameOutOfTheHeaders(t *testing.T) {
	session, options := startSMTPServer(t)

	sendInvitation(t, options, homeNameWithMarkup)

	actual, header := parseMessage(<-session.data)
	expected := "You’re invited to <b>Café</b> Bcc: other-user@example.com . on Mainstay"
	if actual.Subject != expected {
		t.Errorf("expected subject %q, actual %q", expected, actual.Subject)
	}
	if header.Get("Bcc") != "" || !slices.Equal(session.recipients, []string{"member@example.com"}) {
		t.Errorf("expected one recipient, actual %v with header %v", session.recipients, header)
	}
}

func TestSMTPSender_DeliversMarkupInAHomeNameAsText(t *testing.T) {
	session, options := startSMTPServer(t)

	sendInvitation(t, options, homeNameWithMarkup)

	actual, _ := parseMessage(<-session.data)
	if strings.Contains(actual.HTML, "<b>") || !strings.Contains(actual.HTML, "&lt;b&gt;Café&lt;/b&gt;") {
		t.Errorf("expected the escaped name, actual %s", actual.HTML)
	}
	if !strings.HasPrefix(actual.Text, "Join <b>Café</b> Bcc: other-user@example.com .\n") {
		t.Errorf("expected the name on one line, actual %s", actual.Text)
	}
}

func TestSMTPSender_AuthenticatesWithTheCredentials(t *testing.T) {
	session, options := startSMTPServer(t)
	options.Username, options.Password = "mainstay", "secret"

	sendInvitation(t, options, "Home")

	<-session.data
	if expected, actual := "mainstay", session.username; actual != expected {
		t.Errorf("expected username %q, actual %q", expected, actual)
	}
}

func TestSMTPSender_ClosesTheConnectionToASilentServerWhenTheContextEnds(t *testing.T) {
	listener, options := listenOnLoopback(t)
	ctx, cancel := context.WithCancel(t.Context())
	sendErrors := make(chan error)
	go func() { sendErrors <- mail.NewSMTPSender(options).Send(ctx, composeInvitation("Home")) }()
	connection := requireValue(listener.Accept())
	defer connection.Close()

	cancel()

	if err := <-sendErrors; err == nil || strings.Contains(err.Error(), "timeout") {
		t.Errorf("expected an error before the timeout, actual %v", err)
	}
	if _, err := connection.Read(make([]byte, 1)); !errors.Is(err, io.EOF) {
		t.Errorf("expected EOF, actual %v", err)
	}
}
