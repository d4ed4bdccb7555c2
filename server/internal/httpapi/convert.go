package httpapi

import (
	"fmt"

	"github.com/oapi-codegen/runtime/types"

	"daylift/server/internal/domain"
)

// convertAll never returns nil, so that an empty list is encoded as [].
func convertAll[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}

// convertEnums converts between the API's and the domain's type for the same enumeration.
func convertEnums[To, From ~string](values []From) []To {
	return convertAll(values, func(value From) To { return To(value) })
}

// toOptional returns nil for the zero value.
func toOptional[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// valueOrZero returns the zero value for nil.
func valueOrZero[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

func toAPIDate(date domain.Date) types.Date {
	return types.Date{Time: date.Time()}
}

func toDomainDate(date types.Date) domain.Date {
	return domain.NewDate(date.Time)
}

// toPhotoURL returns nil for a passenger without a photo.
func toPhotoURL(passenger domain.Passenger) *string {
	if passenger.PhotoVersion == nil {
		return nil
	}
	return new(fmt.Sprintf("/passengers/%s/photo?version=%s", passenger.ID, *passenger.PhotoVersion))
}
