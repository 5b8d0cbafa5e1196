package service

import (
	"context"
	"encoding/base64"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"mainstay/internal/alerting"
	"mainstay/internal/api"
	"mainstay/internal/db"
	"mainstay/internal/protocol"
)

const (
	eventPageSize = 50
	// eventCursorFormat holds the created_at, in microseconds, and the number of a page's last event.
	eventCursorFormat = "%d.%d"
)

var (
	allEventTypes = slices.Concat(alerting.Types, []api.EventType{
		api.EventTypeValveClosed, api.EventTypeValveOpened,
		api.EventTypeCycleStarted, api.EventTypeCycleFinished, api.EventTypeCycleCanceled,
		api.EventTypeDeviceAdded, api.EventTypeDeviceRemoved, api.EventTypeSettingsChanged,
	})
	maxCursorTime = time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)
)

// ListEvents returns one page of events, newest first.
func (s *Service) ListEvents(
	ctx context.Context,
	caller Caller,
	hubID uuid.UUID,
	params api.ListEventsParams,
) (api.EventPage, error) {
	hub, _, err := getMemberHub(ctx, s.queries, caller, hubID)
	if err != nil {
		return api.EventPage{}, err
	}
	query := db.ListEventsParams{HubID: hubID, RowLimit: eventPageSize + 1}
	if query.EventTypes, err = selectEventTypes(params.Type); err != nil {
		return api.EventPage{}, err
	}
	if query.BeforeCreatedAt, query.BeforeNumber, err = parseEventCursor(params.Cursor); err != nil {
		return api.EventPage{}, err
	}
	rows, err := s.queries.ListEvents(ctx, query)
	if err != nil {
		return api.EventPage{}, fmt.Errorf("list events: hub_id=%s: %w", hubID, err)
	}
	memberships, err := listHubMemberships(ctx, s.queries, hubID)
	if err != nil {
		return api.EventPage{}, err
	}

	page := api.EventPage{Events: []api.Event{}}
	if len(rows) > eventPageSize {
		rows = rows[:eventPageSize]
		page.NextCursor = new(formatEventCursor(rows[eventPageSize-1]))
	}
	for _, row := range rows {
		event := buildEvent(row, hub)
		event.ActorEmail = findMemberEmail(memberships, row.Payload.UserID)
		page.Events = append(page.Events, event)
	}
	return page, nil
}

func selectEventTypes(requested *[]api.EventType) ([]string, error) {
	eventTypes := allEventTypes
	if requested != nil && len(*requested) > 0 {
		eventTypes = *requested
	}
	var names []string
	for _, eventType := range eventTypes {
		if !eventType.Valid() {
			return nil, protocol.NewFieldError("type", "has the unknown value %.60q", string(eventType))
		}
		if !slices.Contains(names, string(eventType)) {
			names = append(names, string(eventType))
		}
	}
	return names, nil
}

func formatEventCursor(event db.Event) string {
	return base64.RawURLEncoding.EncodeToString(
		fmt.Appendf(nil, eventCursorFormat, event.CreatedAt.UnixMicro(), event.Number),
	)
}

func parseEventCursor(cursor *string) (createdAt time.Time, number int64, err error) {
	if cursor == nil || *cursor == "" {
		return maxCursorTime, math.MaxInt64, nil
	}
	var microseconds int64
	text, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err == nil {
		_, err = fmt.Sscanf(string(text), eventCursorFormat, &microseconds, &number)
	}
	if err != nil || microseconds < 0 || microseconds > maxCursorTime.UnixMicro() {
		return createdAt, 0, protocol.NewFieldError(
			"cursor",
			"must be the nextCursor of an earlier page, got %.60q",
			*cursor,
		)
	}
	return time.UnixMicro(microseconds), number, nil
}

func findMemberEmail(memberships []db.ListHubMembershipsRow, userID *uuid.UUID) *string {
	for _, membership := range memberships {
		if userID != nil && membership.UserID == *userID {
			return &membership.Email
		}
	}
	return nil
}

func buildEvent(event db.Event, hub db.Hub) api.Event {
	return api.Event{
		ID:         event.ID,
		HubID:      event.HubID,
		DeviceID:   event.DeviceID,
		DeviceName: event.DeviceName,
		DeviceType: event.DeviceType,
		Type:       event.EventType,
		Severity:   protocol.GetSeverity(event.EventType),
		Payload:    event.Payload,
		CreatedAt:  event.CreatedAt.In(getHubLocation(hub)),
	}
}
