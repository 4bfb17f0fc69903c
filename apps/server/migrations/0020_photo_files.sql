-- One row per file in the photo store, inserted before the file is written. Deleting a photo, also
-- by cascade, leaves this row without photo_id until the file has been deleted.
CREATE TABLE photo_files (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    photo_id uuid UNIQUE REFERENCES photos ON DELETE SET NULL,
    byte_count bigint NOT NULL,
    -- Applies without photo_id. It is in the future while an upload or a deletion is in progress.
    delete_after timestamptz NOT NULL
);
CREATE INDEX ON photo_files (delete_after) WHERE photo_id IS NULL;
