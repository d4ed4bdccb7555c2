package pdf

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"daylift/server/internal/domain"
	"daylift/server/internal/propertytest"
)

func TestWrappedTextKeepsEveryCharacterWithinWidth(t *testing.T) {
	d, err := startDocument("en", "")
	require.NoError(t, err)
	propertytest.Check(t, func(t *rapid.T) {
		text := rapid.StringOfN(rapid.RuneFrom([]rune("Wiñ-王😀 \n")), 0, 80, -1).Draw(t, "text")

		lines := d.wrapText(text, headingStyle, 60)

		require.NoError(t, d.err)
		require.Equal(t, strings.Join(strings.Fields(text), ""), strings.ReplaceAll(strings.Join(lines, ""), " ", ""))
		for _, line := range lines {
			require.LessOrEqual(t, d.measureText(line, headingStyle), 60.1)
		}
	})
}

func TestCardNameOfAnyCharactersRenders(t *testing.T) {
	d, err := startDocument("en", "")
	require.NoError(t, err)
	d.pdf.AddPage()

	propertytest.Check(t, func(t *rapid.T) {
		d.drawCardName(domain.Passenger{Name: rapid.StringN(1, 200, -1).Draw(t, "name")}, box{0, 0, 120, 36})
	})

	_, err = d.finish()
	require.NoError(t, err)
}
