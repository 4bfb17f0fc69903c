CREATE TABLE apple_identities (
    subject text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON apple_identities (user_id);

-- Kept until the identity token expires, so that each token signs in once.
CREATE TABLE used_apple_nonces (
    nonce_hash bytea PRIMARY KEY,
    expires_at timestamptz NOT NULL
);
