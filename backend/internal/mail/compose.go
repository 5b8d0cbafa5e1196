package mail

import (
	"embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
	"unicode"
)

//go:embed templates
var templateFiles embed.FS

var (
	textLayout = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/layout.txt"))
	htmlLayout = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/layout.html"))
)

// Content is what a message says. Every field is plain text; Code, Action and Footnote are optional.
type Content struct {
	Subject    string
	Heading    string
	Paragraphs []string
	Code       string
	Action     *Action
	Footnote   string
}

// Action is a link shown as a button. URL must not hold user input, since its scheme is not filtered.
type Action struct {
	Label string
	URL   htmltemplate.URL
}

// Compose renders content as text and HTML. A line break inside a field becomes a space.
func Compose(to string, content Content) (Message, error) {
	content.Subject = joinLines(content.Subject)
	content.Heading = joinLines(content.Heading)
	content.Footnote = joinLines(content.Footnote)
	paragraphs := make([]string, len(content.Paragraphs))
	for index, paragraph := range content.Paragraphs {
		paragraphs[index] = joinLines(paragraph)
	}
	content.Paragraphs = paragraphs

	var text, html strings.Builder
	if err := textLayout.Execute(&text, content); err != nil {
		return Message{}, fmt.Errorf("render text: %w", err)
	}
	if err := htmlLayout.Execute(&html, content); err != nil {
		return Message{}, fmt.Errorf("render HTML: %w", err)
	}
	return Message{To: to, Subject: content.Subject, Text: text.String(), HTML: html.String()}, nil
}

func joinLines(text string) string {
	return strings.Join(strings.FieldsFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	}), " ")
}
