package mail_test

import (
	"io"
	"mime"
	"mime/multipart"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/config"
	"daylift/server/internal/domain"
	"daylift/server/internal/mail"
)

const recipient = "ana@example.com"

type receivedMail struct {
	header     netmail.Header
	text, html string
}

func sendMail(t *testing.T, settings config.SMTP, outgoing domain.Mail) error {
	sender, err := mail.NewSender(settings)
	require.NoError(t, err)
	return sender.SendMail(t.Context(), outgoing)
}

func sendAndReceive(t *testing.T, outgoing domain.Mail) receivedMail {
	server := apitest.StartSMTPServer(t)
	outgoing.To = recipient
	require.NoError(t, sendMail(t, server.Settings, outgoing))

	message, err := netmail.ReadMessage(strings.NewReader(server.ListMessages(recipient)[0]))
	require.NoError(t, err)
	_, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	require.NoError(t, err)
	parts := multipart.NewReader(message.Body, parameters["boundary"])
	readPart := func() string {
		part, err := parts.NextPart()
		require.NoError(t, err)
		content, err := io.ReadAll(part)
		require.NoError(t, err)
		return string(content)
	}
	return receivedMail{header: message.Header, text: readPart(), html: readPart()}
}

func TestMailArrivesAsTextAndHTMLWithAccents(t *testing.T) {
	actual := sendAndReceive(t, domain.Mail{Subject: "Su código", Highlight: "012345", Paragraphs: []string{"José llegó."}})

	subject, err := new(mime.WordDecoder).DecodeHeader(actual.header.Get("Subject"))
	require.NoError(t, err)
	assert.Equal(t, "Su código", subject)
	for _, body := range []string{actual.text, actual.html} {
		assert.Contains(t, body, "012345")
		assert.Contains(t, body, "José llegó.")
	}
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	actual := sendAndReceive(t, domain.Mail{Subject: "Oak\r\nReply-To: other@example.com"})

	assert.Empty(t, actual.header.Get("Reply-To"))
}

func TestMarkupInTextIsEscapedInHTML(t *testing.T) {
	const markup = "<b>Oak</b>"

	actual := sendAndReceive(t, domain.Mail{Subject: markup, Heading: markup, Highlight: markup, Paragraphs: []string{markup}, Footer: markup})

	assert.NotContains(t, actual.html, "<b>")
	assert.Contains(t, actual.html, "&lt;b&gt;Oak")
	assert.Contains(t, actual.text, markup)
}

func TestLineBreakInRecipientIsRefused(t *testing.T) {
	settings := apitest.StartSMTPServer(t).Settings

	assert.Error(t, sendMail(t, settings, domain.Mail{To: "ana@example.com\r\nBcc: other@example.com"}))
}
