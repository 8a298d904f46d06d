-- An erased account stays as a nameless row, which its anonymised orders and the audit trail still refer to.
ALTER TABLE users
  ADD deletion_requested_at timestamptz,
  ADD erased_at timestamptz,
  ADD CHECK (erased_at IS NULL OR deletion_requested_at IS NOT NULL);

CREATE INDEX users_awaiting_erasure ON users (deletion_requested_at)
  WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL;
