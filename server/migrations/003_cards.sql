-- Cards exist before the app, so one may belong to nobody yet.
CREATE TABLE loyalty_cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  card_number text COLLATE "C" NOT NULL UNIQUE CHECK (card_number ~ '^[0-9]{13}$'),
  birth_date date,
  tier text NOT NULL DEFAULT 'standard' CHECK (tier IN ('standard', 'premium')),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'blocked')),
  user_id uuid UNIQUE REFERENCES users,
  linked_at timestamptz,
  CHECK ((user_id IS NULL) = (linked_at IS NULL))
);

-- Those who get member prices and free shipping.
CREATE VIEW members AS SELECT user_id FROM loyalty_cards WHERE status = 'active' AND user_id IS NOT NULL;

-- The ledger behind "savings so far". Rows are only added: a reversal is a row with negative pieces.
CREATE TABLE card_savings (
  card_id uuid NOT NULL REFERENCES loyalty_cards,
  order_id uuid NOT NULL,
  -- 'order', 'all_back', or the id of a return.
  cause text COLLATE "C" NOT NULL,
  -- NULL stands for the order's shipping.
  variant_id uuid,
  pieces integer NOT NULL CHECK (pieces <> 0 AND (pieces > 0) = (cause = 'order')),
  saved_each cents NOT NULL,
  at timestamptz NOT NULL,
  UNIQUE NULLS NOT DISTINCT (order_id, cause, variant_id)
);
CREATE INDEX ON card_savings (card_id);
