-- Lets the search for a rare capability start from the few drivers who have it.
CREATE INDEX drivers_online_by_capability ON drivers USING gin (capabilities)
  WITH (fastupdate = off) WHERE online;
