package httpapi_test

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"daylift/server/internal/apitest"
)

// sampleDate and sampleInstant mark the strings that get invalid dates as bad input.
type (
	sampleDate    string
	sampleInstant string
)

func (f *tenant) listOperations() []string {
	return slices.Sorted(maps.Keys(f.buildSamples()))
}

// prepareSample returns the sample of operation, with the tenant in the state that it needs.
func (f *tenant) prepareSample(operation string) sampleRequest {
	sample := f.buildSamples()[operation]
	if sample.prepare != nil {
		sample.prepare()
	}
	return sample
}

// buildSamples returns a sample for each operation of the OpenAPI file, with new client ids.
// It states the roles independently of the router's table.
func (f *tenant) buildSamples() map[string]sampleRequest {
	type object = apitest.JSON
	var (
		coordinator, driver, family = []string{"coordinator"}, []string{"driver"}, []string{"family"}
		staff, everyone             = []string{"driver", "coordinator"}, []string{"family", "driver", "coordinator"}

		today, now = sampleDate(apitest.Today), sampleInstant(f.Server.Clock.Now().Format(time.RFC3339))
		name       = "Zoe " + f.marker
		email      = uuid.NewString() + "@example.com"
		phone      = "555 0142"
		address    = "9 " + f.marker + " Road"
		stopID     = f.Route.Stops[0].ID

		organisation, ana   = object{"id": f.Coordinator.User.OrgID}, object{"id": f.Ana.ID}
		route, spareRoute   = object{"id": f.Route.ID}, object{"id": f.spareRoute.ID}
		trip, scheduledTrip = object{"id": f.Trip.ID}, object{"id": f.scheduledTrip.ID}
	)
	addField := func(body object, key string, value any) object {
		body[key] = value
		return body
	}
	buildUser := func() object {
		return object{"email": email, "displayName": name, "role": "family", "phone": phone, "linkedPassengerIds": []any{f.Ana.ID}}
	}
	buildPassenger := func() object {
		return object{
			"name": name, "reference": uuid.NewString(), "notes": name, "driverNote": name, "assistance": []any{"walker"},
			"handoverRequired": true, "homeAddress": address, "homeCoordinates": object{"lat": 42.4, "lng": -71.2}, "attendanceDays": []any{"mon"},
			"contacts": []any{object{"name": name, "relationship": "Niece", "phone": phone, "email": email}},
		}
	}
	buildRoute := func() object {
		home := object{"id": stopID, "label": name, "address": address, "lat": 42.4, "lng": -71.2, "kind": "pickup", "passengerIds": []any{f.Ana.ID}, "plannedOffsetMinutes": 0}
		centre := object{"label": "Centre", "address": "1 Oak Street", "lat": 42.3, "lng": -71.1, "kind": "centre", "passengerIds": []any{}, "plannedOffsetMinutes": 9}
		schedule := object{"weekdays": []any{"sat"}, "plannedStart": "08:00", "driverId": f.Driver.User.ID}
		return object{"name": name, "type": "morning", "stops": []any{home, centre}, "schedule": schedule}
	}
	verification := object{
		"email": email, "code": "000000", "orgId": uuid.New(), "language": "en",
		"newOrganisation": object{"name": name, "timezone": "Europe/Madrid", "displayName": name},
	}

	return map[string]sampleRequest{
		"GET /healthz":       {},
		"GET /readyz":        {},
		"GET /websocket":     {},
		"POST /auth/request": {body: object{"email": email, "language": "en"}},
		"POST /auth/verify":  {body: verification, prepare: func() { verification["code"] = f.Server.RequestCode(email) }},
		"POST /auth/logout":  {roles: everyone},

		"GET /users/me":    {roles: everyone},
		"DELETE /users/me": {roles: everyone},
		"PATCH /users/me": {roles: everyone, body: object{
			"displayName": "Zoe", "phone": phone, "language": "es", "pushId": "phone",
			"noticeSettings": object{"emailEnabled": true, "disabledKinds": []any{"stopNext"}},
		}},
		"GET /users":              {roles: coordinator},
		"POST /users":             {roles: coordinator, body: addField(buildUser(), "id", uuid.New())},
		"PATCH /users/{id}":       {roles: coordinator, path: object{"id": f.family.User.ID}, body: addField(buildUser(), "active", true)},
		"GET /organisations/{id}": {roles: coordinator, path: organisation},
		"PATCH /organisations/{id}": {roles: coordinator, path: organisation, body: object{
			"name": name, "timezone": "America/New_York", "phone": phone, "maxRideMinutes": 45,
			"centre": object{"address": address, "lat": 42.3, "lng": -71.1}, "closureDates": []any{sampleDate("2027-03-01")},
		}},

		"GET /passengers":                   {roles: coordinator},
		"POST /passengers":                  {roles: coordinator, body: addField(buildPassenger(), "id", uuid.New())},
		"POST /passengers/import":           {roles: coordinator, query: object{"dryRun": false}, fileField: "file", file: []byte("Name\n" + name)},
		"GET /passengers/import-template":   {roles: coordinator},
		"POST /passengers/cards":            {roles: coordinator, body: object{"passengerIds": []any{f.Ana.ID}}},
		"GET /passengers/{id}":              {roles: coordinator, path: ana},
		"PATCH /passengers/{id}":            {roles: coordinator, path: ana, body: addField(buildPassenger(), "active", true)},
		"DELETE /passengers/{id}":           {roles: coordinator, path: ana},
		"GET /passengers/{id}/photo":        {roles: everyone, path: ana, query: object{"size": "thumbnail", "version": "1"}},
		"PUT /passengers/{id}/photo":        {roles: coordinator, path: ana, fileField: "photo", file: f.photo},
		"POST /passengers/{id}/qr-token":    {roles: coordinator, path: ana},
		"PUT /passengers/{id}/nfc-uid":      {roles: coordinator, path: ana, body: object{"nfcUid": "04A224B2C35E80"}},
		"DELETE /passengers/{id}/nfc-uid":   {roles: coordinator, path: ana},
		"PUT /passengers/{id}/face":         {roles: coordinator, path: ana, body: object{"consentGivenBy": name}, fileField: "photo", file: referenceFace},
		"DELETE /passengers/{id}/face":      {roles: coordinator, path: ana},
		"POST /passengers/{id}/invitations": {roles: coordinator, path: ana, body: object{"email": email, "displayName": name, "phone": phone}},
		"POST /passengers/{id}/absences": {roles: coordinator, path: ana, body: object{
			"id": uuid.New(), "startDate": today, "endDate": today, "period": "both", "note": name,
		}},
		"DELETE /passengers/{id}/absences/{absenceId}": {roles: coordinator, path: object{"id": f.Ana.ID, "absenceId": f.absenceID}},

		"GET /addresses":         {roles: coordinator, query: object{"query": "7 " + f.marker}},
		"POST /addresses/import": {roles: coordinator, fileField: "file", file: []byte("LON,LAT,NUMBER,STREET\n-71.1,42.3,4,Elm Street\n")},

		"GET /routes":            {roles: coordinator},
		"POST /routes":           {roles: coordinator, body: addField(buildRoute(), "id", uuid.New())},
		"GET /routes/{id}":       {roles: coordinator, path: route},
		"PUT /routes/{id}":       {roles: coordinator, path: route, body: addField(buildRoute(), "updatedAt", sampleInstant(f.Route.UpdatedAt.Format(time.RFC3339Nano)))},
		"DELETE /routes/{id}":    {roles: coordinator, path: spareRoute},
		"GET /routes/{id}/stops": {roles: coordinator, path: route},

		"GET /trips": {roles: staff, query: object{
			"date": today, "startDate": today, "endDate": today, "state": "InProgress", "driverId": f.Driver.User.ID,
			"passengerId": f.Ana.ID, "includeOpen": true, "cursor": "", "limit": 10,
		}},
		"POST /trips": {roles: coordinator, body: object{
			"id": uuid.New(), "routeId": f.Route.ID, "driverId": f.Driver.User.ID, "date": today, "plannedStart": "09:00",
		}},
		"GET /trip-conflicts": {roles: coordinator, query: object{
			"routeId": f.Route.ID, "driverId": f.Driver.User.ID, "date": today, "plannedStart": "07:30", "excludedTripId": f.scheduledTrip.ID,
		}},
		"GET /trips/{id}":          {roles: staff, path: trip},
		"GET /trips/{id}/statuses": {roles: staff, path: trip},
		"PATCH /trips/{id}":        {roles: coordinator, path: scheduledTrip, body: object{"driverId": f.Driver.User.ID, "date": today, "plannedStart": "09:00"}},
		"POST /trips/{id}/cancel":  {roles: coordinator, path: trip},
		"PUT /trips/{id}/passengers/{passengerId}": {
			roles: coordinator, path: object{"id": f.scheduledTrip.ID, "passengerId": f.cleo.ID}, body: object{"stopId": stopID, "fromTripId": f.sourceTrip.ID},
		},
		"DELETE /trips/{id}/passengers/{passengerId}": {roles: coordinator, path: object{"id": f.scheduledTrip.ID, "passengerId": f.Ana.ID}},

		"POST /trips/{id}/start": {roles: driver, path: trip, body: object{"clientId": uuid.New(), "at": now}},
		"POST /trips/{id}/end":   {roles: driver, path: trip, body: object{"clientId": uuid.New(), "at": now, "vehicleEmptyConfirmed": true}},
		"POST /trips/{id}/events": {roles: driver, path: trip, body: object{
			"clientId": uuid.New(), "passengerId": f.Ana.ID, "stopId": stopID, "action": "pickup", "method": "qr", "result": "success",
			"credential": f.Ana.QrToken, "reason": name, "absentReason": "other", "receivedBy": name, "dropoffLocation": address,
			"lat": 42.4, "lng": -71.2, "at": now, "tripFetchedAt": now,
		}},
		"POST /trips/{id}/position": {roles: driver, path: trip, body: object{
			"lat": 42.4, "lng": -71.2, "speed": 8.5, "at": now, "stopEtas": []any{object{"stopId": stopID, "eta": now}},
		}},
		"POST /faces/match": {roles: driver, body: object{"passengerId": f.Ana.ID, "clientId": uuid.New()}, fileField: "frame", file: referenceFace},

		"GET /trips/{id}/events": {roles: coordinator, path: trip},
		"GET /trips/{id}/notes":  {roles: coordinator, path: trip},
		"POST /trips/{id}/notes": {roles: coordinator, path: trip, body: object{"id": uuid.New(), "passengerId": f.Ana.ID, "text": name}},
		"POST /trips/{id}/passengers/{passengerId}/close": {
			roles: coordinator, path: object{"id": f.Trip.ID, "passengerId": f.Ana.ID}, body: object{"note": name},
			prepare: func() {
				// Both are refused without harm when the tenant is prepared already.
				f.ScanCard("pickup", f.Ana, nil)
				f.Coordinator.Post(f.BuildPath("/cancel"), nil)
			},
		},
		"POST /trips/{id}/alert-acknowledgements": {roles: coordinator, path: trip, body: object{"key": "late"}},

		"GET /trips/{id}/manifest": {roles: coordinator, path: trip},
		"GET /trips/{id}/export":   {roles: coordinator, path: trip},
		"GET /exports/rides":       {roles: coordinator, query: object{"startDate": today, "endDate": today}},
		"GET /board":               {roles: coordinator, query: object{"date": today}},

		"GET /family/status": {roles: family},
		"GET /notices":       {roles: family, query: object{"cursor": "", "limit": 10}},
		"POST /notices/read": {roles: family, body: object{"noticeIds": []any{f.noticeID}, "includeEarlier": true}},
	}
}
