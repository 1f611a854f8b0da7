/** Has no account. Signing up with it shows the invitee's side. */
const PENDING_INVITE_PHONE = '+27835550104';
/** Sends no SMS. */
export function seedFamily({ invites, family }, { driver, member }) {
    const { id } = invites.createInvite(driver, member.phone);
    family.respondToInvite(member, id, 'accepted');
    invites.createInvite(driver, PENDING_INVITE_PHONE);
}
