package neural

import (
	"gonum.org/v1/gonum/blas"
	"gonum.org/v1/gonum/blas/blas32"
)

// Layer is one step of a network. Apply leaves input unchanged and is safe for concurrent use.
type Layer interface {
	Apply(input *Tensor) *Tensor
}

// Linear maps the channels of each pixel by one matrix and bias: a fully connected layer, or a 1×1 convolution.
type Linear struct {
	// transposedWeights has one row for each output channel, so that each output is one dot product.
	transposedWeights blas32.General
	bias              []float32
}

// NewLinear takes weights in TensorFlow's order, in which the output channel varies fastest.
func NewLinear(weights, bias []float32) Linear {
	outputCount, inputCount := len(bias), len(weights)/len(bias)
	transposed := make([]float32, len(weights))
	for index, weight := range weights {
		input, output := index/outputCount, index%outputCount
		transposed[output*inputCount+input] = weight
	}
	return Linear{
		transposedWeights: blas32.General{Rows: outputCount, Cols: inputCount, Stride: inputCount, Data: transposed},
		bias:              bias,
	}
}

// Apply implements Layer.
func (l Linear) Apply(input *Tensor) *Tensor {
	return Convolution{Window: Window{Size: 1, Stride: 1}, Filters: l}.Apply(input)
}

// mapPixel calls Gemv for one pixel. Gemm on a matrix of all patches is slower, because it splits each dot
// product into blocks of 64, and it would occupy every core.
func (l Linear) mapPixel(output, input []float32) {
	copy(output, l.bias)
	blas32.Gemv(blas.NoTrans, 1, l.transposedWeights, toVector(input), 1, toVector(output))
}

// Convolution applies Filters to all the values of each window.
type Convolution struct {
	Window  Window
	Filters Linear
}

// Apply implements Layer.
func (c Convolution) Apply(input *Tensor) *Tensor {
	return c.Window.mapPatches(input, len(c.Filters.bias), 0, c.Filters.mapPixel)
}

// SeparableConvolution filters each channel on its own, then mixes the channels.
type SeparableConvolution struct {
	Window Window
	// DepthwiseFilter is indexed by window row, window column and channel.
	DepthwiseFilter []float32
	Pointwise       Linear
}

// Apply implements Layer.
func (c SeparableConvolution) Apply(input *Tensor) *Tensor {
	return c.Pointwise.Apply(c.Window.mapPatches(input, input.ChannelCount, 0, c.filterChannels))
}

func (c SeparableConvolution) filterChannels(sums, patch []float32) {
	for offset := 0; offset < len(patch); offset += len(sums) {
		values, weights := patch[offset:][:len(sums)], c.DepthwiseFilter[offset:][:len(sums)]
		for channel := range sums {
			sums[channel] += weights[channel] * values[channel]
		}
	}
}

func toVector(values []float32) blas32.Vector {
	return blas32.Vector{N: len(values), Inc: 1, Data: values}
}
