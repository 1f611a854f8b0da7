-- Append-only. The newest row granted at or before a time decides the plan at that time.
CREATE TABLE subscriptions (
  id INTEGER PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  plan_id TEXT NOT NULL CHECK (plan_id IN ('individual', 'family')),
  granted_at TEXT NOT NULL,
  expires_at TEXT NOT NULL
) STRICT;
CREATE INDEX subscriptions_by_user ON subscriptions (user_id);

CREATE TABLE family_invites (
  id TEXT PRIMARY KEY,
  owner_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  phone TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'removed')),
  -- While 1, inviting the same phone again resends this invite's SMS.
  has_sms_failed INTEGER NOT NULL DEFAULT 0 CHECK (has_sms_failed IN (0, 1)),
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX family_invites_by_owner ON family_invites (owner_id);
CREATE INDEX family_invites_by_phone ON family_invites (phone);

-- One row per accepted invite. An ended row stays, because an incident that occurred during the
-- membership may arrive after it.
CREATE TABLE family_memberships (
  id INTEGER PRIMARY KEY,
  member_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  owner_id TEXT REFERENCES users ON DELETE SET NULL,
  started_at TEXT NOT NULL,
  ended_at TEXT,
  CHECK (owner_id IS NOT NULL OR ended_at IS NOT NULL)
) STRICT;
CREATE INDEX family_memberships_by_member ON family_memberships (member_id);
CREATE INDEX family_memberships_by_owner ON family_memberships (owner_id);
CREATE UNIQUE INDEX current_family_memberships ON family_memberships (member_id)
  WHERE ended_at IS NULL;
