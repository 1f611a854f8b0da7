import { runInTransaction } from '../../database.js';
export function createMedicalIdRepository(database) {
    const selectMedicalId = database.prepare(`
    SELECT full_name AS fullName, id_number AS idNumber, blood_type AS bloodType,
      ifnull(allergies, '[]') AS allergies, ifnull(conditions, '[]') AS conditions,
      ifnull(medications, '[]') AS medications, medical_aid_name AS medicalAidName,
      medical_aid_number AS medicalAidNumber, ifnull(notes, '') AS notes, updated_at AS updatedAt
    FROM users LEFT JOIN medical_ids ON user_id = users.id WHERE users.id = ?`);
    const selectContacts = database.prepare('SELECT name, phone, relation FROM emergency_contacts WHERE user_id = ? ORDER BY call_order');
    const upsertMedicalId = database.prepare(`
    INSERT INTO medical_ids (
      user_id, id_number, blood_type, allergies, conditions, medications, medical_aid_name,
      medical_aid_number, notes, consented_at, updated_at
    ) VALUES (
      @userId, @idNumber, @bloodType, @allergies, @conditions, @medications, @medicalAidName,
      @medicalAidNumber, @notes, @updatedAt, @updatedAt
    ) ON CONFLICT (user_id) DO UPDATE SET
      id_number = @idNumber, blood_type = @bloodType, allergies = @allergies,
      conditions = @conditions, medications = @medications, medical_aid_name = @medicalAidName,
      medical_aid_number = @medicalAidNumber, notes = @notes, updated_at = @updatedAt`);
    const deleteContacts = database.prepare('DELETE FROM emergency_contacts WHERE user_id = ?');
    const insertContact = database.prepare(`
    INSERT INTO emergency_contacts (user_id, call_order, name, phone, relation)
    VALUES (@userId, @callOrder, @name, @phone, @relation)`);
    const insertAccessLogEntry = database.prepare(`
    INSERT INTO medical_id_access_log (incident_id, reader_id, is_granted, created_at)
    VALUES (?, ?, ?, ?)`);
    return {
        getMedicalId(userId) {
            const row = selectMedicalId.get(userId);
            if (!row) {
                throw new Error(`No user has id ${userId}`);
            }
            return {
                ...row,
                allergies: JSON.parse(row.allergies),
                conditions: JSON.parse(row.conditions),
                medications: JSON.parse(row.medications),
                contacts: selectContacts.all(userId),
            };
        },
        saveMedicalId: (userId, { contacts, ...details }, time) => runInTransaction(database, () => {
            upsertMedicalId.run({
                ...details,
                userId,
                allergies: JSON.stringify(details.allergies),
                conditions: JSON.stringify(details.conditions),
                medications: JSON.stringify(details.medications),
                updatedAt: time.toISOString(),
            });
            deleteContacts.run(userId);
            for (const [index, contact] of contacts.entries()) {
                insertContact.run({ ...contact, userId, callOrder: index + 1 });
            }
        }),
        appendAccessLogEntry: ({ incidentId, readerId, isGranted }, time) => insertAccessLogEntry.run(incidentId, readerId, Number(isGranted), time.toISOString()),
    };
}
