-- Every *_at column in this database is an ISO 8601 UTC string with milliseconds, so text order
-- is time order.

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  -- NULL for removed staff, whose row stays so that timelines and access logs keep the name.
  phone TEXT UNIQUE,
  full_name TEXT NOT NULL,
  -- The API reports a driver with a current family membership as role 'family'.
  role TEXT NOT NULL CHECK (role IN ('driver', 'agent', 'claimsHandler')),
  sms_token TEXT NOT NULL UNIQUE,
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE sign_in_codes (
  id INTEGER PRIMARY KEY,
  phone TEXT NOT NULL,
  code_hash TEXT NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX sign_in_codes_by_phone ON sign_in_codes (phone);
CREATE INDEX sign_in_codes_by_age ON sign_in_codes (created_at);

CREATE TABLE sessions (
  token_hash TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  push_platform TEXT CHECK (push_platform IN ('ios', 'android')),
  push_token TEXT UNIQUE,
  last_used_at TEXT NOT NULL
) STRICT;
CREATE INDEX sessions_by_user ON sessions (user_id);
