-- name: GetMembership :one
SELECT * FROM memberships WHERE hub_id = @hub_id AND user_id = @user_id;

-- name: CreateMembership :one
INSERT INTO memberships (id, hub_id, user_id, role, signing_key, created_at)
VALUES (@id, @hub_id, @user_id, @role, @signing_key, @now)
RETURNING *;

-- name: ListUserHubs :many
SELECT sqlc.embed(hubs), sqlc.embed(memberships)
FROM memberships JOIN hubs ON hubs.id = memberships.hub_id
WHERE memberships.user_id = @user_id
ORDER BY memberships.created_at, hubs.serial;

-- name: LockUserHubs :many
SELECT * FROM hubs
WHERE id IN (SELECT hub_id FROM memberships WHERE user_id = @user_id)
ORDER BY id
FOR NO KEY UPDATE;

-- name: ListHubMemberships :many
SELECT memberships.id, user_id, role, signing_key, memberships.created_at, email, units
FROM memberships JOIN users ON users.id = user_id
WHERE hub_id = @hub_id
ORDER BY role = 'owner' DESC, memberships.created_at, email;

-- name: DeleteMembership :execrows
DELETE FROM memberships WHERE hub_id = @hub_id AND id = @id;

-- name: DeleteHubMemberships :exec
DELETE FROM memberships WHERE hub_id = @hub_id;
