package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func buildPassengerPath(passenger openapi.Passenger, suffix string) string {
	return "/passengers/" + passenger.ID.String() + suffix
}

func getPassenger(coordinator apitest.Account, passenger openapi.Passenger) openapi.Passenger {
	return apitest.Decode[openapi.Passenger](coordinator.Get(buildPassengerPath(passenger, "")))
}

func TestPassengerListsLinkedFamilyMembers(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	passenger := coordinator.CreatePassenger("Alma Ruiz", nil)
	relative := coordinator.CreateFamilyMember(passenger.ID)

	actual := getPassenger(coordinator, passenger).FamilyMembers

	assert.Equal(t, []openapi.FamilyMember{{ID: relative.User.ID, DisplayName: "Fiona Ellis", Email: relative.User.Email}}, actual)
}

func TestPassengerListsRoutes(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	route := coordinator.CreateRoute(openapi.RouteTypeMorning, coordinator.CreatePassenger("Alma Ruiz", nil))

	assert.Equal(t, []openapi.RouteReference{{ID: route.ID, Name: route.Name, Type: route.Type}}, listPassengers(coordinator)[0].Routes)
}

func TestPassengersAreSortedRegardlessOfCaseAndAccents(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	zoe, bea, angel := coordinator.CreatePassenger("Zoe", nil), coordinator.CreatePassenger("bea", nil), coordinator.CreatePassenger("Ángel", nil)

	assert.Equal(t, []openapi.Passenger{angel, bea, zoe}, listPassengers(coordinator))
}

func TestRepeatedPassengerIDReturnsStoredPassenger(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	fields := apitest.JSON{"id": uuid.New(), "reference": "A1"}
	expected := coordinator.CreatePassenger("Alma Ruiz", fields)

	assert.Equal(t, expected, coordinator.CreatePassenger("Alma Ruiz", fields))
}

func TestPassengerCreationNamesInvalidField(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	blankName := coordinator.Post("/passengers", apitest.JSON{"name": " \t"})
	invalidEmail := coordinator.Post("/passengers", apitest.JSON{"name": "Alma", "contacts": []apitest.JSON{{"name": "Eva", "email": "eva"}}})

	assert.Equal(t, new("name"), blankName.RequireError(http.StatusBadRequest, "invalid_request").Field)
	assert.Equal(t, new("contacts.0.email"), invalidEmail.RequireError(http.StatusUnprocessableEntity, "invalid_email").Field)
}

func TestPassengerReferenceIsUnique(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	coordinator.CreatePassenger("Alma Ruiz", apitest.JSON{"reference": "A1"})

	coordinator.Post("/passengers", apitest.JSON{"name": "Ben Cole", "reference": " A1"}).RequireError(http.StatusConflict, "reference_in_use")
}

func TestPassengerUpdateStoresEmptyValues(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	expected := coordinator.CreatePassenger("Alma Ruiz", apitest.JSON{
		"notes": "Diabetic", "driverNote": "Side door", "assistance": []string{"walker"}, "handoverRequired": true,
		"homeCoordinates": apitest.JSON{"lat": 1, "lng": 2},
	})
	expected.Notes, expected.Assistance, expected.HandoverRequired, expected.HomeCoordinates = "", []openapi.Assistance{}, false, nil

	fields := apitest.JSON{"notes": "", "assistance": []string{}, "handoverRequired": false, "homeCoordinates": nil}
	coordinator.Patch(buildPassengerPath(expected, ""), fields).RequireSuccess()

	assert.Equal(t, expected, getPassenger(coordinator, expected))
}

func TestPassengerUpdateLeavesSameIDInAnotherOrganisation(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	first, second := server.CreateOrganisation(), server.CreateOrganisation()
	expected := first.CreatePassenger("Alma Ruiz", nil)
	second.CreatePassenger("Ben Cole", apitest.JSON{"id": expected.ID})

	second.Patch(buildPassengerPath(expected, ""), apitest.JSON{"notes": "Changed"}).RequireSuccess()

	assert.Equal(t, expected, getPassenger(first, expected))
}

func TestReplacedCardIsAcceptedOnlyFromOlderTripCopy(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)
	fixture.Server.Clock.Advance(time.Minute)
	fixture.Coordinator.Post(buildPassengerPath(fixture.Ana, "/qr-token"), nil).RequireSuccess()
	fixture.Server.Clock.Advance(time.Hour)

	fixture.ScanCard("pickup", fixture.Ana, apitest.JSON{"tripFetchedAt": fixture.Server.Clock.Now()}).RequireError(http.StatusConflict, "wrong_passenger")
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()
}

func TestNFCUIDIsStoredUpperCaseWithoutSeparators(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	path := buildPassengerPath(coordinator.CreatePassenger("Alma Ruiz", nil), "/nfc-uid")

	actual := apitest.Decode[openapi.Passenger](coordinator.Put(path, apitest.JSON{"nfcUid": "04:a2:2b:1c"}))

	assert.Equal(t, new("04A22B1C"), actual.NfcUID)
}

func TestNFCUIDMustBeHexadecimal(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	path := buildPassengerPath(coordinator.CreatePassenger("Alma Ruiz", nil), "/nfc-uid")

	for _, nfcUID := range []string{"", "04A2", "04A22B1", "not a card"} {
		coordinator.Put(path, apitest.JSON{"nfcUid": nfcUID}).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestNFCCardBelongsToOnePassengerUntilUnbound(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	firstPath := buildPassengerPath(coordinator.CreatePassenger("Alma Ruiz", nil), "/nfc-uid")
	secondPath := buildPassengerPath(coordinator.CreatePassenger("Ben Cole", nil), "/nfc-uid")
	card := apitest.JSON{"nfcUid": "04A22B1C"}
	coordinator.Put(firstPath, card).RequireSuccess()

	assert.Equal(t, &[]string{"Alma Ruiz"}, coordinator.Put(secondPath, card).RequireError(http.StatusConflict, "nfc_uid_in_use").Names)
	coordinator.Delete(firstPath).RequireSuccess()
	coordinator.Put(secondPath, card).RequireSuccess()
}
