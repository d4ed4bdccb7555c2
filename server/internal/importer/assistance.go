package importer

import (
	"slices"
	"strings"

	"daylift/server/internal/domain"
)

var assistanceByWord = map[string]domain.Assistance{
	"wheelchair": domain.AssistanceWheelchair, "wc": domain.AssistanceWheelchair,
	"walker": domain.AssistanceWalker, "rollator": domain.AssistanceWalker,
	"andador": domain.AssistanceWalker, "andadera": domain.AssistanceWalker, "caminador": domain.AssistanceWalker,
	"escort": domain.AssistanceEscort, "companion": domain.AssistanceEscort,
	"acompanante": domain.AssistanceEscort, "acompanamiento": domain.AssistanceEscort,
}

var (
	assistancePhraseReplacer = strings.NewReplacer("silla de ruedas", "wheelchair", "wheel chair", "wheelchair", "walking frame", "walker")
	assistanceListWords      = []string{"and", "needs", "uses", "y", "necesita", "usa"}
	noAssistancePhrases      = []string{"none", "no", "independent", "ninguna", "ninguno", "nada"}
)

// parseAssistance refuses any unknown word, so that "no wheelchair" is not read as a wheelchair.
// "None" gives an empty list that is not nil.
func parseAssistance(text string) (needs []domain.Assistance, isValid bool) {
	folded := domain.FoldText(text)
	if slices.Contains(noAssistancePhrases, folded) {
		return []domain.Assistance{}, true
	}
	for word := range strings.FieldsSeq(assistancePhraseReplacer.Replace(folded)) {
		if need, isKnown := assistanceByWord[word]; isKnown {
			needs = append(needs, need)
		} else if !slices.Contains(assistanceListWords, word) {
			return nil, false
		}
	}
	return needs, len(needs) > 0
}
