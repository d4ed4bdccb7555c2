package httpapi_test

import (
	"math"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

// buildIncompressibleText returns runeCount four-byte letters, which can exceed the size of an index entry.
func buildIncompressibleText(runeCount int) string {
	letters := make([]rune, runeCount)
	for index := range letters {
		letters[index] = rune(0x20000 + index*7919%40000)
	}
	return string(letters)
}

// listBadValues returns the invalid and the extreme replacements for a sample's value.
func listBadValues(value any) []any {
	switch typed := value.(type) {
	case uuid.UUID:
		return []any{uuid.Nil, uuid.New(), "1", "\x00", nil}
	case sampleDate:
		return []any{"0000-01-01", "0001-01-01", "1900-01-01", "2027-02-30", "2999-12-31", "9999-12-31", "", nil}
	case sampleInstant:
		return []any{"0000-01-01T00:00:00+23:59", "1900-01-01T00:00:00+23:59", "2027-02-30T00:00:00Z", "2999-12-31T23:59:59-23:59", "9999-12-31T23:59:59-23:59", nil}
	case string:
		return []any{"", " ", "a\x00", "Jos\xe9", `'"\%_?@name{{`, buildIncompressibleText(200), buildIncompressibleText(500), strings.Repeat("a", 100_000), nil}
	case int, float64:
		return []any{0, -1, math.MaxInt64, math.MaxFloat64, math.SmallestNonzeroFloat64, nil}
	case []any:
		return []any{[]any{}, slices.Concat(typed, typed), nil}
	default:
		return []any{apitest.JSON{}, nil}
	}
}

func TestNoFieldValueGivesServerError(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, func(t *testing.T, operation string, owner *tenant) {
		for fieldIndex, field := range owner.buildSamples()[operation].listFields() {
			for _, value := range listBadValues(field.value) {
				sample := owner.prepareSample(operation)
				sample.listFields()[fieldIndex].setValue(value)

				response := sample.sendAsOwner(operation, owner)

				assert.Less(t, response.Status, http.StatusInternalServerError, "%s: %s = %.40q", operation, field.name, value)
			}
		}
		if strings.HasPrefix(operation, http.MethodGet) {
			return
		}
		// An accepted extreme value must not break the reads and jobs that meet it later.
		for _, path := range []string{"/board", "/trips", "/passengers", owner.BuildPath("/export"), owner.BuildPath("/manifest")} {
			owner.Coordinator.Get(path).RequireSuccess()
		}
		assert.Less(t, owner.family.Get("/family/status").Status, http.StatusInternalServerError)
		assert.NoError(t, owner.Server.Service.CreateProgressNotices(t.Context()))
	})
}

func TestNULIsRefusedInBodyQueryAndForm(t *testing.T) {
	t.Parallel()
	f := createFaceFixture(t, stubFaceAnalyser{})

	f.Coordinator.Post("/passengers", apitest.JSON{"name": "Ana\\\x00"}).RequireError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
	f.Coordinator.Get("/addresses?query=Oak%00").RequireError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
	f.enrolFace(f.Ana, referenceFace, "Rosa\x00").RequireError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
}

func TestTextThatSpellsTheNULEscapeIsStored(t *testing.T) {
	t.Parallel()

	actual := apitest.StartServer(t).CreateOrganisation().CreatePassenger("Ana", apitest.JSON{"notes": `C:\u0000`})

	assert.Equal(t, `C:\u0000`, actual.Notes)
}
