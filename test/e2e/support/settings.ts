import { getButton } from './actions';

/** Opens the deletion screen from Home. */
export async function openAccountDeletion(page) {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
}

export async function confirmAccountDeletion(page) {
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete permanently').click();
}
