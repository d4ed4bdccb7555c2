package main

import (
	"fmt"

	"daylift/server/internal/domain"
)

// evaluation counts the pairs that pass. A pair with an image without a face counts as rejected, as a frame would.
type evaluation struct {
	samePerson, differentPeople acceptRate
	noFaceCount                 int
}

type acceptRate struct {
	acceptedCount, pairCount int
}

func (r acceptRate) String() string {
	return fmt.Sprintf("%.4f%% (%d of %d pairs)", 100*float64(r.acceptedCount)/float64(r.pairCount), r.acceptedCount, r.pairCount)
}

// evaluateSamples scores each pair once, with the earlier sample as the reference and the later as the frame.
func evaluateSamples(samples []sample) evaluation {
	var result evaluation
	for index, first := range samples {
		if len(first.frame) == 0 {
			result.noFaceCount++
		}
		for _, second := range samples[index+1:] {
			rate := &result.differentPeople
			if first.personName == second.personName {
				rate = &result.samePerson
			}
			rate.pairCount++
			if domain.ScoreFaces(first.reference, second.frame) >= domain.MinPassingFaceScore {
				rate.acceptedCount++
			}
		}
	}
	return result
}
