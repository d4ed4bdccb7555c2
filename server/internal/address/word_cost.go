package address

import (
	"slices"
	"strings"
	"unicode/utf8"
)

const (
	exactCost  = 0
	prefixCost = 1
	typoCost   = 3
	// mismatchCost exceeds the sum of the costs of any query that matches.
	mismatchCost = 1 << 20

	// lettersPerTypo allows one typing error from four letters and two from eight.
	lettersPerTypo = 4
	maxTypoCount   = 2
)

var expansionsByAbbreviation = map[string][]string{
	"st": {"street", "saint"}, "ave": {"avenue"}, "av": {"avenue", "avenida"}, "rd": {"road"}, "dr": {"drive"},
	"blvd": {"boulevard"}, "ln": {"lane"}, "ct": {"court"}, "pl": {"place", "plaza"}, "sq": {"square"},
	"ter": {"terrace"}, "cir": {"circle"}, "pkwy": {"parkway"}, "hwy": {"highway"}, "pk": {"park"}, "mt": {"mount"},
	"n": {"north"}, "s": {"south"}, "e": {"east"}, "w": {"west"},
	"c": {"calle"}, "cl": {"calle"}, "avda": {"avenida"}, "pza": {"plaza"}, "ctra": {"carretera"},
}

// getWordCost returns how far the stored word is from what the user typed, or mismatchCost.
func getWordCost(typed, stored string) int {
	if slices.Contains(expansionsByAbbreviation[typed], stored) {
		return exactCost
	}
	cost := getSpellingCost(typed, stored)
	for _, expansion := range expansionsByAbbreviation[stored] {
		// Without this condition, "main" would be a misspelling of the "saint" in every "St".
		if typed[0] == expansion[0] {
			cost = min(cost, getSpellingCost(typed, expansion))
		}
	}
	return cost
}

func getSpellingCost(typed, stored string) int {
	if typed == stored {
		return exactCost
	}
	if strings.HasPrefix(stored, typed) {
		return prefixCost
	}
	allowedTypoCount := min(utf8.RuneCountInString(typed)/lettersPerTypo, maxTypoCount)
	// A number with one digit changed is another street or postcode, not a typing error.
	if allowedTypoCount == 0 || strings.ContainsAny(typed, "0123456789") {
		return mismatchCost
	}
	// Each absent letter costs one error, which rules out most words without the distance matrix.
	if countAbsentLetters(typed, stored) > allowedTypoCount {
		return mismatchCost
	}
	if typoCount := getPrefixDistance([]rune(typed), []rune(stored), allowedTypoCount); typoCount <= allowedTypoCount {
		return typoCount * typoCost
	}
	return mismatchCost
}

func countAbsentLetters(typed, stored string) (letterCount int) {
	for _, letter := range typed {
		if !strings.ContainsRune(stored, letter) {
			letterCount++
		}
	}
	return letterCount
}

// getPrefixDistance returns the fewest insertions, deletions, substitutions and adjacent
// transpositions that turn typed into a prefix of stored. It stops once that exceeds limit.
func getPrefixDistance(typed, stored []rune, limit int) int {
	width := len(stored) + 1
	cells := make([]int, 3*width)
	beforePrevious, previous, current := cells[:width], cells[width:2*width], cells[2*width:]
	for column := range previous {
		previous[column] = column
	}
	for row := 1; row <= len(typed) && slices.Min(previous) <= limit; row++ {
		current[0] = row
		for column := 1; column < width; column++ {
			substitution := previous[column-1]
			if typed[row-1] != stored[column-1] {
				substitution++
			}
			current[column] = min(substitution, previous[column]+1, current[column-1]+1)
			if row > 1 && column > 1 && typed[row-1] == stored[column-2] && typed[row-2] == stored[column-1] {
				current[column] = min(current[column], beforePrevious[column-2]+1)
			}
		}
		beforePrevious, previous, current = previous, current, beforePrevious
	}
	return slices.Min(previous)
}
