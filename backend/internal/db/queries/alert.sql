-- name: GetAlert :one
SELECT * FROM alerts WHERE id = @id;

-- name: ListUnclearedAlerts :many
SELECT sqlc.embed(alerts), sqlc.embed(events)
FROM alerts JOIN events ON events.number = event_number
WHERE alerts.hub_id = @hub_id AND state <> 'cleared'
ORDER BY events.created_at DESC, events.number DESC;

-- name: UpsertAlert :exec
INSERT INTO alerts (
    id, hub_id, event_number, event_type, device_id, state, ack_by, ack_at, progress,
    notified_at, notify_at, escalate_at
) VALUES (
    @id, @hub_id, @event_number, @event_type, @device_id, @state, @ack_by, @ack_at, @progress,
    @notified_at, @notify_at, @escalate_at
)
ON CONFLICT (id) DO UPDATE
SET event_number = excluded.event_number,
    state = excluded.state,
    ack_by = excluded.ack_by,
    ack_at = excluded.ack_at,
    progress = excluded.progress,
    notified_at = excluded.notified_at,
    notify_at = excluded.notify_at,
    escalate_at = excluded.escalate_at;

-- name: GetPushWindowStart :one
SELECT notified_at::timestamptz FROM alerts
WHERE hub_id = @hub_id AND notified_at > @notified_after::timestamptz
    AND event_type = @event_type AND device_id IS NOT DISTINCT FROM sqlc.narg(device_id)::uuid
ORDER BY notified_at DESC
LIMIT 1;
