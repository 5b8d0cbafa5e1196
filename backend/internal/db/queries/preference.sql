-- name: ListDisabledEventTypes :many
SELECT event_type FROM notification_preferences WHERE membership_id = @membership_id AND NOT enabled;

-- name: UpsertNotificationPreference :exec
INSERT INTO notification_preferences (membership_id, event_type, enabled)
VALUES (@membership_id, @event_type, @enabled)
ON CONFLICT (membership_id, event_type) DO UPDATE SET enabled = excluded.enabled;
