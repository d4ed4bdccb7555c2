package importer

import (
	"slices"
	"strings"

	"daylift/server/internal/address"
	"daylift/server/internal/domain"
)

// identity is what tells two passengers apart, in comparable form.
type identity struct {
	// name has its words sorted, so that "Ruiz, Alma" is "Alma Ruiz".
	name      string
	reference string
	home      address.Key
}

func newIdentity(name, reference, homeAddress string) identity {
	words := slices.Sorted(strings.FieldsSeq(domain.FoldText(name)))
	return identity{name: strings.Join(words, " "), reference: reference, home: address.ParseKey(homeAddress)}
}

func (i identity) hasOtherReference(other identity) bool {
	return i.reference != "" && other.reference != "" && i.reference != other.reference
}

func (i identity) hasSameHome(other identity) bool {
	return isSameHome(i.home, other.home)
}

// hasOtherHome is false when either home is unknown.
func (i identity) hasOtherHome(other identity) bool {
	return i.home != address.Key{} && other.home != address.Key{} && !i.hasSameHome(other)
}

func (i identity) sharesNameWord(other identity) bool {
	otherWords := strings.Fields(other.name)
	return slices.ContainsFunc(strings.Fields(i.name), func(word string) bool { return slices.Contains(otherWords, word) })
}

func isSameHome(left, right address.Key) bool {
	return (left == right && left != address.Key{}) || left.IsShortFormOf(right) || right.IsShortFormOf(left)
}

// rowMatch is a row with the stored passenger that it describes, if any.
type rowMatch struct {
	passengerRow
	identity identity
	stored   *storedPassenger
}

type storedPassenger struct {
	domain.Passenger
	identity  identity
	isMatched bool
}

// matchRows pairs rows with stored passengers: by reference, then by name and home, then by a unique name.
// It never guesses between namesakes. Faulty rows take part, so that a namesake does not take their passenger.
func matchRows(rows []passengerRow, passengers []domain.Passenger) []*rowMatch {
	storedByReference, storedByName := map[string]*storedPassenger{}, map[string][]*storedPassenger{}
	for _, passenger := range passengers {
		stored := &storedPassenger{Passenger: passenger, identity: newIdentity(passenger.Name, passenger.Reference, passenger.HomeAddress)}
		storedByReference[passenger.Reference] = stored
		storedByName[stored.identity.name] = append(storedByName[stored.identity.name], stored)
	}

	matches := make([]*rowMatch, len(rows))
	seenReferences, distinctRowsByName := map[string]bool{}, map[string][]*rowMatch{}
	for index, row := range rows {
		row.problems = slices.Clone(row.problems)
		match := &rowMatch{passengerRow: row, identity: newIdentity(row.name, row.reference, row.address)}
		matches[index] = match
		name := match.identity.name
		switch {
		case name == "":
		case row.reference != "" && seenReferences[row.reference]:
			match.addProblem(ProblemDuplicate, ColumnReference, row.reference)
		case slices.ContainsFunc(distinctRowsByName[name], match.isIndistinguishableFrom):
			match.addProblem(ProblemDuplicate, ColumnName, row.name)
		default:
			seenReferences[row.reference] = true
			distinctRowsByName[name] = append(distinctRowsByName[name], match)
			if stored := storedByReference[row.reference]; row.reference != "" && stored != nil {
				match.matchByReference(stored)
			}
		}
	}
	for name, namesakeRows := range distinctRowsByName {
		matchNamesakes(namesakeRows, storedByName[name])
	}
	return matches
}

func (m *rowMatch) isIndistinguishableFrom(other *rowMatch) bool {
	return !m.identity.hasOtherReference(other.identity) && !m.identity.hasOtherHome(other.identity)
}

// matchByReference refuses a wholly different name: a renumbered list would give one person's card and photo to another.
func (m *rowMatch) matchByReference(stored *storedPassenger) {
	if m.identity.sharesNameWord(stored.identity) {
		m.stored, stored.isMatched = stored, true
	} else {
		m.addProblem(ProblemAmbiguous, ColumnReference, m.reference)
	}
}

// matchNamesakes pairs the rows and the stored passengers that share one name.
func matchNamesakes(rows []*rowMatch, namesakes []*storedPassenger) {
	var unmatchedRows []*rowMatch
	for _, row := range rows {
		if row.stored != nil {
			continue
		}
		candidates := filterUnmatched(namesakes, row.identity.hasSameHome)
		switch {
		case len(candidates) == 0:
			unmatchedRows = append(unmatchedRows, row)
		case len(candidates) > 1:
			row.addProblem(ProblemAmbiguous, ColumnName, row.name)
		case row.identity.hasOtherReference(candidates[0].identity):
			// Probably one person, whose reference lost its leading zeros in a spreadsheet.
			row.addProblem(ProblemAmbiguous, ColumnReference, row.reference)
		default:
			row.stored, candidates[0].isMatched = candidates[0], true
		}
	}
	for _, row := range unmatchedRows {
		candidates := filterUnmatched(namesakes, func(other identity) bool { return !row.identity.hasOtherReference(other) })
		if len(candidates) == 1 && len(unmatchedRows) == 1 {
			row.stored = candidates[0]
		} else if len(candidates) > 0 {
			row.addProblem(ProblemAmbiguous, ColumnName, row.name)
		}
	}
}

func filterUnmatched(passengers []*storedPassenger, isCandidate func(identity) bool) (candidates []*storedPassenger) {
	for _, passenger := range passengers {
		if !passenger.isMatched && isCandidate(passenger.identity) {
			candidates = append(candidates, passenger)
		}
	}
	return candidates
}
