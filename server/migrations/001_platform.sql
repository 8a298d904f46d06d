-- A row here marks the database as a demo shop with test logins, which the production server refuses.
CREATE TABLE demo_mark (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  filled boolean NOT NULL DEFAULT false
);

-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE attempt_counters (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE DOMAIN cents AS integer CHECK (VALUE >= 0);
CREATE DOMAIN shop_language AS text CHECK (VALUE IN ('de', 'en'));

-- A text that exists in one language shows in both.
CREATE FUNCTION in_language(language text, german text, english text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN CASE WHEN language = 'en' THEN coalesce(english, german) ELSE coalesce(german, english) END;
