package importer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"daylift/server/internal/domain"
)

func TestDaysAreParsed(t *testing.T) {
	for text, expected := range map[string]domain.List[domain.Weekday]{
		"Mon, Wed":             {"mon", "wed"},
		"Fridays and Mondays":  {"mon", "fri"},
		"Tue-Thu":              {"tue", "wed", "thu"},
		"Mon-Wed-Fri":          {"mon", "wed", "fri"},
		"Mon–Tue, Thu–Sat":     {"mon", "tue", "thu", "fri", "sat"},
		"Sat to Mon":           {"mon", "sat", "sun"},
		"M/W/F":                {"mon", "wed", "fri"},
		"de lunes a miércoles": {"mon", "tue", "wed"},
		"L, X y V":             {"mon", "wed", "fri"},
		"n/a":                  domain.WeekdaysFromMonday,
	} {
		assert.Equal(t, expected, importPassengers(t, "\uFEFFName;Days\nAlma;"+text)[0].AttendanceDays, text)
	}
}

func TestAssistanceIsParsed(t *testing.T) {
	for text, expected := range map[string]domain.List[domain.Assistance]{
		"Escort + wheel chair":      {"wheelchair", "escort"},
		"silla de ruedas y andador": {"wheelchair", "walker"},
		"None":                      {},
	} {
		assert.Equal(t, expected, importPassengers(t, "Name;Assistance\nAlma;"+text)[0].Assistance, text)
	}
}

func TestWholeNumberWithDecimalPointIsIdentifier(t *testing.T) {
	assert.Equal(t, "1208", importPassengers(t, "Name;Reference\nAlma;1208.0")[0].Reference)
}

func TestControlCharactersAreDropped(t *testing.T) {
	assert.Equal(t, "Alma Ruiz", importPassengers(t, "Name\nAlma\a Ruiz")[0].Name)
}

func TestFaultyCellIsReported(t *testing.T) {
	for row, expected := range map[string]string{
		";;;;Mon":                "missing name",
		"Total: 60":              "invalid name",
		strings.Repeat("a", 201): "tooLong name",
		"Alma;;;;;;;extra":       "ambiguous name",
		"Alma;42.3":              "missing coordinates",
		"Alma;91;10":             "invalid coordinates",
		"Alma;0;0":               "invalid coordinates",
		"Alma;NaN;10":            "invalid coordinates",
		"Alma;-42 S;10":          "invalid coordinates",
		"Alma;;;no wheelchair":   "invalid assistance",
		"Alma;;;;L M V":          "invalid days",
		"Alma;;;;Mon-":           "invalid days",
		"Alma;;;;not Monday":     "invalid days",
		"Alma;;;;;4.47E+11":      "invalid contactPhone",
		"Alma;;;;;;eva at home":  "invalid contactEmail",
	} {
		assert.Equal(t, []string{expected}, describeRows(planImport(t, "Name;Lat;Lng;Assistance;Days;Phone;Email\n"+row)), row)
	}
}
