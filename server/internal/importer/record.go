package importer

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"daylift/server/internal/domain"
	"daylift/server/internal/spreadsheet"
)

// emptyMarkers are what people and exports write for "no value".
var emptyMarkers = []string{"-", "--", "–", "—", "?", "n/a", "#n/a", "null"}

// wholeNumberPattern matches 12.0, which data tools write for the house number or reference 12.
var wholeNumberPattern = regexp.MustCompile(`^(\d+)[.,]0$`)

// record is a row whose cells are addressed by field.
type record struct {
	row     spreadsheet.Row
	columns layout
}

// getText returns the cell of field, or "" when the cell is empty or the file has no such column.
func (r record) getText(field field) string {
	if !r.columns.hasField(field) {
		return ""
	}
	text := r.row.GetText(r.columns[field])
	if slices.ContainsFunc(emptyMarkers, func(marker string) bool { return strings.EqualFold(marker, text) }) {
		return ""
	}
	return strings.Map(dropControlCharacter, text)
}

func dropControlCharacter(character rune) rune {
	if unicode.IsControl(character) && !unicode.IsSpace(character) {
		return -1
	}
	return character
}

// getLine is getText with white space collapsed.
func (r record) getLine(field field) string {
	return domain.CollapseSpaces(r.getText(field))
}

// getIdentifier is getLine for a value that may be all digits, but is no quantity.
func (r record) getIdentifier(field field) string {
	return wholeNumberPattern.ReplaceAllString(r.getLine(field), "$1")
}

// getNumberText is getText without the rounding of the cell's number format.
func (r record) getNumberText(field field) string {
	if r.getText(field) == "" {
		return ""
	}
	return r.row.GetUnformattedText(r.columns[field])
}

// getAddress joins the address columns, as in "18 Clary St, Apt 2, Cambridge, MA 02139".
// It returns "" without a street.
func (r record) getAddress() string {
	if r.getText(fieldStreet) == "" {
		return ""
	}
	return joinNonEmpty(", ",
		joinNonEmpty(" ", r.getIdentifier(fieldHouseNumber), r.getLine(fieldStreet)),
		r.getLine(fieldUnit),
		r.getLine(fieldCity),
		joinNonEmpty(" ", r.getLine(fieldRegion), r.getIdentifier(fieldPostcode)))
}

func joinNonEmpty(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), separator)
}
