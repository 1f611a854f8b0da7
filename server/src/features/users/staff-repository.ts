import { type Database, runInTransaction } from '../../database.js';
import type { NewUser } from './repository.js';

export interface StaffRepository {
  /** By name. */
  listStaff(): NewUser[];
  /** Gives an existing account a staff role and a name, and ends its sessions. */
  convertToStaff(id: string, staffMember: NewUser): void;
  /** Ends the sessions and frees the number. The row stays, so that logs keep the name. */
  removeStaff(id: string): void;
}

export function createStaffRepository(database: Database): StaffRepository {
  const selectStaff = database.prepare<[], NewUser>(`
    SELECT phone, full_name AS fullName, role FROM users
    WHERE role <> 'driver' AND phone IS NOT NULL ORDER BY full_name`);
  const updateRole = database.prepare('UPDATE users SET role = ?, full_name = ? WHERE id = ?');
  const clearPhone = database.prepare('UPDATE users SET phone = NULL WHERE id = ?');
  const deleteSessions = database.prepare('DELETE FROM sessions WHERE user_id = ?');

  return {
    listStaff: () => selectStaff.all(),
    convertToStaff: (id, { role, fullName }) =>
      runInTransaction(database, () => {
        updateRole.run(role, fullName, id);
        deleteSessions.run(id);
      }),
    removeStaff: (id) =>
      runInTransaction(database, () => {
        clearPhone.run(id);
        deleteSessions.run(id);
      }),
  };
}
