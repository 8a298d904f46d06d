CREATE SEQUENCE order_numbers START 100001;

-- An order keeps its own copy of names, prices and address.
CREATE TABLE orders (
  id uuid PRIMARY KEY,
  number text COLLATE "C" NOT NULL UNIQUE DEFAULT 'Z-' || nextval('order_numbers'),
  user_id uuid NOT NULL REFERENCES users,
  idempotency_key text COLLATE "C" NOT NULL,
  status text NOT NULL CHECK (status IN ('pending_payment', 'paid', 'shipped', 'delivered', 'cancelled')),
  subtotal cents NOT NULL,
  shipping cents NOT NULL,
  discount cents NOT NULL CHECK (discount <= subtotal),
  total cents NOT NULL CHECK (total = subtotal + shipping - discount),
  payment_method text NOT NULL,
  payment_ref text,
  address jsonb NOT NULL,
  placed_at timestamptz NOT NULL,
  UNIQUE (user_id, idempotency_key)
);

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
  UNIQUE (order_id, position)
);
