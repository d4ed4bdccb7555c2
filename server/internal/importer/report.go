package importer

import (
	"slices"

	"daylift/server/internal/domain"
)

// maxProblemValueLength keeps a report small when a cell is huge.
const maxProblemValueLength = 100

// Column is a part of a passenger that an import can set. Several columns of a file may form one.
type Column string

// Values of Column.
const (
	ColumnName         Column = "name"
	ColumnReference    Column = "reference"
	ColumnAddress      Column = "address"
	ColumnCoordinates  Column = "coordinates"
	ColumnAssistance   Column = "assistance"
	ColumnNotes        Column = "notes"
	ColumnDays         Column = "days"
	ColumnContactName  Column = "contactName"
	ColumnContactPhone Column = "contactPhone"
	ColumnContactEmail Column = "contactEmail"
)

// ProblemCode is why a cell cannot be imported.
type ProblemCode string

// Values of ProblemCode.
const (
	ProblemMissing   ProblemCode = "missing"
	ProblemInvalid   ProblemCode = "invalid"
	ProblemTooLong   ProblemCode = "tooLong"
	ProblemDuplicate ProblemCode = "duplicate"
	ProblemAmbiguous ProblemCode = "ambiguous"
)

// Outcome is what an import does with a row.
type Outcome string

// Values of Outcome.
const (
	OutcomeCreated   Outcome = "created"
	OutcomeUpdated   Outcome = "updated"
	OutcomeUnchanged Outcome = "unchanged"
	OutcomeInvalid   Outcome = "invalid"
)

// Problem is a fault of one row.
type Problem struct {
	Code   ProblemCode
	Column Column
	Value  string
}

// RowResult is the plan for one row of a file.
type RowResult struct {
	RowNumber      int
	Name           string
	Outcome        Outcome
	ChangedColumns []Column
	Problems       []Problem
	// Passenger is the record to store when Outcome is OutcomeCreated or OutcomeUpdated.
	Passenger domain.Passenger
}

// Report is the plan for a whole file.
type Report struct {
	IgnoredHeadings []string
	Rows            []RowResult
}

// CountRows returns the number of rows with outcome.
func (r Report) CountRows(outcome Outcome) (rowCount int) {
	for _, row := range r.Rows {
		if row.Outcome == outcome {
			rowCount++
		}
	}
	return rowCount
}

// ListPassengersToStore returns the created and updated passengers.
func (r Report) ListPassengersToStore() (passengers []domain.Passenger) {
	for _, row := range r.Rows {
		if row.Outcome == OutcomeCreated || row.Outcome == OutcomeUpdated {
			passengers = append(passengers, row.Passenger)
		}
	}
	return passengers
}

// ChangesColumn reports whether column changes for any stored passenger.
func (r Report) ChangesColumn(column Column) bool {
	return slices.ContainsFunc(r.Rows, func(row RowResult) bool { return slices.Contains(row.ChangedColumns, column) })
}

func truncateText(text string, maxLength int) string {
	for byteIndex := range text {
		if maxLength == 0 {
			return text[:byteIndex]
		}
		maxLength--
	}
	return text
}
