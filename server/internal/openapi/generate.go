// Package openapi holds the code generated from api/openapi.yaml.
package openapi

//go:generate go tool oapi-codegen -config ../../api/oapi-codegen.yaml ../../api/openapi.yaml
