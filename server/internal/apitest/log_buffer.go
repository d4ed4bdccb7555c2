package apitest

import (
	"strings"
	"sync"
)

// LogBuffer collects a log that a test reads while the server writes.
type LogBuffer struct {
	mutex   sync.Mutex
	content strings.Builder
}

func (b *LogBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(line)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.String()
}
