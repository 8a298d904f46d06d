CREATE TABLE returns (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  position integer NOT NULL,
  code text COLLATE "C" NOT NULL UNIQUE,
  status text NOT NULL CHECK (status IN ('requested', 'label_issued', 'received', 'refunded', 'rejected')),
  carrier text,
  -- The number from the carrier's range, and what the label shows: with leading zeros and check digit.
  parcel_serial numeric(30) UNIQUE,
  parcel_number text COLLATE "C" UNIQUE,
  -- The order's shipping fee, on the return that brings back its last piece.
  shipping_refund cents NOT NULL DEFAULT 0,
  note text,
  created_at timestamptz NOT NULL,
  refunded_at timestamptz,
  UNIQUE (order_id, position),
  CHECK (status <> 'label_issued' OR (carrier, parcel_serial, parcel_number) IS NOT NULL),
  CHECK ((status = 'refunded') = (refunded_at IS NOT NULL))
);
CREATE INDEX ON returns (order_id) WHERE status IN ('requested', 'label_issued');
CREATE INDEX ON returns (created_at) WHERE status = 'requested';

-- A row for each single piece. `unit` is its place in the order item's unit_discounts.
CREATE TABLE return_pieces (
  return_id uuid NOT NULL REFERENCES returns,
  order_item_id uuid NOT NULL REFERENCES order_items,
  unit integer NOT NULL,
  reason text NOT NULL CHECK (reason IN ('size', 'style', 'quality', 'other')),
  refund cents NOT NULL,
  state text NOT NULL DEFAULT 'awaited' CHECK (state IN ('awaited', 'accepted', 'refused')),
  PRIMARY KEY (return_id, order_item_id, unit)
);
-- No piece is in two returns.
CREATE UNIQUE INDEX ON return_pieces (order_item_id, unit) WHERE state <> 'refused';

-- Every piece that was ordered, with what was paid for it. `state` is null for one that is in no return.
CREATE VIEW ordered_pieces AS
  SELECT i.order_id, i.id AS order_item_id, piece.unit, i.unit_price - piece.discount AS paid,
         (SELECT state FROM return_pieces WHERE order_item_id = i.id AND unit = piece.unit AND state <> 'refused')
  FROM order_items i, unnest(i.unit_discounts) WITH ORDINALITY AS piece (discount, unit);
