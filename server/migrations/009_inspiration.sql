CREATE DOMAIN department AS text CHECK (VALUE IN ('women', 'men', 'kids'));

-- A campaign or a trend shows on the Home of its filter's department, or on all if the filter names none.
CREATE TABLE campaigns (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial bigint NOT NULL GENERATED ALWAYS AS IDENTITY UNIQUE,
  title text NOT NULL,
  title_en text,
  image text NOT NULL,
  filter jsonb NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  members_only boolean NOT NULL,
  -- Cancelling ends it at that moment, which may be before its start.
  cancelled boolean NOT NULL DEFAULT false,
  CHECK (starts_at < ends_at OR cancelled)
);
CREATE INDEX ON campaigns (ends_at);

CREATE TABLE trends (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial bigint NOT NULL GENERATED ALWAYS AS IDENTITY UNIQUE,
  title text NOT NULL,
  title_en text,
  image text NOT NULL,
  filter jsonb NOT NULL,
  -- NULL for a draft.
  published_at timestamptz
);
CREATE INDEX ON trends (published_at);

CREATE TABLE outfits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial bigint NOT NULL GENERATED ALWAYS AS IDENTITY UNIQUE,
  title text NOT NULL,
  title_en text,
  image text NOT NULL,
  department department NOT NULL,
  -- NULL for a draft.
  published_at timestamptz
);
CREATE INDEX ON outfits (department, published_at);

CREATE TABLE outfit_pieces (
  outfit_id uuid NOT NULL REFERENCES outfits ON DELETE CASCADE,
  colourway_id integer NOT NULL REFERENCES colourways,
  position integer NOT NULL,
  PRIMARY KEY (outfit_id, colourway_id)
);
CREATE INDEX ON outfit_pieces (colourway_id);
