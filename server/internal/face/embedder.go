package face

import (
	"image"
	"strings"

	"github.com/disintegration/imaging"

	"daylift/server/internal/domain"
	"daylift/server/internal/face/neural"
)

const embeddingLength = 128

var residualBlockNames = []string{
	"conv32_1", "conv32_2", "conv32_3",
	"conv64_down", "conv64_1", "conv64_2", "conv64_3",
	"conv128_down", "conv128_1", "conv128_2",
	"conv256_down", "conv256_1", "conv256_2",
	"conv256_down_out",
}

// embedder maps a chip to its embedding with dlib's ResNet-29.
type embedder struct {
	stem   neural.Convolution
	blocks []residualBlock
	head   neural.Linear
}

type residualBlock struct {
	first, second neural.Convolution
	downsamples   bool
}

func newEmbedder(weights neural.Weights) embedder {
	var blocks []residualBlock
	for _, name := range residualBlockNames {
		downsamples, firstWindow := strings.Contains(name, "_down"), sizePreservingWindow
		if downsamples {
			firstWindow = neural.Window{Size: 3, Stride: 2}
		}
		blocks = append(blocks, residualBlock{
			first:       buildScaledConvolution(weights, name+"/conv1", firstWindow),
			second:      buildScaledConvolution(weights, name+"/conv2", sizePreservingWindow),
			downsamples: downsamples,
		})
	}
	return embedder{
		stem:   buildScaledConvolution(weights, "conv32_down", neural.Window{Size: 7, Stride: 2}),
		blocks: blocks,
		head:   neural.NewLinear(weights["fc"], make([]float32, embeddingLength)),
	}
}

// buildScaledConvolution folds the per-channel scaling that follows a convolution into its filters and bias.
func buildScaledConvolution(weights neural.Weights, prefix string, window neural.Window) neural.Convolution {
	scales, offsets := weights[prefix+"/scale/weights"], weights[prefix+"/scale/biases"]
	filters, bias := weights[prefix+"/conv/filters"], weights[prefix+"/conv/bias"]
	for index := range filters {
		filters[index] *= scales[index%len(scales)]
	}
	for channel := range bias {
		bias[channel] = bias[channel]*scales[channel] + offsets[channel]
	}
	return neural.Convolution{Window: window, Filters: neural.NewLinear(filters, bias)}
}

func (e embedder) embedChip(chip *image.NRGBA) domain.FaceEmbedding {
	features := e.stem.Apply(neural.NormaliseImage(chip, faceMeanRGB))
	features = neural.PoolMaximum(features, neural.Window{Size: 3, Stride: 2}).ApplyReLU()
	for _, block := range e.blocks {
		features = block.apply(features)
	}
	return e.head.Apply(averagePixels(features)).Values
}

// embedChipWithMirror returns the mean of the embeddings of chip and its mirror image.
func (e embedder) embedChipWithMirror(chip *image.NRGBA) domain.FaceEmbedding {
	embedding := e.embedChip(chip)
	for index, mirrored := range e.embedChip(imaging.FlipH(chip)) {
		embedding[index] = (embedding[index] + mirrored) / 2
	}
	return embedding
}

func (b residualBlock) apply(input *neural.Tensor) *neural.Tensor {
	residual := b.second.Apply(b.first.Apply(input).ApplyReLU())
	if !b.downsamples {
		return residual.Add(input).ApplyReLU()
	}
	// The shortcut can have more pixels than the residual, and the residual more channels.
	shortcut := neural.PoolAverage(input, neural.Window{Size: 2, Stride: 2})
	return neural.NewTensor(shortcut.Height, shortcut.Width, residual.ChannelCount).Add(shortcut).Add(residual).ApplyReLU()
}
