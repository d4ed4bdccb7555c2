package neural

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func buildGrid(side int, values ...float32) *Tensor {
	return &Tensor{Height: side, Width: side, ChannelCount: 1, Values: values}
}

func buildPixel(channels ...float32) *Tensor {
	return &Tensor{Height: 1, Width: 1, ChannelCount: len(channels), Values: channels}
}

func TestLinearReadsWeightsInTensorFlowOrder(t *testing.T) {
	layer := NewLinear([]float32{1, 2, 3, 4, 5, 6}, []float32{100, 200, 300})

	assert.Equal(t, buildPixel(141, 252, 363), layer.Apply(buildPixel(1, 10)))
}

func TestConvolutionPadsAfterTheInputWhenThePaddingIsOdd(t *testing.T) {
	sumLayer := Convolution{Window: Window{Size: 3, Stride: 2, Padded: true}, Filters: NewLinear(slices.Repeat([]float32{1}, 9), []float32{0})}

	assert.Equal(t, buildGrid(2, 9, 6, 6, 4), sumLayer.Apply(buildGrid(4, slices.Repeat([]float32{1}, 16)...)))
}

func TestSeparableConvolutionFiltersEachChannelBeforeMixing(t *testing.T) {
	layer := SeparableConvolution{
		Window:          Window{Size: 1, Stride: 1},
		DepthwiseFilter: []float32{2, 3},
		Pointwise:       NewLinear([]float32{1, 10}, []float32{0}),
	}

	assert.Equal(t, buildPixel(62), layer.Apply(buildPixel(1, 2)))
}

func TestPoolMaximumIgnoresPadding(t *testing.T) {
	actual := PoolMaximum(buildGrid(2, -1, -2, -3, -4), Window{Size: 2, Stride: 1, Padded: true})

	assert.Equal(t, buildGrid(2, -1, -2, -3, -4), actual)
}

func TestPoolAverageWithoutPaddingDropsTheRemainder(t *testing.T) {
	actual := PoolAverage(buildGrid(3, 1, 2, 99, 3, 6, 99, 99, 99, 99), Window{Size: 2, Stride: 2})

	assert.Equal(t, buildGrid(1, 3), actual)
}
