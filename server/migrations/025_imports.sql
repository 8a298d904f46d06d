CREATE TABLE imports (
  id uuid PRIMARY KEY,
  serial bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('catalogue', 'stock', 'stores', 'cards')),
  source text NOT NULL CHECK (source IN ('console', 'warehouse', 'till')),
  status text NOT NULL DEFAULT 'uploading'
    CHECK (status IN ('uploading', 'checking', 'checked', 'applying', 'applied', 'failed', 'discarded')),
  file_name text,
  size bigint NOT NULL,
  -- When the sweeper takes the uploaded file. NULL once it is gone.
  file_kept_until timestamptz,
  actor_id uuid REFERENCES users,
  language text NOT NULL,
  version integer NOT NULL DEFAULT 0,
  -- How often a worker has taken up the present run.
  attempts integer NOT NULL DEFAULT 0,
  accepted integer,
  refused_count integer,
  -- These quote the file, and jsonb would refuse some of the characters that a file can hold.
  choices json NOT NULL DEFAULT '{"map": {}, "full": false}',
  columns json NOT NULL DEFAULT '[]',
  progress json,
  report json,
  fault json,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON imports ((kind = 'cards'), (source = 'console'), serial) WHERE status NOT IN ('uploading', 'discarded');
CREATE INDEX ON imports (file_kept_until) WHERE file_kept_until IS NOT NULL;
CREATE INDEX ON imports ((source = 'console'), updated_at);
CREATE INDEX ON imports (actor_id);

-- The uploaded file and the file of its refused rows, in parts, so that neither is ever in memory whole.
CREATE TABLE import_parts (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  file text NOT NULL CHECK (file IN ('upload', 'refused')),
  number integer NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (import_id, file, number)
);
-- Compressing would take longer than all else in an upload.
ALTER TABLE import_parts ALTER bytes SET STORAGE EXTERNAL;

-- The catalogue's own: colourways that a large import has changed, until lists and search have caught up.
CREATE TABLE stale_listings (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  colourway_ids integer[] NOT NULL
);
