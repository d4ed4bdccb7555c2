// Package facetest gives tests the real weights, and portraits from the sample photos that are installed with them.
package facetest

import (
	"bytes"
	"image"
	"path/filepath"
	"sync"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/face"
)

// packageDirectory is relative to the directory of a test package in server/internal.
const packageDirectory = "../../../node_modules/@vladmandic/face-api"

// ModelDirectory holds the weights after `npm ci`.
const ModelDirectory = packageDirectory + "/model"

// Region is a part of a sample photo.
type Region struct {
	fileName string
	bounds   image.Rectangle
}

// The regions are model-labelled.
var (
	Passenger             = Region{"sample3.jpg", image.Rect(1000, 100, 1360, 580)}
	PassengerOnAnotherDay = Region{"sample1.jpg", image.Rect(1390, 100, 1750, 580)}
	OtherPerson           = Region{"sample6.jpg", image.Rect(600, 200, 960, 680)}
	Group                 = Region{"sample6.jpg", image.Rect(0, 0, 1920, 1280)}
	Furniture             = Region{"sample3.jpg", image.Rect(0, 0, 360, 480)}
)

var loadModelOnce = sync.OnceValues(func() (*face.Model, error) { return face.LoadModel(ModelDirectory) })

// LoadModel returns the real model, and fails the test when the weights are not installed.
func LoadModel(t testing.TB) *face.Model {
	model, err := loadModelOnce()
	require.NoError(t, err, "run `npm ci` in the repository's root to install the weights")
	return model
}

// LoadImage returns the region's pixels.
func (r Region) LoadImage(t testing.TB) *image.NRGBA {
	sample, err := imaging.Open(filepath.Join(packageDirectory, "demo", r.fileName))
	require.NoError(t, err)
	return imaging.Crop(sample, r.bounds)
}

// LoadJPEG returns the region as a JPEG file.
func (r Region) LoadJPEG(t testing.TB) []byte {
	return EncodeJPEG(t, r.LoadImage(t))
}

// EncodeJPEG returns source as a JPEG file.
func EncodeJPEG(t testing.TB, source image.Image) []byte {
	var content bytes.Buffer
	require.NoError(t, imaging.Encode(&content, source, imaging.JPEG, imaging.JPEGQuality(85)))
	return content.Bytes()
}
