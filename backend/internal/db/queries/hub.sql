-- name: GetHub :one
SELECT * FROM hubs WHERE id = @id;

-- name: LockHub :one
SELECT * FROM hubs WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateHubTelemetry :exec
UPDATE hubs
SET last_seen_at = @last_seen_at,
    firmware = @firmware,
    local_address = @local_address,
    reported_state = @reported_state,
    has_reported_usage = @has_reported_usage,
    usage_accepted_through = @usage_accepted_through,
    anomaly_detector = @anomaly_detector,
    has_uncleared_alerts = @has_uncleared_alerts,
    offline_check_at = @offline_check_at,
    cycle_overrun_at = @cycle_overrun_at
WHERE id = @id;

-- name: IncrementSyncVersion :exec
WITH incremented AS (UPDATE hubs SET sync_version = sync_version + 1 WHERE hubs.id = @id RETURNING hubs.id)
SELECT pg_notify('hub_sync', incremented.id::text) FROM incremented;

-- name: GetSyncVersion :one
SELECT sync_version FROM hubs WHERE id = @id;

-- name: GetHubConfig :one
SELECT sync_version, claim_id, timezone, remote_enabled, high_rate_until,
    EXISTS (
        SELECT FROM alerts WHERE hub_id = hubs.id AND event_type = 'leak_detected' AND state <> 'cleared'
    ) AS leak_alert_active
FROM hubs WHERE hubs.id = @id;

-- name: SetHighRateUntil :exec
UPDATE hubs SET high_rate_until = @high_rate_until::timestamptz WHERE id = @id;

-- name: DeleteHubHistory :exec
WITH deleted_alerts AS (DELETE FROM alerts WHERE alerts.hub_id = @hub_id),
    deleted_buckets AS (DELETE FROM usage_buckets WHERE usage_buckets.hub_id = @hub_id),
    deleted_commands AS (DELETE FROM commands WHERE commands.hub_id = @hub_id)
DELETE FROM events WHERE events.hub_id = @hub_id;
