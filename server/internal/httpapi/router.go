// Package httpapi serves the operations of api/openapi.yaml.
//
// A handler converts the request, calls one service method and converts the result.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
	"daylift/server/internal/push"
	"daylift/server/internal/service"
)

// Dependencies is everything that the router needs from outside.
type Dependencies struct {
	Service        *service.Service
	Hub            *push.Hub
	Log            *slog.Logger
	Clock          func() time.Time
	TrustedProxies []string
}

func init() {
	// validateRequest has checked each body, and the generated types have no binding tags.
	gin.DisableBindValidation()
}

// handlers implements the generated server interface.
type handlers struct {
	service *service.Service
	hub     *push.Hub
}

// NewRouter returns the API's HTTP handler.
func NewRouter(deps Dependencies) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}

	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(deps.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(deps.Log), gin.CustomRecoveryWithWriter(nil, writePanic))
	router.NoRoute(func(c *gin.Context) {
		writeError(c, domain.Errorf(domain.CodeNotFound, "no operation has this method and path"))
	})

	api := router.Group("", limitSignInRate(deps.Clock), authorize(deps.Service, operations), validateRequest(operations))
	middlewares := []openapi.StrictMiddlewareFunc{copyContext}
	server := openapi.NewStrictHandlerWithOptions(&handlers{service: deps.Service, hub: deps.Hub}, middlewares, openapi.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeBindingError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	openapi.RegisterHandlersWithOptions(api, server, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeBindingError(c, err) },
	})
	return gzhttp.GzipHandler(router), nil
}
