package address

import (
	"cmp"
	"slices"
	"strings"
)

// maxQueryWords bounds the work of one search. Later words are ignored.
const maxQueryWords = 10

// StreetMatch is a street that fits a query. A lower Cost is a better fit.
type StreetMatch struct {
	Street string `json:"street"`
	Cost   int    `json:"cost"`
}

// RankStreets returns, best first, at most limit streets in which every word of query is a word,
// a prefix or a slight misspelling. The query and the streets are in the form of Key.Street.
func RankStreets(query string, streets []string, limit int) []StreetMatch {
	queryWords := strings.Fields(query)
	queryWords = queryWords[:min(len(queryWords), maxQueryWords)]
	// Streets share most of their words, such as the town, so their costs are cached.
	costCaches := make([]map[string]int, len(queryWords))
	for index := range costCaches {
		costCaches[index] = map[string]int{}
	}

	var matches []StreetMatch
	for _, street := range streets {
		cost := 0
		for index := 0; index < len(queryWords) && cost < mismatchCost; index++ {
			cost += getStreetCost(queryWords[index], index, street, costCaches[index])
		}
		if cost < mismatchCost {
			matches = insertMatch(matches, StreetMatch{Street: street, Cost: cost}, limit)
		}
	}
	return matches
}

// insertMatch keeps matches sorted and at most limit long. A town's name matches every street, and sorting them all is slow.
func insertMatch(matches []StreetMatch, match StreetMatch, limit int) []StreetMatch {
	if len(matches) == limit && compareMatches(match, matches[limit-1]) >= 0 {
		return matches
	}
	index, _ := slices.BinarySearchFunc(matches, match, compareMatches)
	matches = slices.Insert(matches, index, match)
	return matches[:min(len(matches), limit)]
}

func compareMatches(left, right StreetMatch) int {
	return cmp.Or(left.Cost-right.Cost, strings.Compare(left.Street, right.Street))
}

// getStreetCost returns the cost of the word of street that fits queryWord best. A word at another
// index costs one more, which ranks Cambridge Street above the other streets of Cambridge.
func getStreetCost(queryWord string, queryIndex int, street string, costByWord map[string]int) int {
	bestCost, wordIndex := mismatchCost, 0
	for word := range strings.SplitSeq(street, " ") {
		cost, isCached := costByWord[word]
		if !isCached {
			cost = getWordCost(queryWord, word)
		}
		// A first word is the street's own name and seldom recurs; caching those would cost more than it saves.
		if !isCached && wordIndex > 0 {
			costByWord[word] = cost
		}
		if wordIndex != queryIndex {
			cost++
		}
		bestCost = min(bestCost, cost)
		// Past queryIndex every word costs at least one more than an exact match.
		if wordIndex >= queryIndex && bestCost <= exactCost+1 {
			break
		}
		wordIndex++
	}
	return bestCost
}
