package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
)

// Client sends requests with one bearer token. It is safe for concurrent use.
type Client struct {
	Token  string
	server *Server
	header http.Header
}

// NewAnonymousClient returns a Client without a token.
func (s *Server) NewAnonymousClient() Client {
	return s.NewClient("")
}

// NewClient returns a Client that sends token.
func (s *Server) NewClient(token string) Client {
	return Client{Token: token, server: s, header: http.Header{}}
}

// WithReplica returns a Client that sends the same token to another replica.
func (c Client) WithReplica(replica *Server) Client {
	c.server = replica
	return c
}

// WithHeader returns a Client that also sends the header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// Get sends a GET request.
func (c Client) Get(path string) Response {
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c Client) Post(path string, body any) Response {
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c Client) Put(path string, body any) Response {
	return c.Send(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c Client) Patch(path string, body any) Response {
	return c.Send(http.MethodPatch, path, body)
}

// Delete sends a DELETE request without a body.
func (c Client) Delete(path string) Response {
	return c.Send(http.MethodDelete, path, nil)
}

// Send sends a string body verbatim and any other as JSON. It fails the test if the response does
// not conform to the OpenAPI file.
func (c Client) Send(method, path string, body any) Response {
	response := Response{t: c.server.t, request: method + " " + path}
	if err := c.sendRequest(method, path, body, &response); err != nil {
		c.server.t.Errorf("%s: %v", response.request, err)
	}
	return response
}

func (c Client) sendRequest(method, path string, body any, response *Response) error {
	encodedBody, err := encodeBody(body)
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(
		c.server.t.Context(),
		method,
		c.server.URL+path,
		bytes.NewReader(encodedBody),
	)
	if err != nil {
		return err
	}
	request.Header = c.header.Clone()
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	httpResponse, err := c.server.httpClient.Do(request)
	if err != nil {
		return err
	}
	defer httpResponse.Body.Close()
	response.StatusCode, response.Header = httpResponse.StatusCode, httpResponse.Header
	if response.Body, err = io.ReadAll(httpResponse.Body); err != nil {
		return err
	}
	return validateResponse(request, *response)
}

func encodeBody(body any) ([]byte, error) {
	switch body := body.(type) {
	case nil:
		return nil, nil
	case string:
		return []byte(body), nil
	default:
		return json.Marshal(body)
	}
}
