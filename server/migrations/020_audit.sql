CREATE TABLE audit_trail (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  actor_id uuid REFERENCES users,
  subject_kind text NOT NULL,
  subject_id text COLLATE "C" NOT NULL,
  action text NOT NULL,
  details jsonb NOT NULL,
  at timestamptz NOT NULL
);
CREATE INDEX ON audit_trail (subject_id, subject_kind, id);
CREATE INDEX ON audit_trail (actor_id);
