package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func patchUser(coordinator, target apitest.Account, fields apitest.JSON) apitest.Response {
	return coordinator.Patch("/users/"+target.User.ID.String(), fields)
}

func listUsers(coordinator apitest.Account) []openapi.User {
	return apitest.Decode[openapi.UserList](coordinator.Get("/users")).Items
}

func TestRepeatedUserIDCreatesAndInvitesOnce(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	coordinator := server.CreateOrganisation()
	body := apitest.JSON{"id": uuid.New(), "email": signInEmail, "displayName": "Ana Gil", "role": "driver"}

	statuses := collectStatuses(2, func(int) apitest.Response { return coordinator.Post("/users", body) })

	assert.Equal(t, []int{201, 201}, statuses)
	require.NoError(t, server.Service.DeliverMail(t.Context()))
	mails := server.Mailbox.ListMails(signInEmail)
	require.Len(t, mails, 1)
	assert.Equal(t, "Oak Day Centre has invited you to Daylift", mails[0].Subject)
}

func TestEmailIsUniqueWithinOrganisation(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	response := coordinator.Post("/users", apitest.JSON{"email": strings.ToUpper(coordinator.User.Email), "displayName": "Ana", "role": "driver"})

	response.RequireError(http.StatusConflict, "email_in_use")
}

func TestLinkToPassengerOfAnotherOrganisationCreatesNoUser(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	coordinator, passenger := server.CreateOrganisation(), server.CreateOrganisation().CreatePassenger("Alma Ruiz", nil)

	response := coordinator.Post("/users", apitest.JSON{"email": signInEmail, "displayName": "Ana", "role": "family", "linkedPassengerIds": []uuid.UUID{passenger.ID}})

	response.RequireError(http.StatusNotFound, "not_found")
	assert.Len(t, listUsers(coordinator), 1)
}

func TestReactivationDoesNotReviveSession(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	driver := coordinator.CreateDriver()

	patchUser(coordinator, driver, apitest.JSON{"active": false}).RequireSuccess()
	patchUser(coordinator, driver, apitest.JSON{"active": true}).RequireSuccess()

	driver.Get("/users/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestDeactivatedUserCannotSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	coordinator := server.CreateOrganisation()

	coordinator.Patch("/users/"+inviteSignInEmail(coordinator).ID.String(), apitest.JSON{"active": false}).RequireSuccess()

	verifyCode(server, server.RequestCode(signInEmail)).RequireError(http.StatusConflict, "organisation_required")
}

func TestEmailChangeSignsOutFormerAddressAndInvitesNewOne(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	coordinator := server.CreateOrganisation()
	driver := coordinator.CreateDriver()
	require.NoError(t, server.Service.DeliverMail(t.Context()))

	patchUser(coordinator, driver, apitest.JSON{"email": signInEmail}).RequireSuccess()

	driver.Get("/users/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	require.NoError(t, server.Service.DeliverMail(t.Context()))
	assert.Len(t, server.Mailbox.ListMails(signInEmail), 1)
}

func TestRoleChangeAppliesToNextRequest(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	colleague := coordinator.CreateUser(apitest.JSON{"role": "coordinator", "displayName": "Ana Gil"})

	patchUser(coordinator, colleague, apitest.JSON{"role": "driver"}).RequireSuccess()

	colleague.Get("/users").RequireError(http.StatusForbidden, "forbidden")
}

func TestLeavingFamilyRoleRemovesLinks(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	relative := coordinator.CreateFamilyMember(coordinator.CreatePassenger("Alma Ruiz", nil).ID)

	actual := apitest.Decode[openapi.User](patchUser(coordinator, relative, apitest.JSON{"role": "driver"}))

	assert.Empty(t, actual.LinkedPassengerIds)
}

func TestLastCoordinatorCannotBeRemoved(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	for _, fields := range []apitest.JSON{{"active": false}, {"role": "driver"}} {
		patchUser(coordinator, coordinator, fields).RequireError(http.StatusConflict, "last_coordinator")
	}
}

func TestConcurrentDeactivationsLeaveOneCoordinator(t *testing.T) {
	t.Parallel()
	first := apitest.StartServer(t).CreateOrganisation()
	coordinators := []apitest.Account{first, first.CreateUser(apitest.JSON{"role": "coordinator", "displayName": "Ana Gil"})}

	statuses := collectStatuses(2, func(index int) apitest.Response {
		return patchUser(coordinators[index], coordinators[index], apitest.JSON{"active": false})
	})

	assert.Equal(t, []int{200, 409}, statuses)
}

func TestDriverOfOpenTripCannotBeDeactivated(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)

	response := patchUser(fixture.Coordinator, fixture.Driver, apitest.JSON{"active": false})

	assert.Equal(t, &[]string{"Northside"}, response.RequireError(http.StatusConflict, "driver_has_trips").Names)
}

func TestDriverOfScheduledTripIsLockedOutAndTripRemains(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip(openapi.RouteTypeMorning)

	patchUser(fixture.Coordinator, fixture.Driver, apitest.JSON{"active": false}).RequireSuccess()

	fixture.StartTrip(nil).RequireError(http.StatusUnauthorized, "unauthenticated")
	assert.EqualValues(t, "Scheduled", fixture.GetTrip().State)
}

func TestFamilyInvitationReusesAccountForSecondPassenger(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	for _, name := range []string{"Alma Ruiz", "Luis Ruiz"} {
		path := buildPassengerPath(coordinator.CreatePassenger(name, nil), "/invitations")
		coordinator.Post(path, apitest.JSON{"email": signInEmail, "displayName": "Ana Gil"}).RequireSuccess()
	}

	users := listUsers(coordinator)
	require.Len(t, users, 2)
	assert.Len(t, users[0].LinkedPassengerIds, 2)
}

func TestFamilyInvitationRefusesStaffAddress(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	path := buildPassengerPath(coordinator.CreatePassenger("Alma Ruiz", nil), "/invitations")

	coordinator.Post(path, apitest.JSON{"email": coordinator.User.Email, "displayName": "Carla"}).RequireError(http.StatusConflict, "email_in_use")
}
