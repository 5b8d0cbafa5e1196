-- name: UpsertPushToken :exec
INSERT INTO push_tokens (token, platform, user_id, session_id, updated_at)
VALUES (@token, @platform, @user_id, @session_id, @now)
ON CONFLICT (token) DO UPDATE
SET platform = excluded.platform, user_id = excluded.user_id,
    session_id = excluded.session_id, updated_at = excluded.updated_at;

-- name: DeleteOldestPushTokens :exec
DELETE FROM push_tokens
WHERE token IN (
    SELECT other.token FROM push_tokens AS other
    WHERE other.user_id = @user_id AND other.token <> @newest_token
    ORDER BY other.updated_at DESC
    OFFSET @kept_count::integer
);

-- name: DeleteSessionPushTokens :exec
DELETE FROM push_tokens WHERE session_id = @session_id::uuid;

-- name: DeleteOtherPushTokens :exec
DELETE FROM push_tokens WHERE user_id = @user_id AND session_id IS DISTINCT FROM @kept_session_id::uuid;
