import type { Services } from '../../src/services.js';
import type { SeedUsers } from './accounts.js';

/** Has no account. Signing up with it shows the invitee's side. */
const PENDING_INVITE_PHONE = '+27835550104';

/** Sends no SMS. */
export function seedFamily({ invites, family }: Services, { driver, member }: SeedUsers): void {
  const { id } = invites.createInvite(driver, member.phone);
  family.respondToInvite(member, id, 'accepted');
  invites.createInvite(driver, PENDING_INVITE_PHONE);
}
