package pdf

import (
	"bytes"
	"image/jpeg"
	"math"
	"strings"

	"github.com/boombuler/barcode/qr"
	"github.com/signintech/gopdf"

	"daylift/server/internal/domain"
)

type box struct{ left, top, width, height float64 }

func (b box) getRight() float64  { return b.left + b.width }
func (b box) getBottom() float64 { return b.top + b.height }

// listOutlinePoints returns the outline of the box with its corners rounded to radius.
func (b box) listOutlinePoints(radius float64) []gopdf.Point {
	const stepsPerCorner = 8
	left, top, right, bottom := b.left+radius, b.top+radius, b.getRight()-radius, b.getBottom()-radius
	var points []gopdf.Point
	for cornerIndex, centre := range []gopdf.Point{{X: right, Y: bottom}, {X: left, Y: bottom}, {X: left, Y: top}, {X: right, Y: top}} {
		for step := range stepsPerCorner + 1 {
			sin, cos := math.Sincos((float64(cornerIndex) + float64(step)/stepsPerCorner) * math.Pi / 2)
			points = append(points, gopdf.Point{X: centre.X + radius*cos, Y: centre.Y + radius*sin})
		}
	}
	return points
}

func (d *document) fillBox(area box, radius float64, fill color) {
	d.pdf.SetFillColor(fill.red, fill.green, fill.blue)
	d.pdf.Polygon(area.listOutlinePoints(radius), "F")
}

func (d *document) strokeBox(area box, radius float64) {
	d.setStroke(colorOutline)
	d.pdf.Polygon(area.listOutlinePoints(radius), "D")
}

func (d *document) drawRule(left, right, y float64, stroke color) {
	d.setStroke(stroke)
	d.pdf.Line(left, y, right, y)
}

func (d *document) setStroke(stroke color) {
	d.pdf.SetLineWidth(0.6)
	d.pdf.SetStrokeColor(stroke.red, stroke.green, stroke.blue)
}

// clipToBox shows only the part of draw that is inside area.
func (d *document) clipToBox(area box, radius float64, draw func()) {
	d.pdf.SaveGraphicsState()
	d.pdf.ClipPolygon(area.listOutlinePoints(radius))
	draw()
	d.pdf.RestoreGraphicsState()
}

// drawLogo draws the app's sun and van, without their background, in a square of side.
func (d *document) drawLogo(left, top, side float64) {
	unit := side / 64
	fill := func(x, y, width, height, radius float64, fill color) {
		d.fillBox(box{left + x*unit, top + y*unit, width * unit, height * unit}, radius*unit, fill)
	}
	fill(29, 2, 34, 34, 17, colorSun)
	fill(-2, 22, 60, 34, 9, colorPrimary)
	fill(0, 24, 56, 30, 7, colorWhite)
	fill(40, 37, 24, 17, 5, colorWhite)
	for _, x := range []float64{6, 22, 38} {
		fill(x, 30, 12, 9, 2, colorPrimary)
	}
	for _, x := range []float64{6, 40} {
		fill(x, 45, 18, 18, 9, colorPrimary)
		fill(x+3.5, 48.5, 11, 11, 5.5, colorWhite)
	}
}

// drawPortrait draws the middle of a JPEG photo in the square area, or the passenger's initials when photo is nil.
func (d *document) drawPortrait(passenger domain.Passenger, photo []byte, area box) {
	radius := area.width / 7
	if photo == nil {
		d.fillBox(area, radius, colorTint)
		d.drawCentredText(getInitials(passenger.Name), textStyle{bold, area.width * 0.36, colorPrimary}, area.left+area.width/2, area.top+area.height/2)
		return
	}
	size, err := jpeg.DecodeConfig(bytes.NewReader(photo))
	if err != nil {
		d.recordError(err)
		return
	}
	holder, err := gopdf.ImageHolderByBytes(photo)
	if err != nil {
		d.recordError(err)
		return
	}
	scale := area.width / float64(min(size.Width, size.Height))
	scaled := gopdf.Rect{W: float64(size.Width) * scale, H: float64(size.Height) * scale}
	d.clipToBox(area, radius, func() {
		d.recordError(d.pdf.ImageByHolder(holder, area.left-(scaled.W-area.width)/2, area.top-(scaled.H-area.height)/2, &scaled))
	})
}

func getInitials(name string) string {
	var initials []rune
	words := strings.Fields(name)
	for index, word := range words {
		if index == 0 || index == len(words)-1 {
			initials = append(initials, []rune(word)[0])
		}
	}
	return strings.ToUpper(string(initials))
}

// drawQRCode draws vector modules, which stay sharp on any printer. The caller leaves the quiet zone around area.
func (d *document) drawQRCode(content string, area box) {
	// Level Q still reads with a quarter of a worn card's code damaged.
	code, err := qr.Encode(content, qr.Q, qr.Auto)
	if err != nil {
		d.recordError(err)
		return
	}
	// overlap hides the hairlines that viewers draw between adjacent shapes.
	const overlap = 0.1
	moduleCount := code.Bounds().Dx()
	moduleSide := area.width / float64(moduleCount)
	d.pdf.SetFillColor(colorBlack.red, colorBlack.green, colorBlack.blue)
	for row := range moduleCount {
		for column := range moduleCount {
			if brightness, _, _, _ := code.At(column, row).RGBA(); brightness == 0 {
				d.pdf.RectFromUpperLeftWithStyle(area.left+float64(column)*moduleSide, area.top+float64(row)*moduleSide, moduleSide+overlap, moduleSide+overlap, "F")
			}
		}
	}
}
