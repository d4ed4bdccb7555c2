package face

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"gonum.org/v1/gonum/spatial/r2"
)

func TestFitSimilarityRecoversRotationScaleAndTranslation(t *testing.T) {
	sourcePoints := []r2.Vec{{X: 0, Y: 0}, {X: 2, Y: 0}, {X: 2, Y: 2}, {X: 0, Y: 2}}
	turnedAndTripled := []r2.Vec{{X: 10, Y: 20}, {X: 10, Y: 26}, {X: 4, Y: 26}, {X: 4, Y: 20}}

	assert.Equal(t, similarity{cosine: 0, sine: 3, translation: r2.Vec{X: 10, Y: 20}}, fitSimilarity(sourcePoints, turnedAndTripled))
}
