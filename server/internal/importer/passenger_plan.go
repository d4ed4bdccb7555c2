package importer

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"daylift/server/internal/address"
	"daylift/server/internal/domain"
)

// PlanImport decides what each row does, given the organisation's active passengers.
func (f PassengerFile) PlanImport(orgID uuid.UUID, passengers []domain.Passenger) (Report, error) {
	report := Report{IgnoredHeadings: f.ignoredHeadings}
	for _, match := range matchRows(f.rows, passengers) {
		result, err := planRow(orgID, match)
		if err != nil {
			return Report{}, err
		}
		report.Rows = append(report.Rows, result)
	}
	return report, nil
}

func planRow(orgID uuid.UUID, match *rowMatch) (RowResult, error) {
	passenger := domain.NewPassenger(orgID, uuid.New())
	if match.stored != nil {
		passenger = match.stored.Passenger
	}
	match.mergeValues(&passenger)
	match.mergeHome(&passenger)
	changedContactColumns := match.mergeContact(&passenger)

	result := RowResult{RowNumber: match.number, Name: match.name, Outcome: OutcomeInvalid, Problems: match.problems}
	if len(match.problems) > 0 {
		return result, nil
	}
	if err := passenger.Normalize(); err != nil {
		return result, err
	}
	result.Passenger, result.Outcome = passenger, OutcomeCreated
	if match.stored != nil {
		result.ChangedColumns = append(listChangedColumns(match.stored.Passenger, passenger), changedContactColumns...)
		result.Outcome = OutcomeUpdated
		if len(result.ChangedColumns) == 0 {
			result.Outcome = OutcomeUnchanged
		}
	}
	return result, nil
}

// mergeValues copies the row's non-empty cells, so that an empty cell erases nothing.
func (r *passengerRow) mergeValues(passenger *domain.Passenger) {
	passenger.Name = r.name
	passenger.Reference = cmp.Or(r.reference, passenger.Reference)
	passenger.Notes = cmp.Or(r.notes, passenger.Notes)
	if r.assistance != nil {
		passenger.Assistance = r.assistance
	}
	if r.days != nil {
		passenger.AttendanceDays = r.days
	}
}

// mergeHome refuses a new address without coordinates for a passenger who has some:
// keeping them would send the driver to the former home, and an empty cell must not erase them.
func (r *passengerRow) mergeHome(passenger *domain.Passenger) {
	isLocated := passenger.HomeCoordinates != nil && passenger.HomeAddress != ""
	if r.coordinates != nil || !isLocated {
		passenger.HomeAddress = cmp.Or(r.address, passenger.HomeAddress)
		passenger.HomeCoordinates = cmp.Or(r.coordinates, passenger.HomeCoordinates)
	} else if r.address != "" && !isSameHome(address.ParseKey(r.address), address.ParseKey(passenger.HomeAddress)) {
		r.addProblem(ProblemMissing, ColumnCoordinates, "")
	}
}

// mergeContact updates the passenger's matching contact or adds one, and returns the columns that changed.
func (r *passengerRow) mergeContact(passenger *domain.Passenger) []Column {
	if r.contact == (domain.Contact{}) {
		return nil
	}
	passenger.Contacts = slices.Clone(passenger.Contacts)
	index := slices.IndexFunc(passenger.Contacts, r.describesContact)
	if index < 0 {
		index = len(passenger.Contacts)
		passenger.Contacts = append(passenger.Contacts, domain.Contact{})
	}
	if len(passenger.Contacts) > maxContactCount {
		r.addProblem(ProblemTooLong, ColumnContactName, r.contact.Name)
	}
	contact, previous := &passenger.Contacts[index], passenger.Contacts[index]
	contact.Phone = cmp.Or(r.contact.Phone, previous.Phone)
	contact.Email = cmp.Or(r.contact.Email, previous.Email)
	// A contact needs a name; without one, it is listed under its phone number or address.
	contact.Name = cmp.Or(r.contact.Name, previous.Name, contact.Phone, truncateText(contact.Email, maxNameLength))
	return selectChanged(
		columnChange{ColumnContactName, contact.Name != previous.Name},
		columnChange{ColumnContactPhone, contact.Phone != previous.Phone},
		columnChange{ColumnContactEmail, contact.Email != previous.Email})
}

// describesContact compares names where both have one, since relatives often share a phone.
func (r *passengerRow) describesContact(stored domain.Contact) bool {
	if r.contact.Name != "" && domain.FoldText(r.contact.Name) == domain.FoldText(stored.Name) {
		return true
	}
	if isStoredNamed := stored.Name != stored.Phone && stored.Name != stored.Email; isStoredNamed && r.contact.Name != "" {
		return false
	}
	return (r.contact.Email != "" && r.contact.Email == stored.Email) ||
		(r.contact.Phone != "" && getDigits(r.contact.Phone) == getDigits(stored.Phone))
}

func listChangedColumns(before, after domain.Passenger) []Column {
	isMoved := after.HomeCoordinates != nil && (before.HomeCoordinates == nil || *before.HomeCoordinates != *after.HomeCoordinates)
	return selectChanged(
		columnChange{ColumnName, before.Name != after.Name},
		columnChange{ColumnReference, before.Reference != after.Reference},
		columnChange{ColumnAddress, before.HomeAddress != after.HomeAddress},
		columnChange{ColumnCoordinates, isMoved},
		columnChange{ColumnAssistance, !slices.Equal(before.Assistance, after.Assistance)},
		columnChange{ColumnNotes, before.Notes != after.Notes},
		columnChange{ColumnDays, !slices.Equal(before.AttendanceDays, after.AttendanceDays)})
}

type columnChange struct {
	column    Column
	isChanged bool
}

func selectChanged(changes ...columnChange) (columns []Column) {
	for _, change := range changes {
		if change.isChanged {
			columns = append(columns, change.column)
		}
	}
	return columns
}

func getDigits(text string) string {
	return strings.Join(strings.FieldsFunc(text, func(character rune) bool { return !unicode.IsDigit(character) }), "")
}
