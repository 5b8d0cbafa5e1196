package mail

import (
	"fmt"
	"html/template"
	"net/url"
	"time"
)

// ReleaseCause is why a hub was released.
type ReleaseCause int

// The causes of a release.
const (
	HomeRemoved ReleaseCause = iota
	OwnerDeleted
	ResetButtonPressed
)

var releaseExplanations = map[ReleaseCause]string{
	HomeRemoved:        "The owner removed this home from Mainstay.",
	OwnerDeleted:       "The owner of this home deleted their Mainstay account.",
	ResetButtonPressed: "Someone pressed the reset button on this home’s hub.",
}

// DescribeInvitation returns the mail that carries an invitation code and its link.
func DescribeInvitation(ownerEmail, homeName, code string, lifetime time.Duration) Content {
	return Content{
		Subject: fmt.Sprintf("You’re invited to %s on Mainstay", homeName),
		Heading: "Join " + homeName,
		Paragraphs: []string{
			ownerEmail + " invited you to their home on Mainstay. " +
				"You’ll see its water use, hear about leaks, and be able to shut off the water.",
			"Open this on your phone, or choose “Join a home” in the Mainstay app and enter the code.",
		},
		Code:   code,
		Action: &Action{Label: "Join this home", URL: template.URL("mainstay://join?code=" + url.QueryEscape(code))},
		Footnote: fmt.Sprintf(
			"The code works once, for %.0f days. If you weren’t expecting this, you can ignore it.",
			lifetime.Hours()/24,
		),
	}
}

// DescribePasswordReset returns the mail that carries a reset code.
func DescribePasswordReset(code string, lifetime time.Duration) Content {
	return Content{
		Subject:    "Reset your Mainstay password",
		Heading:    "Reset your password",
		Paragraphs: []string{"Enter this code in the Mainstay app to choose a new password."},
		Code:       code,
		Footnote: fmt.Sprintf(
			"The code works once, for %.0f minutes. "+
				"If you didn’t ask for it, you can ignore this: your password stays the same.",
			lifetime.Minutes(),
		),
	}
}

// DescribeRelease returns the mail that tells a member that a home's alerts have ended.
func DescribeRelease(homeName string, cause ReleaseCause) Content {
	return Content{
		Subject: homeName + " was removed from Mainstay",
		Heading: "You no longer get alerts for " + homeName,
		Paragraphs: []string{
			releaseExplanations[cause] +
				" Its history was erased, and nobody in the household can see or control it from the app.",
			"The hub keeps its devices. If Protect Mode is on, it still shuts off the water when it finds a leak.",
		},
		Footnote: "To use this hub again, add it in the Mainstay app with the claim code printed on it.",
	}
}
