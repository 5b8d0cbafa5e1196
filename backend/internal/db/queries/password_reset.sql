-- name: UpsertPasswordReset :exec
INSERT INTO password_resets (user_id, code_hash, expires_at)
VALUES (@user_id, @code_hash, @expires_at)
ON CONFLICT (user_id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at;

-- name: GetPasswordResetUserID :one
SELECT user_id FROM password_resets
JOIN users ON users.id = password_resets.user_id
WHERE users.email = @email AND code_hash = @code_hash AND expires_at > @now;

-- name: DeletePasswordReset :exec
DELETE FROM password_resets WHERE user_id = @user_id;

-- name: DeleteExpiredPasswordResets :exec
DELETE FROM password_resets WHERE expires_at <= @now;
