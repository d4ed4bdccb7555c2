package httpapi_test

import (
	"bytes"
	"encoding/binary"
	"encoding/json"
	"hash/crc32"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

const readAheadBytes = 64 << 10

// paddingReader yields spaces, and counts them.
type paddingReader struct{ byteCount int }

func (r *paddingReader) Read(buffer []byte) (int, error) {
	r.byteCount += copy(buffer, bytes.Repeat([]byte(" "), len(buffer)))
	return len(buffer), nil
}

// sendOversizedBody calls the handler directly, so that the returned count holds no bytes that only a socket buffered.
func sendOversizedBody(client *apitest.Client, method, path, contentType, prefix string) (*httptest.ResponseRecorder, int) {
	padding := &paddingReader{}
	body := io.MultiReader(strings.NewReader(prefix), io.LimitReader(padding, 128<<20))
	request := httptest.NewRequestWithContext(client.Server.T.Context(), method, path, body)
	request.Header = http.Header{"Content-Type": {contentType}, "Authorization": {"Bearer " + client.Token}}
	recorder := httptest.NewRecorder()
	client.Server.Handler.ServeHTTP(recorder, request)
	return recorder, padding.byteCount
}

func TestOversizedBodyIsReadOnlyUpToItsLimit(t *testing.T) {
	t.Parallel()
	f := createFaceFixture(t, stubFaceAnalyser{})
	anaPath := "/passengers/" + f.Ana.ID.String()

	for _, testCase := range []struct {
		client                  *apitest.Client
		method, path, fileField string
		expectedLimit           int
	}{
		{f.Server.NewClient(""), http.MethodPost, "/auth/request", "", 1 << 20},
		{f.Coordinator.Client, http.MethodPost, "/passengers", "", 1 << 20},
		{f.Coordinator.Client, http.MethodPut, anaPath + "/photo", "photo", 15 << 20},
		{f.Coordinator.Client, http.MethodPut, anaPath + "/face", "photo", 15 << 20},
		{f.Driver.Client, http.MethodPost, "/faces/match", "frame", 15 << 20},
		{f.Coordinator.Client, http.MethodPost, "/passengers/import", "file", 10 << 20},
		{f.Coordinator.Client, http.MethodPost, "/addresses/import", "file", 60 << 20},
	} {
		contentType, prefix := "application/json", "{"
		if testCase.fileField != "" {
			contentType, prefix = "multipart/form-data; boundary=b", "--b\r\nContent-Disposition: form-data; name="+testCase.fileField+"\r\n\r\n"
		}

		response, readByteCount := sendOversizedBody(testCase.client, testCase.method, testCase.path, contentType, prefix)

		var refusal openapi.APIError
		require.NoError(t, json.Unmarshal(response.Body.Bytes(), &refusal))
		assert.Equal(t, http.StatusRequestEntityTooLarge, response.Code, testCase.path)
		assert.Equal(t, &testCase.expectedLimit, refusal.Limit, testCase.path)
		assert.Less(t, readByteCount, testCase.expectedLimit+readAheadBytes, testCase.path)
	}
}

func TestBodyOfOperationWithoutOneIsNotRead(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	_, readByteCount := sendOversizedBody(coordinator.Client, http.MethodPost, "/auth/logout", "application/json", "")

	assert.Zero(t, readByteCount)
}

func TestPixelLimitIsCheckedFromTheImageHeader(t *testing.T) {
	t.Parallel()
	f := createFaceFixture(t, nil)
	// A PNG of 10,000 x 5,001 pixels that ends after its header, so decoding it would give invalid_image.
	chunk := []byte("IHDR\x00\x00\x27\x10\x00\x00\x13\x89\x08\x02\x00\x00\x00")
	header := binary.BigEndian.AppendUint32(slices.Concat([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0d"), chunk), crc32.ChecksumIEEE(chunk))

	response := f.Coordinator.UploadFile(http.MethodPut, "/passengers/"+f.Ana.ID.String()+"/photo", "photo", header, nil)

	assert.Equal(t, new(50_000_000), response.RequireError(http.StatusRequestEntityTooLarge, openapi.ErrorCodeImageTooLarge).Limit)
}

func TestRowAndStopLimitsAreNamed(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	passengers := coordinator.UploadImport("/passengers/import", "Name\n"+strings.Repeat("Ana\n", 5001))
	addresses := coordinator.UploadImport("/addresses/import", "LON,LAT,NUMBER,STREET\n"+strings.Repeat("1\n", 500_001))
	route := coordinator.Post("/routes", apitest.BuildRouteBody(openapi.RouteTypeMorning, make([]openapi.Passenger, 100)...))

	assert.Equal(t, new(5000), passengers.RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeTooManyRows).Limit)
	assert.Equal(t, new(500_000), addresses.RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeTooManyRows).Limit)
	assert.Equal(t, new(100), route.RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeLimitExceeded).Limit)
}
