CREATE TABLE tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial bigint NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY (START 10001),
  user_id uuid NOT NULL REFERENCES users,
  first_message_id uuid NOT NULL,
  subject text NOT NULL,
  order_id uuid REFERENCES orders,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'answered', 'closed')),
  status_since timestamptz(3) NOT NULL,
  last_message_at timestamptz(3) NOT NULL,
  -- Positions of messages: the last, an agent's last, and the last that the customer has seen.
  last_position integer NOT NULL DEFAULT 0,
  answer_position integer NOT NULL DEFAULT 0,
  read_position integer NOT NULL DEFAULT 0 CHECK (read_position <= last_position),
  version integer NOT NULL DEFAULT 0,
  -- What agents find it by. The server makes these, so they don't depend on the cluster's locale.
  words tsvector NOT NULL,
  UNIQUE (user_id, first_message_id)
);
CREATE INDEX ON tickets (status, status_since, serial);
CREATE INDEX ON tickets (status_since, serial);
CREATE INDEX ON tickets USING gin (words);

CREATE TABLE ticket_messages (
  ticket_id uuid NOT NULL REFERENCES tickets ON DELETE CASCADE,
  position integer NOT NULL,
  -- Named by the sender, so that sending it twice keeps it once.
  id uuid NOT NULL,
  -- NULL for the customer's own.
  agent_id uuid REFERENCES users,
  text text NOT NULL,
  sent_at timestamptz NOT NULL,
  PRIMARY KEY (ticket_id, position),
  UNIQUE (ticket_id, id)
);
