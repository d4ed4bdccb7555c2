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

const passengerListFile = `Name,Reference,Address,Latitude,Longitude,Assistance,Notes,Days,Contact name,Contact phone,Contact e-mail
José Núñez,007,12 Main St,42.31,-71.11,walker,Diabetic,Mon Wed,Eva Núñez,0555 0100,Eva@Example.com
Alma Ruiz,,,,,,,,,,
`

func listPassengers(coordinator apitest.Account) []openapi.Passenger {
	return apitest.Decode[openapi.PassengerList](coordinator.Get("/passengers")).Items
}

func TestPassengerImportStoresEveryColumn(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	coordinator.ImportPassengers(passengerListFile)

	actual := listPassengers(coordinator)[1]
	assert.Equal(t, []string{"José Núñez", "007", "12 Main St", "Diabetic"}, []string{actual.Name, actual.Reference, actual.HomeAddress, actual.Notes})
	assert.Equal(t, &openapi.Coordinates{Lat: 42.31, Lng: -71.11}, actual.HomeCoordinates)
	assert.Equal(t, []openapi.Assistance{"walker"}, actual.Assistance)
	assert.Equal(t, []openapi.Weekday{"mon", "wed"}, actual.AttendanceDays)
	assert.Equal(t, []openapi.Contact{{Name: "Eva Núñez", Phone: new("0555 0100"), Email: new("eva@example.com")}}, actual.Contacts)
	assert.NotEmpty(t, actual.QrToken)
}

func TestPassengerImportPreviewWritesNothing(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	report := apitest.Decode[openapi.PassengerImportReport](coordinator.UploadImport("/passengers/import?dryRun=true", passengerListFile))

	assert.Equal(t, 2, report.CreatedCount)
	assert.Empty(t, listPassengers(coordinator))
}

func TestConcurrentPassengerImportsCreateNobodyTwice(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	statuses := collectStatuses(3, func(int) apitest.Response { return coordinator.UploadImport("/passengers/import", passengerListFile) })

	assert.Equal(t, []int{200, 200, 200}, statuses)
	assert.Len(t, listPassengers(coordinator), 2)
}

func TestPassengerImportChangesOnlyFilledCells(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	coordinator.ImportPassengers(passengerListFile)
	expected := listPassengers(coordinator)
	expected[1].Notes = "Takes insulin"

	report := coordinator.ImportPassengers("Name,Address,Days,Notes,Phone\nJosé Núñez,,,Takes insulin,\n")

	assert.Equal(t, []openapi.ImportColumn{"notes"}, report.Rows[0].ChangedColumns)
	assert.Equal(t, expected, listPassengers(coordinator))
}

func TestPassengerImportReportsFaultyRowAndStoresOthers(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	report := coordinator.ImportPassengers("Name,Days,Shoe size\nAlma Ruiz,Mon,38\n\nBen Cole,Someday,44\n")

	assert.Equal(t, []string{"Shoe size"}, report.IgnoredHeadings)
	assert.Equal(t, openapi.ImportRow{
		RowNumber: 4, Name: "Ben Cole", Outcome: "invalid", ChangedColumns: []openapi.ImportColumn{},
		Problems: []openapi.ImportProblem{{Code: "invalid", Column: "days", Value: "Someday"}},
	}, report.Rows[1])
	assert.Len(t, listPassengers(coordinator), 1)
}

func TestPassengerImportSendsNoMail(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.CreateOrganisation().ImportPassengers(passengerListFile)

	require.NoError(t, server.Service.DeliverMail(t.Context()))
	assert.Empty(t, server.Mailbox.ListMails("eva@example.com"))
}

func TestPassengerImportRefusesFileOverSizeLimit(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	response := coordinator.UploadImport("/passengers/import", strings.Repeat("a", 10<<20+1))

	assert.Equal(t, new(10<<20), response.RequireError(http.StatusRequestEntityTooLarge, "payload_too_large").Limit)
}

func TestImportTemplateIsRecognisedInEachLanguage(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	for language, expectedHeading := range map[string]string{"en": "Address", "es": "Dirección"} {
		coordinator.Patch("/users/me", apitest.JSON{"language": language}).RequireSuccess()
		template := string(coordinator.Get("/passengers/import-template").RequireSuccess().Body)

		assert.Contains(t, template, expectedHeading)
		assert.Empty(t, coordinator.ImportPassengers(template+"Alma Ruiz\r\n").IgnoredHeadings)
	}
}
