package httpapi

import (
	"context"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"

	"daylift/server/internal/domain"
	"daylift/server/internal/service"
)

const callerKey = "caller"

// authorize runs before validation, so that an anonymous request cannot make the server read a body.
func authorize(useCases *service.Service, operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		route := operations.getRoute(c)
		if isPublic := route.Operation.Security != nil && len(*route.Operation.Security) == 0; isPublic {
			return
		}
		token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
		caller, err := useCases.Authenticate(c.Request.Context(), token)
		if err != nil {
			writeError(c, err)
			return
		}
		operation := route.Method + " " + route.Path
		if !slices.Contains(rolesByOperation[operation], caller.Role) {
			writeError(c, domain.Errorf(domain.CodeForbidden, "role %s may not call %s", caller.Role, operation))
			return
		}
		c.Set(callerKey, caller)
	}
}

// getCaller returns the principal that authorize stored for the request.
func getCaller(ctx context.Context) domain.Principal {
	return ctx.Value(callerKey).(domain.Principal)
}
