-- An order keeps its own copy of names, prices and address. Erasing the customer empties what tells of them.
CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial bigint NOT NULL GENERATED ALWAYS AS IDENTITY (START 100001) UNIQUE,
  number text COLLATE "C" NOT NULL GENERATED ALWAYS AS ('Z-' || serial::text) STORED UNIQUE,
  user_id uuid REFERENCES users,
  -- A payment that is declined at the checkout frees the key, and its order is not among the customer's.
  idempotency_key text COLLATE "C",
  status text NOT NULL CHECK (status IN ('pending_payment', 'paid', 'shipped', 'delivered', 'cancelled')),
  subtotal cents NOT NULL,
  shipping cents NOT NULL,
  discount cents NOT NULL CHECK (discount <= subtotal),
  total cents NOT NULL CHECK (total = subtotal + shipping - discount),
  discount_code text,
  -- The reason, in every language.
  payment_failure jsonb,
  address jsonb,
  -- The names of customer and addressee, as agents search for them.
  name_words text[] COLLATE "C",
  tracking jsonb,
  placed_at timestamptz NOT NULL,
  UNIQUE (user_id, idempotency_key),
  CHECK ((user_id IS NULL) = (address IS NULL))
);
CREATE INDEX ON orders (user_id, serial);
CREATE INDEX ON orders (serial) WHERE status = 'paid';
CREATE INDEX ON orders USING gin (name_words) WITH (gin_pending_list_limit = 256);

CREATE TABLE order_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  position integer NOT NULL,
  variant_id uuid NOT NULL REFERENCES variants,
  product_id uuid NOT NULL,
  name text NOT NULL,
  brand text NOT NULL,
  colour text NOT NULL,
  size text NOT NULL,
  material text,
  image text,
  unit_price cents NOT NULL,
  quantity integer NOT NULL CHECK (quantity > 0),
  -- Each piece's share of the order's discount.
  unit_discounts integer[] NOT NULL
    CHECK (cardinality(unit_discounts) = quantity AND 0 <= ALL (unit_discounts) AND unit_price >= ALL (unit_discounts)),
  UNIQUE (order_id, position)
);

CREATE TABLE order_events (
  order_id uuid NOT NULL REFERENCES orders,
  id bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL,
  at timestamptz NOT NULL,
  amount cents,
  return_id uuid,
  PRIMARY KEY (order_id, id)
);
