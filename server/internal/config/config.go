// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"slices"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// variableByParsedField covers the fields that are not text, because env's parse errors name only the field.
var variableByParsedField = map[string]string{"DatabasePoolSize": "DATABASE_POOL_SIZE", "Port": "SMTP_PORT", "SignUpEnabled": "SIGN_UP_ENABLED"}

// Config is the validated environment.
type Config struct {
	DatabaseURL        string   `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize   int      `env:"DATABASE_POOL_SIZE" envDefault:"20"`
	HTTPAddress        string   `env:"HTTP_ADDRESS,notEmpty"`
	JWTSecret          string   `env:"JWT_SECRET,notEmpty"`
	SMTP               SMTP     `envPrefix:"SMTP_"`
	PhotoDirectory     string   `env:"PHOTO_DIRECTORY,notEmpty"`
	FaceModelDirectory string   `env:"FACE_MODEL_DIRECTORY"`
	TrustedProxies     []string `env:"TRUSTED_PROXIES"`
	SignUpEnabled      bool     `env:"SIGN_UP_ENABLED" envDefault:"true"`
}

// SMTP is the mail server's address and credentials.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     uint16 `env:"PORT,notEmpty"`
	From     string `env:"FROM,notEmpty"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	TLS      string `env:"TLS" envDefault:"starttls"`
}

// Load parses environment and names the first variable that is missing or invalid.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if parseError, isParseError := errors.AsType[env.ParseError](err); isParseError {
		return Config{}, fmt.Errorf("%s: %w", variableByParsedField[parseError.Name], parseError.Err)
	}
	if err != nil {
		return Config{}, err
	}
	if config.DatabasePoolSize < 1 {
		return Config{}, errors.New("DATABASE_POOL_SIZE must be at least 1")
	}
	if config.SMTP.Port == 0 {
		return Config{}, errors.New("SMTP_PORT must be from 1 to 65535")
	}
	if len(config.JWTSecret) < minSecretLength {
		return Config{}, fmt.Errorf("JWT_SECRET must be at least %d bytes", minSecretLength)
	}
	if _, _, err := net.SplitHostPort(config.HTTPAddress); err != nil {
		return Config{}, fmt.Errorf("HTTP_ADDRESS: %w", err)
	}
	if _, err := mail.ParseAddress(config.SMTP.From); err != nil {
		return Config{}, fmt.Errorf("SMTP_FROM: %w", err)
	}
	if !slices.Contains([]string{"starttls", "tls", "none"}, config.SMTP.TLS) {
		return Config{}, fmt.Errorf("SMTP_TLS is %q, expected starttls, tls or none", config.SMTP.TLS)
	}
	return config, nil
}
