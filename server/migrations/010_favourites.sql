-- A list belongs to an account or, for a guest, to an installation of the app.
CREATE TABLE favourite_lists (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid UNIQUE REFERENCES users ON DELETE CASCADE,
  device_id text COLLATE "C" UNIQUE,
  used_on date NOT NULL,
  CHECK (num_nonnulls(user_id, device_id) = 1)
);
CREATE INDEX ON favourite_lists (used_on) WHERE device_id IS NOT NULL;

CREATE TABLE favourites (
  list_id bigint NOT NULL REFERENCES favourite_lists ON DELETE CASCADE,
  variant_id uuid NOT NULL REFERENCES variants,
  -- False for a heart on a tile, which saves the colour's cheapest variant.
  size_chosen boolean NOT NULL,
  price_at_save cents NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (list_id, variant_id)
);
CREATE INDEX ON favourites (variant_id);
