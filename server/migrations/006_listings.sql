-- What lists read: a row for each colourway that is on sale, with its sizes in stock. Sizes that differ in price get a
-- row each, so that an index can deliver any list in the order of its prices.
CREATE TABLE listings (
  colourway_id integer NOT NULL,
  price_level smallint NOT NULL,
  only_level boolean NOT NULL,
  guest_pays integer NOT NULL,
  member_pays integer NOT NULL,
  reference_price integer,
  sizes text[] NOT NULL,
  product_id uuid NOT NULL,
  brand_id uuid NOT NULL,
  departments text[] NOT NULL,
  category_path text[] NOT NULL,
  colour_family text NOT NULL,
  fit text,
  PRIMARY KEY (colourway_id, price_level)
);
CREATE INDEX ON listings (guest_pays, colourway_id);
CREATE INDEX ON listings (member_pays, colourway_id);
