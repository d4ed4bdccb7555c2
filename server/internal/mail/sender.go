// Package mail sends e-mail over SMTP, as plain text with an HTML alternative.
package mail

import (
	"context"
	"embed"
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

// SendMail returns once the SMTP server has accepted mail.
func (s *Sender) SendMail(ctx context.Context, mail domain.Mail) error {
	message := gomail.NewMsg()
	if err := message.From(s.from); err != nil {
		return err
	}
	if err := message.To(mail.To); err != nil {
		return err
	}
	message.Subject(mail.Subject)
	if err := message.SetBodyTextTemplate(textLayout, mail); err != nil {
		return err
	}
	if err := message.AddAlternativeHTMLTemplate(htmlLayout, mail); err != nil {
		return err
	}
	return s.client.DialAndSendWithContext(ctx, message)
}
