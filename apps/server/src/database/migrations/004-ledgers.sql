CREATE FUNCTION reject_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Table % is append-only', TG_TABLE_NAME;
END
$$;

CREATE TABLE bonus_transactions (
  sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  amount bigint NOT NULL CHECK (amount <> 0),
  reason text NOT NULL,
  order_id uuid REFERENCES orders,
  created_at timestamptz NOT NULL,
  UNIQUE (order_id, reason)
);
CREATE INDEX ON bonus_transactions (user_id, sequence);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON bonus_transactions
  FOR EACH ROW EXECUTE FUNCTION reject_row_change();

-- A positive amount is owed to the driver.
CREATE TABLE driver_ledger_entries (
  sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  driver_id uuid NOT NULL REFERENCES users,
  amount bigint NOT NULL CHECK (amount <> 0),
  reason text NOT NULL,
  order_id uuid REFERENCES orders,
  created_at timestamptz NOT NULL,
  UNIQUE (order_id, reason)
);
CREATE INDEX ON driver_ledger_entries (driver_id, sequence) INCLUDE (amount);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON driver_ledger_entries
  FOR EACH ROW EXECUTE FUNCTION reject_row_change();

-- The part of a cancel fee that the bonus balance did not pay. The fee is attached while
-- collecting_order_id is open, and collected once that order is completed.
CREATE TABLE outstanding_fees (
  cancelled_order_id uuid PRIMARY KEY REFERENCES orders,
  phone_hash text NOT NULL REFERENCES phone_records,
  amount bigint NOT NULL CHECK (amount > 0),
  collecting_order_id uuid REFERENCES orders DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON outstanding_fees (phone_hash) WHERE collecting_order_id IS NULL;
CREATE INDEX ON outstanding_fees (collecting_order_id);
