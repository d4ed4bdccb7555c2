// Package spreadsheet reads the table in a CSV or XLSX file as people save it.
package spreadsheet

import (
	"bytes"
	"iter"
	"slices"
	"strings"

	"daylift/server/internal/domain"
)

const (
	// maxHeaderSearchRows is how many non-empty rows may hold titles and the header.
	maxHeaderSearchRows = 30
	maxColumnCount      = 256
)

var (
	zipSignature = []byte("PK\x03\x04")
	// compoundFileSignature starts a legacy .xls file, and an .xlsx file that has a password.
	compoundFileSignature = []byte("\xD0\xCF\x11\xE0")
)

// Row is one row that has at least one non-empty cell.
type Row struct {
	// Number is the row number that a spreadsheet application shows.
	Number int
	// Cells holds each cell as it is shown, trimmed. The last one is not empty.
	Cells []string
	// rawCells holds the values before number formatting. It is nil for CSV.
	rawCells []string
}

// GetText returns the cell at columnIndex as it is shown, so "007" keeps its zeros.
func (r Row) GetText(columnIndex int) string {
	if columnIndex >= len(r.Cells) {
		return ""
	}
	return r.Cells[columnIndex]
}

// GetUnformattedText returns the cell at columnIndex without the rounding of a number format.
func (r Row) GetUnformattedText(columnIndex int) string {
	if columnIndex >= len(r.rawCells) {
		return r.GetText(columnIndex)
	}
	return strings.TrimSpace(r.rawCells[columnIndex])
}

// rowSource yields the rows of one reading of a file, from the start on every iteration.
type rowSource = iter.Seq2[Row, error]

// Table is a header and the rows below it.
type Table struct {
	// Header has no cells when no heading was recognised.
	Header Row
	// headingCount is the number of recognised cells in Header.
	headingCount int
	source       rowSource
}

// ReadTable finds the header: the row near the top with the most cells that satisfy isHeading.
func ReadTable(content []byte, isHeading func(string) bool) (Table, error) {
	switch {
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content, isHeading)
	case bytes.HasPrefix(content, compoundFileSignature):
		return Table{}, newUnreadableError("it is an .xls workbook or has a password; save it as .xlsx or CSV without one")
	default:
		return readDelimitedText(content, isHeading)
	}
}

// VisitRows calls visit for each row below the header, except repeats of the header.
// It returns an error for a table with no rows or more than maxRowCount.
func (t Table) VisitRows(maxRowCount int, visit func(Row)) error {
	rowCount := 0
	for row, err := range t.source {
		switch {
		case row.Number <= t.Header.Number:
			continue
		case err != nil:
			return err
		case slices.Equal(row.Cells, t.Header.Cells):
			continue
		case rowCount == maxRowCount:
			return domain.Errorf(domain.CodeTooManyRows, "file has more than %d rows", maxRowCount).WithLimit(maxRowCount)
		}
		rowCount++
		visit(row)
	}
	if rowCount == 0 {
		return domain.Errorf(domain.CodeEmptyFile, "file has no rows below its header")
	}
	return nil
}

// findHeader skips malformed rows: a title need not be valid CSV, and VisitRows reports any below the header.
func findHeader(source rowSource, isHeading func(string) bool) Table {
	table := Table{source: source}
	searchedCount := 0
	for row, err := range source {
		headingCount := 0
		for _, cell := range row.Cells {
			if isHeading(cell) {
				headingCount++
			}
		}
		if err == nil && headingCount > table.headingCount {
			table.Header, table.headingCount = row, headingCount
		}
		if searchedCount++; searchedCount == maxHeaderSearchRows {
			break
		}
	}
	return table
}

// trimCells returns a copy of the first maxColumnCount cells, trimmed and without trailing empty ones.
func trimCells(cells []string) []string {
	trimmed := slices.Clone(cells[:min(len(cells), maxColumnCount)])
	length := 0
	for index, cell := range trimmed {
		if trimmed[index] = strings.TrimSpace(cell); trimmed[index] != "" {
			length = index + 1
		}
	}
	return trimmed[:length]
}

func newUnreadableError(format string, arguments ...any) error {
	return domain.Errorf(domain.CodeUnreadableFile, "file is unreadable: "+format, arguments...).WithField("file")
}
