package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func TestCurrentUserUpdateStoresFalseAndNull(t *testing.T) {
	t.Parallel()
	account := apitest.StartServer(t).CreateOrganisation()
	require.NotNil(t, apitest.Decode[openapi.CurrentUser](account.Patch("/users/me", apitest.JSON{"pushId": "device"})).PushID)
	expected := account.User
	expected.NoticeSettings = openapi.NoticeSettings{EmailEnabled: false, DisabledKinds: []openapi.NoticeKind{"stopNext"}}

	response := account.Patch("/users/me", apitest.JSON{"pushId": nil, "noticeSettings": expected.NoticeSettings})

	assert.Equal(t, expected, apitest.Decode[openapi.CurrentUser](response))
}

func TestCurrentUserUpdateIgnoresRole(t *testing.T) {
	t.Parallel()
	driver := apitest.StartServer(t).CreateOrganisation().CreateDriver()

	driver.Patch("/users/me", apitest.JSON{"role": "coordinator"})

	driver.Get("/users").RequireError(http.StatusForbidden, "forbidden")
}

func TestAccountDeletionKeepsHistoryWithoutPersonalData(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)
	fixture.SendManualEvent("absent", fixture.Ana, apitest.JSON{"absentReason": "unwell"}).RequireSuccess()
	fixture.EndTrip(nil).RequireSuccess()

	fixture.Driver.Delete("/users/me").RequireSuccess()

	assert.Len(t, fixture.ListEvents(), 1)
	trip := string(fixture.Coordinator.Get(fixture.BuildPath("")).RequireSuccess().Body)
	assert.Contains(t, trip, "Deleted account")
	assert.NotContains(t, trip, fixture.Driver.User.DisplayName)
	assert.NotContains(t, trip, fixture.Driver.User.Phone)
}

func TestDeletedAccountCannotBeUsedListedOrReactivated(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	relative := coordinator.CreateFamilyMember()

	relative.Delete("/users/me").RequireSuccess()

	relative.Get("/users/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	assert.Len(t, listUsers(coordinator), 1)
	patchUser(coordinator, relative, apitest.JSON{"active": true}).RequireError(http.StatusNotFound, "not_found")
}

func TestAddressOfDeletedAccountCanBeInvitedAgain(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	relative := coordinator.CreateFamilyMember()
	relative.Delete("/users/me").RequireSuccess()

	invited := coordinator.CreateUser(apitest.JSON{"email": relative.User.Email, "displayName": "Fiona", "role": "family"})

	assert.NotEqual(t, relative.User.ID, invited.User.ID)
}

func TestLastCoordinatorCannotLeaveActiveUsersBehind(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	coordinator.CreateDriver()

	coordinator.Delete("/users/me").RequireError(http.StatusConflict, "last_coordinator")
}

func TestDeletingLastActiveAccountDeletesOnlyItsOrganisation(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	other := server.CreateOrganisation()
	fixture := server.CreateStartedTrip(openapi.RouteTypeMorning)
	uploadPhoto(fixture.Coordinator, fixture.Ana, encodeBlankPNG(t, 8, 8)).RequireSuccess()
	fixture.SendManualEvent("absent", fixture.Ana, apitest.JSON{"absentReason": "unwell"}).RequireSuccess()
	fixture.EndTrip(nil).RequireSuccess()
	patchUser(fixture.Coordinator, fixture.Driver, apitest.JSON{"active": false}).RequireSuccess()

	fixture.Coordinator.Delete("/users/me").RequireSuccess()

	var orgIDs []uuid.UUID
	require.NoError(t, server.OpenDatabase().Table("organisations").Pluck("id", &orgIDs).Error)
	assert.Equal(t, []uuid.UUID{other.User.OrgID}, orgIDs)
	assert.Empty(t, listPhotoFiles(server))
}
