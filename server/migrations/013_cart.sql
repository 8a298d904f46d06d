-- A cart belongs to an account or, for a guest, to an installation of the app.
CREATE TABLE carts (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid UNIQUE REFERENCES users ON DELETE CASCADE,
  device_id text COLLATE "C" UNIQUE,
  discount_code text COLLATE "C" REFERENCES discount_codes (code),
  used_on date NOT NULL,
  CHECK ((user_id IS NULL) <> (device_id IS NULL))
);
CREATE INDEX ON carts (used_on) WHERE device_id IS NOT NULL;

CREATE TABLE cart_items (
  cart_id bigint NOT NULL REFERENCES carts ON DELETE CASCADE,
  variant_id uuid NOT NULL REFERENCES variants,
  quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 5),
  -- The price that the customer was last told.
  told_price cents NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (cart_id, variant_id)
);

-- The changes that have been applied, so that one that is sent again does nothing.
CREATE TABLE cart_changes (
  id uuid PRIMARY KEY,
  applied_on date NOT NULL
);
CREATE INDEX ON cart_changes (applied_on);
