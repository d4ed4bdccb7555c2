package httpapi_test

import (
	"fmt"
	"image"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/application"
	"daylift/server/internal/face/facetest"
	"daylift/server/internal/openapi"
)

// tenant is an organisation with a record of every kind. Its embedded trip has started, and Ben is absent.
type tenant struct {
	apitest.TripFixture
	// marker is part of every name in the organisation.
	marker string
	// family is linked to Ana and Ben.
	family apitest.Account
	// scheduledTrip has Ana and Ben. sourceTrip has cleo, who can move to scheduledTrip.
	scheduledTrip, sourceTrip openapi.Trip
	spareRoute                openapi.Route
	cleo                      openapi.Passenger
	absenceID, noticeID       uuid.UUID
	photo                     []byte
}

func startTenantServer(t *testing.T, configure ...func(*application.Options)) *apitest.Server {
	return apitest.StartServer(t, append(configure, func(options *application.Options) { options.FaceAnalyser = stubFaceAnalyser{} })...)
}

// createTenant reports failures to t, which may be a subtest of the one that started server.
func createTenant(t *testing.T, server apitest.Server, marker string) *tenant {
	server.T = t
	f := &tenant{marker: marker, absenceID: uuid.New(), photo: facetest.EncodeJPEG(t, image.NewGray(image.Rect(0, 0, 8, 8)))}
	f.Server, f.Coordinator = &server, server.CreateOrganisation()
	f.Driver = f.Coordinator.CreateUser(apitest.JSON{"role": "driver", "displayName": "Daniel " + marker})
	createPassenger := func(name string) openapi.Passenger {
		home := apitest.JSON{"homeAddress": "7 " + marker + " Street", "homeCoordinates": apitest.JSON{"lat": 42.4, "lng": -71.2}}
		return f.Coordinator.CreatePassenger(name+" "+marker, home)
	}
	createRoute := func(passengers ...openapi.Passenger) openapi.Route {
		body := apitest.BuildRouteBody(openapi.RouteTypeMorning, passengers...)
		body["name"] = "Route " + marker
		return apitest.Decode[openapi.Route](f.Coordinator.Post("/routes", body))
	}
	f.Ana, f.Ben, f.cleo = createPassenger("Ana"), createPassenger("Ben"), createPassenger("Cleo")
	f.family = f.Coordinator.CreateFamilyMember(f.Ana.ID, f.Ben.ID)
	f.Route, f.spareRoute = createRoute(f.Ana, f.Ben), createRoute(f.cleo)
	f.Trip = f.Coordinator.CreateTrip(f.Route, f.Driver)
	f.scheduledTrip, f.sourceTrip = f.Coordinator.CreateTrip(f.Route, f.Driver), f.Coordinator.CreateTrip(f.spareRoute, f.Driver)

	anaPath := "/passengers/" + f.Ana.ID.String()
	f.Coordinator.UploadFile(http.MethodPut, anaPath+"/photo", "photo", f.photo, nil).RequireSuccess()
	faceFixture{f.TripFixture}.enrolFace(f.Ana, referenceFace, "Rosa "+marker).RequireSuccess()
	f.Coordinator.Post(anaPath+"/absences", apitest.JSON{"id": f.absenceID, "startDate": "2027-02-01", "endDate": "2027-02-02", "period": "both"}).RequireSuccess()
	f.StartTrip(nil).RequireSuccess()
	f.SendManualEvent("absent", f.Ben, apitest.JSON{"absentReason": "unwell"}).RequireSuccess()
	f.noticeID = apitest.Decode[openapi.NoticeList](f.family.Get("/notices")).Items[0].ID
	return f
}

// getAccount returns the member with role who is assigned or linked to the tenant's records.
func (f *tenant) getAccount(role string) apitest.Account {
	return map[string]apitest.Account{"coordinator": f.Coordinator, "driver": f.Driver, "family": f.family}[role]
}

// listRecordIDs gives records of the same kind the same index in every tenant.
func (f *tenant) listRecordIDs() []uuid.UUID {
	return []uuid.UUID{
		f.Coordinator.User.OrgID, f.Driver.User.ID, f.family.User.ID, f.Ana.ID, f.Ben.ID, f.cleo.ID, f.Route.ID, f.spareRoute.ID,
		f.Trip.ID, f.scheduledTrip.ID, f.sourceTrip.ID, f.Route.Stops[0].ID, f.absenceID, f.noticeID,
	}
}

// dumpRows returns every row of the organisation, in every table, as text.
func (f *tenant) dumpRows() string {
	t, db := f.Server.T, f.Server.OpenDatabase()
	var tables, rows []string
	require.NoError(t, db.Raw("SELECT table_name FROM information_schema.columns WHERE column_name = 'org_id'").Scan(&tables).Error)
	selections := []string{"SELECT record::text FROM organisations AS record WHERE id = @orgID"}
	for _, table := range tables {
		selections = append(selections, fmt.Sprintf("SELECT record::text FROM %s AS record WHERE org_id = @orgID", table))
	}
	query := strings.Join(selections, " UNION ALL ") + " ORDER BY 1"
	require.NoError(t, db.Raw(query, apitest.JSON{"orgID": f.Coordinator.User.OrgID}).Scan(&rows).Error)
	return strings.Join(rows, "\n")
}
