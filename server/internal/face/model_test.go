package face_test

import (
	"image"
	"image/color"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/domain"
	"daylift/server/internal/face"
	"daylift/server/internal/face/facetest"
)

// sharedReference is computed once, because an analysis takes seconds under the race detector.
var sharedReference struct {
	sync.Once
	domain.FaceAnalysis
}

func getPassengerReference(t testing.TB) domain.FaceAnalysis {
	sharedReference.Do(func() { sharedReference.FaceAnalysis = analyseReference(t, facetest.Passenger.LoadJPEG(t)) })
	require.NoError(t, sharedReference.ValidateAsReference())
	return sharedReference.FaceAnalysis
}

func analyseReference(t testing.TB, content []byte) domain.FaceAnalysis {
	analysis, err := facetest.LoadModel(t).AnalyseReference(content)
	require.NoError(t, err)
	return analysis
}

// scoreFrame returns the score of the face in content against the passenger's reference.
func scoreFrame(t testing.TB, content []byte) float64 {
	analysis, err := facetest.LoadModel(t).AnalyseFrame(content)
	require.NoError(t, err)
	require.Positive(t, analysis.FaceCount)
	return domain.ScoreFaces(getPassengerReference(t).Embedding, analysis.Embedding)
}

func TestAnotherPhotoOfTheSamePersonPasses(t *testing.T) {
	t.Parallel()
	assert.GreaterOrEqual(t, scoreFrame(t, facetest.PassengerOnAnotherDay.LoadJPEG(t)), domain.MinPassingFaceScore)
}

func TestAnotherPersonFails(t *testing.T) {
	t.Parallel()
	assert.Less(t, scoreFrame(t, facetest.OtherPerson.LoadJPEG(t)), domain.MinPassingFaceScore)
}

func TestSidewaysJPEGIsTurnedByItsEXIFOrientation(t *testing.T) {
	t.Parallel()
	const orientation6Segment = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
		"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	sideways := facetest.EncodeJPEG(t, imaging.Rotate90(facetest.PassengerOnAnotherDay.LoadImage(t)))

	actual := scoreFrame(t, slices.Insert(sideways, 2, []byte(orientation6Segment)...))

	assert.GreaterOrEqual(t, actual, domain.MinPassingFaceScore)
}

func TestTheLargestFaceCounts(t *testing.T) {
	t.Parallel()
	frame := imaging.Paste(imaging.New(660, 480, color.Black), imaging.Resize(facetest.Passenger.LoadImage(t), 220, 0, imaging.Linear), image.Point{})
	frame = imaging.Paste(frame, facetest.OtherPerson.LoadImage(t), image.Pt(300, 0))

	actual, err := facetest.LoadModel(t).AnalyseFrame(facetest.EncodeJPEG(t, frame))

	require.NoError(t, err)
	assert.Equal(t, 2, actual.FaceCount)
	assert.Less(t, domain.ScoreFaces(getPassengerReference(t).Embedding, actual.Embedding), domain.MinPassingFaceScore)
}

func TestFrameWithoutAFaceHasNoEmbedding(t *testing.T) {
	t.Parallel()
	for _, frame := range []image.Image{facetest.Furniture.LoadImage(t), imaging.New(1000, 1, color.White)} {
		actual, err := facetest.LoadModel(t).AnalyseFrame(facetest.EncodeJPEG(t, frame))

		require.NoError(t, err)
		assert.Zero(t, actual)
	}
}

func TestTruncatedJPEGIsRefused(t *testing.T) {
	t.Parallel()
	content := facetest.Passenger.LoadJPEG(t)

	_, err := facetest.LoadModel(t).AnalyseFrame(content[:len(content)/2])

	assert.ErrorContains(t, err, string(domain.CodeInvalidImage))
}

func TestGroupPhotoIsNoReference(t *testing.T) {
	t.Parallel()
	assert.ErrorContains(t, analyseReference(t, facetest.Group.LoadJPEG(t)).ValidateAsReference(), string(domain.CodeMultipleFaces))
}

func TestSmallFaceIsNoReference(t *testing.T) {
	t.Parallel()
	content := facetest.EncodeJPEG(t, imaging.Resize(facetest.Passenger.LoadImage(t), 90, 0, imaging.Linear))

	assert.ErrorContains(t, analyseReference(t, content).ValidateAsReference(), string(domain.CodeFaceTooSmall))
}

func TestLoadModelNamesAMissingFile(t *testing.T) {
	t.Parallel()
	_, err := face.LoadModel(t.TempDir())

	assert.ErrorContains(t, err, "face_recognition_model-weights_manifest.json")
}

func TestLoadModelRefusesOtherWeights(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, os.DirFS(facetest.ModelDirectory)))
	require.NoError(t, os.Truncate(filepath.Join(directory, "face_recognition_model.bin"), 1000))

	_, err := face.LoadModel(directory)

	assert.ErrorContains(t, err, "the files of face_recognition_model have SHA-256")
}

// BenchmarkMatchFrame measures a 480×640 JPEG from decoding to its score.
func BenchmarkMatchFrame(b *testing.B) {
	frame := facetest.EncodeJPEG(b, imaging.Resize(facetest.PassengerOnAnotherDay.LoadImage(b), 480, 640, imaging.Linear))
	getPassengerReference(b)
	for b.Loop() {
		require.GreaterOrEqual(b, scoreFrame(b, frame), domain.MinPassingFaceScore)
	}
}
