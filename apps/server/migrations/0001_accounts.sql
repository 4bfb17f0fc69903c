CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL CONSTRAINT users_email_key UNIQUE,
    display_name text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    refresh_token_hash bytea NOT NULL UNIQUE,
    -- Accepted until its successor is used, because the response with the successor may be lost.
    previous_token_hash bytea UNIQUE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE verification_codes (
    purpose text NOT NULL,
    email text NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (purpose, email)
);

CREATE TABLE rate_limits (
    key_hash bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
