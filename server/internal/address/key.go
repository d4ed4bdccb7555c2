// Package address compares street addresses as people type them. It performs no I/O.
package address

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"daylift/server/internal/domain"
)

var (
	houseNumberPattern = regexp.MustCompile(`^[0-9]+[a-z]?$`)
	postcodePattern    = regexp.MustCompile(`^[0-9]{5}$`)
)

// Key identifies an address whatever its case, accents and punctuation.
type Key struct {
	// Street is every word but the house number, so it includes the town and postcode.
	Street      string `json:"street"`
	HouseNumber string `json:"house_number"`
}

// ParseKey takes the first number of text as the house number, so that "12 Main St"
// and "Calle Mayor 12" both work. Five digits after the first word are a postcode.
func ParseKey(text string) Key {
	words := strings.Fields(domain.FoldText(text))
	for index, word := range words {
		if houseNumberPattern.MatchString(word) && (index == 0 || !postcodePattern.MatchString(word)) {
			return Key{HouseNumber: word, Street: strings.Join(slices.Delete(words, index, index+1), " ")}
		}
	}
	return Key{Street: strings.Join(words, " ")}
}

// IsShortFormOf reports whether k names the house of other with fewer or abbreviated words.
func (k Key) IsShortFormOf(other Key) bool {
	if k.HouseNumber != other.HouseNumber || k.Street == "" {
		return false
	}
	otherWords := strings.Fields(other.Street)
	for word := range strings.FieldsSeq(k.Street) {
		if !slices.ContainsFunc(otherWords, func(otherWord string) bool { return getWordCost(word, otherWord) == exactCost }) {
			return false
		}
	}
	return true
}

// HasStreetName is false for text such as typed coordinates, which no search should offer.
func (k Key) HasStreetName() bool {
	return strings.ContainsFunc(k.Street, unicode.IsLetter)
}
