package main

import (
	"bufio"
	"bytes"
	"fmt"
	"io"
	"net"
	"net/http"
	"slices"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/klauspost/compress/gzip"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

const replyTimeout = 30 * time.Second

// loadRequest is a request with the reply that it must get.
type loadRequest struct {
	method, path, token string
	body                []byte
	expectedStatus      int
	// expectedText must occur expectedTextCount times in the reply's body.
	expectedText      string
	expectedTextCount int
}

// workload is a sequence of requests. Each run continues where the previous one stopped.
type workload struct {
	buildRequest func(index int) loadRequest
	// maxRequestCount ends a run early. Zero is no limit.
	maxRequestCount int
	nextIndex       atomic.Int64
}

type runResult struct {
	requestsPerSecond float64
	p95Milliseconds   float64
}

// runWorkload sends requests to serverURL for duration. Each client has one connection and one request in flight.
func runWorkload(b *testing.B, serverURL string, load *workload, clientCount int, duration time.Duration) runResult {
	latenciesByClient := make([][]time.Duration, clientCount)
	var clients errgroup.Group
	startedAt := time.Now()
	for clientIndex := range clientCount {
		connection, err := new(net.Dialer).DialContext(b.Context(), "tcp", strings.TrimPrefix(serverURL, "http://"))
		require.NoError(b, err)
		require.NoError(b, connection.SetDeadline(startedAt.Add(duration+replyTimeout)))
		clients.Go(func() (err error) {
			defer func() { _ = connection.Close() }()
			latenciesByClient[clientIndex], err = newLoadClient(connection).sendUntil(load, startedAt.Add(duration))
			return err
		})
	}
	require.NoError(b, clients.Wait())
	elapsed := time.Since(startedAt)

	latencies := slices.Concat(latenciesByClient...)
	require.NotEmpty(b, latencies, "the workload has no requests left")
	slices.Sort(latencies)
	return runResult{
		requestsPerSecond: float64(len(latencies)) / elapsed.Seconds(),
		p95Milliseconds:   latencies[len(latencies)*95/100].Seconds() * 1000,
	}
}

// loadClient writes HTTP/1.1 to its connection directly. It shares the cores with the
// server, and http.Client would add two goroutines and their hand-offs to each request.
type loadClient struct {
	stream       *bufio.ReadWriter
	decompressor gzip.Reader
	replyBody    bytes.Buffer
}

func newLoadClient(connection net.Conn) *loadClient {
	return &loadClient{stream: bufio.NewReadWriter(bufio.NewReader(connection), bufio.NewWriter(connection))}
}

func (c *loadClient) sendUntil(load *workload, deadline time.Time) (latencies []time.Duration, err error) {
	for time.Now().Before(deadline) {
		index := int(load.nextIndex.Add(1) - 1)
		if load.maxRequestCount > 0 && index >= load.maxRequestCount {
			break
		}
		request := load.buildRequest(index)
		sentAt := time.Now()
		status, err := c.sendRequest(request)
		if err != nil {
			return nil, err
		}
		latencies = append(latencies, time.Since(sentAt))
		hasExpectedText := request.expectedText == "" || bytes.Count(c.replyBody.Bytes(), []byte(request.expectedText)) == request.expectedTextCount
		if status != request.expectedStatus || !hasExpectedText {
			return nil, fmt.Errorf("%s %s: expected status %d and %d times %q, actual status %d and body %.500s",
				request.method, request.path, request.expectedStatus, request.expectedTextCount, request.expectedText, status, &c.replyBody)
		}
	}
	return latencies, nil
}

// sendRequest leaves the decompressed body of the reply in c.replyBody.
func (c *loadClient) sendRequest(request loadRequest) (status int, err error) {
	// bufio.Writer keeps its first error for Flush.
	_, _ = fmt.Fprintf(c.stream, "%s %s HTTP/1.1\r\nHost: daylift\r\nAuthorization: Bearer %s\r\nAccept-Encoding: gzip\r\n"+
		"Content-Type: application/json\r\nContent-Length: %d\r\n\r\n%s", request.method, request.path, request.token, len(request.body), request.body)
	if err := c.stream.Flush(); err != nil {
		return 0, err
	}
	reply, err := http.ReadResponse(c.stream.Reader, nil)
	if err != nil {
		return 0, err
	}
	defer func() { _ = reply.Body.Close() }()
	var body io.Reader = reply.Body
	if reply.Header.Get("Content-Encoding") == "gzip" {
		if err := c.decompressor.Reset(reply.Body); err != nil {
			return 0, err
		}
		body = &c.decompressor
	}
	c.replyBody.Reset()
	_, err = c.replyBody.ReadFrom(body)
	return reply.StatusCode, err
}
