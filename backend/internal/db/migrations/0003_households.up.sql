CREATE TABLE memberships (
    id          uuid PRIMARY KEY,
    hub_id      uuid NOT NULL REFERENCES hubs,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role        text NOT NULL,
    signing_key bytea NOT NULL,
    created_at  timestamptz NOT NULL,
    UNIQUE (hub_id, user_id)
);
CREATE INDEX ON memberships (user_id);

-- A missing row means that the notification is enabled.
CREATE TABLE notification_preferences (
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    event_type    text NOT NULL,
    enabled       boolean NOT NULL,
    PRIMARY KEY (membership_id, event_type)
);

-- An accepted invitation becomes the membership with the same id.
CREATE TABLE invitations (
    id         uuid PRIMARY KEY,
    hub_id     uuid NOT NULL REFERENCES hubs,
    email      text NOT NULL,
    code_hash  bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    UNIQUE (hub_id, email)
);

-- A claim finds its hub by the serial without dashes.
CREATE UNIQUE INDEX ON hubs (replace(serial, '-', ''));
