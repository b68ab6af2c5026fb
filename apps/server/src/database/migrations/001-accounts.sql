-- Outlives the account, so that a number receives one signup bonus and keeps its unpaid fees.
CREATE TABLE phone_records (
  phone_hash text PRIMARY KEY,
  signup_bonus_granted boolean NOT NULL DEFAULT false
);

-- A deleted account keeps an anonymous row, because orders and ledgers reference it.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text UNIQUE,
  phone_hash text NOT NULL REFERENCES phone_records,
  name text NOT NULL DEFAULT '',
  email text,
  language text NOT NULL DEFAULT 'mn',
  bonus_balance bigint NOT NULL DEFAULT 0 CHECK (bonus_balance >= 0),
  default_payment text NOT NULL DEFAULT 'bonus',
  notifications_enabled boolean NOT NULL DEFAULT true,
  signup_bonus_granted boolean NOT NULL DEFAULT false,
  consented_at timestamptz,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CHECK ((phone IS NULL) = (deleted_at IS NOT NULL))
);
CREATE UNIQUE INDEX users_one_signup_bonus_per_phone ON users (phone_hash) WHERE signup_bonus_granted;

CREATE TABLE sign_in_codes (
  phone_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  sent_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON push_tokens (user_id);
CREATE INDEX ON push_tokens (session_id);

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  jpeg bytea NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON photos (owner_id);

CREATE TABLE drivers (
  user_id uuid PRIMARY KEY REFERENCES users,
  sequence bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  status text NOT NULL,
  reason text,
  licence_no text NOT NULL,
  licence_photo_id uuid NOT NULL,
  portrait_photo_id uuid NOT NULL,
  can_drive_manual boolean NOT NULL,
  vehicle jsonb NOT NULL,
  online boolean NOT NULL DEFAULT false,
  services text[] NOT NULL DEFAULT '{}',
  classes text[] NOT NULL DEFAULT '{}',
  service_type_ids text[] NOT NULL DEFAULT '{}',
  -- Derived from the columns above at review, and matched against orders.required_capability.
  capabilities text[] NOT NULL DEFAULT '{}',
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  submitted_at timestamptz NOT NULL,
  CHECK (status = 'approved' OR NOT online)
);

-- Unlogged, because drivers report again within seconds of a crash. The fill factor and the
-- coarse grid cell keep most updates heap-only.
CREATE UNLOGGED TABLE driver_positions (
  driver_id uuid PRIMARY KEY,
  grid_cell bigint NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  heading real,
  recorded_at timestamptz NOT NULL
) WITH (fillfactor = 50);
CREATE INDEX ON driver_positions (grid_cell);
