package face

import (
	"fmt"
	"image"

	"gonum.org/v1/gonum/spatial/r2"

	"daylift/server/internal/face/neural"
)

const (
	landmarkCount     = 68
	landmarkInputSize = 112
	// A box ratio is the side of a face's box divided by the extent of its landmarks.
	typicalBoxRatio = 1.3
	maxBoxRatio     = 1.5
)

// landmarkLocator finds the 68 points of the iBUG layout with a densely connected network.
type landmarkLocator struct {
	blocks []denseBlock
	head   neural.Linear
}

// denseBlock halves the resolution, then feeds each layer the sum of all earlier outputs.
type denseBlock struct {
	downsampling neural.Layer
	layers       []neural.Layer
}

func newLandmarkLocator(weights neural.Weights) landmarkLocator {
	downsamplingWindow := neural.Window{Size: 3, Stride: 2, Padded: true}
	blocks := make([]denseBlock, 4)
	for index := range blocks {
		block, prefix := &blocks[index], fmt.Sprintf("dense%d/", index)
		if index == 0 {
			block.downsampling = weights.BuildConvolution(prefix+"conv0", downsamplingWindow)
		} else {
			block.downsampling = weights.BuildSeparableConvolution(prefix+"conv0", downsamplingWindow)
		}
		for _, name := range []string{"conv1", "conv2", "conv3"} {
			block.layers = append(block.layers, weights.BuildSeparableConvolution(prefix+name, sizePreservingWindow))
		}
	}
	return landmarkLocator{blocks: blocks, head: neural.NewLinear(weights["fc/weights"], weights["fc/bias"])}
}

// locateLandmarks returns the landmarks of the face in faceBox, in the pixels of source.
func (l landmarkLocator) locateLandmarks(source image.Image, faceBox box) []r2.Vec {
	landmarks := l.predictLandmarks(source, faceBox)
	// The detector's box is too wide around a small face, which makes the landmarks inexact.
	if extent := enclosePoints(landmarks); faceBox.getSide() > maxBoxRatio*extent.getSide() {
		return l.predictLandmarks(source, box{centre: extent.centre, size: r2.Scale(typicalBoxRatio, extent.size)})
	}
	return landmarks
}

func (l landmarkLocator) predictLandmarks(source image.Image, faceBox box) []r2.Vec {
	side := faceBox.getSide()
	origin := r2.Sub(faceBox.centre, r2.Vec{X: side / 2, Y: side / 2})
	scale := landmarkInputSize / side
	crop := transformImage(source, similarity{cosine: scale, translation: r2.Scale(-scale, origin)}, landmarkInputSize)

	features := neural.NormaliseImage(crop, faceMeanRGB)
	for _, block := range l.blocks {
		features = block.apply(features)
	}
	coordinates := l.head.Apply(averagePixels(features)).Values

	landmarks := make([]r2.Vec, landmarkCount)
	for index := range landmarks {
		relative := r2.Vec{X: float64(coordinates[2*index]), Y: float64(coordinates[2*index+1])}
		landmarks[index] = r2.Add(origin, r2.Scale(side, relative))
	}
	return landmarks
}

func (b denseBlock) apply(input *neural.Tensor) *neural.Tensor {
	sum := b.downsampling.Apply(input).ApplyReLU()
	for _, layer := range b.layers {
		sum.Add(layer.Apply(sum.Clone().ApplyReLU()))
	}
	return sum.ApplyReLU()
}
