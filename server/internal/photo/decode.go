// Package photo decodes uploaded images and stores passenger photos.
package photo

import (
	"bytes"
	"image"
	"image/color"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the format with package image.

	"daylift/server/internal/domain"
)

const maxPixelCount = 50_000_000

// acceptedFormats leaves out the other decoders that package imaging registers.
var acceptedFormats = []string{"jpeg", "png", "webp"}

// decodeSemaphore bounds memory: an image at maxPixelCount takes about 300 MB until it is scaled down.
var decodeSemaphore = make(chan struct{}, 2)

// Decode returns content as an upright, opaque image whose longer side is at most maxSide pixels.
// It checks the format and the pixel count before it decodes any pixel.
func Decode(content []byte, maxSide int) (*image.NRGBA, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || !slices.Contains(acceptedFormats, format) || header.Width == 0 || header.Height == 0 {
		return nil, domain.Errorf(domain.CodeInvalidImage, "the image is not a JPEG, PNG or WebP file")
	}
	if header.Width > maxPixelCount/header.Height {
		return nil, domain.Errorf(domain.CodeImageTooLarge, "the image of %d x %d exceeds %d pixels", header.Width, header.Height, maxPixelCount).
			WithLimit(maxPixelCount)
	}

	decodeSemaphore <- struct{}{}
	defer func() { <-decodeSemaphore }()
	decoded, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, domain.Errorf(domain.CodeInvalidImage, "the %s image is truncated or corrupt", format)
	}
	scaled := imaging.Fit(decoded, maxSide, maxSide, imaging.CatmullRom)
	if scaled.Rect.Empty() {
		return nil, domain.Errorf(domain.CodeInvalidImage, "the image of %d x %d is too narrow to scale", header.Width, header.Height)
	}
	if scaled.Opaque() {
		return scaled, nil
	}
	// JPEG has no alpha channel, and would show transparent pixels as black.
	return imaging.Overlay(imaging.New(scaled.Rect.Dx(), scaled.Rect.Dy(), color.White), scaled, image.Point{}, 1), nil
}
