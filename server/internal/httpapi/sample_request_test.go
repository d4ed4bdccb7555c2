package httpapi_test

import (
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"

	"daylift/server/internal/apitest"
)

// sampleRequest is a request that succeeds for a new tenant, when its first role sends it.
type sampleRequest struct {
	// roles is nil for a public operation.
	roles []string
	// path and query hold parameters. body holds the JSON body, or the text parts of an upload.
	path, query, body apitest.JSON
	fileField         string
	file              []byte
	// prepare brings the tenant to the state that the request needs.
	prepare func()
}

// sampleField is one value of a sampleRequest, at any depth.
type sampleField struct {
	name     string
	value    any
	setValue func(value any)
}

func (r sampleRequest) send(operation string, client *apitest.Client) apitest.Response {
	method, path, _ := strings.Cut(operation, " ")
	for name, value := range r.path {
		path = strings.Replace(path, "{"+name+"}", url.PathEscape(fmt.Sprint(value)), 1)
	}
	query := url.Values{}
	for name, value := range r.query {
		query.Set(name, fmt.Sprint(value))
	}
	path += "?" + query.Encode()
	if r.fileField != "" {
		parts := map[string]string{}
		for name, value := range r.body {
			parts[name] = fmt.Sprint(value)
		}
		return client.UploadFile(method, path, r.fileField, r.file, parts)
	}
	if r.body == nil {
		return client.SendJSON(method, path, nil)
	}
	return client.SendJSON(method, path, r.body)
}

// sendAsOwner sends the request with the token of the tenant's member who has its first role.
func (r sampleRequest) sendAsOwner(operation string, owner *tenant) apitest.Response {
	if r.roles == nil {
		return r.send(operation, owner.Server.NewClient(""))
	}
	return r.send(operation, owner.getAccount(r.roles[0]).Client)
}

// listFields returns the fields in a stable order, with names such as "body.stops.0.lat".
func (r sampleRequest) listFields() []sampleField {
	return slices.Concat(listNestedFields("path", r.path), listNestedFields("query", r.query), listNestedFields("body", r.body))
}

func listNestedFields(prefix string, container any) (fields []sampleField) {
	addField := func(key, value any, setValue func(any)) {
		name := fmt.Sprint(prefix, ".", key)
		fields = append(append(fields, sampleField{name, value, setValue}), listNestedFields(name, value)...)
	}
	switch typed := container.(type) {
	case apitest.JSON:
		for _, key := range slices.Sorted(maps.Keys(typed)) {
			addField(key, typed[key], func(value any) { typed[key] = value })
		}
	case []any:
		for index, element := range typed {
			addField(index, element, func(value any) { typed[index] = value })
		}
	}
	return fields
}
