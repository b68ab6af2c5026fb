CREATE TABLE idempotency_keys (
  -- A user id, or 'operator'.
  caller_id text NOT NULL,
  key text NOT NULL,
  request_hash text NOT NULL,
  response json,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (caller_id, key)
);
CREATE INDEX ON idempotency_keys (expires_at);
-- Account deletion clears the stored orders of a customer.
CREATE INDEX ON idempotency_keys ((response ->> 'customerId'));

CREATE UNLOGGED TABLE rate_limits (
  name text NOT NULL,
  subject text NOT NULL,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (subject, name)
);

CREATE TABLE push_tickets (
  id text PRIMARY KEY,
  token text NOT NULL REFERENCES push_tokens ON DELETE CASCADE,
  sent_at timestamptz NOT NULL
);
CREATE INDEX ON push_tickets (token);
CREATE INDEX ON push_tickets (sent_at);

CREATE TABLE mail_outbox (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The account whose data the mail contains.
  user_id uuid NOT NULL REFERENCES users,
  -- Null addresses the operator.
  recipient text,
  content jsonb NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL
);
CREATE INDEX ON mail_outbox (next_attempt_at);

CREATE TABLE audit_entries (
  sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  action text NOT NULL,
  subject_id text,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_entries (subject_id);
