const MAX_NAME_LENGTH = 40;
const NON_NAME_CHARACTERS = /[^\p{L}\p{M}'’-]+/gu;
/**
 * The owner chooses `ownerName` and the recipient, so only the characters of a name are kept.
 * Without digits, dots and slashes, a messaging app cannot turn it into a link or phone number.
 */
export function formatInviteSms(ownerName) {
    const characters = [...ownerName.replace(NON_NAME_CHARACTERS, ' ').trim()];
    const name = characters.slice(0, MAX_NAME_LENGTH).join('').trim() || 'Someone';
    return (`${name} invited you to their Siyeza family plan. ` +
        'Sign in to the Siyeza app with this number to accept or decline.');
}
