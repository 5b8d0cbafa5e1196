-- name: InsertCommand :one
-- Returns no row when the id exists.
INSERT INTO commands (id, hub_id, kind, args, state, created_by, created_at, expires_at)
VALUES (@id, @hub_id, @kind, @args, @state, @created_by, @created_at, @expires_at)
ON CONFLICT (id) DO NOTHING
RETURNING *;

-- name: GetCommand :one
SELECT * FROM commands WHERE id = @id;

-- name: ListPendingCommands :many
SELECT * FROM commands
WHERE hub_id = @hub_id AND expires_at > @now AND state IN ('queued', 'sent') AND created_by = ANY (@user_ids::uuid[])
ORDER BY number;

-- name: MarkCommandsSent :exec
-- Skips a row whose result telemetry is storing: waiting for several rows could deadlock with it.
UPDATE commands SET state = 'sent'
WHERE id = ANY (ARRAY(
    SELECT queued.id FROM commands AS queued
    WHERE queued.id = ANY (@ids::uuid[]) AND queued.state = 'queued'
    FOR UPDATE SKIP LOCKED
));

-- name: SetCommandResult :exec
UPDATE commands SET state = @state, error_code = @error_code
WHERE id = @id AND hub_id = @hub_id AND expires_at > @now AND state IN ('queued', 'sent');

-- name: ExpireCommand :exec
UPDATE commands SET state = 'expired' WHERE id = @id AND state IN ('queued', 'sent');

-- name: ExpireCommands :exec
UPDATE commands SET state = 'expired'
WHERE id = ANY (ARRAY(
    SELECT due.id FROM commands AS due
    WHERE due.expires_at <= @now AND due.state IN ('queued', 'sent')
    FOR UPDATE SKIP LOCKED
));
