package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"daylift/server/internal/apitest"
)

var allRoles = []string{"coordinator", "driver", "family"}

// statusByForeignField lists the fields in which another organisation's id does not give 404.
var statusByForeignField = map[string]int{
	// A filter that matches nothing, and an id that is ignored.
	"GET /trips query.driverId":           http.StatusOK,
	"GET /trips query.passengerId":        http.StatusOK,
	"POST /notices/read body.noticeIds.0": http.StatusNoContent,
	// A stop's id has a meaning only inside its own route or trip.
	"POST /routes body.stops.0.id":                     http.StatusCreated,
	"PUT /routes/{id} body.stops.0.id":                 http.StatusOK,
	"POST /trips/{id}/events body.stopId":              http.StatusOK,
	"POST /trips/{id}/position body.stopEtas.0.stopId": http.StatusNoContent,
}

func (f *tenant) buildProtectedSamples() map[string]sampleRequest {
	samples := f.buildSamples()
	maps.DeleteFunc(samples, func(_ string, sample sampleRequest) bool { return sample.roles == nil })
	return samples
}

// findRecordIndex returns the index in listRecordIDs of the record that field names, or -1.
func (f *tenant) findRecordIndex(field sampleField) int {
	return slices.IndexFunc(f.listRecordIDs(), func(id uuid.UUID) bool { return field.value == id })
}

// assertTenantIsHidden fails when response holds a name of owner.
func assertTenantIsHidden(t *testing.T, owner *tenant, response apitest.Response, description string) {
	t.Helper()
	assert.NotContains(t, string(response.Body), owner.marker, description)
}

func TestEveryOperationRefusesMissingAndRevokedToken(t *testing.T) {
	t.Parallel()
	owner := createTenant(t, *startTenantServer(t), "Alpha")
	revoked := owner.Coordinator.CreateUser(apitest.JSON{"role": "coordinator", "displayName": "Rita"})
	revoked.Post("/auth/logout", nil).RequireSuccess()

	for operation, sample := range owner.buildProtectedSamples() {
		assert.Equal(t, http.StatusUnauthorized, sample.send(operation, owner.Server.NewClient("")).Status, "no token: %s", operation)
		assert.Equal(t, http.StatusUnauthorized, sample.send(operation, revoked.Client).Status, "revoked token: %s", operation)
	}
}

func TestEveryOperationRefusesEachWrongRole(t *testing.T) {
	t.Parallel()
	owner := createTenant(t, *startTenantServer(t), "Alpha")

	for operation, sample := range owner.buildProtectedSamples() {
		for _, role := range allRoles {
			if !slices.Contains(sample.roles, role) {
				assert.Equal(t, http.StatusForbidden, sample.send(operation, owner.getAccount(role).Client).Status, "%s as %s", operation, role)
			}
		}
	}
}

func TestUnassignedDriverAndUnlinkedFamilyMemberReachNoRecord(t *testing.T) {
	t.Parallel()
	owner := createTenant(t, *startTenantServer(t), "Alpha")

	for operation, sample := range owner.buildProtectedSamples() {
		for _, role := range slices.DeleteFunc(slices.Clone(sample.roles), func(role string) bool { return role == "coordinator" }) {
			outsider := owner.Coordinator.CreateUser(apitest.JSON{"role": role, "displayName": "Olga"})

			response := sample.send(operation, outsider.Client)

			assertTenantIsHidden(t, owner, response, operation+" as "+role)
			if sample.path != nil || sample.body["passengerId"] != nil {
				assert.Equal(t, http.StatusForbidden, response.Status, "%s as %s", operation, role)
			}
		}
	}
	assert.Contains(t, string(owner.family.Get("/notices").Body), `"unreadCount":1`)
}

func TestMemberOfAnotherOrganisationReachesNoRecord(t *testing.T) {
	t.Parallel()
	server := startTenantServer(t)
	owner, other := createTenant(t, *server, "Alpha"), createTenant(t, *server, "Omega")
	expectedRows := owner.dumpRows()

	for operation, sample := range owner.buildProtectedSamples() {
		// A write without path parameters would end the session, or store the sample's text in the other organisation.
		if sample.path == nil && !strings.HasPrefix(operation, http.MethodGet) {
			continue
		}
		for _, role := range sample.roles {
			response := sample.send(operation, other.getAccount(role).Client)

			assertTenantIsHidden(t, owner, response, operation+" as "+role)
			if sample.path != nil {
				assert.Equal(t, http.StatusNotFound, response.Status, "%s as %s", operation, role)
			}
		}
	}
	assert.Equal(t, expectedRows, owner.dumpRows())
}

func TestIDOfAnotherOrganisationIsNotFoundInAnyField(t *testing.T) {
	t.Parallel()
	server := startTenantServer(t)
	owner, other := createTenant(t, *server, "Alpha"), createTenant(t, *server, "Omega")
	expectedRows := other.dumpRows()

	for _, operation := range owner.listOperations() {
		for fieldIndex, field := range owner.buildSamples()[operation].listFields() {
			recordIndex, description := owner.findRecordIndex(field), operation+" "+field.name
			if recordIndex < 0 {
				continue
			}
			sender, expectedStatus := owner, http.StatusNotFound
			if status, isAccepted := statusByForeignField[description]; isAccepted {
				sender, expectedStatus = createTenant(t, *server, "Alpha"), status
			}
			sample := sender.buildSamples()[operation]
			sample.listFields()[fieldIndex].setValue(other.listRecordIDs()[recordIndex])

			response := sample.sendAsOwner(operation, sender)

			assert.Equal(t, expectedStatus, response.Status, "%s: %s", description, response.Body)
			assertTenantIsHidden(t, other, response, description)
		}
	}
	assert.Equal(t, expectedRows, other.dumpRows())
}

// Creation with a repeated id returns the stored record, which must be the caller's own.
func TestCreationWithIDOfAnotherOrganisationLeavesItsRecordAlone(t *testing.T) {
	t.Parallel()
	server := startTenantServer(t)
	owner, other := createTenant(t, *server, "Alpha"), createTenant(t, *server, "Omega")
	expectedRows := other.dumpRows()

	for _, operation := range owner.listOperations() {
		for _, id := range other.listRecordIDs() {
			if sample := owner.buildSamples()[operation]; sample.body["id"] != nil {
				sample.body["id"] = id
				assertTenantIsHidden(t, other, sample.sendAsOwner(operation, owner).RequireSuccess(), operation)
			}
		}
	}
	assert.Equal(t, expectedRows, other.dumpRows())
}
