package httpapi

import (
	"errors"
	"fmt"
	"io/fs"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"daylift/server/internal/database"
	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

// statusClientClosedRequest is nginx's status for a client that disconnected. Only the log shows it.
const statusClientClosedRequest = 499

// writeError replies with a domain error as it is. Any other error goes to the log only.
func writeError(c *gin.Context, err error) {
	domainError, isDomainError := errors.AsType[*domain.Error](err)
	if !isDomainError {
		if c.Request.Context().Err() != nil {
			c.AbortWithStatus(statusClientClosedRequest)
			return
		}
		_ = c.Error(err)
		domainError = describeInternalError(err, c.Writer.Header().Get(requestIDHeader))
	}
	body := openapi.APIError{
		Code:    openapi.ErrorCode(domainError.Code),
		Message: domainError.Message,
		Field:   toOptional(domainError.Field),
		Limit:   toOptional(domainError.Limit),
	}
	if domainError.Names != nil {
		body.Names = &domainError.Names
	}
	if domainError.Organisations != nil {
		body.Organisations = new(convertAll(domainError.Organisations, toAPIOrganisationChoice))
	}
	c.AbortWithStatusJSON(statusByErrorCode[domainError.Code], body)
}

func describeInternalError(err error, requestID string) *domain.Error {
	if database.IsOutage(err) {
		return domain.Errorf(domain.CodeServiceUnavailable, "the database is unavailable; see the log for request %s", requestID)
	}
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return domain.Errorf(domain.CodeServiceUnavailable, "the photo directory is unavailable; see the log for request %s", requestID)
	}
	return domain.Errorf(domain.CodeInternalError, "internal error; see the log for request %s", requestID)
}

// writeBindingError omits the decoder's message, which can quote the request.
func writeBindingError(c *gin.Context, _ error) {
	writeError(c, domain.Errorf(domain.CodeInvalidRequest, "a parameter or body field has an invalid format"))
}

func writePanic(c *gin.Context, recovered any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func toAPIOrganisationChoice(choice domain.OrganisationChoice) openapi.OrganisationChoice {
	return openapi.OrganisationChoice{ID: choice.ID, Name: choice.Name, Role: openapi.Role(choice.Role)}
}
