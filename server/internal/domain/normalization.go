package domain

import (
	"fmt"
	"slices"
	"strings"
)

// DefaultLanguage is the language of a request that names none.
const DefaultLanguage = "en"

// WeekdaysFromMonday lists the days in the order in which they are stored and shown.
var WeekdaysFromMonday = []Weekday{"mon", "tue", "wed", "thu", "fri", "sat", "sun"}

var allAssistance = []Assistance{AssistanceWheelchair, AssistanceWalker, AssistanceEscort}

// Normalize puts the organisation's editable fields in their stored form, or names an invalid one.
func (o *Organisation) Normalize() (err error) {
	if _, err := LoadLocation(o.Timezone); err != nil {
		return err
	}
	o.Phone = CollapseSpaces(o.Phone)
	o.ClosureDates = slices.Compact(slices.Sorted(slices.Values(o.ClosureDates)))
	o.Name, err = NormalizeName("name", o.Name)
	return err
}

// Normalize puts the user's editable fields in their stored form, or names an invalid one.
func (u *User) Normalize() (err error) {
	if u.Email, err = NormalizeEmail(u.Email); err != nil {
		return err
	}
	u.Phone = CollapseSpaces(u.Phone)
	u.DisplayName, err = NormalizeName("displayName", u.DisplayName)
	return err
}

// Normalize puts the passenger's editable fields in their stored form, or names an invalid one.
func (p *Passenger) Normalize() (err error) {
	if p.Name, err = NormalizeName("name", p.Name); err != nil {
		return err
	}
	p.Reference = CollapseSpaces(p.Reference)
	p.HomeAddress = CollapseSpaces(p.HomeAddress)
	p.Assistance = selectInOrder(allAssistance, p.Assistance)
	p.AttendanceDays = selectInOrder(WeekdaysFromMonday, p.AttendanceDays)
	for index := range p.Contacts {
		if err := p.Contacts[index].normalize(fmt.Sprintf("contacts.%d.", index)); err != nil {
			return err
		}
	}
	return nil
}

func (c *Contact) normalize(fieldPrefix string) (err error) {
	if c.Email = strings.TrimSpace(c.Email); c.Email != "" {
		if c.Email, err = NormalizeEmail(c.Email); err != nil {
			return Errorf(CodeInvalidEmail, "%semail is not an e-mail address", fieldPrefix).WithField(fieldPrefix + "email")
		}
	}
	c.Relationship = CollapseSpaces(c.Relationship)
	c.Phone = CollapseSpaces(c.Phone)
	c.Name, err = NormalizeName(fieldPrefix+"name", c.Name)
	return err
}

// selectInOrder returns the distinct values of selected, in the order of all.
func selectInOrder[T comparable](all, selected []T) []T {
	return slices.DeleteFunc(slices.Clone(all), func(value T) bool { return !slices.Contains(selected, value) })
}
