CREATE TABLE discount_codes (
  id uuid PRIMARY KEY,
  serial bigint NOT NULL GENERATED ALWAYS AS IDENTITY UNIQUE,
  -- In upper case, made by the server so that it doesn't depend on the cluster's locale.
  code text COLLATE "C" NOT NULL UNIQUE,
  kind text NOT NULL CHECK (kind IN ('percent', 'amount')),
  value integer NOT NULL CHECK (value > 0 AND (kind = 'amount' OR value <= 100)),
  min_subtotal cents NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz CHECK (ends_at > starts_at),
  max_uses integer,
  max_uses_per_customer integer,
  members_only boolean NOT NULL,
  active boolean NOT NULL,
  uses integer NOT NULL DEFAULT 0 CHECK (uses >= 0)
);

CREATE TABLE discount_uses (
  order_id uuid PRIMARY KEY,
  code_id uuid NOT NULL REFERENCES discount_codes,
  user_id uuid REFERENCES users
);
CREATE INDEX ON discount_uses (user_id, code_id);
