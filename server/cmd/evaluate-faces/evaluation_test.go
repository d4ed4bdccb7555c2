package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"daylift/server/internal/domain"
)

func buildSample(personName string, coordinate float32) sample {
	return sample{personName: personName, reference: domain.FaceEmbedding{coordinate}, frame: domain.FaceEmbedding{coordinate}}
}

func TestEvaluateSamplesScoresEachPairOnce(t *testing.T) {
	actual := evaluateSamples([]sample{
		buildSample("ana", 0),
		buildSample("ana", 0.3),
		buildSample("ben", 0.6),
		buildSample("ben", 2),
	})

	assert.Equal(t, acceptRate{acceptedCount: 1, pairCount: 2}, actual.samePerson)
	assert.Equal(t, acceptRate{acceptedCount: 1, pairCount: 4}, actual.differentPeople)
}

func TestEvaluateSamplesRejectsPairsWithoutAFace(t *testing.T) {
	actual := evaluateSamples([]sample{{personName: "ana"}, {personName: "ana"}})

	assert.Equal(t, evaluation{samePerson: acceptRate{pairCount: 1}, noFaceCount: 2}, actual)
}
