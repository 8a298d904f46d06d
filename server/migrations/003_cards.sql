-- Cards exist before the app, so one may belong to nobody yet.
CREATE TABLE loyalty_cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  card_number text COLLATE "C" NOT NULL UNIQUE CHECK (card_number ~ '^[0-9]{13}$'),
  birth_date date,
  tier text NOT NULL DEFAULT 'standard' CHECK (tier IN ('standard', 'premium')),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'blocked', 'closed')),
  -- A registry file may be older than an agent's block, so it can't lift one.
  blocked_by_agent boolean NOT NULL DEFAULT false CHECK (NOT blocked_by_agent OR status <> 'active'),
  user_id uuid REFERENCES users,
  linked_at timestamptz,
  -- Who applied for it, or had it until another took its place. It holds their date of birth, linked or not.
  owner_id uuid REFERENCES users CHECK (owner_id = user_id),
  -- Set for a card that was made here, and didn't come from the registry.
  issued_at timestamptz,
  replaces text COLLATE "C",
  version integer NOT NULL DEFAULT 1,
  CHECK ((user_id IS NULL) = (linked_at IS NULL)),
  CHECK (status <> 'closed' OR (user_id, owner_id, birth_date) IS NULL)
);
CREATE UNIQUE INDEX ON loyalty_cards (user_id) WHERE user_id IS NOT NULL;
CREATE UNIQUE INDEX ON loyalty_cards (replaces) WHERE replaces IS NOT NULL;
CREATE INDEX ON loyalty_cards (owner_id) WHERE owner_id IS NOT NULL;
CREATE INDEX ON loyalty_cards (status, card_number) WHERE status <> 'active';

-- Those who get member prices and free shipping.
CREATE VIEW members AS SELECT user_id FROM loyalty_cards WHERE status = 'active' AND user_id IS NOT NULL;

-- The ledger behind "savings so far". Rows are only added: a reversal is a row with negative pieces.
CREATE TABLE card_savings (
  -- The person and not the card, so that the sum outlasts a lost card.
  user_id uuid NOT NULL REFERENCES users,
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
CREATE INDEX ON card_savings (user_id);

CREATE TABLE card_link_failures (
  -- The fingerprint of an account's id or of a card's number.
  subject text COLLATE "C" PRIMARY KEY,
  failures integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON card_link_failures (expires_at);

-- What happened to cards here, for the till system to fetch.
CREATE TABLE card_events (
  position bigint PRIMARY KEY,
  card_id uuid NOT NULL REFERENCES loyalty_cards,
  event text NOT NULL CHECK (event IN ('issued', 'changed', 'closed')),
  at timestamptz NOT NULL
);
CREATE SEQUENCE card_feed_positions;
