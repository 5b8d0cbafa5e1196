-- name: InsertEvent :one
-- Returns no row for a duplicate.
INSERT INTO events (hub_id, id, event_type, device_id, device_name, device_type, payload, created_at)
VALUES (@hub_id, @id, @event_type, @device_id, @device_name, @device_type, @payload, @created_at)
ON CONFLICT (hub_id, id) DO NOTHING
RETURNING *;

-- name: GetEvent :one
SELECT * FROM events WHERE number = @number;

-- name: ListEvents :many
-- Reads one page of the index per type, so the cost does not depend on how rare a type is.
SELECT * FROM events
WHERE number = ANY (ARRAY(
    SELECT page.number
    FROM unnest(@event_types::text[]) AS selected (event_type),
        LATERAL (
            SELECT candidate.created_at, candidate.number FROM events AS candidate
            WHERE candidate.hub_id = @hub_id AND candidate.event_type = selected.event_type
                AND (candidate.created_at, candidate.number) < (@before_created_at::timestamptz, @before_number::bigint)
            ORDER BY candidate.created_at DESC, candidate.number DESC
            LIMIT @row_limit::integer
        ) AS page
    ORDER BY page.created_at DESC, page.number DESC
    LIMIT @row_limit::integer
))
ORDER BY created_at DESC, number DESC;
