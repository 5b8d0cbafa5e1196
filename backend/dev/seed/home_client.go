package seed

import (
	"context"
	"net/http"
	"net/url"
	"slices"

	"mainstay/internal/api"
)

// GetPath returns the API path of a resource of the hub, such as "/state".
func (h Home) GetPath(resource string) string {
	return "/hubs/" + h.HubID.String() + resource
}

// GetResource reads a resource of the hub as its owner.
func (h Home) GetResource(ctx context.Context, resource string, result any) error {
	return h.Accounts[0].Client.Call(ctx, http.MethodGet, h.GetPath(resource), nil, result)
}

// ListEvents returns all of the hub's events, oldest first.
func (h Home) ListEvents(ctx context.Context) (events []api.Event, err error) {
	for query := ""; ; {
		var page api.EventPage
		if err := h.GetResource(ctx, "/events"+query, &page); err != nil {
			return nil, err
		}
		events = append(events, page.Events...)
		if page.NextCursor == nil {
			slices.Reverse(events)
			return events, nil
		}
		query = "?cursor=" + url.QueryEscape(*page.NextCursor)
	}
}

// RegisterPushTokens gives each account a phone whose push token is its e-mail address.
func (h Home) RegisterPushTokens(ctx context.Context) error {
	for _, account := range h.Accounts {
		registration := api.PushTokenRegistration{Token: account.User.Email, Platform: api.PlatformIos}
		if err := account.Client.Call(ctx, http.MethodPost, "/me/push-tokens", registration, nil); err != nil {
			return err
		}
	}
	return nil
}
