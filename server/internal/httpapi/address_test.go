package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

const openAddressesHeader = "LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE\n"

const openAddressesFile = openAddressesHeader + `-71.11,42.31,12,Main St,,Linden,,MA,02101
-71.12,42.32,120,Main St,,Linden,,MA,02101
-71.13,42.33,12,Maine Ave,,Linden,,MA,02101
-71.14,42.34,7,Linden St,,Linden,,MA,02101
-71.15,42.35,3,Calle Peñón,,Linden,,MA,02102
-71.16,42.36,40,Route 9,,Linden,,MA,02102
`

func TestAddressSearchRanksBestMatchFirst(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	coordinator.ImportAddresses(openAddressesFile)

	for query, expected := range map[string]string{
		"12 main":        "12 Main St, Linden, MA 02101",
		"120 MA":         "120 Main St, Linden, MA 02101",
		"12 mian street": "12 Main St, Linden, MA 02101",
		"12 maine av":    "12 Maine Ave, Linden, MA 02101",
		"linden":         "7 Linden St, Linden, MA 02101",
		"calle penon 3":  "3 Calle Peñón, Linden, MA 02102",
		"route 9":        "40 Route 9, Linden, MA 02102",
	} {
		places := coordinator.SearchAddresses(query)
		require.NotEmpty(t, places, query)
		assert.Equal(t, expected, places[0].Address, query)
	}
}

func TestAddressSearchFindsNothingForUnrelatedQuery(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	coordinator.ImportAddresses(openAddressesFile)

	for _, query := range []string{"zebra", "99 main", "%", "' OR 1=1 --"} {
		assert.Empty(t, coordinator.SearchAddresses(query), query)
	}
}

func TestAddressSearchIsScopedToOrganisation(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateOrganisation().ImportAddresses(openAddressesFile)

	assert.Empty(t, server.CreateOrganisation().SearchAddresses("main"))
}

func TestAddressImportCountsDuplicateAndInvalidRows(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	coordinator.ImportAddresses(openAddressesFile)

	actual := coordinator.ImportAddresses(openAddressesHeader + `-71.11,42.31,12,Main St,,Linden,,MA,02101
-71.2,42.4,5,Elm St,1,Linden,,MA,02101
-71.2,42.4,5,Elm St,2,Linden,,MA,02101
,,6,Elm St,,Linden,,MA,02101
-71.2,42.4,7,,,Linden,,MA,02101
`)

	assert.Equal(t, openapi.AddressImportReport{ImportedCount: 1, DuplicateCount: 2, InvalidCount: 2}, actual)
}

func TestAddressImportNamesMissingColumns(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	response := coordinator.UploadImport("/addresses/import", "NUMBER,STREET\n1,Elm St\n")

	assert.Equal(t, &[]string{"longitude", "latitude"}, response.RequireError(http.StatusUnprocessableEntity, "missing_columns").Names)
}

func TestSavedHomeOutranksImportedCoordinates(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	expected := openapi.Place{Address: "7 Linden St, Linden, MA 02101", Lat: 42.5, Lng: -71.5}
	coordinator.ImportAddresses(openAddressesFile)

	coordinator.CreatePassenger("Alma Ruiz", apitest.JSON{"homeAddress": expected.Address, "homeCoordinates": apitest.JSON{"lat": 42.5, "lng": -71.5}})
	coordinator.ImportAddresses(openAddressesFile)

	assert.Equal(t, []openapi.Place{expected}, coordinator.SearchAddresses("7 linden"))
}

func TestSavedStopIsSearchable(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	coordinator.CreateRoute(openapi.RouteTypeMorning, coordinator.CreatePassenger("Alma Ruiz", nil))

	assert.Equal(t, []openapi.Place{{Address: "1 Alder Street", Lat: 42.37, Lng: -71.1}}, coordinator.SearchAddresses("alder"))
}

func TestLongestAddressFitsIndex(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	var address strings.Builder
	for index := range rune(500) {
		address.WriteRune('가' + index*22)
	}

	coordinator.CreatePassenger("Alma Ruiz", apitest.JSON{"homeAddress": address.String(), "homeCoordinates": apitest.JSON{"lat": 1, "lng": 1}})

	assert.Len(t, coordinator.SearchAddresses("가"), 1)
}
