CREATE TABLE receipt_claims (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The order of arrival, by which lists are paged.
  serial bigint NOT NULL GENERATED ALWAYS AS IDENTITY UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  card_id uuid NOT NULL REFERENCES loyalty_cards,
  store_id uuid NOT NULL REFERENCES stores,
  purchase_date date NOT NULL,
  receipt_number text NOT NULL,
  -- The number without case, spaces or dashes.
  receipt_key text COLLATE "C" NOT NULL,
  amount cents NOT NULL CHECK (amount > 0),
  -- Never among `pictures`, which are public.
  photo bytea,
  status text NOT NULL DEFAULT 'submitted' CHECK (status IN ('submitted', 'approved', 'rejected')),
  agent_note text,
  decided_by uuid REFERENCES users CHECK (decided_by <> user_id),
  decided_at timestamptz CHECK ((decided_at IS NULL) = (status = 'submitted')),
  till_position bigint UNIQUE CHECK ((till_position IS NULL) = (status <> 'approved')),
  created_at timestamptz NOT NULL,
  UNIQUE (receipt_key, store_id)
);
ALTER TABLE receipt_claims ALTER photo SET STORAGE EXTERNAL;
CREATE INDEX ON receipt_claims (user_id, serial);
CREATE INDEX ON receipt_claims (status, serial);
CREATE INDEX ON receipt_claims (card_id);

-- A keyed hash of each claim's store and number. It tells of no person, so it outlasts an erasure.
CREATE TABLE entered_receipts (fingerprint text COLLATE "C" PRIMARY KEY);

CREATE SEQUENCE receipt_feed_positions;
