package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
)

const (
	maxResponseBytes   = 64 << 10
	maxIdleConnections = 64
)

// unregisteredErrors are APNs's and FCM's words for a dead token, in lower case. BadDeviceToken
// is not among them: a gateway set to the wrong APNs environment returns it for every token.
var unregisteredErrors = []string{
	"unregistered",
	"notregistered",
	"expiredtoken",
	"registration-token-not-registered",
	"requested entity was not found",
}

// Gateway is a Sender that posts to a gorush server whose `core.sync` is on.
type Gateway struct {
	url      string
	iosTopic string
	client   *http.Client
}

// NewGateway returns a Gateway that posts to exactly gatewayURL. iosTopic is the app's bundle id.
func NewGateway(gatewayURL, iosTopic string) *Gateway {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnections
	return &Gateway{url: gatewayURL, iosTopic: iosTopic, client: &http.Client{Transport: transport}}
}

// gorushResponse has status 200 also for a push that was not sent.
type gorushResponse struct {
	Counts int `json:"counts"`
	Logs   []struct {
		Error string `json:"error"`
	} `json:"logs"`
}

// Send returns nil only if the gateway confirms that it sent the push.
func (g *Gateway) Send(ctx context.Context, message Message) error {
	result, err := g.postRequest(ctx, gorushRequest{
		Notifications: []gorushNotification{buildNotification(message, g.iosTopic)},
	})
	if err != nil {
		return fmt.Errorf("post to push gateway: %w", err)
	}
	if len(result.Logs) > 0 {
		return classifyError(result.Logs[0].Error)
	}
	if result.Counts != 1 {
		return fmt.Errorf("push gateway sent nothing: counts=%d, platform=%s", result.Counts, message.Platform)
	}
	return nil
}

func (g *Gateway) postRequest(ctx context.Context, body gorushRequest) (result gorushResponse, err error) {
	encoded, err := json.Marshal(body)
	if err != nil {
		return result, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.url, bytes.NewReader(encoded))
	if err != nil {
		return result, err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := g.client.Do(request)
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		// The URL may hold a credential, and the caller logs the error.
		return result, urlError.Err
	}
	if err != nil {
		return result, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return result, fmt.Errorf("status=%d", response.StatusCode)
	}
	err = json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&result)
	return result, err
}

func classifyError(text string) error {
	for _, marker := range unregisteredErrors {
		if strings.Contains(strings.ToLower(text), marker) {
			return fmt.Errorf("%w: %.200s", ErrUnregistered, text)
		}
	}
	return fmt.Errorf("push gateway failed: %.200s", text)
}
