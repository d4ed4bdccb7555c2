// Package importer turns passenger lists and address files into records. It performs no I/O.
package importer

import (
	"regexp"
	"slices"
	"strings"

	"daylift/server/internal/domain"
	"daylift/server/internal/spreadsheet"
)

// field is the meaning of one column of a file.
type field string

const (
	fieldName           field = "name"
	fieldFirstName      field = "firstName"
	fieldLastName       field = "lastName"
	fieldSecondLastName field = "secondLastName"
	fieldReference      field = "reference"
	fieldHouseNumber    field = "number"
	fieldStreet         field = "street"
	fieldUnit           field = "unit"
	fieldCity           field = "city"
	fieldRegion         field = "region"
	fieldPostcode       field = "postcode"
	fieldLatitude       field = "latitude"
	fieldLongitude      field = "longitude"
	fieldAssistance     field = "assistance"
	fieldNotes          field = "notes"
	fieldDays           field = "days"
	fieldContactName    field = "contactName"
	fieldContactPhone   field = "contactPhone"
	fieldContactEmail   field = "contactEmail"
)

// headingHintPattern matches a remark such as "(optional)" in a heading.
var headingHintPattern = regexp.MustCompile(`\([^)]*\)`)

// vocabulary gives the meaning of each heading, in the form of foldHeading.
type vocabulary map[string]headingMeaning

type headingMeaning struct {
	field field
	// rank decides between two headings for one field: the lower wins.
	rank int
}

// newVocabulary takes, for each field, its headings separated by commas, the most specific first.
func newVocabulary(headingsByField ...map[field]string) vocabulary {
	result := vocabulary{}
	for _, group := range headingsByField {
		for field, headings := range group {
			for rank, heading := range strings.Split(headings, ",") {
				result[foldHeading(heading)] = headingMeaning{field: field, rank: rank}
			}
		}
	}
	return result
}

func foldHeading(heading string) string {
	return strings.ReplaceAll(domain.FoldText(headingHintPattern.ReplaceAllString(heading, "")), " ", "")
}

// isHeading refuses a cell with a delimiter at its edge, which the wrong delimiter produced.
func (v vocabulary) isHeading(cell string) bool {
	_, isKnown := v[foldHeading(cell)]
	return isKnown && cell == strings.Trim(cell, ",;|")
}

// layout gives the column index of each field that a file has.
type layout map[field]int

// mapColumns returns the layout of header, and the headings that it does not use.
func (v vocabulary) mapColumns(header spreadsheet.Row) (columns layout, ignoredHeadings []string) {
	columns = layout{}
	rankByField := map[field]int{}
	for index, heading := range header.Cells {
		meaning, isKnown := v[foldHeading(heading)]
		if rank, isMapped := rankByField[meaning.field]; isKnown && (!isMapped || meaning.rank < rank) {
			columns[meaning.field], rankByField[meaning.field] = index, meaning.rank
		}
	}
	ignoredHeadings = slices.Clone(header.Cells)
	for _, index := range columns {
		ignoredHeadings[index] = ""
	}
	return columns, slices.DeleteFunc(ignoredHeadings, func(heading string) bool { return heading == "" })
}

func (l layout) hasField(field field) bool {
	_, isMapped := l[field]
	return isMapped
}

// requireFields returns an error that names those of fields which the file lacks.
func (l layout) requireFields(fields ...field) error {
	var missing []string
	for _, field := range fields {
		if !l.hasField(field) {
			missing = append(missing, string(field))
		}
	}
	if missing == nil {
		return nil
	}
	return domain.Errorf(domain.CodeMissingColumns, "file has no column for: %s", strings.Join(missing, ", ")).WithNames(missing)
}
