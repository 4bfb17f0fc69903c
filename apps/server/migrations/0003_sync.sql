CREATE TYPE resource_kind AS ENUM (
    'people', 'preferences', 'preference-shares', 'date-events', 'gift-ideas', 'promises',
    'wishlists', 'wish-items', 'goals', 'stages', 'tasks', 'goal-ideas', 'albums', 'photos'
);

-- A write holds this row's lock until it commits, so one user's versions commit in order.
CREATE TABLE sync_counters (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    version bigint NOT NULL DEFAULT 0,
    -- Replaced when the set of readable rows changes, which invalidates the user's cursors.
    access_id uuid NOT NULL DEFAULT gen_random_uuid()
);

-- The header of every synced row and tombstone. The content tables cascade from it.
CREATE TABLE rows (
    id uuid PRIMARY KEY,
    resource resource_kind NOT NULL,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The row whose owner, visibility and lifetime this row follows.
    parent_id uuid REFERENCES rows ON DELETE CASCADE,
    shared boolean NOT NULL DEFAULT false,
    deleted boolean NOT NULL DEFAULT false,
    share_token text CONSTRAINT rows_share_token_key UNIQUE,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    -- The values of the owner's and the partner's counters at the row's last change.
    owner_version bigint NOT NULL DEFAULT 0,
    partner_version bigint
);
CREATE INDEX ON rows (owner_id, owner_version, id);
CREATE INDEX ON rows (owner_id, partner_version, id) WHERE shared;
CREATE INDEX ON rows (parent_id) WHERE parent_id IS NOT NULL;
