-- Nothing that an owner receives is derived from these tables.

CREATE TYPE reservation_mode AS ENUM ('solo', 'split');
CREATE TYPE reservation_status AS ENUM ('open', 'complete', 'cancelled');
CREATE TYPE guest_mail_kind AS ENUM ('confirmation', 'split_completed', 'split_reopened');

CREATE TABLE reservations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- No foreign key: a reservation outlives its item.
    item_id uuid NOT NULL,
    mode reservation_mode NOT NULL,
    status reservation_status NOT NULL,
    -- The item's last price in `currency` while it was splittable.
    split_price bigint CHECK ((mode = 'split') = (split_price IS NOT NULL)),
    currency text NOT NULL
);
CREATE UNIQUE INDEX ON reservations (item_id) WHERE status <> 'cancelled';
CREATE INDEX ON reservations (owner_id);

-- One row per guest. A solo reservation has one pledge, without an amount.
CREATE TABLE pledges (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    reservation_id uuid NOT NULL REFERENCES reservations ON DELETE CASCADE,
    guest_name text NOT NULL,
    guest_email text,
    amount bigint CHECK (amount > 0),
    note text NOT NULL,
    cancel_token text NOT NULL UNIQUE,
    idempotency_key text,
    cancelled boolean NOT NULL DEFAULT false,
    -- The item as this guest saw it.
    wishlist_id uuid NOT NULL,
    item_id uuid NOT NULL,
    item_title text NOT NULL,
    item_note text NOT NULL,
    item_url text,
    item_price bigint,
    UNIQUE (wishlist_id, item_id, idempotency_key)
);
CREATE INDEX ON pledges (reservation_id);

CREATE VIEW active_reservations AS
SELECT reservation.*, (
    SELECT coalesce(sum(amount), 0)::bigint FROM pledges
    WHERE reservation_id = reservation.id AND NOT cancelled
) AS pledged_amount
FROM reservations reservation WHERE status <> 'cancelled';

-- Advanced by each guest write. With the owner's sync counter, it versions the cached guest pages.
CREATE TABLE reservation_counters (
    owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    version bigint NOT NULL
);

CREATE TABLE guest_mail_queue (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    pledge_id bigint NOT NULL REFERENCES pledges ON DELETE CASCADE,
    kind guest_mail_kind NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON guest_mail_queue (next_attempt_at);
CREATE INDEX ON guest_mail_queue (pledge_id);

-- The photo that guests see for each item: its newest uploaded one.
CREATE FUNCTION find_item_photo(item_id uuid) RETURNS uuid LANGUAGE sql STABLE
RETURN (
    SELECT id FROM photos JOIN rows USING (id)
    WHERE wish_item_id = item_id AND uploaded
    ORDER BY created_at DESC, id LIMIT 1
);
