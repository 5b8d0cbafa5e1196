-- name: InsertCommand :one
-- Returns no row when the id exists.
INSERT INTO commands (id, hub_id, kind, args, state, created_by, created_at, expires_at)
VALUES (@id, @hub_id, @kind, @args, @state, @created_by, @created_at, @expires_at)
ON CONFLICT (id) DO NOTHING
RETURNING *;

-- name: GetCommand :one
SELECT * FROM commands WHERE id = @id;

-- name: SendPendingCommands :many
-- Skips a row whose result telemetry is storing: waiting for several rows could deadlock with it.
WITH pending AS (
    SELECT unexpired.id FROM commands AS unexpired
    JOIN memberships ON memberships.hub_id = unexpired.hub_id AND memberships.user_id = unexpired.created_by
    WHERE unexpired.hub_id = @hub_id AND unexpired.expires_at > @now AND unexpired.state IN ('queued', 'sent')
), sent AS (
    UPDATE commands SET state = 'sent'
    WHERE id IN (
        SELECT queued.id FROM commands AS queued
        WHERE queued.id IN (SELECT id FROM pending) AND queued.state = 'queued'
        FOR UPDATE SKIP LOCKED
    )
)
SELECT * FROM commands WHERE id IN (SELECT id FROM pending) ORDER BY number;

-- name: SetCommandResult :exec
UPDATE commands SET state = @state, error_code = @error_code
WHERE id = @id AND hub_id = @hub_id AND expires_at > @now AND state IN ('queued', 'sent');

-- name: ExpireCommand :exec
UPDATE commands SET state = 'expired' WHERE id = @id AND state IN ('queued', 'sent');

-- name: ExpireCommands :exec
UPDATE commands SET state = 'expired'
WHERE id IN (
    SELECT id FROM commands AS due
    WHERE due.expires_at <= @now AND due.state IN ('queued', 'sent')
    FOR UPDATE SKIP LOCKED
);
