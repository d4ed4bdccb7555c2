// Package i18n translates the text of e-mails, printed pages and exports.
package i18n

import (
	"embed"
	"io/fs"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
)

// localeFiles are named <topic>.<language>.json.
//
//go:embed locales/*.json
var localeFiles embed.FS

var bundle = mustLoadBundle()

// Values fills the {{.Name}} placeholders of a message.
type Values map[string]any

// Translate returns the message messageID in languageCode. It panics on an unknown messageID.
func Translate(languageCode, messageID string, values Values) string {
	return goi18n.NewLocalizer(bundle, languageCode).MustLocalize(&goi18n.LocalizeConfig{
		MessageID:    messageID,
		TemplateData: values,
	})
}

func mustLoadBundle() *goi18n.Bundle {
	loaded := goi18n.NewBundle(language.English)
	paths, err := fs.Glob(localeFiles, "locales/*.json")
	if err != nil {
		panic(err)
	}
	for _, path := range paths {
		if _, err := loaded.LoadMessageFileFS(localeFiles, path); err != nil {
			panic(err)
		}
	}
	return loaded
}
