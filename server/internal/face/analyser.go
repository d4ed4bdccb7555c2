package face

import (
	"context"
	"runtime"

	"daylift/server/internal/domain"
	"daylift/server/internal/face/neural"
)

// queueLengthPerWorker keeps the longest wait near one second.
const queueLengthPerWorker = 8

// Analyser runs a Model on at most half of the cores, so that other requests find a free one.
// With fewer than four cores, they share them with a single analysis.
type Analyser struct {
	model *Model
	// admitted holds one element for each running or queued analysis, and running one for each running analysis.
	admitted, running chan struct{}
}

// NewAnalyser returns an Analyser that is sized for GOMAXPROCS.
func NewAnalyser(model *Model) *Analyser {
	workerCount := max(runtime.GOMAXPROCS(0)/2/neural.CoreCount, 1)
	return &Analyser{
		model:    model,
		admitted: make(chan struct{}, workerCount*(1+queueLengthPerWorker)),
		running:  make(chan struct{}, workerCount),
	}
}

// AnalyseFrame implements service.FaceAnalyser.
func (a *Analyser) AnalyseFrame(ctx context.Context, content []byte) (domain.FaceAnalysis, error) {
	return a.runQueued(ctx, a.model.AnalyseFrame, content)
}

// AnalyseReference implements service.FaceAnalyser.
func (a *Analyser) AnalyseReference(ctx context.Context, content []byte) (domain.FaceAnalysis, error) {
	return a.runQueued(ctx, a.model.AnalyseReference, content)
}

// runQueued calls analyse once a worker is free. It refuses at once when the queue is full.
func (a *Analyser) runQueued(ctx context.Context, analyse func([]byte) (domain.FaceAnalysis, error), content []byte) (domain.FaceAnalysis, error) {
	select {
	case a.admitted <- struct{}{}:
		defer func() { <-a.admitted }()
	default:
		limit := cap(a.admitted)
		return domain.FaceAnalysis{}, domain.Errorf(domain.CodeRateLimited, "%d face analyses are already running or queued", limit).WithLimit(limit)
	}
	select {
	case a.running <- struct{}{}:
		defer func() { <-a.running }()
		return analyse(content)
	case <-ctx.Done():
		return domain.FaceAnalysis{}, ctx.Err()
	}
}
