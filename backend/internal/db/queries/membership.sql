-- name: GetMembership :one
SELECT * FROM memberships WHERE hub_id = @hub_id AND user_id = @user_id;
