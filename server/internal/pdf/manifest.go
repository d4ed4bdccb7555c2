package pdf

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"daylift/server/internal/domain"
	"daylift/server/internal/i18n"
)

const (
	contentLeft   = 36.0
	contentRight  = pageWidth - contentLeft
	contentWidth  = contentRight - contentLeft
	contentTop    = 36.0
	contentBottom = pageHeight - 52
)

var (
	captionStyle = textStyle{regular, 7.5, colorSecondary}
	detailStyle  = textStyle{regular, 9, colorSecondary}
	headingStyle = textStyle{bold, 11, colorText}
)

// manifest lays a trip out from top to bottom. y is the top of the free space on the page.
type manifest struct {
	*document
	printout domain.Printout
	trip     domain.TripDetail
	location *time.Location
	y        float64
}

// RenderManifest returns the trip's stops and passengers as a form that a driver can fill in by hand. It holds no credentials.
func RenderManifest(reader domain.Principal, printout domain.Printout, trip domain.TripDetail) (File, error) {
	d, err := startDocument(reader.Language, trip.Name+" "+string(trip.Date))
	if err != nil {
		return File{}, err
	}
	m := &manifest{document: d, printout: printout, trip: trip, location: reader.Location}
	m.addPage()
	m.drawHeader()
	for index, stop := range trip.StopSnapshot {
		m.drawStop(index, stop)
	}
	m.drawVehicleCheck()
	m.drawFooters()
	return m.finish()
}

func (m *manifest) addPage() {
	m.pdf.AddPage()
	m.y = contentTop
}

// drawFooters gives the page count, so that a driver notices a missing sheet.
func (m *manifest) drawFooters() {
	pageCount := m.pdf.GetNumberOfPages()
	for page := 1; page <= pageCount; page++ {
		m.recordError(m.pdf.SetPage(page))
		footer := m.translate("manifest.footer", i18n.Values{"Name": m.trip.Name, "Date": m.formatDate(), "Page": page, "PageCount": pageCount})
		m.drawLabel(footer, captionStyle, contentLeft, contentBottom+14, contentWidth)
	}
}

// reserveHeight starts a new page unless height fits on this one.
func (m *manifest) reserveHeight(height float64) {
	if m.y+height > contentBottom {
		m.addPage()
	}
}

func (m *manifest) formatDate() string {
	date := m.trip.Date.Time()
	return m.translate("manifest.date", i18n.Values{"DayAndMonth": i18n.FormatDayAndMonth(m.language, date), "Year": date.Year()})
}

func (m *manifest) formatTime(instant time.Time) string {
	return i18n.FormatClockTime(m.language, instant.In(m.location))
}

func (m *manifest) drawHeader() {
	const logoSide = 46.0
	m.fillBox(box{contentLeft, m.y, logoSide, logoSide}, 11, colorPrimary)
	m.drawLogo(contentLeft+8, m.y+8, logoSide-16)
	left := contentLeft + logoSide + 12
	subtitle := m.translate("manifest."+string(m.trip.Type), nil) + " · " + m.formatDate()
	if m.trip.State == domain.TripCancelled {
		subtitle = m.translate("manifest.cancelled", nil) + " · " + subtitle
	}
	m.drawLabel(m.trip.Name, textStyle{bold, 22, colorText}, left, m.y-1, contentRight-left)
	m.drawLabel(subtitle+" · "+m.printout.Organisation.Name, textStyle{regular, 11, colorSecondary}, left, m.y+29, contentRight-left)
	m.y += logoSide + 14

	left = contentLeft
	for _, fact := range []struct {
		captionID, value string
		width            float64
	}{
		{"driver", m.trip.Driver.DisplayName, 200},
		{"start", m.formatTime(m.trip.Date.At(m.trip.PlannedStart, m.location)), 90},
		{"passengers", strconv.Itoa(len(m.trip.Statuses) - m.trip.CountStatus(domain.StatusAbsent)), 90},
		{"centrePhone", cmp.Or(m.printout.Organisation.Phone, "—"), 143},
	} {
		m.drawLabel(m.translate("manifest."+fact.captionID, nil), captionStyle, left, m.y, fact.width)
		m.drawLabel(fact.value, textStyle{bold, 12, colorText}, left, m.y+10, fact.width-8)
		left += fact.width
	}
	m.y += 38
}

func (m *manifest) drawStop(index int, stop domain.Stop) {
	var rows []passengerRow
	for _, passenger := range m.trip.Passengers {
		if slices.Contains(stop.PassengerIDs, passenger.ID) {
			rows = append(rows, m.layOutPassenger(passenger))
		}
	}
	const textLeft, timeWidth, padding = contentLeft + 32, 70.0, 6.0
	lines := m.wrapText(describeStop(stop), headingStyle, contentRight-timeWidth-textLeft)
	band := box{contentLeft, 0, contentWidth, float64(len(lines))*headingStyle.getLineHeight() + 2*padding}
	firstRowHeight := 24.0
	if len(rows) > 0 {
		firstRowHeight = rows[0].height
	}
	m.reserveHeight(band.height + firstRowHeight)

	band.top = m.y
	m.fillBox(band, 6, colorTint)
	m.fillBox(box{contentLeft + padding, m.y + 4, 18, 18}, 9, colorPrimary)
	m.drawCentredText(strconv.Itoa(index+1), textStyle{bold, 9, colorWhite}, contentLeft+padding+9, m.y+13)
	m.drawLines(lines, headingStyle, textLeft, m.y+padding)
	plannedTime, timeStyle := m.formatTime(m.trip.PlannedTime(stop, m.location)), textStyle{bold, 11, colorPrimary}
	m.drawLines([]string{plannedTime}, timeStyle, contentRight-10-m.measureText(plannedTime, timeStyle), m.y+padding)
	m.y = band.getBottom()

	if stop.Kind == domain.StopCentre {
		messageID := "manifest.everyoneLeaves"
		if m.trip.Type == domain.RouteAfternoon {
			messageID = "manifest.everyoneBoards"
		}
		m.y = m.drawLines([]string{m.translate(messageID, nil)}, detailStyle, textLeft, m.y+padding) + 2
	}
	for _, row := range rows {
		m.drawPassenger(row)
	}
	m.y += padding
}

func describeStop(stop domain.Stop) string {
	address := cmp.Or(stop.Address, fmt.Sprintf("%.5f, %.5f", stop.Lat, stop.Lng))
	if stop.Label == "" || strings.HasPrefix(address, stop.Label) {
		return address
	}
	return stop.Label + " · " + address
}

func (m *manifest) drawVehicleCheck() {
	m.reserveHeight(48)
	m.strokeBox(box{contentLeft, m.y + 18, 14, 14}, 3)
	m.drawLines([]string{m.translate("manifest.vehicleCheck", nil)}, textStyle{bold, 10, colorText}, contentLeft+22, m.y+18.5)
	const signatureLeft = contentRight - 190
	m.drawRule(signatureLeft, contentRight, m.y+32, colorOutline)
	m.drawLines([]string{m.translate("manifest.signature", nil)}, captionStyle, signatureLeft, m.y+34)
}
