-- name: GetDueJobs :one
-- min() makes each test one index lookup, whatever the planner estimates for `now`.
SELECT heartbeat_at, available_since,
    (retention_due_at <= @now::timestamptz)::boolean AS is_retention_due,
    ((SELECT min(offline_check_at) FROM hubs) <= @now IS TRUE)::boolean AS is_offline_check_due,
    (least(
        (SELECT min(cycle_overrun_at) FROM hubs),
        (SELECT min(notify_at) FROM alerts),
        (SELECT min(escalate_at) FROM alerts)
    ) <= @now IS TRUE)::boolean AS is_hub_deadline_due,
    ((SELECT min(expires_at) FROM commands WHERE state IN ('queued', 'sent')) <= @now IS TRUE)::boolean AS is_command_due,
    ((SELECT min(expires_at) FROM snapshots) <= @now IS TRUE)::boolean AS is_snapshot_due,
    (least(
        (SELECT min(next_attempt_at) FROM push_outbox WHERE is_critical),
        (SELECT min(next_attempt_at) FROM push_outbox WHERE NOT is_critical),
        (SELECT min(next_attempt_at) FROM mail_outbox)
    ) <= @now IS TRUE)::boolean AS is_outbox_due
FROM job_state;

-- name: RecordHeartbeat :one
UPDATE job_state
SET available_since = CASE WHEN heartbeat_at < @outage_before THEN @now::timestamptz ELSE available_since END,
    heartbeat_at = greatest(heartbeat_at, @now::timestamptz)
RETURNING available_since;

-- name: PostponeOfflineChecks :exec
UPDATE hubs SET offline_check_at = hubs.last_seen_at + make_interval(secs => sqlc.arg(timeout_seconds)::double precision)
WHERE id = ANY (ARRAY(
    SELECT due.id FROM hubs AS due
    WHERE due.offline_check_at <= @now::timestamptz AND due.last_seen_at > @seen_after::timestamptz
    ORDER BY due.offline_check_at
    LIMIT @row_limit
    FOR NO KEY UPDATE SKIP LOCKED
));

-- name: ListSilentHubs :many
SELECT id FROM hubs
WHERE offline_check_at <= @now::timestamptz AND last_seen_at <= @seen_before::timestamptz
ORDER BY offline_check_at
LIMIT @row_limit;

-- name: ListHubsWithDueDeadline :many
(SELECT hubs.id FROM hubs WHERE cycle_overrun_at <= @now::timestamptz ORDER BY cycle_overrun_at LIMIT @row_limit)
UNION
(SELECT hub_id FROM alerts WHERE notify_at <= @now::timestamptz ORDER BY notify_at LIMIT @row_limit)
UNION
(SELECT hub_id FROM alerts WHERE escalate_at <= @now::timestamptz ORDER BY escalate_at LIMIT @row_limit);

-- name: ClaimRetention :execrows
UPDATE job_state SET retention_due_at = @next_due_at WHERE retention_due_at <= @now;

-- name: DeleteOldUsageBuckets :exec
DELETE FROM usage_buckets WHERE bucket_start < @started_before;

-- name: DeleteOldCommands :exec
DELETE FROM commands WHERE created_at < @created_before;

-- name: DeleteOldOutboxRows :exec
WITH deleted_pushes AS (DELETE FROM push_outbox WHERE push_outbox.created_at < @created_before)
DELETE FROM mail_outbox WHERE mail_outbox.created_at < @created_before;
