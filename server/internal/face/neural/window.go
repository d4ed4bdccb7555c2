package neural

import (
	"math"
	"sync"
)

// CoreCount is the number of goroutines that share the output rows of a layer.
const CoreCount = 2

// Window is the square area of the input that yields one output pixel.
type Window struct {
	Size, Stride int
	// Padded selects TensorFlow's "same" padding instead of "valid".
	Padded bool
}

// getLayout returns the output's length along an axis of inputLength, and the padding before the input.
func (w Window) getLayout(inputLength int) (outputLength, padding int) {
	if !w.Padded {
		return (inputLength-w.Size)/w.Stride + 1, 0
	}
	outputLength = (inputLength + w.Stride - 1) / w.Stride
	// Of an odd total, the larger part goes after the input.
	return outputLength, max((outputLength-1)*w.Stride+w.Size-inputLength, 0) / 2
}

// mapPatches returns a tensor with one pixel for each position of the window. computePixel fills that
// pixel from patch: the values under the window by row, column and channel, with paddingValue outside the input.
func (w Window) mapPatches(input *Tensor, outputChannelCount int, paddingValue float32, computePixel func(outputPixel, patch []float32)) *Tensor {
	height, topPadding := w.getLayout(input.Height)
	width, leftPadding := w.getLayout(input.Width)
	output := NewTensor(height, width, outputChannelCount)
	var bands sync.WaitGroup
	for band := range CoreCount {
		bands.Go(func() {
			patch := NewTensor(w.Size, w.Size, input.ChannelCount)
			for row := band * height / CoreCount; row < (band+1)*height/CoreCount; row++ {
				for column := range width {
					copyPatch(patch, input, row*w.Stride-topPadding, column*w.Stride-leftPadding, paddingValue)
					computePixel(output.GetPixel(row, column), patch.Values)
				}
			}
		})
	}
	bands.Wait()
	return output
}

// copyPatch fills patch with the area of input that starts at top and left.
func copyPatch(patch, input *Tensor, top, left int, paddingValue float32) {
	startRow, endRow := max(top, 0), min(top+patch.Height, input.Height)
	startColumn, endColumn := max(left, 0), min(left+patch.Width, input.Width)
	if endRow-startRow < patch.Height || endColumn-startColumn < patch.Width {
		for index := range patch.Values {
			patch.Values[index] = paddingValue
		}
	}
	for row := startRow; row < endRow; row++ {
		values := input.Values[input.getOffset(row, startColumn):input.getOffset(row, endColumn)]
		copy(patch.Values[patch.getOffset(row-top, startColumn-left):], values)
	}
}

// PoolMaximum returns the maximum of each channel in each window.
func PoolMaximum(input *Tensor, window Window) *Tensor {
	return window.mapPatches(input, input.ChannelCount, -math.MaxFloat32, func(maxima, patch []float32) {
		copy(maxima, patch)
		for offset := len(maxima); offset < len(patch); offset += len(maxima) {
			for channel, value := range patch[offset : offset+len(maxima)] {
				maxima[channel] = max(maxima[channel], value)
			}
		}
	})
}

// PoolAverage returns the mean of each channel in each window. Padding counts as zeros.
func PoolAverage(input *Tensor, window Window) *Tensor {
	weight := 1 / float32(window.Size*window.Size)
	return window.mapPatches(input, input.ChannelCount, 0, func(means, patch []float32) {
		for index, value := range patch {
			means[index%len(means)] += weight * value
		}
	})
}
