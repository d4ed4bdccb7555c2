package face

import (
	"image"
	"math"

	"github.com/disintegration/imaging"
	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"
)

// scaleImage resizes source by scale, with antialiasing.
func scaleImage(source image.Image, scale float64) *image.NRGBA {
	scaleLength := func(length int) int { return max(int(math.Round(float64(length)*scale)), 1) }
	return imaging.Resize(source, scaleLength(source.Bounds().Dx()), scaleLength(source.Bounds().Dy()), imaging.Linear)
}

// transformImage draws source through transform into a black square of outputSize.
// It does not antialias, so transform must not shrink source by much.
func transformImage(source image.Image, transform similarity, outputSize int) *image.NRGBA {
	output := image.NewRGBA(image.Rect(0, 0, outputSize, outputSize))
	matrix := f64.Aff3{
		transform.cosine, -transform.sine, transform.translation.X,
		transform.sine, transform.cosine, transform.translation.Y,
	}
	draw.ApproxBiLinear.Transform(output, matrix, source, source.Bounds(), draw.Src, nil)
	return imaging.Clone(output)
}
