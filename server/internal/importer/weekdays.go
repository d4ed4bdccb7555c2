package importer

import (
	"slices"
	"strings"

	"daylift/server/internal/domain"
)

// dayNamesByLanguage lists the names of each day from Monday. It leaves out initials that fit
// two days (T and S in English, M in Spanish), and one cell must keep to one language.
var dayNamesByLanguage = [][7]string{
	{
		"monday mondays mon mo m", "tuesday tuesdays tues tue tu", "wednesday wednesdays weds wed we w",
		"thursday thursdays thurs thur thu th r", "friday fridays fri fr f", "saturday saturdays sat sa", "sunday sundays sun su",
	},
	{
		"lunes lun lu l", "martes mar ma", "miercoles mier mie mi x",
		"jueves jue ju j", "viernes vie vi v", "sabado sabados sab sa s", "domingo domingos dom do d",
	},
}

// dayPhrases gives the equivalent of whole cells that are not a list of day names.
var dayPhrases = map[string]string{
	"daily": "mon to sun", "every day": "mon to sun", "everyday": "mon to sun", "all": "mon to sun",
	"diario": "mon to sun", "todos": "mon to sun", "todos los dias": "mon to sun",
	"weekdays": "mon to fri", "entre semana": "mon to fri", "laborables": "mon to fri", "dias laborables": "mon to fri",
	"mtwtf": "mon to fri", "m t w t f": "mon to fri", "m t w th f": "mon to fri", "lmxjv": "mon to fri", "l m x j v": "mon to fri",
	"weekends": "sat sun", "fines de semana": "sat sun",
	"mwf": "mon wed fri", "lxv": "mon wed fri", "tth": "tue thu", "t th": "tue thu", "m j": "tue thu",
}

var (
	rangeWords   = []string{"to", "through", "thru", "a", "al", "hasta"}
	dayListWords = []string{"and", "from", "every", "only", "y", "de", "los"}
	dashReplacer = strings.NewReplacer("-", " to ", "–", " to ", "—", " to ")
)

// parseWeekdays reads lists and ranges such as "Mon, Wed" and "lunes a viernes".
func parseWeekdays(text string) (days []domain.Weekday, isValid bool) {
	folded := domain.FoldText(dashReplacer.Replace(text))
	if equivalent, isPhrase := dayPhrases[folded]; isPhrase {
		folded = equivalent
	}
	words := slices.DeleteFunc(strings.Fields(folded), func(word string) bool { return slices.Contains(dayListWords, word) })
	for _, dayNames := range dayNamesByLanguage {
		if days, isValid = parseDayWords(words, dayNames); isValid {
			return days, true
		}
	}
	return nil, false
}

func parseDayWords(words []string, dayNames [7]string) (days []domain.Weekday, isValid bool) {
	isRangeWordAt := func(index int) bool {
		return index >= 0 && index < len(words) && slices.Contains(rangeWords, words[index])
	}
	previousDay := -1
	for index, word := range words {
		if isRangeWordAt(index) && index > 0 && index < len(words)-1 {
			continue
		}
		day := slices.IndexFunc(dayNames[:], func(names string) bool { return slices.Contains(strings.Fields(names), word) })
		if day < 0 {
			return nil, false
		}
		// "Mon-Fri" is a range, but "Mon-Wed-Fri" is a list.
		if isRangeWordAt(index-1) && !isRangeWordAt(index-3) && !isRangeWordAt(index+1) {
			for between := (previousDay + 1) % len(dayNames); between != day; between = (between + 1) % len(dayNames) {
				days = append(days, domain.WeekdaysFromMonday[between])
			}
		}
		days, previousDay = append(days, domain.WeekdaysFromMonday[day]), day
	}
	return days, len(days) > 0
}
