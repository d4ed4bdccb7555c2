package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func TestPassengerOnNoTripIsDeletedWithPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	coordinator := server.CreateOrganisation()
	passenger := coordinator.CreatePassenger("Alma Ruiz", nil)
	uploadPhoto(coordinator, passenger, encodeBlankPNG(t, 8, 8)).RequireSuccess()

	coordinator.Delete(buildPassengerPath(passenger, "")).RequireSuccess()

	coordinator.Get(buildPassengerPath(passenger, "")).RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, listPhotoFiles(server))
}

func TestPassengerOnTripIsArchivedWithoutCredentials(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip(openapi.RouteTypeMorning)
	coordinator, passenger := fixture.Coordinator, fixture.Ana
	coordinator.CreateFamilyMember(passenger.ID)
	uploadPhoto(coordinator, passenger, encodeBlankPNG(t, 8, 8)).RequireSuccess()
	coordinator.Put(buildPassengerPath(passenger, "/nfc-uid"), apitest.JSON{"nfcUid": "04A22B1C"}).RequireSuccess()
	expected := passenger
	expected.Active, expected.QrToken = false, ""

	coordinator.Delete(buildPassengerPath(passenger, "")).RequireSuccess()

	assert.Equal(t, expected, getPassenger(coordinator, passenger))
	assert.Empty(t, listPhotoFiles(fixture.Server))
}

func TestArchivingErasesCareNotes(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	passenger := coordinator.CreatePassenger("Alma Ruiz", apitest.JSON{"notes": "Type 2 diabetes"})

	coordinator.Patch(buildPassengerPath(passenger, ""), apitest.JSON{"active": false}).RequireSuccess()

	assert.Empty(t, getPassenger(coordinator, passenger).Notes)
}

func TestUpdateToInactiveArchivesPassenger(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	passenger := coordinator.CreatePassenger("Alma Ruiz", nil)

	actual := apitest.Decode[openapi.Passenger](coordinator.Patch(buildPassengerPath(passenger, ""), apitest.JSON{"active": false}))

	assert.False(t, actual.Active)
	assert.Empty(t, listPassengers(coordinator))
}

func TestPassengerOnBoardCannotBeDeleted(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()

	fixture.Coordinator.Delete(buildPassengerPath(fixture.Ana, "")).RequireError(http.StatusConflict, "passenger_on_board")
}
