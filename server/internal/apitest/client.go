package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"
)

// JSON is a request body.
type JSON = map[string]any

// Client calls a Server with one bearer token, or with none.
type Client struct {
	Server *Server
	Token  string
}

// NewClient returns a client that sends token, or no token when it is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Server: s, Token: token}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON sends body as JSON, or no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	var content bytes.Buffer
	if body != nil {
		require.NoError(c.Server.T, json.NewEncoder(&content).Encode(body))
	}
	return c.SendRequest(method, path, http.Header{"Content-Type": {"application/json"}}, &content)
}

// UploadFile sends a multipart form with fields and one file.
func (c *Client) UploadFile(method, path, fileField string, file []byte, fields map[string]string) Response {
	t := c.Server.T
	var content bytes.Buffer
	form := multipart.NewWriter(&content)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	part, err := form.CreateFormFile(fileField, "upload")
	require.NoError(t, err)
	_, err = part.Write(file)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.SendRequest(method, path, http.Header{"Content-Type": {form.FormDataContentType()}}, &content)
}

// SendRequest fails the test when the reply does not match the OpenAPI file.
func (c *Client) SendRequest(method, path string, header http.Header, body io.Reader) Response {
	t := c.Server.T
	request, err := http.NewRequestWithContext(t.Context(), method, c.Server.URL+path, body)
	require.NoError(t, err)
	request.Header = header
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	reply, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	content, err := io.ReadAll(reply.Body)
	require.NoError(t, err)
	require.NoError(t, reply.Body.Close())

	response := Response{t: t, Status: reply.StatusCode, Header: reply.Header, Body: content}
	require.NoError(t, validateResponse(request, response), "%s %s", method, path)
	return response
}
