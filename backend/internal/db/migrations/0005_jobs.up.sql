-- An outbox row is deleted once it is sent. Claiming it moves next_attempt_at to the end of a
-- lease, so the row of a replica that was killed becomes due again.
CREATE TABLE push_outbox (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    alert_id        uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
    membership_id   uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    token           text NOT NULL REFERENCES push_tokens ON DELETE CASCADE,
    is_critical     boolean NOT NULL,
    attempt_count   integer NOT NULL DEFAULT 0,
    created_at      timestamptz NOT NULL,
    next_attempt_at timestamptz NOT NULL
);
CREATE INDEX ON push_outbox (is_critical, next_attempt_at);
CREATE INDEX ON push_outbox (alert_id);
CREATE INDEX ON push_outbox (membership_id);
CREATE INDEX ON push_outbox (token);

CREATE TABLE mail_outbox (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- Set for a mail about an alert, which only a current member may receive.
    membership_id   uuid REFERENCES memberships ON DELETE CASCADE,
    message         json NOT NULL,
    attempt_count   integer NOT NULL DEFAULT 0,
    created_at      timestamptz NOT NULL,
    next_attempt_at timestamptz NOT NULL
);
CREATE INDEX ON mail_outbox (next_attempt_at);
CREATE INDEX ON mail_outbox (membership_id);

-- One row, shared by all replicas.
CREATE TABLE job_state (
    id               boolean PRIMARY KEY DEFAULT true CHECK (id),
    heartbeat_at     timestamptz NOT NULL DEFAULT 'epoch',
    -- The start of the current uninterrupted series of heartbeats.
    available_since  timestamptz NOT NULL DEFAULT 'epoch',
    retention_due_at timestamptz NOT NULL DEFAULT 'epoch'
);
INSERT INTO job_state DEFAULT VALUES;
