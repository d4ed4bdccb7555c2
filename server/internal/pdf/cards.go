package pdf

import (
	"slices"
	"strings"

	"daylift/server/internal/domain"
	"daylift/server/internal/i18n"
)

// A card has the size of a bank card, 85.6 by 54 mm.
const (
	cardWidth       = 242.6
	cardHeight      = 153.0
	cardRadius      = 9.0
	cardPadding     = 12.0
	cardGap         = 16.0
	cardColumnCount = 2
	cardRowCount    = 4
)

// RenderCards returns sheets of wallet-sized cards for active passengers.
func RenderCards(language string, printout domain.Printout, passengers []domain.Passenger) (File, error) {
	d, err := startDocument(language, i18n.Translate(language, "print.card.title", nil))
	if err != nil {
		return File{}, err
	}
	left := (pageWidth - cardColumnCount*(cardWidth+cardGap) + cardGap) / 2
	top := (pageHeight - cardRowCount*(cardHeight+cardGap) + cardGap) / 2
	for sheet := range slices.Chunk(passengers, cardColumnCount*cardRowCount) {
		d.pdf.AddPage()
		d.drawCentredText(d.translate("card.sheet", nil), textStyle{regular, 8, colorSecondary}, pageWidth/2, top-20)
		for index, passenger := range sheet {
			column, row := float64(index%cardColumnCount), float64(index/cardColumnCount)
			d.drawCard(printout, passenger, box{left + column*(cardWidth+cardGap), top + row*(cardHeight+cardGap), cardWidth, cardHeight})
		}
	}
	return d.finish()
}

func (d *document) drawCard(printout domain.Printout, passenger domain.Passenger, card box) {
	const bandHeight, portraitSide, codeSide = 26.0, 62.0, 86.0
	left, top := card.left+cardPadding, card.top+bandHeight+cardPadding
	d.clipToBox(card, cardRadius, func() { d.fillBox(box{card.left, card.top, card.width, bandHeight}, 0, colorPrimary) })
	d.strokeBox(card, cardRadius)
	d.drawLogo(left, card.top+4, 18)
	d.drawLabel(printout.Organisation.Name, textStyle{bold, 10, colorWhite}, left+25, card.top+6.5, card.width-2*cardPadding-25)

	code := box{card.getRight() - cardPadding - codeSide, top, codeSide, codeSide}
	d.drawQRCode(*passenger.QRToken, code)
	d.drawPortrait(passenger, printout.PhotoByPassengerID[passenger.ID], box{left, top - 3, portraitSide, portraitSide})
	nameTop, footerTop := top+portraitSide, card.getBottom()-17
	d.drawCardName(passenger, box{left, nameTop, code.left - cardPadding - left, footerTop - nameTop})

	footer := d.translate("card.noPhone", nil)
	if phone := printout.Organisation.Phone; phone != "" {
		footer = d.translate("card.phone", i18n.Values{"Phone": phone})
	}
	d.drawLabel(footer, textStyle{regular, 7, colorSecondary}, left, footerTop+1, card.width-2*cardPadding)
}

// drawCardName uses the largest type in which the whole name fits area, and breaks a word only below minWholeWordSize.
func (d *document) drawCardName(passenger domain.Passenger, area box) {
	const minWholeWordSize = 7
	d.checkName(passenger)
	for style := (textStyle{bold, 14, colorText}); ; style.size *= 0.95 {
		lines := d.wrapText(passenger.Name, style, area.width)
		breaksWord := len(strings.Fields(strings.Join(lines, " "))) > len(strings.Fields(passenger.Name))
		if float64(len(lines))*style.getLineHeight() <= area.height && (!breaksWord || style.size < minWholeWordSize) {
			d.drawLines(lines, style, area.left, area.top)
			return
		}
	}
}
