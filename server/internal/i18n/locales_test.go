package i18n_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var placeholderPattern = regexp.MustCompile(`{{[^}]*?\.(\w+)`)

// readPlaceholders returns the sorted placeholder names of each message in a locale file.
func readPlaceholders(t *testing.T, path string) map[string][]string {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	var root any
	require.NoError(t, json.Unmarshal(content, &root))

	placeholdersByID := map[string][]string{}
	var visit func(messageID string, node any)
	visit = func(messageID string, node any) {
		children, isGroup := node.(map[string]any)
		for key, child := range children {
			visit(messageID+"."+key, child)
		}
		if !isGroup {
			require.NotEmpty(t, node, messageID)
			var names []string
			for _, match := range placeholderPattern.FindAllStringSubmatch(node.(string), -1) {
				names = append(names, match[1])
			}
			placeholdersByID[messageID] = slices.Compact(slices.Sorted(slices.Values(names)))
		}
	}
	visit("", root)
	return placeholdersByID
}

func TestLanguagesHaveSameMessagesAndPlaceholders(t *testing.T) {
	paths, err := filepath.Glob("locales/*.json")
	require.NoError(t, err)
	require.NotEmpty(t, paths)

	for _, path := range paths {
		topic, _, _ := strings.Cut(path, ".")
		assert.Equal(t, readPlaceholders(t, topic+".en.json"), readPlaceholders(t, topic+".es.json"), topic)
	}
}
