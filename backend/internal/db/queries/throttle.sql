-- name: GetThrottle :one
SELECT * FROM throttles WHERE key_hash = @key_hash AND expires_at > @now;

-- name: IncrementThrottle :one
-- Locks the row. The first counted attempt starts the window.
INSERT INTO throttles (key_hash, attempt_count, expires_at)
VALUES (@key_hash, @increment, @expires_at)
ON CONFLICT (key_hash) DO UPDATE
SET attempt_count = excluded.attempt_count
        + CASE WHEN throttles.expires_at > @now THEN throttles.attempt_count ELSE 0 END,
    expires_at = CASE WHEN throttles.expires_at > @now AND throttles.attempt_count > 0
        THEN throttles.expires_at ELSE excluded.expires_at END
RETURNING *;

-- name: DeleteExpiredThrottles :exec
-- Skips locked rows, because an attempt locks several and could deadlock with this statement.
DELETE FROM throttles
WHERE key_hash IN (
    SELECT expired.key_hash FROM throttles AS expired WHERE expired.expires_at <= @now FOR UPDATE SKIP LOCKED
);
