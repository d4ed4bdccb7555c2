package service

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"daylift/server/internal/domain"
)

func composeTestMail(language string, tripType domain.RouteType, content domain.NoticeContent) *domain.Mail {
	notice := domain.Notice{NoticeContent: content, PassengerName: "Rosa Marín", TripType: tripType, TripDate: "2027-03-15"}
	return composeNoticeMail(notice, language, domain.Organisation{Name: "Oak Day Centre", Phone: "555 0199"}, time.UTC)
}

func TestNoticeMailWording(t *testing.T) {
	cases := []struct {
		content      domain.NoticeContent
		expectedText string
	}{
		{domain.NoticeContent{Kind: "pickedUp"}, "Rosa Marín was picked up for the ride home."},
		{domain.NoticeContent{Kind: "droppedOff", DropoffPlace: new(domain.DropoffHome), ReceivedBy: new("Ana")}, "at home. Met by Ana."},
		{domain.NoticeContent{Kind: "droppedOff", DropoffPlace: new(domain.DropoffCentre)}, "dropped off at Oak Day Centre."},
		{domain.NoticeContent{Kind: "droppedOff", DropoffPlace: new(domain.DropoffOther), DropoffLocation: new("the clinic")}, "usual stop: the clinic."},
		{domain.NoticeContent{Kind: "droppedOff", DropoffPlace: new(domain.DropoffOther)}, "away from the usual stop."},
		{domain.NoticeContent{Kind: "absent"}, "did not pick up Rosa Marín"},
		{domain.NoticeContent{Kind: "nobodyHome"}, "stayed with the driver"},
		{domain.NoticeContent{Kind: "tripCancelled"}, "on 15 March is cancelled."},
		{domain.NoticeContent{Kind: "stopNext"}, "home is the next stop."},
		{domain.NoticeContent{Kind: "runningLate", DelayMinutes: new(18)}, "about 18 minutes behind"},
	}
	for _, testCase := range cases {
		t.Run(testCase.expectedText, func(t *testing.T) {
			assert.Contains(t, strings.Join(composeTestMail("en", domain.RouteAfternoon, testCase.content).Paragraphs, " "), testCase.expectedText)
			for _, tripType := range []domain.RouteType{domain.RouteMorning, domain.RouteAfternoon} {
				assert.NotEqual(t, composeTestMail("en", tripType, testCase.content).Subject, composeTestMail("es", tripType, testCase.content).Subject)
			}
		})
	}
}
