package importer_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"daylift/server/internal/domain"
	"daylift/server/internal/importer"
	"daylift/server/internal/propertytest"
)

// describeRows returns the first problem of each row, or else its outcome.
func describeRows(report importer.Report) (descriptions []string) {
	for _, row := range report.Rows {
		description := string(row.Outcome)
		if len(row.Problems) > 0 {
			description = fmt.Sprint(row.Problems[0].Code, " ", row.Problems[0].Column)
		}
		descriptions = append(descriptions, description)
	}
	return descriptions
}

func planSecondImport(t *testing.T, first, second string) importer.Report {
	return planImport(t, second, planImport(t, first).ListPassengersToStore()...)
}

func TestRowsAreMatchedWithStoredPassengers(t *testing.T) {
	const header = "Name;Reference;Address;Lat;Lng;Days\n"
	for name, test := range map[string]struct {
		stored, rows string
		expected     []string
	}{
		"reference allows a corrected name":    {"Alma Ruis;1", "Alma Ruiz;1", []string{"updated"}},
		"reference of another person":          {"Alma Ruiz;1", "Ben Cole;1", []string{"ambiguous reference"}},
		"name ignores case, accents and order": {"José Núñez", "NUNEZ, Jose", []string{"updated"}},
		"namesake with another reference":      {"Alma Ruiz;1", "Alma Ruiz;2", []string{"created"}},
		"reference lost its zeros":             {"Alma Ruiz;007;1 Elm St", "Alma Ruiz;7;1 Elm St", []string{"ambiguous reference"}},
		"namesakes differ by home":             {"Alma;;1 Elm St", "Alma;;2 Oak St\nAlma;;1 Elm St", []string{"created", "unchanged"}},
		"faulty row keeps its passenger":       {"Alma;;1 Elm St", "Alma;;1 Elm St;;;x?y!z\nAlma;;2 Oak St", []string{"invalid days", "created"}},
		"two stored namesakes fit":             {"Alma;;1 Elm St\nAlma;;2 Oak St", "Alma", []string{"ambiguous name"}},
		"repeated name":                        {"Ben", "Alma\nalma", []string{"created", "duplicate name"}},
		"repeated reference":                   {"Ben", "Alma;1\nEva;1", []string{"created", "duplicate reference"}},
		"new home with coordinates":            {"Alma;;1 Elm St;1;1", "Alma;;2 Oak St;2;2", []string{"updated"}},
		"new home without coordinates":         {"Alma;;1 Elm St;1;1", "Alma;;2 Oak St", []string{"missing coordinates"}},
		"short form of a located home":         {"Alma;;1 Elm Street, Linden;1;1", "Alma;;1 Elm St", []string{"unchanged"}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, describeRows(planSecondImport(t, header+test.stored, header+test.rows)))
		})
	}
}

func TestContactIsMergedWithStoredContacts(t *testing.T) {
	const header = "Name,Contact,Phone\n"
	for name, test := range map[string]struct {
		stored, row string
		expected    domain.List[domain.Contact]
	}{
		"same name":    {"Alma,Eva,1", "Alma,Eva,2", []domain.Contact{{Name: "Eva", Phone: "2"}}},
		"shared phone": {"Alma,Eva,1", "Alma,Luis,1", []domain.Contact{{Name: "Eva", Phone: "1"}, {Name: "Luis", Phone: "1"}}},
		"name added":   {"Alma,,1", "Alma,Eva,1", []domain.Contact{{Name: "Eva", Phone: "1"}}},
		"name omitted": {"Alma,Eva,1", "Alma,,1", []domain.Contact{{Name: "Eva", Phone: "1"}}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, planSecondImport(t, header+test.stored, header+test.row).Rows[0].Passenger.Contacts)
		})
	}
}

func TestSecondImportOfAnyFileChangesNothing(t *testing.T) {
	rowGenerator := rapid.StringMatching(`(Alma|Ben|Alma Ruiz);(|1|2|3);(|1 Elm St|1 Elm Street Linden|2 Oak St);(|Mon|bad);(|Eva);(|555)`)
	propertytest.Check(t, func(property *rapid.T) {
		content := "Name;Ref;Address;Days;Contact;Phone\n" + strings.Join(rapid.SliceOfN(rowGenerator, 1, 8).Draw(property, "rows"), "\n")

		assert.Empty(property, planSecondImport(t, content, content).ListPassengersToStore())
	})
}
