CREATE TABLE users (
    id            uuid PRIMARY KEY,
    email         text NOT NULL UNIQUE,
    password_hash bytea NOT NULL,
    units         text NOT NULL DEFAULT 'gal',
    created_at    timestamptz NOT NULL
);

-- One row per sign-in. A token is valid only while its row exists.
CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE push_tokens (
    token      text PRIMARY KEY,
    platform   text NOT NULL,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Null after the session expires: the phone still receives its leak pushes.
    session_id uuid REFERENCES sessions ON DELETE SET NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX ON push_tokens (user_id);
CREATE INDEX ON push_tokens (session_id);

CREATE TABLE password_resets (
    user_id    uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash  bytea NOT NULL,
    expires_at timestamptz NOT NULL
);

-- One row per throttle and subject, counting attempts in a window that ends at expires_at.
CREATE TABLE throttles (
    key_hash      bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);
