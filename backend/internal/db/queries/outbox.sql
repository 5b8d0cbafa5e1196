-- name: EnqueueMail :exec
WITH inserted AS (
    INSERT INTO mail_outbox (membership_id, message, created_at, next_attempt_at)
    VALUES (@membership_id, @message, @now, @now)
    RETURNING id
)
SELECT pg_notify('outbox', '') FROM inserted;

-- name: ClaimMails :many
UPDATE mail_outbox SET next_attempt_at = @lease_end, attempt_count = attempt_count + 1
WHERE id = ANY (ARRAY(
    SELECT due.id FROM mail_outbox AS due
    WHERE due.next_attempt_at <= @now
    ORDER BY due.next_attempt_at, due.id
    LIMIT @row_limit
    FOR UPDATE SKIP LOCKED
))
RETURNING id, message, attempt_count;

-- name: RescheduleMail :exec
UPDATE mail_outbox SET next_attempt_at = @next_attempt_at WHERE id = @id;

-- name: DeleteMail :exec
DELETE FROM mail_outbox WHERE id = @id;

-- name: EnqueuePushes :exec
-- The locks keep a concurrent sign-out from failing the foreign keys, and with them the alert.
WITH recipients AS (
    SELECT memberships.id AS membership_id, push_tokens.token
    FROM memberships JOIN push_tokens ON push_tokens.user_id = memberships.user_id
    WHERE memberships.hub_id = @hub_id AND NOT EXISTS (
        SELECT FROM notification_preferences AS preference
        WHERE preference.membership_id = memberships.id AND preference.event_type = @event_type AND NOT enabled
    )
    FOR KEY SHARE
), inserted AS (
    INSERT INTO push_outbox (alert_id, membership_id, token, is_critical, created_at, next_attempt_at)
    SELECT @alert_id::uuid, membership_id, token, @is_critical::boolean, @now::timestamptz, @now::timestamptz
    FROM recipients
    RETURNING id
)
SELECT pg_notify('outbox', '') FROM inserted;

-- name: ClaimPushes :many
WITH claimed AS (
    UPDATE push_outbox SET next_attempt_at = @lease_end, attempt_count = attempt_count + 1
    WHERE push_outbox.id = ANY (ARRAY(
        SELECT due.id FROM push_outbox AS due
        WHERE due.is_critical = @is_critical AND due.next_attempt_at <= @now
        ORDER BY due.next_attempt_at, due.id
        LIMIT @row_limit
        FOR UPDATE SKIP LOCKED
    ))
    RETURNING *
)
SELECT claimed.id, claimed.alert_id, claimed.token, claimed.attempt_count, claimed.created_at,
    alerts.state AS alert_state, push_tokens.platform, users.units, hubs.name AS hub_name, hubs.reported_state, sqlc.embed(events),
    (push_tokens.user_id = memberships.user_id)::boolean AS is_token_of_member,
    EXISTS (
        SELECT FROM alerts AS leak
        WHERE leak.hub_id = hubs.id AND leak.event_type = 'leak_detected' AND leak.state <> 'cleared'
    ) AS leak_alert_active
FROM claimed
JOIN push_tokens ON push_tokens.token = claimed.token
JOIN memberships ON memberships.id = claimed.membership_id
JOIN users ON users.id = memberships.user_id
JOIN alerts ON alerts.id = claimed.alert_id
JOIN events ON events.number = alerts.event_number
JOIN hubs ON hubs.id = alerts.hub_id
ORDER BY claimed.id;

-- name: ReschedulePush :exec
UPDATE push_outbox SET next_attempt_at = @next_attempt_at WHERE id = @id;

-- name: DeletePush :exec
DELETE FROM push_outbox WHERE id = @id;

-- name: DeleteUnregisteredPushToken :exec
DELETE FROM push_tokens WHERE token = @token;

-- name: GetOldestOutboxTimes :one
SELECT coalesce((SELECT min(created_at) FROM push_outbox), @now::timestamptz)::timestamptz AS push_created_at,
    coalesce((SELECT min(created_at) FROM mail_outbox), @now::timestamptz)::timestamptz AS mail_created_at;
