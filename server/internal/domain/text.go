package domain

import (
	"net/mail"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// NormalizeEmail returns email trimmed and in lower case. It refuses anything but one bare address.
func NormalizeEmail(email string) (string, error) {
	normalized := strings.ToLower(strings.TrimSpace(email))
	address, err := mail.ParseAddress(normalized)
	if err != nil || address.Address != normalized {
		return "", Errorf(CodeInvalidEmail, "email is not an e-mail address").WithField("email")
	}
	return normalized, nil
}

// CollapseSpaces trims text and replaces each run of white space in it with one space.
func CollapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// NormalizeName returns name on one line, in Unicode form NFC. It refuses a blank name, naming field.
func NormalizeName(field, name string) (string, error) {
	normalized := norm.NFC.String(CollapseSpaces(name))
	if normalized == "" {
		return "", Errorf(CodeInvalidRequest, "%s is blank", field).WithField(field)
	}
	return normalized, nil
}

// FoldText returns the words of text in lower case, without accents or punctuation, for comparison.
func FoldText(text string) string {
	folded := strings.Map(func(character rune) rune {
		switch {
		case unicode.Is(unicode.Mn, character), character == '\'', character == '’':
			return -1
		case unicode.IsLetter(character), unicode.IsDigit(character):
			return unicode.ToLower(character)
		default:
			return ' '
		}
	}, norm.NFD.String(text))
	return norm.NFC.String(CollapseSpaces(folded))
}
