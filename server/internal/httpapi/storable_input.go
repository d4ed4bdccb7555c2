package httpapi

import (
	"bytes"
	"fmt"
	"net/url"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"

	"daylift/server/internal/domain"
)

// The years leave room for date arithmetic and time zone offsets within what PostgreSQL and JSON can represent.
const (
	minYear = 1900
	maxYear = 2999
)

var schemaOptions = []openapi3.SchemaValidationOption{
	buildTimeFormatOption("date", time.DateOnly),
	buildTimeFormatOption("date-time", time.RFC3339),
}

func buildTimeFormatOption(format, layout string) openapi3.SchemaValidationOption {
	return openapi3.WithStringFormatValidator(format, openapi3.NewCallbackValidator(func(value string) error {
		if parsed, err := time.Parse(layout, value); err != nil || parsed.Year() < minYear || parsed.Year() > maxYear {
			return fmt.Errorf("expected a %s in the years %d to %d", format, minYear, maxYear)
		}
		return nil
	}))
}

// checkStorableText refuses the text that PostgreSQL cannot store.
func checkStorableText(field, text string) error {
	if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		return domain.Errorf(domain.CodeInvalidRequest, "%s is not UTF-8 text without NUL", field).WithField(field)
	}
	return nil
}

func checkStorableQuery(query url.Values) error {
	for name, values := range query {
		if err := checkStorableText(name, strings.Join(values, " ")); err != nil {
			return err
		}
	}
	return nil
}

// checkStorableJSON needs no parser, because JSON spells NUL in one way and its decoder replaces invalid UTF-8.
func checkStorableJSON(body []byte) error {
	withoutEscapedBackslashes := bytes.ReplaceAll(body, []byte(`\\`), nil)
	if bytes.Contains(withoutEscapedBackslashes, []byte(`\u0000`)) {
		return domain.Errorf(domain.CodeInvalidRequest, "a string in the body contains NUL").WithField("body")
	}
	return nil
}
