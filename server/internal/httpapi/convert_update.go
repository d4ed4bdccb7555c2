package httpapi

import (
	"github.com/oapi-codegen/nullable"

	"daylift/server/internal/domain"
)

// convertOptionalList returns nil for a list that the request omits.
func convertOptionalList[From, To any](values *[]From, convert func(From) To) *domain.List[To] {
	if values == nil {
		return nil
	}
	return new(domain.List[To](convertAll(*values, convert)))
}

// convertOptionalEnums returns nil for a list that the request omits.
func convertOptionalEnums[To, From ~string](values *[]From) *domain.List[To] {
	return convertOptionalList(values, func(value From) To { return To(value) })
}

// convertNullable returns nil for an omitted field, and a pointer to nil for null.
func convertNullable[From, To any](field nullable.Nullable[From], convert func(From) To) **To {
	switch {
	case !field.IsSpecified():
		return nil
	case field.IsNull():
		return new(*To)
	default:
		return new(new(convert(field.MustGet())))
	}
}
