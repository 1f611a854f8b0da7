CREATE TABLE claims (
  id TEXT PRIMARY KEY,
  user_id TEXT REFERENCES users,
  incident_id TEXT REFERENCES incidents,
  -- A South African calendar date, YYYY-MM-DD.
  accident_date TEXT NOT NULL,
  place TEXT NOT NULL,
  injuries TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN (
    'draft', 'submitted', 'inReview', 'lodged', 'settled', 'rejected'
  )),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX claims_by_user ON claims (user_id, created_at);
CREATE INDEX claims_by_status ON claims (status, accident_date, id) WHERE user_id IS NOT NULL;

CREATE TABLE claim_events (
  id INTEGER PRIMARY KEY,
  claim_id TEXT NOT NULL REFERENCES claims ON DELETE CASCADE,
  -- The new status, or NULL for a note alone.
  status TEXT,
  note TEXT,
  -- NULL when the claimant caused the event.
  handler_id TEXT REFERENCES users,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX claim_events_by_claim ON claim_events (claim_id);

CREATE TABLE claim_documents (
  -- Also the name of the file in UPLOAD_DIRECTORY.
  id TEXT PRIMARY KEY,
  claim_id TEXT NOT NULL REFERENCES claims ON DELETE CASCADE,
  content_type TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX claim_documents_by_claim ON claim_documents (claim_id);
