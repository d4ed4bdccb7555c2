// Package domain holds Daylift's entities and rules. It performs no I/O.
package domain

import "fmt"

// Error is a failure that the API reports to its caller. Any other error is internal.
type Error struct {
	Code          ErrorCode
	Message       string
	Field         string
	Limit         int
	Names         []string
	Organisations []OrganisationChoice
}

// Errorf returns an Error with a formatted message.
func Errorf(code ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// WithField names the request field that caused the error.
func (e *Error) WithField(field string) *Error {
	e.Field = field
	return e
}

// WithLimit states the limit that the request exceeded.
func (e *Error) WithLimit(limit int) *Error {
	e.Limit = limit
	return e
}

// WithNames lists the passengers, routes or columns that the error concerns.
func (e *Error) WithNames(names []string) *Error {
	e.Names = names
	return e
}
