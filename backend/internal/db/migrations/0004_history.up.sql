CREATE TABLE usage_buckets (
    hub_id       uuid NOT NULL REFERENCES hubs,
    bucket_start timestamptz NOT NULL,
    gallons      double precision NOT NULL,
    peak_gpm     double precision NOT NULL,
    PRIMARY KEY (hub_id, bucket_start)
);
CREATE INDEX ON usage_buckets (bucket_start);

CREATE TABLE events (
    -- Orders events that have the same created_at.
    number      bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    hub_id      uuid NOT NULL REFERENCES hubs,
    -- Chosen by the hub, so unique only within it.
    id          uuid NOT NULL,
    event_type  text NOT NULL,
    device_id   uuid,
    device_name text,
    device_type text,
    -- json, unlike jsonb, accepts an escaped NUL character.
    payload     json NOT NULL,
    created_at  timestamptz NOT NULL,
    UNIQUE (hub_id, id)
);
CREATE INDEX ON events (hub_id, event_type, created_at, number);

CREATE TABLE alerts (
    id           uuid PRIMARY KEY,
    hub_id       uuid NOT NULL REFERENCES hubs,
    event_number bigint NOT NULL REFERENCES events,
    event_type   text NOT NULL,
    device_id    uuid,
    state        text NOT NULL,
    ack_by       uuid,
    ack_at       timestamptz,
    -- What the hub has reported since the event; see alerting.Progress.
    progress     json NOT NULL,
    -- The start of the latest push merge window that this alert opened.
    notified_at  timestamptz,
    -- The time of a deferred push.
    notify_at    timestamptz,
    escalate_at  timestamptz
);
CREATE UNIQUE INDEX ON alerts (hub_id, event_type, device_id) NULLS NOT DISTINCT WHERE state <> 'cleared';
CREATE INDEX ON alerts (hub_id, notified_at);
CREATE INDEX ON alerts (event_number);
CREATE INDEX ON alerts (notify_at) WHERE notify_at IS NOT NULL;
CREATE INDEX ON alerts (escalate_at) WHERE escalate_at IS NOT NULL;

-- The samples are in a file. The retention job deletes the file and then the row.
CREATE TABLE snapshots (
    claim_id     uuid NOT NULL,
    id           uuid NOT NULL,
    triggered_at timestamptz NOT NULL,
    received_at  timestamptz NOT NULL,
    expires_at   timestamptz NOT NULL,
    PRIMARY KEY (claim_id, id)
);
CREATE INDEX ON snapshots (expires_at);

CREATE TABLE commands (
    id         uuid PRIMARY KEY,
    number     bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    hub_id     uuid NOT NULL REFERENCES hubs,
    kind       text NOT NULL,
    args       json NOT NULL,
    state      text NOT NULL,
    error_code text,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON commands (hub_id, expires_at);
CREATE INDEX ON commands (expires_at) WHERE state IN ('queued', 'sent');
CREATE INDEX ON commands (created_at);
