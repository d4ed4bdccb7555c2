package domain

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"

	gojson "github.com/goccy/go-json"
)

// List is a slice stored in a jsonb column. A nil List is stored as an empty array.
// Unlike GORM's JSON serializer, it also works in map updates and raw queries.
type List[T any] []T

// Scan implements sql.Scanner.
func (l *List[T]) Scan(value any) error {
	content, isBytes := value.([]byte)
	if !isBytes {
		return fmt.Errorf("scan List: expected []byte, received %T", value)
	}
	*l = nil
	// Decoding stops is the largest cost of a list of trips, and go-json takes a quarter of encoding/json's time.
	return gojson.Unmarshal(content, l)
}

// Value implements driver.Valuer.
func (l List[T]) Value() (driver.Value, error) {
	content, err := json.Marshal(append([]T{}, l...))
	return string(content), err
}
