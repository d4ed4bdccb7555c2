package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/openapi"
)

// listSchemaFieldNames names the fields of schema as sampleRequest.listFields does. It omits files.
func listSchemaFieldNames(name string, schema *openapi3.Schema) (names []string) {
	for _, part := range schema.AllOf {
		names = append(names, listSchemaFieldNames(name, part.Value)...)
	}
	if schema.Items != nil {
		names = append(names, listSchemaFieldNames(name+".0", schema.Items.Value)...)
	}
	for key, property := range schema.Properties {
		if property.Value.Format != "binary" {
			names = append(append(names, name+"."+key), listSchemaFieldNames(name+"."+key, property.Value)...)
		}
	}
	return names
}

func listOperationFieldNames(operation *openapi3.Operation) (names []string) {
	for _, parameter := range operation.Parameters {
		if parameter.Value.In != openapi3.ParameterInHeader {
			names = append(names, parameter.Value.In+"."+parameter.Value.Name)
		}
	}
	if operation.RequestBody != nil {
		for _, content := range operation.RequestBody.Value.Content {
			names = append(names, listSchemaFieldNames("body", content.Schema.Value)...)
		}
	}
	return names
}

// The isolation and bad input tests reach only what buildSamples lists.
func TestEveryOperationAndFieldHasASample(t *testing.T) {
	t.Parallel()
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	samples := createTenant(t, *startTenantServer(t), "Alpha").buildSamples()

	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			require.Contains(t, samples, method+" "+path)
			actualNames := []string{}
			for _, field := range samples[method+" "+path].listFields() {
				actualNames = append(actualNames, field.name)
			}
			assert.Subset(t, actualNames, listOperationFieldNames(operation), "%s %s", method, path)
		}
	}
}

func TestEverySampleSucceeds(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, func(t *testing.T, operation string, owner *tenant) {
		response := owner.prepareSample(operation).sendAsOwner(operation, owner)

		if operation == "GET /websocket" {
			assert.Equal(t, http.StatusBadRequest, response.Status, "the sample has no handshake headers")
			return
		}
		assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", operation, response.Body)
	})
}

// runForEachOperation runs test as a subtest for each operation. Each write gets a new tenant.
func runForEachOperation(t *testing.T, test func(t *testing.T, operation string, owner *tenant)) {
	server := startTenantServer(t)
	var operations []string
	t.Run("reads", func(t *testing.T) {
		owner := createTenant(t, *server, "Alpha")
		operations = owner.listOperations()
		for _, operation := range operations {
			if strings.HasPrefix(operation, http.MethodGet) {
				test(t, operation, owner)
			}
		}
	})
	for _, operation := range operations {
		if !strings.HasPrefix(operation, http.MethodGet) {
			t.Run(operation, func(t *testing.T) {
				t.Parallel()
				test(t, operation, createTenant(t, *server, "Alpha"))
			})
		}
	}
}
