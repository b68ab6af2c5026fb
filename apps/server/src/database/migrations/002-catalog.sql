CREATE TABLE tariffs (
  service text NOT NULL,
  variant text NOT NULL,
  base integer NOT NULL DEFAULT 0,
  per_km integer NOT NULL DEFAULT 0,
  per_min integer NOT NULL DEFAULT 0,
  minimum integer NOT NULL DEFAULT 0,
  surge_factor double precision NOT NULL DEFAULT 1,
  per_hour integer NOT NULL DEFAULT 0,
  per_day integer NOT NULL DEFAULT 0,
  driver_per_hour integer NOT NULL DEFAULT 0,
  driver_per_day integer NOT NULL DEFAULT 0,
  loader_fee integer NOT NULL DEFAULT 0,
  deposit_percent integer NOT NULL DEFAULT 0,
  PRIMARY KEY (service, variant)
);

CREATE TABLE service_types (
  id text PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  name jsonb NOT NULL
);

CREATE TABLE cities (
  id text PRIMARY KEY,
  name jsonb NOT NULL,
  province jsonb NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  road_distance_km integer NOT NULL
);

CREATE TABLE zones (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL
);

-- Points are (longitude, latitude).
CREATE TABLE zone_polygons (
  zone_id uuid NOT NULL REFERENCES zones ON DELETE CASCADE,
  boundary polygon NOT NULL,
  holes polygon[] NOT NULL,
  bounding_box box GENERATED ALWAYS AS (box(boundary)) STORED
);

-- Measured from completed trips. An hour without a row uses the default in typical-speeds.ts.
CREATE TABLE typical_speeds (
  day_type text NOT NULL,
  hour integer NOT NULL,
  speed_kmh double precision NOT NULL,
  trip_count integer NOT NULL,
  PRIMARY KEY (day_type, hour)
);
