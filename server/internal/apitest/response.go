package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/openapi"
)

// Response is a reply whose body has been read.
type Response struct {
	t      testing.TB
	Status int
	Header http.Header
	Body   []byte
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() Response {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %s", r.Body)
	return r
}

// RequireError fails the test unless the reply has expectedStatus and expectedCode.
func (r Response) RequireError(expectedStatus int, expectedCode openapi.ErrorCode) openapi.APIError {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	var apiError openapi.APIError
	require.NoError(r.t, json.Unmarshal(r.Body, &apiError))
	require.Equal(r.t, expectedCode, apiError.Code)
	return apiError
}

// Decode returns the body of a successful reply.
func Decode[T any](response Response) T {
	response.t.Helper()
	var body T
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &body))
	return body
}

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

func validateResponse(request *http.Request, response Response) error {
	router, err := loadSpecRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		return err
	}
	isJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
	})
}
