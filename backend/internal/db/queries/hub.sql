-- name: GetHub :one
SELECT * FROM hubs WHERE id = @id;

-- name: LockHub :one
SELECT * FROM hubs WHERE id = @id FOR NO KEY UPDATE;
