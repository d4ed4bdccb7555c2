// Command evaluate-faces measures the face matcher on a directory of labelled faces.
//
// The directory has one subdirectory of images for each person. Every pair of images is scored.
package main

import (
	"errors"
	"flag"
	"fmt"
	"os"

	"daylift/server/internal/domain"
	"daylift/server/internal/face"
)

func main() {
	if err := runEvaluation(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runEvaluation() error {
	modelDirectory := flag.String("model-directory", os.Getenv("FACE_MODEL_DIRECTORY"), "directory of the weights")
	flag.Parse()
	if flag.NArg() != 1 || *modelDirectory == "" {
		return errors.New("usage: evaluate-faces -model-directory MODEL_DIRECTORY FACES_DIRECTORY")
	}
	model, err := face.LoadModel(*modelDirectory)
	if err != nil {
		return err
	}
	samples, err := loadSamples(model, flag.Arg(0))
	if err != nil {
		return err
	}
	result := evaluateSamples(samples)
	if result.samePerson.pairCount == 0 || result.differentPeople.pairCount == 0 {
		return fmt.Errorf("%s must have subdirectories for at least two people, and two images of one person", flag.Arg(0))
	}
	fmt.Printf("images: %d, of which %d without a detected face\n", len(samples), result.noFaceCount)
	fmt.Printf("true accepts at score %.2f: %s\n", domain.MinPassingFaceScore, result.samePerson)
	fmt.Printf("false accepts at score %.2f: %s\n", domain.MinPassingFaceScore, result.differentPeople)
	return nil
}
