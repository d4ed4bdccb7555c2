// Package propertytest runs rapid's property tests from a fixed seed, so that every run checks the same inputs.
// Pass -rapid.seed to go test to explore others.
package propertytest

import (
	"flag"
	"testing"

	"pgregory.net/rapid"
)

// init runs before go test parses its arguments, so an explicit -rapid.seed wins.
func init() {
	if err := flag.Set("rapid.seed", "20270111"); err != nil {
		panic(err)
	}
}

// Check fails t if property fails for a generated input.
func Check(t *testing.T, property func(*rapid.T)) {
	t.Helper()
	rapid.Check(t, property)
}
