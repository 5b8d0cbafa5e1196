-- name: CreateHub :execrows
INSERT INTO hubs (id, serial, claim_code_hash, token_hash)
VALUES (@id, @serial, @claim_code_hash, @token_hash)
ON CONFLICT DO NOTHING;

-- name: GetHubIDByTokenHash :one
SELECT id FROM hubs WHERE token_hash = @token_hash;

-- name: LockHubBySerial :one
SELECT * FROM hubs WHERE replace(serial, '-', '') = @compact_serial::text FOR NO KEY UPDATE;

-- name: UpdateClaimLockout :exec
UPDATE hubs SET failed_claim_count = @failed_claim_count, claim_locked_until = @claim_locked_until WHERE id = @id;

-- name: ClaimHub :one
UPDATE hubs
SET claim_id = @claim_id::uuid, claimed_at = @now::timestamptz, owner_id = @owner_id::uuid,
    name = @name, timezone = @timezone, failed_claim_count = 0, claim_locked_until = NULL
WHERE id = @id
RETURNING *;

-- name: UpdateHome :one
UPDATE hubs
SET name = coalesce(sqlc.narg(name), name),
    timezone = coalesce(sqlc.narg(timezone), timezone),
    remote_enabled = coalesce(sqlc.narg(remote_enabled), remote_enabled)
WHERE id = @id
RETURNING *;

-- name: ClearClaim :exec
UPDATE hubs
SET claim_id = NULL, claimed_at = NULL, released_at = @now::timestamptz, owner_id = NULL,
    name = DEFAULT, timezone = DEFAULT,
    remote_enabled = false, high_rate_until = NULL, local_address = NULL,
    failed_claim_count = 0, claim_locked_until = NULL
WHERE id = @id;
