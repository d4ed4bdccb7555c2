package importer

import (
	"cmp"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"daylift/server/internal/domain"
	"daylift/server/internal/spreadsheet"
)

// The lengths are those of the API, so that an imported passenger can be saved again from the form.
const (
	maxPassengerRowCount = 5000
	maxNameLength        = 200
	maxNotesLength       = 2000
	maxPhoneLength       = 40
	maxEmailLength       = 254
	maxContactCount      = 10
)

var passengerVocabulary = newVocabulary(placeHeadings, map[field]string{
	fieldName: `full name, passenger name, client name, participant name, member name, nombre completo, nombre y apellidos,
		apellidos y nombre, nombre del pasajero, name, nombre, passenger, client, participant, pasajero, usuario`,
	fieldFirstName:      "first name, given name, forename, first, nombre de pila, nombres",
	fieldLastName:       "last name, surname, family name, last, apellidos, apellido, primer apellido, apellido 1, apellido paterno",
	fieldSecondLastName: "segundo apellido, apellido 2, apellido materno",
	fieldReference: `reference, reference number, reference no, ref, ref no, referencia, número de referencia, passenger id,
		client id, client number, participant id, member id, member number, expediente, número de expediente, id`,
	fieldStreet:     "home address, pickup address, address, street address, address 1, address line 1, street, dirección, domicilio, calle",
	fieldUnit:       "address 2, address line 2, apartment, apt, piso",
	fieldAssistance: "assistance, assistance needs, mobility, mobility aid, mobility needs, needs, asistencia, ayuda, movilidad, necesidades",
	fieldNotes:      "care notes, notes, note, comments, remarks, notas, observaciones, comentarios",
	fieldDays:       "attendance days, days attending, days, attendance, weekdays, días de asistencia, días",
	fieldContactName: `contact name, emergency contact name, emergency contact, family contact, next of kin, contact,
		nombre del contacto, nombre de contacto, persona de contacto, contacto de emergencia, contacto, familiar`,
	fieldContactPhone: `contact phone, contact phone number, contact telephone, contact number, emergency contact phone, emergency phone,
		teléfono del contacto, teléfono de contacto, teléfono contacto, phone, phone number, telephone, tel, mobile, cell, teléfono, móvil, celular`,
	fieldContactEmail: `contact e-mail, emergency contact e-mail, family e-mail, correo del contacto, correo de contacto, e-mail de contacto,
		e-mail, e-mail address, correo electrónico, correo`,
})

var (
	// exponentPattern matches a long number whose digits a spreadsheet dropped when it saved the CSV.
	exponentPattern = regexp.MustCompile(`^\d[.,]\d+[eE]\+\d+$`)
	// totalPattern matches the folded name of a footer row, such as "Total: 60".
	totalPattern = regexp.MustCompile(`^(grand |sub)?total(s|es)?( |$)`)
)

// PassengerFile is a parsed list of passengers.
type PassengerFile struct {
	ignoredHeadings []string
	rows            []passengerRow
}

// passengerRow holds the values of one row. An empty or nil value stands for an empty cell.
type passengerRow struct {
	number      int
	name        string
	reference   string
	address     string
	coordinates *domain.Coordinates
	assistance  []domain.Assistance
	notes       string
	days        []domain.Weekday
	contact     domain.Contact
	problems    []Problem
}

// ParsePassengers reads a CSV or XLSX list. A faulty row is no error: the plan reports it.
func ParsePassengers(content []byte) (PassengerFile, error) {
	table, err := spreadsheet.ReadTable(content, passengerVocabulary.isHeading)
	if err != nil {
		return PassengerFile{}, err
	}
	columns, ignoredHeadings := passengerVocabulary.mapColumns(table.Header)
	if !columns.hasField(fieldFirstName) {
		if err := columns.requireFields(fieldName); err != nil {
			return PassengerFile{}, err
		}
	}
	file := PassengerFile{ignoredHeadings: ignoredHeadings}
	err = table.VisitRows(maxPassengerRowCount, func(row spreadsheet.Row) {
		parsed := parsePassengerRow(record{row: row, columns: columns})
		// A cell beyond the header means that an unquoted delimiter shifted the row's values.
		if len(row.Cells) > len(table.Header.Cells) {
			parsed.addProblem(ProblemAmbiguous, ColumnName, strings.Join(row.Cells, " | "))
		}
		file.rows = append(file.rows, parsed)
	})
	return file, err
}

func parsePassengerRow(cells record) passengerRow {
	row := passengerRow{number: cells.row.Number}
	row.name = row.limitLength(ColumnName, getFullName(cells), maxNameLength)
	row.reference = row.limitLength(ColumnReference, cells.getIdentifier(fieldReference), maxNameLength)
	row.address = row.limitLength(ColumnAddress, cells.getAddress(), maxAddressLength)
	row.notes = row.limitLength(ColumnNotes, cells.getText(fieldNotes), maxNotesLength)
	row.assistance = parseOptionalCell(&row, ColumnAssistance, cells.getLine(fieldAssistance), parseAssistance)
	row.days = parseOptionalCell(&row, ColumnDays, cells.getLine(fieldDays), parseWeekdays)

	if row.name == "" {
		row.addProblem(ProblemMissing, ColumnName, "")
	} else if !strings.ContainsFunc(row.name, unicode.IsLetter) || totalPattern.MatchString(domain.FoldText(row.name)) {
		row.addProblem(ProblemInvalid, ColumnName, row.name)
	}
	if exponentPattern.MatchString(row.reference) {
		row.addProblem(ProblemInvalid, ColumnReference, row.reference)
	}
	row.parseCoordinateCells(cells.getNumberText(fieldLatitude), cells.getNumberText(fieldLongitude))
	row.parseContactCells(cells)
	return row
}

// getFullName adds the last names unless the name column holds them, since "Name" and "Nombre" mean both things.
func getFullName(cells record) string {
	name := cmp.Or(cells.getLine(fieldName), cells.getLine(fieldFirstName))
	lastName := joinNonEmpty(" ", cells.getLine(fieldLastName), cells.getLine(fieldSecondLastName))
	if !strings.HasSuffix(name, " "+lastName) && !strings.HasPrefix(name, lastName+",") {
		name = joinNonEmpty(" ", name, lastName)
	}
	return norm.NFC.String(name)
}

func (r *passengerRow) parseCoordinateCells(latitudeText, longitudeText string) {
	text := joinNonEmpty(", ", latitudeText, longitudeText)
	switch point, isValid := parseCoordinates(latitudeText, longitudeText); {
	case isValid:
		r.coordinates = &point
	case latitudeText != "" && longitudeText != "":
		r.addProblem(ProblemInvalid, ColumnCoordinates, text)
	case text != "":
		r.addProblem(ProblemMissing, ColumnCoordinates, text)
	}
}

func (r *passengerRow) parseContactCells(cells record) {
	r.contact.Name = r.limitLength(ColumnContactName, norm.NFC.String(cells.getLine(fieldContactName)), maxNameLength)
	// People type an apostrophe to keep a leading zero or plus sign.
	phone := r.limitLength(ColumnContactPhone, strings.TrimPrefix(cells.getIdentifier(fieldContactPhone), "'"), maxPhoneLength)
	r.contact.Phone = parseOptionalCell(r, ColumnContactPhone, phone, func(text string) (string, bool) {
		return text, getDigits(text) != "" && !exponentPattern.MatchString(text)
	})
	email := r.limitLength(ColumnContactEmail, cells.getLine(fieldContactEmail), maxEmailLength)
	r.contact.Email = parseOptionalCell(r, ColumnContactEmail, email, func(text string) (string, bool) {
		normalized, err := domain.NormalizeEmail(text)
		return normalized, err == nil
	})
}

// parseOptionalCell returns the zero value for an empty cell, and adds a problem for one that parse refuses.
func parseOptionalCell[T any](row *passengerRow, column Column, text string, parse func(string) (T, bool)) (value T) {
	if text == "" {
		return value
	}
	value, isValid := parse(text)
	if !isValid {
		row.addProblem(ProblemInvalid, column, text)
	}
	return value
}

func (r *passengerRow) limitLength(column Column, text string, maxLength int) string {
	if utf8.RuneCountInString(text) > maxLength {
		r.addProblem(ProblemTooLong, column, text)
	}
	return truncateText(text, maxLength)
}

func (r *passengerRow) addProblem(code ProblemCode, column Column, value string) {
	r.problems = append(r.problems, Problem{Code: code, Column: column, Value: truncateText(value, maxProblemValueLength)})
}
