-- Charges at a payment provider whose outcome is not booked yet.
CREATE TABLE open_charges (
  order_id uuid PRIMARY KEY REFERENCES orders,
  method text NOT NULL,
  amount cents NOT NULL,
  sealed_token text NOT NULL
);
