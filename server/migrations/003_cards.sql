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
