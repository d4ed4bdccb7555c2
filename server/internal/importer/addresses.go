package importer

import (
	"unicode/utf8"

	"daylift/server/internal/address"
	"daylift/server/internal/domain"
	"daylift/server/internal/spreadsheet"
)

const (
	maxAddressRowCount = 500_000
	maxAddressLength   = 500
)

// placeHeadings are common to both kinds of file.
var placeHeadings = map[field]string{
	fieldCity:      "city, town, ciudad, localidad, población, municipio",
	fieldRegion:    "region, state, province, provincia",
	fieldPostcode:  "postcode, postal code, zip, zip code, código postal, CP",
	fieldLatitude:  "latitude, lat, latitud",
	fieldLongitude: "longitude, lon, lng, long, longitud",
}

// addressVocabulary has no unit: the vehicle stops at the building, so its units are one address.
var addressVocabulary = newVocabulary(placeHeadings, map[field]string{
	fieldHouseNumber: "number, house number, número",
	fieldStreet:      "street, address, calle, dirección",
})

// ParseAddresses returns the valid places of an OpenAddresses file and the number of other rows.
func ParseAddresses(content []byte) (places []domain.Place, invalidCount int, err error) {
	table, err := spreadsheet.ReadTable(content, addressVocabulary.isHeading)
	if err != nil {
		return nil, 0, err
	}
	columns, _ := addressVocabulary.mapColumns(table.Header)
	if err := columns.requireFields(fieldLongitude, fieldLatitude, fieldStreet); err != nil {
		return nil, 0, err
	}
	err = table.VisitRows(maxAddressRowCount, func(row spreadsheet.Row) {
		cells := record{row: row, columns: columns}
		point, isValid := parseCoordinates(cells.getNumberText(fieldLatitude), cells.getNumberText(fieldLongitude))
		text := cells.getAddress()
		isShifted := len(row.Cells) > len(table.Header.Cells)
		if !isValid || isShifted || utf8.RuneCountInString(text) > maxAddressLength || !address.ParseKey(text).HasStreetName() {
			invalidCount++
			return
		}
		places = append(places, domain.Place{Address: text, Lat: point.Lat, Lng: point.Lng})
	})
	return places, invalidCount, err
}
