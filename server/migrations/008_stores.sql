CREATE TABLE stores (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- A short key for store_stock.
  number integer NOT NULL GENERATED ALWAYS AS IDENTITY UNIQUE,
  -- What feeds call the store, in upper case.
  code text COLLATE "C" NOT NULL UNIQUE,
  name text NOT NULL,
  street text,
  postcode text,
  city text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  -- Seven lists of {opens, closes}, from Monday. NULL while the hours aren't known.
  opening_hours jsonb,
  last_feed_at timestamptz,
  -- The time that so many of its entries in store_stock share. A daily feed moves it, and writes only what has changed.
  counted_at timestamptz,
  counted_entries integer NOT NULL DEFAULT 0,
  -- Closed for good: shoppers no longer see it, but receipts may refer to it.
  closed boolean NOT NULL DEFAULT false,
  -- Closed only because a full feed left it out, so the next file that names it brings it back.
  left_out_of_feed boolean NOT NULL DEFAULT false
);

-- Feeds rewrite this table all day, so it has short keys and no foreign keys, whose checks would take longer than the
-- writes. Neither variants nor stores are ever deleted.
CREATE TABLE store_stock (
  variant_number integer NOT NULL,
  store_number integer NOT NULL,
  quantity integer NOT NULL CHECK (quantity >= 0),
  -- NULL stands for the store's counted_at.
  updated_at timestamptz,
  PRIMARY KEY (variant_number, store_number)
) WITH (fillfactor = 75);
