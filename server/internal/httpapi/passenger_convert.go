package httpapi

import (
	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
	"daylift/server/internal/service"
)

func toAPIPassenger(view service.PassengerView) openapi.Passenger {
	passenger := openapi.Passenger{
		ID:               view.ID,
		OrgID:            view.OrgID,
		Name:             view.Name,
		Reference:        view.Reference,
		PhotoURL:         toPhotoURL(view.Passenger),
		Notes:            view.Notes,
		DriverNote:       view.DriverNote,
		Assistance:       convertEnums[openapi.Assistance](view.Assistance),
		HandoverRequired: view.HandoverRequired,
		HomeAddress:      view.HomeAddress,
		HomeCoordinates:  (*openapi.Coordinates)(view.HomeCoordinates),
		Contacts:         convertAll(view.Contacts, toAPIContact),
		FamilyMembers:    convertAll(view.FamilyMembers, toAPIFamilyMember),
		AttendanceDays:   convertEnums[openapi.Weekday](view.AttendanceDays),
		PlannedAbsences:  convertAll(view.PlannedAbsences, toAPIPlannedAbsence),
		Routes:           convertAll(view.Routes, toAPIRouteReference),
		QrToken:          valueOrZero(view.QRToken),
		NfcUID:           view.NFCUID,
		FaceEnrolled:     view.FaceConsentAt != nil,
		Active:           view.Active,
	}
	if passenger.FaceEnrolled {
		passenger.FaceConsent = &openapi.FaceConsent{At: view.FaceConsentAt.UTC(), GivenBy: valueOrZero(view.FaceConsentGivenBy)}
	}
	return passenger
}

func toAPIContact(contact domain.Contact) openapi.Contact {
	return openapi.Contact{
		Name:         contact.Name,
		Relationship: toOptional(contact.Relationship),
		Phone:        toOptional(contact.Phone),
		Email:        toOptional(contact.Email),
	}
}

func toDomainContact(contact openapi.Contact) domain.Contact {
	return domain.Contact{
		Name:         contact.Name,
		Relationship: valueOrZero(contact.Relationship),
		Phone:        valueOrZero(contact.Phone),
		Email:        valueOrZero(contact.Email),
	}
}

func toAPIFamilyMember(user domain.User) openapi.FamilyMember {
	return openapi.FamilyMember{ID: user.ID, DisplayName: user.DisplayName, Email: user.Email}
}

func toAPIPlannedAbsence(absence domain.PlannedAbsence) openapi.PlannedAbsence {
	return openapi.PlannedAbsence{
		ID:        absence.ID,
		StartDate: toAPIDate(absence.StartDate),
		EndDate:   toAPIDate(absence.EndDate),
		Period:    openapi.AbsencePeriod(absence.Period),
		Note:      absence.Note,
	}
}

func toAPIRouteReference(route domain.Route) openapi.RouteReference {
	return openapi.RouteReference{ID: route.ID, Name: route.Name, Type: openapi.RouteType(route.Type)}
}
