package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func buildOrganisationPath(account apitest.Account) string {
	return "/organisations/" + account.User.OrgID.String()
}

func TestOrganisationUpdateKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	path := buildOrganisationPath(coordinator)
	centre := openapi.Place{Address: "9 Elm Street", Lat: 51.48, Lng: 0}
	expected := apitest.Decode[openapi.Organisation](coordinator.Patch(path, apitest.JSON{"centre": centre, "phone": "555 0100"}))
	expected.Centre, expected.Phone, expected.MaxRideMinutes = &centre, "", 45

	coordinator.Patch(path, apitest.JSON{"maxRideMinutes": 45, "phone": ""}).RequireSuccess()

	assert.Equal(t, expected, apitest.Decode[openapi.Organisation](coordinator.Get(path)))
}

func TestClosureDatesAreSortedAndDistinct(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	response := coordinator.Patch(buildOrganisationPath(coordinator), apitest.JSON{"closureDates": []string{"2027-12-25", "2027-07-04", "2027-12-25"}})

	assert.Contains(t, string(response.Body), `"closureDates":["2027-07-04","2027-12-25"]`)
}

func TestOrganisationUpdateRefusesUnknownTimezone(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	for _, timezone := range []string{"Mars/Olympus", "Local"} {
		coordinator.Patch(buildOrganisationPath(coordinator), apitest.JSON{"timezone": timezone}).RequireError(http.StatusUnprocessableEntity, "invalid_timezone")
	}
}

func TestAnotherOrganisationIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	coordinator, path := server.CreateOrganisation(), buildOrganisationPath(server.CreateOrganisation())

	coordinator.Get(path).RequireError(http.StatusNotFound, "not_found")
	coordinator.Patch(path, apitest.JSON{"name": "Taken"}).RequireError(http.StatusNotFound, "not_found")
}
