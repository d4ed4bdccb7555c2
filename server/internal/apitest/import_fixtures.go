package apitest

import (
	"net/http"
	"net/url"

	"daylift/server/internal/openapi"
)

// UploadImport posts content as the file of an import.
func (c *Client) UploadImport(path, content string) Response {
	return c.UploadFile(http.MethodPost, path, "file", []byte(content), nil)
}

// ImportPassengers imports a passenger list and returns the report.
func (a Account) ImportPassengers(content string) openapi.PassengerImportReport {
	return Decode[openapi.PassengerImportReport](a.UploadImport("/passengers/import", content))
}

// ImportAddresses imports an OpenAddresses file and returns the report.
func (a Account) ImportAddresses(content string) openapi.AddressImportReport {
	return Decode[openapi.AddressImportReport](a.UploadImport("/addresses/import", content))
}

// SearchAddresses returns the results of query.
func (a Account) SearchAddresses(query string) []openapi.Place {
	return Decode[openapi.PlaceList](a.Get("/addresses?query=" + url.QueryEscape(query))).Items
}
