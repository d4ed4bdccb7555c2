package spreadsheet

import (
	"bytes"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
)

const maxUnzippedBytes = 64 << 20

// readWorkbook reads the first visible sheet that has a header.
func readWorkbook(content []byte, isHeading func(string) bool) (Table, error) {
	// With both limits equal, excelize writes no temporary file, so the workbook needs no Close.
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{
		UnzipSizeLimit:    maxUnzippedBytes,
		UnzipXMLSizeLimit: maxUnzippedBytes,
	})
	if err != nil {
		return Table{}, newUnreadableError("%v", err)
	}
	if len(workbook.GetSheetList()) == 0 {
		return Table{}, newUnreadableError("it is a ZIP archive but no XLSX workbook")
	}
	var table Table
	for _, sheet := range workbook.GetSheetList() {
		if isVisible, err := workbook.GetSheetVisible(sheet); err == nil && isVisible && table.headingCount == 0 {
			table = findHeader(readSheetRows(workbook, sheet), isHeading)
		}
	}
	return table, nil
}

// readSheetRows uses two iterators, because one returns each row either formatted or raw.
func readSheetRows(workbook *excelize.File, sheet string) rowSource {
	return func(yield func(Row, error) bool) {
		formattedRows, formattedError := workbook.Rows(sheet)
		rawRows, rawError := workbook.Rows(sheet)
		if formattedError != nil || rawError != nil {
			return
		}
		for number := 1; formattedRows.Next() && rawRows.Next(); number++ {
			cells, formattedError := formattedRows.Columns()
			rawCells, rawError := rawRows.Columns(excelize.Options{RawCellValue: true})
			if formattedError != nil || rawError != nil || slices.ContainsFunc(cells, containsNUL) || number > excelize.TotalRows {
				yield(Row{Number: number}, newUnreadableError("row %d of sheet %q is corrupt", number, sheet))
				return
			}
			row := Row{Number: number, Cells: trimCells(cells), rawCells: trimCells(rawCells)}
			for index, cell := range row.Cells {
				// The General format shows a long phone number or reference as 4.4E+11.
				if strings.Contains(cell, "E+") {
					row.Cells[index] = row.GetUnformattedText(index)
				}
			}
			if len(row.Cells) > 0 && !yield(row, nil) {
				return
			}
		}
	}
}

func containsNUL(text string) bool {
	return strings.Contains(text, "\x00")
}
