package importer

import (
	"math"
	"strconv"
	"strings"

	"golang.org/x/text/width"

	"daylift/server/internal/domain"
)

// axis is latitude or longitude.
type axis struct {
	maxDegrees     float64
	positiveLetter string
	negativeLetter string
}

var (
	latitudeAxis  = axis{maxDegrees: 90, positiveLetter: "N", negativeLetter: "S"}
	longitudeAxis = axis{maxDegrees: 180, positiveLetter: "E", negativeLetter: "W"}
)

// decimalReplacer can read every comma as a decimal comma: no coordinate reaches a thousand.
var decimalReplacer = strings.NewReplacer(",", ".", "−", "-", "–", "-", "°", "", "º", "")

// parseCoordinates refuses 0,0, which geocoders write for an address that they did not find.
func parseCoordinates(latitudeText, longitudeText string) (point domain.Coordinates, isValid bool) {
	lat, isLatitudeValid := parseDegrees(latitudeText, latitudeAxis)
	lng, isLongitudeValid := parseDegrees(longitudeText, longitudeAxis)
	return domain.Coordinates{Lat: lat, Lng: lng}, isLatitudeValid && isLongitudeValid && (lat != 0 || lng != 0)
}

// parseDegrees reads decimal degrees with either a sign or a trailing hemisphere letter.
func parseDegrees(text string, axis axis) (degrees float64, isValid bool) {
	text = strings.ToUpper(decimalReplacer.Replace(width.Narrow.String(strings.TrimPrefix(text, "'"))))
	if magnitude, isNegative := strings.CutSuffix(text, axis.negativeLetter); isNegative {
		text = "-" + magnitude
	} else if magnitude, isPositive := strings.CutSuffix(text, axis.positiveLetter); isPositive {
		text = "+" + magnitude
	}
	degrees, err := strconv.ParseFloat(strings.TrimSpace(text), 64)
	// The comparison is false for NaN too.
	return degrees, err == nil && math.Abs(degrees) <= axis.maxDegrees
}
