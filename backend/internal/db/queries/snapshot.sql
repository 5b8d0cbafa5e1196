-- name: InsertSnapshot :exec
INSERT INTO snapshots (claim_id, id, triggered_at, received_at, expires_at)
VALUES (@claim_id, @id, @triggered_at, @received_at, @expires_at)
ON CONFLICT (claim_id, id) DO NOTHING;

-- name: GetSnapshot :one
SELECT * FROM snapshots WHERE claim_id = @claim_id AND id = @id;

-- name: GetLatestSnapshot :one
SELECT * FROM snapshots WHERE claim_id = @claim_id ORDER BY triggered_at DESC, received_at DESC LIMIT 1;

-- name: ExpireClaimSnapshots :exec
UPDATE snapshots SET expires_at = @now WHERE claim_id = @claim_id;

-- name: ClaimExpiredSnapshots :many
-- A snapshot whose file cannot be deleted is due again at retry_at.
UPDATE snapshots SET expires_at = @retry_at WHERE snapshots.expires_at <= @now RETURNING claim_id, id;

-- name: DeleteSnapshot :exec
DELETE FROM snapshots WHERE claim_id = @claim_id AND id = @id;
