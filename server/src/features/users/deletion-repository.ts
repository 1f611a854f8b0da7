import type { Database } from '../../database.js';
import type { User } from '../../models.js';

/** The IDs of the records that a user's deletion changes. */
export interface AffectedRecords {
  /** Only the incidents that agents can see. */
  incidentIds: string[];
  /** Only the claims that claims handlers can see. */
  claimIds: string[];
  documentIds: string[];
  /** The other party of each invite that the user sent or received. */
  relatedUserIds: string[];
}

export interface DeletionRepository {
  /** An incident is open from its countdown until it is closed or marked as a false alarm. */
  findOpenIncidentId(user: User): string | undefined;
  listAffectedRecords(user: User): AffectedRecords;
  /** Deletes the user's rows and anonymises those that stay. Requires a transaction. */
  deleteUser(user: User, time: Date): void;
  /** Removes the earlier versions of deleted rows from the database's files. */
  truncateWriteAheadLog(): void;
}

// In execution order: a timeline is found through user_id, so it is cleared before user_id is.
const DELETION_STATEMENTS = [
  // The detail of `dispatch` is the provider's name, and that of `takenOver` an agent's.
  `UPDATE incident_events SET detail = NULL
   WHERE type NOT IN ('dispatch', 'takenOver')
     AND incident_id IN (SELECT id FROM incidents WHERE user_id = @id)`,
  // Two decimals are about 1 km, so accuracy_m no longer applies.
  `UPDATE incidents SET user_id = NULL, address = NULL, dispatch_notes = NULL,
     lat = round(lat, 2), lng = round(lng, 2), accuracy_m = NULL
   WHERE user_id = @id`,

  `DELETE FROM claim_documents WHERE claim_id IN (SELECT id FROM claims WHERE user_id = @id)`,
  `DELETE FROM claim_events
   WHERE status IS NULL AND claim_id IN (SELECT id FROM claims WHERE user_id = @id)`,
  `UPDATE claim_events SET note = NULL
   WHERE claim_id IN (SELECT id FROM claims WHERE user_id = @id)`,
  // The app fills in the place of a claim with its incident's coordinates.
  `UPDATE claims SET user_id = NULL, place = round_coordinates(place) WHERE user_id = @id`,

  `UPDATE family_memberships SET ended_at = @time WHERE owner_id = @id AND ended_at IS NULL`,
  `DELETE FROM family_invites WHERE phone = @phone`,
  `DELETE FROM sign_in_codes WHERE phone = @phone`,

  // Cascades to sessions with their push tokens, subscriptions, sent invites, the user's own
  // memberships, trips, the medical ID and emergency contacts.
  `DELETE FROM users WHERE id = @id`,
];

/** 'Near -25.99471, 28.12634' becomes 'Near -25.99, 28.13'. */
function roundCoordinates(text: string): string {
  return text.replace(/\b\d{1,3}\.\d{3,}/g, (degrees) => Number(degrees).toFixed(2));
}

export function createDeletionRepository(database: Database): DeletionRepository {
  database.function('round_coordinates', roundCoordinates);

  function prepareIdQuery(sql: string): (user: User) => string[] {
    const statement = database.prepare<[User], string>(sql).pluck();
    return (user) => statement.all(user);
  }

  const listOpenIncidentIds = prepareIdQuery(
    'SELECT id FROM incidents WHERE user_id = @id AND closed_at IS NULL',
  );
  const listIncidentIds = prepareIdQuery(
    'SELECT id FROM incidents WHERE user_id = @id AND opened_at IS NOT NULL',
  );
  const listClaimIds = prepareIdQuery(
    "SELECT id FROM claims WHERE user_id = @id AND status <> 'draft'",
  );
  const listDocumentIds = prepareIdQuery(
    'SELECT id FROM claim_documents WHERE claim_id IN (SELECT id FROM claims WHERE user_id = @id)',
  );
  const listRelatedUserIds = prepareIdQuery(`
    SELECT owner_id FROM family_invites WHERE phone = @phone AND status <> 'removed'
    UNION
    SELECT users.id FROM family_invites JOIN users USING (phone)
    WHERE owner_id = @id AND status <> 'removed'`);
  const deletionStatements = DELETION_STATEMENTS.map((sql) => database.prepare(sql));

  return {
    findOpenIncidentId: (user) => listOpenIncidentIds(user)[0],
    listAffectedRecords: (user) => ({
      incidentIds: listIncidentIds(user),
      claimIds: listClaimIds(user),
      documentIds: listDocumentIds(user),
      relatedUserIds: listRelatedUserIds(user),
    }),
    deleteUser({ id, phone }, time) {
      for (const statement of deletionStatements) {
        statement.run({ id, phone, time: time.toISOString() });
      }
    },
    truncateWriteAheadLog() {
      const busyTimeoutMs = database.pragma('busy_timeout', { simple: true }) as number;
      // Waiting for another connection, such as a backup's, would block incident intake. The
      // checkpoint then stops early, and later writes overwrite the log instead.
      database.pragma('busy_timeout = 0');
      try {
        database.pragma('wal_checkpoint(TRUNCATE)');
      } finally {
        database.pragma(`busy_timeout = ${busyTimeoutMs}`);
      }
    },
  };
}
