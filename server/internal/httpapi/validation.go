package httpapi

import (
	"bytes"
	"errors"
	"io"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"daylift/server/internal/domain"
)

const maxJSONBytes = 1 << 20

// validateRequest checks parameters and JSON bodies against the OpenAPI file. The handler binds
// the validated value: decoding the body again would also accept an unchecked "LAT" for "lat".
func validateRequest(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := checkRequest(c, operations.getRoute(c)); err != nil {
			writeError(c, err)
		}
	}
}

func checkRequest(c *gin.Context, route *routers.Route) error {
	if err := checkStorableQuery(c.Request.URL.Query()); err != nil {
		return err
	}
	// The validator buffers what it reads, so a multipart body is left to its handler.
	body := route.Operation.RequestBody
	isJSON := body != nil && body.Value.Content["application/json"] != nil
	if isJSON {
		if err := bufferJSONBody(c); err != nil {
			return err
		}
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
			ExcludeRequestBody:      !isJSON,
			SkipSettingDefaults:     true,
			KeepValidatedValue:      true,
			SchemaValidationOptions: schemaOptions,
		},
	})
	if err != nil {
		return describeValidationError(err)
	}
	return nil
}

// bufferJSONBody reads and checks the request's body, and replaces it with the copy in memory.
func bufferJSONBody(c *gin.Context) error {
	content, err := io.ReadAll(io.LimitReader(c.Request.Body, maxJSONBytes+1))
	if err != nil {
		return domain.Errorf(domain.CodeInvalidRequest, "the JSON body is truncated").WithField("body")
	}
	if len(content) > maxJSONBytes {
		return domain.Errorf(domain.CodePayloadTooLarge, "the JSON body exceeds %d bytes", maxJSONBytes).WithLimit(maxJSONBytes)
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(content))
	return checkStorableJSON(content)
}

// describeValidationError names the field and the rule. It omits the value, which may be a credential.
func describeValidationError(err error) *domain.Error {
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
