// Package pdf renders passenger cards and trip manifests for printing. Lengths are in points, from the top left.
package pdf

import (
	"cmp"
	"strings"

	"codeberg.org/go-fonts/liberation/liberationsansbold"
	"codeberg.org/go-fonts/liberation/liberationsansregular"
	"github.com/google/uuid"
	"github.com/signintech/gopdf"
	"golang.org/x/text/unicode/norm"

	"daylift/server/internal/domain"
	"daylift/server/internal/i18n"
)

// A page has the width of A4 and the height of US Letter, so that it prints unscaled on both.
const (
	pageWidth  = 595.0
	pageHeight = 792.0
)

const (
	regular = "regular"
	bold    = "bold"
)

type color struct{ red, green, blue uint8 }

// The colours of the app's light theme.
var (
	colorPrimary   = color{0x0B, 0x6F, 0xA1}
	colorTint      = color{0xE6, 0xF3, 0xFA}
	colorSun       = color{0xF4, 0xC2, 0x4B}
	colorText      = color{0x0F, 0x17, 0x2A}
	colorSecondary = color{0x47, 0x55, 0x69}
	colorOutline   = color{0x94, 0xA3, 0xB8}
	colorError     = color{0xB9, 0x1C, 0x1C}
	colorWhite     = color{0xFF, 0xFF, 0xFF}
	colorBlack     = color{}
)

type textStyle struct {
	font  string
	size  float64
	color color
}

func (style textStyle) getLineHeight() float64 { return style.size * 1.25 }

// File is a rendered PDF.
type File struct {
	Content []byte
	// IncompletePassengerIDs lists the passengers whose names hold characters that the font lacks.
	IncompletePassengerIDs []uuid.UUID
}

// document keeps the first drawing error for finish to return, so that layout code reads as layout.
type document struct {
	pdf                    gopdf.GoPdf
	language               string
	missingGlyphCount      int
	incompletePassengerIDs []uuid.UUID
	err                    error
}

func startDocument(language, title string) (*document, error) {
	d := &document{language: language}
	d.pdf.Start(gopdf.Config{PageSize: gopdf.Rect{W: pageWidth, H: pageHeight}})
	d.pdf.SetInfo(gopdf.PdfInfo{Title: title, Creator: "Daylift"})
	option := gopdf.TtfOption{
		OnGlyphNotFound:           func(rune) { d.missingGlyphCount++ },
		OnGlyphNotFoundSubstitute: func(rune) rune { return '□' },
	}
	d.recordError(d.pdf.AddTTFFontDataWithOption(regular, liberationsansregular.TTF, option))
	d.recordError(d.pdf.AddTTFFontDataWithOption(bold, liberationsansbold.TTF, option))
	return d, d.err
}

func (d *document) finish() (File, error) {
	content, err := d.pdf.GetBytesPdfReturnErr()
	return File{Content: content, IncompletePassengerIDs: d.incompletePassengerIDs}, cmp.Or(d.err, err)
}

func (d *document) recordError(err error) {
	d.err = cmp.Or(d.err, err)
}

func (d *document) translate(messageID string, values i18n.Values) string {
	return i18n.Translate(d.language, "print."+messageID, values)
}

// checkName records the passenger if the font cannot print their whole name.
func (d *document) checkName(passenger domain.Passenger) {
	countBefore := d.missingGlyphCount
	d.measureText(passenger.Name, textStyle{font: bold, size: 1})
	if d.missingGlyphCount > countBefore {
		d.incompletePassengerIDs = append(d.incompletePassengerIDs, passenger.ID)
	}
}

func (d *document) measureText(text string, style textStyle) float64 {
	d.recordError(d.pdf.SetFont(style.font, "", style.size))
	width, err := d.pdf.MeasureTextWidth(text)
	d.recordError(err)
	return width
}

// wrapText breaks text into lines of at most width. It composes accents, which gopdf does not position.
func (d *document) wrapText(text string, style textStyle, width float64) []string {
	text = norm.NFC.String(domain.CollapseSpaces(text))
	if text == "" {
		return nil
	}
	d.recordError(d.pdf.SetFont(style.font, "", style.size))
	lines, err := d.pdf.SplitTextWithWordWrap(text, width)
	d.recordError(err)
	return lines
}

// drawLines draws lines downwards from top, and returns the y below them.
func (d *document) drawLines(lines []string, style textStyle, left, top float64) float64 {
	d.recordError(d.pdf.SetFont(style.font, "", style.size))
	d.pdf.SetTextColor(style.color.red, style.color.green, style.color.blue)
	for _, line := range lines {
		d.pdf.SetXY(left, top+style.size)
		d.recordError(d.pdf.Text(line))
		top += style.getLineHeight()
	}
	return top
}

// drawLabel draws text on one line, cut with an ellipsis where it exceeds width.
func (d *document) drawLabel(text string, style textStyle, left, top, width float64) {
	lines := d.wrapText(text, style, width)
	if len(lines) > 1 {
		lines = []string{strings.TrimSpace(d.wrapText(text, style, width-style.size)[0]) + "…"}
	}
	d.drawLines(lines, style, left, top)
}

// drawCentredText draws one short line around the point centreX, centreY.
func (d *document) drawCentredText(text string, style textStyle, centreX, centreY float64) {
	d.drawLines([]string{text}, style, centreX-d.measureText(text, style)/2, centreY-style.size*0.65)
}
