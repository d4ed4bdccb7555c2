package face

import (
	"image"

	"gonum.org/v1/gonum/spatial/r2"
)

const (
	chipSize = 150
	// chipPadding is the margin on each side of the mean face, as a share of its size.
	chipPadding = 0.25
)

// meanFace is where dlib's face chips, on which the embedding network was trained, have each landmark
// in a unit square. The eyebrows, the lower lip and the jaw move with expression and are not used.
var meanFace = []struct {
	landmarkIndex int
	x, y          float64
}{
	// Nose
	{27, 0.4901, 0.2034}, {28, 0.4901, 0.3070}, {29, 0.4901, 0.4098}, {30, 0.4901, 0.5156},
	{31, 0.3669, 0.5873}, {32, 0.4260, 0.6093}, {33, 0.4901, 0.6281}, {34, 0.5542, 0.6093}, {35, 0.6134, 0.5873},
	// Eyes
	{36, 0.1217, 0.2164}, {37, 0.1871, 0.1788}, {38, 0.2658, 0.1799},
	{39, 0.3346, 0.2317}, {40, 0.2609, 0.2451}, {41, 0.1827, 0.2441},
	{42, 0.6456, 0.2317}, {43, 0.7144, 0.1799}, {44, 0.7931, 0.1788},
	{45, 0.8585, 0.2164}, {46, 0.7975, 0.2441}, {47, 0.7193, 0.2451},
	// Upper lip
	{48, 0.2541, 0.7802}, {49, 0.3410, 0.7454}, {50, 0.4289, 0.7274}, {51, 0.4901, 0.7426},
	{52, 0.5514, 0.7274}, {53, 0.6393, 0.7454}, {54, 0.7261, 0.7802},
	{60, 0.2904, 0.7848}, {61, 0.4281, 0.7787}, {62, 0.4901, 0.7853}, {63, 0.5522, 0.7787}, {64, 0.6899, 0.7848},
}

// alignFace returns the chip of a face: upright, centred and of a fixed size.
func alignFace(source image.Image, landmarks []r2.Vec) *image.NRGBA {
	var sourcePoints, chipPoints []r2.Vec
	for _, point := range meanFace {
		sourcePoints = append(sourcePoints, landmarks[point.landmarkIndex])
		chipPoints = append(chipPoints, r2.Scale(chipSize/(1+2*chipPadding), r2.Vec{X: point.x + chipPadding, Y: point.y + chipPadding}))
	}
	return transformImage(source, fitSimilarity(sourcePoints, chipPoints), chipSize)
}
