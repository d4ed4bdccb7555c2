package domain

import (
	"math"

	"github.com/google/uuid"
)

// minReferenceFaceWidth is in pixels. A narrower face has too little detail to be a reference.
const minReferenceFaceWidth = 80

// FaceEmbedding describes a face. The embeddings of one person are close in Euclidean distance.
type FaceEmbedding = List[float32]

// FaceReference is a passenger's enrolled face. The photo itself is not kept.
type FaceReference struct {
	OrgID       uuid.UUID `gorm:"primaryKey"`
	PassengerID uuid.UUID `gorm:"primaryKey"`
	Embedding   FaceEmbedding
}

// FaceAnalysis is what the face model finds in one image. Without a face, it is the zero value.
type FaceAnalysis struct {
	FaceCount int
	// FaceWidth is the width of the largest face, in pixels.
	FaceWidth int
	// Embedding is that of the largest face.
	Embedding FaceEmbedding
}

// ValidateAsReference returns an error unless the image shows exactly one face of sufficient size.
func (a FaceAnalysis) ValidateAsReference() error {
	switch {
	case a.FaceCount == 0:
		return Errorf(CodeNoFace, "photo shows no face")
	case a.FaceCount > 1:
		return Errorf(CodeMultipleFaces, "photo shows %d faces, expected 1", a.FaceCount)
	case a.FaceWidth < minReferenceFaceWidth:
		return Errorf(CodeFaceTooSmall, "the face is %d pixels wide, expected at least %d", a.FaceWidth, minReferenceFaceWidth).
			WithLimit(minReferenceFaceWidth)
	}
	return nil
}

// ScoreFaces returns the likeness of two faces from 0 to 1, rounded down to two decimals.
// A distance of 0.49 gives 0.80, and a missing embedding gives 0.
func ScoreFaces(first, second FaceEmbedding) float64 {
	if len(first) == 0 || len(second) == 0 {
		return 0
	}
	var squaredDistance float64
	for index := range first {
		difference := float64(first[index] - second[index])
		squaredDistance += difference * difference
	}
	score := 1 / (1 + 0.25*math.Exp(15*(math.Sqrt(squaredDistance)-0.49)))
	return math.Floor(score*100) / 100
}
