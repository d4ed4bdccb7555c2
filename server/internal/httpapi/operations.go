package httpapi

import (
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"daylift/server/internal/openapi"
)

// operationIndex maps a method and a Gin route pattern to its OpenAPI operation.
type operationIndex map[string]*routers.Route

// loadOperations parses the OpenAPI file once for all routers, which only read the result.
var loadOperations = sync.OnceValues(func() (operationIndex, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	// authorize checks the token. The validator's own security check would read any body into memory, without a limit.
	spec.Security = nil
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	index := operationIndex{}
	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			index[method+" "+toGinPattern.Replace(path)] = &routers.Route{
				Spec: spec, Path: path, PathItem: item, Method: method, Operation: operation,
			}
		}
	}
	return index, nil
})

func (index operationIndex) getRoute(c *gin.Context) *routers.Route {
	return index[c.Request.Method+" "+c.FullPath()]
}
