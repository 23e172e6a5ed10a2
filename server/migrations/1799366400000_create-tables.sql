-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- Rows outlive their codes, because the limits per address are counted from them. They identify
-- the address by a keyed hash, so account deletion neither leaves it here nor resets its limits.
CREATE TABLE sign_in_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email_hash bytea NOT NULL,
  code_hash bytea NOT NULL,
  state text NOT NULL DEFAULT 'sending' CHECK (state IN ('sending', 'sent', 'consumed')),
  failure_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sign_in_codes (email_hash);
CREATE INDEX ON sign_in_codes (created_at);

CREATE TABLE purchases (
  store text NOT NULL,
  purchase_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  order_ref text NOT NULL,
  receipt text NOT NULL,
  is_test boolean NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (store, purchase_id)
);
CREATE INDEX ON purchases (user_id);

-- No foreign key: a refund can arrive before its purchase is posted or after its account is
-- deleted, and a receipt that Apple signed before the refund keeps verifying.
CREATE TABLE refunds (
  store text NOT NULL,
  purchase_id text NOT NULL,
  is_reversed boolean NOT NULL,
  reported_at timestamptz NOT NULL,
  PRIMARY KEY (store, purchase_id)
);

-- Down Migration

DROP TABLE refunds, purchases, sign_in_codes, sessions, users;
