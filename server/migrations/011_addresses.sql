CREATE TABLE addresses (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  street text NOT NULL,
  postcode text NOT NULL CHECK (postcode ~ '^[0-9]{5}$'),
  city text NOT NULL,
  country text NOT NULL DEFAULT 'DE' CHECK (country = 'DE'),
  is_default boolean NOT NULL DEFAULT false,
  position bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX one_default_address ON addresses (user_id) WHERE is_default;
