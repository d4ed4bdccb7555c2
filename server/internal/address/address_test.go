package address_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"daylift/server/internal/address"
	"daylift/server/internal/propertytest"
)

func TestParseKeyFindsHouseNumber(t *testing.T) {
	for text, expected := range map[string]address.Key{
		"12B O'Neil St., Linden": {HouseNumber: "12b", Street: "oneil st linden"},
		"Calle Peñón, 3":         {HouseNumber: "3", Street: "calle penon"},
		"5th Ave, 02101":         {Street: "5th ave 02101"},
		"12345 Long Rd":          {HouseNumber: "12345", Street: "long rd"},
	} {
		assert.Equal(t, expected, address.ParseKey(text), text)
	}
}

func TestTypedCoordinatesHaveNoStreetName(t *testing.T) {
	assert.False(t, address.ParseKey("40.7128, -74.0060").HasStreetName())
}

func TestShortFormNeedsSameNumberAndWords(t *testing.T) {
	full := address.ParseKey("12 Main Street, Linden, MA")

	for text, expected := range map[string]bool{"12 main st": true, "14 Main Street": false, "12 Maine Street": false, "12 Main Ave": false, "12": false} {
		assert.Equal(t, expected, address.ParseKey(text).IsShortFormOf(full), text)
	}
}

func TestRankStreetsOrdersExactThenPrefixThenTypo(t *testing.T) {
	actual := address.RankStreets("main", []string{"elm st", "maid st", "maine st", "main st"}, 10)

	assert.Equal(t, []address.StreetMatch{{Street: "main st"}, {Street: "maine st", Cost: 1}, {Street: "maid st", Cost: 3}}, actual)
}

func TestRankStreetsAllowsNoTypoInNumber(t *testing.T) {
	assert.Empty(t, address.RankStreets("02102", []string{"main st 02101"}, 10))
}

func TestRankStreetsFindsWordAfterAnySingleEdit(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		word := rapid.StringMatching(`[a-z]{5,12}`).Draw(t, "word")
		index := rapid.IntRange(0, len(word)-2).Draw(t, "index")
		before, first, second, after := word[:index], word[index:index+1], word[index+1:index+2], word[index+2:]

		for _, edited := range []string{second + first, second, "x" + second, "x" + first + second} {
			assert.Len(t, address.RankStreets(before+edited+after, []string{word + " st"}, 10), 1)
		}
	})
}

func TestRankStreetsKeepsTheBestWithinTheLimit(t *testing.T) {
	actual := address.RankStreets("main", []string{"maid st", "maine st", "main st", "mainly st", "main rd"}, 3)

	assert.Equal(t, []address.StreetMatch{{Street: "main rd"}, {Street: "main st"}, {Street: "maine st", Cost: 1}}, actual)
}
