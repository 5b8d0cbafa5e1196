-- name: InsertCommand :one
-- Returns no row when the id exists.
INSERT INTO commands (id, hub_id, kind, args, state, created_by, created_at, expires_at)
VALUES (@id, @hub_id, @kind, @args, @state, @created_by, @created_at, @expires_at)
ON CONFLICT (id) DO NOTHING
RETURNING *;

-- name: GetCommand :one
SELECT * FROM commands WHERE id = @id;

-- name: SendPendingCommands :many
UPDATE commands SET state = 'sent'
FROM memberships
WHERE commands.hub_id = @hub_id AND expires_at > @now AND state IN ('queued', 'sent')
    AND memberships.hub_id = commands.hub_id AND memberships.user_id = created_by
RETURNING commands.*;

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
