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
    name                   text NOT NULL DEFAULT '',
    timezone               text NOT NULL DEFAULT 'UTC',
    remote_enabled         boolean NOT NULL DEFAULT false,
    sync_version           bigint NOT NULL DEFAULT 1,

    last_seen_at           timestamptz,
    firmware               text NOT NULL DEFAULT '',
    local_address          text,
    reported_state         json,
    usage_accepted_through timestamptz
);
CREATE INDEX ON hubs (owner_id);
