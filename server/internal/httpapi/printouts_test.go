package httpapi_test

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/ledongthuc/pdf"
	"github.com/makiuchi-d/gozxing"
	"github.com/makiuchi-d/gozxing/qrcode"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func printCards(coordinator apitest.Account, passengers ...openapi.Passenger) apitest.Response {
	passengerIDs := []uuid.UUID{}
	for _, passenger := range passengers {
		passengerIDs = append(passengerIDs, passenger.ID)
	}
	return coordinator.Post("/passengers/cards", apitest.JSON{"passengerIds": passengerIDs})
}

func openPDF(t *testing.T, response apitest.Response) *pdf.Reader {
	content := response.RequireSuccess().Body
	reader, err := pdf.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	return reader
}

func readPDFText(t *testing.T, response apitest.Response) string {
	reader := openPDF(t, response)
	var text strings.Builder
	for pageIndex := range reader.NumPage() {
		for _, glyph := range reader.Page(pageIndex + 1).Content().Text {
			text.WriteString(glyph.S)
		}
	}
	return text.String()
}

// drawPageRectangles prints a page's rectangles, which only the QR code uses, at 216 dots an inch.
func drawPageRectangles(page pdf.Page) image.Image {
	const scale, width, height = 3, 595, 792
	canvas := image.NewGray(image.Rect(0, 0, width*scale, height*scale))
	draw.Draw(canvas, canvas.Bounds(), image.White, image.Point{}, draw.Src)
	for _, shape := range page.Content().Rect {
		area := image.Rect(int(shape.Min.X*scale), int((height-shape.Min.Y)*scale), int(shape.Max.X*scale), int((height-shape.Max.Y)*scale))
		draw.Draw(canvas, area, image.Black, image.Point{}, draw.Src)
	}
	return canvas
}

func createNumberedPassengers(coordinator apitest.Account, count int) []openapi.Passenger {
	passengers := make([]openapi.Passenger, count)
	for index := range passengers {
		passengers[index] = coordinator.CreatePassenger(fmt.Sprintf("Passenger %02d", index), nil)
	}
	return passengers
}

func TestPrintedCardDecodesToPassengersToken(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	bitmap, err := gozxing.NewBinaryBitmapFromImage(drawPageRectangles(openPDF(t, printCards(plan.Coordinator, plan.Ana)).Page(1)))
	require.NoError(t, err)

	// The page holds nothing but the code, so the decoder need not search for it.
	result, err := qrcode.NewQRCodeReader().Decode(bitmap, map[gozxing.DecodeHintType]any{gozxing.DecodeHintType_PURE_BARCODE: true})

	require.NoError(t, err)
	assert.Equal(t, plan.Ana.QrToken, result.GetText())
}

func TestCardPrintsAccentedName(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	response := printCards(coordinator, coordinator.CreatePassenger("Núñez Nguyễn", nil))

	assert.Contains(t, readPDFText(t, response), "Núñez Nguyễn")
	assert.Empty(t, response.Header.Get("Incomplete-Passenger-Ids"))
}

func TestCardsReportEachNameThatFontLacks(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	first, second := plan.Coordinator.CreatePassenger("An 王", nil), plan.Coordinator.CreatePassenger("Bo 王", nil)

	response := printCards(plan.Coordinator, first, plan.Ben, second).RequireSuccess()

	assert.Equal(t, first.ID.String()+","+second.ID.String(), response.Header.Get("Incomplete-Passenger-Ids"))
}

func TestCardHoldsPassengersPhoto(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	var photo bytes.Buffer
	require.NoError(t, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, 400, 300)), nil))
	plan.Coordinator.UploadFile(http.MethodPut, "/passengers/"+plan.Ana.ID.String()+"/photo", "photo", photo.Bytes(), nil).RequireSuccess()

	page := openPDF(t, printCards(plan.Coordinator, plan.Ana, plan.Ben)).Page(1)

	assert.Len(t, page.Resources().Key("XObject").Keys(), 1)
}

func TestNinthCardStartsSecondSheet(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	assert.Equal(t, 2, openPDF(t, printCards(coordinator, createNumberedPassengers(coordinator, 9)...)).NumPage())
}

func TestCardsRefuseEmptySelectionAndAnotherOrganisationsPassenger(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)

	printCards(plan.Coordinator).RequireError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
	printCards(plan.Server.CreateOrganisation(), plan.Ana).RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestManifestHoldsWhatDriverNeedsInCallersLanguage(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip(openapi.RouteTypeMorning)
	fixture.Coordinator.PlanAbsence(fixture.Ben, apitest.Today, apitest.Today, "both").RequireSuccess()
	fixture.Coordinator.Patch("/users/me", apitest.JSON{"language": "es"}).RequireSuccess()

	text := readPDFText(t, fixture.Coordinator.Get(fixture.BuildPath("/manifest")))

	for _, expected := range []string{"11 de enero de 2027", "Daniel Reyes", "2 Alder Street", "07:40", "Ana Ruiz", "555 0199", "Ausencia prevista"} {
		assert.Contains(t, text, expected)
	}
}

func TestLongManifestContinuesOnNextPage(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.Route = plan.Coordinator.CreateRoute(openapi.RouteTypeAfternoon, createNumberedPassengers(plan.Coordinator, 12)...)
	plan.CreateTrip(apitest.Today)

	text := readPDFText(t, plan.Coordinator.Get(plan.BuildPath("/manifest")))

	_, secondPage, _ := strings.Cut(text, "Page 1 of 2")
	assert.Contains(t, secondPage, "Passenger 11")
}
