// Package mail sends e-mail over SMTP, as plain text with an HTML alternative.
package mail

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"

	"daylift/server/internal/config"
	"daylift/server/internal/domain"
)

//go:embed layout.html layout.txt
var layouts embed.FS

var (
	htmlLayout = htmltemplate.Must(htmltemplate.ParseFS(layouts, "layout.html"))
	textLayout = texttemplate.Must(texttemplate.ParseFS(layouts, "layout.txt"))
)

// Sender delivers each mail over a connection of its own.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender returns a Sender for the server in settings. It does not connect.
func NewSender(settings config.SMTP) (*Sender, error) {
	options := []gomail.Option{gomail.WithPort(int(settings.Port))}
	switch settings.TLS {
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, err
	}
	return &Sender{client: client, from: settings.From}, nil
}

// SendMail returns once the SMTP server has accepted mail. Its error holds nothing from mail, so it can be logged.
func (s *Sender) SendMail(ctx context.Context, mail domain.Mail) error {
	message := gomail.NewMsg()
	if err := message.From(s.from); err != nil {
		return err
	}
	if message.To(mail.To) != nil {
		return errors.New("the recipient is not an e-mail address")
	}
	message.Subject(mail.Subject)
	if err := message.SetBodyTextTemplate(textLayout, mail); err != nil {
		return err
	}
	if err := message.AddAlternativeHTMLTemplate(htmlLayout, mail); err != nil {
		return err
	}
	err := s.client.DialAndSendWithContext(ctx, message)
	if sendError, isSendError := errors.AsType[*gomail.SendError](err); isSendError {
		// The SMTP server's text can quote the recipient or the message.
		return fmt.Errorf("SMTP status %d while %s", sendError.ErrorCode(), sendError.Reason)
	}
	return err
}
