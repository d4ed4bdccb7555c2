// Package face detects faces in images and computes their embeddings, in pure Go.
package face

import (
	"cmp"
	"errors"
	"image"
	"slices"

	"daylift/server/internal/domain"
	"daylift/server/internal/face/neural"
	"daylift/server/internal/photo"
)

// The checksums are those of @vladmandic/face-api 1.7.15. Stored embeddings and the score's
// calibration are valid for these weights only.
const (
	detectorChecksum = "b904a79965e543aa19afb143ed0d2cc4925b66a4e9428a8a4d774205a6c51cea"
	landmarkChecksum = "4c704c0213b9f181aa16901ff0ecb64893884a05065cb512aa4ef6b42348ca41"
	embedderChecksum = "c2cf51e45a1f96cf2ba75d6b588dc259d7f602a813ff6efbeba4884d7359fad1"
)

// maxImageSide is the length in pixels to which a larger image is reduced.
const maxImageSide = 1280

var (
	// The detector runs at several input sizes, because each finds faces in a limited range of sizes.
	frameInputSizes     = []int{224, 160, 128}
	referenceInputSizes = []int{416, 224, 160, 128}

	// faceMeanRGB is the mean that the landmark and embedding networks subtract from their input.
	faceMeanRGB          = [3]float32{122.782, 117.001, 104.298}
	sizePreservingWindow = neural.Window{Size: 3, Stride: 1, Padded: true}
)

// Model holds the three networks. It is safe for concurrent use.
type Model struct {
	detector        detector
	landmarkLocator landmarkLocator
	embedder        embedder
}

// LoadModel reads the weights in directory.
func LoadModel(directory string) (*Model, error) {
	detectorWeights, detectorError := neural.LoadWeights(directory, "tiny_face_detector_model", detectorChecksum)
	landmarkWeights, landmarkError := neural.LoadWeights(directory, "face_landmark_68_model", landmarkChecksum)
	embedderWeights, embedderError := neural.LoadWeights(directory, "face_recognition_model", embedderChecksum)
	if err := errors.Join(detectorError, landmarkError, embedderError); err != nil {
		return nil, err
	}
	return &Model{
		detector:        newDetector(detectorWeights),
		landmarkLocator: newLandmarkLocator(landmarkWeights),
		embedder:        newEmbedder(embedderWeights),
	}, nil
}

// AnalyseFrame decodes content, counts its faces and embeds the largest.
func (m *Model) AnalyseFrame(content []byte) (domain.FaceAnalysis, error) {
	return m.analyseImage(content, frameInputSizes, m.embedder.embedChip)
}

// AnalyseReference is AnalyseFrame for an enrolment, where accuracy matters more than speed:
// it also finds smaller faces, and its embedding depends less on pose and lighting.
func (m *Model) AnalyseReference(content []byte) (domain.FaceAnalysis, error) {
	return m.analyseImage(content, referenceInputSizes, m.embedder.embedChipWithMirror)
}

func (m *Model) analyseImage(content []byte, inputSizes []int, embed func(chip *image.NRGBA) domain.FaceEmbedding) (domain.FaceAnalysis, error) {
	source, err := photo.Decode(content, maxImageSide)
	if err != nil {
		return domain.FaceAnalysis{}, err
	}
	boxes := m.detector.detectFaces(source, inputSizes)
	if len(boxes) == 0 {
		return domain.FaceAnalysis{}, nil
	}
	largest := slices.MaxFunc(boxes, func(first, second box) int { return cmp.Compare(first.getArea(), second.getArea()) })

	// A large face is first reduced to about the size of a chip, because transformImage does not antialias.
	scale := min(chipSize/largest.getSide(), 1)
	reduced := scaleImage(source, scale)
	landmarks := m.landmarkLocator.locateLandmarks(reduced, largest.scale(scale))
	return domain.FaceAnalysis{
		FaceCount: len(boxes),
		FaceWidth: int(enclosePoints(landmarks).size.X / scale),
		Embedding: embed(alignFace(reduced, landmarks)),
	}, nil
}

// averagePixels reduces a square tensor to one pixel.
func averagePixels(features *neural.Tensor) *neural.Tensor {
	return neural.PoolAverage(features, neural.Window{Size: features.Height, Stride: 1})
}
