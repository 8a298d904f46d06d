-- Tables named finance_* are the archive. Erasing a customer cuts their user_id and leaves the rest as it is,
-- until its legal term ends.

CREATE TABLE finance_mandates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial bigint NOT NULL GENERATED ALWAYS AS IDENTITY (START 100001),
  reference text COLLATE "C" NOT NULL GENERATED ALWAYS AS ('M-' || serial::text) STORED UNIQUE,
  user_id uuid REFERENCES users,
  holder text NOT NULL,
  sealed_iban text NOT NULL,
  masked_iban text NOT NULL,
  -- Of holder and IBAN, so that an account that is entered twice has one mandate.
  fingerprint text NOT NULL,
  -- What the customer accepted.
  wording text NOT NULL,
  signed_on date NOT NULL,
  used_on date NOT NULL,
  removed boolean NOT NULL DEFAULT false
);
CREATE INDEX ON finance_mandates (user_id);
CREATE INDEX ON finance_mandates (used_on);

CREATE TABLE finance_bank_files (
  id bigint PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('debits', 'refunds')),
  message_id text COLLATE "C" NOT NULL UNIQUE,
  count integer NOT NULL CHECK (count > 0),
  total bigint NOT NULL,
  sealed_xml text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON finance_bank_files (created_at);
-- Sealed text does not compress.
ALTER TABLE finance_bank_files ALTER sealed_xml SET STORAGE EXTERNAL;

-- What is owed for one order.
CREATE TABLE finance_accounts (
  order_id uuid PRIMARY KEY REFERENCES orders,
  order_number text COLLATE "C" NOT NULL UNIQUE,
  user_id uuid REFERENCES users,
  -- For the invoice, which then holds its own copy.
  addressee jsonb,
  language shop_language NOT NULL,
  method text NOT NULL,
  total cents NOT NULL,
  credited cents NOT NULL DEFAULT 0 CHECK (credited <= total),
  received cents NOT NULL DEFAULT 0,
  refunded cents NOT NULL DEFAULT 0,
  -- Above 0 the customer owes, and below 0 the shop does.
  balance integer NOT NULL GENERATED ALWAYS AS (total - credited - received + refunded) STORED,
  -- Set when the order ships.
  due_on date,
  mandate_id uuid REFERENCES finance_mandates ON DELETE SET NULL,
  -- An order is debited once at most.
  debit_state text CHECK (debit_state IN ('waiting', 'exported', 'settled', 'returned')),
  debit_amount cents NOT NULL DEFAULT 0,
  debit_file_id bigint REFERENCES finance_bank_files ON DELETE SET NULL,
  CHECK (mandate_id IS NULL OR debit_state IS NOT NULL)
);
CREATE INDEX ON finance_accounts (user_id, balance);
CREATE INDEX ON finance_accounts (due_on) WHERE debit_state = 'waiting' AND due_on IS NOT NULL AND balance > 0;
CREATE INDEX ON finance_accounts (order_number) WHERE balance < 0;
CREATE INDEX ON finance_accounts (mandate_id) WHERE mandate_id IS NOT NULL;
CREATE INDEX ON finance_accounts (debit_file_id) WHERE debit_file_id IS NOT NULL;

-- Money that came in, and where from: a payment provider, or a bank account.
CREATE TABLE finance_payments (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  order_id uuid NOT NULL REFERENCES finance_accounts,
  kind text NOT NULL CHECK (kind IN ('provider', 'transfer', 'debit')),
  amount cents NOT NULL,
  refunded cents NOT NULL DEFAULT 0 CHECK (refunded <= amount),
  taken_back boolean NOT NULL DEFAULT false,
  provider_reference text,
  payer text,
  sealed_iban text,
  received_at timestamptz NOT NULL,
  CHECK ((kind = 'provider') = (provider_reference IS NOT NULL))
);
CREATE INDEX ON finance_payments (order_id);
CREATE INDEX ON finance_payments (received_at) WHERE payer IS NOT NULL;

-- A refund is written down before it is sent, so that sending it again can't pay it twice.
CREATE TABLE finance_refunds (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  payment_id bigint NOT NULL REFERENCES finance_payments,
  amount cents NOT NULL CHECK (amount > 0),
  file_id bigint REFERENCES finance_bank_files ON DELETE SET NULL,
  sent_at timestamptz
);
CREATE INDEX ON finance_refunds (payment_id);
CREATE INDEX ON finance_refunds (file_id);

-- A sequence would leave a gap whenever a transaction fails.
CREATE TABLE finance_counters (
  series text COLLATE "C" PRIMARY KEY,
  last integer NOT NULL
);

CREATE TABLE finance_documents (
  number text COLLATE "C" PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES finance_accounts,
  -- Set for a credit note.
  return_id uuid,
  issued_at timestamptz NOT NULL,
  content jsonb NOT NULL,
  -- Drawn from the content when it is first needed, and kept as it went out.
  pdf bytea,
  UNIQUE NULLS NOT DISTINCT (order_id, return_id)
);
CREATE INDEX ON finance_documents (issued_at);

CREATE TABLE finance_statement_entries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  -- The same in every file that holds the entry.
  identity text COLLATE "C" NOT NULL UNIQUE,
  -- Finds an entry without the bank's reference in a download that breaks its day into other pages.
  place text COLLATE "C",
  booked_on date NOT NULL,
  amount bigint NOT NULL,
  currency text NOT NULL,
  -- The other party's name, IBAN and text, for the legal term.
  sealed_details text,
  -- Set while the entry waits for an agent.
  unmatched_cause text,
  -- An agent has assigned it to an order, or set it aside.
  dealt_with boolean NOT NULL DEFAULT false,
  assigned_to uuid REFERENCES finance_accounts
);
CREATE INDEX ON finance_statement_entries (place) WHERE place IS NOT NULL;
CREATE INDEX ON finance_statement_entries (id) WHERE unmatched_cause IS NOT NULL;
CREATE INDEX ON finance_statement_entries (booked_on) WHERE sealed_details IS NOT NULL;

-- The refunds whose money a statement has shown to leave the account.
CREATE TABLE finance_paid_refunds (
  refund_id bigint PRIMARY KEY REFERENCES finance_refunds
);
