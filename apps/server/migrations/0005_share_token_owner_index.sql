-- Lists one owner's wishlists for the partner profile without reading the owner's other rows.
CREATE INDEX ON rows (owner_id) WHERE share_token IS NOT NULL;
