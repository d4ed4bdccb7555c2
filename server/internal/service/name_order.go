package service

import (
	"slices"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"

	"daylift/server/internal/domain"
)

// sortByName uses the alphabet of the caller's language, whatever the database's collation.
func sortByName[T any](caller domain.Principal, records []T, getName func(T) string) {
	collator := collate.New(language.Make(caller.Language))
	slices.SortStableFunc(records, func(left, right T) int { return collator.CompareString(getName(left), getName(right)) })
}
