package face

import (
	"context"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/domain"
)

// startBlockedAnalyses submits count analyses that run until ctx is cancelled, and returns how many are running.
func startBlockedAnalyses(ctx context.Context, analyser *Analyser, count int) int {
	var runningCount atomic.Int32
	block := func([]byte) (domain.FaceAnalysis, error) {
		runningCount.Add(1)
		<-ctx.Done()
		return domain.FaceAnalysis{}, nil
	}
	for range count {
		go func() { _, _ = analyser.runQueued(ctx, block, nil) }()
	}
	synctest.Wait()
	return int(runningCount.Load())
}

func findOneFace([]byte) (domain.FaceAnalysis, error) {
	return domain.FaceAnalysis{FaceCount: 1}, nil
}

func TestAnalyserRunsOneAnalysisForEachWorker(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		analyser := NewAnalyser(nil)

		assert.Equal(t, cap(analyser.running), startBlockedAnalyses(t.Context(), analyser, cap(analyser.admitted)))
	})
}

func TestAnalyserRefusesWhenTheQueueIsFull(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		analyser := NewAnalyser(nil)
		startBlockedAnalyses(t.Context(), analyser, cap(analyser.admitted))

		_, err := analyser.runQueued(t.Context(), findOneFace, nil)

		assert.ErrorContains(t, err, string(domain.CodeRateLimited))
	})
}

func TestAnalyserAcceptsAgainAfterTheQueueEmpties(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		analyser := NewAnalyser(nil)
		ctx, cancel := context.WithCancel(t.Context())
		startBlockedAnalyses(ctx, analyser, cap(analyser.admitted))
		cancel()
		synctest.Wait()

		actual, err := analyser.runQueued(t.Context(), findOneFace, nil)

		require.NoError(t, err)
		assert.Equal(t, 1, actual.FaceCount)
	})
}

func TestAnalyserDropsAQueuedAnalysisWhoseRequestIsCancelled(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		analyser := NewAnalyser(nil)
		startBlockedAnalyses(t.Context(), analyser, cap(analyser.running))
		ctx, cancel := context.WithCancel(t.Context())
		cancel()

		_, err := analyser.runQueued(ctx, findOneFace, nil)

		assert.ErrorIs(t, err, context.Canceled)
	})
}
