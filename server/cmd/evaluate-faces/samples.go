package main

import (
	"cmp"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"

	"golang.org/x/sync/errgroup"

	"daylift/server/internal/domain"
	"daylift/server/internal/face"
)

// sample is one labelled image, embedded in both roles. An embedding is empty when no face was detected.
type sample struct {
	personName       string
	reference, frame domain.FaceEmbedding
}

// loadSamples embeds the largest face of each file that matches directory/PERSON/IMAGE, ignoring hidden files.
func loadSamples(model *face.Model, directory string) ([]sample, error) {
	imagePaths, err := fs.Glob(os.DirFS(directory), "[^.]*/[^.]*")
	if err != nil {
		return nil, err
	}
	samples := make([]sample, len(imagePaths))
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, imagePath := range imagePaths {
		group.Go(func() (err error) {
			samples[index], err = loadSample(model, filepath.Join(directory, imagePath))
			return err
		})
	}
	return samples, group.Wait()
}

func loadSample(model *face.Model, imagePath string) (sample, error) {
	content, err := os.ReadFile(imagePath)
	if err != nil {
		return sample{}, err
	}
	reference, referenceError := model.AnalyseReference(content)
	frame, frameError := model.AnalyseFrame(content)
	if err := cmp.Or(referenceError, frameError); err != nil {
		return sample{}, fmt.Errorf("%s: %w", imagePath, err)
	}
	return sample{personName: filepath.Base(filepath.Dir(imagePath)), reference: reference.Embedding, frame: frame.Embedding}, nil
}
