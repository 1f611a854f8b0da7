import { z } from 'zod';

import { createUserRepository } from '../features/users/repository.js';
import { createStaffRepository } from '../features/users/staff-repository.js';
import { isStaff } from '../lib/roles.js';
import { defineCommand, mobilePhoneOption, nameOption } from './command.js';

const roleOption = z.enum(['agent', 'claimsHandler']).describe('agent|claimsHandler');

export const addStaff = defineCommand(
  { phone: mobilePhoneOption, name: nameOption, role: roleOption },
  (context, { phone, name, role }) => {
    const users = createUserRepository(context);
    const staffMember = { phone, fullName: name, role };
    const existingUser = users.findUserByPhone(phone);
    if (!existingUser) {
      users.createUser(staffMember);
    } else if (existingUser.fullName === '') {
      // Signing in to the console before being added creates a driver account with no name.
      createStaffRepository(context.database).convertToStaff(existingUser.id, staffMember);
    } else {
      throw new Error(`${phone} already has an account with role ${existingUser.role}`);
    }
    return `Added ${name} (${phone}) with role ${role}`;
  },
);

export const removeStaff = defineCommand({ phone: mobilePhoneOption }, (context, { phone }) => {
  const user = createUserRepository(context).findUserByPhone(phone);
  if (!user || !isStaff(user)) {
    throw new Error(`No staff account has phone ${phone}`);
  }
  createStaffRepository(context.database).removeStaff(user.id);
  return `Removed ${user.fullName} (${phone})`;
});

export const listStaff = defineCommand({}, ({ database }) =>
  createStaffRepository(database)
    .listStaff()
    .map(({ phone, role, fullName }) => `${phone}\t${role}\t${fullName}`)
    .join('\n'),
);
