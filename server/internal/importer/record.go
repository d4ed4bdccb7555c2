package importer

import (
	"slices"
	"strings"

	"daylift/server/internal/domain"
	"daylift/server/internal/spreadsheet"
)

// emptyMarkers are what people and exports write for "no value".
var emptyMarkers = []string{"-", "--", "–", "—", "?", "n/a", "#n/a", "null"}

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
	return text
}

// getLine is getText with white space collapsed.
func (r record) getLine(field field) string {
	return domain.CollapseSpaces(r.getText(field))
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
		joinNonEmpty(" ", r.getLine(fieldHouseNumber), r.getLine(fieldStreet)),
		r.getLine(fieldUnit),
		r.getLine(fieldCity),
		joinNonEmpty(" ", r.getLine(fieldRegion), r.getLine(fieldPostcode)))
}

func joinNonEmpty(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), separator)
}
