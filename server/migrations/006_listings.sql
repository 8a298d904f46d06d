-- What lists read: the sizes in stock of each colourway that is on sale. Sizes that differ in price form levels with a
-- row each, and a unisex piece has its rows once per department, so that an index can deliver any list in its order.
CREATE TABLE listings (
  colourway_id integer NOT NULL,
  price_level smallint NOT NULL,
  only_level boolean NOT NULL,
  -- Picks one row of a unisex piece for lists across all departments.
  first_department boolean NOT NULL,
  guest_pays integer NOT NULL,
  member_pays integer NOT NULL,
  product_id uuid NOT NULL,
  department text COLLATE "C" NOT NULL,
  top_category text COLLATE "C",
  colour_family text COLLATE "C" NOT NULL,
  reference_price integer,
  sizes text[] COLLATE "C" NOT NULL,
  brand_key text COLLATE "C" NOT NULL,
  fit text COLLATE "C",
  category_path text[] COLLATE "C" NOT NULL,
  -- The end of the path.
  category text COLLATE "C",
  -- In the order of the sizes.
  variant_numbers integer[] NOT NULL,
  name text NOT NULL,
  name_en text,
  colour text NOT NULL,
  image text,
  PRIMARY KEY (colourway_id, department, price_level)
);

-- The department comes last, so that one index serves lists with and without it.
CREATE INDEX ON listings (guest_pays, colourway_id, department);
CREATE INDEX ON listings (member_pays, colourway_id, department);
CREATE INDEX ON listings (top_category, colourway_id, department);
CREATE INDEX ON listings (top_category, guest_pays, colourway_id, department);
CREATE INDEX ON listings (top_category, member_pays, colourway_id, department);

-- For filters that few rows meet, and for the menus.
CREATE INDEX ON listings (category, department, (image IS NOT NULL), colourway_id);
CREATE INDEX ON listings (brand_key, department);
CREATE INDEX ON listings (colour_family, top_category, department);
CREATE INDEX ON listings (fit, department) WHERE fit IS NOT NULL;
CREATE INDEX ON listings (department, colourway_id) WHERE reference_price IS NOT NULL;
CREATE INDEX ON listings USING gin (sizes, category_path) WITH (gin_pending_list_limit = 64);
