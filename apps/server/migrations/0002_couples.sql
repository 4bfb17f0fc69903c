CREATE TYPE couple_status AS ENUM ('pending', 'active', 'dissolved');
CREATE TYPE plan AS ENUM ('monthly', 'yearly', 'lifetime');

CREATE TABLE couples (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    inviter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    invitee_id uuid REFERENCES users ON DELETE CASCADE CHECK (invitee_id <> inviter_id),
    invite_code text NOT NULL UNIQUE,
    invite_expires_at timestamptz NOT NULL,
    status couple_status NOT NULL DEFAULT 'pending'
);
CREATE INDEX ON couples (inviter_id);
CREATE INDEX ON couples (invitee_id);
CREATE UNIQUE INDEX ON couples (inviter_id) WHERE status = 'pending';

-- Two rows per active couple. The primary key guarantees one active couple per user.
CREATE TABLE couple_members (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    partner_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE
);
CREATE INDEX ON couple_members (couple_id);

CREATE TABLE purchases (
    transaction_id text PRIMARY KEY,
    -- The row outlives its payer's account, so that a new account cannot use the receipt again.
    payer_id uuid REFERENCES users ON DELETE SET NULL,
    couple_id uuid REFERENCES couples ON DELETE SET NULL,
    plan plan NOT NULL,
    expires_at timestamptz,
    CHECK ((plan = 'lifetime') = (expires_at IS NULL))
);
CREATE INDEX ON purchases (payer_id);
CREATE INDEX ON purchases (couple_id);

-- Each linked user's partner, with the couple's longest-lasting unexpired purchase, if any.
CREATE VIEW active_couples AS
SELECT member.user_id, member.partner_id, member.couple_id,
       purchase.plan, purchase.expires_at, purchase.payer_id
FROM couple_members member
LEFT JOIN LATERAL (
    SELECT plan, expires_at, payer_id FROM purchases
    WHERE couple_id = member.couple_id
      AND (expires_at IS NULL OR expires_at > statement_timestamp())
    ORDER BY expires_at DESC NULLS FIRST
    LIMIT 1
) purchase ON true;

CREATE TABLE messages (
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
    id uuid NOT NULL,
    sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    body text NOT NULL,
    sent_at timestamptz NOT NULL,
    PRIMARY KEY (couple_id, id),
    UNIQUE (couple_id, sent_at)
);
CREATE INDEX ON messages (sender_id);
