package export

import (
	"bytes"
	"encoding/csv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/domain"
)

func TestTextNeverStartsFormula(t *testing.T) {
	for input, expected := range map[string]string{
		"=1+1":        "'=1+1",
		"+1 555 0100": "'+1 555 0100",
		"-2":          "'-2",
		"@SUM(A1)":    "'@SUM(A1)",
		"\t=1+1":      "'\t=1+1",
		"late;=1+1":   "late;'=1+1",
		"Drop-off":    "Drop-off",
	} {
		var content bytes.Buffer
		sheet, err := startSheet(&content, domain.Principal{Language: "en"}, []string{"notes"})
		require.NoError(t, err)
		require.NoError(t, sheet.writeRow(row{"notes": input}))
		require.NoError(t, sheet.finish())

		records, err := csv.NewReader(&content).ReadAll()

		require.NoError(t, err)
		assert.Equal(t, expected, records[1][0])
	}
}
