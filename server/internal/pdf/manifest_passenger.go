package pdf

import (
	"slices"
	"strings"
	"time"

	"daylift/server/internal/domain"
)

const (
	rowPadding      = 7.0
	rowPortraitSide = 38.0
	rowTextLeft     = contentLeft + rowPortraitSide + 16
	timeFieldWidth  = 74.0
	timeFieldGap    = 8.0
	timeFieldsLeft  = contentRight - 2*timeFieldWidth - timeFieldGap
	// maxUnbrokenHeight is the height above which a row, with a long note, may continue on the next page.
	maxUnbrokenHeight = 200.0
)

type paragraph struct {
	lines []string
	style textStyle
}

// passengerRow is measured before it is drawn, so that a page break can come before it.
type passengerRow struct {
	passenger     domain.Passenger
	status        domain.PassengerTripStatus
	paragraphs    []paragraph
	needsReceiver bool
	height        float64
}

func (m *manifest) layOutPassenger(passenger domain.TripPassenger) passengerRow {
	row := passengerRow{passenger: passenger.Passenger}
	for _, status := range m.trip.Statuses {
		if status.PassengerID == passenger.ID {
			row.status = status
		}
	}
	textHeight := 0.0
	addParagraph := func(style textStyle, parts ...string) {
		text := strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), " · ")
		lines := m.wrapText(text, style, timeFieldsLeft-12-rowTextLeft)
		row.paragraphs = append(row.paragraphs, paragraph{lines, style})
		textHeight += float64(len(lines)) * style.getLineHeight()
	}

	m.checkName(passenger.Passenger)
	addParagraph(textStyle{bold, 12, colorText}, passenger.Name)
	addParagraph(textStyle{bold, 9, colorError}, m.describeAbsence(passenger, row.status))
	addParagraph(textStyle{bold, 9, colorPrimary}, m.listNeeds(passenger.Passenger)...)
	addParagraph(textStyle{regular, 9, colorText}, passenger.DriverNote)
	for _, contact := range passenger.Contacts {
		addParagraph(detailStyle, contact.Name, contact.Relationship, contact.Phone)
	}

	fieldsHeight := rowPortraitSide
	if row.needsReceiver = passenger.HandoverRequired && m.trip.Type == domain.RouteAfternoon; row.needsReceiver {
		fieldsHeight *= 2
	}
	row.height = min(max(textHeight, fieldsHeight)+2*rowPadding, maxUnbrokenHeight)
	return row
}

func (m *manifest) describeAbsence(passenger domain.TripPassenger, status domain.PassengerTripStatus) string {
	switch {
	case status.IsAbsentFor(domain.AbsencePlanned):
		return m.translate("manifest.plannedAbsence", nil)
	case status.Status == domain.StatusAbsent:
		return m.translate("manifest.absent", nil)
	case status.Status == domain.StatusPending && passenger.MissedMorningTrip:
		return m.translate("manifest.missedMorning", nil)
	default:
		return ""
	}
}

func (m *manifest) listNeeds(passenger domain.Passenger) []string {
	var needs []string
	for _, assistance := range passenger.Assistance {
		needs = append(needs, m.translate("assistance."+string(assistance), nil))
	}
	if passenger.HandoverRequired {
		needs = append(needs, m.translate("manifest.mustBeMet", nil))
	}
	return needs
}

func (m *manifest) drawPassenger(row passengerRow) {
	m.reserveHeight(row.height)
	top := m.y + rowPadding
	m.drawPortrait(row.passenger, m.printout.PhotoByPassengerID[row.passenger.ID], box{contentLeft + 6, top, rowPortraitSide, rowPortraitSide})

	field := box{timeFieldsLeft, top, timeFieldWidth, rowPortraitSide - 4}
	m.drawField("pickedUp", m.formatRecordedTime(row.status.PickupAt), field)
	field.left += timeFieldWidth + timeFieldGap
	m.drawField("droppedOff", m.formatRecordedTime(row.status.DropoffAt), field)
	if row.needsReceiver {
		receiver := ""
		if row.status.ReceivedBy != nil {
			receiver = *row.status.ReceivedBy
		}
		m.drawField("receivedBy", receiver, box{timeFieldsLeft, field.getBottom() + 6, contentRight - timeFieldsLeft, field.height})
	}

	pageCount, bottom := m.pdf.GetNumberOfPages(), m.y+row.height
	m.y = top
	for _, paragraph := range row.paragraphs {
		for _, line := range paragraph.lines {
			m.reserveHeight(paragraph.style.getLineHeight())
			m.y = m.drawLines([]string{line}, paragraph.style, rowTextLeft, m.y)
		}
	}
	m.y += rowPadding
	if m.pdf.GetNumberOfPages() == pageCount {
		m.y = max(m.y, bottom)
	}
}

// drawField draws a box to write in, with value if the trip has recorded one.
func (m *manifest) drawField(captionID, value string, field box) {
	m.strokeBox(field, 4)
	m.drawLabel(m.translate("manifest."+captionID, nil), captionStyle, field.left+5, field.top+2, field.width-8)
	m.drawLabel(value, headingStyle, field.left+5, field.top+15, field.width-8)
}

func (m *manifest) formatRecordedTime(instant *time.Time) string {
	if instant == nil {
		return ""
	}
	return m.formatTime(*instant)
}
