package httpapi_test

import (
	"slices"
	"sync"

	"daylift/server/internal/apitest"
)

// collectStatuses sends requestCount requests concurrently and returns their statuses, sorted.
func collectStatuses(requestCount int, send func(index int) apitest.Response) []int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { statuses[index] = send(index).Status })
	}
	requests.Wait()
	slices.Sort(statuses)
	return statuses
}
