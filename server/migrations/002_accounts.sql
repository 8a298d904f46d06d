CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text COLLATE "C" NOT NULL UNIQUE CHECK (email = lower(btrim(email))),
  password_hash text NOT NULL,
  first_name text NOT NULL,
  last_name text NOT NULL,
  birth_date date,
  language shop_language NOT NULL,
  role text NOT NULL DEFAULT 'customer' CHECK (role IN ('customer', 'agent', 'merchandiser')),
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- Each code carries what it will bring about, so that it can never confirm another request for the same address.
CREATE TABLE mailed_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  purpose text NOT NULL,
  email text COLLATE "C" NOT NULL,
  code_hash text NOT NULL,
  request jsonb NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  UNIQUE (email, purpose, code_hash)
);
CREATE INDEX ON mailed_codes (expires_at);
CREATE INDEX ON mailed_codes ((request ->> 'userId'));
