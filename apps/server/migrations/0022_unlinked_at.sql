-- When the user's last couple ended. A write that was made earlier cannot share a row.
ALTER TABLE sync_counters ADD COLUMN unlinked_at timestamptz;
