// Package apiclient calls the server's JSON API as a user or as a hub.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"

	"mainstay/internal/api"
)

// Client sends Token, if it has one, as the bearer token.
type Client struct {
	HTTPClient *http.Client
	BaseURL    string
	Token      string
}

// StatusError is a response whose status is not 2xx.
type StatusError struct {
	StatusCode int
	Body       api.Error
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("status %d: %s: %s", e.StatusCode, e.Body.Code, e.Body.Message)
}

// Call sends body, unless it is nil, and decodes the response into result, unless that is nil.
func (c Client) Call(ctx context.Context, method, path string, body, result any) error {
	var requestBody bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&requestBody).Encode(body); err != nil {
			return fmt.Errorf("encode body of %s %s: %w", method, path, err)
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, &requestBody)
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := c.HTTPClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if err := decodeResponse(response, result); err != nil {
		return fmt.Errorf("%s %s: %w", method, path, err)
	}
	return nil
}

func decodeResponse(response *http.Response, result any) error {
	body, err := io.ReadAll(response.Body)
	if err != nil {
		return err
	}
	if response.StatusCode/100 != 2 {
		statusError := &StatusError{StatusCode: response.StatusCode}
		_ = json.Unmarshal(body, &statusError.Body) // A proxy's error has no JSON body.
		return statusError
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(body, result)
}
