CREATE TABLE incidents (
  id TEXT PRIMARY KEY,
  user_id TEXT REFERENCES users,
  type TEXT NOT NULL CHECK (type IN ('crash', 'button')),
  status TEXT NOT NULL CHECK (status IN (
    'pending', 'open', 'calling', 'confirmed', 'noAnswer', 'falseAlarm', 'dispatched', 'closed'
  )),
  outcome TEXT CHECK (outcome IN ('confirmed', 'noAnswer', 'falseAlarm')),
  user_response TEXT CHECK (user_response IN ('ok', 'help')),
  received_by_sms INTEGER NOT NULL CHECK (received_by_sms IN (0, 1)),
  plan_id TEXT,
  lat REAL,
  lng REAL,
  accuracy_m REAL,
  located_at TEXT,
  heading_deg REAL,
  address TEXT,
  speed_before_kmh REAL,
  peak_g REAL,
  impact_rule TEXT,
  agent_id TEXT REFERENCES users,
  call_status TEXT NOT NULL CHECK (call_status IN ('none', 'ringing', 'answered', 'unanswered')),
  unanswered_call_count INTEGER NOT NULL,
  provider_name TEXT,
  dispatch_notes TEXT,
  occurred_at TEXT NOT NULL,
  created_at TEXT NOT NULL,
  countdown_ends_at TEXT NOT NULL,
  opened_at TEXT,
  closed_at TEXT
) STRICT;
CREATE INDEX incidents_by_user ON incidents (user_id, created_at);
CREATE INDEX incidents_by_agent ON incidents (agent_id) WHERE agent_id IS NOT NULL;
CREATE INDEX pending_incidents ON incidents (countdown_ends_at) WHERE status = 'pending';
CREATE INDEX queued_incidents ON incidents (opened_at)
  WHERE opened_at IS NOT NULL AND closed_at IS NULL;

CREATE TABLE incident_events (
  id INTEGER PRIMARY KEY,
  incident_id TEXT NOT NULL REFERENCES incidents,
  type TEXT NOT NULL,
  -- NULL when the user, the phone or the server caused the event.
  agent_id TEXT REFERENCES users,
  detail TEXT,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX incident_events_by_incident ON incident_events (incident_id);
CREATE INDEX incident_events_by_agent ON incident_events (agent_id) WHERE agent_id IS NOT NULL;

CREATE TABLE providers (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL UNIQUE COLLATE NOCASE,
  phone TEXT NOT NULL
) STRICT;
