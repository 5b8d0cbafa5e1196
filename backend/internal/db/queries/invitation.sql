-- name: UpsertInvitation :one
INSERT INTO invitations (id, hub_id, email, code_hash, created_at, expires_at)
VALUES (@id, @hub_id, @email, @code_hash, @now, @expires_at)
ON CONFLICT (hub_id, email) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at
RETURNING *;

-- name: GetInvitationByCode :one
SELECT * FROM invitations WHERE code_hash = @code_hash AND expires_at > @now;

-- name: ListInvitations :many
SELECT * FROM invitations WHERE hub_id = @hub_id ORDER BY created_at, email;

-- name: CountOtherValidInvitations :one
SELECT count(*) FROM invitations WHERE hub_id = @hub_id AND email <> @email AND expires_at > @now;

-- name: DeleteInvitation :execrows
DELETE FROM invitations WHERE hub_id = @hub_id AND id = @id;

-- name: DeleteUsedInvitations :exec
DELETE FROM invitations WHERE hub_id = @hub_id AND (id = @id OR email = @email);

-- name: DeleteHubInvitations :exec
DELETE FROM invitations WHERE hub_id = @hub_id;

-- name: DeleteExpiredInvitations :exec
DELETE FROM invitations WHERE expires_at <= @cutoff;
