CREATE TABLE hubs (
    id                     uuid PRIMARY KEY,
    serial                 text NOT NULL UNIQUE,
    claim_code_hash        bytea NOT NULL,
    token_hash             bytea NOT NULL UNIQUE,
    failed_claim_count     integer NOT NULL DEFAULT 0,
    claim_locked_until     timestamptz,

    -- claim_id, claimed_at and owner_id are null while the hub is unclaimed.
    claim_id               uuid,
    claimed_at             timestamptz,
    owner_id               uuid REFERENCES users,
    -- The end of the previous claim.
    released_at            timestamptz,
    name                   text NOT NULL DEFAULT '',
    timezone               text NOT NULL DEFAULT 'UTC',
    remote_enabled         boolean NOT NULL DEFAULT false,
    sync_version           bigint NOT NULL DEFAULT 1,
    high_rate_until        timestamptz,

    last_seen_at           timestamptz,
    firmware               text NOT NULL DEFAULT '',
    local_address          text,
    reported_state         json,
    has_reported_usage     boolean NOT NULL DEFAULT false,
    usage_accepted_through timestamptz,
    anomaly_detector       json,
    -- Lets ordinary telemetry skip the query for alerts.
    has_uncleared_alerts   boolean NOT NULL DEFAULT false,

    -- An index on last_seen_at would be written by every message. The offline job postpones
    -- offline_check_at instead. It is null after the hub was found offline.
    offline_check_at       timestamptz,
    -- The earliest time at which a running cycle overruns.
    cycle_overrun_at       timestamptz
) WITH (
    -- Every message rewrites the row: leave space for heap-only updates and avoid compression.
    fillfactor = 60,
    toast_tuple_target = 8160
);
CREATE INDEX ON hubs (owner_id);
CREATE INDEX ON hubs (offline_check_at) WHERE offline_check_at IS NOT NULL;
CREATE INDEX ON hubs (cycle_overrun_at) WHERE cycle_overrun_at IS NOT NULL;
