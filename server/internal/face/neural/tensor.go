// Package neural runs the layers of small convolutional networks on the CPU.
package neural

import (
	"image"
	"slices"
)

// Tensor is a grid of pixels in row-major order. The channels of a pixel are adjacent.
type Tensor struct {
	Height, Width, ChannelCount int
	Values                      []float32
}

// NewTensor returns a tensor of zeros.
func NewTensor(height, width, channelCount int) *Tensor {
	return &Tensor{Height: height, Width: width, ChannelCount: channelCount, Values: make([]float32, height*width*channelCount)}
}

// NormaliseImage returns the RGB values of source less meanRGB, divided by 255.
func NormaliseImage(source *image.NRGBA, meanRGB [3]float32) *Tensor {
	tensor := NewTensor(source.Rect.Dy(), source.Rect.Dx(), len(meanRGB))
	for row := range tensor.Height {
		for column := range tensor.Width {
			rgba, pixel := source.Pix[row*source.Stride+column*4:], tensor.GetPixel(row, column)
			for channel, mean := range meanRGB {
				pixel[channel] = (float32(rgba[channel]) - mean) / 255
			}
		}
	}
	return tensor
}

// GetPixel returns the channels of one pixel, without copying them.
func (t *Tensor) GetPixel(row, column int) []float32 {
	return t.Values[t.getOffset(row, column):][:t.ChannelCount]
}

func (t *Tensor) getOffset(row, column int) int {
	return (row*t.Width + column) * t.ChannelCount
}

// Clone returns a copy of t.
func (t *Tensor) Clone() *Tensor {
	clone := *t
	clone.Values = slices.Clone(t.Values)
	return &clone
}

// Add adds other to t in place and returns t. Where other is smaller in a dimension, it counts as zeros.
func (t *Tensor) Add(other *Tensor) *Tensor {
	for row := range other.Height {
		for column := range other.Width {
			sums := t.GetPixel(row, column)
			for channel, value := range other.GetPixel(row, column) {
				sums[channel] += value
			}
		}
	}
	return t
}

// ApplyReLU replaces the negative values of t with zero in place and returns t.
func (t *Tensor) ApplyReLU() *Tensor {
	for index, value := range t.Values {
		t.Values[index] = max(value, 0)
	}
	return t
}

// ApplyLeakyReLU multiplies the negative values of t by slope in place and returns t.
func (t *Tensor) ApplyLeakyReLU(slope float32) *Tensor {
	for index, value := range t.Values {
		t.Values[index] = max(value, slope*value)
	}
	return t
}
