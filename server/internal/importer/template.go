package importer

import (
	"strings"

	"daylift/server/internal/i18n"
)

var templateFields = []field{
	fieldName, fieldReference, fieldStreet, fieldLatitude, fieldLongitude, fieldAssistance,
	fieldNotes, fieldDays, fieldContactName, fieldContactPhone, fieldContactEmail,
}

// BuildTemplate returns a CSV file with the headings in language. The accepted values are
// in the headings and not in an example row, which would be imported by mistake.
func BuildTemplate(language string) string {
	headings := make([]string, len(templateFields))
	for index, field := range templateFields {
		headings[index] = i18n.Translate(language, "importHeading."+string(field), nil)
	}
	// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
	return "\uFEFF" + strings.Join(headings, ",") + "\r\n"
}
