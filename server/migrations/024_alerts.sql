-- A toggle is on since the time of its consent, and off while that is NULL.
CREATE TABLE notification_prefs (
  user_id uuid PRIMARY KEY REFERENCES users,
  sales_since timestamptz,
  orders_since timestamptz,
  price_drops_since timestamptz,
  -- Of the phone that registered last.
  push_token text
);

-- An alert holds no words. It is worded when it is read, in the reader's language.
CREATE TABLE alerts (
  user_id uuid NOT NULL REFERENCES users,
  -- The id of the campaign or of the order's event, so that a job that runs again writes nothing.
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  topic text NOT NULL CHECK (topic IN ('sales', 'orders', 'priceDrops', 'backInStock')),
  at timestamptz NOT NULL,
  unread boolean NOT NULL DEFAULT true,
  campaign_day date CHECK ((campaign_day IS NOT NULL) = (topic = 'sales')),
  facts jsonb CHECK ((facts IS NULL) = (topic = 'sales')),
  PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX one_campaign_alert_a_day ON alerts (campaign_day, user_id) WHERE campaign_day IS NOT NULL;
CREATE INDEX ON alerts (at);

CREATE TABLE announced_campaigns (
  campaign_id uuid PRIMARY KEY REFERENCES campaigns ON DELETE CASCADE,
  notified_at timestamptz NOT NULL
);

-- The price of a favourite's last alert, from which the next drop is counted.
CREATE TABLE alerted_prices (
  list_id bigint NOT NULL,
  variant_id uuid NOT NULL,
  price cents NOT NULL,
  PRIMARY KEY (list_id, variant_id),
  FOREIGN KEY (list_id, variant_id) REFERENCES favourites ON DELETE CASCADE
);

CREATE TABLE stock_watches (
  user_id uuid NOT NULL REFERENCES users,
  variant_id uuid NOT NULL REFERENCES variants,
  asked_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, variant_id)
);
CREATE INDEX ON stock_watches (variant_id);

-- The catalogue's note of where prices or stock may have changed. It is no job, since imports run without the queue.
CREATE TABLE catalogue_changes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  colourway_ids integer[] NOT NULL
);
