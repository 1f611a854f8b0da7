-- Ended trips only. An active trip exists on the phone alone.
CREATE TABLE trips (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  started_at TEXT NOT NULL,
  ended_at TEXT NOT NULL,
  distance_km REAL NOT NULL,
  max_speed_kmh REAL NOT NULL,
  -- Not a foreign key, because a trip and its incident arrive in either order.
  incident_id TEXT,
  -- A JSON array of { lat, lng }.
  route TEXT NOT NULL
) STRICT;
CREATE INDEX trips_by_user ON trips (user_id, started_at, id);
