CREATE TABLE estimates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  customer_id uuid NOT NULL REFERENCES users,
  -- Set for a destination change, which cannot book a new order.
  order_id uuid,
  -- Set when the destination change is confirmed. For a booking, see orders_one_per_estimate.
  is_applied boolean NOT NULL DEFAULT false,
  selection jsonb NOT NULL,
  pickup jsonb NOT NULL,
  dropoff jsonb,
  scheduled_at timestamptz,
  distance_km double precision NOT NULL,
  duration_min integer NOT NULL,
  is_approximate boolean NOT NULL,
  route jsonb,
  options jsonb[] NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON estimates (customer_id);
CREATE INDEX ON estimates (expires_at);

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  version integer NOT NULL DEFAULT 1,
  state text NOT NULL,
  customer_id uuid NOT NULL REFERENCES users,
  driver_id uuid REFERENCES users,
  estimate_id uuid NOT NULL CONSTRAINT orders_one_per_estimate UNIQUE,

  selection jsonb NOT NULL,
  service text GENERATED ALWAYS AS (selection ->> 'service') STORED,
  ride_class text,
  pickup jsonb,
  dropoff jsonb,
  booking_details jsonb NOT NULL,
  note text NOT NULL,
  distance_km double precision NOT NULL,
  duration_min integer NOT NULL,

  tariff jsonb NOT NULL,
  payment text NOT NULL,
  estimate_min bigint NOT NULL,
  estimate_max bigint NOT NULL,
  deposit bigint NOT NULL,
  outstanding_fee_amount bigint NOT NULL DEFAULT 0,
  final_fare bigint,
  fare_lines jsonb[] NOT NULL DEFAULT '{}',
  bonus_used bigint NOT NULL DEFAULT 0 CHECK (bonus_used >= 0),
  cash_to_collect bigint CHECK (cash_to_collect >= 0),
  reward_amount bigint NOT NULL DEFAULT 0,
  cancel_fee bigint NOT NULL DEFAULT 0,

  required_capability text NOT NULL,
  -- One {driverId, reason} per driver who cancelled after accepting.
  driver_cancellations jsonb[] NOT NULL DEFAULT '{}',
  search_started_at timestamptz,
  search_expires_at timestamptz,
  next_dispatch_at timestamptz,

  created_at timestamptz NOT NULL,
  scheduled_at timestamptz,
  accepted_at timestamptz,
  arrived_at timestamptz,
  waiting jsonb,
  started_at timestamptz,
  ended_at timestamptz,
  cancel_cause text,
  voided_at timestamptz,
  is_approach_notified boolean NOT NULL DEFAULT false,
  is_conflict_reported boolean NOT NULL DEFAULT false,
  rating_stars integer CHECK (rating_stars BETWEEN 1 AND 5),
  rating_comment text NOT NULL DEFAULT '',

  CHECK (driver_id <> customer_id),
  CHECK (driver_id IS NOT NULL OR state NOT IN ('accepted', 'arrived', 'in_progress', 'completed')),
  CHECK ((final_fare IS NOT NULL) = (state = 'completed')),
  CHECK ((next_dispatch_at IS NOT NULL) = (state IN ('scheduled', 'searching'))),
  CHECK (bonus_used + cash_to_collect + deposit = final_fare + outstanding_fee_amount)
);
CREATE UNIQUE INDEX orders_one_active_per_driver ON orders (driver_id)
  WHERE state IN ('accepted', 'arrived', 'in_progress');
CREATE UNIQUE INDEX orders_one_immediate_taxi_per_customer ON orders (customer_id)
  WHERE service = 'taxi' AND scheduled_at IS NULL AND ended_at IS NULL;
CREATE INDEX orders_open_by_customer ON orders (customer_id) WHERE ended_at IS NULL;
CREATE INDEX ON orders (sequence);
CREATE INDEX ON orders (state, sequence) WHERE state <> 'completed';
-- With `service` in the history indexes, a filtered list reads only the rows that it returns.
CREATE INDEX ON orders (customer_id, sequence, service);
CREATE INDEX ON orders (driver_id, sequence, service) WHERE driver_id IS NOT NULL;
CREATE INDEX orders_with_driver_cancellations ON orders (id) WHERE driver_cancellations <> '{}';
CREATE INDEX ON orders (driver_id, ended_at) WHERE ended_at IS NOT NULL;
CREATE INDEX ON orders (next_dispatch_at) WHERE next_dispatch_at IS NOT NULL;
CREATE INDEX ON orders (driver_id, scheduled_at) WHERE state = 'scheduled';
CREATE INDEX orders_unclaimed_jobs ON orders (scheduled_at, sequence, required_capability)
  WHERE state = 'scheduled' AND driver_id IS NULL;
CREATE INDEX orders_completed_city_trips ON orders (started_at)
  WHERE state = 'completed' AND service IN ('taxi', 'delivery');

-- Separate from orders, so that reading an order does not load its polylines.
CREATE TABLE order_routes (
  order_id uuid PRIMARY KEY REFERENCES orders,
  trip_route jsonb,
  leg jsonb
);

-- Holds the offers of running searches only.
CREATE TABLE offers (
  order_id uuid NOT NULL REFERENCES orders,
  driver_id uuid NOT NULL,
  is_sequential boolean NOT NULL,
  status text NOT NULL DEFAULT 'pending',
  pickup_distance_km double precision NOT NULL,
  pickup_duration_min integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (order_id, driver_id, is_sequential)
);
CREATE UNIQUE INDEX offers_one_sequential_per_driver ON offers (driver_id)
  WHERE status = 'pending' AND is_sequential;
CREATE INDEX ON offers (driver_id) WHERE status = 'pending';

CREATE TABLE trip_fixes (
  order_id uuid NOT NULL,
  recorded_at timestamptz NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);
CREATE UNIQUE INDEX trip_fixes_one_per_second
  ON trip_fixes (order_id, date_trunc('second', recorded_at AT TIME ZONE 'UTC'));
CREATE INDEX ON trip_fixes USING brin (recorded_at);
