package httpapi

import (
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"daylift/server/internal/domain"
)

const maxJSONBytes = 1 << 20

// schemaOptions refuses the dates that the default check accepts and PostgreSQL does not, such as those of the year 0000.
var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.WithStringFormatValidator("date", openapi3.NewCallbackValidator(func(value string) error {
		if date, err := time.Parse(time.DateOnly, value); err != nil || date.Year() < 1 {
			return errors.New("expected a date from 0001-01-01 to 9999-12-31")
		}
		return nil
	})),
}

// validateRequest checks parameters and JSON bodies against the OpenAPI file.
// The validator buffers what it reads, so a multipart body is left to its handler.
func validateRequest(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		route := operations.getRoute(c)
		body := route.Operation.RequestBody
		isMultipart := body != nil && body.Value.Content["multipart/form-data"] != nil
		if !isMultipart {
			c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBytes)
		}
		pathParameters := make(map[string]string, len(c.Params))
		for _, parameter := range c.Params {
			pathParameters[parameter.Key] = parameter.Value
		}
		err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
			Request:    c.Request,
			PathParams: pathParameters,
			Route:      route,
			Options: &openapi3filter.Options{
				AuthenticationFunc:      openapi3filter.NoopAuthenticationFunc,
				ExcludeRequestBody:      isMultipart,
				SkipSettingDefaults:     true,
				SchemaValidationOptions: schemaOptions,
			},
		})
		if err != nil {
			writeError(c, describeValidationError(err))
		}
	}
}

// describeValidationError names the field and the rule. It omits the value, which may be a credential.
func describeValidationError(err error) *domain.Error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return domain.Errorf(domain.CodePayloadTooLarge, "the JSON body exceeds %d bytes", maxJSONBytes).WithLimit(maxJSONBytes)
	}
	field := "body"
	if requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err); isRequestError && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaError {
		return domain.Errorf(domain.CodeInvalidRequest, "%s is missing or malformed", field).WithField(field)
	}
	if path := schemaError.JSONPointer(); len(path) > 0 {
		field = strings.Join(path, ".")
	}
	described := domain.Errorf(domain.CodeInvalidRequest, "%s: %s", field, schemaError.Reason).WithField(field)
	switch schemaError.SchemaField {
	case "maxItems":
		described.Code, described.Limit = domain.CodeLimitExceeded, int(*schemaError.Schema.MaxItems)
	case "maxLength":
		described.Code, described.Limit = domain.CodeLimitExceeded, int(*schemaError.Schema.MaxLength)
	}
	return described
}
