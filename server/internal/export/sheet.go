// Package export writes trip records as CSV files for spreadsheets.
package export

import (
	"cmp"
	"encoding/csv"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"daylift/server/internal/domain"
	"daylift/server/internal/i18n"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

// formulaStart matches where a spreadsheet would begin a formula. Excel also starts
// a cell after a semicolon, in regions that write decimal commas.
var formulaStart = regexp.MustCompile(`(^|;)(\s*[=+\-@])`)

// row holds cells by the message ID of their heading.
type row map[string]string

// numericColumns hold only numbers that the server formats, so a leading minus sign stays as it is.
var numericColumns = []string{"minutesOnBoard", "score", "latitude", "longitude"}

// sheet writes rows in one reader's language and time zone.
type sheet struct {
	writer    *csv.Writer
	columns   []string
	reader    domain.Principal
	labelByID map[string]string
}

func startSheet(output io.Writer, reader domain.Principal, columns []string) (*sheet, error) {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return nil, err
	}
	s := &sheet{writer: csv.NewWriter(output), columns: columns, reader: reader, labelByID: map[string]string{}}
	s.writer.UseCRLF = true
	headings := row{}
	for _, column := range columns {
		headings[column] = s.translate("heading", column)
	}
	return s, s.writeRow(headings)
}

func (s *sheet) writeRow(cells row) error {
	record := make([]string, len(s.columns))
	for index, column := range s.columns {
		record[index] = cells[column]
		if strings.ContainsAny(record[index], "=+-@") && !slices.Contains(numericColumns, column) {
			record[index] = formulaStart.ReplaceAllString(record[index], "$1'$2")
		}
	}
	return s.writer.Write(record)
}

func (s *sheet) finish() error {
	s.writer.Flush()
	return s.writer.Error()
}

// translate caches its results, because a year's export repeats a few labels in every row.
func (s *sheet) translate(group, key string) string {
	messageID := "export." + group + "." + key
	if _, isCached := s.labelByID[messageID]; !isCached {
		s.labelByID[messageID] = i18n.Translate(s.reader.Language, messageID, nil)
	}
	return s.labelByID[messageID]
}

func (s *sheet) formatTime(instant *time.Time) string {
	if instant == nil {
		return ""
	}
	return instant.In(s.reader.Location).Format("2006-01-02T15:04:05-07:00")
}

func (s *sheet) formatMethod(method *domain.Method) string {
	if method == nil {
		return ""
	}
	return s.translate("method", string(*method))
}

func (s *sheet) formatAbsence(reason *domain.AbsenceReason, note *string) string {
	if reason == nil {
		return formatText(note)
	}
	key := string(*reason)
	if *reason == domain.AbsenceOther {
		// go-i18n reserves the key "other" for plural forms.
		key = "unlisted"
	}
	return joinNonEmpty(": ", s.translate("absence", key), formatText(note))
}

func formatText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}

func formatNumber(number *float64) string {
	if number == nil {
		return ""
	}
	return strconv.FormatFloat(*number, 'f', -1, 64)
}

func formatStop(stop *domain.Stop) string {
	if stop == nil {
		return ""
	}
	if name := cmp.Or(stop.Address, stop.Label); name != "" {
		return name
	}
	return fmt.Sprintf("(%g, %g)", stop.Lat, stop.Lng)
}

func joinNonEmpty(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), separator)
}
