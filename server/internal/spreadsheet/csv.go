package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"strings"

	"github.com/gogs/chardet"
	"golang.org/x/net/html/charset"

	"daylift/server/internal/domain"
)

// maxLineBytes keeps a line of a million delimiters from taking forty times its size in memory.
const maxLineBytes = 64 << 10

var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// readDelimitedText reads content with the delimiter that yields the most headings.
func readDelimitedText(content []byte, isHeading func(string) bool) (Table, error) {
	text, err := decodeText(content)
	if err != nil {
		return Table{}, err
	}
	// A table of one column scores alike with every delimiter.
	// The tab comes first so that "Ruiz, Alma" stays one cell.
	best := findHeader(splitRows(text, '\t'), isHeading)
	for _, delimiter := range ",;|" {
		if table := findHeader(splitRows(text, delimiter), isHeading); table.headingCount > best.headingCount {
			best = table
		}
	}
	return best, nil
}

func decodeText(content []byte) (string, error) {
	if len(bytes.TrimSpace(content)) == 0 {
		return "", domain.Errorf(domain.CodeEmptyFile, "file is empty")
	}
	detected, err := chardet.NewTextDetector().DetectBest(content)
	if err != nil {
		return "", newUnreadableError("%v", err)
	}
	reader, err := charset.NewReader(bytes.NewReader(content), "text/csv; charset="+detected.Charset)
	if err != nil {
		return "", newUnreadableError("%v", err)
	}
	var decoded strings.Builder
	decoded.Grow(len(content))
	if _, err := io.Copy(&decoded, reader); err != nil {
		return "", newUnreadableError("%v", err)
	}
	text := lineEndingReplacer.Replace(strings.TrimPrefix(decoded.String(), "\uFEFF"))
	if strings.Contains(text, "\x00") {
		return "", newUnreadableError("it is neither CSV text nor an XLSX workbook")
	}
	for line := range strings.Lines(text) {
		if len(line) > maxLineBytes {
			return "", newUnreadableError("a line exceeds %d bytes", maxLineBytes)
		}
	}
	return text, nil
}

// splitRows is strict about quotes, because a lenient reader joins all rows after an unclosed one.
func splitRows(text string, delimiter rune) rowSource {
	return func(yield func(Row, error) bool) {
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma, reader.FieldsPerRecord, reader.ReuseRecord = delimiter, -1, true
		reader.TrimLeadingSpace = delimiter != '\t'
		// A line break inside a quoted cell starts a line but no row.
		quotedBreakCount := 0
		for {
			cells, err := reader.Read()
			if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
				row := Row{Number: parseError.StartLine - quotedBreakCount}
				if yield(row, newUnreadableError("row %d has an unbalanced quotation mark", row.Number)) {
					continue
				}
			}
			if err != nil {
				return
			}
			line, _ := reader.FieldPos(0)
			row := Row{Number: line - quotedBreakCount, Cells: trimCells(cells)}
			for _, cell := range cells {
				quotedBreakCount += strings.Count(cell, "\n")
			}
			if len(row.Cells) > 0 && !yield(row, nil) {
				return
			}
		}
	}
}
