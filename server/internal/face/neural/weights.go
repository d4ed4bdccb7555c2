package neural

import (
	"bytes"
	"crypto/sha256"
	"encoding/binary"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"slices"
)

// Weights holds a model's parameters by name.
type Weights map[string][]float32

// manifestEntry describes one parameter of a TensorFlow.js weights file.
type manifestEntry struct {
	Name  string
	Shape []int
	// Quantization is set when a value is stored as one byte instead of a float32.
	Quantization *struct{ Scale, Min float32 }
}

// LoadWeights reads the TensorFlow.js model modelName from directory. expectedChecksum is the SHA-256 of
// the manifest followed by the weights file, so the caller can rely on every name and shape.
func LoadWeights(directory, modelName, expectedChecksum string) (Weights, error) {
	manifestContent, err := os.ReadFile(filepath.Join(directory, modelName+"-weights_manifest.json"))
	if err != nil {
		return nil, err
	}
	content, err := os.ReadFile(filepath.Join(directory, modelName+".bin"))
	if err != nil {
		return nil, err
	}
	if checksum := fmt.Sprintf("%x", sha256.Sum256(slices.Concat(manifestContent, content))); checksum != expectedChecksum {
		return nil, fmt.Errorf("the files of %s have SHA-256 %s, expected %s", modelName, checksum, expectedChecksum)
	}

	var groups []struct{ Weights []manifestEntry }
	if err := json.Unmarshal(manifestContent, &groups); err != nil {
		return nil, fmt.Errorf("parse the manifest of %s: %w", modelName, err)
	}
	weights, reader := Weights{}, bytes.NewReader(content)
	for _, entry := range groups[0].Weights {
		if weights[entry.Name], err = entry.readValues(reader); err != nil {
			return nil, fmt.Errorf("read %s of %s: %w", entry.Name, modelName, err)
		}
	}
	return weights, nil
}

// BuildConvolution returns the layer whose parameters are under prefix.
func (w Weights) BuildConvolution(prefix string, window Window) Convolution {
	return Convolution{Window: window, Filters: NewLinear(w[prefix+"/filters"], w[prefix+"/bias"])}
}

// BuildSeparableConvolution returns the layer whose parameters are under prefix.
func (w Weights) BuildSeparableConvolution(prefix string, window Window) SeparableConvolution {
	return SeparableConvolution{
		Window:          window,
		DepthwiseFilter: w[prefix+"/depthwise_filter"],
		Pointwise:       NewLinear(w[prefix+"/pointwise_filter"], w[prefix+"/bias"]),
	}
}

func (e manifestEntry) readValues(reader io.Reader) ([]float32, error) {
	valueCount := 1
	for _, length := range e.Shape {
		valueCount *= length
	}
	values := make([]float32, valueCount)
	if e.Quantization == nil {
		return values, binary.Read(reader, binary.LittleEndian, values)
	}
	levels := make([]byte, valueCount)
	if _, err := io.ReadFull(reader, levels); err != nil {
		return nil, err
	}
	for index, level := range levels {
		values[index] = e.Quantization.Min + e.Quantization.Scale*float32(level)
	}
	return values, nil
}
