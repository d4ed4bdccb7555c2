package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"daylift/server/internal/domain"
)

func TestScoreFacesFallsWithDistance(t *testing.T) {
	expectedByDistance := map[float32]float64{0: 0.99, 0.489: 0.80, 0.491: 0.79, 0.555: 0.60, 1: 0}
	for distance, expected := range expectedByDistance {
		assert.InDelta(t, expected, domain.ScoreFaces(domain.FaceEmbedding{0, 0}, domain.FaceEmbedding{0, distance}), 1e-9, "distance %v", distance)
	}
}

func TestScoreFacesIsZeroWithoutAFace(t *testing.T) {
	assert.Zero(t, domain.ScoreFaces(domain.FaceEmbedding{0}, nil))
}
