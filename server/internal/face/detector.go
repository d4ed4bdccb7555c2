package face

import (
	"cmp"
	"fmt"
	"image"
	"image/color"
	"math"
	"slices"

	"github.com/disintegration/imaging"
	"gonum.org/v1/gonum/spatial/r2"

	"daylift/server/internal/face/neural"
)

const (
	minConfidence = 0.5
	// maxOverlap is the overlap above which two boxes show the same face.
	maxOverlap = 0.5
	// cellSize is the side of one output cell, in input pixels.
	cellSize       = 32
	leakyReLUSlope = 0.1
)

var (
	detectorMeanRGB = [3]float32{117.001, 114.697, 97.404}
	// anchors are the box sizes, in cells, that the predictions of a cell are relative to.
	anchors = []r2.Vec{
		{X: 1.603231, Y: 2.094468}, {X: 6.041143, Y: 7.080126}, {X: 2.882459, Y: 3.518061},
		{X: 4.266906, Y: 5.178857}, {X: 9.041765, Y: 10.66308},
	}
)

// detector finds faces with a Tiny YOLOv2 network.
type detector struct {
	stages []detectorStage
	head   neural.Linear
}

type detectorStage struct {
	convolution neural.Layer
	pooling     neural.Window
}

type detection struct {
	box        box
	confidence float64
}

func newDetector(weights neural.Weights) detector {
	pooling := neural.Window{Size: 2, Stride: 2, Padded: true}
	stages := []detectorStage{{weights.BuildConvolution("conv0", neural.Window{Size: 3, Stride: 1}), pooling}}
	for index := 1; index <= 5; index++ {
		stages = append(stages, detectorStage{weights.BuildSeparableConvolution(fmt.Sprintf("conv%d", index), sizePreservingWindow), pooling})
	}
	stages[len(stages)-1].pooling.Stride = 1
	return detector{stages: stages, head: neural.NewLinear(weights["conv8/filters"], weights["conv8/bias"])}
}

// detectFaces returns one box for each face in source. inputSizes must be in descending order.
func (d detector) detectFaces(source image.Image, inputSizes []int) []box {
	sourceLength := max(source.Bounds().Dx(), source.Bounds().Dy())
	var detections []detection
	resized := source
	for _, inputSize := range inputSizes {
		resized = scaleImage(resized, float64(inputSize)/float64(max(resized.Bounds().Dx(), resized.Bounds().Dy())))
		sourcePixelsPerCell := cellSize * float64(sourceLength) / float64(inputSize)
		detections = append(detections, decodeDetections(d.predictCells(resized), sourcePixelsPerCell)...)
	}
	return suppressDuplicates(detections)
}

func (d detector) predictCells(resized image.Image) *neural.Tensor {
	// Training padded images with black, below and to the right. Whole cells of padding would only cost time.
	roundUpToCells := func(length int) int { return (length + cellSize - 1) / cellSize * cellSize }
	canvas := imaging.New(roundUpToCells(resized.Bounds().Dx()), roundUpToCells(resized.Bounds().Dy()), color.Black)

	features := neural.NormaliseImage(imaging.Paste(canvas, resized, image.Point{}), detectorMeanRGB)
	for _, stage := range d.stages {
		// The activation is monotonic, so pooling first gives the same result from fewer values.
		features = neural.PoolMaximum(stage.convolution.Apply(features), stage.pooling).ApplyLeakyReLU(leakyReLUSlope)
	}
	return d.head.Apply(features)
}

// decodeDetections reads the network's output: x, y, width, height and confidence for each anchor of each cell.
func decodeDetections(cells *neural.Tensor, sourcePixelsPerCell float64) []detection {
	var detections []detection
	for row := range cells.Height {
		for column := range cells.Width {
			for index, anchor := range anchors {
				prediction := cells.GetPixel(row, column)[index*5:]
				confidence := computeSigmoid(prediction[4])
				if confidence < minConfidence {
					continue
				}
				centre := r2.Vec{X: float64(column) + computeSigmoid(prediction[0]), Y: float64(row) + computeSigmoid(prediction[1])}
				size := r2.Vec{X: anchor.X * math.Exp(float64(prediction[2])), Y: anchor.Y * math.Exp(float64(prediction[3]))}
				detections = append(detections, detection{
					box:        box{centre: r2.Scale(sourcePixelsPerCell, centre), size: r2.Scale(sourcePixelsPerCell, size)},
					confidence: confidence,
				})
			}
		}
	}
	return detections
}

// suppressDuplicates keeps the most confident box of each face.
func suppressDuplicates(detections []detection) []box {
	slices.SortFunc(detections, func(first, second detection) int { return cmp.Compare(second.confidence, first.confidence) })
	var boxes []box
	for _, candidate := range detections {
		if !slices.ContainsFunc(boxes, func(kept box) bool { return measureOverlap(kept, candidate.box) > maxOverlap }) {
			boxes = append(boxes, candidate.box)
		}
	}
	return boxes
}

func computeSigmoid(value float32) float64 {
	return 1 / (1 + math.Exp(-float64(value)))
}
