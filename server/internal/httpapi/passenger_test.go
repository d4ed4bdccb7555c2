package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func TestPassengerListsLinkedFamilyMembers(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	passenger := coordinator.CreatePassenger("Alma Ruiz", nil)
	relative := coordinator.CreateFamilyMember(passenger.ID)

	actual := apitest.Decode[openapi.Passenger](coordinator.Get("/passengers/" + passenger.ID.String()))

	assert.Equal(t, []openapi.FamilyMember{{ID: relative.User.ID, DisplayName: "Fiona Ellis", Email: relative.User.Email}}, actual.FamilyMembers)
}
