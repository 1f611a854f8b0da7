CREATE TABLE medical_ids (
  user_id TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- Stored here, not in users, so that the medical ID's access rule covers it.
  id_number TEXT,
  blood_type TEXT,
  -- allergies, conditions and medications are JSON arrays of strings.
  allergies TEXT NOT NULL,
  conditions TEXT NOT NULL,
  medications TEXT NOT NULL,
  medical_aid_name TEXT,
  medical_aid_number TEXT,
  notes TEXT NOT NULL,
  consented_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE emergency_contacts (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  call_order INTEGER NOT NULL CHECK (call_order BETWEEN 1 AND 3),
  name TEXT NOT NULL,
  phone TEXT NOT NULL,
  relation TEXT NOT NULL,
  PRIMARY KEY (user_id, call_order)
) STRICT;

CREATE TABLE medical_id_access_log (
  id INTEGER PRIMARY KEY,
  -- Not a foreign key, because a refused request may name an unknown incident.
  incident_id TEXT NOT NULL,
  reader_id TEXT REFERENCES users ON DELETE SET NULL,
  is_granted INTEGER NOT NULL CHECK (is_granted IN (0, 1)),
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX medical_id_access_log_by_reader ON medical_id_access_log (reader_id);
